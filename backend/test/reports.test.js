import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, dayOf, MINUTE_MS, toInstant } from '@field-service/rules';
import { newAdmin } from './support/client.js';
import { busyWeek, crew, MONDAY_0030, WEEK } from './support/report-week.js';
import { startStandIn } from './support/stand-in.js';

process.env.TZ = 'UTC';
const { url, stop } = await startStandIn();
after(stop);

test("a report counts by the workspace's days, empty ones included", async () => {
  const { admin } = await busyWeek(url);
  const { visitsPerDay, perUser, ...totals } = (await admin.get(`/reports?${WEEK}`)).body;
  assert.deepEqual(totals, { visitCount: 2, taskCount: 2, tasksCompleted: 1, averageCompletionMin: 90, overdue: 2 });
  assert.deepEqual(
    visitsPerDay.map(({ count }) => count),
    [1, 0, 0, 0, 0, 0, 1],
  );
  assert.equal(visitsPerDay[0].day, '2024-03-04');
  assert.deepEqual(
    perUser.map(({ name }) => name),
    ['Crew viewer', 'Grid Admin', 'Unassigned'],
  );
});

test('filters narrow a report, and a viewer gets only their own figures', async () => {
  const { admin, viewer, region } = await busyWeek(url);
  const counts = async (person, query) => {
    const { body } = await person.get(`/reports?${WEEK}${query}`);
    return [body.visitCount, body.taskCount, body.overdue, 'perUser' in body];
  };
  assert.deepEqual(await counts(admin, `&regionId=${region.id}`), [1, 1, 0, true]);
  assert.deepEqual(await counts(admin, `&userId=${admin.user.id}`), [1, 0, 0, true]);
  assert.deepEqual(await counts(admin, '&regionId=&userId='), [2, 2, 2, true]);
  assert.deepEqual(await counts(viewer, ''), [1, 1, 1, false]);
  assert.deepEqual(await counts(viewer, `&userId=${admin.user.id}`), [0, 0, 0, false]);
  assert.equal((await viewer.get(`/reports/visits?${WEEK}`)).body.items.length, 1);
  for (const format of ['xlsx', 'pdf']) assert.equal((await viewer.get(`/exports/${format}?${WEEK}`)).status, 403);
});

test('a reversed or impossible range is refused', async () => {
  const admin = await newAdmin(url);
  for (const [query, message] of [
    ['from=2024-03-05&to=2024-03-04', /end before it starts/],
    ['from=2023-02-29&to=2023-03-04', /From must be a real date/],
    ['from=1990-01-01&to=2024-03-04', /at most/],
    ['from=2024-03-04', /To must be a real date/],
  ]) {
    for (const path of ['/reports', '/reports/visits', '/exports/xlsx', '/exports/pdf']) {
      const { status, body } = await admin.get(`${path}?${query}`);
      assert.equal(status, 400);
      assert.match(body.error.message, message);
    }
  }
});

test('Monday at 00:30 in Istanbul is Monday in the filter, the chart and the history', async () => {
  const { admin, addVisits } = await crew(url);
  await addVisits([{ at: MONDAY_0030 }]);
  const on = async (day, path = '/reports') => (await admin.get(`${path}?from=${day}&to=${day}`)).body;
  assert.deepEqual((await on('2024-03-03')).visitsPerDay, [{ day: '2024-03-03', count: 0 }]);
  assert.deepEqual((await on('2024-03-04')).visitsPerDay, [{ day: '2024-03-04', count: 1 }]);
  assert.equal((await on('2024-03-03', '/reports/visits')).items.length, 0);
  assert.equal((await on('2024-03-04', '/reports/visits')).items.length, 1);
});

for (const [what, zone, from, to] of [
  ['a day of 23 hours', 'Europe/London', '2024-03-19', '2024-04-09'],
  ['a half-hour change of the clocks', 'Australia/Lord_Howe', '2024-03-26', '2024-04-16'],
  ['a day with no midnight', 'America/Santiago', '2024-09-01', '2024-09-20'],
  ['a day that was skipped', 'Pacific/Apia', '2011-12-20', '2012-01-09'],
]) {
  test(`each visit is charted on its own day across ${what}`, async () => {
    const { admin, addVisits } = await crew(url, zone);
    const times = Array.from({ length: 25 * 48 }, (_, n) => toInstant(Date.parse(from) - DAY_MS + n * 30 * MINUTE_MS));
    await addVisits(times.map((at) => ({ at })));
    const days = times.map((at) => dayOf(at, zone)).filter((day) => day >= from && day <= to);
    const { visitsPerDay, visitCount } = (await admin.get(`/reports?from=${from}&to=${to}`)).body;
    assert.deepEqual(
      visitsPerDay.flatMap(({ day, count }) => Array(count).fill(day)),
      days,
    );
    assert.equal(visitCount, days.length);
  });
}

test('the average runs from first start to completion, and a wrong clock cannot make it negative', async () => {
  const { admin, addTasks } = await crew(url);
  const done = (startedAt) => ({ status: 'completed', startedAt, completedAt: '2024-03-05T10:00:00.000Z' });
  await addTasks([done('2024-03-01T10:00:00.000Z'), done('2024-03-05T10:05:00.000Z')]);
  const { tasksCompleted, averageCompletionMin } = (await admin.get(`/reports?${WEEK}`)).body;
  assert.deepEqual([tasksCompleted, averageCompletionMin], [2, 2 * 24 * 60]);
});
