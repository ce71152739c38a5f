const { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { devices } = require('@playwright/test');
const { expect, test: base } = require('./fixtures');

// A name that browsers do not trust as they do localhost. Chromium is told that it is this machine.
const LOCAL_NETWORK_NAME = 'depot.test';
const { userAgent: IPHONE } = devices['iPhone 15'];

const test = base.extend({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({
        ...launchOptions,
        args: ['--no-proxy-server', `--host-resolver-rules=MAP ${LOCAL_NETWORK_NAME} 127.0.0.1`],
      }),
    { scope: 'worker' },
  ],

  /** A server that a test may stop and start, with its own copy of the browser app in `webDir`. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const { forkStandIn } = await import('../backend/test/support/fork-stand-in.js');
      const folder = mkdtempSync(join(tmpdir(), 'field-service-'));
      const settings = {
        dataDir: join(folder, 'data'),
        webDir: join(folder, 'web'),
        dbName: `test-${crypto.randomUUID()}`,
      };
      cpSync('dist', settings.webDir, { recursive: true });
      let running = await forkStandIn(settings);
      const { url } = running;
      const whileStopped = async (work) => {
        await running.stop();
        await work().finally(
          async () => (running = await forkStandIn({ ...settings, port: Number(new URL(url).port) })),
        );
      };
      await provide({ url, folder, webDir: settings.webDir, whileStopped });
      await running.stop();
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

const giveTask = async (admin, assigneeId) => {
  const site = (await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 })).body;
  return (await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId })).body;
};

const untilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('a new user joins by a link, completes a task while the server is down, and it arrives with its true time', async ({
  admin,
  open,
  server,
  playwright,
  launchOptions,
  viewport,
}) => {
  const openBrowser = async () => {
    const options = { ...launchOptions, viewport };
    return open(null, {
      context: await playwright.chromium.launchPersistentContext(join(server.folder, 'profile'), options),
    });
  };
  const people = [{ name: 'Ann Lee', email: 'ann@example.com' }];
  const [{ code }] = (await admin.post('/invites/batch', { role: 'viewer', people })).body.items;

  let ann = await openBrowser();
  await ann.page.goto(`${server.url}/join/${code}`);
  await expect(ann.text('Join North Grid')).toBeVisible();
  await expect(ann.text('Your role: Viewer')).toBeVisible();
  await ann.fill({ Password: 'chosen just now' });
  await ann.tap('Join');
  await expect(ann.page).toHaveURL(`${server.url}/tasks`);
  const { userId } = (await admin.get('/members')).body.items.find(({ name }) => name === 'Ann Lee');
  const { id } = await giveTask(admin, userId);
  await expect(ann.text('Inspect')).toBeVisible();
  await untilStored(ann.page);
  await ann.tap('Inspect');
  await expect(ann.control('Start')).toBeVisible();
  await ann.context.close();

  let tappedBetween;
  await server.whileStopped(async () => {
    ann = await openBrowser();
    await expect(ann.text('Mill Lane').or(ann.control('Mill Lane, pending')).first()).toBeVisible();
    await ann.page.goto(`${server.url}/tasks/${id}`);
    await ann.tap('Start');
    const before = Date.now();
    await ann.tap('Complete');
    await expect(ann.control('Complete')).toBeHidden();
    tappedBetween = [before, Date.now()];
    await ann.context.close();
  });

  ann = await openBrowser();
  const stored = async () => (await admin.get(`/tasks/${id}`)).body;
  await expect.poll(async () => (await stored()).status).toBe('completed');
  // The server corrects for the device's clock, which it knows to within a round trip.
  const completedAt = Date.parse((await stored()).completedAt);
  expect(completedAt).toBeGreaterThan(tappedBetween[0] - 500);
  expect(completedAt).toBeLessThan(tappedBetween[1] + 500);

  const paths = await ann.page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(paths).toContain('/index.html');
  expect(paths.filter((path) => path.startsWith('/api'))).toEqual([]);
  const devTools = await ann.context.newCDPSession(ann.page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test('the sign-in form needs under 800 KB, and no member’s screen, map or whole font', async ({ open }) => {
  const { page, control } = await open(null, { serviceWorkers: 'block' });
  await expect(control('Sign in')).toBeVisible();
  const loaded = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntriesByType('resource').map(({ name, transferSize }) => ({ name, transferSize }));
  });
  expect(loaded.filter(({ name }) => /MembersApp|\.ttf$/.test(name))).toEqual([]);
  expect(loaded.reduce((sum, { transferSize }) => sum + transferSize, 0)).toBeLessThan(800_000);
  for (const { name } of loaded.filter((file) => file.name.endsWith('.js'))) {
    const script = await fetch(name);
    expect(script.headers.get('cache-control')).toMatch(/immutable/);
    // Expo puts whatever two lazy chunks share in a script that the page loads at once.
    expect((await script.text()).includes('leaflet-container'), `Leaflet is in ${name}`).toBe(false);
  }
  for (const path of ['/', '/service-worker.js']) {
    expect((await fetch(new URL(path, page.url()))).headers.get('cache-control')).toBe('no-cache');
  }
});

test('a link that is opened signed out goes on to its task, also after a reload', async ({ admin, open, server }) => {
  const link = `${server.url}/tasks/${(await giveTask(admin)).id}`;
  const { page, control, fill, tap } = await open();
  await page.goto(link);
  await expect(page).toHaveURL(`${server.url}/sign-in`);
  await page.reload();
  await fill({ 'E-mail': admin.user.email, Password: (await import('../backend/test/support/client.js')).PASSWORD });
  await tap('Sign in');
  await expect(control('Edit task')).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('a link that is opened with an ended session goes on to its task', async ({ admin, open, server }) => {
  const link = `${server.url}/tasks/${(await giveTask(admin)).id}`;
  const { page, control, fill, tap } = await open(admin);
  const { token } = await page.evaluate(() => JSON.parse(sessionStorage.getItem('account')));
  await page.goto(`${server.url}/delete-account.html`);
  const { clientOf, PASSWORD } = await import('../backend/test/support/client.js');
  expect((await clientOf(server.url, token).post('/auth/sign-out')).status).toBe(204);

  await page.goto(link);
  await fill({ 'E-mail': admin.user.email, Password: PASSWORD });
  await tap('Sign in');
  await expect(control('Edit task')).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('a pasted list of people outlives a reload', async ({ admin, open }) => {
  const { reload, tap, fill, control } = await open(admin);
  await tap('Settings tab', 'Team', 'Invite a list of people');
  await fill({ 'Names, one on each line': 'Ann Reid\nSam Roy' });
  await tap('Back', 'Close');
  await reload();
  await expect(control('Names, one on each line')).toHaveValue('Ann Reid\nSam Roy');
});

test('an invite that has run out is renewed with its name and role', async ({ admin, open, server }) => {
  const { body: old } = await admin.post('/invites', { role: 'editor', name: 'Ann Reid' });
  const { page, tap } = await open(admin);
  await page.clock.setSystemTime(Date.parse(old.expiresAt));
  await page.goto(`${server.url}/team`);
  await tap('Renew the invite for Ann Reid');
  await expect
    .poll(async () => (await admin.get('/invites?expired=true')).body.items)
    .toMatchObject([{ role: 'editor', name: 'Ann Reid', code: expect.not.stringContaining(old.code) }]);
});

test('an iPhone is shown how to install, and the installed app stays signed in and asks to keep its storage', async ({
  admin,
  open,
}) => {
  const safari = await open(admin, { userAgent: IPHONE, hasTouch: true });
  await safari.tap('Show me');
  await expect(safari.text('Choose Add to Home Screen.')).toBeVisible();
  await expect(safari.text(/Only the native phone app gives alerts/)).toBeVisible();

  const { context } = safari;
  await context.addInitScript(() => {
    const { matchMedia } = window;
    window.matchMedia = (query) => matchMedia(query.replace('standalone', 'browser'));
    navigator.storage.persist = () => (window.wasAskedToPersist = true);
  });
  const installed = await open(admin, { context });
  expect(await installed.page.evaluate(() => window.wasAskedToPersist)).toBe(true);
  await installed.page.close();
  const again = await open(null, { context });
  await expect(again.control('Settings tab')).toBeVisible();
  await expect(again.control('Show me')).toBeHidden();
});

test('over plain HTTP work is saved, the cache is kept, and a banner says what HTTPS would add', async ({
  admin,
  open,
  server,
}) => {
  const { id } = await giveTask(admin, admin.user.id);
  const { page, text, tap, fill, signIn } = await open();
  await page.goto(server.url.replace('127.0.0.1', LOCAL_NETWORK_NAME));
  await expect(text(/HTTPS would add your location/)).toBeVisible();
  await signIn(admin);
  await tap('Tasks tab', 'Inspect');
  await fill({ Note: 'Gate is stiff' });
  await tap('Add note');
  await expect
    .poll(async () => (await admin.get(`/tasks/${id}/notes`)).body.items)
    .toMatchObject([{ text: 'Gate is stiff' }]);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(text('Mill Lane')).toBeVisible();
});

test('after an upgrade the app offers to reload, but not over typed text, and leaves other tabs as they are', async ({
  admin,
  open,
  server,
}) => {
  const first = await open(admin);
  await untilStored(first.page);
  const second = await open(admin, { context: first.context });
  await second.tap('Settings tab', 'Edit profile');
  await second.fill({ Name: 'Half a na' });

  const file = join(server.webDir, 'index.html');
  writeFileSync(file, readFileSync(file, 'utf8').replace('<html', '<html data-version="next"'));
  await (await import('../scripts/browser-app/service-worker.mjs')).writeServiceWorker(server.webDir);
  await second.page.evaluate(() => window.dispatchEvent(new Event('online')));

  await second.tap('Reload');
  await expect(second.text('Save or discard what you have entered, then reload.')).toBeVisible();
  await first.page.reload();
  await expect(first.page.locator('html')).not.toHaveAttribute('data-version');
  await first.tap('Reload');
  await expect(first.page.locator('html')).toHaveAttribute('data-version', 'next');
  await expect(first.control('Settings tab')).toBeVisible();
  await expect(first.control('Reload')).toBeHidden();
  await expect(second.control('Name')).toHaveValue('Half a na');
});
