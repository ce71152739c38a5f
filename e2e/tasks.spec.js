const { randomUUID } = require('node:crypto');
const { expect, test: base } = require('./fixtures');

// `crew` adds a viewer and a site to the admin's workspace, which is in London.
const test = base.extend({
  crew: async ({ admin, open }, provide) => {
    const viewer = await admin.invite('viewer');
    const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
    const theirs = { title: 'Inspect', locationId: site.id, assigneeId: viewer.user.id };
    const assign = async (fields) => (await admin.post('/tasks', { ...theirs, ...fields })).body;
    const openTasks = async (person, options) => {
      const user = await open(person, options);
      await user.tap('Tasks tab');
      return user;
    };
    const stored = (id) => expect.poll(async () => (await admin.get(`/tasks/${id}`)).body);
    await provide({ admin, viewer, assign, openTasks, stored });
  },
});

test('acceptance check 4: task status flow', async ({ crew: { viewer, assign, openTasks, stored } }) => {
  const user = await openTasks(viewer);
  const { id } = await assign();
  await stored(id).toMatchObject({ status: 'pending' });
  await user.tap('Start Inspect');
  await stored(id).toMatchObject({ status: 'active', completedAt: null });
  await user.tap('Complete Inspect');
  await stored(id).toMatchObject({ status: 'completed', completedAt: expect.any(String) });
  await expect(user.text('Done · 1')).toBeVisible();
});

test('14:00 on the day the clocks change stays 14:00 in any time zone', async ({ crew }) => {
  const { admin, assign, openTasks, stored } = crew;
  const dueAt = '2040-03-25T13:00:00.000Z';
  const { id } = await assign({ dueAt });
  let user;
  for (const timezoneId of ['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland']) {
    user = await openTasks(admin, { timezoneId });
    await user.tap('Inspect', 'Edit task');
    await expect(user.control('Due date')).toHaveValue('2040-03-25');
    await expect(user.control('Due time')).toHaveValue('14:00');
    await user.control('Description').fill(timezoneId);
    await user.tap('Save task');
    await stored(id).toMatchObject({ description: timezoneId, dueAt });
    await expect(user.text('Due Sun 25 Mar 2040, 14:00')).toBeVisible();
  }

  await test.step('a retyped date keeps the time of day', async () => {
    await user.tap('Edit task');
    for (const day of ['', '2040-03-24']) await user.control('Due date').fill(day);
    await user.tap('Save task');
    await stored(id).toMatchObject({ dueAt: '2040-03-24T14:00:00.000Z' });
  });
});

test('a round of 800 sites, created with a double click, reaches its technician once', async ({ crew }) => {
  const { admin, viewer, openTasks } = crew;
  const { body: region } = await admin.post('/regions', { name: 'North' });
  const createdAt = new Date().toISOString();
  const items = Array.from({ length: 800 }, (_, n) => ({
    id: randomUUID(),
    op: 'location.create',
    payload: { id: randomUUID(), name: `Mast ${n}`, lat: 54 + n / 1000, lng: -2, regionId: region.id },
    createdAt,
  }));
  while (items.length) await admin.post('/sync', { sentAt: createdAt, items: items.splice(0, 400) });

  const [desk, phone] = [await openTasks(admin), await openTasks(viewer)];
  await desk.tap('Create the first task');
  await desk.control('Title').fill('Inspect');
  await desk.tap('Choose a whole region', 'North', 'Assignee', 'Crew viewer');
  await desk.control('Due date').fill('2040-01-10');
  await desk.control('Create 800 tasks').dblclick();
  await expect(phone.text('Later · 800')).toBeVisible();
  const tasks = (await admin.get('/tasks')).body.items;
  expect(tasks.map(({ dueAt }) => dueAt)).toEqual(Array(800).fill('2040-01-10T17:00:00.000Z'));

  await test.step('scrolling reaches the last of them', async () => {
    await phone.page.mouse.move(200, 500);
    await expect(async () => {
      await phone.page.mouse.wheel(0, 50_000);
      await expect(phone.page.getByText('Mast 799', { exact: true })).toBeInViewport({ timeout: 300 });
    }).toPass();
  });
});

test('moved work is announced, and the notice opens my tasks', async ({ crew: { admin, assign, openTasks } }) => {
  const ids = [(await assign()).id, (await assign({ title: 'Paint' })).id];
  await assign({ title: 'Mow' });
  const user = await openTasks(admin);
  await expect(user.control('Mow')).toBeVisible();
  await user.tap('Settings tab');
  const editor = await admin.invite('editor');
  await Promise.all(ids.map((id) => editor.patch(`/tasks/${id}`, { assigneeId: admin.user.id })));
  await user.tap('2 new tasks assigned to you · Mill Lane');
  await expect(user.control('Paint')).toBeVisible();
  await expect(user.control('Mow')).toBeHidden();
});
