import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DECLARATIONS, FORMAT, KINDS } from '@field-service/rules';
import mongoose from 'mongoose';
import { restoreBackup } from '../src/database/backup.js';
import { STEP_NAMES } from '../src/database/upgrades.js';
import { clientOf, PASSWORD } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';
import { FORMAT_1, loadFormat1, readFixture } from './support/format-1.js';
import { restoreUnder } from './support/restore.js';
import { startStandIn } from './support/stand-in.js';
import { newDatabase, withDatabase } from './support/test-database.js';
import { throwawayFolder } from './support/throwaway.js';

const database = await newDatabase();
after(database.stop);

let databases = 0;
const emptySettings = () => ({ ...database.settings, dbName: `${database.settings.dbName}-${(databases += 1)}` });
const installationOf = (settings, update) =>
  withDatabase(settings, (db) =>
    db.collection('installation').findOneAndUpdate({ _id: 'installation' }, { $set: update }),
  );

const withServer = async (settings, work) => {
  const server = await startStandIn(settings);
  await work(server.url).finally(server.stop);
};

const onlyFieldsOf = (before, now) => Object.fromEntries(Object.keys(before).map((field) => [field, now?.[field]]));

// Where a route was saved from is its saver's own business.
const asSharedNow = (route, reader) => {
  const { startLat, startLng, totalKm, ...rest } = route;
  return route.createdBy === reader.id ? route : rest;
};

/** Each member gets all that the released server gave them, and the feed has the fields that have been added since. */
const assertWhole = async (url) => {
  for (const { email, lists } of Object.values(readFixture('answers.json.gz'))) {
    const { token, user } = (await clientOf(url).post('/auth/sign-in', { email, password: PASSWORD })).body;
    const { get } = clientOf(url, token);
    for (const [path, released] of Object.entries(lists)) {
      const before = path === '/routes' ? released.map((route) => asSharedNow(route, user)) : released;
      const { items } = (await get(path)).body;
      assert.deepEqual(
        items.map((item, index) => onlyFieldsOf(before[index], item)),
        before,
        path,
      );
    }
    const { changes } = (await get('/sync')).body;
    const openIds = (tasks) =>
      tasks
        .filter(({ completedAt }) => !completedAt)
        .map(({ id }) => id)
        .sort();
    assert.deepEqual(openIds(changes.tasks), openIds(lists['/tasks']));
    for (const { id } of changes.tasks) {
      const texts = (notes) => notes.filter(({ taskId }) => taskId === id).map(({ text }) => text);
      assert.deepEqual(texts(changes.notes), texts(lists[`/tasks/${id}/notes`]));
    }
    assert.ok(changes.notes.every(({ taskId }) => changes.tasks.some(({ id }) => id === taskId)));
    for (const kind of KINDS) {
      const { sentToAll, defaults } = DECLARATIONS[kind];
      const lacking = (record) => sentToAll.filter((field) => field in defaults && !(field in record));
      assert.deepEqual(changes[kind].flatMap(lacking), [], kind);
    }
  }
};

test('a format 1 database opens whole, upgraded once though two servers start together', async () => {
  const settings = emptySettings();
  await loadFormat1(settings);
  const servers = await Promise.all([forkStandIn(settings), forkStandIn(settings)]);
  try {
    for (const { url } of servers) await assertWhole(url);
    const { format, upgrades, lease } = await installationOf(settings, {});
    assert.deepEqual([format, upgrades, lease], [FORMAT, STEP_NAMES, undefined]);
  } finally {
    await Promise.all(servers.map(({ stop }) => stop()));
  }
});

test('an upgrade waits for the lease of one that was killed, and says what it is doing', async (t) => {
  const settings = emptySettings();
  await loadFormat1(settings);
  const until = new Date(Date.now() + 3_600_000);
  await installationOf(settings, { format: FORMAT, upgrades: [], lease: { holder: 'killed', until } });
  const lines = [];
  t.mock.method(console, 'log', (line) => {
    if (lines.push(line) === 1) installationOf(settings, { 'lease.until': new Date(0) });
  });
  await withServer(settings, assertWhole);
  assert.match(lines[0], /^Waiting for the process/);
  assert.equal(lines.filter((line) => line.startsWith('Upgrading the data, step')).length, STEP_NAMES.length);
});

test('a format 1 backup opens whole, and one from a newer release is refused', (t) => {
  t.mock.method(console, 'log', () => {});
  return withServer(emptySettings(), async (url) => {
    await restoreUnder(url, `${FORMAT_1}/backup.gz`);
    const newer = join(throwawayFolder(), 'newer');
    writeFileSync(
      newer,
      gzipSync(mongoose.mongo.BSON.serialize({ backup: 'field-service-tracking', format: FORMAT + 1 })),
    );
    await assert.rejects(restoreBackup(newer), /made by a newer release/);
    await assertWhole(url);
  });
});

test('a database from a newer release is refused, and left untouched', async () => {
  const settings = emptySettings();
  await withDatabase(settings, (db) =>
    db.collection('installation').insertOne({ _id: 'installation', format: FORMAT + 1 }),
  );
  await assert.rejects(startStandIn(settings), /written by a newer release/);
  const collections = await withDatabase(settings, (db) => db.listCollections().toArray());
  assert.deepEqual(
    collections.map(({ name }) => name),
    ['installation'],
  );
});
