import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import mongoose from 'mongoose';
import { eventually } from '../src/database/mongod.js';
import { User } from '../src/models/accounts.model.js';
import { defineModel } from '../src/models/define.model.js';
import { writeBackupFile } from '../src/database/backup-file.js';
import { restoreBackup, writeBackup } from '../src/database/backup.js';
import { pendingRestore, replaceCollections } from '../src/database/staged-restore.js';
import { clientOf, newAccount, newAdmin, newMember, PASSWORD } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { isUp, restoreUnder } from './support/restore.js';
import { commandWith } from './support/server-process.js';
import { startStandIn } from './support/stand-in.js';
import { throwawayFolder } from './support/throwaway.js';

const dataDir = throwawayFolder();
const { url, stop } = await startStandIn({ dataDir, mongoUri: undefined, dbName: undefined });
after(stop);

const { db } = mongoose.connection;
const { run } = commandWith({ DATA_DIR: dataDir });
let files = 0;
const newPath = () => join(dataDir, `${(files += 1)}.backup`);
const addSite = (admin, name) => admin.post('/locations', { name, lat: 1, lng: 1 });
const sitesOf = async (admin) => (await admin.get('/locations')).body.items.map(({ name }) => name).sort();
const collectionNames = async () => (await db.collections()).map(({ collectionName }) => collectionName).sort();

const restore = (path) => restoreUnder(url, path);

/** An admin whose backup holds the site "Before", and who has since added "Later". */
const backedUpAdmin = async () => {
  const [admin, path] = [await newAdmin(url), newPath()];
  await addSite(admin, 'Before');
  await writeBackup(path);
  await addSite(admin, 'Later');
  return { admin, path };
};

test('the commands save a private file, never overwrite one, and restore into a new folder', async (t) => {
  const [admin, path] = [await newAdmin(url), newPath()];
  await addSite(admin, 'Şişli 𝟙');
  assert.equal((await run('backup', path)).stdout, `Saved 1 workspace, 1 site and 0 tasks to ${path}\n`);
  assert.equal(statSync(path).mode & 0o777, 0o600);
  const saved = readFileSync(path);
  assert.equal((await run('backup', path)).stderr, `No backup was written to ${path}: it already exists.\n`);
  assert.deepEqual(readFileSync(path), saved);
  const { signingKey } = await db.collection('installation').findOne({ _id: 'installation' });
  assert.ok(!gunzipSync(saved).includes(signingKey));

  const elsewhere = commandWith({ DATA_DIR: throwawayFolder() });
  assert.equal(
    (await elsewhere.run('restore', path)).stdout,
    `Restored 1 workspace, 1 site and 0 tasks from ${path}\n`,
  );
  const server = await elsewhere.serve();
  t.after(() => server.stop());
  const { body } = await clientOf(server.url).post('/auth/sign-in', { email: admin.user.email, password: PASSWORD });
  assert.deepEqual(await sitesOf(clientOf(server.url, body.token)), ['Şişli 𝟙']);
});

test('a restore brings back the records and the indexes of every model, a new one included', async (t) => {
  const Gadget = defineModel('gadgets', { at: Date }, [[{ at: 1 }]]);
  await Gadget.createIndexes();
  t.after(() => mongoose.deleteModel('gadgets'));
  await Gadget.create({ at: new Date(0) });
  const snapshot = async () => {
    const all = {};
    for (const name of await collectionNames()) {
      const records = await db
        .collection(name)
        .find({}, { projection: { epoch: 0, doneUntil: 0 }, sort: '_id' })
        .toArray();
      const indexes = (await db.collection(name).indexes()).map(({ name, unique }) => `${name} ${unique}`).sort();
      all[name] = { records, indexes };
    }
    return all;
  };
  const [admin, path] = [await newAdmin(url), newPath()];
  const locationId = (await addSite(admin, 'Before')).body.id;
  const { id } = (await admin.post('/tasks', { title: 'Inspect', locationId, assigneeId: admin.user.id })).body;
  await admin.post(`/tasks/${id}/notes`, { text: 'Gate is locked' });
  const before = await snapshot();
  await writeBackup(path);
  await admin.delete(`/tasks/${id}`);
  await Gadget.deleteMany();
  await restore(path);
  assert.deepEqual(await snapshot(), before);
});

test('a restore wakes a held pull, devices start afresh, and pulls wait again although the counter fell', async () => {
  const { admin, path } = await backedUpAdmin();
  for (const name of ['C', 'D', 'E']) await addSite(admin, name);
  const { cursor } = (await admin.get('/sync')).body;
  const held = await holdPull(admin);
  await restore(path);
  // Woken in mid-swap it is told to try again. Left alone it would answer 200 with no news.
  const { status, body: woken } = await held.answer;
  assert.ok(status === 200 ? woken.reset : woken.error.code === 'restoring');

  const { body: afresh } = await admin.get(`/sync?cursor=${cursor}`);
  assert.deepEqual([afresh.reset, afresh.changes.locations.map(({ name }) => name)], [true, ['Before']]);
  const next = await holdPull(admin, () => admin.get(`/sync?cursor=${afresh.cursor}&wait=25`));
  await addSite(admin, 'After');
  assert.deepEqual(
    (await next.answer).body.changes.locations.map(({ name }) => name),
    ['After'],
  );
});

test('a restore lets in nobody who has left since, and no spent invite, but leaves each workspace an admin', async () => {
  const [admin, founder, path] = [await newAdmin(url), await newAdmin(url), newPath()];
  const [viewer, deputy, returner] = await Promise.all(
    ['viewer', 'admin', 'editor'].map((role) => newMember(admin, role)),
  );
  const invite = async () => (await admin.post('/invites', { role: 'editor' })).body.code;
  const [revoked, kept] = [await invite(), await invite()];
  await writeBackup(path);
  for (const { member } of [viewer, deputy, returner]) await admin.delete(`/members/${member.id}`);
  await returner.post('/workspaces/join', { code: await invite() });
  await admin.delete(`/invites/${revoked}`);
  await (await newMember(founder, 'admin')).delete(`/members/${founder.member.id}`);
  assert.equal((await founder.get('/locations')).status, 403);

  await restore(path);
  const statusesOf = (...people) => Promise.all(people.map(async (one) => (await one.get('/locations')).status));
  assert.deepEqual(await statusesOf(viewer, deputy, returner, admin, founder), [403, 403, 200, 200, 200]);
  const joinWith = async (code) => (await (await newAccount(url, 'Late')).post('/workspaces/join', { code })).status;
  assert.deepEqual([await joinWith(revoked), await joinWith(kept)], [400, 200]);
  await admin.patch(`/members/${viewer.member.id}`, { accessUntil: null });
  assert.deepEqual(await statusesOf(viewer), [200]);
});

test('under writes, a backup is one moment, and a restore answers only 201 or 503 and leaves no mixture', async () => {
  const [admin, path] = [await newAdmin(url), newPath()];
  const statuses = new Set();
  let isWriting = true;
  const write = async () => {
    while (isWriting) {
      statuses.add((await addSite(admin, 'Site')).status);
      await sleep(2);
    }
  };
  const writers = [write(), write(), write()];
  await eventually(() => statuses.size);
  await writeBackup(path);
  await restore(path);
  isWriting = false;
  await Promise.all(writers);

  assert.deepEqual([...statuses].sort(), [201, 503]);
  const {
    id: workspaceId,
    counter,
    liveLocations,
  } = await db.collection('workspaces').findOne({ id: admin.workspace.id });
  const numbers = (await db.collection('locations').find({ workspaceId }).toArray()).map(({ seq }) => seq);
  assert.deepEqual(
    [numbers.length, new Set(numbers).size, Math.max(...numbers)],
    [liveLocations, liveLocations, counter],
  );
});

test("a backup outlasts the private database's snapshot window, and names that setting of any other", async (t) => {
  const [admin, settings] = [await newAdmin(url), db.admin()];
  const setWindow = (seconds) => settings.command({ setParameter: 1, minSnapshotHistoryWindowInSeconds: seconds });
  let isWriting = true;
  const writing = (async () => {
    while (isWriting) await addSite(admin, 'Meanwhile');
  })();
  t.after(() => Promise.all([(isWriting = false), writing, setWindow(300)]));

  await setWindow(0);
  const failure = await eventually(() => writeBackup(newPath()).then(() => null, String));
  assert.match(failure, /longer than the database's minSnapshotHistoryWindowInSeconds/);
  assert.match((await run('backup', newPath())).stdout, /^Saved /);
  const left = await settings.command({ getParameter: 1, minSnapshotHistoryWindowInSeconds: 1 });
  assert.equal(left.minSnapshotHistoryWindowInSeconds, 300);
});

test('a cut, damaged, foreign or missing file changes nothing', async () => {
  const { admin, path } = await backedUpAdmin();
  const [good, names] = [readFileSync(path), await collectionNames()];
  const flipped = (at) => good.map((byte, index) => (index === at ? byte ^ 1 : byte));
  const newer = newPath();
  await writeBackupFile(newer, { format: 1 }, [['widgets', [mongoose.mongo.BSON.serialize({ _id: 1 })]]]);
  const bad = [
    ...[0, 30, good.length >> 1, good.length - 1].map((length) => good.subarray(0, length)),
    flipped(good.length >> 1),
    flipped(good.length - 6),
    gzipSync(gunzipSync(good).subarray(0, -3)),
    gzipSync('name,lat,lng\n'),
    'name,lat,lng\n',
    readFileSync(newer),
  ];
  for (const bytes of bad) {
    writeFileSync(path, bytes);
    await assert.rejects(restoreBackup(path), /^Error: Nothing was restored .* cut short, damaged or not a backup/);
  }
  await assert.rejects(restoreBackup(newPath()), /Nothing was restored .* there is no such file/);
  assert.deepEqual(await sitesOf(admin), ['Before', 'Later']);
  assert.deepEqual(await collectionNames(), names);
});

test('a restore that would fill the disk says how much room it needs, and only drops what a killed one left', async (t) => {
  const { admin, path } = await backedUpAdmin();
  const names = await collectionNames();
  await db.collection('staged.killed.tasks').insertOne({ id: 'stray' });
  t.mock.method(db, 'stats', async () => ({ fsTotalSize: 2 ** 30, fsUsedSize: 2 ** 30 - 400 * 2 ** 20 }));
  await assert.rejects(restoreBackup(path), /Nothing was restored: .* has 400 MB free, and this needs 50\d MB/);
  assert.deepEqual(await collectionNames(), names);
  assert.deepEqual(await sitesOf(admin), ['Before', 'Later']);
});

test('a backup that fails leaves no file', async () => {
  const path = newPath();
  const failing = (function* () {
    yield ['users', []];
    throw new Error('The connection closed.');
  })();
  await assert.rejects(writeBackupFile(path, { format: 1 }, failing), {
    message: `No backup was written to ${path}: The connection closed.`,
  });
  assert.equal(existsSync(path), false);
});

test('the server finishes a restore whose command is killed once it has committed', async () => {
  const { admin, path } = await backedUpAdmin();
  const restoring = run('restore', path);
  assert.ok(await eventually(pendingRestore));
  restoring.kill('SIGKILL');
  assert.equal((await restoring).status, 'SIGKILL');
  await eventually(async () => !(await pendingRestore()) && isUp(url));
  assert.deepEqual(await sitesOf(admin), ['Before']);
});

test('of two restores at once the later stands, and the other leaves nothing behind', async () => {
  const { admin, path } = await backedUpAdmin();
  const names = await collectionNames();
  const earlier = replaceCollections([User], async (staged) => {
    await staged('users').insertOne({ id: 'stray' });
    await restore(path);
  });
  await assert.rejects(earlier, /another restore/);
  assert.deepEqual(await sitesOf(admin), ['Before']);
  assert.deepEqual(await collectionNames(), names);
});

test("the server command resets an admin's password and ends their sessions", async () => {
  const admin = await newAdmin(url);
  const { email } = admin.user;
  const password = (await run('reset-password', email.toUpperCase())).stdout.trim().split(' ').at(-1);
  assert.equal((await admin.get('/me')).status, 401);
  assert.equal((await clientOf(url).post('/auth/sign-in', { email, password })).status, 200);
});
