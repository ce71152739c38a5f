const { expect, moveToNoon, test } = require('./fixtures');

test('acceptance check 1: register and create a workspace, then import sites', async ({ open }) => {
  const { page, control, tap, fill, register, text } = await open();
  await register('Grid Admin', 'founder@example.com');
  await fill({ 'Workspace name': 'North Grid' });
  await tap('Create workspace');
  await expect(control('Add your first site')).toBeVisible();
  await tap('Settings tab');
  await expect(text(/Your role: Admin/)).toBeVisible();

  await tap('Map tab', 'Import sites');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Choose file')]);
  await chooser.setFiles('test/fixtures/sites.csv');
  await tap('Confirm import', 'Done');
  await expect(text(/^3 sites$/)).toBeVisible();
});

test('acceptance check 3: join as viewer', async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const [desk, phone] = [await open(admin), await open()];
  await desk.tap('Settings tab', 'Team', 'Create invite code');
  await phone.register('Newcomer', 'newcomer@example.com');
  await phone.fill({ 'Invite code': await desk.page.getByTestId('invite-code').innerText() });
  await phone.tap('Join with code');
  const addButtons = phone.page.getByLabel(/^(Add site|Import sites|Add task)/);
  await expect(phone.control('Mill Lane, completed')).toBeVisible();
  await expect(addButtons).toHaveCount(0);
  await phone.tap('Mill Lane, completed');
  await expect(phone.control('Log visit')).toBeVisible();
  await expect(addButtons).toHaveCount(0);
});

test("the admin's pin follows a viewer's task, and the work survives a restart", async ({ admin, open, server }) => {
  await moveToNoon(admin);
  await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const [phone, desk] = [await open(await admin.invite('viewer')), await open(admin)];
  await desk.tap('Mill Lane, completed', 'Add task');
  await desk.fill({ Title: 'Inspect' });
  await desk.tap('Assignee', 'Crew viewer', 'Save task');
  await expect(desk.control('Save task')).toBeHidden();
  await desk.tap('Back');
  await expect(desk.control('Mill Lane, pending')).toBeVisible();
  await phone.tap('Tasks tab', 'Start Inspect');
  await expect(desk.control('Mill Lane, active')).toBeVisible();
  await phone.tap('Complete Inspect');
  await expect(desk.control('Mill Lane, completed')).toBeVisible();

  await server.restart();
  const fresh = await open(admin);
  await fresh.tap('Reports tab');
  await expect(fresh.control('Tasks completed: 1')).toBeVisible();
});

test('a name that looks like HTML shows as text', async ({ admin, open }) => {
  const name = '<img src=x onerror=alert(1)>';
  await admin.post('/locations', { name, lat: 53, lng: -2 });
  const { page, tap } = await open(admin);
  await expect(page.locator('.leaflet-marker-pane').getByText(name)).toBeVisible();
  await tap(`${name}, completed`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});
