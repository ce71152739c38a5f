import { formatCount } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import { colours, space } from '../../theme';
import { countDue, countOpen } from '../../utils/tasks/task-list';

/** Counts that follow the filters. Tapping one narrows the list to it, and tapping it again undoes that. */
const TaskTiles = ({ list: { groups, ends, filters, setFilters: onChange } }) => {
  const tile = (name, value) => {
    const selected = filters[name] === value;
    const isDone = name === 'status' || filters.status === 'completed';
    // Completed tasks fall under no due date, so the two kinds of filter replace each other.
    const others = isDone && { status: null, due: null };
    return { selected, onPress: () => onChange({ ...filters, ...others, [name]: selected ? null : value }) };
  };
  return (
    <Row style={styles.tiles}>
      <StatTile
        label="To do"
        figure={formatCount(countOpen(groups))}
        onPress={() => onChange({ ...filters, status: null, due: null })}
      />
      <StatTile
        label="Overdue"
        figure={formatCount(countDue(groups, 'overdue', ends))}
        colour={colours.danger}
        {...tile('due', 'overdue')}
      />
      <StatTile
        label="Due today"
        figure={formatCount(countDue(groups, 'today', ends))}
        colour={colours.warning}
        {...tile('due', 'today')}
      />
      <StatTile
        label="Done"
        figure={formatCount(groups.done.length)}
        colour={colours.completed}
        {...tile('status', 'completed')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ tiles: { gap: space.tight } });

export default TaskTiles;
