import { counted, foldForSearch, isOpen } from '@field-service/rules';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useIsDesk } from '../../hooks/useDesk';
import { useLocal, useReady } from '../../hooks/useLocal';
import { sizes, space, surfaces } from '../../theme';
import { wordsOf } from '../../utils/filters';
import { sortRows } from '../../utils/tasks/task-order';
import { useLimitedCountsNote } from '../access/limited-counts';
import FirstSync from '../shared/FirstSync';
import AssigneeChooser from './AssigneeChooser';
import { useBulkEdit } from './useBulkEdit';
import { useWorkload } from './useTasks';
import { FIGURES } from './workload-figures';
import WorkloadCards from './WorkloadCards';
import WorkloadTable from './WorkloadTable';

const SORTS = [
  { value: null, title: 'By name' },
  { value: 'open', title: 'Most open' },
  ...FIGURES.map(({ key, label }) => ({ value: key, title: `Most ${label.toLowerCase()}` })),
];

const NOBODY = <EmptyState icon="search-outline" title="Nobody has that name" hint="Try another search." />;

const HandOver = ({ from: { userId, name }, onClose }) => {
  const { reassign } = useBulkEdit();
  const tasks = useLocal(['tasks', 'open-of', userId], ['tasks'], (records) =>
    records.all('tasks').filter((task) => task.assigneeId === userId && isOpen(task)),
  );
  return (
    <AssigneeChooser
      tasks={tasks}
      title={`Assign ${userId ? `${name}'s ${counted(tasks.length, 'open task')}` : counted(tasks.length, 'unassigned task')} to`}
      except={userId}
      onChoose={(assigneeId) => reassign(tasks, assigneeId)}
      onClose={onClose}
    />
  );
};

const People = ({ onShow }) => {
  const isDesk = useIsDesk();
  const note = useLimitedCountsNote();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState(null);
  const [giver, setGiver] = useState(null);
  const found = useWorkload().filter(({ name }) => wordsOf(search).every((word) => foldForSearch(name).includes(word)));
  const order = sort && { keyOf: (person) => person[sort.key], isText: sort.key === 'name' };
  const list = {
    people: sort ? sortRows(found, order, sort.descending) : found,
    empty: NOBODY,
    onShow,
    onHandOver: setGiver,
  };
  return (
    <>
      <Row style={[styles.controls, isDesk ? styles.short : surfaces.column]}>
        <SearchBox label="Search people" value={search} onChange={setSearch} style={styles.fill} />
        {!isDesk && (
          <Select
            chip
            label="Sort"
            options={SORTS}
            value={sort?.key ?? null}
            onChange={(key) => setSort(key && { key, descending: true })}
          />
        )}
      </Row>
      {note && (
        <Text kind="secondary" style={[styles.note, !isDesk && surfaces.column]}>
          {note}
        </Text>
      )}
      {isDesk ? <WorkloadTable {...list} sort={sort} onSort={setSort} /> : <WorkloadCards key={sort?.key} {...list} />}
      {giver && <HandOver from={giver} onClose={() => setGiver(null)} />}
    </>
  );
};

/** Open work per person, sorted by any count. Each figure opens its list. */
const WorkloadScreen = ({ navigation }) => {
  const ready = useReady();
  const show = useCallback(
    (filters) => navigation.popTo('Tabs', { screen: 'Tasks', params: { filters } }),
    [navigation],
  );
  return (
    <Page title="Workload" onBack={navigation.goBack} width={useIsDesk() ? '100%' : undefined} fill={ready}>
      {ready ? <People onShow={show} /> : <FirstSync />}
    </Page>
  );
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  note: { paddingHorizontal: space.gutter, paddingBottom: space.gap },
  short: { maxWidth: sizes.form },
  fill: { flex: 1 },
});

export default WorkloadScreen;
