const { once } = require('node:events');
const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { createServer } = require('node:http');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { expect, test: base } = require('./fixtures');

const loadFixture = () => import('../backend/test/fixtures/street-map.js');

const test = base.extend({
  settings: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'field-service-map-'));
      await provide({ MAP_FILE: (await loadFixture()).writeStreetMap(join(folder, 'truro.pmtiles')) });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const hasStreets = (page) =>
  page
    .locator('canvas.leaflet-tile-loaded')
    .evaluateAll((tiles) =>
      tiles.some((tile) => tile.getContext('2d').getImageData(0, 0, 256, 256).data.some(Boolean)),
    );

const countKeptTiles = () =>
  new Promise((resolve) => {
    indexedDB.open('street-tiles').onsuccess = ({ target }) => {
      const counting = target.result.transaction('tiles').objectStore('tiles').count();
      counting.onsuccess = () => resolve(counting.result);
    };
  });

test('the streets round an open task are there with no signal, though never shown', async ({ admin, open }) => {
  const { nearTruro } = await loadFixture();
  const site = (await admin.post('/locations', { name: 'Kiosk', ...nearTruro(120, 0) })).body;
  await admin.post('/locations', { name: 'Moor Top', lat: 55, lng: -2 });
  await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id });
  const { page, context, control, tap, signIn, text } = await open();
  const fetchedAhead = page.waitForResponse(/basemap\/streets\/8\//);
  await signIn(admin);
  await fetchedAhead;
  await expect(text(/© Our survey/)).toBeVisible();
  expect(await hasStreets(page)).toBe(false);

  await context.setOffline(true);
  await tap('Show list', 'Show Kiosk on the map');
  await expect.poll(() => hasStreets(page)).toBe(true);
  await expect(control('Open in Google Maps')).toBeHidden();
  await tap('Show list', 'Show Moor Top on the map');
  await expect(control('Open in Google Maps')).toBeVisible();
});

test('the streets kept by a tab that was closed go when the app is next opened', async ({ admin, open }) => {
  const site = (await admin.post('/locations', { name: 'Kiosk', ...(await loadFixture()).nearTruro(120, 0) })).body;
  await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id });
  const first = await open(admin);
  await expect.poll(() => hasStreets(first.page)).toBe(true);
  await expect.poll(() => first.page.evaluate(countKeptTiles)).toBeGreaterThan(0);
  await first.page.close();
  const { page } = await open(null, { context: first.context });
  await expect.poll(() => page.evaluate(countKeptTiles)).toBe(0);
});

test("an admin's tile address reaches everyone's layer switch, and is told our origin", async ({
  admin,
  open,
  server,
}) => {
  const referrers = new Set();
  const tiles = createServer((req, res) => {
    referrers.add(req.headers.referer);
    res.end(readFileSync('assets/icon.png'));
  }).listen(0, '127.0.0.1');
  await once(tiles, 'listening');
  try {
    await admin.post('/locations', { name: 'Moor Top', lat: 55, lng: -2 });
    const desk = await open(admin);
    await desk.tap('Settings tab', 'Map layers', 'Add a tile address');
    await desk.fill({ 'Layer name': 'Aerial', 'Tile address': 'https://example.com/map', Credit: 'Flown in May' });
    await desk.tap('Save layer');
    await expect(desk.text(/Tile address must look like/)).toBeVisible();
    await desk.fill({ 'Tile address': `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.png` });
    await desk.tap('Save layer');

    const { page, tap, text } = await open(await admin.invite('viewer'));
    await tap('Map layer', 'Aerial');
    await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
    await expect(text('Flown in May')).toBeVisible();
    expect([...referrers]).toEqual([`${server.url}/`]);
    await tap('Map layer', 'Streets');
    await expect(page.locator('img.leaflet-tile')).toHaveCount(0);
  } finally {
    tiles.close().closeAllConnections();
  }
});

test('a layer that does not load says so, in lines that stay clear of the sharing switch', async ({
  admin,
  open,
  server,
}) => {
  await admin.post('/locations', { name: 'Moor Top', lat: 55, lng: -2 });
  const credit = 'Flown in May for the county survey, under licence. '.repeat(3).trim();
  await admin.post('/map-layers', { name: 'Aerial', url: `${server.url}/no-tiles/{z}/{x}/{y}.png`, credit });
  const { control, tap, text } = await open(admin);
  await tap('Map layer', 'Aerial');
  const warning = text(`This layer did not load here. Check your connection, or choose another. · ${credit}`);
  const gap = async () => {
    const { y, height } = await control('Share my position').boundingBox();
    return (await warning.boundingBox()).y - y - height;
  };
  await expect.poll(gap).toBeGreaterThan(0);
});
