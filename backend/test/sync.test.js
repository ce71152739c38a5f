import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { newAccount, newAdmin, newMember } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';
import { holdPull } from './support/held-pull.js';

const { url, stop } = await forkStandIn();
after(stop);

const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const item = (op, payload, extra) => ({ id: randomUUID(), op, payload, createdAt: ago(0), ...extra });
const push = async (person, items) => (await person.post('/sync', { sentAt: ago(0), items })).body.results;
const pull = async (person, cursor = '') => (await person.get(`/sync?cursor=${cursor}`)).body;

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
  const held = await holdPull(second);
  await admin.patch(`/tasks/${task.id}`, { assigneeId: second.user.id });
  assert.deepEqual((await held.answer).body.changes.notes, [note]);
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

for (const overtaking of ['hand-over', 'removal']) {
  test(`work done offline counts after a ${overtaking}, and returns to its doer’s device with its note`, async () => {
    const { admin, first, second, task } = await crew();
    const { now: seenAt } = await pull(first);
    const offline = { seenAt, base: { assigneeId: first.user.id } };
    const items = [
      item('task.status', { id: task.id, status: 'active', from: 'pending' }, offline),
      item('note.create', { id: randomUUID(), taskId: task.id, text: 'Oil low' }, offline),
      item('task.status', { id: task.id, status: 'completed', from: 'active' }, offline),
      item('no.such', {}),
    ];
    if (overtaking === 'removal') await admin.delete(`/tasks/${task.id}`);
    else await admin.patch(`/tasks/${task.id}`, { assigneeId: second.user.id });
    const { cursor } = await pull(first);
    assert.deepEqual(
      (await push(first, items)).map(({ error }) => error?.code),
      [undefined, undefined, undefined, 'unknown_op'],
    );
    const { changes } = await pull(first, cursor);
    assert.deepEqual([changes.tasks[0].status, changes.notes[0].text], ['completed', 'Oil low']);
    assert.deepEqual((await pull(second)).changes.tasks, []);
    assert.equal((await admin.get('/inbox')).body.items[0].topic, 'completion_counted');
  });
}

test('a removed task is listed and audited, and comes back with its notes', async () => {
  const { admin, first, site, task } = await crew();
  const { body: other } = await admin.post('/tasks', { title: 'Paint', locationId: site.id });
  await first.post(`/tasks/${task.id}/notes`, { text: 'Gate is stiff' });
  for (const { id } of [task, other]) await admin.delete(`/tasks/${id}`);
  const { body: page } = await admin.get('/removed-tasks?limit=1');
  const { body: rest } = await admin.get(`/removed-tasks?after=${page.next}`);
  assert.deepEqual(
    [...page.items, ...rest.items].map(({ title, removedBy }) => [title, removedBy]),
    ['Paint', 'Inspect'].map((title) => [title, admin.user.id]),
  );
  assert.equal((await admin.get('/audit')).body.items[0].action, 'task.delete');
  const { cursor } = await pull(first);
  await admin.post(`/tasks/${task.id}/restore`);
  const { changes } = await pull(first, cursor);
  assert.deepEqual([changes.tasks[0].id, changes.notes[0].text], [task.id, 'Gate is stiff']);
});

test('refusals reach their author’s Inbox once, and skipped sites do not', async () => {
  const { admin, site } = await crew();
  const items = [
    item('task.create', { id: randomUUID(), title: 'Inspect', locationId: site.id, unlessOpen: true }),
    item('task.create', { id: randomUUID(), title: 'Paint', locationId: 'nowhere' }),
  ];
  for (let round = 0; round < 2; round += 1) await push(admin, items);
  const entries = (await admin.get('/inbox')).body.items;
  assert.deepEqual(
    entries.map(({ topic, count, notices }) => [topic, count, notices[0].values.name]),
    [['refused', 1, 'Paint']],
  );
});

for (const [clock, errorMs, measured] of [
  ['right', 0, {}],
  ['30 s fast, as it has measured', -30_000, { clockErrorMs: -30_000 }],
]) {
  test(`an upload that takes 20 s does not make its edit the later, when its clock is ${clock}`, async () => {
    const { admin, site } = await crew();
    const edit = (notes, createdAt) => item('location.update', { id: site.id, notes }, { createdAt });
    const now = Date.now();
    const onServer = (secondsAgo) => new Date(now - secondsAgo * 1000).toISOString();
    const onDevice = (secondsAgo) => onServer(secondsAgo + errorMs / 1000);
    await push(admin, [edit('Later', onServer(15))]);
    await admin.post('/sync', { sentAt: onDevice(20), ...measured, items: [edit('Earlier', onDevice(25))] });
    assert.equal((await admin.get(`/locations/${site.id}`)).body.notes, 'Later');
  });
}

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
  const { admin, first, site } = await crew();
  const task = { id: randomUUID(), title: 'Paint', locationId: site.id, assigneeId: first.user.id };
  await push(admin, [item('task.create', task, { createdAt: ago(10 * 60) })]);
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
