const { randomUUID } = require('node:crypto');
const { expect, test: base } = require('@playwright/test');
const { runServer } = require('./server');

const control = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
const tap = async (page, ...labels) => {
  for (const label of labels) await control(page, label).click();
};

// `crew` is a workspace in London with an admin, a viewer and a site. `open` shows the Tasks tab as one of them.
const test = base.extend({
  crew: async ({ browser }, provide, { outputDir }) => {
    const { newAdmin, newMember, PASSWORD } = await import('../backend/test/support/client.js');
    const server = await runServer(outputDir);
    const admin = await newAdmin(server.url, 'Europe/London');
    const viewer = await newMember(admin, 'viewer');
    const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
    const assign = async (fields) =>
      (await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: viewer.user.id, ...fields }))
        .body;
    const open = async ({ user }, options) => {
      const page = await browser.newPage(options);
      await page.goto(server.url);
      await control(page, 'E-mail').fill(user.email);
      await control(page, 'Password').fill(PASSWORD);
      await tap(page, 'Sign in', 'Tasks tab');
      return page;
    };
    const stored = (id) => expect.poll(async () => (await admin.get(`/tasks/${id}`)).body);
    await provide({ admin, viewer, assign, open, stored });
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.stop();
  },
});

test('acceptance check 4: task status flow', async ({ crew: { viewer, assign, open, stored } }) => {
  const page = await open(viewer);
  const { id } = await assign();
  await stored(id).toMatchObject({ status: 'pending' });
  await control(page, 'Start Inspect').dblclick({ delay: 50 });
  await expect(control(page, 'Complete Inspect')).toBeEnabled();
  await stored(id).toMatchObject({ status: 'active', completedAt: null });
  await tap(page, 'Complete Inspect');
  await stored(id).toMatchObject({ status: 'completed', completedAt: expect.any(String) });
  await expect(page.getByText('Done · 1')).toBeVisible();
});

test('14:00 on the day the clocks change stays 14:00 in any time zone', async ({ crew }) => {
  const { admin, assign, open, stored } = crew;
  const dueAt = '2040-03-25T13:00:00.000Z';
  const { id } = await assign({ dueAt });
  let page;
  for (const timezoneId of ['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland']) {
    page = await open(admin, { timezoneId });
    await tap(page, 'Inspect', 'Edit task');
    await expect(control(page, 'Due date')).toHaveValue('2040-03-25');
    await expect(control(page, 'Due time')).toHaveValue('14:00');
    await control(page, 'Description').fill(timezoneId);
    await tap(page, 'Save task');
    await stored(id).toMatchObject({ description: timezoneId, dueAt });
    await expect(page.getByText('Due Sun 25 Mar 2040, 14:00')).toBeVisible();
  }

  await test.step('a retyped date keeps the time of day', async () => {
    await tap(page, 'Edit task');
    for (const day of ['', '2040-03-24']) await control(page, 'Due date').fill(day);
    await tap(page, 'Save task');
    await stored(id).toMatchObject({ dueAt: '2040-03-24T14:00:00.000Z' });
  });
});

test('a round of 800 sites, created with a double click, reaches its technician once', async ({ crew }) => {
  const { admin, viewer, open } = crew;
  const { body: region } = await admin.post('/regions', { name: 'North' });
  const createdAt = new Date().toISOString();
  const items = Array.from({ length: 800 }, (_, n) => ({
    id: randomUUID(),
    op: 'location.create',
    payload: { id: randomUUID(), name: `Mast ${n}`, lat: 54 + n / 1000, lng: -2, regionId: region.id },
    createdAt,
  }));
  while (items.length) await admin.post('/sync', { sentAt: createdAt, items: items.splice(0, 400) });

  const [desk, phone] = [await open(admin), await open(viewer)];
  await tap(desk, 'Create the first task');
  await control(desk, 'Title').fill('Inspect');
  await tap(desk, 'Choose a whole region', 'North', 'Assignee', 'Crew viewer');
  await control(desk, 'Due date').fill('2040-01-10');
  await control(desk, 'Create 800 tasks').dblclick();
  await expect(phone.getByText('Later · 800')).toBeVisible();
  const tasks = (await admin.get('/tasks')).body.items;
  expect(tasks.map(({ dueAt }) => dueAt)).toEqual(Array(800).fill('2040-01-10T17:00:00.000Z'));

  await test.step('scrolling reaches the last of them', async () => {
    await phone.mouse.move(200, 500);
    await expect(async () => {
      await phone.mouse.wheel(0, 50_000);
      await expect(phone.getByText('Mast 799', { exact: true })).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 30_000 });
  });
});
