import { dayOf, FIGURE_KEYS, MINUTE_MS, nowInstant, periodBefore, REPORT_FIGURES } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { groupedBy } from '../grouping.js';
import { namesFor } from '../reads/names.js';
import { breaksIn } from './breaks.js';
import { CREDITED, UNASSIGNED } from './credit.js';
import { COUNT, group } from './group.js';

const NO_COUNTS = { visitCount: 0, noAccessCount: 0, taskCount: 0, tasksCompleted: 0, overdue: 0 };
const NOTHING = { ...NO_COUNTS, defectsOpened: 0, defectsClosed: 0, dated: 0, onTime: 0, workMs: 0, breakMs: 0 };
const COMPARED = FIGURE_KEYS.filter((key) => !REPORT_FIGURES[key].remark);

const countIf = (condition) => ({ $sum: { $cond: [condition, 1, 0] } });

// Naming the format makes parsing several times faster.
const asDate = (dateString) => ({ $dateFromString: { dateString, format: '%Y-%m-%dT%H:%M:%S.%LZ' } });
const WORK = ['$completedAt', '$startedAt'];
// Two phones' clocks can put a completion before its start.
const WORK_MS = { $sum: { $cond: [{ $gt: WORK }, { $subtract: WORK.map(asDate) }, 0] } };

const COMPLETED_SUMS = {
  taskCount: COUNT,
  tasksCompleted: COUNT,
  dated: countIf({ $gt: ['$dueAt', ''] }),
  onTime: countIf({ $gte: ['$dueAt', '$completedAt'] }),
  workMs: WORK_MS,
  firstStart: { $min: '$startedAt' },
};

const add = (a, b) => Object.fromEntries(Object.keys(NOTHING).map((field) => [field, a[field] + (b[field] ?? 0)]));

const byAssignee = (query, sums) => group('tasks', query, { _id: '$assigneeId', ...sums });

const completedWork = async (selection) => {
  const tallies = await group('tasks', selection.tasks.completedAt, { _id: CREDITED, ...COMPLETED_SUMS });
  const [since] = tallies.flatMap(({ firstStart }) => firstStart ?? []).sort();
  return since ? tallies.concat(await breaksIn(selection, since)) : tallies;
};

// Each of these resolves to a list of partial tallies, with the user as `_id`.
const whatHappened = (selection) => [
  completedWork(selection),
  group('visits', selection.visits, {
    _id: '$userId',
    visitCount: COUNT,
    noAccessCount: countIf({ $eq: ['$outcome', 'no_access'] }),
  }),
  group('defects', selection.defects.createdAt, { _id: '$createdBy', defectsOpened: COUNT }),
  group('defects', selection.defects.closedAt, { _id: '$closedBy', defectsClosed: COUNT }),
];
const whatIsOpen = ({ tasks, overdue }) => [
  byAssignee(tasks.dueAt, { taskCount: COUNT }),
  byAssignee(tasks.createdAt, { taskCount: COUNT }),
  byAssignee(overdue, { overdue: COUNT }),
];

const gather = async (lists) => (await Promise.all(lists)).flat();

const minutesOf = (ms) => Math.round((ms / MINUTE_MS) * 10) / 10;

const figuresFrom = (tallies) => {
  const { dated, onTime, workMs, breakMs, ...counts } = tallies.reduce(add, NOTHING);
  return {
    ...counts,
    onTimeShare: dated ? onTime / dated : null,
    timeOnSiteMin: minutesOf(workMs - breakMs),
    averageCompletionMin: counts.tasksCompleted ? minutesOf(workMs / counts.tasksCompleted) : null,
  };
};

const previousOf = async ({ filter, workspace, over }) => {
  const range = periodBefore(filter, dayOf(nowInstant(), workspace.timeZone));
  const figures = figuresFrom(await gather(whatHappened(over(range))));
  return { ...range, ...Object.fromEntries(COMPARED.map((key) => [key, figures[key]])) };
};

/**
 * A report's totals, those of the period before, and the figures per user. A task counts for its assignee, and a defect
 * for whoever opened or closed it.
 */
export const figuresOf = async (selection) => {
  const [tallies, previous, { nameOf }] = await Promise.all([
    gather([...whatHappened(selection), ...whatIsOpen(selection)]),
    previousOf(selection),
    namesFor(selection.member),
  ]);
  const perUser = [...groupedBy(tallies, ({ _id }) => _id)]
    .map(([userId, own]) => ({ userId, name: userId ? nameOf(userId) : UNASSIGNED, ...figuresFrom(own) }))
    .sort((a, b) => !a.userId - !b.userId || a.name.localeCompare(b.name, 'en', { numeric: true }));
  return { ...figuresFrom(tallies), previous, perUser };
};

/** Only the number of a report's visits and tasks, which is quicker to get than its figures. Each query stops counting at `limit`. */
export const totalsOf = async ({ visits, tasks }, limit) => {
  const [visitCount, ...taskCounts] = await Promise.all([
    RECORDS.visits.collection.countDocuments(visits, { limit }),
    ...Object.values(tasks).map((query) => RECORDS.tasks.collection.countDocuments(query, { limit })),
  ]);
  return { visitCount, taskCount: taskCounts.reduce((sum, count) => sum + count) };
};
