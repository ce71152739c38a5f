import { DEFAULT_WORKDAY, formatDistance } from '@field-service/rules';
import { createWorld, minute } from '../../rules/test/support/world';
import { cellOf, offThePlan, placesInDay, sortOntoBoard, withAdded } from '../../src/utils/planning/board';
import { hoursOf } from '../../src/utils/planning/days';
import { packProposal, stillUndoable, unpackProposal, withoutLapsed } from '../../src/utils/planning/kept-proposal';
import { rankByDistance } from '../../src/utils/planning/nearest';
import { editsFor, proposeDays, whyLeftOut } from '../../src/utils/planning/proposals';
import { tasksOfDay } from '../../src/utils/planning/today';

const [SUNDAY, MONDAY, TUESDAY] = ['2026-03-01', '2026-03-02', '2026-03-03'];
const job = (id, more) => ({
  id,
  status: 'pending',
  urgent: false,
  dueAt: null,
  durationMin: 300,
  assigneeId: 'viewer',
  plannedOn: MONDAY,
  ...more,
});
const idsOf = (tasks) => tasks.map(({ id }) => id);

test('a day warns when it is overfull, misses a deadline, or is a day off', () => {
  const setting = {
    siteOf: () => ({ lat: 50, lng: 8 }),
    absences: [],
    zone: 'UTC',
    speedKmh: 40,
    now: '2026-02-27T09:00:00.000Z',
    lastDoneBy: new Map(),
  };
  const warningsOf = (day, ...tasks) => cellOf({ userId: 'viewer' }, day, tasks, setting).warnings;
  expect(warningsOf(MONDAY, job('a'))).toEqual([]);
  expect(warningsOf(MONDAY, job('a'), job('b'))).toEqual(['Overfull']);
  expect(warningsOf(MONDAY, job('a', { dueAt: minute(60) }))).toEqual(['1 deadline missed']);
  expect(warningsOf(SUNDAY, job('a'))).toEqual(['Work on a day off']);
});

test('a full day that runs to time is not overfull, and one that falls behind is', () => {
  // The site is an hour from the base, so two jobs of three hours end at 16:00, half an hour before the shift does.
  const member = { userId: 'viewer', workday: { ...DEFAULT_WORKDAY, baseLat: 50, baseLng: 8 } };
  const at = (clock) => `${MONDAY}T${clock}:00.000Z`;
  const [first, second] = ['a', 'b'].map((id) => job(id, { durationMin: 180, updatedAt: at('07:00') }));
  const dayAt = (clock, tasks, done) => {
    const setting = { siteOf: () => ({ lat: 50.36, lng: 8 }), absences: [], zone: 'UTC', speedKmh: 40, now: at(clock) };
    const lastDoneBy = new Map(done && [['viewer', { ...first, completedAt: at(done) }]]);
    const { warnings, workS, travelS, availableS } = cellOf(member, MONDAY, tasks, { ...setting, lastDoneBy });
    return [[workS, travelS, availableS].map(hoursOf).join(' '), ...warnings];
  };
  const started = { ...first, status: 'active', startedAt: at('09:00') };
  expect(dayAt('07:30', [first, second])).toEqual(['6 2 8.5']);
  expect(dayAt('08:48', [first, second])).toEqual(['6 1.2 7.7']);
  expect(dayAt('11:00', [started, second])).toEqual(['4 1 5.5']);
  expect(dayAt('12:06', [second], '12:00')).toEqual(['3 1 4.4']);
  expect(dayAt('11:00', [first, second])).toEqual(['6 1 5.5', 'Overfull']);
  expect(dayAt('13:00', [started, second])).toEqual(['3 1 3.5', 'Overfull']);
  expect(dayAt('12:00', [{ ...first, updatedAt: at('12:00') }])).toEqual(['3 2 4.5', 'Overfull']);
});

test('a task added by hand joins its site, or else the route where it adds the least travel, behind urgent work', () => {
  const sites = { a: [0, 1], b: [1, 1], c: [1, 0], between: [0.5, 1.1], early: [0, 0.5] };
  const siteOf = ({ locationId }) => ({ lat: sites[locationId][0], lng: sites[locationId][1] });
  const at = (locationId, more) => job(locationId, { locationId, ...more });
  const cell = { base: { lat: 0, lng: 0 }, tasks: [at('a'), at('b'), at('c')] };
  const orderWith = (...added) => idsOf(withAdded(cell, added, siteOf)).join(' ');
  expect(orderWith(at('between'), at('early'))).toBe('early a between b c');
  expect(orderWith(at('a', { id: 'also' }))).toBe('a also b c');
  expect(orderWith(at('early'), at('between', { urgent: true }))).toBe('between a b c early');
});

test("work not done on its day is unplanned again, and stays in its technician's day", () => {
  const tasks = [
    job('missed', { plannedOn: SUNDAY }),
    job('b', { plannedOrder: 2 }),
    job('a', { plannedOrder: 1 }),
    job('later', { plannedOn: TUESDAY }),
  ];
  expect(idsOf(sortOntoBoard(tasks, null, MONDAY).unplanned)).toEqual(['missed']);
  expect(idsOf(tasksOfDay(tasks, MONDAY, minute(900)))).toEqual(['a', 'b', 'missed']);
});

test("urgent work goes first in a technician's day, unless the plan has timed it to its deadline", () => {
  const tasks = [
    job('timed', { urgent: true, dueAt: minute(400), plannedOrder: 2 }),
    job('routine', { plannedOrder: 1 }),
    job('undated', { urgent: true, plannedOrder: 3 }),
    job('unplanned', { urgent: true, dueAt: minute(400), plannedOn: null, plannedOrder: null }),
  ];
  expect(idsOf(tasksOfDay(tasks, MONDAY, minute(900)))).toEqual(['undated', 'unplanned', 'routine', 'timed']);
});

test('each day of a week is planned from what the days before it left', async () => {
  const tasks = ['a', 'b', 'c'].map((id) => job(id, { plannedOn: null }));
  const takeOne = ({ taskIds: [taskId, ...rest] }) => ({
    people: [{ userId: 'viewer', stops: [{ taskId }] }],
    left: rest.map((id) => ({ taskId: id, reason: 'no_room' })),
  });
  const seenTasks = new Map(tasks.map((task) => [task.id, task]));
  const { moves, left } = await proposeDays(
    { days: [MONDAY, TUESDAY], userIds: ['viewer'], tasks, seenTasks },
    takeOne,
  );
  expect([...moves].map(([id, { place }]) => `${id} ${place.plannedOn}`)).toEqual([`a ${MONDAY}`, `b ${TUESDAY}`]);
  expect([...left]).toEqual([['c', 'no_room']]);
});

test('a task that found no room on Monday is not blamed on a day off later in the week', async () => {
  const tasks = [job('a', { plannedOn: null })];
  const leave = ({ day }) => ({
    people: [],
    left: [{ taskId: 'a', reason: day === MONDAY ? 'no_room' : 'assignee_away' }],
  });
  const { left } = await proposeDays(
    { days: [MONDAY, TUESDAY], userIds: ['viewer'], tasks, seenTasks: new Map() },
    leave,
  );
  expect([...left]).toEqual([['a', 'no_room']]);
});

test('a proposal leaves alone a day to which it adds nothing', async () => {
  const seenTasks = new Map(['a', 'b'].map((id, at) => [id, job(id, { plannedOrder: at + 1 })]));
  const reverse = () => ({ people: [{ userId: 'viewer', stops: [{ taskId: 'b' }, { taskId: 'a' }] }], left: [] });
  const { moves } = await proposeDays({ days: [MONDAY], userIds: ['viewer'], tasks: [], seenTasks }, reverse);
  expect(moves.size).toBe(0);
});

test.each([
  ['started', (world) => world.move('viewer', 'pending', 'active')],
  ['handed on', (world) => world.edit('admin', { assigneeId: 'admin' })],
  ['made longer', (world) => world.edit('admin', { durationMin: 90 })],
])('a plan skips a task that was %s, whether or not the device knew', (_, change) => {
  const world = createWorld();
  const [[id, place]] = placesInDay(['task'], 'other', MONDAY);
  const moves = new Map([[id, { seen: world.task(), place }]]);
  const [{ payload, base }] = editsFor(moves, world.records).parts;
  change(world);
  expect(editsFor(moves, world.records)).toMatchObject({ parts: [], skipped: [{ id }] });
  expect(world.act('editor', 'task.update', payload, { base }).refusal.code).toBe('task_changed');
  expect(world.task().plannedOn).toBeNull();
});

test('a proposal that was kept on the device makes the same edits, and still skips what changed', () => {
  const world = createWorld();
  const [[id, place]] = placesInDay(['task'], 'other', MONDAY);
  const proposal = { moves: new Map([[id, { seen: world.task(), place }]]), left: new Map([['far', 'no_room']]) };
  const unplanned = job('taken off', { plannedOn: null, plannedOrder: null });
  proposal.moves.set(unplanned.id, { seen: unplanned, place: offThePlan('viewer') });
  const kept = unpackProposal(JSON.parse(JSON.stringify(packProposal(proposal))));
  expect(editsFor(kept.moves, world.records).parts).toHaveLength(1);
  expect(editsFor(kept.moves, world.records)).toEqual(editsFor(proposal.moves, world.records));
  expect(['far', 'filtered out', 'taken off'].map((taskId) => whyLeftOut(kept, taskId))).toEqual([
    'There is no room left in the day',
    'It was not among the tasks chosen for this plan',
    'You took it off the plan',
  ]);
  world.edit('admin', { durationMin: 90 });
  expect(editsFor(kept.moves, world.records)).toMatchObject({ parts: [], skipped: [{ id }] });
});

test('a proposal loses the days that have passed and the people who have left', () => {
  const members = createWorld().records.all('members');
  const places = [
    ...placesInDay(['past'], 'viewer', SUNDAY),
    ...placesInDay(['stays'], 'viewer', MONDAY),
    ...placesInDay(['orphan'], 'gone', MONDAY),
  ];
  const proposal = { moves: new Map(places.map(([id, place]) => [id, { seen: job(id), place }])), left: new Map() };
  const standing = withoutLapsed(proposal, MONDAY, members);
  expect([[...standing.moves.keys()], [...standing.left.keys()]]).toEqual([['stays'], ['past', 'orphan']]);
  expect(withoutLapsed(standing, MONDAY, members)).toBe(standing);
  expect(withoutLapsed(standing, TUESDAY, members)).toBeNull();
});

test('a plan can be undone until its days pass, and gives nothing back to someone who has left', () => {
  const members = [{ userId: 'gone', removedAt: minute(0) }];
  const undo = (id, plannedOn, assigneeId) => [id, { seen: job(id, { plannedOn }), place: offThePlan(assigneeId) }];
  const moves = new Map([
    undo('past', SUNDAY, 'viewer'),
    undo('stays', MONDAY, 'other'),
    undo('orphan', MONDAY, 'gone'),
  ]);
  const standing = stillUndoable(moves, MONDAY, members);
  expect([...standing].map(([id, { place }]) => `${id} ${place.assigneeId}`)).toEqual(['stays other', 'orphan null']);
  expect(stillUndoable(standing, MONDAY, members)).toBe(standing);
  expect(stillUndoable(standing, TUESDAY, members)).toBeNull();
});

test('someone whose access has ended ranks last, however near', () => {
  const members = [
    { id: 'ended', accessUntil: `${SUNDAY}T23:59:59.000Z`, workday: { ...DEFAULT_WORKDAY, baseLat: 50, baseLng: 8 } },
    { id: 'far', workday: { ...DEFAULT_WORKDAY, baseLat: 52, baseLng: 8 } },
  ].map((member) => ({ ...member, userId: member.id }));
  const setting = { positions: [], records: createWorld().records, day: MONDAY, zone: 'UTC' };
  const ranked = rankByDistance({ lat: 50, lng: 8 }, members, setting);
  expect(ranked.map(({ member, away }) => `${member.id} ${away}`)).toEqual(['far null', 'ended ended']);
});

test('people rank by their position, else current task, else base, and the absent come last', () => {
  const { records, move, act } = createWorld();
  move('viewer', 'pending', 'active');
  act('admin', 'absence.create', { id: 'away', userId: 'admin', from: MONDAY, to: MONDAY });
  const members = ['admin', 'editor', 'other', 'viewer'].map((id) => ({
    id,
    userId: id,
    workday: { ...DEFAULT_WORKDAY, baseLat: 51, baseLng: 8 },
  }));
  const ranked = rankByDistance({ lat: 50, lng: 8 }, members, {
    positions: [{ id: 'other', lat: 50.1, lng: 8 }],
    records,
    day: MONDAY,
  });
  expect(ranked.map(({ member, source }) => `${member.id} ${source}`)).toEqual([
    'viewer task',
    'other position',
    'editor base',
    'admin base',
  ]);
});

test('distances can be given in miles', () => {
  expect([100, 8047, 200_000].map((metres) => formatDistance(metres, 'mi'))).toEqual(['109 yd', '5.0 mi', '124 mi']);
});
