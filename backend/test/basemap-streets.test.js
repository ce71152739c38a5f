import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { distanceM, tileAt } from '@field-service/rules';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { readSettings } from '../src/config/settings.config.js';
import { openMapFile } from '../src/services/basemap/map-file.js';
import { newAdmin } from './support/client.js';
import { startStandIn } from './support/stand-in.js';
import { nearTruro, writeStreetMap } from './fixtures/street-map.js';
import { throwawayFolder } from './support/throwaway.js';

const folder = throwawayFolder();
const GOOD = writeStreetMap(join(folder, 'good.pmtiles'));
const startWith = (MAP_FILE) => startStandIn({ mapFilePath: readSettings({ MAP_FILE }).mapFilePath });

const { url, stop } = await startWith(GOOD);
after(stop);
const admin = await newAdmin(url);
const best = async (address) => (await admin.get(`/geocode?q=${encodeURIComponent(address)}`)).body.results[0];

test('tiles come from the map file, whether or not the caller takes gzip, with its credit as text', async () => {
  const { streets } = await (await fetch(`${url}/basemap/settings`)).json();
  assert.deepEqual([streets.credit, streets.maxZoom], ['© Our survey', 15]);
  const { x, y } = tileAt(nearTruro(100, 0), 15);
  for (const encoding of ['gzip', 'identity']) {
    const answer = await fetch(`${url}/basemap/streets/15/${x}/${y}.mvt`, { headers: { 'Accept-Encoding': encoding } });
    const { roads } = new VectorTile(new PbfReader(await answer.arrayBuffer())).layers;
    assert.equal(roads.feature(0).properties.name, 'Lemon Terrace');
  }
  const statusOf = async (square) => (await fetch(`${url}/basemap/streets/${square}.mvt`)).status;
  assert.deepEqual(await Promise.all(['15/0/0', '16/0/0', '2/4/0', '2/x/0'].map(statusOf)), [204, 404, 404, 404]);
});

test('a wrong or damaged map file stops the start with one sentence', async () => {
  const bytes = readFileSync(GOOD);
  const fileOf = (name, content) => (writeFileSync(join(folder, name), content), join(folder, name));
  const tilesStart = Number(bytes.readBigUInt64LE(56));
  const whole = await openMapFile(GOOD);
  const outskirts = await whole.storedTile(tileAt(nearTruro(2400, 0), 15)).finally(whole.close);
  const outskirtsAt = bytes.lastIndexOf(outskirts);
  const blankOutskirts = Buffer.from(bytes).fill(0, outskirtsAt, outskirtsAt + outskirts.length);
  for (const [path, fault] of [
    [join(folder, 'missing'), 'does not exist'],
    [folder, 'is a folder, not a PMTiles file'],
    [fileOf('empty', ''), 'is not a PMTiles file'],
    [fileOf('short', bytes.subarray(0, -10)), 'is cut short, so copy or download it again'],
    [fileOf('no-index', Buffer.from(bytes).fill(1, 127, 150)), 'is damaged, so copy or download it again'],
    [fileOf('no-tiles', Buffer.from(bytes).fill(1, tilesStart)), 'is damaged, so copy or download it again'],
    [fileOf('blank-outskirts', blankOutskirts), 'is damaged, so copy or download it again'],
    [writeStreetMap(join(folder, 'old'), { roadKind: 'pmap:kind' }), 'is not a version 4 Protomaps base map'],
  ]) {
    await assert.rejects(startWith(path), { message: `MAP_FILE names ${path}, which ${fault}.` });
  }
});

test('an address finds its street, and its house where the file has that number', async () => {
  for (const [address, precision, east, south] of [
    ['Lemon Terrace, Truro', 'street', 100, 0],
    ['lemon tce, truro, cornwall TR1 2AB', 'street', 100, 0],
    ['12 Lemon Terrace, Truro, UK', 'address', 85, 100],
    ['Lemon Terrace 12, Truro', 'address', 85, 100],
    ['Unit 3, 16 Lemon Terrace, Truro', 'address', 85, 140],
    ['15 Lemon Terrace, Truro', 'street', 100, 0],
    ['7 Lemon Terrace, Truro', 'street', 100, 0],
    ['7 Back Lane Truro', 'address', 165, 100],
  ]) {
    const found = await best(address);
    assert.equal(found.precision, precision, address);
    assert.ok(distanceM(found, nearTruro(east, south)) <= 2, address);
  }
});

test('a street of another name or another town gives only the town', async () => {
  for (const address of ['Old Lemon Terrace, Truro', 'Far Road, Truro', 'Lemon Terrace, Truro, Canada', 'Truro']) {
    assert.equal((await best(address)).precision, 'town', address);
  }
});

test('a tile address must be a template of a web address', async () => {
  const add = (tiles) => admin.post('/map-layers', { name: 'Aerial', url: tiles });
  assert.equal((await add('https://{s}.example.com/{z}/{x}/{y}.jpg?key=1')).status, 201);
  for (const tiles of ['https://example.com/map', 'javascript:alert(1)//{z}/{x}/{y}', 'https://a.b/{z}/{x}/{y}/{k}']) {
    assert.match((await add(tiles)).body.error.fields.url, /^Tile address must look like/);
  }
});
