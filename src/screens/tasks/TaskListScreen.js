import { formatCount, horizonOf, nowInstant } from '@field-service/rules';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useCan, useMe, useReady } from '../../hooks/useLocal';
import { findMe } from '../../services/position/position';
import { usePosition } from '../../stores/position.store';
import { useSession } from '../../stores/session.store';
import { space } from '../../theme';
import { countOpen, NO_FILTERS, openTasksIn } from '../../utils/tasks/task-list';
import FirstSync from '../shared/FirstSync';
import BulkBar from './BulkBar';
import TaskFilters from './TaskFilters';
import TaskRows from './TaskRows';
import TaskTiles from './TaskTiles';
import TodaysRoute from './TodaysRoute';
import { useTaskList } from './useTaskList';

const NoTasks = ({ onAdd, onShowCompleted }) => (
  <EmptyState
    icon="checkbox-outline"
    title="No tasks yet"
    hint={
      onAdd
        ? 'Give someone a task at one site, or at every site in a region.'
        : 'Tasks assigned to you will appear here.'
    }
  >
    {onAdd && <Button title="Create the first task" onPress={onAdd} />}
    {onShowCompleted && <Button title="Completed tasks" look="link" onPress={onShowCompleted} />}
  </EmptyState>
);

const AskForPosition = () =>
  usePosition(({ access }) => access === 'unasked') && (
    <Button title="Show distances" icon="locate-outline" look="link" onPress={() => findMe()} />
  );

const NoneCompleted = () => (
  <Text kind="secondary" centred style={styles.none}>
    No completed tasks match so far.
  </Text>
);

const ShowOlder = ({ error, hasMore, isFetching, showMore }) => (
  <>
    <Notice>{error?.message}</Notice>
    {hasMore ? (
      <Button title="Show older" look="secondary" busy={isFetching} onPress={showMore} />
    ) : (
      <Text kind="caption" centred>
        There are no older tasks.
      </Text>
    )}
  </>
);

const SelectionActions = ({ list: { groups, chosen, choose, stop } }) => {
  const hasAll = chosen.length > 0 && chosen.length === countOpen(groups);
  return (
    <>
      <Button
        title={hasAll ? 'Select none' : 'Select all'}
        look="link"
        onPress={() => choose(hasAll ? [] : openTasksIn(groups))}
      />
      <Button title="Stop selecting" icon="close" iconOnly look="secondary" onPress={stop} />
    </>
  );
};

/** Another screen opens a particular list by passing `filters`. */
const TaskListScreen = ({ navigation, route }) => {
  const list = useTaskList();
  const { groups, older, filters, setFilters, chosen, start, stop } = list;
  const hasTasks = list.hasTasks || older.isOffered;
  const myId = useMe()?.userId;
  const mayEdit = useCan('task.edit');
  const ready = useReady();
  const mayHaveOlder = useSession(({ workspace }) => workspace?.createdAt < horizonOf('tasks', nowInstant()));
  const isMine = !mayEdit || filters.assigneeId === myId;
  const addTask = () => navigation.navigate('TaskForm');

  const asked = route.params?.filters;
  useEffect(() => {
    if (asked) setFilters({ ...NO_FILTERS, ...asked });
  }, [asked, setFilters]);
  useEffect(() => {
    if (!mayEdit) stop();
  }, [mayEdit, stop]);

  const quiet = { iconOnly: true, look: 'secondary' };
  const editorActions = mayEdit && (
    <>
      <Button title="Workload" icon="people-outline" {...quiet} onPress={() => navigation.navigate('Workload')} />
      <Button title="Select tasks" icon="checkmark-done" {...quiet} disabled={!countOpen(groups)} onPress={start} />
      <Button title="Add task" icon="add" iconOnly onPress={addTask} />
    </>
  );

  const header = hasTasks && (
    <>
      <TaskFilters filters={filters} onChange={setFilters} />
      <TaskTiles groups={groups} filters={filters} onChange={setFilters} />
      {!chosen && isMine && <TodaysRoute groups={groups} />}
      {!chosen && isMine && <AskForPosition />}
    </>
  );

  const empty = hasTasks ? (
    <EmptyState icon="search-outline" title="No tasks match" hint="Try another search, or fewer filters.">
      <Button title="Show all tasks" look="secondary" onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  ) : (
    <NoTasks
      onAdd={mayEdit && addTask}
      onShowCompleted={mayHaveOlder && (() => setFilters({ ...NO_FILTERS, status: 'completed' }))}
    />
  );

  return (
    <Page
      title={chosen ? `${formatCount(chosen.length)} selected` : mayEdit ? 'Tasks' : 'My tasks'}
      actions={chosen ? <SelectionActions list={list} /> : editorActions}
      fill={ready}
      tab
    >
      {ready ? (
        <TaskRows
          list={list}
          isMine={isMine}
          maySelect={mayEdit}
          header={header}
          empty={older.isOffered ? <NoneCompleted /> : empty}
          footer={older.isOffered && <ShowOlder {...older} />}
        />
      ) : (
        <FirstSync />
      )}
      {chosen && <BulkBar tasks={chosen} onDone={stop} />}
    </Page>
  );
};

const styles = StyleSheet.create({ none: { padding: space.dialog } });

export default TaskListScreen;
