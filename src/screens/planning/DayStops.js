import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import List from '../../components/List';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useNow, useZone } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { clockAt, formatDay, formatNearInline } from '../../utils/planning/days';
import { loadWords } from './BoardCell';
import BoardTask from './BoardTask';

const Action = (props) => <Button iconOnly look="link" {...props} />;

/** The chosen cell's tasks in order, with their approximate times. */
const DayStops = ({ view, onClose }) => {
  const [now, zone] = [useNow(), useZone()];
  const { member, day, stops, warnings } = view.cell;
  const renderItem = ({ item: { task, name, arriveS, leaveS, isLate }, index }) => (
    <BoardTask
      task={task}
      siteOf={view.siteOf}
      isTicked={view.tickedIds.has(task.id)}
      toggle={view.toggle}
      lead={`${index + 1}. `}
      facts={[`approx. ${clockAt(day, arriveS, zone)}–${clockAt(day, leaveS, zone)}`]}
      warning={isLate && `Misses its deadline, ${formatNearInline(task.dueAt, now, zone)}`}
    >
      <Action title={`Move ${name} earlier`} icon="arrow-up" disabled={!index} onPress={() => view.shift(task, -1)} />
      <Action
        title={`Move ${name} later`}
        icon="arrow-down"
        disabled={index === stops.length - 1}
        onPress={() => view.shift(task, 1)}
      />
      <Action title={`Take ${name} off the plan`} icon="close" onPress={() => view.moves.unplan([task])} />
    </BoardTask>
  );
  return (
    <>
      <Row style={styles.padded}>
        <View style={styles.fill}>
          <Text kind="strong" role="heading">{`${member.name} · ${formatDay(day)}`}</Text>
          <Text kind="caption">{loadWords(view.cell)}</Text>
          {warnings.length > 0 && (
            <Text kind="caption" colour={colours.danger}>
              {warnings.join(' · ')}
            </Text>
          )}
        </View>
        <Button title="Close this day" icon="close" iconOnly look="secondary" onPress={onClose} />
      </Row>
      <List
        data={stops}
        keyExtractor={({ task }) => task.id}
        renderItem={renderItem}
        ListEmptyComponent={
          <Text kind="secondary" style={styles.padded}>
            Nothing is planned. Select unplanned tasks, then choose this day.
          </Text>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  fill: { flex: 1 },
});

export default DayStops;
