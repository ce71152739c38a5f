import { formatCount } from '@field-service/rules';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import List from '../../components/List';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useNameOf, useNow, useZone } from '../../hooks/useLocal';
import { usePlanning } from '../../stores/planning.store';
import { space } from '../../theme';
import { formatDay, formatNearInline } from '../../utils/planning/days';
import { whyLeftOut } from '../../utils/planning/proposals';
import { formatMinutes } from '../../utils/tasks/due';
import { ROWS_PER_PAGE } from '../../utils/tasks/task-list';
import BoardTask from './BoardTask';

const UnplannedTask = memo(function UnplannedTask({ task, today, ...ticking }) {
  const [now, zone, assignee] = [useNow(), useZone(), useNameOf(task.assigneeId)];
  const reason = usePlanning(({ proposal }) => proposal && whyLeftOut(proposal, task.id));
  const missed = task.plannedOn && task.plannedOn < today && `Not done on ${formatDay(task.plannedOn)}`;
  const due = task.dueAt && `${task.dueAt < now ? 'Was due' : 'Due'} ${formatNearInline(task.dueAt, now, zone)}`;
  const facts = [formatMinutes(task.durationMin), due, assignee];
  return <BoardTask task={task} facts={facts} warning={reason ?? missed} {...ticking} />;
});

const TaskList = memo(function TaskList({ search, unplannedMatching, tickedIds, ...shared }) {
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const tasks = useMemo(() => unplannedMatching({ search }), [unplannedMatching, search]);
  const shown = useMemo(() => tasks.slice(0, limit), [tasks, limit]);
  return (
    <List
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <UnplannedTask task={item} isTicked={tickedIds.has(item.id)} {...shared} />}
      onEndReached={() => setLimit(shown.length + ROWS_PER_PAGE)}
      onEndReachedThreshold={3}
      ListEmptyComponent={
        <Text kind="secondary" style={styles.padded}>
          {search ? 'Nothing matches.' : 'Nothing is waiting. New tasks appear here until they have a day.'}
        </Text>
      }
    />
  );
});

/** The work that is in nobody's day, most pressing first, with why a proposal left it out. */
const UnplannedTasks = ({ view: { unplanned, unplannedMatching, siteOf, today, tickedIds, toggle } }) => {
  const [search, setSearch] = useState('');
  // The board answers a click first, and the box a key. The list follows.
  const sought = useAfterPaint(search, null, { isPressing: true });
  return (
    <>
      <View style={styles.padded}>
        <Text kind="strong" role="heading">
          {`Unplanned · ${formatCount(unplanned.length)}`}
        </Text>
        <SearchBox label="Search unplanned tasks" value={search} onChange={setSearch} />
      </View>
      {sought !== null && <TaskList search={sought} {...{ unplannedMatching, siteOf, today, tickedIds, toggle }} />}
    </>
  );
};

const styles = StyleSheet.create({
  padded: { gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: space.gap },
});

export default UnplannedTasks;
