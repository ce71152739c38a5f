import { useEffect, useMemo } from 'react';
import { useChoices, useLocal, useNow, useZone } from '../../hooks/useLocal';
import { recordsNow, useRecords } from '../../stores/records.store';
import { dueEnds } from '../../utils/tasks/due';
import { NONE } from '../../utils/filters';
import { COMPLETED, taskIndexOf } from '../../utils/tasks/task-index';
import { NO_WORK, siteIdsOf, titlesOf, workloadOf } from '../../utils/tasks/task-list';
import { useLateCount } from './useLateCount';

const PREPARED_AT_ONCE = 3000;
const PAUSE_MS = 20;

const prepareInSlices = () => {
  let timer;
  const next = () => {
    const index = taskIndexOf(recordsNow());
    if (index.prepare(PREPARED_AT_ONCE) || index.prepareAssignees(PREPARED_AT_ONCE)) timer = setTimeout(next, PAUSE_MS);
  };
  timer = setTimeout(next, PAUSE_MS);
  return () => clearTimeout(timer);
};

/** Gets the index ready for a search in slices, once there are `tasks` and whenever they change, so that nothing waits. */
export const usePreparedIndex = (tasks) => useEffect(() => (tasks ? prepareInSlices() : undefined), [tasks]);

export const sitesOf = (tasks) => siteIdsOf(taskIndexOf(recordsNow()), tasks);

const countOpenIn = (records) => taskIndexOf(records).countBefore(COMPLETED);

export const useOpenCount = () => {
  const count = useLateCount(countOpenIn);
  usePreparedIndex(count);
  return count;
};

export const useTitles = () => useLocal(['tasks', 'titles'], ['tasks'], (records) => titlesOf(records.all('tasks')));

export const useDueEnds = () => {
  const now = useNow();
  const zone = useZone();
  return useMemo(() => dueEnds(now, zone), [now, zone]);
};

// Members who share a name are told apart by their e-mail addresses.
const distinctName = ({ userId, name, email }, members) => {
  const hasNamesake = members.some((other) => other.name === name && other.userId !== userId && !other.removedAt);
  return hasNamesake && email ? `${name} (${email})` : name;
};

/** The members who can be given a task, as `{userId, name}`, with no two names alike. */
export const useAssignees = () => {
  const members = useChoices('members');
  return useMemo(() => members.map((one) => ({ userId: one.userId, name: distinctName(one, members) })), [members]);
};

export const useAssigneeName = (userId) =>
  useRecords(({ records }) => {
    const [member] = records.where('members', 'userId', userId);
    return member ? distinctName(member, records.all('members')) : 'Unassigned';
  });

/** "Unassigned", then each member, as `{id, userId, name, open, pending, active, overdue, today}`. */
export const useWorkload = () => {
  const members = useAssignees();
  const ends = useDueEnds();
  const loads = useLocal(['tasks', 'workload', ends], ['tasks'], (records) => workloadOf(records.all('tasks'), ends));
  return [{ userId: null, name: 'Unassigned' }, ...members].map(({ userId, name }) => {
    const id = userId ?? NONE;
    const load = loads.get(id) ?? NO_WORK;
    return { id, userId, name, open: load.pending + load.active, ...load };
  });
};
