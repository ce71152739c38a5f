import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { newAdmin, newMember } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
after(stop);

const push = (person, op, payloads) => {
  const now = new Date().toISOString();
  const items = payloads.map((payload) => ({ id: randomUUID(), op, payload, createdAt: now }));
  return person.post('/sync', { sentAt: now, items });
};
const pull = async (person, cursor = '') => (await person.get(`/sync?cursor=${cursor}`)).body;
const newSite = async (admin) => (await admin.post('/locations', { name: 'Mill Lane', lat: 52, lng: -1 })).body;

const round = async (count) => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const shared = { title: 'Inspect', locationId: (await newSite(admin)).id, assigneeId: viewer.user.id };
  const ids = Array.from({ length: count }, () => randomUUID()).sort();
  await push(
    admin,
    'task.create',
    ids.map((id) => ({ id, ...shared })),
  );
  return { admin, viewer, ids, shared };
};

test('30 tasks handed over leave one viewer and reach the other, with their notes', async () => {
  const { admin, viewer, ids } = await round(30);
  const next = await newMember(admin, 'viewer');
  await push(
    viewer,
    'note.create',
    ids.map((taskId) => ({ id: `note-${taskId}`, taskId, text: 'Gate is stiff' })),
  );
  const cursors = [(await pull(viewer)).cursor, (await pull(next)).cursor];
  await push(
    admin,
    'task.update',
    ids.map((id) => ({ id, assigneeId: next.user.id })),
  );
  const [{ removed }, { changes }] = [await pull(viewer, cursors[0]), await pull(next, cursors[1])];
  assert.deepEqual(removed.tasks.sort(), ids);
  assert.equal(removed.notes.length, 30);
  assert.deepEqual(changes.tasks.map(({ id }) => id).sort(), ids);
  assert.deepEqual(changes.notes.map(({ taskId }) => taskId).sort(), ids);
});

test('two people completing a task at once make one completion', async () => {
  const { admin, viewer, ids } = await round(1);
  const path = `/tasks/${ids[0]}`;
  await viewer.post(`${path}/status`, { status: 'active' });
  const answers = await Promise.all(
    [admin, viewer].map((person) => person.post(`${path}/status`, { from: 'active', status: 'completed' })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.match(answers.find(({ status }) => status === 409).body.error.message, /has already completed this task/);
  const { items } = (await admin.get(`${path}/history`)).body;
  assert.deepEqual(
    items.map(({ action }) => action),
    ['created', 'started', 'completed'],
  );
});

test('a task cannot name a site or a person from another workspace', async () => {
  const { admin, shared } = await round(1);
  const outsider = await newAdmin(url);
  assert.equal((await admin.post('/tasks', { ...shared, locationId: (await newSite(outsider)).id })).status, 404);
  assert.equal((await admin.post('/tasks', { ...shared, assigneeId: outsider.user.id })).status, 400);
});

test("an editor's offline Start, arriving after the completion, does not reopen the task", async () => {
  const { admin, viewer, ids } = await round(1);
  const path = `/tasks/${ids[0]}`;
  for (const status of ['active', 'completed']) await viewer.post(`${path}/status`, { status });
  const { body } = await push(admin, 'task.status', [{ id: ids[0], from: 'pending', status: 'active' }]);
  assert.equal(body.results[0].error.message, 'Crew viewer has already completed this task.');
  assert.equal((await admin.get(path)).body.status, 'completed');
});

test('no open task names a removed member or a deleted site, even by being reopened', async () => {
  const { admin, viewer, ids, shared } = await round(1);
  const move = (status) => admin.post(`/tasks/${ids[0]}/status`, { status });
  for (const status of ['active', 'completed']) await move(status);
  await admin.delete(`/members/${viewer.member.id}`);
  assert.equal((await admin.post('/tasks', shared)).status, 400);
  assert.equal((await move('active')).body.assigneeId, null);
  await move('completed');
  await admin.delete(`/locations/${shared.locationId}`);
  assert.equal((await admin.post('/tasks', { ...shared, assigneeId: null })).body.error.code, 'location_deleted');
  assert.equal((await move('active')).body.error.code, 'location_deleted');
});
