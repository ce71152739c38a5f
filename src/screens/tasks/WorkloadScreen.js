import { counted, fold, formatCount, isOpen } from '@field-service/rules';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { useCan, useLocal, useReady } from '../../hooks/useLocal';
import { colours, sizes, space, surfaces } from '../../theme';
import { NONE } from '../../utils/filters';
import Unavailable, { NOT_ALLOWED } from '../shared/Unavailable';
import AssigneeChooser from './AssigneeChooser';
import { useBulkEdit } from './useBulkEdit';
import { useWorkload } from './useTasks';

const FIGURES = [
  { key: 'pending', label: 'Pending', filter: { status: 'pending' } },
  { key: 'active', label: 'Active', filter: { status: 'active' }, colour: colours.active },
  { key: 'overdue', label: 'Overdue', filter: { due: 'overdue' }, colour: colours.danger },
  { key: 'today', label: 'Today', filter: { due: 'today' }, colour: colours.warning },
];
const FITS_ON_A_SCREEN = 7;

const Person = ({ person, onShow, onHandOver }) => {
  const { userId, name, pending, active } = person;
  const verb = userId ? 'Hand over' : 'Assign all';
  return (
    <View style={styles.person}>
      <Row style={styles.half}>
        <Text kind="strong" numberOfLines={2} style={styles.fill}>
          {name}
        </Text>
        {pending + active > 0 && (
          <Button
            title={verb}
            label={`${verb}: ${name}`}
            icon="swap-horizontal"
            look="link"
            style={styles.link}
            onPress={() => onHandOver(person)}
          />
        )}
      </Row>
      <Row style={styles.half}>
        {FIGURES.map(({ key, filter, ...look }) => (
          <StatTile
            key={key}
            of={name}
            figure={formatCount(person[key])}
            onPress={() => onShow({ assigneeId: userId ?? NONE, ...filter })}
            {...look}
          />
        ))}
      </Row>
    </View>
  );
};

const HandOver = ({ from: { userId, name }, onChoose, onClose }) => {
  const tasks = useLocal(['tasks', 'open-of', userId], ['tasks'], (records) =>
    records.all('tasks').filter((task) => task.assigneeId === userId && isOpen(task)),
  );
  return (
    <AssigneeChooser
      title={`Give ${userId ? `${name}'s ${counted(tasks.length, 'open task')}` : counted(tasks.length, 'unassigned task')} to`}
      except={userId}
      onChoose={(assigneeId) => onChoose(tasks, assigneeId)}
      onClose={onClose}
    />
  );
};

const People = ({ onShow }) => {
  const people = useWorkload();
  const { reassign } = useBulkEdit();
  const [search, setSearch] = useState('');
  const [giver, setGiver] = useState(null);
  return (
    <>
      <FlatList
        data={people.filter(({ name }) => fold(name).includes(fold(search.trim())))}
        keyExtractor={({ userId }) => userId ?? NONE}
        renderItem={({ item }) => <Person person={item} onShow={onShow} onHandOver={setGiver} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={surfaces.list}
        ListHeaderComponent={
          people.length > FITS_ON_A_SCREEN ? (
            <SearchBox label="Search people" value={search} onChange={setSearch} />
          ) : null
        }
        ListEmptyComponent={<Text kind="secondary">Nobody has that name.</Text>}
      />
      {giver && <HandOver from={giver} onChoose={reassign} onClose={() => setGiver(null)} />}
    </>
  );
};

/** Open work per person. Each figure opens its list. */
const WorkloadScreen = ({ navigation }) => {
  const maySee = useCan('task.edit');
  const ready = useReady();
  const show = (filters) => navigation.popTo('Tabs', { screen: 'Tasks', params: { filters } });
  const page = { title: 'Workload', onBack: navigation.goBack };
  if (!maySee || !ready) return <Unavailable {...page} reason={NOT_ALLOWED} />;
  return (
    <Page {...page} fill>
      <People onShow={show} />
    </Page>
  );
};

const styles = StyleSheet.create({
  // The two halves share a line where there is room, as at a desk.
  person: { ...surfaces.card, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, padding: space.gap },
  half: { flexGrow: 1, flexBasis: 260, minHeight: sizes.target, gap: space.tight },
  fill: { flex: 1, paddingLeft: space.tight },
  link: { minHeight: sizes.target, paddingHorizontal: space.tight, gap: space.tight },
});

export default WorkloadScreen;
