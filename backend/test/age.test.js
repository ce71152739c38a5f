import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, LIMITS, toInstant } from '@field-service/rules';
import mongoose from 'mongoose';
import { Receipt } from '../src/models/records.model.js';
import { commit } from '../src/services/writes/commit.js';
import { dropOldDepartures } from '../src/services/writes/departures.js';
import { addOldWork, countReads, itemOf, pullPages, recordsIn, sendItems } from './support/aged-workspace.js';
import { newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);
const { db } = mongoose.connection;

const newCrew = async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const site = (await admin.post('/locations', { name: 'Mill Lane', lat: 52, lng: -1 })).body;
  return { admin, viewer, task: { title: 'Inspect', locationId: site.id, assigneeId: viewer.user.id } };
};
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

test('old work is not read by a first sync, by a list by status, or a page at a time by a phone that returns', async () => {
  const { admin, viewer, task } = await newCrew();
  const away = await newMember(admin, 'viewer');
  const [{ cursor }] = await pullPages(away);
  await addOldWork(db, admin, task, 1000);
  const open = times(50, () => itemOf('task.create', task));
  await sendItems(admin, [
    ...open,
    ...open.map(({ payload: { id } }) => itemOf('task.status', { id, status: 'active' })),
  ]);

  for (const client of [admin, viewer]) {
    const readings = [
      async () => recordsIn(await pullPages(client)),
      async () => (await client.get('/tasks?status=active')).body.items,
    ];
    for (const read of readings) {
      let records;
      const reads = await countReads(db, async () => (records = await read()));
      assert.equal(records.filter(({ status }) => status).length, open.length);
      assert.ok(reads >= records.length && reads <= 2 * records.length, `${reads} read for ${records.length}`);
    }
  }
  await admin.post('/tasks', { ...task, assigneeId: away.user.id });
  assert.deepEqual(
    (await pullPages(away, cursor)).map(({ changes }) => changes.tasks.length),
    [1],
  );
});

test('records that age from one instant all arrive once, however many pages they fill', async () => {
  const { admin, task } = await newCrew();
  const [{ cursor }] = await pullPages(admin);
  const visit = (days) => itemOf('visit.create', { locationId: task.locationId, outcome: 'done' }, days);
  // Times in the future all become the batch's own.
  const visits = [visit(3), ...times(LIMITS.pageSize + 10, () => visit(-1))];
  await sendItems(admin, visits.slice(0, 20));
  await sendItems(admin, visits.slice(20));
  for (const pages of [await pullPages(admin), await pullPages(admin, cursor)]) {
    assert.equal(pages.length, 2);
    const ids = pages.flatMap(({ changes }) => changes.visits.map(({ id }) => id));
    assert.deepEqual(ids.sort(), visits.map(({ payload }) => payload.id).sort());
  }
});

test('a device that has missed a dropped departure starts afresh, and others carry on', async () => {
  const { admin, viewer, task } = await newCrew();
  const { id } = (await admin.post('/tasks', task)).body;
  const [stale] = await pullPages(viewer);
  await admin.patch(`/tasks/${id}`, { assigneeId: null });
  await dropOldDepartures(Date.now() + 89 * DAY_MS);
  const [current] = await pullPages(viewer, stale.cursor);
  assert.deepEqual(current.removed.tasks, [id]);
  await dropOldDepartures(Date.now() + 91 * DAY_MS);
  assert.equal(await db.collection('departures').countDocuments(), 0);
  assert.equal((await pullPages(viewer, stale.cursor))[0].reset, true);
  assert.equal((await pullPages(viewer, current.cursor))[0].reset, false);
});

test('an item id is good for one change, in any order of its fields', async () => {
  const { admin } = await newCrew();
  const item = itemOf('region.create', { name: 'North' });
  const { id } = item.payload;
  const repeats = [
    { name: 'South', id },
    { name: 'North', id },
  ].map((payload) => ({ ...item, payload }));
  const results = [...(await sendItems(admin, [item, repeats[0]])), ...(await sendItems(admin, repeats))];
  assert.deepEqual(
    results.map(({ status, error }) => error?.code ?? status),
    ['applied', 'item_id_reused', 'item_id_reused', 'applied'],
  );
});

test('an item sent again after its receipt has expired is not applied twice, and an old note still counts', async () => {
  const { admin, task } = await newCrew();
  const workspaceId = admin.workspace.id;
  const creation = itemOf('task.create', task, 100);
  const { id } = creation.payload;
  const start = itemOf('task.status', { id, status: 'active' }, 100);
  await sendItems(admin, [creation, start, itemOf('task.status', { id, status: 'pending' })]);
  const expired = await Receipt.collection.deleteMany({
    workspaceId,
    expiresAt: { $lt: new Date(Date.now() + 100 * DAY_MS) },
  });
  assert.equal(expired.deletedCount, 3);
  await commit(workspaceId, (tx) => (tx.workspaceChanges = { createdAt: toInstant(Date.now() - 200 * DAY_MS) }));

  const results = await sendItems(admin, [creation, start, itemOf('note.create', { taskId: id, text: 'Late' }, 100)]);
  assert.deepEqual(
    results.map(({ status, error }) => error?.code ?? status),
    ['id_taken', 'item_too_old', 'applied'],
  );
  assert.equal((await admin.get(`/tasks/${id}`)).body.status, 'pending');
});

test('a batch that repeats a create and adds to it applies only what is new, and a taken id stays taken', async () => {
  const { admin, task } = await newCrew();
  const creation = itemOf('task.create', task);
  const { id } = creation.payload;
  await sendItems(admin, [creation]);
  const results = await sendItems(admin, [creation, itemOf('task.status', { id, status: 'active' })]);
  results.push(
    ...(await sendItems(admin, [itemOf('task.create', { id }), itemOf('task.update', { id, title: 'Kept' })])),
  );
  results.push(...(await sendItems(admin, [itemOf('task.create', { ...task, id })])));
  assert.deepEqual(
    results.map(({ status, error }) => error?.code ?? status),
    ['applied', 'applied', 'invalid', 'applied', 'id_taken'],
  );
  assert.equal((await admin.get(`/tasks/${id}`)).body.title, 'Kept');
});
