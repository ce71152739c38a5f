import assert from 'node:assert/strict';
import { test } from 'node:test';
import { complianceOn, endOfDay, LIMITS, nextDueOf, spreadSites } from '../index.js';
import { createWorld } from './support/world.js';

const SIX_MONTHS = { every: { count: 6, unit: 'month' }, startOn: '2027-01-01', leadDays: 14 };

test('from completion, the next round is the day done plus the interval, cut to the month’s end', () => {
  const after = (lastDoneOn) =>
    nextDueOf({ ...SIX_MONTHS, from: 'completion' }, { lastDoneOn, lastDueOn: '2026-01-01' });
  assert.deepEqual(['2026-08-31', '2027-08-31'].map(after), ['2027-02-28', '2028-02-29']);
});

test('from the calendar, dates never drift, early work counts for its own date, and missed ones do not pile up', () => {
  const standing = { anchorOn: '2026-08-31', lastDueOn: '2027-02-28' };
  const after = (lastDoneOn) => nextDueOf({ ...SIX_MONTHS, from: 'calendar' }, { ...standing, lastDoneOn });
  assert.deepEqual(['2027-02-20', '2027-03-10', '2028-03-01'].map(after), ['2027-08-31', '2027-08-31', '2028-08-31']);
  const yearly = { ...SIX_MONTHS, from: 'calendar', every: { count: 1, unit: 'year' } };
  assert.equal(nextDueOf(yearly, { ...standing, lastDoneOn: '2027-02-20' }), '2028-02-28');
});

test('a task is due at the end of its day in the workspace’s zone, also when the clocks change', () => {
  const ends = ['2027-03-27', '2027-03-28'].map((day) => endOfDay(day, 'Europe/London'));
  assert.deepEqual(ends, ['2027-03-27T23:59:59.000Z', '2027-03-28T22:59:59.000Z']);
});

test('overdue comes before never done, and that before due soon', () => {
  const stateOf = complianceOn('2027-05-10', SIX_MONTHS);
  const states = (lastDoneOn) =>
    ['09', '10', '24', '25'].map((day) => stateOf({ lastDoneOn, nextDueOn: `2027-05-${day}` }));
  assert.deepEqual(states(null), ['overdue', 'never', 'never', 'never']);
  assert.deepEqual(states('2026-11-01'), ['overdue', 'due_soon', 'due_soon', 'in_date']);
});

test('sites that were never done are spread evenly, a town to a day', () => {
  const sites = Array.from({ length: 70 }, (_, n) => ({
    id: `${n}`,
    lat: 50.3 + (n % 7) + n / 1e4,
    lng: 1.3 + (n % 7) / 2,
  }));
  const shares = spreadSites(sites);
  const weekly = { ...SIX_MONTHS, every: { count: 1, unit: 'week' } };
  const townDays = new Set(sites.map(({ id }) => `${id % 7} ${nextDueOf(weekly, { share: shares.get(id) })}`));
  assert.deepEqual([...townDays].map((one) => one.slice(-2)).sort(), ['01', '02', '03', '04', '05', '06', '07']);
});

test('programmes and repeating tasks each have a limit of their own, which an edit cannot get round', () => {
  const { records, act } = createWorld();
  const fill = (name, count, locationIds) => {
    for (let n = 0; n < count; n += 1) records.set('programmes', `${name}${n}`, { id: `${name}${n}`, locationIds });
  };
  const create = (fields) => act('editor', 'programme.create', { title: 'Inspect', ...SIX_MONTHS, ...fields }).refusal;
  fill('round', LIMITS.programmes, []);
  fill('repeat', LIMITS.repeatingTasks - 1, ['site']);
  assert.equal(create({ id: 'wide' }).code, 'too_many_programmes');
  assert.equal(create({ id: 'last', taskId: 'task' }), undefined);
  assert.equal(
    create({ id: 'more', locationIds: ['site'] }).message,
    'A workspace holds at most 1,000 repeating tasks.',
  );
  assert.equal(act('editor', 'programme.update', { id: 'last', locationIds: [] }).refusal.code, 'too_many_programmes');
});
