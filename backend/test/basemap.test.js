import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSettings } from '../src/config/settings.config.js';
import { startStandIn } from './support/stand-in.js';

const TILES = 'https://{s}.tiles.example.com:8443/dark/{z}/{x}/{y}{r}.png?style=1';
const tilesOf = (url) => readSettings({ MAP_TILE_URL: url, MAP_TILE_CREDIT: 'Our survey' }).mapTiles;

const { crashReportOrigin } = readSettings({ EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/7' });
const { url, stop } = await startStandIn({ mapTiles: tilesOf(TILES), crashReportOrigin });
after(stop);

const get = (path) => fetch(`${url}/basemap/${path}`);
const namesIn = async (square) => (await (await get(`towns/${square}`)).json()).map(({ name }) => name);

test('a square has its largest towns first, and smaller ones appear as squares shrink', async () => {
  const britain = await namesIn('4/7/5');
  assert.equal(britain[0], 'London');
  assert.equal(britain.length, 60);
  assert.ok(!britain.includes('Truro'));
  assert.ok((await namesIn('8/124/86')).includes('Truro'));
  assert.equal((await namesIn('8/147/98'))[0], 'İzmir');
  assert.deepEqual(await namesIn('8/100/100'), []);
});

test('a square that does not exist is not found, and is not kept by the browser', async () => {
  for (const square of ['11/0/0', '2/4/0', '2/0/-1', '2/x/0', '1.5/0/0']) {
    const { status, headers } = await get(`towns/${square}`);
    assert.deepEqual([status, headers.get('cache-control')], [404, null]);
  }
});

test('the finer coastlines are served for keeping', async () => {
  const response = await get('countries');
  assert.match(response.headers.get('cache-control'), /max-age=\d{7}/);
  assert.equal((await response.json()).type, 'Topology');
});

test("MAP_TILE_URL reaches the map, and the page may load any admin's tiles, naming only its origin", async () => {
  const response = await get('settings');
  assert.deepEqual(await response.json(), { tileUrl: TILES, tileCredit: 'Our survey' });
  assert.match(response.headers.get('content-security-policy'), /img-src [^;]*https:[ ;]/);
  assert.equal(response.headers.get('referrer-policy'), 'strict-origin');
});

test('the page may send crash reports to the DSN that is set, and call no other server', async () => {
  const policy = (await get('settings')).headers.get('content-security-policy');
  assert.equal(/connect-src ([^;]*)/.exec(policy)[1], "'self' data: blob: https://sentry.example.com");
  assert.throws(() => readSettings({ EXPO_PUBLIC_SENTRY_DSN: 'yes' }), /must be a web address/);
});

test('MAP_TILE_URL is optional, and one that is no tile address is refused', () => {
  assert.equal(tilesOf(undefined), null);
  for (const bad of [
    'tiles.example.com/{z}/{x}/{y}',
    'https://tiles.example.com/map.png',
    'https://tiles.example.com; img-src */{z}/{x}/{y}',
    'https://tiles.example.com/{z}/{x}/{y}?key={key}',
  ]) {
    assert.throws(() => tilesOf(bad), /MAP_TILE_URL must look like/);
  }
});
