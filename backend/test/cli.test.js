import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { clientOf, newAdmin } from './support/client.js';
import { startStandIn } from './support/stand-in.js';
import { throwawayFolder } from './support/throwaway.js';

const dataDir = throwawayFolder();
const { url, stop } = await startStandIn({ dataDir, mongoUri: undefined, dbName: undefined });
after(stop);

const env = { ...process.env, DATA_DIR: dataDir, MONGODB_URI: undefined };
const cli = (...args) => promisify(execFile)(process.execPath, ['backend/cli.js', ...args], { env });

test('a restore brings the backup back and resets devices, and a cut file changes nothing', async () => {
  const admin = await newAdmin(url);
  const names = async () => (await admin.get('/locations')).body.items.map(({ name }) => name).sort();
  const [file, cut] = [join(dataDir, 'backup.gz'), join(dataDir, 'cut.gz')];
  await admin.post('/locations', { name: 'Before', lat: 1, lng: 1 });
  await cli('backup', file);
  await admin.post('/locations', { name: 'Later', lat: 2, lng: 2 });
  const { cursor } = (await admin.get('/sync')).body;

  writeFileSync(cut, readFileSync(file).subarray(0, -20));
  await assert.rejects(cli('restore', cut), /unexpected end of file/);
  assert.deepEqual(await names(), ['Before', 'Later']);

  await cli('restore', file);
  assert.deepEqual(await names(), ['Before']);
  assert.equal((await admin.get(`/sync?cursor=${cursor}`)).body.reset, true);
});

test("the server command resets an admin's password and ends their sessions", async () => {
  const admin = await newAdmin(url);
  const { email } = admin.user;
  const password = (await cli('reset-password', email.toUpperCase())).stdout.trim().split(' ').at(-1);
  assert.equal((await admin.get('/me')).status, 401);
  assert.equal((await clientOf(url).post('/auth/sign-in', { email, password })).status, 200);
});
