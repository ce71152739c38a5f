import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import express from 'express';
import { answerFailure } from '../src/middleware/errors.middleware.js';
import { heavyWorkQueue } from '../src/middleware/heavy-work.middleware.js';
import { User } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
import { createFairQueue } from '../src/services/load/fair-queue.js';
import { commit } from '../src/services/writes/commit.js';
import { pullPages } from './support/aged-workspace.js';
import { clientOf, newAdmin, newMember } from './support/client.js';
import { startTwoServers } from './support/two-servers.js';

const urls = await startTwoServers({ proxyHops: 1 });

test('a free place goes to the owner served longest ago, and one who leaves or would wait too long gets none', async () => {
  const takeTurn = createFairQueue({ atOnce: 1, atOnceEach: 1, waiting: 4, waitingEach: 2 });
  const [endFirst, leaving, served] = [await takeTurn('busy'), new AbortController(), []];
  const work = async (owner, signal) => {
    const endTurn = await takeTurn(owner, signal);
    served.push(owner);
    endTurn();
  };
  const waiting = [work('busy'), work('busy')];
  await assert.rejects(work('busy'), { code: 'busy' });
  waiting.push(assert.rejects(work('gone', leaving.signal), { name: 'AbortError' }), work('quiet'));
  await assert.rejects(work('late'), { code: 'busy' });
  leaving.abort();
  endFirst();
  await Promise.all(waiting);
  assert.deepEqual(served, ['quiet', 'busy', 'busy']);
});

test('heavy work past its queue gets 429 with Retry-After, and stops when its caller leaves', async (t) => {
  const app = express();
  const signIn = (req, res, next) => {
    req.member = req.params;
    next();
  };
  const work = async (req, res, signal) => {
    if (!req.query.endless) return res.end();
    app.emit('started');
    await once(signal, 'abort');
    app.emit('stopped');
    signal.throwIfAborted();
  };
  app.get('/:workspaceId', signIn, heavyWorkQueue({ waitingEach: 0 })(work)).use(answerFailure);
  const server = app.listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const get = (path, signal) => fetch(`http://127.0.0.1:${server.address().port}${path}`, { signal });

  const leaving = new AbortController();
  const abandoned = assert.rejects(get('/north?endless=true', leaving.signal));
  await once(app, 'started');
  const refused = await get('/north');
  assert.deepEqual([refused.status, refused.headers.get('retry-after'), (await get('/south')).status], [429, '5', 200]);
  leaving.abort();
  await Promise.all([once(app, 'stopped'), abandoned]);
  assert.equal((await get('/north')).status, 200);
});

test('a member’s large uploads are capped, and hold up neither a colleague’s nor their own small ones', async () => {
  const admin = await newAdmin(urls[0]);
  const editor = await newMember(admin, 'editor');
  const headers = {
    Authorization: `Bearer ${editor.token}`,
    'Content-Type': 'application/json',
    'Content-Length': 1e6,
  };
  const uploads = Array.from({ length: 18 }, () => request(`${urls[0]}/api/sync`, { method: 'POST', headers }));
  uploads.forEach((upload) => upload.on('error', () => {}).write('{'));
  const [response] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
  assert.equal(response.statusCode, 429);
  const large = (name) => ({ name, padding: 'x'.repeat(100_000), lat: 1, lng: 1 });
  assert.equal((await admin.post('/locations', large('North'))).status, 201);
  assert.equal((await editor.post('/locations', { name: 'South', lat: 1, lng: 1 })).status, 201);
  uploads.forEach((upload) => upload.destroy());
});

test('a member has 32 requests in flight and 250 waiting, which hold up no colleague and are all served', async () => {
  const admin = await newAdmin(urls[0]);
  const editor = await newMember(admin, 'editor');
  const [{ cursor }] = await pullPages(editor);
  const held = Array.from({ length: 32 + 250 + 1 }, () => editor.get(`/sync?cursor=${cursor}&wait=25`));
  assert.equal((await Promise.race(held)).body.error?.code, 'busy');
  assert.equal((await admin.post('/locations', { name: 'North', lat: 1, lng: 1 })).status, 201);
  const statuses = (await Promise.all(held)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(32 + 250).fill(200), 429]);
});

test('of 400 wrong guesses at once from one address, 200 are checked', async () => {
  const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': '127.0.0.9' };
  const guess = async (_, index) => {
    const body = JSON.stringify({ email: `guess${index}@example.com`, password: 'wrong' });
    return (await fetch(`${urls[index % 2]}/api/auth/sign-in`, { method: 'POST', headers, body })).status;
  };
  const statuses = await Promise.all(Array.from({ length: 400 }, guess));
  assert.deepEqual(statuses.sort(), [...Array(200).fill(401), ...Array(200).fill(429)]);
});

test('a process that last wrote alone still sees what another has written since', async () => {
  const admin = await newAdmin(urls[0]);
  const editor = await newMember(admin, 'editor');
  const elsewhere = clientOf(urls[1], admin.token);
  const [{ cursor }] = await pullPages(admin);
  const addSite = async (client, code) =>
    (await client.post('/locations', { name: code, code, lat: 1, lng: 1 })).status;
  for (let round = 0; round < 5; round += 1) {
    for (const client of [admin, elsewhere]) {
      for (const part of 'ab') assert.equal(await addSite(client, `${round}${part} ${client.url.slice(-5)}`), 201);
    }
    const statuses = await Promise.all([admin, elsewhere].map((client) => addSite(client, `both ${round}`)));
    assert.deepEqual(statuses.sort(), [201, 409]);
  }
  assert.equal((await pullPages(admin, cursor))[0].changes.locations.length, 25);

  for (const code of ['first', 'second']) await addSite(editor, code);
  await elsewhere.delete(`/members/${editor.member.id}`);
  const [{ id: locationId }] = (await admin.get('/locations')).body.items;
  assert.equal((await admin.post('/tasks', { title: 'Inspect', locationId, assigneeId: editor.user.id })).status, 400);
});

test('a site that a process has read is read again once any process has changed it', async () => {
  const admin = await newAdmin(urls[0]);
  for (const remover of [admin, clientOf(urls[1], admin.token)]) {
    const { body: site } = await admin.post('/locations', { name: 'North', lat: 1, lng: 1 });
    const logVisit = () => admin.post('/visits', { locationId: site.id, outcome: 'done' });
    for (let count = 0; count < 3; count += 1) assert.equal((await logVisit()).status, 201);
    await remover.delete(`/locations/${site.id}`);
    const { body } = await admin.post('/tasks', { title: 'Inspect', locationId: site.id });
    assert.equal(body.error?.code, 'location_deleted');
  }
});

test('a read before the lock waits for the process’s last write, which a new primary may not yet show', async (t) => {
  const { workspace } = await newAdmin(urls[0]);
  const reads = t.mock.method(RECORDS.tasks.collection, 'find');
  const earlier = await commit(workspace.id, ({ session }) => session.operationTime);
  await commit(workspace.id, (tx) => tx.find('tasks', { id: 'any' }), { usesSession: false });
  const [, { session }] = reads.mock.calls.find((call) => call.arguments[0]?.id === 'any').arguments;
  assert.ok(session.operationTime.greaterThan(earlier));
});

test('a transaction whose last write meets a passing conflict is run again', async () => {
  const { user, workspace } = await newAdmin(urls[0]);
  const filter = { id: user.id };
  let runs = 0;
  await commit(workspace.id, async (tx) => {
    runs += 1;
    if (runs === 1) await User.updateOne(filter, { name: 'Meanwhile' });
    tx.write(User, 'updateOne', { filter, update: { $set: { name: 'Committed' } } });
  });
  assert.deepEqual([runs, (await User.findOne(filter)).name], [2, 'Committed']);
});
