const { once } = require('node:events');
const { readFileSync } = require('node:fs');
const { createServer } = require('node:http');
const { expect, test: base } = require('./fixtures');

const test = base.extend({
  settings: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const tiles = createServer((req, res) => res.end(readFileSync('assets/icon.png'))).listen(0, '127.0.0.1');
      await once(tiles, 'listening');
      const MAP_TILE_URL = `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.png`;
      await provide({ MAP_TILE_URL, MAP_TILE_CREDIT: '<b>Our survey</b>' });
      tiles.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
});

test("MAP_TILE_URL draws the operator's own tiles", async ({ admin, open }) => {
  await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  const { page, text } = await open(admin);
  await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
  await expect(text('<b>Our survey</b>')).toBeVisible();
  await expect(page.locator('.leaflet-towns-pane .leaflet-marker-icon')).toHaveCount(0);
});
