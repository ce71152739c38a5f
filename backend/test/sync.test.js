import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { newAccount, newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const item = (op, payload, extra) => ({ id: randomUUID(), op, payload, createdAt: ago(0), ...extra });
const push = async (person, items) => (await person.post('/sync', { sentAt: ago(0), items })).body.results;
const pull = async (person, cursor = '', wait = 0) => (await person.get(`/sync?cursor=${cursor}&wait=${wait}`)).body;

const crew = async () => {
  const admin = await newAdmin(url);
  const [first, second] = [await newMember(admin, 'viewer'), await newMember(admin, 'viewer')];
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
  const { body: task } = await admin.post('/tasks', {
    title: 'Inspect',
    locationId: site.id,
    assigneeId: first.user.id,
  });
  return { admin, first, second, site, task };
};

test('a reassigned task leaves one viewer and reaches the other, with its notes', async () => {
  const { admin, first, second, task } = await crew();
  const { body: note } = await first.post(`/tasks/${task.id}/notes`, { text: 'Gate is stiff' });
  const [before, unseen] = [await pull(first), await pull(second)];
  assert.deepEqual([unseen.changes.tasks, unseen.changes.notes], [[], []]);
  const held = pull(second, unseen.cursor, 20);
  await admin.patch(`/tasks/${task.id}`, { assigneeId: second.user.id });
  assert.deepEqual((await held).changes.notes, [note]);
  const { removed } = await pull(first, before.cursor);
  assert.deepEqual([removed.tasks, removed.notes], [[task.id], [note.id]]);
  assert.equal((await first.get(`/tasks/${task.id}`)).status, 404);
});

test('an item whose reply was dropped is applied once', async () => {
  const { admin, first, site } = await crew();
  const items = [item('visit.create', { id: randomUUID(), locationId: site.id, outcome: 'done' })];
  await fetch(`${url}/faults`, {
    method: 'PUT',
    body: JSON.stringify({ match: 'POST /api/sync', dropReply: true, times: 1 }),
  });
  await assert.rejects(push(first, items));
  assert.equal((await push(first, items))[0].status, 'applied');
  assert.equal((await admin.get('/visits')).body.items.length, 1);
});

test('the later edit of each field stands, whichever arrives first', async () => {
  const { admin, site } = await crew();
  const base = { name: site.name };
  await push(admin, [item('location.update', { id: site.id, name: 'Later' }, { base, createdAt: ago(5) })]);
  const earlier = item(
    'location.update',
    { id: site.id, name: 'Earlier', notes: 'Key 4' },
    { base, createdAt: ago(10) },
  );
  assert.deepEqual((await push(admin, [earlier]))[0].conflicts, [{ field: 'name', kept: 'Later', lost: 'Earlier' }]);
  const { body } = await admin.get(`/locations/${site.id}`);
  assert.deepEqual([body.name, body.notes], ['Later', 'Key 4']);
});

test('overtaken work keeps the note, refuses the completion and records it', async () => {
  const { admin, first, second, task } = await crew();
  await admin.patch(`/tasks/${task.id}`, { assigneeId: second.user.id });
  const results = await push(first, [
    item('note.create', { id: randomUUID(), taskId: task.id, text: 'Oil low' }, { createdAt: ago(2) }),
    item('task.status', { id: task.id, status: 'completed', from: 'active' }, { createdAt: ago(1) }),
    item('no.such', {}),
  ]);
  assert.deepEqual(
    results.map(({ error }) => error?.code),
    [undefined, 'task_reassigned', 'unknown_op'],
  );
  const { items } = (await admin.get(`/tasks/${task.id}/history`)).body;
  assert.deepEqual(
    items.map(({ action }) => action),
    ['created', 'completion_refused', 'assigned'],
  );
});

test('of two completions at once, one stands', async () => {
  const { admin, first, site, task } = await crew();
  await first.post(`/tasks/${task.id}/status`, { status: 'active' });
  assert.match((await admin.delete(`/locations/${site.id}`)).body.error.message, /1 open task/);
  const answers = await Promise.all(
    [admin, first].map((who) => who.post(`/tasks/${task.id}/status`, { status: 'completed' })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('of twenty accounts that redeem one code at once, one joins', async () => {
  const { code } = (await (await newAdmin(url)).post('/invites', { role: 'viewer' })).body;
  const accounts = await Promise.all(Array.from({ length: 20 }, () => newAccount(url, 'Applicant')));
  const answers = await Promise.all(accounts.map((account) => account.post('/workspaces/join', { code })));
  assert.equal(answers.filter(({ status }) => status === 200).length, 1);
});

test('a deleted site is in the audit log', async () => {
  const { admin, site, task } = await crew();
  await admin.delete(`/tasks/${task.id}`);
  await admin.delete(`/locations/${site.id}`);
  const [{ action, details }] = (await admin.get('/audit')).body.items;
  assert.deepEqual([action, details], ['location.delete', { name: 'Mill Lane' }]);
});

test('a task completed offline eight hours before it syncs keeps that time', async () => {
  const { admin, first, task } = await crew();
  const tappedAt = ago(8 * 60);
  await push(first, [
    item('task.status', { id: task.id, status: 'active', from: 'pending' }, { createdAt: ago(9 * 60) }),
    item('task.status', { id: task.id, status: 'completed', from: 'active' }, { createdAt: tappedAt }),
  ]);
  const { completedAt } = (await admin.get(`/tasks/${task.id}`)).body;
  assert.ok(Math.abs(Date.parse(completedAt) - Date.parse(tappedAt)) < 60_000);
});

test('work made in another workspace is refused whole', async () => {
  const { admin, site } = await crew();
  const items = [item('location.update', { id: site.id, name: 'Elsewhere' })];
  const { status, body } = await admin.post('/sync', { sentAt: ago(0), workspaceId: randomUUID(), items });
  assert.deepEqual([status, body.error.code], [403, 'other_workspace']);
  assert.equal((await admin.get(`/locations/${site.id}`)).body.name, 'Mill Lane');
});

test('work is dated no earlier than the sync that its device had seen', async () => {
  const { admin, site } = await crew();
  const seenAt = ago(30);
  const visit = { id: randomUUID(), locationId: site.id, outcome: 'done' };
  await push(admin, [item('visit.create', visit, { createdAt: ago(600), seenAt })]);
  assert.equal((await admin.get('/visits')).body.items[0].at, seenAt);
});
