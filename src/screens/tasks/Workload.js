import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space } from '../../theme';
import { NO_FILTERS, NONE } from '../../utils/task-list';
import { useWorkload } from './useTasks';

const FIGURES = [
  { key: 'pending', title: 'Pending', filter: { status: 'pending' } },
  { key: 'active', title: 'Active', filter: { status: 'active' }, colour: colours.active },
  { key: 'overdue', title: 'Overdue', filter: { due: 'overdue' }, colour: colours.danger },
  { key: 'today', title: 'Today', filter: { due: 'today' }, colour: colours.warning },
];

/** Open work per person. `onShow` gets the filters behind a figure, and `onHandOver` the filters for one person. */
const Workload = ({ onShow, onHandOver, onClose }) => {
  const renderItem = ({ item: person }) => {
    const theirs = { ...NO_FILTERS, assigneeId: person.userId ?? NONE };
    const verb = person.userId ? 'Hand over' : 'Assign';
    return (
      <View style={styles.person}>
        <Row style={styles.name}>
          <Text kind="strong" style={styles.fill}>
            {person.name}
          </Text>
          {person.pending + person.active > 0 && (
            <Button title={verb} label={`${verb}: ${person.name}`} look="link" onPress={() => onHandOver(theirs)} />
          )}
        </Row>
        <Row style={styles.figures}>
          {FIGURES.map(({ key, title, filter, colour }) => (
            <Touch
              key={key}
              label={`${person.name}, ${title}: ${person[key]}`}
              style={styles.figure}
              onPress={() => onShow({ ...theirs, ...filter })}
            >
              <Text kind="section" colour={person[key] ? colour : colours.meta}>
                {person[key]}
              </Text>
              <Text kind="caption">{title}</Text>
            </Touch>
          ))}
        </Row>
      </View>
    );
  };
  return (
    <Dialog title="Workload" onClose={onClose}>
      <FlatList data={useWorkload()} keyExtractor={({ userId }) => userId ?? NONE} renderItem={renderItem} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  person: { paddingBottom: space.gap },
  name: { minHeight: 50 },
  fill: { flex: 1 },
  figures: { gap: space.tight },
  figure: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.tight,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colours.controlEdge,
  },
});

export default Workload;
