import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import { colours, space } from '../../theme';
import { countOpen } from '../../utils/task-list';
import Figure from './Figure';

/** Counts that follow the filters. Tapping one narrows the list to it, and tapping it again undoes that. */
const TaskTiles = ({ groups, filters, onChange }) => {
  const tile = (name, value) => {
    const selected = filters[name] === value;
    const isDone = name === 'status' || filters.status === 'completed';
    // Completed tasks fall under no due date, so the two kinds of filter replace each other.
    const others = isDone && { status: null, due: null };
    return { selected, onPress: () => onChange({ ...filters, ...others, [name]: selected ? null : value }) };
  };
  return (
    <Row style={styles.tiles}>
      <Figure
        title="To do"
        count={countOpen(groups)}
        onPress={() => onChange({ ...filters, status: null, due: null })}
      />
      <Figure title="Overdue" count={groups.overdue.length} colour={colours.danger} {...tile('due', 'overdue')} />
      <Figure title="Today" count={groups.today.length} colour={colours.warning} {...tile('due', 'today')} />
      <Figure title="Done" count={groups.done.length} colour={colours.completed} {...tile('status', 'completed')} />
    </Row>
  );
};

const styles = StyleSheet.create({ tiles: { gap: space.tight } });

export default TaskTiles;
