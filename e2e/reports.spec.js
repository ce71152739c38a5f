const { readFileSync } = require('node:fs');
const { expect, moveToNoon, test } = require('./fixtures');

test('acceptance check 11: export', async ({ admin, open }) => {
  const { countRows } = await import('../backend/test/support/read-export.js');
  await moveToNoon(admin);
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  for (const outcome of ['done', 'issue', 'no_access']) await admin.post('/visits', { locationId: site.id, outcome });
  await admin.post('/tasks', { title: 'Inspect', locationId: site.id });

  const { page, context, control, tap, fill, text } = await open(admin);
  await tap('Reports tab');
  await fill({ From: '2099-01-01' });
  await expect(text('The range must not end before it starts.')).toBeVisible();
  await tap('This week');
  for (const label of ['Visits: 3', 'Tasks: 1']) await expect(control(label)).toBeVisible();

  for (const label of ['Export Excel', 'Export PDF']) {
    const [download] = await Promise.all([page.waitForEvent('download'), tap(label)]);
    const bytes = readFileSync(await download.path());
    expect(await countRows(download.suggestedFilename(), bytes)).toEqual({ Visits: 3, Tasks: 1 });
  }

  await context.setOffline(true);
  await expect(text('Exports need a connection.')).toBeVisible();
  await expect(control('Export Excel')).toBeDisabled();
  await context.setOffline(false);
  await expect(control('Export Excel')).toBeEnabled();
});
