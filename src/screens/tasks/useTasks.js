import { byUrgency } from '@field-service/rules';
import { useMemo } from 'react';
import { useLocal, useNow, useZone } from '../../hooks/useLocal';
import { dueGrouper } from '../../utils/due';
import { byName } from '../../utils/format';
import { NO_WORK, NONE, workloadOf } from '../../utils/task-list';

const live = (records, kind) => records.all(kind).filter((record) => !record.deleted && !record.removedAt);

/** Every task that this person sees, most urgent first. */
export const useTasks = () =>
  useLocal(['tasks', 'by-urgency'], ['tasks'], (records) => live(records, 'tasks').sort(byUrgency));

/** The sites, regions or members that can be chosen, by name. */
export const useChoices = (kind) =>
  useLocal(['tasks', 'choices', kind], [kind], (records) => live(records, kind).sort(byName));

export const useGroupOf = () => {
  const now = useNow();
  const zone = useZone();
  return useMemo(() => dueGrouper(now, zone), [now, zone]);
};

/** Each member, then "Unassigned", as `{userId, name, pending, active, overdue, today}`. */
export const useWorkload = () => {
  const tasks = useTasks();
  const members = useChoices('members');
  const groupOf = useGroupOf();
  return useMemo(() => {
    const loads = workloadOf(tasks, groupOf);
    const people = [...members, { userId: null, name: 'Unassigned' }];
    return people.map(({ userId, name }) => ({ userId, name, ...(loads.get(userId ?? NONE) ?? NO_WORK) }));
  }, [tasks, members, groupOf]);
};

export const useAssigneeOptions = () =>
  useWorkload().map(({ userId, name, pending, active, overdue }) => ({
    value: userId,
    title: name,
    detail: `${pending + active} open · ${overdue} overdue`,
  }));
