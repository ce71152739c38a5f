import { formatCount } from '@field-service/rules';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import List from '../../components/List';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useNameOf, useNow, useZone } from '../../hooks/useLocal';
import { usePlanning } from '../../stores/planning.store';
import { space } from '../../theme';
import { formatDay, formatNearInline } from '../../utils/planning/days';
import { whyLeftOut } from '../../utils/planning/proposals';
import { formatMinutes } from '../../utils/tasks/due';
import BoardTask from './BoardTask';

const UnplannedTask = ({ view, task }) => {
  const [now, zone, assignee] = [useNow(), useZone(), useNameOf(task.assigneeId)];
  const reason = usePlanning(({ proposal }) => proposal && whyLeftOut(proposal, task.id));
  const missed = task.plannedOn && task.plannedOn < view.today && `Not done on ${formatDay(task.plannedOn)}`;
  const due = task.dueAt && `${task.dueAt < now ? 'Was due' : 'Due'} ${formatNearInline(task.dueAt, now, zone)}`;
  const facts = [formatMinutes(task.durationMin), due, assignee];
  return <BoardTask view={view} task={task} facts={facts} warning={reason ?? missed} />;
};

/** The work that is in nobody's day, most pressing first, with why a proposal left it out. */
const UnplannedTasks = ({ view }) => {
  const { unplanned, tasksMatching } = view;
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const tasks = useMemo(() => tasksMatching(unplanned, sought), [unplanned, sought, tasksMatching]);
  return (
    <>
      <View style={styles.padded}>
        <Text kind="strong" role="heading">
          {`Unplanned · ${formatCount(unplanned.length)}`}
        </Text>
        <SearchBox label="Search unplanned tasks" value={search} onChange={setSearch} />
      </View>
      <List
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UnplannedTask view={view} task={item} />}
        ListEmptyComponent={
          <Text kind="secondary" style={styles.padded}>
            {unplanned.length ? 'Nothing matches.' : 'Nothing is waiting. New tasks appear here until they have a day.'}
          </Text>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  padded: { gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: space.gap },
});

export default UnplannedTasks;
