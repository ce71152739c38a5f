const { expect, test } = require('./fixtures');

test('a programme is set up, colours the map and lets a site go', async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Mill Lane', type: 'Primary', lat: 53, lng: -2 });
  await admin.post('/locations', { name: 'Kiosk', type: 'Secondary', lat: 53.2, lng: -2.2 });
  const user = await open(admin, { viewport: { width: 390, height: 844 } });
  await user.tap('Tasks tab', 'More', 'Programmes', 'New programme', 'Primary');
  await user.fill({ Title: 'Inspect' });
  await expect(user.text('Covers 1 site')).toBeVisible();
  await user.tap('Save programme', 'Inspect, 0% up to date', 'Never done: 1', 'Show on map', 'Clear all filters');
  await expect(user.control('Kiosk, in no programme')).toBeVisible();
  await user.tap('Mill Lane, never done');
  await expect(user.control('Inspect, never done')).toBeVisible();

  await user.tap('Inspect', 'Exclude this site', 'Exclude');
  await expect.poll(async () => (await admin.get('/tasks')).body.items).toEqual([]);
  await expect(user.control('Inspect, never done')).toBeHidden();
});

test('no control of the map lies over a site at the corners of its first view', async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Fell', lat: 54, lng: -3 });
  await admin.post('/locations', { name: 'Cliff', lat: 54, lng: 0 });
  await admin.post('/locations', { name: 'Fen', lat: 52, lng: 0 });
  const yearly = { every: { count: 1, unit: 'year' }, leadDays: 0, startOn: '2999-01-01' };
  await admin.post('/programmes', { title: 'Inspect', ...yearly });
  const user = await open(admin, { viewport: { width: 1440, height: 900 } });
  await user.tap('Colour by', 'Compliance');
  for (const name of ['Fell', 'Cliff', 'Fen']) await user.control(`${name}, never done`).click({ trial: true });
});

test('a task repeats from its own form, and its completion counts offline', async ({ admin, open }) => {
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  await admin.post('/tasks', { title: 'Mow', locationId: site.id, dueAt: new Date().toISOString() });
  await admin.post('/visits', { locationId: site.id, outcome: 'no_access' });
  const user = await open(admin, { viewport: { width: 390, height: 844 } });
  await user.page.goto(`${admin.url}/sites/${site.id}`);
  await expect(user.text('No access')).toBeVisible();
  await expect(user.text('Last visited')).toBeHidden();

  await user.context.setOffline(true);
  await user.tap('Mow', 'Edit task', 'Repeat', 'Every month', 'Save task', 'Start', 'Complete', 'Programme: Mow');
  await expect(user.control('In date: 1')).toBeVisible();
  await user.context.setOffline(false);
  const states = async () => {
    const [programme] = (await admin.get('/programmes')).body.items;
    return programme && (await admin.get(`/programmes/${programme.id}/sites`)).body.items.map(({ state }) => state);
  };
  await expect.poll(states).toEqual(['in_date']);
});
