import { horizonOf, nowInstant } from '@field-service/rules';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useIsDesk } from '../../hooks/useDesk';
import { useCan, useMe, useReady } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { space } from '../../theme';
import { NO_FILTERS } from '../../utils/tasks/task-list';
import FirstSync from '../shared/FirstSync';
import TaskCards from './TaskCards';
import TaskDesk from './TaskDesk';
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

const NoSites = ({ onShowMap }) => (
  <EmptyState icon="checkbox-outline" title="No tasks yet" hint="A task is done at a site, so sites come first.">
    <Button title="Go to the map" onPress={onShowMap} />
  </EmptyState>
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

/** Another screen opens a particular list by passing `filters`. */
const TaskListScreen = ({ navigation, route }) => {
  const mayEdit = useCan('task.edit');
  const list = useTaskList(mayEdit);
  const { older, filters, setFilters, hasTasks } = list;
  const Layout = useIsDesk() ? TaskDesk : TaskCards;
  const myId = useMe()?.userId;
  const ready = useReady();
  const mayHaveOlder = useSession(({ workspace }) => workspace?.createdAt < horizonOf('tasks', nowInstant()));
  const needsSites = useRecords(({ records }) => !records.liveLocations) && mayEdit && !mayHaveOlder;
  const isMine = !mayEdit || filters.assigneeId === myId;
  const addTask = () => navigation.navigate('TaskForm');

  const asked = route.params?.filters;
  useEffect(() => {
    if (asked) setFilters({ ...NO_FILTERS, ...asked });
  }, [asked, setFilters]);

  const empty = hasTasks ? (
    <EmptyState icon="search-outline" title="No tasks match" hint="Try another search, or fewer filters.">
      <Button title="Show all tasks" look="secondary" onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  ) : needsSites ? (
    <NoSites onShowMap={() => navigation.navigate('Map')} />
  ) : (
    <NoTasks
      onAdd={mayEdit && addTask}
      onShowCompleted={mayHaveOlder && (() => setFilters({ ...NO_FILTERS, status: 'completed' }))}
    />
  );

  const title = mayEdit ? 'Tasks' : 'My tasks';
  return ready ? (
    <Layout
      {...{ title, list, mayEdit, isMine }}
      empty={older.isOffered ? <NoneCompleted /> : empty}
      footer={older.isOffered && <ShowOlder {...older} />}
    />
  ) : (
    <Page tab title={title}>
      <FirstSync />
    </Page>
  );
};

const styles = StyleSheet.create({ none: { padding: space.dialog } });

export default memo(TaskListScreen);
