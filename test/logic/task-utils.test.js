import { RecordSet } from '@field-service/rules';
import fc from 'fast-check';
import {
  dueEnds,
  formatNear,
  fromWallTime,
  losesReminder,
  quickDueChoices,
  reminderProblem,
  toWallTime,
} from '../../src/utils/tasks/due';
import { NONE } from '../../src/utils/filters';
import { withPlanFirst } from '../../src/utils/planning/today';
import { TaskIndex, taskIndexOf } from '../../src/utils/tasks/task-index';
import {
  countDue,
  groupTasks,
  isNewFor,
  NO_FILTERS,
  openTasksMatching,
  rowsOf,
  sitesWithOpenTask,
  tasksWithIds,
  titlesOf,
  workloadOf,
} from '../../src/utils/tasks/task-list';
import { BY_DUE, tableRowsOf } from '../../src/utils/tasks/task-order';
import { taskLineOf, timelineOf } from '../../src/utils/tasks/timeline';

const ZONE = 'Europe/Berlin';
const NOW = '2026-03-25T10:00:00.000Z';
const ENDS = dueEnds(NOW, ZONE);
const SITES = { north: { name: 'Şişli pump', code: 'P-1', regionId: 'r' }, south: { name: 'Mast', regionId: null } };
const task = (id, dueAt, fields) => ({
  id,
  dueAt,
  title: 'Inspect',
  status: 'pending',
  assigneeId: 'u',
  locationId: 'north',
  ...fields,
});
const TASKS = [
  task('late', '2026-03-25T09:59:00.000Z', { status: 'active' }),
  task('tonight', '2026-03-25T22:59:00.000Z'),
  task('sunday', '2026-03-29T21:59:00.000Z'),
  task('monday', '2026-03-29T22:00:00.000Z', { assigneeId: null }),
  task('undated', null, { title: 'Paint', locationId: 'south' }),
  task('finished', '2026-03-01T00:00:00.000Z', { status: 'completed', completedAt: NOW, locationId: 'south' }),
];
const recordsWith = (tasks) => {
  const records = new RecordSet();
  Object.entries(SITES).forEach(([id, site]) => records.set('locations', id, { id, ...site }));
  tasks.forEach((one) => records.set('tasks', one.id, one));
  return records;
};
const listOf = (records, filters) => groupTasks(taskIndexOf(records), { ...NO_FILTERS, ...filters }, ENDS);
const idsOf = (rows) => rows.map((row) => row.heading ?? row.id).join();

test.each([
  ['Europe/Berlin', '2026-03-29T14:00', '2026-03-29T12:00:00.000Z'],
  ['Europe/Berlin', '2026-10-25T14:00', '2026-10-25T13:00:00.000Z'],
  ['America/New_York', '2026-03-08T14:00', '2026-03-08T18:00:00.000Z'],
])('14:00 stays 14:00 when the clocks change in %s, %s', (zone, wallTime, instant) => {
  expect(fromWallTime(wallTime, zone)).toBe(instant);
  expect(toWallTime(instant, zone)).toBe(wallTime);
});

test('a cleared date is no date', () => expect(fromWallTime('', ZONE)).toBeNull());

test('quick choices are at 17:00 across a clock change, and never in the past', () => {
  expect(quickDueChoices('2026-03-28T18:00:00.000Z', ZONE)).toEqual([
    { title: 'Tomorrow', value: '2026-03-29T15:00:00.000Z' },
    { title: 'In a week', value: '2026-04-04T15:00:00.000Z' },
  ]);
});

test("groups follow the workspace's days and week", () => {
  expect(idsOf(rowsOf(listOf(recordsWith([...TASKS].reverse())), 100))).toBe(
    'Overdue,late,Today,tonight,This week,sunday,Later,monday,No date,undated,Done,finished',
  );
});

test.each([
  [{ assigneeId: NONE }, 'monday'],
  [{ status: 'active' }, 'late'],
  [{ due: 'week' }, 'tonight,sunday'],
  [{ regionId: NONE }, 'undated,finished'],
  [{ search: ' mast PAINT' }, 'undated'],
  [{ search: 'sisli p-1', due: 'overdue' }, 'late'],
])('filters by %j', (filters, expected) => {
  expect(idsOf(Object.values(listOf(recordsWith(TASKS), filters)).flat())).toBe(expected);
});

test('workload and repeats count only open tasks', () => {
  expect(Object.fromEntries(workloadOf(TASKS, ENDS))).toEqual({
    u: { pending: 3, active: 1, overdue: 1, today: 1 },
    [NONE]: { pending: 1, active: 0, overdue: 0, today: 0 },
  });
  expect([...sitesWithOpenTask(titlesOf(TASKS), 'inspect ')]).toEqual(['north']);
});

test('the timeline starts with the first assignee, and puts notes among the changes', () => {
  const moved = { id: 't', createdBy: 'Editor', createdAt: '1', assigneeId: 'B' };
  const history = [{ id: 'h', action: 'assigned', actorId: 'Editor', at: '3', from: 'A', to: 'B' }];
  const notes = [{ id: 'n', authorId: 'A', createdAt: '2', text: 'Gate locked' }];
  const sentenceOf = (entry) => `${entry.actorId} ${taskLineOf(entry, { person: (id) => id }).deed}`;
  expect(timelineOf(moved, { history, notes, visits: [] }).map(sentenceOf)).toEqual([
    'Editor created this task for A',
    'A added a note',
    'Editor assigned it to B',
  ]);
});

test.each([
  ['2026-03-24T22:59:00.000Z', 'Yesterday 23:59'],
  ['2026-03-24T23:00:00.000Z', 'Today 00:00'],
  ['2026-03-26T16:00:00.000Z', 'Tomorrow 17:00'],
  ['2026-03-29T12:00:00.000Z', 'Sun 29 Mar 14:00'],
  ['2027-01-04T08:00:00.000Z', '4 Jan 2027 09:00'],
])('%s reads "%s"', (instant, words) => expect(formatNear(instant, NOW, ZONE)).toBe(words));

test('a task is new for a day, unless its assignee took it or has started it', () => {
  const given = task('t', null, { assignedBy: 'boss', assignedAt: '2026-03-24T10:01:00.000Z', startedAt: null });
  const others = [{ assignedAt: '2026-03-24T09:59:00.000Z' }, { assignedBy: 'u' }, { startedAt: NOW }];
  expect([{}, ...others].map((fields) => isNewFor('u', { ...given, ...fields }, NOW))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('starting a task leaves it where it is among those due with it', () => {
  const round = ['a', 'b', 'c'].map((id) => task(id, null));
  const records = recordsWith(round);
  listOf(records);
  records.set('tasks', 'b', { ...round[1], status: 'active' });
  expect(listOf(records).none.map(({ id, status }) => `${id} ${status}`)).toEqual([
    'a pending',
    'b active',
    'c pending',
  ]);
});

test('after more changes than are worth moving, the index is sorted afresh', () => {
  const records = recordsWith(TASKS);
  listOf(records);
  for (let n = 0; n < 600; n += 1) records.set('tasks', `n${n}`, task(`n${n}`, '2026-03-01T00:00:00.000Z'));
  expect(
    listOf(records)
      .overdue.map(({ id }) => id)
      .indexOf('late'),
  ).toBe(600);
  expect(taskIndexOf(records).tasks).toHaveLength(606);
});

test('whatever changes, the index kept up to date lists what a new one would', () => {
  const instant = fc.constantFrom(...TASKS.map(({ dueAt }) => dueAt).filter(Boolean));
  const siteId = fc.constantFrom('north', 'south', 'unsynced');
  const anyTask = fc.record({
    id: fc.constantFrom(...'abcdef'),
    title: fc.constantFrom('Inspect', 'Paint'),
    status: fc.constantFrom('pending', 'active', 'completed'),
    urgent: fc.boolean(),
    dueAt: fc.option(instant),
    completedAt: instant,
    locationId: siteId,
    assigneeId: fc.constantFrom('u', 'v', null),
    deleted: fc.constantFrom(false, false, false, true),
  });
  const anySite = fc.record({
    id: siteId,
    name: fc.constantFrom('Mast', 'Pump'),
    regionId: fc.constantFrom('r', null),
  });
  const step = fc.oneof(
    anyTask.map((record) => (records) => records.apply([{ kind: 'tasks', record }])),
    anyTask.map(
      ({ id }) =>
        (records) =>
          records.set('tasks', id, undefined),
    ),
    anySite.map((record) => (records) => records.apply([{ kind: 'locations', record }])),
    fc.constantFrom(
      (records) => records.rollBack(),
      taskIndexOf,
      (records) => taskIndexOf(records).prepare(2),
      (records) => taskIndexOf(records).prepareAssignees(3),
    ),
  );
  const rows = ({ tasks, titles, sites, knownTitles, knownSites }) =>
    tasks.map((one, at) => [one, knownTitles.facts[titles[at]], knownSites.facts[sites[at]]]);
  const valuesOf = ({ numbers, known }) => Array.from(numbers, (number) => known.values[number]);
  const times = ({ tasks }) => tasks.map((one) => (one.status === 'completed' ? one.completedAt : one.dueAt));
  const property = fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
    const records = recordsWith(TASKS);
    taskIndexOf(records);
    steps.forEach((run) => run(records));
    const [kept, fresh] = [taskIndexOf(records), new TaskIndex(records)];
    for (const some of [kept.tasks, kept.tasks.filter(({ urgent }) => !urgent), [...kept.tasks].reverse()]) {
      expect(valuesOf(kept.bySite(some))).toEqual(some.map(({ locationId }) => locationId));
      expect(valuesOf(kept.byAssignee(some))).toEqual(some.map(({ assigneeId }) => assigneeId));
    }
    [kept, fresh].forEach((index) => index.prepare());
    expect(times(kept)).toEqual(times(fresh));
    expect(rows(kept)).toEqual(expect.arrayContaining(rows(fresh)));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test.each([
  [{ search: 'sisli inspect' }, 'late,tonight,sunday,monday'],
  [{ search: 'mast' }, 'undated'],
  [{ search: 'mast inspect' }, ''],
  [{ regionId: NONE }, 'undated'],
  [{ regionId: 'r', search: 'paint' }, ''],
])('the open tasks that match %j are "%s"', (filters, ids) =>
  expect(idsOf(openTasksMatching(taskIndexOf(recordsWith(TASKS)), filters))).toBe(ids),
);

test('tasks are found by their ids in list order, also when the list is behind the records', () => {
  const [records, ids] = [recordsWith(TASKS), new Set(['monday', 'late'])];
  expect(idsOf(tasksWithIds(TASKS, ids, records))).toBe('late,monday');
  records.set('tasks', 'late', { ...TASKS[0], title: 'Paint' });
  expect(idsOf(tasksWithIds(TASKS, ids.add('gone'), records))).toBe('late,monday');
});

test.each(['late', 'tonight', 'monday', 'undated'])('a table sorts by due date though "%s" is planned first', (id) => {
  const planned = TASKS.map((one) => (one.id === id ? { ...one, plannedOn: '2026-03-25' } : one));
  const groups = withPlanFirst(listOf(recordsWith(planned)), '2026-03-25');
  expect(idsOf(tableRowsOf(groups, BY_DUE, false))).toBe('late,tonight,sunday,monday,undated,finished');
});

describe('urgent tasks', () => {
  const urgent = [task('alarm', null, { urgent: true }), task('leak', '2026-03-01T00:00:00.000Z', { urgent: true })];
  const records = recordsWith([...TASKS, ...urgent]);

  test('lead the list, and still count under their due date', () => {
    expect(idsOf(rowsOf(listOf(records), 5))).toBe('Urgent,leak,alarm,Overdue,late');
    expect(idsOf(rowsOf(listOf(records, { due: 'overdue' }), 9))).toBe('Urgent,leak,Overdue,late');
    expect(countDue(listOf(records), 'overdue', ENDS)).toBe(2);
    expect(workloadOf(records.all('tasks'), ENDS).get('u')).toEqual({ pending: 5, active: 1, overdue: 2, today: 1 });
  });

  // A copy of the order goes without its short cut.
  test.each([BY_DUE, { ...BY_DUE }])('lead a table sorted either way, with blanks and the completed last', (order) => {
    const byDue = (descending) => idsOf(tableRowsOf(listOf(records), order, descending));
    expect(byDue(false)).toBe('leak,alarm,late,tonight,sunday,monday,undated,finished');
    expect(byDue(true)).toBe('leak,alarm,monday,sunday,tonight,late,undated,finished');
  });
});

test('a reminder cannot be set in the past, though one that has come may stay', () => {
  const soon = { dueAt: '2026-03-25T10:30:00.000Z', reminderOffsetMin: 60 };
  expect(reminderProblem(soon, undefined, NOW)).toMatch(/has passed/);
  expect(reminderProblem(soon, soon, NOW)).toBeUndefined();
  expect(reminderProblem({ ...soon, reminderOffsetMin: 15 }, soon, NOW)).toBeUndefined();
  const moves = [undefined, soon.dueAt, '2026-03-26T10:00:00.000Z', '2026-03-25T10:45:00.000Z', null];
  expect(moves.map((dueAt) => losesReminder(soon, dueAt, NOW))).toEqual([false, false, false, true, true]);
});
