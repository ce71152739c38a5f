const { randomUUID } = require('node:crypto');
const { expect, test: base } = require('./fixtures');

const DESK = { viewport: { width: 1440, height: 900 } };
const SITES = 300;
const IN_THE_NORTH = 6;

// `grid` has a task at each of its sites, due in the sites' order. The first few stand together, far north of the rest.
const test = base.extend({
  grid: async ({ admin }, provide) => {
    const ann = await admin.invite('viewer', 'Ann Reid');
    const sites = Array.from({ length: SITES }, (_, n) => ({
      id: randomUUID(),
      name: `Mast ${n}`,
      lat: (n < IN_THE_NORTH ? 57 : 51) + n / 1000,
      lng: -3,
    }));
    const tasks = sites.map(({ id }, n) => ({
      id: randomUUID(),
      title: 'Inspect',
      locationId: id,
      dueAt: new Date(Date.UTC(2040, 0, n + 1, 12)).toISOString(),
    }));
    const createdAt = new Date().toISOString();
    for (const [op, payloads] of Object.entries({ 'location.create': sites, 'task.create': tasks })) {
      const items = payloads.map((payload) => ({ id: randomUUID(), op, payload, createdAt }));
      await admin.post('/sync', { sentAt: createdAt, items });
    }
    const annsTasks = () => expect.poll(async () => (await ann.get('/tasks')).body.items);
    await provide({ sites, tasks, annsTasks });
  },
});

const taskAt = (n) => `Inspect at Mast ${n}`;
const openRow = (row) => row.click({ position: { x: 100, y: 15 } });

test('six neighbouring jobs go to a technician in four actions, and come back with one', async ({
  admin,
  open,
  grid,
}) => {
  const { page, tap, control, text } = await open(admin, DESK);
  await tap('Tasks tab');
  const cluster = control(/^Cluster, 6 sites/);
  await cluster.hover();
  const { x, y, width, height } = await cluster.boundingBox();

  await tap('Select by box');
  await page.mouse.move(x - 20, y + height + 20);
  await page.mouse.down();
  await page.mouse.move(x + width + 20, y, { steps: 5 });
  await page.mouse.up();
  await expect(control(`Select ${taskAt(5)}`)).toBeChecked();
  await expect(control(taskAt(17))).toBeInViewport({ ratio: 1 });
  await tap('Assign', 'Ann Reid');
  await grid.annsTasks().toHaveLength(IN_THE_NORTH);
  await expect(text('6 selected')).toBeVisible();

  await tap('Undo');
  await grid.annsTasks().toHaveLength(0);
});

test('the task table sorts, selects and edits by mouse and by keyboard', async ({ admin, open, server, grid }) => {
  const { page, tap, fill, control, text } = await open(admin, DESK);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await tap('Tasks tab', `Select ${taskAt(2)}`);
  await control(`Select ${taskAt(9)}`).click({ modifiers: ['Shift'] });
  await expect(text('8 selected')).toBeVisible();

  await control(taskAt(0)).focus();
  await press('ArrowDown', 'Space', 'Enter');
  await expect(text('9 selected')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/tasks/${grid.tasks[1].id}`);
  await expect(page.getByRole('complementary')).toBeFocused();
  await press('Escape');
  await expect(page).toHaveURL(`${server.url}/tasks`);
  await expect(text('9 selected')).toBeVisible();
  await expect(control('Sort by Due')).toBeVisible();
  await press('Escape', 'Tab', 'Tab', 'Tab');
  await expect(text('9 selected')).toBeHidden();
  await expect(control(taskAt(2))).toBeFocused();
  await press(...Array(60).fill('ArrowDown'));
  await expect(control(taskAt(62))).toBeFocused();
  // On a busy page, many keys arrive within one frame.
  await page.evaluate(async () => {
    for (let count = 0; count < 50; count += 1) {
      document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowUp', bubbles: true }));
      await null;
    }
  });
  await expect(control(taskAt(12))).toBeFocused();

  await tap('Sort by Site', 'Sort by Site');
  const first = page.getByRole('row').nth(1);
  await expect(first).toHaveAccessibleName(taskAt(SITES - 1));
  await first.getByLabel('Assign Inspect').click();
  await tap('Ann Reid');
  await first.getByLabel('Reschedule Inspect').click();
  await fill({ 'Due date': '2041-02-03', 'Due time': '09:00' });
  await tap('Save due date');
  await grid.annsTasks().toMatchObject([{ id: grid.tasks.at(-1).id, dueAt: '2041-02-03T09:00:00.000Z' }]);
  await expect(page).toHaveURL(`${server.url}/tasks`);
});

test('added columns come into view', async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  await admin.post('/site-fields', { label: 'Voltage', kind: 'number' });
  const { page, tap } = await open(admin, DESK);
  await tap('Columns', 'Type', 'Voltage', 'Close');
  await expect(page.getByRole('columnheader').filter({ hasText: 'Voltage' })).toBeInViewport({ ratio: 0.99 });
});

test('an added column and an unsaved bulk edit outlive a reload', async ({ admin, open, grid }) => {
  const { reload, tap, control, text } = await open(admin, DESK);
  await tap('Tasks tab', 'Columns', 'Duration', 'Close');
  await tap(`Select ${taskAt(0)}`, 'Edit', 'No date', 'Choose assignee', 'Ann Reid', 'Close', 'Keep editing');
  await reload();
  await expect(control(taskAt(0))).toContainText('30 min');
  await tap(`Select ${taskAt(0)}`, 'Edit');
  await expect(text('This is your unsaved draft.')).toBeVisible();
  await tap('Save changes');
  await grid.annsTasks().toMatchObject([{ id: grid.tasks[0].id, dueAt: null }]);
  await tap('Edit');
  await expect(control('Save changes')).toBeDisabled();
});

test('a round is made from a template, and undone', async ({ admin, open, grid }) => {
  const { body: template } = await admin.post('/templates', { title: 'Paint', checks: [] });
  const { tap } = await open(admin, DESK);
  const round = () =>
    expect.poll(async () => {
      const { items } = (await admin.get(`/tasks?locationId=${grid.sites[1].id}`)).body;
      return items.filter(({ templateId }) => templateId === template.id);
    });
  await tap('Select Mast 0', 'Select Mast 1', 'Add task to these', 'Template', 'Paint', /^Create 2 tasks/);
  await round().toMatchObject([{ title: 'Paint' }]);
  await tap('Undo');
  await round().toEqual([]);
});

test('a panel has its own address, gives way to the next, and asks before typed text goes', async ({
  admin,
  open,
  server,
  grid,
}) => {
  const { page, tap, fill, control } = await open(admin, DESK);
  await tap('Tasks tab');
  await openRow(control(taskAt(0)));
  await expect(control(/^Cluster, 6 sites.*1 selected/)).toBeVisible();
  await expect(control('Sort by Assignee, due')).toBeInViewport({ ratio: 1 });
  await expect(control(taskAt(0))).toContainText(/Mast 0.*Inspect.*Unassigned.*1 Jan 2040/);
  await tap('Edit task');
  await fill({ Title: 'Inspect the fence' });
  await openRow(control(taskAt(3)));
  await tap('Discard');
  await expect(page).toHaveURL(`${server.url}/tasks/${grid.tasks[3].id}`);
  await expect(control('Back')).toBeHidden();

  await page.reload();
  await expect(control('Edit task')).toBeVisible();
  await expect(control(taskAt(3))).toHaveAttribute('aria-current', 'true');
  await expect(control(/^Cluster, 6 sites/)).toBeVisible();

  await tap('Workload');
  await expect(page).toHaveURL(`${server.url}/workload`);
  await tap('Sort by Open', 'Sort by Open');
  await expect(page.getByRole('row').last()).toHaveAccessibleName('Tasks of Unassigned');
});

test('a panel leaves its site’s pin in view', async ({ admin, open }) => {
  for (const [name, lng] of Object.entries({ West: -4, Middle: -2, East: 0 })) {
    await admin.post('/locations', { name, lat: 53, lng });
  }
  const { tap, control } = await open(admin, DESK);
  await tap(/^East, /);
  await control('Close panel').waitFor();
  await expect(control(/^East, .*selected/)).toBeInViewport({ ratio: 1 });
  await expect(control(/^West, /)).not.toBeInViewport();
  await openRow(control('West'));
  await expect(control(/^West, .*selected/)).toBeInViewport({ ratio: 1 });
});

test('/ finds a site, a task and a person', async ({ admin, open, server, grid }) => {
  const { page, tap, control, text } = await open(admin, DESK);
  const search = async (words) => {
    await page.keyboard.press('/');
    await expect(control('Search')).toBeFocused();
    await page.keyboard.type(words);
  };
  await control('Mast 0').waitFor();
  await search('mast 217');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`${server.url}/sites/${grid.sites[217].id}`);
  await search('mast 218');
  await expect(text('Task · Mast 218 · Pending')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`${server.url}/tasks/${grid.tasks[218].id}`);
  await search('reid');
  await tap('Ann Reid');
  await expect(control('Assignee filter')).toContainText('Ann Reid');
  await expect(text('No tasks match')).toBeVisible();
});

test('on a phone, a covered list stays light and keeps its place', async ({ admin, open, grid }) => {
  const { page, tap, control, text } = await open(admin);
  await tap('Tasks tab');
  const card = text(grid.sites[40].name);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(card).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.click();
  await expect(control('Edit task')).toBeVisible();
  expect(await page.locator('*').count()).toBeLessThan(3000);
  await tap('Back');
  await expect(card).toBeInViewport();
});
