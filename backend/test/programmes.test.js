import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, addIntervals, dayOf, endOfDay, nowInstant } from '@field-service/rules';
import { Workspace } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
import { runProgrammes } from '../src/services/programmes/scheduler.js';
import { itemOf, sendItems } from './support/aged-workspace.js';
import { clientOf, newAdmin, newMember } from './support/client.js';
import { keepClearOfMidnight } from './support/midnight.js';
import { rowsOf, workbookOf } from './support/read-export.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const ZONE = 'Pacific/Auckland';
const today = () => dayOf(nowInstant(), ZONE);
const every = { count: 6, unit: 'month' };

const setUp = async () => {
  await keepClearOfMidnight(ZONE);
  const admin = await newAdmin(url, ZONE);
  const make = async (path, body) => (await admin.post(path, body)).body;
  const site = (name, fields) => make('/locations', { name, type: 'Primary', lat: 52, lng: -1, ...fields });
  const programme = (fields) =>
    make('/programmes', { title: 'Inspect', every, leadDays: 14, startOn: today(), ...fields });
  const standings = async ({ id }, query = '') => (await admin.get(`/programmes/${id}/sites${query}`)).body.items;
  const openTasks = async () => {
    await runProgrammes();
    return (await admin.get('/tasks')).body.items.filter(({ status }) => status !== 'completed');
  };
  const move = (task, status) => admin.post(`/tasks/${task.id}/status`, { status });
  const complete = async (task) => [await move(task, 'active'), await move(task, 'completed')];
  return { admin, make, site, programme, standings, openTasks, move, complete };
};

test('a programme makes its task, counts its completion and takes that back on reopening', async () => {
  const { admin, site, programme, standings, openTasks, move, complete } = await setUp();
  const viewer = await newMember(admin, 'viewer');
  const [{ id: locationId }] = [await site('Mill Lane'), await site('Kiosk', { type: 'Secondary' })];
  const round = await programme({ types: ['primary'], assigneeId: viewer.user.id });
  const [task, ...others] = await openTasks();
  assert.deepEqual(others, []);
  assert.deepEqual(
    [task.programmeId, task.createdBy, task.assigneeId, task.dueAt],
    [round.id, round.id, viewer.user.id, endOfDay(today(), ZONE)],
  );
  const never = [{ locationId, state: 'never', lastDoneOn: null, nextDueOn: today() }];
  assert.deepEqual(await standings(round), never);
  assert.equal((await admin.delete(`/tasks/${task.id}`)).body.error.code, 'programme_task');

  await viewer.post('/visits', { locationId, taskId: task.id, outcome: 'no_access' });
  assert.deepEqual(await standings(round), never);
  await complete(task);
  assert.deepEqual(await standings(round), [
    { locationId, state: 'in_date', lastDoneOn: today(), nextDueOn: addIntervals(today(), every) },
  ]);
  assert.deepEqual([await openTasks(), await standings(round, '?state=never')], [[], []]);
  await move(task, 'active');
  assert.deepEqual(await standings(round), never);
});

test('an imported date starts the count, and a new interval moves only work that has not started', async () => {
  const { admin, make, site, programme, standings, openTasks, move } = await setUp();
  const field = await make('/site-fields', { label: 'Last inspected', kind: 'date' });
  const lastDoneOn = addDays(today(), -30);
  for (const name of ['Mill Lane', 'Quarry']) await site(name, { fields: { [field.id]: lastDoneOn } });
  const round = await programme({ every: { count: 4, unit: 'week' }, lastDoneFieldId: field.id });
  assert.equal((await standings(round, '?state=overdue')).length, 2);
  const [started] = await openTasks();
  await move(started, 'active');
  await admin.patch(`/programmes/${round.id}`, { every: { count: 5, unit: 'week' } });
  assert.deepEqual(
    (await openTasks()).map(({ dueAt }) => dayOf(dueAt, ZONE)),
    [addDays(today(), -2), addDays(today(), 5)],
  );
});

test('a longer interval withdraws the untouched tasks that are no longer due soon, until they are again', async () => {
  const { admin, make, site, programme, openTasks } = await setUp();
  const field = await make('/site-fields', { label: 'Last inspected', kind: 'date' });
  for (const name of ['Mill Lane', 'Quarry']) await site(name, { fields: { [field.id]: addDays(today(), -30) } });
  const round = await programme({ every: { count: 40, unit: 'day' }, lastDoneFieldId: field.id });
  const [noted, untouched] = await openTasks();
  await admin.post(`/tasks/${noted.id}/notes`, { text: 'Bring the long ladder' });
  const tasksAfter = async (edit) => {
    await admin.patch(`/programmes/${round.id}`, edit);
    return (await openTasks())
      .map(({ id, dueAt }) => `${id === noted.id ? 'noted' : 'new'} ${dayOf(dueAt, ZONE)}`)
      .sort();
  };
  const dueOn = addDays(today(), 70);
  assert.deepEqual(await tasksAfter({ every: { count: 100, unit: 'day' } }), [`noted ${dueOn}`]);
  assert.deepEqual(await tasksAfter({ leadDays: 70 }), [`new ${dueOn}`, `noted ${dueOn}`]);
  const restored = (await admin.post(`/tasks/${untouched.id}/restore`)).body;
  assert.equal(dayOf(restored.dueAt, ZONE), dueOn);
});

test('sites join and leave by themselves, and pausing withdraws only the tasks that nobody has touched', async () => {
  const { admin, make, site, programme, standings, openTasks } = await setUp();
  const north = await make('/regions', { name: 'North' });
  const round = await programme({ regionIds: [north.id] });
  const sitesWithTasks = async () => (await openTasks()).map(({ locationId }) => locationId).sort();
  assert.deepEqual(await sitesWithTasks(), []);
  for (const id of ['a', 'b', 'c']) {
    await site(id, { id, regionId: north.id });
    await runProgrammes();
  }
  await admin.patch('/locations/c', { regionId: null });
  assert.deepEqual(await sitesWithTasks(), ['a', 'b']);
  const noted = (await openTasks()).find(({ locationId }) => locationId === 'a');
  await admin.post(`/tasks/${noted.id}/notes`, { text: 'Bring the long ladder' });
  await admin.patch(`/programmes/${round.id}`, { paused: true });
  assert.deepEqual([await sitesWithTasks(), (await standings(round)).length], [['a'], 2]);
  await admin.patch(`/programmes/${round.id}`, { paused: false });
  assert.deepEqual(await sitesWithTasks(), ['a', 'b']);
  await admin.delete(`/regions/${north.id}`);
  assert.deepEqual([await sitesWithTasks(), await standings(round)], [['a'], []]);
});

test('one task can be made to repeat, and its last round reopened until work on the next has begun', async () => {
  const { make, site, programme, openTasks, move, complete } = await setUp();
  const [{ id: locationId }] = [await site('Mill Lane'), await site('Quarry')];
  const first = await make('/tasks', { title: 'Read meter', locationId });
  await programme({ taskId: first.id, every: { count: 1, unit: 'week' } });
  const openIds = async () => (await openTasks()).map(({ id }) => id);
  assert.deepEqual(await openIds(), [first.id]);
  await complete(first);
  assert.deepEqual(
    (await openTasks()).map(({ dueAt }) => dayOf(dueAt, ZONE)),
    [addDays(today(), 7)],
  );
  await move(first, 'active');
  assert.deepEqual(await openIds(), [first.id]);
  await move(first, 'completed');
  await move((await openTasks())[0], 'active');
  assert.equal((await move(first, 'active')).body.error.code, 'later_round');
});

test('among repeating tasks, the job reads only the sites of those that are owed something', async (t) => {
  const { admin, make, site, programme, openTasks } = await setUp();
  const repeats = [];
  for (const name of ['Mill Lane', 'Quarry']) {
    const task = await make('/tasks', { title: 'Read meter', locationId: (await site(name)).id });
    repeats.push({ task, round: await programme({ taskId: task.id, every: { count: 1, unit: 'week' } }) });
  }
  await runProgrammes();
  const find = t.mock.method(RECORDS.locations.collection, 'find');
  const sitesReviewed = async () => {
    await runProgrammes();
    const reviews = find.mock.calls.map((call) => call.arguments[0]).filter(({ seq }) => seq);
    return reviews.flatMap(({ id }) => id.$in);
  };
  await site('Ridge');
  assert.deepEqual(await sitesReviewed(), []);
  const [{ task, round }] = repeats;
  await admin.patch(`/locations/${task.locationId}`, { type: 'Secondary' });
  assert.deepEqual(await sitesReviewed(), [task.locationId]);
  await admin.patch(`/programmes/${round.id}`, { startOn: addDays(today(), 3) });
  assert.equal((await openTasks()).find(({ id }) => id === task.id).dueAt, endOfDay(addDays(today(), 3), ZONE));
});

test('a programme over several batches takes each site as it is then, and leaves the count of sites alone', async () => {
  const { admin, programme, standings } = await setUp();
  const sites = Array.from({ length: 320 }, (_, n) =>
    itemOf('location.create', { name: `S${n}`, lat: 52, lng: n / 99 }),
  );
  await sendItems(admin, sites);
  const lastId = sites.at(-1).payload.id;
  const round = await programme({ paused: true });
  await admin.delete(`/locations/${lastId}`);
  const ids = (await standings(round, '?limit=500')).map(({ locationId }) => locationId);
  const { liveLocations } = await Workspace.collection.findOne({ id: admin.workspace.id });
  assert.deepEqual([ids.length, ids.includes(lastId), liveLocations], [319, false, 319]);
});

test('with nothing due the job reads no sites, and no caller can do its work', async (t) => {
  const { admin, site, programme, openTasks, complete } = await setUp();
  await site('Mill Lane');
  const { id } = await programme();
  await complete((await openTasks())[0]);
  const find = t.mock.method(RECORDS.locations.collection, 'find');
  await runProgrammes();
  assert.equal(find.mock.callCount(), 0);
  const item = { id: randomUUID(), op: 'programme.zone', payload: { id, timeZone: 'UTC' }, createdAt: nowInstant() };
  const { body } = await admin.post('/sync', { sentAt: nowInstant(), items: [item] });
  assert.equal(body.results[0].error.code, 'unknown_op');
});

test('pausing keeps a task that someone has tried to get to, and exclusions add up', async () => {
  const { admin, site, programme, standings, openTasks } = await setUp();
  const sites = [await site('Mill Lane'), await site('Quay'), await site('Ridge')];
  const round = await programme({ leadDays: 200 });
  const [tried] = await openTasks();
  await admin.post('/visits', { locationId: tried.locationId, taskId: tried.id, outcome: 'no_access' });
  await admin.patch(`/programmes/${round.id}`, { paused: true });
  assert.deepEqual(
    (await openTasks()).map(({ id }) => id),
    [tried.id],
  );

  await Promise.all(sites.slice(1).map(({ id }) => admin.post(`/programmes/${round.id}/exclude`, { locationId: id })));
  assert.deepEqual(
    (await standings(round)).map(({ locationId }) => locationId),
    [sites[0].id],
  );
});

test('the register has every covered site, after what was not done and the weak evidence', async () => {
  const { admin, make, site, programme, openTasks, move } = await setUp();
  const field = await make('/site-fields', { label: 'Last inspected', kind: 'date' });
  const template = await make('/templates', {
    title: 'Inspect',
    checks: [{ id: 'fence', label: 'Fence', kind: 'pass_fail' }],
  });
  const dueIn = (name, days) => site(name, { code: name[0], fields: { [field.id]: addDays(today(), days - 100) } });
  const [near, far, blind] = [await dueIn('A near', 3), await dueIn('B far', -2), await dueIn('C blind', 0)];
  await Promise.all([dueIn('D missed', -40), dueIn('E later', 60)]);
  const round = await programme({
    every: { count: 100, unit: 'day' },
    lastDoneFieldId: field.id,
    templateId: template.id,
  });
  const tasks = await openTasks();
  const finish = async ({ id }, value, position) => {
    const task = tasks.find(({ locationId }) => locationId === id);
    await admin.patch(`/tasks/${task.id}`, { dueAt: endOfDay(addDays(today(), 9), ZONE) });
    await move(task, 'active');
    await admin.put(`/tasks/${task.id}/answers/fence`, { value });
    assert.equal((await admin.post(`/tasks/${task.id}/status`, { status: 'completed', ...position })).status, 200);
  };
  await finish(near, 'fail', { lat: 52, lng: -1 });
  await finish(far, 'pass', { lat: 52.1, lng: -1 });
  await finish(blind, 'pass');

  const path = `/programmes/${round.id}/register.xlsx`;
  assert.equal((await admin.get(`${path}?from=${today()}`)).body.error.fields.to.includes('real date'), true);
  const book = await workbookOf((await admin.get(`${path}?from=${addDays(today(), -30)}&to=${today()}`)).body);
  assert.equal(book.worksheets[0].name, 'Exceptions');
  assert.deepEqual(
    rowsOf(book, 'Exceptions').map((row) => `${row[0]}: ${row[3]}`),
    ['B: Finished 11.1 km away', 'C: Unverified', 'D: Not done'],
  );
  const rows = rowsOf(book, 'Register');
  assert.deepEqual(
    rows.map((row) => [row[0], row[3], row[7]].join()),
    ['A,Done,Yes', 'B,Done,No', 'C,Done,Yes', 'D,Not done,No', 'E,Not due in the period,'],
  );
  const [dueOn, doneOn] = [new Date(addDays(today(), 3)), new Date(today())];
  assert.deepEqual(rows[0].slice(4), [dueOn, doneOn, 'Grid Admin', 'Yes', 0, 1, 1, doneOn, 'Fence']);

  const { key } = await make('/api-keys', { name: 'Drone' });
  const missed = (await openTasks()).find(({ dueAt }) => dueAt < endOfDay(addDays(today(), -30), ZONE));
  const drone = clientOf(admin.url, key);
  await drone.post(`/tasks/${missed.id}/status`, { status: 'active' });
  await drone.put(`/tasks/${missed.id}/answers/fence`, { value: 'pass' });
  await drone.post(`/tasks/${missed.id}/status`, { status: 'completed', lat: 52.1, lng: -1 });
  await admin.patch('/workspaces/current', { distanceUnit: 'mi' });
  const later = await workbookOf((await admin.get(`${path}?from=${today()}&to=${today()}`)).body);
  const [, , , finding, , , doneBy] = rowsOf(later, 'Exceptions').at(-1);
  assert.deepEqual([finding, doneBy], ['Finished 6.9 mi away', 'Drone (API key)']);
});
