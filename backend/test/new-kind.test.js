import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { register } from 'node:module';
import { after, test } from 'node:test';
import { newAdmin, newMember } from './support/client.js';

register('./fixtures/remarks/add-to-list.js', import.meta.url);
const { agedOut, DAY_MS, KINDS, nowInstant, RecordSet, toInstant } = await import('@field-service/rules');
const { url, stop } = await (await import('./support/stand-in.js')).startStandIn();
after(stop);

test('a kind that follows a task syncs, ages and stays hidden from other viewers, by its declaration alone', async () => {
  const admin = await newAdmin(url);
  const [first, second] = [await newMember(admin, 'viewer'), await newMember(admin, 'viewer')];
  const longAgo = async (op, payload) => {
    const item = { id: randomUUID(), op, payload, createdAt: toInstant(Date.now() - 100 * DAY_MS) };
    assert.equal(
      (await admin.post('/sync', { sentAt: nowInstant(), items: [item] })).body.results[0].status,
      'applied',
    );
  };
  const pull = async (person, { cursor = '' } = {}) => (await person.get(`/sync?cursor=${cursor}`)).body;
  await longAgo('location.create', { id: 'site', name: 'Mill Lane', lat: 52, lng: -1 });
  await longAgo('task.create', { id: 'task', title: 'Inspect', locationId: 'site', assigneeId: first.user.id });
  const { body: remark } = await admin.post('/remarks', { id: 'remark', taskId: 'task', text: 'Bring a ladder' });
  assert.deepEqual(remark, { id: 'remark', workspaceId: admin.workspace.id, taskId: 'task', text: 'Bring a ladder' });

  const [held, hidden] = [await pull(first), await pull(second)];
  assert.deepEqual([held.changes.remarks, hidden.changes.remarks], [[remark], []]);
  assert.deepEqual((await second.get('/remarks?taskId=task')).body.items, []);

  await longAgo('task.update', { id: 'task', assigneeId: second.user.id });
  assert.deepEqual((await pull(first, held)).removed.remarks, ['remark']);
  assert.deepEqual((await pull(second, hidden)).changes.remarks, [remark]);

  for (const status of ['active', 'completed']) await longAgo('task.status', { id: 'task', status });
  const aged = await pull(second);
  assert.deepEqual(aged.changes.remarks, []);
  const device = new RecordSet();
  const { changes } = await pull(second, hidden);
  KINDS.forEach((kind) => changes[kind].forEach((record) => device.set(kind, record.id, record)));
  assert.deepEqual(
    agedOut(device, nowInstant()).filter(([kind]) => kind === 'remarks'),
    [['remarks', 'remark']],
  );

  await admin.post('/tasks/task/status', { status: 'active' });
  assert.deepEqual((await pull(second, aged)).changes.remarks, [remark]);
  await admin.delete('/tasks/task');
  assert.deepEqual((await pull(second, aged)).removed.remarks, ['remark']);
  assert.deepEqual((await admin.get('/remarks')).body.items, []);
});
