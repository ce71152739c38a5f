const { default: AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./fixtures');

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const TARGET = 44;

/** What is wrong with the page as it stands: serious findings of axe, and targets too small for a thumb. */
const faultsOf = async (page, target) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  const controls = page.locator('button, input, textarea, [role=checkbox], [role=radio], [role=switch]');
  const small = await controls
    .filter({ visible: true })
    .evaluateAll(
      (elements, least) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ ariaLabel }) => `too small: ${ariaLabel}`),
      target,
    );
  return [...serious, ...small];
};

/** Each stop is the labels to tap, then text that shows once the screen has loaded. */
const tour = async ({ page, tap, text }, stops, target = TARGET) => {
  for (const stop of stops) {
    await tap(...stop.slice(0, -1));
    await text(stop.at(-1)).waitFor();
    expect.soft(await faultsOf(page, target), stop.join(' > ')).toEqual([]);
  }
};

test('the screens before a workspace have no serious faults of access', async ({ open }) => {
  const user = await open(null, SMALL_PHONE);
  await tour(user, [
    ['Sign in', 'E-mail is required.'],
    ['Forgot your password?', 'Reset code'],
    ['Back', 'Create an account', 'Phone (optional)'],
  ]);
  await user.fill({ Name: 'New starter', 'E-mail': 'starter@example.com', Password: 'correct horse battery' });
  await tour(user, [['Register', 'Join your crew']]);
});

const addWork = async (admin) => {
  const { body: region } = await admin.post('/regions', { name: 'North' });
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2, regionId: region.id });
  const dueAt = new Date(Date.now() - 60_000).toISOString();
  await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id, dueAt });
  await admin.post('/visits', { locationId: site.id, outcome: 'issue', note: 'Gate is stiff' });
  return { site, viewer: await admin.invite('viewer') };
};

test('the main screens, dialogs and the sheet have no serious faults of access', async ({ admin, open }) => {
  await addWork(admin);
  const user = await open(admin, SMALL_PHONE);
  await tour(user, [
    ['Map tab', '1 site'],
    ['Import sites', 'One site a row'],
    ['Back', 'Show list', 'Mill Lane'],
    ['Mill Lane', 'Recent visits'],
    ['Edit site', 'Proximity radius'],
    ['Back', 'Log visit', 'Outcome'],
    ['Close', 'Add task', 'New task'],
    ['Assignee', 'Crew viewer'],
    ['Close', 'Back', 'Back', 'Tasks tab', 'Overdue · 1'],
    ['More', 'Workload', 'Hand over'],
    ['Back', 'Inspect', 'Timeline'],
    ['Back', 'Route tab', 'Add stop', 'Mill Lane', 'Optimise'],
    ['Reports tab', 'Gate is stiff'],
    ['Settings tab', 'Your account'],
    ['Regions', 'Add region', 'Colour'],
    ['Close', 'Back', 'Audit log', 'joined as viewer'],
    ['Back', 'Name, time zone, units and speed', 'Save workspace'],
    ['Back', 'Team', 'Create invite code', 'Viewer · until'],
    ['Crew viewer', 'Leaving the team'],
  ]);
  await user.context.setOffline(true);
  await tour(user, [
    ['Back', 'Back', 'Tasks tab', 'Start Inspect', '1 change waiting'],
    [/^Offline/, '1 change to send'],
  ]);
});

// A mouse needs less than a thumb: WCAG asks for 24 points.
for (const [name, options, target] of [
  ['a desk', { viewport: { width: 1440, height: 900 } }, 24],
  ['a tablet', { viewport: { width: 1024, height: 768 }, hasTouch: true, isMobile: true }, TARGET],
]) {
  test(`the tables, panels and search of ${name} have no serious faults of access`, async ({ admin, open }) => {
    const { site, viewer } = await addWork(admin);
    await admin.post('/tasks', { title: 'Alarm', locationId: site.id, assigneeId: viewer.user.id, urgent: true });
    const stops = [
      ['Select Mill Lane', '1 selected'],
      ['Tasks tab', 'Select all', '2 selected'],
      ['Edit', 'Planned day'],
      ['Close', 'Add task', 'Duration'],
      ['Search everything', 'Type a name'],
      ['Close', 'Workload', 'Hand over'],
    ];
    await tour(await open(admin, options), stops, target);
    await tour(await open(viewer, options), [['Tasks tab', 'Next step']], target);
  });
}

test('the visit sheet’s Close button stays in view, and clear of a toast', async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const { tap, control } = await open(admin);
  await tap('Mill Lane, completed', 'Add to route');
  const toast = await control(/is on the route/).elementHandle();
  await tap('Log visit');
  await control('Note').fill('Gate is stiff');
  await control('Save visit').hover();
  const [close, { y }] = [await control('Close').boundingBox(), await toast.boundingBox()];
  expect(close.y).toBeGreaterThan(0);
  expect(close.y + close.height).toBeLessThanOrEqual(y);
});
