import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@field-service/rules';
import { RECORDS } from '../src/models/records.model.js';
import { withPush } from '../src/services/feed/push.js';
import { dropOldInboxEntries } from '../src/services/jobs/inbox.js';
import { remindersBetween, sendDueReminders } from '../src/services/jobs/reminders.js';
import { clientOf, newAdmin, newMember } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';
import { holdPull } from './support/held-pull.js';
import { startStandIn } from './support/stand-in.js';
import { newDatabase } from './support/test-database.js';

const database = await newDatabase();
const { url, stop } = await startStandIn(database.settings);
after(async () => {
  await stop();
  await database.stop();
});

const startProcess = (dbName) => forkStandIn({ ...database.settings, dbName });

const crew = async (server = url) => {
  const admin = await newAdmin(server);
  const viewer = await newMember(admin, 'viewer');
  const site = (await admin.post('/locations', { name: 'Depot', lat: 52, lng: -1 })).body;
  const addTask = async (at, reminderOffsetMin = 60) => {
    const dueAt = toInstant(at + reminderOffsetMin * MINUTE_MS);
    const task = { title: 'Inspect', locationId: site.id, assigneeId: viewer.user.id, dueAt, reminderOffsetMin };
    return (await admin.post('/tasks', task)).body.id;
  };
  for (const person of [admin, viewer]) person.cursor = (await person.get('/sync')).body.cursor;
  return { admin, viewer, addTask };
};

const noticesOf = async ({ get, cursor }) => (await get(`/sync?cursor=${cursor}`)).body.notices;

const remindedOf = async (person) => (await noticesOf(person)).map(({ taskId }) => taskId).sort();

test('a reminder is put in its assignee’s Inbox once, where entries stay for 30 days', async () => {
  const { viewer, addTask } = await crew();
  const topics = async () => (await viewer.get('/inbox')).body.items.map(({ topic }) => topic).sort();
  await addTask(Date.now() - 1000);
  for (let round = 0; round < 2; round += 1) await sendDueReminders();
  assert.deepEqual(await topics(), ['assigned', 'reminder']);
  for (const [topic, days] of Object.entries({ assigned: 31, reminder: 29 })) {
    const at = toInstant(Date.now() - days * DAY_MS);
    await RECORDS.inbox.collection.updateOne({ userId: viewer.user.id, topic }, { $set: { at } });
  }
  await dropOldInboxEntries();
  assert.deepEqual(await topics(), ['reminder']);
});

test('`send` reaches one member once, and wakes their held pull', async () => {
  const { admin, viewer } = await crew();
  const held = await holdPull(viewer);
  const greet = () => withPush(admin.workspace.id, (send) => send(viewer.member.id, { id: 'hello' }));
  await greet();
  const { body } = await held.answer;
  assert.deepEqual(body.notices, [{ id: 'hello' }]);
  await greet();
  await admin.post('/regions', { name: 'North' });
  const later = (await viewer.get(`/sync?cursor=${body.cursor}`)).body;
  assert.deepEqual([later.notices, later.changes.regions.length], [[], 1]);
  assert.deepEqual(await noticesOf(admin), []);
});

test('a reminder goes to the assignee at the due time less the offset, and once', async () => {
  const { admin, viewer, addTask } = await crew();
  const at = Date.now() + HOUR_MS;
  const ids = [await addTask(at, 15), await addTask(at, 60), await addTask(at, 1440)];
  await addTask(Date.now() - HOUR_MS);
  await sendDueReminders(at - 1);
  assert.deepEqual(await remindedOf(viewer), []);
  await Promise.all([sendDueReminders(at), sendDueReminders(at)]);
  await sendDueReminders(at + 1);
  assert.deepEqual(await remindedOf(viewer), [...ids].sort());
  assert.deepEqual(
    (await noticesOf(viewer)).find(({ taskId }) => taskId === ids[0]),
    { id: `task:${ids[0]}:${at}`, type: 'reminder', taskId: ids[0], at: toInstant(at) },
  );
  assert.deepEqual(await remindedOf(admin), []);
});

test('rescheduling, reassigning, completing or removing a task moves or cancels its reminder', async () => {
  const { admin, viewer, addTask } = await crew();
  const at = Date.now() + 2 * HOUR_MS;
  const [moved, handed, unassigned, completed, removed, muted] = await Promise.all(
    Array(6)
      .fill(at)
      .map((time) => addTask(time)),
  );
  await admin.patch(`/tasks/${moved}`, { dueAt: toInstant(at + 2 * HOUR_MS) });
  await admin.patch(`/tasks/${handed}`, { assigneeId: admin.user.id });
  await admin.patch(`/tasks/${unassigned}`, { assigneeId: null });
  await admin.patch(`/tasks/${muted}`, { reminderOffsetMin: null });
  for (const status of ['active', 'completed']) await viewer.post(`/tasks/${completed}/status`, { status });
  await admin.delete(`/tasks/${removed}`);
  await sendDueReminders(at);
  assert.deepEqual([await remindedOf(viewer), await remindedOf(admin)], [[], [handed]]);
  await sendDueReminders(at + HOUR_MS);
  assert.deepEqual(await remindedOf(viewer), [moved]);
});

test('a look reads only the tasks whose reminder is due', async () => {
  const { addTask } = await crew();
  const at = Date.now() + 30 * DAY_MS;
  for (const hours of [-2, -1, 0, 1, 2]) await addTask(at + hours * HOUR_MS);
  const plan = await RECORDS.tasks.collection.find(remindersBetween(at - MINUTE_MS, at)).explain('executionStats');
  assert.equal(plan.executionStats.totalDocsExamined, 1);
});

test('a reminder that falls due while the server is down is sent once by the two that start next', async () => {
  const first = await startProcess('restarted');
  const { viewer, addTask } = await crew(first.url);
  const at = Date.now() + 3000;
  const id = await addTask(at);
  await first.stop();
  await sleep(at + 11_000 - Date.now());
  const servers = await Promise.all([startProcess('restarted'), startProcess('restarted')]);
  // Stopping waits for the look that each began on starting.
  await Promise.all(servers.map((server) => server.stop()));
  const last = await startProcess('restarted');
  const reminded = await remindedOf({ ...viewer, ...clientOf(last.url, viewer.token) });
  await last.stop();
  assert.deepEqual(reminded, [id]);
});
