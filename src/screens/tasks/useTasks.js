import { useMemo } from 'react';
import { useChoices, useLocal, useNow, useZone } from '../../hooks/useLocal';
import { dueEnds } from '../../utils/tasks/due';
import { NONE } from '../../utils/filters';
import { COMPLETED, taskIndexOf } from '../../utils/tasks/task-index';
import { NO_WORK, titlesOf, workloadOf } from '../../utils/tasks/task-list';
import { useLateCount } from './useLateCount';

const countOpenIn = (records) => taskIndexOf(records).countBefore(COMPLETED);

export const useOpenCount = () => useLateCount(countOpenIn);

export const useTitles = () => useLocal(['tasks', 'titles'], ['tasks'], (records) => titlesOf(records.all('tasks')));

export const useDueEnds = () => {
  const now = useNow();
  const zone = useZone();
  return useMemo(() => dueEnds(now, zone), [now, zone]);
};

/** "Unassigned", then each member, as `{userId, name, pending, active, overdue, today}`. */
export const useWorkload = () => {
  const members = useChoices('members');
  const ends = useDueEnds();
  const loads = useLocal(['tasks', 'workload', ends], ['tasks'], (records) => workloadOf(records.all('tasks'), ends));
  return [{ userId: null, name: 'Unassigned' }, ...members].map(({ userId, name }) => ({
    userId,
    name,
    ...(loads.get(userId ?? NONE) ?? NO_WORK),
  }));
};
