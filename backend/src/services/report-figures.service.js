import { dayOf, daysIn, dayStart, MINUTE_MS } from '@field-service/rules';
import { RECORDS } from '../models/records.model.js';
import { userNames } from './report-rows.service.js';

const COUNT = { $sum: 1 };
const NOTHING = { visitCount: 0, taskCount: 0, tasksCompleted: 0, workMs: 0, overdue: 0 };

const aggregate = (kind, match, stage) => RECORDS[kind].collection.aggregate([{ $match: match }, stage]).toArray();

const visitsByDay = async ({ visits, filter, workspace: { timeZone } }) => {
  const starts = Array.from({ length: daysIn(filter) + 1 }, (_, later) => dayStart(filter.from, timeZone, later));
  // A zone that crossed the date line has skipped a day, which then begins at the same instant as the next.
  const boundaries = [...new Set(starts)];
  const buckets = await aggregate('visits', visits, { $bucket: { groupBy: '$at', boundaries } });
  const counts = new Map(buckets.map(({ _id, count }) => [_id, count]));
  return boundaries.slice(0, -1).map((start) => ({ day: dayOf(start, timeZone), count: counts.get(start) ?? 0 }));
};

const talliesByUser = async ({ visits, tasks, overdue }) => {
  const groups = await Promise.all([
    aggregate('visits', visits, { $group: { _id: '$userId', visitCount: COUNT } }),
    aggregate('tasks', overdue, { $group: { _id: '$assigneeId', overdue: COUNT } }),
    aggregate('tasks', tasks, {
      $group: {
        _id: '$assigneeId',
        taskCount: COUNT,
        tasksCompleted: { $sum: { $cond: [{ $eq: ['$status', 'completed'] }, 1, 0] } },
        // Two phones' clocks can put a completion before its start.
        workMs: { $sum: { $max: [0, { $subtract: [{ $toDate: '$completedAt' }, { $toDate: '$startedAt' }] }] } },
      },
    }),
  ]);
  const tallies = new Map();
  for (const { _id, ...part } of groups.flat()) tallies.set(_id, { ...(tallies.get(_id) ?? NOTHING), ...part });
  return tallies;
};

const add = (a, b) => Object.fromEntries(Object.keys(NOTHING).map((field) => [field, a[field] + b[field]]));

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
