const { expect, test } = require('./fixtures');

const siteWithTask = async (admin) => {
  const site = (await admin.post('/locations', { name: 'Depot', lat: 53, lng: -2 })).body;
  return { site, task: (await admin.post('/tasks', { title: 'Inspect', locationId: site.id })).body };
};

test('Back, Forward and reloading follow the screens, and Back asks before typed text is lost', async ({
  admin,
  open,
  server,
}) => {
  const { task } = await siteWithTask(admin);
  const { page, tap, fill, text, control } = await open(admin);
  await tap('Tasks tab');
  await text('Inspect').click();
  await expect(page).toHaveURL(`${server.url}/tasks/${task.id}`);
  await page.goBack();
  await expect(control('Select tasks')).toBeVisible();
  await page.goForward();
  await tap('Edit task');
  await fill({ Title: 'Inspect the fence' });
  await page.goBack();
  await tap('Discard');
  await expect(page).toHaveURL(`${server.url}/tasks/${task.id}`);
  await page.reload();
  await expect(control('Edit task')).toBeVisible();
  await tap('Back');
  await expect(control('Settings tab')).toBeVisible();
});

test('a screen that is opened by its address goes back to the screens that lead to it', async ({
  admin,
  open,
  server,
}) => {
  const { page, tap } = await open(admin);
  for (const paths of [
    [`team/${admin.member.id}`, 'team', 'settings'],
    ['programme-form', 'programmes', 'tasks'],
  ]) {
    await page.goto(`${server.url}/${paths[0]}`);
    for (const path of paths.slice(1)) {
      await tap('Back');
      await expect(page).toHaveURL(`${server.url}/${path}`);
    }
  }
});

test('an address shows a viewer nothing that their role hides', async ({ admin, open, server }) => {
  const { site, task } = await siteWithTask(admin);
  const { page, text } = await open(await admin.invite('viewer'));
  for (const path of ['task-form', `site-form/${site.id}`, 'import', 'regions', 'workload', 'team', 'audit']) {
    await page.goto(`${server.url}/${path}`);
    await expect(text('Your role does not allow this')).toBeVisible();
  }
  await page.goto(`${server.url}/tasks/${task.id}?older=anything`);
  await expect(text('This task is no longer here')).toBeVisible();
});

test('signed out, any address leads to signing in, and a missing file is not a page', async ({ open, server }) => {
  const { page, tap, control } = await open();
  for (const path of ['sites/any', 'no/such/screen', 'sites/%E0']) {
    await page.goto(`${server.url}/${path}`);
    await expect(control('Sign in')).toBeVisible();
  }
  await page.goto(`${server.url}/register`);
  await tap('Back');
  await expect(control('Sign in')).toBeVisible();
  expect((await fetch(`${server.url}/missing.js`)).status).toBe(404);
});
