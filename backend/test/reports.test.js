import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, dayOf, MINUTE_MS, nowInstant, toInstant } from '@field-service/rules';
import { newAdmin, noonZone } from './support/client.js';
import { busyWeek, crew, MONDAY_0030, WEEK } from './support/report-week.js';
import { startStandIn } from './support/stand-in.js';

process.env.TZ = 'UTC';
const { url, stop } = await startStandIn();
after(stop);

test("a report counts by the workspace's days, empty ones included", async () => {
  const { admin } = await busyWeek(url);
  const { visitsPerDay, perUser, previous, ...totals } = (await admin.get(`/reports?${WEEK}`)).body;
  assert.deepEqual(totals, {
    ...{ visitCount: 2, taskCount: 2, tasksCompleted: 1, averageCompletionMin: 90, overdue: 2 },
    ...{ onTimeShare: null, timeOnSiteMin: 90, noAccessCount: 0, defectsOpened: 0, defectsClosed: 0 },
  });
  assert.deepEqual([previous.from, previous.to, previous.visitCount], ['2024-02-26', '2024-03-03', 1]);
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

test('a task with no assignee counts for who completed it', async () => {
  const admin = await newAdmin(url, noonZone());
  const site = (await admin.post('/locations', { name: 'Quarry', lat: 52, lng: -1 })).body;
  await admin.post('/tasks', { title: 'Waiting', locationId: site.id });
  const task = (await admin.post('/tasks', { title: 'Taken up', locationId: site.id })).body;
  for (const status of ['active', 'pending', 'active', 'completed']) {
    await admin.post(`/tasks/${task.id}/status`, { status });
  }
  const today = dayOf(task.createdAt, admin.workspace.timeZone);
  const get = async (path, query = '') => (await admin.get(`${path}?from=${today}&to=${today}${query}`)).body;
  const rows = async (query) =>
    (await get('/reports/records', `&figure=taskCount${query}`)).items.map((row) => `${row.task}: ${row.user}`);

  const { perUser } = await get('/reports');
  assert.deepEqual(
    perUser.map(({ name, taskCount, tasksCompleted }) => [name, taskCount, tasksCompleted]),
    [
      ['Grid Admin', 1, 1],
      ['Unassigned', 1, 0],
    ],
  );
  const own = `&userId=${admin.user.id}`;
  assert.deepEqual(
    [await rows(own), await rows('&unassigned=true')],
    [['Taken up: Grid Admin'], ['Waiting: Unassigned']],
  );
  assert.deepEqual(String(await get('/exports/tasks.csv', own)).match(/Taken up|Waiting/g), ['Taken up']);
});

test('filters narrow a report, and a viewer gets only their own figures', async () => {
  const { admin, viewer, region, other } = await busyWeek(url);
  const counts = async (person, query) => {
    const { body } = await person.get(`/reports?${WEEK}${query}`);
    return [body.visitCount, body.taskCount, body.overdue, 'perUser' in body];
  };
  assert.deepEqual(await counts(admin, `&regionId=${region.id}`), [1, 1, 0, true]);
  assert.deepEqual(await counts(admin, `&userId=${admin.user.id}`), [1, 0, 0, true]);
  assert.deepEqual(await counts(admin, `&locationId=${other.id}`), [1, 1, 2, true]);
  assert.deepEqual(await counts(admin, `&locationId=${other.id}&regionId=${region.id}`), [0, 0, 0, true]);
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

const behind = async (person, figure, query = WEEK) =>
  (await person.get(`/reports/records?${query}&figure=${figure}`)).body.items;

const aroundToday = () => {
  const [from, to] = [-2, 2].map((days) => toInstant(Date.now() + days * DAY_MS).slice(0, 10));
  return `from=${from}&to=${to}`;
};

test('the share on time leaves out undated tasks, and each figure lists its records', async () => {
  const { admin, addTasks, addVisits } = await crew(url);
  const completedAt = '2024-03-05T10:00:00.000Z';
  const done = (title, dueAt) => ({ title, dueAt, status: 'completed', startedAt: completedAt, completedAt });
  await addTasks([
    ...[done('Late', MONDAY_0030), done('Just in time', completedAt), done('Undated', null)],
    ...[{ title: 'Forgotten', dueAt: MONDAY_0030, assigneeId: null }, { dueAt: MONDAY_0030 }],
  ]);
  await addVisits([{}, { outcome: 'no_access', note: 'Locked' }]);
  const { onTimeShare, noAccessCount, perUser } = (await admin.get(`/reports?${WEEK}`)).body;
  assert.deepEqual([onTimeShare, perUser[0].onTimeShare, noAccessCount], [0.5, 0.5, 1]);
  const wordsBehind = async (...request) =>
    (await behind(admin, ...request)).map(({ task, note }) => task || note).sort();
  assert.deepEqual(await wordsBehind('onTimeShare'), ['Late']);
  assert.deepEqual(await wordsBehind('tasksCompleted'), ['Just in time', 'Late', 'Undated']);
  assert.deepEqual(await wordsBehind('noAccessCount'), ['Locked']);
  assert.deepEqual(await wordsBehind('overdue', `${WEEK}&unassigned=true`), ['Forgotten']);
  assert.equal((await admin.get(`/reports/records?${WEEK}&figure=constructor`)).status, 400);
});

test('time on site leaves out a pause, which the completion time includes', async () => {
  const { admin, site } = await crew(url);
  const [id, start] = [randomUUID(), Date.now() - 300 * MINUTE_MS];
  const item = (minute, op, fields) => ({
    id: randomUUID(),
    op,
    payload: { id, ...fields },
    createdAt: toInstant(start + minute * MINUTE_MS),
  });
  const moves = Object.entries({ 10: 'active', 30: 'pending', 200: 'active', 215: 'completed' });
  const items = [
    item(0, 'task.create', { title: 'Paint', locationId: site.id, assigneeId: admin.user.id }),
    ...moves.map(([minute, status]) => item(minute, 'task.status', { status })),
  ];
  await admin.post('/sync', { sentAt: nowInstant(), items });
  const { timeOnSiteMin, averageCompletionMin } = (await admin.get(`/reports?${aroundToday()}`)).body;
  assert.deepEqual([timeOnSiteMin, averageCompletionMin], [35, 205]);
});

test('defects count for whoever opened and closed them, and a viewer reads no closed one', async () => {
  const { admin, viewer, site, other } = await crew(url);
  const { body: rust } = await viewer.post('/defects', { locationId: site.id, text: 'Rust' });
  await admin.post('/defects', { locationId: other.id, text: 'Leak' });
  await admin.post(`/defects/${rust.id}/close`, { reason: 'Painted' });
  const counts = async (person, query = '') => {
    const { body } = await person.get(`/reports?${aroundToday()}${query}`);
    return [body.defectsOpened, body.defectsClosed];
  };
  assert.deepEqual(await counts(admin), [2, 1]);
  assert.deepEqual(await counts(admin, `&locationId=${other.id}`), [1, 0]);
  assert.deepEqual(await counts(admin, `&userId=${admin.user.id}`), [1, 1]);
  assert.deepEqual(await counts(viewer), [1, 0]);
  const [{ text, user }, ...others] = await behind(admin, 'defectsClosed', aroundToday());
  assert.deepEqual([text, user, others], ['Rust', 'Grid Admin', []]);
  assert.deepEqual(await behind(viewer, 'defectsOpened', aroundToday()), []);
});
