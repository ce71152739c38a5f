import { dueGrouper, fromWallTime, quickDueChoices, toWallTime } from '../src/utils/due';
import {
  filterTasks,
  groupTasks,
  NO_FILTERS,
  NONE,
  rowsOf,
  sitesWithOpenTask,
  workloadOf,
} from '../src/utils/task-list';
import { timelineOf } from '../src/utils/timeline';

const ZONE = 'Europe/Berlin';
const groupOf = dueGrouper('2026-03-25T10:00:00.000Z', ZONE);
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
  task('finished', '2026-03-01T00:00:00.000Z', { status: 'completed', locationId: 'south' }),
];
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
    { title: 'Tomorrow', dueAt: '2026-03-29T15:00:00.000Z' },
    { title: 'In a week', dueAt: '2026-04-04T15:00:00.000Z' },
  ]);
});

test("groups follow the workspace's days and week", () => {
  expect(idsOf(rowsOf(groupTasks(TASKS, groupOf)))).toBe(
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
  const siteOf = ({ locationId }) => SITES[locationId];
  expect(idsOf(filterTasks(TASKS, { ...NO_FILTERS, ...filters }, { siteOf, groupOf }))).toBe(expected);
});

test('workload and repeats count only open tasks', () => {
  expect(Object.fromEntries(workloadOf(TASKS, groupOf))).toEqual({
    u: { pending: 3, active: 1, overdue: 1, today: 1 },
    [NONE]: { pending: 1, active: 0, overdue: 0, today: 0 },
  });
  expect([...sitesWithOpenTask(TASKS, 'inspect ')]).toEqual(['north']);
});

test('the timeline starts with the first assignee, and puts notes among the changes', () => {
  const moved = { id: 't', createdBy: 'Editor', createdAt: '1', assigneeId: 'B' };
  const history = [{ id: 'h', action: 'assigned', actorId: 'Editor', at: '3', from: 'A', to: 'B' }];
  const notes = [{ id: 'n', authorId: 'A', createdAt: '2', text: 'Gate locked' }];
  expect(timelineOf(moved, history, notes, { person: (id) => id }).map(({ sentence }) => sentence)).toEqual([
    'Editor created this task for A',
    'A added a note',
    'Editor assigned it to B',
  ]);
});
