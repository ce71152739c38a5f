const { default: AxeBuilder } = require('@axe-core/playwright');
const { expect, moveToNoon, test } = require('./fixtures');

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const TARGET = 44;
// A mouse needs less than a thumb: WCAG asks for 24 points.
const WIDE_SIZES = [
  ['a desk', { viewport: { width: 1440, height: 900 } }, 24],
  ['a tablet', { viewport: { width: 1024, height: 768 }, hasTouch: true, isMobile: true }, TARGET],
];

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

// Each tour runs axe on up to twenty screens.
test.describe.configure({ timeout: 400_000 });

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
  await moveToNoon(admin);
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

for (const [name, options, target] of WIDE_SIZES) {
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

/** The stops that follow each address. */
const UPKEEP_TOURS = {
  inbox: [['Mark all as read']],
  plan: [
    ['to plan'],
    ['Hours and absences of Crew viewer', 'Absences'],
    ['Close', 'Plan the day', 'Choose people', 'Everyone', 'Nothing changes until you accept'],
    ['Propose a plan', 'Proposed: '],
    [/^Grid Admin, .*: \d tasks?, /, /approx\. \d\d:\d\d/],
  ],
  programmes: [
    ['The next twelve weeks'],
    ['Mow, 0% up to date', 'Export register'],
    ['Never done: 1', 'Show on map'],
    ['Back', 'Edit programme', 'Each task'],
  ],
  defects: [
    ['Fence is cut'],
    ['Close defect: Fence is cut', 'Close this defect'],
    ['Close', /^(Dangerous|Major|Minor) defect: Fence is cut/, 'History'],
  ],
  templates: [['1 check'], ['Patrol', 'Edit template'], ['Edit Oil', 'Lowest good reading']],
  keys: [['No keys'], ['Create key', 'is required']],
};

for (const [name, options, target] of [['a phone', SMALL_PHONE, TARGET], ...WIDE_SIZES]) {
  test(`plans, programmes, defects, templates, the Inbox and keys on ${name} have no serious faults of access`, async ({
    admin,
    open,
  }) => {
    const { site, viewer } = await addWork(admin);
    const every = { count: 1, unit: 'year' };
    await admin.post('/programmes', { title: 'Mow', every, leadDays: 14, startOn: '2040-01-01' });
    await admin.post('/templates', { title: 'Patrol', checks: [{ id: 'oil', label: 'Oil', kind: 'number' }] });
    await viewer.post('/defects', { text: 'Fence is cut', severity: 'dangerous', locationId: site.id });
    const user = await open(admin, options);
    for (const [path, stops] of Object.entries(UPKEEP_TOURS)) {
      await user.page.goto(`${admin.url}/${path}`);
      await tour(user, stops, target);
    }
    await user.fill({ 'Name of the system': 'Alarm panel' });
    await tour(user, [['Create key', 'Never used']], target);
  });
}

test('the visit sheet’s Close button stays in view, and clear of a toast', async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const { page, tap, control } = await open(admin);
  await tap('Mill Lane, completed');
  // A toast stays for as long as the page takes itself to be out of sight.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await tap('Add to route');
  const toast = await control(/is on the route/).elementHandle();
  await tap('Log visit');
  await control('Note').fill('Gate is stiff');
  await control('Save visit').hover();
  const [close, { y }] = [await control('Close').boundingBox(), await toast.boundingBox()];
  expect(close.y).toBeGreaterThan(0);
  expect(close.y + close.height).toBeLessThanOrEqual(y);
});
