import { byUrgency, isOpen } from '@field-service/rules';

const LAST = Number.MAX_SAFE_INTEGER;

/**
 * A person's `tasks` on a day that runs between two instants: those `active`, how many are done, and those `waiting`.
 * A task waits if it is urgent, planned for the day or before, or unplanned and due by its end.
 */
export const workOfDay = (tasks, day, start, end) => {
  const open = tasks.filter(isOpen);
  const isWanted = ({ urgent, plannedOn, dueAt }) => urgent || (plannedOn ? plannedOn <= day : dueAt && dueAt < end);
  const placeOf = ({ plannedOn, plannedOrder }) => (plannedOn === day ? (plannedOrder ?? LAST) : LAST);
  return {
    active: open.filter(({ status }) => status === 'active').sort(byUrgency),
    waiting: open
      .filter((task) => task.status === 'pending' && isWanted(task))
      .sort((a, b) => b.urgent - a.urgent || placeOf(a) - placeOf(b) || byUrgency(a, b)),
    doneCount: tasks.filter(({ completedAt }) => completedAt && completedAt >= start && completedAt < end).length,
  };
};
