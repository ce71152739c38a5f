import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceKm } from '@field-service/rules';
import { clientOf, newAdmin } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const admin = await newAdmin(url);
const lookUp = (address, person = admin) => person.get(`/geocode?q=${encodeURIComponent(address)}`);
const best = async (address, person) => (await lookUp(address, person)).body.results?.[0];

for (const [address, lat, lng] of [
  ['Munich', 48.14, 11.58],
  ['München', 48.14, 11.58],
  ['Marienplatz 8, 80331 München, Deutschland', 48.14, 11.58],
  ['Paris', 48.85, 2.35],
  ['Paris, Texas', 33.66, -95.56],
  ['paris tx', 33.66, -95.56],
  ['800 E Monroe St, Springfield, IL 62701', 39.8, -89.64],
  ['10 Downing Street, London SW1A 2AA, UK', 51.51, -0.13],
  ['Via Roma 1, 20121 Milano MI, Italia', 45.46, 9.19],
  ['Via Roma 1, Torino, TO', 45.07, 7.69],
  ['London, ON', 42.98, -81.23],
  ['12 London Road, Oxford', 51.75, -1.26],
  ['12 High Street Banbury', 52.06, -1.34],
  ['350 5th Ave, New York, NY 10118, USA', 40.71, -74.01],
  ['Saint Louis, Missouri', 38.63, -90.2],
  ['Kadıköy, İstanbul', 41.01, 28.97],
]) {
  test(`"${address}" finds its town`, async () => {
    const found = await best(address);
    assert.equal(found?.precision, 'town');
    assert.ok(distanceKm(found, { lat, lng }) < 10, found.label);
  });
}

test('nonsense is not found', async () => {
  for (const address of [
    'qwxzzy plonk',
    '???',
    '99 Nowhere Street, Zzyzzqq',
    'this is not a real place',
    'Munich, Japan',
  ]) {
    const { status, body } = await lookUp(address);
    assert.deepEqual([status, body.error?.code], [404, 'address_not_found'], address);
  }
});

test('coordinates and map links are exact', async () => {
  for (const text of ['52.1, -1.3', 'https://www.google.com/maps/@52.1,-1.3,15z'])
    assert.deepEqual(await best(text), { label: '52.1, -1.3', lat: 52.1, lng: -1.3, precision: 'exact' });
});

test("a workspace's sites guide its own look-ups and nobody else's", async () => {
  const local = await newAdmin(url);
  await local.post('/locations', { name: 'Depot', address: '4 Mill Lane, Boston', lat: 52.97, lng: -0.03 });
  await local.post('/locations', { name: 'Mast', address: 'Boston', lat: 52.99, lng: -0.05 });
  assert.match((await best('Boston', local)).label, /United Kingdom/);
  assert.match((await best('Boston')).label, /United States/);
  const known = { label: '4 Mill Lane, Boston (Depot)', lat: 52.97, lng: -0.03, precision: 'address' };
  assert.deepEqual(await best('4 mill lane boston', local), known);
  assert.equal((await best('4 Mill Lane, Boston')).precision, 'town');
});

test('a look-up needs a member and an address', async () => {
  assert.equal((await lookUp('Paris', clientOf(url))).status, 401);
  assert.equal((await lookUp(' ')).status, 400);
});
