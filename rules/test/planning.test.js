import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_WORKDAY, distanceKm, problemOf, proposedDayOf } from '../index.js';
import { planDay } from '../planning/plan-day.js';

const [DAY, NOW] = ['2027-06-07', '2027-06-04T12:00:00.000Z'];
// The workspace is in London, an hour ahead of UTC in June.
const at = (clock, day = DAY) => new Date(`${day}T${clock}:00+01:00`).toISOString();

const member = (userId, workday) => ({ userId, workday: { ...DEFAULT_WORKDAY, ...workday } });
const task = (id, fields) => ({
  id,
  locationId: id,
  lat: 52,
  lng: -1,
  durationMin: 30,
  dueAt: null,
  urgent: false,
  ...fields,
});

const propose = (members, tasks, { absences = [], now = NOW, lastSites } = {}) => {
  const zone = 'Europe/London';
  const { problem, left } = problemOf({ day: DAY, members, absences, tasks, zone, speedKmh: 40, now, lastSites });
  const plan = planDay({ ...problem, effort: 300_000 });
  const people = members.map(({ userId }) => proposedDayOf(userId, problem, plan, DAY, zone));
  return { people, left: [...plan.left, ...left], ids: people.map(({ stops }) => stops.map(({ taskId }) => taskId)) };
};

/** Checks a proposal against the rules, with none of the planner's own sums. */
const validate = (members, tasks, { people, left, ids }) => {
  assert.deepEqual([...ids.flat(), ...left.map(({ taskId }) => taskId)].sort(), tasks.map(({ id }) => id).sort());
  people.forEach(({ userId, stops, travelMin }, index) => {
    const { from, to, baseLat: lat, baseLng: lng } = members[index].workday;
    const base = lat === null ? null : { lat, lng };
    let [here, clock, travelMs] = [base, Date.parse(at(from)), 0];
    const go = (there) => {
      const ms = here && there ? Math.round((distanceKm(here, there) / 40) * 3600) * 1000 : 0;
      [here, clock, travelMs] = [there, clock + ms, travelMs + ms];
    };
    const own = stops.map(({ taskId }) => tasks.find(({ id }) => id === taskId));
    own.forEach((one, place) => {
      go(one);
      assert.equal(Date.parse(stops[place].arriveAt), clock);
      clock += one.durationMin * 60_000;
      assert.equal(Date.parse(stops[place].leaveAt), clock);
      if (one.dueAt >= at('00:00')) assert.ok(stops[place].leaveAt <= one.dueAt, 'ends by its due time');
      assert.equal(one.assigneeId ?? userId, userId);
      if (one.urgent && !one.dueAt) assert.ok(own.slice(0, place).every(({ urgent, dueAt }) => urgent && !dueAt));
    });
    go(base);
    assert.ok(clock <= Date.parse(at(to)), 'is back in time');
    assert.equal(travelMin, Math.round(travelMs / 60_000));
  });
};

test('every proposal keeps to hours, due times and assignees, and is the same when asked again', () => {
  const point = fc.tuple(fc.nat(12), fc.nat(12)).map(([north, east]) => ({ lat: 52 + north / 15, lng: east / 10 }));
  const hours = fc.record({ base: fc.option(point), to: fc.constantFrom('10:00', '16:30') });
  const work = fc.record({
    point,
    durationMin: fc.constantFrom(15, 30, 90, 600),
    dueAt: fc.constantFrom(null, at('09:00'), at('12:00'), at('12:00', '2027-06-01'), at('12:00', '2027-06-20')),
    urgent: fc.boolean(),
    assigneeId: fc.constantFrom(null, null, 'person 0', 'person 3'),
  });
  const days = [fc.array(hours, { minLength: 1, maxLength: 4 }), fc.array(work, { maxLength: 40, size: 'max' })];
  const property = fc.property(...days, (crew, jobs) => {
    const members = crew.map(({ base, to }, n) =>
      member(`person ${n}`, { to, baseLat: base?.lat ?? null, baseLng: base?.lng ?? null }),
    );
    const tasks = jobs.map(({ point: place, ...fields }, n) =>
      task(`task ${n}`, { ...place, locationId: JSON.stringify(place), ...fields }),
    );
    const proposal = propose(members, tasks);
    validate(members, tasks, proposal);
    assert.deepEqual(propose(members, [...tasks].reverse()).ids, proposal.ids);
  });
  fc.assert(property, { seed: 20, numRuns: 80 });
});

test('urgent work comes first, then what is due that day, then by due date', () => {
  const tasks = [
    task('undated'),
    task('in a fortnight', { dueAt: at('12:00', '2027-06-21') }),
    task('tomorrow', { dueAt: at('12:00', '2027-06-08') }),
    task('overdue', { dueAt: at('12:00', '2027-06-01') }),
    task('urgent', { urgent: true, durationMin: 60 }),
  ];
  const plannedBy = (to) => propose([member('one', { to })], tasks).ids[0].sort();
  assert.deepEqual(['09:00', '09:30', '10:00'].map(plannedBy), [
    ['urgent'],
    ['overdue', 'urgent'],
    ['overdue', 'tomorrow', 'urgent'],
  ]);
});

test('the tasks of one site go together', () => {
  const tasks = Array.from({ length: 12 }, (_, n) =>
    task(`${n % 4} ${n}`, { locationId: `${n % 4}`, lng: (n % 4) / 100, durationMin: 60 }),
  );
  const sites = propose([member('one'), member('two')], tasks).ids.flatMap((ids) =>
    ids.map(([site]) => site).filter((site, n, all) => site !== all[n - 1]),
  );
  assert.deepEqual(sites.sort(), ['0', '1', '2', '3']);
});

test('what is already planned stays, even in an overfull day, and what is left out says why', () => {
  const planned = { assigneeId: 'full', plannedOn: DAY, durationMin: 300 };
  const tasks = [
    task('second', { ...planned, plannedOrder: 1 }),
    task('the first', { ...planned, plannedOrder: 0 }),
    task('no_room'),
    task('out_of_reach', { lat: 56 }),
    task('due_too_soon', { dueAt: at('08:15') }),
    task('assignee_away', { assigneeId: 'away' }),
    task('other_assignee', { assigneeId: 'someone' }),
    task('other_day', { assigneeId: 'full', plannedOn: '2027-06-08' }),
  ];
  const absences = [{ userId: 'away', from: DAY, to: DAY }];
  const { ids, left } = propose([member('full', { baseLat: 52, baseLng: -1 }), member('away')], tasks, { absences });
  assert.deepEqual(ids, [['the first', 'second'], []]);
  assert.deepEqual(
    left.map(({ reason }) => reason),
    left.map(({ taskId }) => taskId),
  );
});

test('a day that gains nothing keeps the order that it was given', () => {
  const zigzag = [0, 0.3, 0.1, 0.2].map((lng, plannedOrder) =>
    task(`${plannedOrder}`, { lng, assigneeId: 'one', plannedOn: DAY, plannedOrder }),
  );
  assert.deepEqual(propose([member('one')], zigzag).ids, [['0', '1', '2', '3']]);
});

test('a plan for today starts now', () => {
  const [{ stops }] = propose([member('one')], [task('job')], { now: at('11:15') }).people;
  assert.deepEqual(stops, [{ taskId: 'job', arriveAt: at('11:15'), leaveAt: at('11:45') }]);
});

test('a plan for today sets off from the site last finished, and still gets home in time', () => {
  // An hour from the base, at 40 km/h.
  const north = { lat: 52.3597, lng: -1 };
  const crew = [member('one', { baseLat: 52, baseLng: -1 })];
  const lastSites = new Map([['one', north]]);
  const tasks = [task('at_base', { durationMin: 45 }), task('in_north', north)];

  const late = propose(crew, tasks, { now: at('14:50'), lastSites });
  assert.deepEqual(late.people[0], {
    userId: 'one',
    stops: [{ taskId: 'in_north', arriveAt: at('14:50'), leaveAt: at('15:20') }],
    travelMin: 60,
  });
  assert.deepEqual(late.left, [{ taskId: 'at_base', reason: 'out_of_reach' }]);
  assert.deepEqual(propose(crew, tasks, { now: at('12:00'), lastSites }).ids, [['in_north', 'at_base']]);
  assert.equal(propose(crew, tasks, { now: at('06:00'), lastSites }).people[0].travelMin, 120);
});

test('a plan for today takes work whose due time passed earlier today', () => {
  const tasks = [task('fault', { urgent: true, dueAt: at('09:30') }), task('due_too_soon', { dueAt: at('10:10') })];
  const { ids, left } = propose([member('one')], tasks, { now: at('10:00') });
  assert.deepEqual([ids, left], [[['fault']], [{ taskId: 'due_too_soon', reason: 'due_too_soon' }]]);
});
