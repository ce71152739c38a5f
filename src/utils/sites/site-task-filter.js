import { NONE } from '../filters';

// An open task is of one of eight sorts, numbered by adding these. A site's `taskSorts` has a bit for each sort that
// it has, so that most filters visit no task, which is five times quicker on a phone.
const ACTIVE = 1;
export const OVERDUE = 2;
export const URGENT = 4;
const SORTS = [0, 1, 2, 3, 4, 5, 6, 7];

export const sortOfTask = ({ status, dueAt, urgent }, now) =>
  (status === 'active' ? ACTIVE : 0) + (dueAt && dueAt < now ? OVERDUE : 0) + (urgent ? URGENT : 0);

/** The ids of the people who have an open task at the site, with NONE for an unassigned one. */
export const assigneesOf = (site) => (site.assignees ??= site.tasks.map((task) => task.assigneeId ?? NONE));

/** A test for the sites where one open task meets all these filters, or null if none of them is set. */
export const taskFilterFor = ({ status, assigneeId, overdue, urgent }) => {
  if (assigneeId === null && !overdue && !urgent) {
    if (status === null) return null;
    if (status === 'completed') return (site) => site.taskSorts === 0;
  }
  const isWanted = (sort) =>
    (status === null || status === (sort & ACTIVE ? 'active' : 'pending')) &&
    (!overdue || sort & OVERDUE) &&
    (!urgent || sort & URGENT);
  const wanted = SORTS.filter(isWanted).reduce((bits, sort) => bits | (1 << sort), 0);
  if (assigneeId === null) return (site) => (site.taskSorts & wanted) !== 0;
  return (site) =>
    (site.assignees ?? assigneesOf(site)).includes(assigneeId) &&
    site.tasks.some(
      (task) => (task.assigneeId ?? NONE) === assigneeId && wanted & (1 << sortOfTask(task, site.checkedAt)),
    );
};
