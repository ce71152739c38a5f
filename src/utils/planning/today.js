import { byPlannedOrder, byUrgency, isOpen } from '@field-service/rules';

const LAST = Number.MAX_SAFE_INTEGER;

/** Urgent work goes first, unless the day's plan has timed it to its deadline: moving it would make others late. */
export const goesFirst = ({ urgent, dueAt, plannedOn, plannedOrder }, day) =>
  urgent && !(dueAt && plannedOn === day && plannedOrder !== null);

/**
 * Those of a person's tasks that want doing on a day that ends at `end`: what goes first, then the day's plan in its
 * order, then what was planned for an earlier day, or is unplanned and due.
 */
export const tasksOfDay = (tasks, day, end) => {
  const isWanted = ({ urgent, plannedOn, dueAt }) => urgent || (plannedOn ? plannedOn <= day : dueAt && dueAt < end);
  const orderOf = ({ plannedOn, plannedOrder }) => (plannedOn === day ? (plannedOrder ?? LAST - 1) : LAST);
  return tasks
    .filter((task) => isOpen(task) && isWanted(task))
    .sort((a, b) => goesFirst(b, day) - goesFirst(a, day) || orderOf(a) - orderOf(b) || byUrgency(a, b));
};

/** A list's groups with the day's plan as Today, in its order and above all but the urgent. With no plan they stay. */
export const withPlanFirst = (groups, day) => {
  const { urgent, done, ...byDue } = groups;
  const isPlanned = ({ plannedOn }) => plannedOn === day;
  const planned = Object.values(byDue).flatMap((tasks) => tasks.filter(isPlanned));
  if (!planned.length) return groups;
  const { today, ...others } = Object.fromEntries(
    Object.entries(byDue).map(([name, tasks]) => [name, tasks.filter((task) => !isPlanned(task))]),
  );
  return { urgent, today: planned.sort(byPlannedOrder).concat(today), ...others, done };
};
