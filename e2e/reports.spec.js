const { readFileSync } = require('node:fs');
const { expect, test } = require('@playwright/test');
const { runServer } = require('./server');

test('acceptance check 11: export', async ({ page, context }, { outputDir }) => {
  const { newAdmin, PASSWORD } = await import('../backend/test/support/client.js');
  const { countRows } = await import('../backend/test/support/read-export.js');
  const server = await runServer(outputDir);
  const control = (label) => page.getByLabel(label, { exact: true });
  try {
    const admin = await newAdmin(server.url);
    const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
    for (const outcome of ['done', 'issue', 'no_access']) await admin.post('/visits', { locationId: site.id, outcome });
    await admin.post('/tasks', { title: 'Inspect', locationId: site.id });

    await page.goto(server.url);
    await control('E-mail').fill(admin.user.email);
    await control('Password').fill(PASSWORD);
    for (const label of ['Sign in', 'Reports tab']) await control(label).click();
    await control('From').fill('2999-01-01');
    await expect(page.getByText('The range must not end before it starts.')).toBeVisible();
    await control('This week').click();
    for (const label of ['Visits: 3', 'Tasks: 1']) await expect(control(label)).toBeVisible();

    for (const label of ['Export Excel', 'Export PDF']) {
      const [download] = await Promise.all([page.waitForEvent('download'), control(label).click()]);
      const bytes = readFileSync(await download.path());
      expect(await countRows(download.suggestedFilename(), bytes)).toEqual({ Visits: 3, Tasks: 1 });
    }

    await context.setOffline(true);
    await expect(page.getByText('Exports need a connection.')).toBeVisible();
    await expect(control('Export Excel')).toBeDisabled();
    await context.setOffline(false);
    await expect(control('Export Excel')).toBeEnabled();
  } finally {
    await server.stop();
  }
});
