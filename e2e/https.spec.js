const { spawnSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');
const { join, resolve } = require('node:path');
const { startCaddy } = require('./caddy');
const { expect, test: base } = require('./fixtures');

const test = base.extend({
  settings: [{ TRUST_PROXY: '1' }, { scope: 'worker' }],
  caddy: [
    async ({ server }, provide) => {
      const caddy = await startCaddy(server.url);
      await provide(caddy);
      await caddy.stop();
    },
    { scope: 'worker' },
  ],
});

const lacks = (program) => Boolean(spawnSync(program, ['--version']).error);
test.skip(!process.env.CI && ['caddy', 'systemd-analyze'].some(lacks), 'Needs Caddy and systemd, on Linux.');

const importOfBytes = (size) => {
  const rowCount = 5000;
  const start = (index) => `Site ${String(index).padStart(4, '0')},${(50 + index / 1000).toFixed(3)},-2,`;
  const rows = Array.from({ length: rowCount }, (_, index) => start(index).padEnd(size / rowCount - 2, 'n'));
  return { rowCount, file: Buffer.from(['name,lat,lng,notes', ...rows].join('\n').padEnd(size, '\n')) };
};

test('a sync request is held to its end, or until a change, and a 20 MB import gets through', async ({
  admin,
  caddy,
  server,
}) => {
  const hold = async ({ get, token }) => {
    let page = { cursor: '', more: true };
    while (page.more) page = (await get(`/sync?cursor=${page.cursor}`)).body;
    return { answer: caddy.call('GET', `/sync?cursor=${page.cursor}&wait=25`, { token }) };
  };
  const { newAdmin } = await import('../backend/test/support/client.js');
  const [idle, woken] = [await hold(await newAdmin(server.url)), await hold(admin)];
  await admin.post('/regions', { name: 'North' });
  expect((await woken.answer).body.changes.regions).toMatchObject([{ name: 'North' }]);
  expect(await Promise.race([idle.answer, 'still held'])).toBe('still held');

  const { rowCount, file } = importOfBytes(20 * 1024 * 1024);
  const imported = await caddy.call('POST', '/imports/locations', { token: admin.token, body: file });
  expect(imported.body).toMatchObject({ created: rowCount });
  expect(await idle.answer).toMatchObject({ status: 200, body: { more: false } });
});

test('rate limits go by the caller’s own address, whatever the caller claims', async ({ admin, caddy }) => {
  const body = { email: admin.user.email, password: 'not the password' };
  const guessFrom = async (from, headers) =>
    (await caddy.call('POST', '/auth/sign-in', { body, from, headers })).status;
  for (let tries = 0; tries < 10; tries += 1) expect(await guessFrom('127.0.0.2')).toBe(401);
  expect(await guessFrom('127.0.0.2')).toBe(429);
  expect(await guessFrom('127.0.0.2', { 'X-Forwarded-For': '127.0.0.3' })).toBe(429);
  expect(await guessFrom('127.0.0.3')).toBe(401);
});

test('the service worker stores the app, which then opens with no signal', async ({
  caddy,
  playwright,
  launchOptions,
}) => {
  const args = [`--ignore-certificate-errors-spki-list=${caddy.keyDigest}`];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const page = await browser.newPage();
  await page.goto(caddy.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  expect((await page.goto(`${caddy.url}/register`)).fromServiceWorker()).toBe(true);
  await expect(page.getByLabel('Register')).toBeVisible();
  await browser.close();
});

test('systemd accepts the manual’s unit', ({ server }) => {
  const [, unit] = /```ini\n([^`]+)```/.exec(readFileSync('docs/server.md', 'utf8'));
  const file = join(server.dataDir, 'field-service.service');
  writeFileSync(file, unit.replace('/usr/local/bin/field-service-tracking', resolve('backend/cli.js')));
  expect(spawnSync('systemd-analyze', ['verify', file], { encoding: 'utf8' })).toMatchObject({ status: 0, stderr: '' });
});
