import { distanceM, formatCount, isOverdue, LIMITS } from '@field-service/rules';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { useCan, useMe, useNow, useReady } from '../../hooks/useLocal';
import { warn } from '../../services/toast';
import { addStops } from '../../stores/basket.store';
import { usePosition } from '../../stores/position.store';
import { colours, space, surfaces } from '../../theme';
import { NO_FILTERS } from '../../utils/task-list';
import BulkBar from './BulkBar';
import TaskCard from './TaskCard';
import TaskFilters from './TaskFilters';
import { useTaskList } from './useTaskList';
import Workload from './Workload';

const useOverdueBadge = (navigation, tasks, myId) => {
  const now = useNow();
  const count = useMemo(
    () => tasks.filter((task) => task.assigneeId === myId && isOverdue(task, now)).length,
    [tasks, myId, now],
  );
  useEffect(() => {
    navigation.setOptions({ tabBarBadge: count || undefined, tabBarBadgeStyle: styles.tabBadge });
  }, [navigation, count]);
};

const TaskListScreen = ({ navigation }) => {
  const list = useTaskList();
  const { tasks, shown, groups, filters, setFilters, chosen, choose } = list;
  const myId = useMe()?.userId;
  const mayEdit = useCan('task.edit');
  const ready = useReady();
  const here = usePosition(({ point }) => point);
  const [showsWorkload, setShowsWorkload] = useState(false);
  useOverdueBadge(navigation, tasks, myId);

  const isMine = !mayEdit || filters.assigneeId === myId;
  const todaysSiteIds = isMine && !chosen ? [...groups.overdue, ...groups.today].map((task) => task.locationId) : [];
  const planToday = () =>
    addStops(todaysSiteIds)
      ? navigation.navigate('Route')
      : warn(`A route has at most ${LIMITS.maxStops} stops. Narrow the list, or clear the route first.`);
  const addTask = () => navigation.navigate('TaskForm');
  const leaveWorkload = (action) => (wanted) => {
    setShowsWorkload(false);
    action(wanted);
  };

  const allChosen = chosen?.length === shown.length;
  const actions = chosen ? (
    <>
      <Button
        title={allChosen ? 'Select none' : 'Select all'}
        look="link"
        onPress={() => choose(allChosen ? [] : shown)}
      />
      <Button title="Stop selecting" icon="close" iconOnly look="secondary" onPress={() => choose(null)} />
    </>
  ) : (
    mayEdit && (
      <>
        <Button
          title="Workload"
          icon="people-outline"
          iconOnly
          look="secondary"
          onPress={() => setShowsWorkload(true)}
        />
        <Button
          title="Select tasks"
          icon="checkmark-done"
          iconOnly
          look="secondary"
          disabled={!tasks.length}
          onPress={() => choose([])}
        />
        <Button title="Add task" icon="add" iconOnly onPress={addTask} />
      </>
    )
  );

  const header = tasks.length > 0 && (
    <View style={[styles.row, styles.header]}>
      <TaskFilters filters={filters} onChange={setFilters} />
      <Row>
        <StatTile label="To do" figure={formatCount(shown.length - groups.done.length)} />
        <StatTile
          label="Overdue"
          figure={formatCount(groups.overdue.length)}
          colour={groups.overdue.length ? colours.danger : undefined}
        />
        <StatTile label="Done" figure={formatCount(groups.done.length)} />
      </Row>
      {todaysSiteIds.length > 0 && (
        <Button title="Add today's sites to route" icon="navigate-outline" look="secondary" onPress={planToday} />
      )}
    </View>
  );

  const empty = tasks.length ? (
    <EmptyState icon="search-outline" title="No tasks match" hint="Try another search, or fewer filters.">
      <Button title="Clear filters" look="secondary" onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="checkbox-outline"
      title="No tasks yet"
      hint={
        mayEdit
          ? 'Give someone a task at one site, or at every site in a region.'
          : 'Tasks assigned to you will appear here.'
      }
    >
      {mayEdit && <Button title="Create the first task" onPress={addTask} />}
    </EmptyState>
  );

  const renderItem = ({ item }) => {
    const site = !item.heading && isMine && here && list.siteOf(item);
    return (
      <View style={styles.row}>
        {item.heading ? (
          <Text
            kind="section"
            role="heading"
            colour={item.id === 'overdue' ? colours.danger : undefined}
            style={styles.heading}
          >
            {`${item.heading} · ${formatCount(item.count)}`}
          </Text>
        ) : (
          <TaskCard
            task={item}
            distanceM={site ? distanceM(here, site) : undefined}
            selected={list.chosenIds?.has(item.id)}
            onToggle={chosen ? list.toggle : undefined}
          />
        )}
      </View>
    );
  };

  return (
    <Page
      title={chosen ? `${formatCount(chosen.length)} selected` : mayEdit ? 'Tasks' : 'My tasks'}
      actions={actions}
      fill
      tab
    >
      {ready ? (
        <FlashList
          data={list.rows}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          getItemType={({ heading }) => (heading ? 'heading' : 'task')}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header || null}
          ListEmptyComponent={empty}
        />
      ) : (
        <Skeleton />
      )}
      {chosen && <BulkBar tasks={chosen} onDone={() => choose(null)} />}
      {showsWorkload && (
        <Workload
          onShow={leaveWorkload(setFilters)}
          onHandOver={leaveWorkload(list.chooseMatching)}
          onClose={() => setShowsWorkload(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingBottom: space.gap },
  header: { paddingTop: space.gutter, gap: space.gap },
  heading: { paddingTop: space.tight },
  tabBadge: { backgroundColor: colours.danger, color: colours.onCream },
});

export default TaskListScreen;
