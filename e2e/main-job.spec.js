const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { expect, test } = require('@playwright/test');
const { runServer } = require('./server');

let dataDir;
let server;

test.beforeAll(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'field-service-'));
  server = await runServer(dataDir);
});

test.afterAll(async () => {
  await server.stop();
  rmSync(dataDir, { recursive: true });
});

const control = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
const tap = (page, label) => control(page, label).click();

const visit = async (browser) => {
  const page = await (await browser.newContext()).newPage();
  await page.goto(server.url);
  return page;
};

const enterAs = async (page, email, button) => {
  await control(page, 'E-mail').fill(email);
  await control(page, 'Password').fill('correct horse battery');
  await tap(page, button);
};

const register = async (browser, name, email) => {
  const page = await visit(browser);
  await tap(page, 'Create an account');
  await control(page, 'Name').fill(name);
  await enterAs(page, email, 'Register');
  return page;
};

test('sites on the map, a task assigned, a viewer completing it', async ({ browser }) => {
  const admin = await register(browser, 'Grid Admin', 'admin@example.com');
  await test.step('Register and create a workspace', async () => {
    await control(admin, 'Workspace name').fill('North Grid');
    await tap(admin, 'Create workspace');
    await expect(control(admin, 'Add your first site')).toBeVisible();
  });

  await test.step('Import sites', async () => {
    await tap(admin, 'Import sites');
    const [chooser] = await Promise.all([admin.waitForEvent('filechooser'), tap(admin, 'Choose file')]);
    await chooser.setFiles('test/fixtures/sites.csv');
    await tap(admin, 'Confirm import');
    await tap(admin, 'Done');
    await expect(admin.getByText('3 sites', { exact: true }).first()).toBeVisible();
  });

  const viewer = await register(browser, 'Crew Viewer', 'viewer@example.com');
  await test.step('Join as viewer', async () => {
    for (const label of ['Settings tab', 'Team', 'Create invite code']) await tap(admin, label);
    await control(viewer, 'Invite code').fill(await admin.getByTestId('invite-code').innerText());
    await tap(viewer, 'Join with code');
    await expect(control(viewer, 'Mill Lane, completed')).toBeVisible();
    await expect(viewer.getByLabel(/^(Add site|Import sites)/)).toHaveCount(0);
    await tap(viewer, 'Tasks tab');
    await tap(admin, 'Back');
    await tap(admin, 'Map tab');
  });

  await test.step('Assign a task', async () => {
    await tap(admin, 'Mill Lane, completed');
    await tap(admin, 'Add task');
    await control(admin, 'Title').fill('Inspect');
    for (const label of ['Assignee', 'Crew Viewer', 'Save task']) await tap(admin, label);
    await expect(control(admin, 'Save task')).toBeHidden();
    await tap(admin, 'Back');
    await expect(control(admin, 'Mill Lane, pending')).toBeVisible();
  });

  await test.step('Task status flow, and Block location delete', async () => {
    await tap(viewer, 'Start Inspect');
    await tap(admin, 'Mill Lane, active');
    await tap(admin, 'Delete site');
    await expect(admin.getByText(/Mill Lane has 1 open task/)).toBeVisible();
    await tap(admin, 'Back');
    await tap(viewer, 'Complete Inspect');
    await expect(control(admin, 'Mill Lane, completed')).toBeVisible();
  });

  await test.step('A name that looks like HTML shows as text', async () => {
    const name = '<img src=x onerror=alert(1)>';
    await tap(admin, 'Add site');
    await control(admin, 'Name').fill(name);
    await control(admin, 'Coordinates').fill('51.6, -2.3');
    await tap(admin, 'Save site');
    await tap(viewer, 'Map tab');
    await expect(viewer.locator('.leaflet-marker-pane').getByText(name)).toBeVisible();
    await tap(viewer, `${name}, completed`);
    await expect(viewer.getByRole('heading', { name })).toBeVisible();
    await expect(viewer.locator('img[src="x"]')).toHaveCount(0);
  });

  await test.step('Everything survives a restart', async () => {
    await server.stop();
    server = await runServer(dataDir, new URL(server.url).port);
    const fresh = await visit(browser);
    await enterAs(fresh, 'admin@example.com', 'Sign in');
    await expect(control(fresh, 'Mill Lane, completed')).toBeVisible();
    await tap(fresh, 'Reports tab');
    await expect(control(fresh, 'Tasks completed: 1')).toBeVisible();
  });
});
