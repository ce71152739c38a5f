const { expect, test } = require('./fixtures');

const WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
const WIDTH = 320;

test('a name that is one long word stays within a small screen', async ({ admin, open, server }) => {
  const { user, member } = await admin.invite('viewer', WORD);
  const { body: region } = await admin.post('/regions', { name: WORD });
  const fields = { name: WORD, code: WORD, type: WORD, address: WORD, notes: WORD, regionId: region.id, lng: -2 };
  const { body: site } = await admin.post('/locations', { ...fields, lat: 53 });
  const { body: other } = await admin.post('/locations', { ...fields, code: null, lat: 54 });
  const { body: task } = await admin.post('/tasks', { title: WORD, locationId: site.id, assigneeId: user.id });
  await admin.post('/visits', { locationId: site.id, taskId: task.id, outcome: 'issue', note: WORD });
  await admin.post('/routes', { name: WORD, startLat: 53, startLng: -2, stopIds: [site.id, other.id] });
  await admin.delete(`/locations/${other.id}`);
  const { page, tap } = await open(admin, { viewport: { width: WIDTH, height: 568 } });
  const expectInside = async (screen) => {
    const texts = page.getByText(WORD).filter({ visible: true });
    await texts.first().waitFor();
    const edges = await texts.evaluateAll((all) => all.map((text) => text.getBoundingClientRect().right));
    expect.soft(Math.max(...edges), screen).toBeLessThanOrEqual(WIDTH);
  };

  await tap('Show list');
  await expectInside('the site list');
  await tap('Route tab', `Open ${WORD}`);
  await expect(page.getByText('Saved by Grid Admin')).toBeVisible();
  await expectInside('a route');
  const records = [`sites/${site.id}`, `tasks/${task.id}`, `task-form/${task.id}`, `team/${member.id}`];
  for (const path of [...records, 'tasks', 'workload', 'reports', 'regions', 'deleted-sites', 'team', 'audit']) {
    await page.goto(`${server.url}/${path}`);
    await expectInside(path);
  }
});

test('on a wide window, the overdue badge leaves its tab’s name clear', async ({ admin, open }) => {
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  await admin.post('/tasks', {
    title: 'Inspect',
    locationId: site.id,
    assigneeId: admin.user.id,
    dueAt: '2020-01-01T00:00:00Z',
  });
  const { control } = await open(admin, { viewport: { width: 1000, height: 800 } });
  const boxOf = (text) => control('Tasks tab').getByText(text, { exact: true }).boundingBox();
  const [badge, name] = [await boxOf('1'), await boxOf('Tasks')];
  expect(badge.y + badge.height).toBeLessThanOrEqual(name.y);
});

test('the task table has room for the longest status and due date', async ({ admin, open }) => {
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  await admin.post('/tasks', { title: 'Inspect', locationId: site.id, dueAt: '2060-05-29T23:00:00Z' });
  const { body: done } = await admin.post('/tasks', { title: 'Paint', locationId: site.id });
  for (const status of ['active', 'completed']) {
    await admin.post(`/tasks/${done.id}/status`, { status, lat: site.lat, lng: site.lng });
  }
  const { tap, text } = await open(admin, { viewport: { width: 1440, height: 900 } });
  await tap('Tasks tab');
  const heightOf = async (words) => (await text(words).boundingBox()).height;
  await expect.poll(async () => (await heightOf(/^Completed$/)) - (await heightOf(/^Pending$/))).toBe(0);
  expect(await text('30 May 2060 00:00').evaluate((date) => date.scrollWidth - date.clientWidth)).toBe(0);
});
