import { DAY_MS, daysIn, dayStart, memoised, MINUTE_MS, toInstant } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { userNames } from './rows.js';

const COUNT = { $sum: 1 };
const NOTHING = { visitCount: 0, taskCount: 0, tasksCompleted: 0, workMs: 0, overdue: 0 };

// There is one group per day or per user. Allowed a disk, some builds of MongoDB use it even for so few.
const group = (kind, $match, $group) =>
  RECORDS[kind].collection.aggregate([{ $match }, { $group }], { allowDiskUse: false }).toArray();

/** An expression for the day that a visit falls on. It halves the list at each step, where $bucket tries every day. */
const dayOfVisit = (days) => {
  if (days.length === 1) return days[0].day;
  const [earlier, later] = [days.slice(0, days.length >> 1), days.slice(days.length >> 1)];
  return { $cond: [{ $lt: ['$at', later[0].start] }, dayOfVisit(earlier), dayOfVisit(later)] };
};

/** Each day of a range with the instant at which it starts. Asking the zone is slow, so an even week is counted out. */
const daysOf = (range, zone) => {
  const dayAt = (index) => toInstant(Date.parse(range.from) + index * DAY_MS).slice(0, 10);
  const startAt = memoised((index) => Date.parse(dayStart(dayAt(index), zone)));
  return Array.from({ length: daysIn(range) }, (_, index) => {
    const first = index - (index % 7);
    const isEven = startAt(first + 7) - startAt(first) === 7 * DAY_MS;
    return { day: dayAt(index), start: toInstant(isEven ? startAt(first) + (index % 7) * DAY_MS : startAt(index)) };
  });
};

const visitsByDay = async ({ visits, filter, workspace }) => {
  const days = daysOf(filter, workspace.timeZone);
  const groups = await group('visits', visits, { _id: dayOfVisit(days), count: COUNT });
  const counts = new Map(groups.map(({ _id, count }) => [_id, count]));
  return days.map(({ day }) => ({ day, count: counts.get(day) ?? 0 }));
};

// Naming the format makes parsing several times faster.
const asDate = (dateString) => ({ $dateFromString: { dateString, format: '%Y-%m-%dT%H:%M:%S.%LZ' } });
const WORK = ['$completedAt', '$startedAt'];
// Two phones' clocks can put a completion before its start.
const WORK_MS = { $sum: { $cond: [{ $gt: WORK }, { $subtract: WORK.map(asDate) }, 0] } };

const add = (a, b) => Object.fromEntries(Object.keys(NOTHING).map((field) => [field, a[field] + (b[field] ?? 0)]));

const talliesByUser = async ({ visits, tasks, overdue }) => {
  const byAssignee = (match, sums) => group('tasks', match, { _id: '$assigneeId', ...sums });
  const groups = await Promise.all([
    byAssignee(tasks.completedAt, { taskCount: COUNT, tasksCompleted: COUNT, workMs: WORK_MS }),
    group('visits', visits, { _id: '$userId', visitCount: COUNT }),
    byAssignee(tasks.dueAt, { taskCount: COUNT }),
    byAssignee(tasks.createdAt, { taskCount: COUNT }),
    byAssignee(overdue, { overdue: COUNT }),
  ]);
  const tallies = new Map();
  for (const part of groups.flat()) tallies.set(part._id, add(tallies.get(part._id) ?? NOTHING, part));
  return tallies;
};

const withAverage = ({ workMs, ...counts }) => ({
  ...counts,
  averageCompletionMin: counts.tasksCompleted
    ? Math.round((workMs / counts.tasksCompleted / MINUTE_MS) * 10) / 10
    : null,
});

/** A report's totals, and the same figures per user. A task counts for its assignee. */
export const figuresOf = async (selection) => {
  const [visitsPerDay, tallies, nameOf] = await Promise.all([
    visitsByDay(selection),
    talliesByUser(selection),
    userNames(selection.workspace),
  ]);
  const perUser = [...tallies]
    .map(([userId, tally]) => ({ userId, name: nameOf(userId), ...withAverage(tally) }))
    .sort((a, b) => !a.userId - !b.userId || a.name.localeCompare(b.name));
  return { ...withAverage([...tallies.values()].reduce(add, NOTHING)), visitsPerDay, perUser };
};

/** Only the number of a report's visits and tasks, which is quicker to get than its figures. Each query stops counting at `limit`. */
export const totalsOf = async ({ visits, tasks }, limit) => {
  const [visitCount, ...taskCounts] = await Promise.all([
    RECORDS.visits.collection.countDocuments(visits, { limit }),
    ...Object.values(tasks).map((query) => RECORDS.tasks.collection.countDocuments(query, { limit })),
  ]);
  return { visitCount, taskCount: taskCounts.reduce((sum, count) => sum + count) };
};
