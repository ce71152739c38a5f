import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  agedOut,
  DAY_MS,
  KINDS,
  LIMITS,
  nowInstant,
  RecordSet,
  toInstant,
  withColumnsRead,
} from '@field-service/rules';
import { rowJsonOf } from '../src/database/record-json.js';
import { Workspace } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
import { withPush } from '../src/services/feed/push.js';
import { newAdmin, newMember } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { startStandIn } from './support/stand-in.js';

const server = await startStandIn();
after(server.stop);

const daysAgo = (days) => toInstant(Date.now() - days * DAY_MS);

/** Sends `[op, payload]` pairs as work done `days` ago, and returns their payloads. */
const act = async (client, days, ...actions) => {
  const items = actions.map(([op, payload]) => ({
    id: randomUUID(),
    op,
    payload: { id: randomUUID(), ...payload },
    createdAt: daysAgo(days),
  }));
  for (let start = 0; start < items.length; start += LIMITS.batchItems) {
    const batch = items.slice(start, start + LIMITS.batchItems);
    const { body } = await client.post('/sync', { sentAt: nowInstant(), items: batch });
    assert.deepEqual(new Set(body.results.map(({ status }) => status)), new Set(['applied']));
  }
  return items.map(({ payload }) => payload);
};

const site = (name) => ['location.create', { name, lat: 52, lng: -1 }];

const finishedTask = async (client, days, fields) => {
  const [{ id }] = await act(client, days, ['task.create', fields]);
  const moves = ['active', 'completed'].map((status) => ['task.status', { id, status }]);
  await act(client, days, ['note.create', { taskId: id, text: fields.title }]);
  await act(client, days, ...moves);
  return id;
};

const newDevice = (client) => {
  const device = { records: new RecordSet(), cursor: '' };
  device.pullPage = async () => {
    const { body } = await client.get(`/sync?cursor=${device.cursor}`);
    for (const kind of KINDS) {
      body.removed[kind].forEach((id) => device.records.set(kind, id));
      body.changes[kind].forEach((record) => device.records.set(kind, record.id, record));
    }
    device.cursor = body.cursor;
    return body;
  };
  device.pull = async () => {
    while ((await device.pullPage()).more);
    return device;
  };
  device.held = (kind, field) =>
    device.records
      .all(kind)
      .map((record) => record[field])
      .sort();
  return device;
};

test('a first sync brings 90 days of work and each site’s latest visit, which is what pruning leaves', async () => {
  const admin = await newAdmin(server.url);
  const viewer = await newMember(admin, 'viewer');
  const veterans = [newDevice(admin), newDevice(viewer)];
  await Promise.all(veterans.map((device) => device.pull()));
  const [quiet, busy] = await act(admin, 400, site('Quiet'), site('Busy'));
  const fields = { locationId: busy.id, assigneeId: viewer.user.id };
  const oldId = await finishedTask(admin, 91, { ...fields, title: 'Old' });
  await finishedTask(admin, 89, { ...fields, title: 'Recent' });
  const [open] = await act(admin, 300, ['task.create', { ...fields, title: 'Open' }]);
  await act(admin, 300, ['note.create', { taskId: open.id, text: 'Open' }]);
  const visit = (client, days, { id }) =>
    act(client, days, ['visit.create', { locationId: id, outcome: 'done', note: `${days}` }]);
  for (const args of [
    [viewer, 300, quiet],
    [viewer, 200, quiet],
    [admin, 150, quiet],
    [viewer, 120, busy],
    [viewer, 10, busy],
  ])
    await visit(...args);

  const fresh = await Promise.all([admin, viewer].map((client) => newDevice(client).pull()));
  for (const [index, device] of fresh.entries()) {
    assert.deepEqual(device.held('tasks', 'title'), ['Open', 'Recent']);
    assert.deepEqual(device.held('notes', 'text'), ['Open', 'Recent']);
    assert.deepEqual(device.held('visits', 'note'), ['10', index ? '200' : '150']);
    const { records, held } = await veterans[index].pull();
    agedOut(records, nowInstant()).forEach(([kind, id]) => records.set(kind, id));
    KINDS.forEach((kind) => assert.deepEqual(held(kind, 'id'), device.held(kind, 'id')));
  }

  await admin.post(`/tasks/${oldId}/status`, { status: 'active' });
  for (const device of [await fresh[1].pull(), await newDevice(viewer).pull()]) {
    assert.deepEqual(device.held('notes', 'text'), ['Old', 'Open', 'Recent']);
  }
});

test('a device also holds a site’s latest visit that had access, however many without have followed it', async () => {
  const admin = await newAdmin(server.url);
  const viewer = await newMember(admin, 'viewer');
  const veteran = await newDevice(admin).pull();
  const daysAgoBySite = [
    { done: [300, 200], no_access: [150, 10] },
    { issue: [301], no_access: [201, 151] },
    { done: [302, 12], no_access: [2] },
    { no_access: [303, 203] },
  ];
  for (const outcomes of daysAgoBySite) {
    const [{ id: locationId }] = await act(admin, 400, site('Mill Lane'));
    for (const [outcome, daysAgo] of Object.entries(outcomes)) {
      for (const days of daysAgo) await act(viewer, days, ['visit.create', { locationId, outcome, note: `${days}` }]);
    }
  }
  const { records } = await veteran.pull();
  agedOut(records, nowInstant()).forEach(([kind, id]) => records.set(kind, id));
  for (const device of [veteran, await newDevice(admin).pull(), await newDevice(viewer).pull()]) {
    assert.deepEqual(device.held('visits', 'note'), ['10', '12', '151', '2', '200', '203', '301']);
  }
});

test('older tasks and visits are paged newest first, with none skipped on a tie', async () => {
  const admin = await newAdmin(server.url);
  const [{ id: locationId }] = await act(admin, 400, site('Mill Lane'));
  for (const days of [5, 100, 200, 150]) await finishedTask(admin, days, { locationId, title: `${days}` });
  const visit = (note) => ['visit.create', { locationId, outcome: 'done', note }];
  await act(admin, 200, visit('oldest'));
  await act(admin, -1, visit('tie'), visit('tie'), visit('tie'));
  const pages = async (path, field) => {
    const found = [];
    for (let next = ''; next !== null;) {
      const { body } = await admin.get(`${path}&limit=2&after=${next}`);
      found.push(...body.items.map((item) => item[field]));
      ({ next } = body);
    }
    return found;
  };
  assert.deepEqual(await pages(`/tasks?before=${daysAgo(90)}`, 'title'), ['100', '150', '200']);
  assert.deepEqual(await pages(`/visits?locationId=${locationId}&before=${daysAgo(-1)}`, 'note'), [
    'tie',
    'tie',
    'tie',
    'oldest',
  ]);
  assert.equal((await admin.get('/tasks?before=yesterday')).status, 400);
});

test('a first sync says its size, and ends equal to the server whatever changes between its pages', async () => {
  const admin = await newAdmin(server.url);
  const viewer = await newMember(admin, 'viewer');
  const sites = await act(admin, 0, ...Array.from({ length: LIMITS.pageSize + 10 }, (_, n) => site(`Site ${n}`)));
  const task = { title: 'Inspect', locationId: sites[0].id, assigneeId: viewer.user.id };
  const tasks = await act(admin, 0, ...Array(LIMITS.pageSize).fill(['task.create', task]));
  const device = newDevice(viewer);
  const inboxEntries = tasks.length / LIMITS.batchItems;
  assert.equal((await device.pullPage()).total, 2 + sites.length + tasks.length + inboxEntries);
  for (const { id } of [sites[0], sites.at(-1)]) await admin.patch(`/locations/${id}`, { name: 'Renamed' });
  await device.pullPage();
  for (const { id } of [tasks[0], tasks.at(-1)]) await admin.patch(`/tasks/${id}`, { assigneeId: null });
  await device.pull();
  assert.equal(device.held('locations', 'name').filter((name) => name === 'Renamed').length, 2);
  assert.deepEqual(
    device.held('tasks', 'id'),
    tasks
      .slice(1, -1)
      .map(({ id }) => id)
      .sort(),
  );
});

test('long lists come in columns when asked, and hold the same records', async () => {
  const admin = await newAdmin(server.url);
  const [{ id: locationId }] = await act(admin, 0, ...Array.from({ length: 120 }, (_, n) => site(`Şişli ${n}`)));
  await act(admin, 0, ['task.create', { title: 'Inspect', locationId }]);
  const [{ body: plain }, { body: packed }] = [await admin.get('/sync'), await admin.get('/sync?columns=true')];
  assert.deepEqual([plain.columns, Object.keys(packed.columns)], [undefined, ['locations']]);
  assert.deepEqual(withColumnsRead(packed).changes, plain.changes);
  assert.equal((await admin.get('/sync?columns=perhaps')).status, 400);
});

test('a large workspace comes in longer pages, whose batches of columns say which fields a record lacks', async () => {
  const admin = await newAdmin(server.url);
  const [{ id: locationId }] = await act(admin, 0, site('A'));
  const tasks = await act(admin, 0, ...Array(LIMITS.pageSize + 1).fill(['task.create', { title: 'Mow', locationId }]));
  await Workspace.collection.updateOne({ id: admin.workspace.id }, { $inc: { liveLocations: 30_000 } });
  const stored = await RECORDS.tasks.collection.findOne({ workspaceId: admin.workspace.id, id: tasks[1].id });
  const json = rowJsonOf('tasks', { ...stored, locationName: null });
  await RECORDS.tasks.collection.updateOne({ _id: stored._id }, { $set: { json } });

  const [{ body: plain }, { body: packed }] = [await admin.get('/sync'), await admin.get('/sync?columns=true')];
  assert.deepEqual(
    packed.columns.tasks.map(({ count }) => count),
    [1000, 1000, 1],
  );
  assert.deepEqual(withColumnsRead(packed).changes, plain.changes);
  assert.deepEqual(plain.changes.tasks[0], (await admin.get(`/tasks/${tasks[0].id}`)).body);
  assert.deepEqual(
    plain.changes.tasks.filter((task) => 'locationName' in task).map(({ id }) => id),
    [tasks[1].id],
  );
});

test('records that are too long for one page come in shorter pages', async () => {
  const admin = await newAdmin(server.url);
  const sites = await act(admin, 0, site('A'), site('B'), site('C'));
  for (const { id, name } of sites) {
    const json = JSON.stringify({ id, name, notes: 'x'.repeat(6_000_000) });
    await RECORDS.locations.collection.updateOne({ workspaceId: admin.workspace.id, id }, { $set: { json } });
  }
  const device = newDevice(admin);
  assert.equal((await device.pullPage()).more, true);
  assert.deepEqual((await device.pull()).held('locations', 'name'), ['A', 'B', 'C']);
});

test('requests woken together each get only what their member may see', async () => {
  const admin = await newAdmin(server.url);
  const viewers = [await newMember(admin, 'viewer'), await newMember(admin, 'viewer')];
  const [{ id: locationId }] = await act(admin, 0, site('Mill Lane'));
  const held = [];
  for (const client of [admin, ...viewers]) held.push((await holdPull(client)).answer);
  const work = viewers.flatMap(({ user }) => {
    const id = randomUUID();
    return [
      ['task.create', { id, title: user.id, locationId, assigneeId: user.id }],
      ['note.create', { taskId: id, text: user.id }],
    ];
  });
  await act(admin, 0, ...work, ['visit.create', { locationId, outcome: 'done' }]);
  const seen = (await Promise.all(held)).map(({ body: { changes } }) => [
    changes.tasks.map(({ title }) => title),
    changes.notes.map(({ text }) => text),
    changes.visits.length,
  ]);
  const [first, second] = viewers.map(({ user }) => [user.id]);
  assert.deepEqual(seen, [
    [[...first, ...second], [...first, ...second], 1],
    [first, first, 0],
    [second, second, 0],
  ]);
});

test('an old task that is reopened and completed again in one batch comes back with its notes', async () => {
  const admin = await newAdmin(server.url);
  const [{ id: locationId }] = await act(admin, 400, site('Mill Lane'));
  const id = await finishedTask(admin, 100, { locationId, title: 'Old' });
  const device = await newDevice(admin).pull();
  await act(admin, 0, ...['active', 'completed'].map((status) => ['task.status', { id, status }]));
  assert.deepEqual((await device.pull()).held('notes', 'text'), ['Old']);
});

test('a first sync brings the member’s own waiting notices, once', async () => {
  const admin = await newAdmin(server.url);
  const viewer = await newMember(admin, 'viewer');
  await withPush(admin.workspace.id, (send) => send(viewer.member.id, { id: 'reminder' }));
  const device = newDevice(viewer);
  const pages = [await device.pullPage(), await device.pullPage(), await newDevice(admin).pullPage()];
  assert.deepEqual(
    pages.map(({ notices }) => notices),
    [[{ id: 'reminder' }], [], []],
  );
});
