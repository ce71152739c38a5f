import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, addIntervals, dayOf, endOfDay, nowInstant } from '@field-service/rules';
import { RECORDS } from '../src/models/records.model.js';
import { runProgrammes } from '../src/services/programmes/scheduler.js';
import { newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const ZONE = 'Pacific/Auckland';
const today = () => dayOf(nowInstant(), ZONE);
const every = { count: 6, unit: 'month' };

const setUp = async () => {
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
