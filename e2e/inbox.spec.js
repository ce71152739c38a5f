const { expect, test } = require('./fixtures');

const newSite = async (admin, name) => (await admin.post('/locations', { name, lat: 53, lng: -2 })).body;

test('both people in a conflict are told, and the losing text is in the site’s history', async ({ admin, open }) => {
  const site = await newSite(admin, 'Mill Lane');
  const [editor, boss] = [await open(await admin.invite('editor')), await open(admin)];
  await editor.tap(/^Mill Lane, /, 'Edit site');
  await editor.context.setOffline(true);
  await editor.fill({ Notes: 'Asbestos in the switch room' });
  await editor.tap('Save site');
  await expect(editor.text(/Pending sync/)).toBeVisible();
  await admin.patch(`/locations/${site.id}`, { notes: 'Dog on site' });
  await editor.context.setOffline(false);
  await editor.tap(/^Someone else also changed Mill Lane/, /^Unread, Conflict: Mill Lane/);
  await boss.tap(/^Conflict: Mill Lane/);
  for (const user of [editor, boss]) await expect(user.text(/Replaced, from .*: Asbestos/)).toBeVisible();
});

test('a reminder that fell due while the page was closed shows on opening it', async ({ admin, open, server }) => {
  const viewer = await admin.invite('viewer');
  const task = { title: 'Inspect', locationId: (await newSite(admin, 'Mill Lane')).id, assigneeId: viewer.user.id };
  const { page, control, text, storedKeys } = await open(viewer);
  await control(/^Mill Lane, /).waitFor();
  await expect.poll(storedKeys).toContainEqual(expect.stringMatching(/^cache\|/));
  await page.goto('about:blank');
  const dueAt = new Date(Date.now() + 15 * 60_000).toISOString();
  await admin.post('/tasks', { ...task, dueAt, reminderOffsetMin: 15 });
  await expect.poll(async () => (await viewer.get('/inbox')).body.items.length).toBe(2);
  await page.goto(server.url);
  await expect(text(/^Reminder: Inspect/)).toBeVisible();
});

test('a new browser repeats no old reminder, and shares the Inbox’s read marks', async ({ admin, open }) => {
  const viewer = await admin.invite('viewer');
  const task = { title: 'Inspect', locationId: (await newSite(admin, 'Mill Lane')).id, assigneeId: viewer.user.id };
  const dueAt = new Date(Date.now() + 15 * 60_000).toISOString();
  await admin.post('/tasks', { ...task, dueAt, reminderOffsetMin: 15 });
  await expect.poll(async () => (await viewer.get('/inbox')).body.items.length).toBe(2);
  const [first, second] = [await open(viewer), await open(viewer)];
  for (const user of [first, second]) {
    await expect(user.text(/^Reminder: Inspect · Due/)).toBeHidden();
    await user.page.goto(new URL('/inbox', user.page.url()).href);
    await expect(user.control(/^Unread, Reminder: Inspect/)).toBeVisible();
  }
  await first.tap('Mark all as read');
  await second.tap(/^Reminder: Inspect/);
  await expect(second.control('Add note')).toBeVisible();
});

test('an editor restores a removed task with its notes', async ({ admin, open, server }) => {
  const { body: task } = await admin.post('/tasks', {
    title: 'Inspect',
    locationId: (await newSite(admin, 'Yard')).id,
  });
  await admin.post(`/tasks/${task.id}/notes`, { text: 'Gate is stiff' });
  await admin.delete(`/tasks/${task.id}`);
  const user = await open(admin);
  await user.page.goto(`${server.url}/removed-tasks`);
  await user.tap('Restore Inspect');
  await expect(user.text('No removed tasks')).toBeVisible();
  await user.tap('Open');
  await expect(user.text('Gate is stiff')).toBeVisible();
});
