const { expect, test } = require('./fixtures');

test('an admin lets an alarm in by key, hears of its task, and revokes the key', async ({ admin, open, server }) => {
  const { clientOf } = await import('../backend/test/support/client.js');
  await admin.post('/locations', { name: 'Mill Lane', code: 'ML-1', lat: 52, lng: -1 });
  const { page, tap, fill, text } = await open(admin);
  await page.goto(`${server.url}/keys`);
  await expect(text('No keys')).toBeVisible();
  await fill({ 'Name of the system': 'Alarm panel' });
  await tap('Read-only', 'Create key');
  const alarm = clientOf(server.url, await page.getByTestId('api-key').innerText());
  await tap('I have saved it');
  await expect(page.getByTestId('api-key')).toHaveCount(0);
  await expect(text('Never used')).toBeVisible();

  const task = { title: 'Door alarm', locationCode: 'ML-1', urgent: true };
  expect((await alarm.post('/tasks', task)).status).toBe(201);
  await page.goto(`${server.url}/inbox`);
  await expect(text('Mill Lane · Alarm panel created it with nobody assigned')).toBeVisible();

  await page.goto(`${server.url}/keys`);
  await expect(text(/^Last used/)).toBeVisible();
  await tap('Revoke the key for Alarm panel', 'Revoke key');
  await expect(text('No keys')).toBeVisible();
  expect((await alarm.post('/tasks', task)).status).toBe(401);
});
