import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import mongoose from 'mongoose';
import { CLIENT_NAME } from '../src/database/connection.js';
import { mongodIdIn } from '../src/database/data-folder.js';
import { eventually } from '../src/database/mongod.js';
import { reachPrivateDatabase } from '../src/database/private-database.js';
import { clientOf, newAdmin } from './support/client.js';
import { commandWith } from './support/server-process.js';
import { throwawayFolder } from './support/throwaway.js';

const addRegion = (admin, name) => admin.post('/regions', { name });
const regionsOf = async (admin) => (await admin.get('/regions')).body.items.map(({ name }) => name).sort();
const untilUp = (admin) => eventually(async () => (await admin.get('/me')).status === 200);

const serverWithRegion = async (t) => {
  const dataDir = throwawayFolder();
  const serve = async () => {
    const started = await commandWith({ DATA_DIR: dataDir }).serve();
    t.after(() => started.stop());
    return started;
  };
  const server = await serve();
  const admin = await newAdmin(server.url);
  await addRegion(admin, 'North');
  return { dataDir, serve, server, admin };
};

describe('outages', { concurrency: 2 }, () => {
  test('while the database is silent, waiting and new requests get 503, and then service returns', async (t) => {
    const { dataDir, admin } = await serverWithRegion(t);
    const { cursor } = (await admin.get('/sync')).body;
    const held = admin.get(`/sync?cursor=${cursor}&wait=25`);
    process.kill(mongodIdIn(dataDir), 'SIGSTOP');
    const answers = await Promise.all([held, admin.get('/regions')])
      .then(async (waiting) => [...waiting, await addRegion(admin, 'Never'), await admin.get('/health')])
      .finally(() => process.kill(mongodIdIn(dataDir), 'SIGCONT'));
    for (const { status, body } of answers) assert.deepEqual([status, body.error.code], [503, 'unavailable']);
    await untilUp(admin);
    assert.deepEqual(await regionsOf(admin), ['North']);
  });

  test('a transaction that another process abandoned is ended, so that the workspace takes writes again', async (t) => {
    const { dataDir, admin } = await serverWithRegion(t);
    const { uri } = await reachPrivateDatabase(dataDir);
    const other = new mongoose.mongo.MongoClient(uri, { appName: CLIENT_NAME });
    try {
      const session = other.startSession();
      session.startTransaction();
      await other
        .db()
        .collection('workspaces')
        .updateOne({}, { $inc: { turn: 1 } }, { session });
      assert.equal((await addRegion(admin, 'South')).status, 201);
      // Not MongoDB's own limit, which would count here.
      const { metrics } = await other.db('admin').command({ serverStatus: 1 });
      assert.deepEqual(
        [metrics.commands.killSessions.total, metrics.abortExpiredTransactions.successfulKills ?? 0],
        [1, 0],
      );
    } finally {
      await other.close();
    }
  });

  test('a private database that is killed is started again, and stops with the server', async (t) => {
    const { dataDir, server, admin } = await serverWithRegion(t);
    process.kill(mongodIdIn(dataDir), 'SIGKILL');
    await untilUp(admin);
    assert.equal((await addRegion(admin, 'South')).status, 201);
    assert.deepEqual(await regionsOf(admin), ['North', 'South']);
    assert.equal(await server.stop(), 0);
    assert.equal(mongodIdIn(dataDir), undefined);
  });

  test("a server starts after one that was killed, and when its database's port has been taken", async (t) => {
    const { dataDir, serve, server, admin } = await serverWithRegion(t);
    await server.stop('SIGKILL');
    await (await serve()).stop();
    const holder = createServer().listen(Number(readFileSync(join(dataDir, 'db.port'), 'utf8')), '127.0.0.1');
    t.after(() => holder.close());
    await once(holder, 'listening');
    assert.deepEqual(await regionsOf(clientOf((await serve()).url, admin.token)), ['North']);
  });
});
