const { join } = require('node:path');
const { expect, test } = require('./fixtures');

const newTask = async (admin) => {
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  return (await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id })).body;
};

const notesOf = async (admin, { id }) =>
  (await admin.get(`/tasks/${id}/notes`)).body.items.map(({ text }) => text).sort();

const addNote = async (user, text) => {
  await user.fill({ Note: text });
  await user.tap('Add note');
  await expect(user.text(/Pending sync/)).toBeVisible();
};

test('acceptance check 9: offline sync', async ({ admin, open }) => {
  await newTask(admin);
  const [writer, reader] = [await open(admin), await open(await admin.invite('editor'))];
  await writer.tap('Tasks tab', 'Inspect');
  await reader.tap('Mill Lane, pending', 'Inspect');
  await writer.context.setOffline(true);
  await addNote(writer, 'Gate is stiff');
  await expect(reader.text('Gate is stiff')).toBeHidden();
  await writer.context.setOffline(false);
  await expect(reader.text('Gate is stiff')).toBeVisible();
  await expect(writer.text(/Pending sync/)).toBeHidden();
});

test('two tabs keep each other’s unsent work, and the one left open sends it all', async ({ admin, open }) => {
  const task = await newTask(admin);
  const first = await open(admin);
  const second = await open(admin, { context: first.context });
  for (const tab of [first, second]) await tab.tap('Tasks tab', 'Inspect');
  await first.context.setOffline(true);
  await addNote(first, 'From the first tab');
  await addNote(second, 'From the second tab');
  await first.page.close();
  await second.context.setOffline(false);
  await expect.poll(() => notesOf(admin, task)).toEqual(['From the first tab', 'From the second tab']);
});

test('a sign-in outlasts its tab only when asked to, and then until signing out', async ({ admin, open }) => {
  const { context } = await open(admin);
  const kept = await open(null, { context });
  await kept.tap('Keep me signed in');
  await kept.signIn(admin);
  await kept.page.close();
  await (await open(null, { context })).tap('Settings tab', 'Sign out');
  await expect((await open(null, { context })).text('Welcome')).toBeVisible();
});

test('after a restore the app syncs afresh and keeps its outbox', async ({ admin, open, server }) => {
  const file = join(server.dataDir, 'offline.backup');
  const run = async (command) => expect(await server.run(command, file)).toMatchObject({ status: 0 });
  const task = await newTask(admin);
  const user = await open(admin);
  await run('backup');
  await admin.post(`/tasks/${task.id}/notes`, { text: 'After the backup' });
  await user.tap('Tasks tab', 'Inspect');
  await expect(user.text('After the backup')).toBeVisible();
  await user.context.setOffline(true);
  await addNote(user, 'Not sent yet');
  await run('restore');
  await user.context.setOffline(false);
  await expect(user.text('After the backup')).toBeHidden();
  await expect.poll(() => notesOf(admin, task)).toEqual(['Not sent yet']);
  await expect(user.text('Not sent yet')).toBeVisible();
});

test('importing says that it needs a connection before a file is chosen', async ({ admin, open }) => {
  const { context, tap, text } = await open(admin);
  await tap('Import sites');
  await context.setOffline(true);
  await expect(text('Importing needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(text('Importing needs a connection.')).toBeHidden();
});

test('a site opened during a first sync does not claim to have no tasks', async ({ admin, open }) => {
  await newTask(admin);
  const user = await open();
  const isPull = ({ pathname }) => pathname === '/api/sync';
  await user.context.route(isPull, async (route) => {
    const page = await (await route.fetch()).json();
    await user.context.route(isPull, (next) => next.abort());
    await route.fulfill({ json: { ...page, more: true } });
  });
  await user.signIn(admin);
  await user.tap('Mill Lane, with tasks still loading');
  await user.text('Open tasks are still loading').waitFor();
  for (const claim of ['No open tasks', 'No visits']) await expect(user.text(claim)).toBeHidden();
  await expect(user.control('Delete site')).toBeHidden();
  await user.context.unrouteAll();
  await user.text('Open tasks (1)').waitFor();
});
