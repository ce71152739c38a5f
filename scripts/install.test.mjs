import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { clientOf, newAdmin, newMember } from '../backend/test/support/client.js';
import { commandWith } from '../backend/test/support/server-process.js';

// Installs the package outside the checkout and uses it. The git address gives the last commit, not the working tree.
const NAME = 'field-service-tracking';
const folder = mkdtempSync(join(tmpdir(), 'field-service-install-'));
after(() => rmSync(folder, { recursive: true }));

// As from a user's shell: what `npm run` exports would steer these installs.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(command|config_local_prefix)|NODE_TEST)/.test(name)),
);
const npm = (cwd, ...words) =>
  promisify(execFile)('npm', [...words, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd,
    env,
    maxBuffer: Infinity,
  });

const assertServesTheApp = async (url) => {
  const page = await (await fetch(url)).text();
  const [, script] = [...page.matchAll(/<script src="([^"]+)"/g)].at(-1);
  assert.match(await (await fetch(new URL(script, url))).text(), /Create workspace/);
  // One file left out of the package would stop the whole app from being stored for use with no signal.
  const stored = [...(await (await fetch(`${url}/service-worker.js`)).text()).matchAll(/url:"([^"]+)"/g)];
  assert.ok(stored.length > 10);
  for (const [, path] of stored) assert.equal((await fetch(`${url}/${path}`, { method: 'HEAD' })).status, 200, path);
};

// Also calls on each worker and bundled data file: hashing, the importer, the gazetteer and both exports.
const doTheMainJob = async (url) => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  assert.equal(
    (await admin.post('/imports/locations', Buffer.from('name,lat,lng\nAlpha,52.5,-1.9\n'))).body.created,
    1,
  );
  assert.match((await admin.get('/geocode?q=Birmingham, UK')).body.results[0].label, /^Birmingham/);
  const [site] = (await viewer.get('/locations')).body.items;
  const task = (await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: viewer.user.id })).body;
  for (const status of ['active', 'completed']) {
    assert.equal((await viewer.post(`/tasks/${task.id}/status`, { status })).body.status, status);
  }
  assert.equal((await viewer.delete(`/locations/${site.id}`)).status, 403);
  const [from, to] = [-1, 1].map((days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10));
  for (const format of ['xlsx', 'pdf']) {
    assert.equal((await admin.get(`/exports/${format}?from=${from}&to=${to}`)).headers.get('x-row-count'), '1');
  }
  return { email: admin.user.email, site };
};

const installAndUse = async (t, name, source) => {
  const home = join(folder, name);
  mkdirSync(home);
  await npm(home, 'install', '--global', '--prefix', home, source);
  assert.equal(existsSync(join(home, 'lib/node_modules', NAME, 'node_modules/react-native')), false);

  const { run, serve } = commandWith({ DATA_DIR: 'data' }, { program: [join(home, 'bin', NAME)], cwd: home });
  assert.match((await run('--help')).stdout, /^Usage: field-service-tracking/);
  const server = await serve();
  t.after(() => server.stop());
  await assertServesTheApp(server.url);
  const { email, site } = await doTheMainJob(server.url);

  assert.match((await run('backup')).stdout, /^Saved 1 workspace, 1 site and 1 task/);
  const backup = readdirSync(home).find((file) => file.endsWith('.backup'));
  assert.match((await run('restore', backup)).stdout, /^Restored 1 workspace/);
  const password = (await run('reset-password', email)).stdout.trim().split(' ').at(-1);
  const { token } = (await clientOf(server.url).post('/auth/sign-in', { email, password })).body;
  assert.deepEqual((await clientOf(server.url, token).get('/locations')).body.items, [site]);
  assert.equal(await server.stop(), 0);
};

describe('the installed command serves the app, runs the main job and maintains its data', { concurrency: 2 }, () => {
  test('from a tarball', async (t) => {
    await npm('.', 'pack', '--pack-destination', folder);
    const tarball = join(
      folder,
      readdirSync(folder).find((file) => file.endsWith('.tgz')),
    );
    assert.ok(statSync(tarball).size < 70e6, 'The tarball is under 70 MB.');
    await installAndUse(t, 'packed', tarball);
  });

  test('from a git address', (t) => installAndUse(t, 'cloned', `git+${pathToFileURL('.')}`));
});
