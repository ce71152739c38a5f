const { expect, test } = require('./fixtures');

const MINUTE_MS = 60_000;
const northOfDepot = (metres) => ({ latitude: 53 + metres / 111_195, longitude: -2 });
const AT_DEPOT = { permissions: ['geolocation'], geolocation: northOfDepot(0) };

/** Adds a site at each of these kilometres north of the depot. */
const addSites = async (admin, kilometres) => {
  const sites = [];
  for (const km of kilometres) {
    const { latitude: lat, longitude: lng } = northOfDepot(km * 1000);
    sites.push((await admin.post('/locations', { name: `Mast ${km}`, lat, lng })).body);
  }
  return sites;
};

const addTask = async (admin, fields) => {
  const [site] = await addSites(admin, [1]);
  await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id, ...fields });
};

const planRoute = async (admin, { tap }, kilometres) => {
  await tap('Route tab');
  for (const { name } of await addSites(admin, kilometres)) await tap('Add stop', name);
};

const listed = (admin, path) => expect.poll(async () => (await admin.get(path)).body.items);

test('acceptance check 6: optimise a route', async ({ admin, open }) => {
  const user = await open(admin, AT_DEPOT);
  await planRoute(admin, user, [40, 11, 53, 20, 31]);
  await expect(user.text('approx. 155 km')).toBeVisible();
  await user.tap('Optimise');
  await expect(user.page.getByLabel(/^Stop \d+:/)).toHaveText([/11$/, /20$/, /31$/, /40$/, /53$/]);
  await expect(user.text('approx. 53.0 km')).toBeVisible();
});

test('acceptance check 7: split long routes', async ({ admin, browser, open }) => {
  const context = await browser.newContext();
  // The links are noted instead of followed.
  await context.addInitScript(() => {
    window.open = (link) => sessionStorage.setItem('opened', link);
  });
  const user = await open(admin, { context });
  const opened = async (name) =>
    new URL(await user.page.evaluate(() => sessionStorage.getItem('opened'))).searchParams.get(name);
  await planRoute(
    admin,
    user,
    Array.from({ length: 12 }, (_, index) => index + 1),
  );
  await user.tap('Start in Google Maps');
  await expect(user.control('Next segment')).toBeVisible();
  expect((await opened('waypoints')).split('|')).toHaveLength(9);
  const firstEnd = await opened('destination');
  await user.reload();
  await user.tap('Route tab', 'Next segment');
  expect(await opened('origin')).toBe(firstEnd);
});

test('acceptance check 8: proximity alert', async ({ admin, open }) => {
  const viewer = await admin.invite('viewer');
  await addTask(admin, { assigneeId: viewer.user.id });
  const { page, context, control, tap, text } = await open(viewer, AT_DEPOT);
  const alert = control('Near Mast 1: 1 open task');
  // The task's distance says when the app has the new position. The pause gives a wrong alert time to show.
  const stayAway = async (metres) => {
    await context.setGeolocation(northOfDepot(1000 - metres));
    await expect(text(new RegExp(`^${metres} m$`))).toBeVisible();
    await page.waitForTimeout(1500);
  };
  await tap('Tasks tab');
  await stayAway(220);
  expect(await alert.count()).toBe(0);
  await context.setGeolocation(northOfDepot(820));
  await alert.click();
  await expect(page.getByRole('heading', { name: 'Mast 1' })).toBeVisible();
  await tap('Back');
  await stayAway(900);
  await page.clock.setSystemTime(Date.now() + 100 * MINUTE_MS);
  await page.reload();
  await tap('Tasks tab');
  await stayAway(10);
  expect(await alert.count()).toBe(0);
  await stayAway(900);
  await page.clock.setSystemTime(Date.now() + 125 * MINUTE_MS);
  await context.setGeolocation(northOfDepot(1000));
  await expect(alert).toBeVisible();
});

test('acceptance check 12: denied location permission', async ({ admin, open }) => {
  const user = await open(admin);
  await user.context.grantPermissions([]);
  await planRoute(admin, user, [1]);
  await user.tap('Stop 1: Mast 1', 'Log visit', 'Save visit');
  await expect(user.text('Visit saved as unverified.')).toBeVisible();
  await listed(admin, '/visits').toMatchObject([{ verified: false, lat: null, distanceM: null }]);
  await user.tap('Back', 'Map tab');
  await expect(user.text(/proximity alerts are off/)).toBeVisible();
});

test('a visit and a shared position come from the browser', async ({ admin, open }) => {
  const user = await open(admin, AT_DEPOT);
  await planRoute(admin, user, [1]);
  await user.tap('Stop 1: Mast 1', 'Log visit');
  await expect(user.text(/1.0 km from this site, more than 500 m/)).toBeVisible();
  await user.tap('Save visit');
  await listed(admin, '/visits').toMatchObject([{ verified: true, distanceM: 1000 }]);
  await user.tap('Back', 'Settings tab', 'Share my position');
  await listed(admin, '/positions').toMatchObject([{ lat: 53 }]);
  await user.context.setGeolocation(northOfDepot(150));
  await listed(admin, '/positions').toMatchObject([{ lat: northOfDepot(150).latitude }]);
  await user.tap('Sign out');
  await listed(admin, '/positions').toEqual([]);
});

test('a reminder shows once while the page is open, and opens its task', async ({ admin, open }) => {
  const { page, text } = await open(admin);
  // A reminder that comes with the first sync counts as an old one.
  await text('No sites yet').waitFor();
  const pushed = page.waitForResponse(async (response) =>
    /"type":"reminder"/.test(await response.text().catch(() => '')),
  );
  await addTask(admin, { dueAt: new Date(Date.now() + 15 * MINUTE_MS + 4000).toISOString(), reminderOffsetMin: 15 });
  const reminder = page.getByLabel(/^Reminder: Inspect · Due /);
  await reminder.click();
  await expect(page.getByRole('heading', { name: 'Inspect' })).toBeVisible();
  await pushed;
  await page.waitForTimeout(2000);
  expect(await reminder.count()).toBe(0);
});

test('the page about deleting an account needs no sign-in, and leads to it', async ({ open, server }) => {
  const { page, control } = await open();
  await page.goto(`${server.url}/delete-account.html`);
  await page.getByRole('link', { name: 'Sign in' }).click();
  await expect(control('E-mail')).toBeVisible();
});
