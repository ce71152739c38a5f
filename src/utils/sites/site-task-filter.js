import { byUrgency } from '@field-service/rules';
import { NONE, numberFor } from '../filters';

// An open task is of one of eight sorts, numbered by adding these. A site's `taskSorts` has a bit for each sort that
// it has, so that most filters visit no task, which is five times quicker on a phone.
const ACTIVE = 1;
const OVERDUE = 2;
const URGENT = 4;
const SORTS = [0, 1, 2, 3, 4, 5, 6, 7];

const sortsWhere = (test) => SORTS.filter(test).reduce((sorts, sort) => sorts | (1 << sort), 0);
export const OVERDUE_SORTS = sortsWhere((sort) => sort & OVERDUE);
export const URGENT_SORTS = sortsWhere((sort) => sort & URGENT);

/** The `taskSorts` of a site that has this one task. */
export const sortsOfTask = ({ status, dueAt, urgent }, now) =>
  1 << ((status === 'active' ? ACTIVE : 0) + (dueAt && dueAt < now ? OVERDUE : 0) + (urgent ? URGENT : 0));

const moreUrgent = (first, task) => (byUrgency(task, first) < 0 ? task : first);

/** The status of a site's most urgent open task. That is of its highest sort, or of the one that differs only in status. */
export const statusOfSite = (tasks, taskSorts) => {
  if (!taskSorts) return 'completed';
  const highest = 31 - Math.clz32(taskSorts);
  if (!(highest & ACTIVE)) return 'pending';
  return taskSorts & (1 << (highest - ACTIVE)) ? tasks.reduce(moreUrgent).status : 'active';
};

/** The number of the assignee of each of the site's open tasks. */
export const assigneesOf = (site) => (site.assignees ??= site.tasks.map((task) => numberFor(task.assigneeId ?? NONE)));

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
  const wanted = sortsWhere(isWanted);
  if (assigneeId === null) return (site) => (site.taskSorts & wanted) !== 0;
  const assignee = numberFor(assigneeId);
  const hasAssignee = (site) => (site.assignees ?? assigneesOf(site)).includes(assignee);
  if (SORTS.every(isWanted)) return hasAssignee;
  return (site) =>
    hasAssignee(site) &&
    site.tasks.some((task, place) => site.assignees[place] === assignee && wanted & sortsOfTask(task, site.checkedAt));
};
