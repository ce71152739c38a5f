const { expect, test } = require('./fixtures');

const add = async (admin, path, body) => (await admin.post(path, body)).body;
const townNames = (page) => page.locator('.leaflet-towns-pane .leaflet-marker-icon > div').filter({ visible: true });

const twoRegions = async (admin) => {
  const [north, south] = await Promise.all(['North', 'South'].map((name) => add(admin, '/regions', { name })));
  await add(admin, '/locations', { name: 'Moor Top', lat: 55, lng: -2, regionId: north.id });
  await add(admin, '/locations', { name: 'Fell End', lat: 54, lng: -3, regionId: north.id });
  await add(admin, '/locations', { name: 'Quay', lat: 51, lng: -1, regionId: south.id });
};

test('acceptance check 2: add a location by address', async ({ admin, open }) => {
  const { page, control, tap, fill, text } = await open(admin);
  await tap('Add your first site');
  await fill({ Name: 'Harbour Mast', Address: '12 Fore Street, St Austell, UK' });
  await tap('Find address');
  await expect(control('Coordinates')).toHaveValue(/^50\.3\d*, -4\.[78]\d*$/);
  await tap('Save site', 'Move the pin');

  const centre = await control('Coordinates').inputValue();
  await control('Site position').click({ position: { x: 240, y: 70 } });
  await expect(control('Coordinates')).not.toHaveValue(centre);
  const tapped = await control('Coordinates').inputValue();
  const pin = page.locator('.leaflet-marker-draggable');
  await pin.dragTo(control('Site position'), { targetPosition: { x: 200, y: 180 } });
  await expect(control('Coordinates')).not.toHaveValue(tapped);
  await expect(text(/The pin is at the centre/)).toBeHidden();
  await tap('Save site');
  await expect(control('Harbour Mast, completed')).toBeInViewport();
});

test('acceptance check 5: block location delete', async ({ admin, open }) => {
  const site = await add(admin, '/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const task = await add(admin, '/tasks', { title: 'Inspect', locationId: site.id });
  await admin.post(`/tasks/${task.id}/status`, { status: 'active' });
  const { tap, text } = await open(admin);
  await tap('Mill Lane, active', 'Delete site');
  await expect(text(/Mill Lane has 1 open task/)).toBeVisible();
  expect((await admin.get(`/locations/${site.id}`)).body.deleted).toBe(false);
});

test('acceptance check 10: region filter', async ({ admin, open }) => {
  await twoRegions(admin);
  const { page, control, tap, reload } = await open(admin, { viewport: { width: 1280, height: 800 } });
  await expect(control('Quay, completed')).toBeVisible();
  const [row, map] = await Promise.all(['Quay', 'Map of sites'].map((label) => control(label).boundingBox()));
  expect(row.x + row.width).toBeLessThan(map.x);

  await tap('Region filter', 'North', 'Zoom out', 'Zoom out');
  for (const label of ['Moor Top', 'Fell End', 'Moor Top, completed', 'Fell End, completed']) {
    await expect(control(label)).toBeVisible();
  }
  await expect(page.getByLabel(/Quay/).filter({ visible: true })).toHaveCount(0);

  const scale = await page.locator('.leaflet-control-scale').innerText();
  const before = await control('Moor Top, completed').boundingBox();
  await reload();
  await expect(control('Region filter')).toContainText('North');
  await expect(page.locator('.leaflet-control-scale')).toHaveText(scale);
  expect((await control('Moor Top, completed').boundingBox()).x).toBeCloseTo(before.x, -1);
});

test('clusters zoom, one spot opens a chooser and a long-press fills the basket, across 180°', async ({
  admin,
  open,
}) => {
  for (const [name, lat, lng] of [
    ['Bay A', -16.8, 179.99],
    ['Bay B', -16.8, 179.99],
    ['Jetty', -16.8, -179.99],
    ['Far Point', -18.1, 177.4],
  ]) {
    await add(admin, '/locations', { name, lat, lng });
  }
  const { page, control, tap, text } = await open(admin, { viewport: { width: 320, height: 568 } });
  // The first fit keeps the outermost site clear of the buttons at the map's edge.
  await expect.poll(async () => (await control('Far Point, completed').boundingBox()).x).toBeGreaterThan(44);
  await tap('Cluster, 3 sites: 3 completed');
  await control('Jetty, completed').click({ delay: 700 });
  await expect(control('Route · 1 stop')).toBeVisible();
  await expect(control('Log visit')).toBeHidden();
  await tap('Cluster, 2 sites: 2 completed');
  await expect(text('2 sites here')).toBeVisible();
  await tap('Bay B');
  await expect(page.getByRole('heading', { name: 'Bay B' })).toBeVisible();
  await tap('Back', 'Fit to sites', 'Far Point, completed');
  await expect(page.getByRole('heading', { name: 'Far Point' })).toBeVisible();
});

test('a pin lies over the dot of someone who stands there, and its name opens it too', async ({ admin, open }) => {
  await twoRegions(admin);
  const geolocation = { latitude: 54, longitude: -3 };
  const { page, control } = await open(admin, { geolocation, permissions: ['geolocation'] });
  const pin = control('Fell End, completed');
  const dot = page.locator('.leaflet-marker-pane > :not(.leaflet-interactive)');
  const levelOf = (marker) => marker.evaluate(({ style }) => Number(style.zIndex));
  await expect.poll(async () => (await levelOf(pin)) > (await levelOf(dot))).toBe(true);
  await pin.getByText('Fell End').click();
  await expect(page.getByRole('heading', { name: 'Fell End' })).toBeVisible();
});

test('the map names towns without collisions, has a true scale and asks no other server', async ({
  admin,
  open,
  server,
}) => {
  await twoRegions(admin);
  const { page, control, fill, signIn, text } = await open(null, { viewport: { width: 1600, height: 1000 } });
  const origins = new Set();
  page.on('request', (request) => /^http/.test(request.url()) && origins.add(new URL(request.url()).origin));
  await signIn(admin);
  await expect(townNames(page).getByText('London', { exact: true })).toBeVisible();
  const boxes = await townNames(page).evaluateAll((names) =>
    names.map((name) => name.getBoundingClientRect().toJSON()),
  );
  const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(boxes.length).toBeGreaterThan(15);
  expect(boxes.filter((a, index) => boxes.slice(0, index).some((b) => overlap(a, b)))).toEqual([]);

  // Fell End and Quay are 359 km apart.
  const [a, b] = await Promise.all(['Fell End', 'Quay'].map((name) => control(`${name}, completed`).boundingBox()));
  const scale = page.locator('.leaflet-control-scale-line');
  const kmPerPixel = parseFloat(await scale.innerText()) / (await scale.boundingBox()).width;
  expect((Math.hypot(a.x - b.x, a.y - b.y) * kmPerPixel) / 359).toBeCloseTo(1, 1);

  await fill({ 'Search sites': 'Moor Top' });
  await expect(control('Open in Google Maps')).toBeVisible();
  await expect(control('Add streets')).toBeVisible();
  await expect(text(/^[\d.]+ k?m (north|south|east|west)\S* of \w/)).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test('the sharing switch is in sight on the map, on the list and with no sites', async ({ admin, open }) => {
  const { control, tap, fill, text } = await open(admin, { viewport: { width: 320, height: 568 } });
  const isUncovered = () => control('Share my position').click({ trial: true });
  await expect(text('No sites yet')).toBeVisible();
  await isUncovered();
  await twoRegions(admin);
  await tap('Fit to sites');
  await isUncovered();
  await fill({ 'Search sites': 'nothing' });
  await expect(text('No sites match')).toBeVisible();
  await isUncovered();
  await tap('Show list');
  await expect(control('Share my position')).toBeInViewport({ ratio: 1 });
});

test('a pin that is first needed with no connection still has its image', async ({ admin, open }) => {
  await twoRegions(admin);
  const { page, context, control, tap, fill } = await open(admin);
  await expect(control('Quay, completed')).toBeVisible();
  const failed = [];
  page.on('requestfailed', (request) => request.resourceType() === 'image' && failed.push(request.url()));
  await context.setOffline(true);
  await tap('Add site');
  await fill({ Name: 'Yard', Coordinates: '52, -1' });
  await expect(page.locator('.leaflet-marker-draggable')).toBeVisible();
  await tap('Save site');
  await expect(control('Yard, completed')).toBeVisible();
  expect(failed).toEqual([]);
});

for (const when of ['before', 'after']) {
  test(`a new site’s map starts among the other sites, when its address is opened ${when} they load`, async ({
    admin,
    open,
    server,
  }) => {
    await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
    const { page, control, fill, signIn } = await open();
    let load;
    const loading = new Promise((resolve) => (load = resolve));
    if (when === 'before') await page.route(/\/api\/sync/, (route) => loading.then(() => route.continue()));
    await signIn(admin);
    if (when === 'after') await control('Mill Lane, completed').waitFor();
    await page.goto(`${server.url}/site-form`);
    await fill({ Name: 'Yard' });
    load();
    await expect(control('Site position').getByText(/^\d+ m$/)).toBeVisible();
    await control('Site position').click();
    await expect(control('Coordinates')).not.toBeEmpty();
    const point = (await control('Coordinates').inputValue()).split(', ').map(Number);
    expect(point).toEqual([expect.closeTo(53), expect.closeTo(-2)]);
    await expect(control('Name')).toHaveValue('Yard');
  });
}
