import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceKm } from '@field-service/rules';
import { clientOf, newAdmin } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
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
  ['sisli', 41.06, 28.99],
  ['Москва', 55.75, 37.62],
  ['1600 Pennsylvania Avenue, Washington, DC 20500', 38.9, -77.04],
  ['5 Main St, Holland, Michigan, United States', 42.79, -86.11],
  ['Las Vegas, New Mexico', 35.59, -105.22],
  ['Athens, Georgia', 33.96, -83.38],
  ['Tbilisi, Georgia', 41.69, 44.83],
  ['Richmond, Surrey, UK', 51.46, -0.31],
  ['Junín 1116, Recoleta, Buenos Aires, Argentina', -34.59, -58.39],
  ['Sydney 2000, Australia', -33.87, 151.21],
  ['1 Fullerton Road, Singapore 049213', 1.29, 103.85],
  ['Via Nazionale 5, Roma', 41.89, 12.51],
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
    'Munich, Texas',
    'Munich, TX 75001',
    '3 Dam Road, Qwxzzy, Washington, United States',
    'Qwxzzy, New Mexico',
    'Texas',
    'California, USA',
    'https://maps.app.goo.gl/a',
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

test("a site's address is known however much of it is typed, but not in another town or once deleted", async () => {
  const local = await newAdmin(url);
  const site = (await local.post('/locations', { name: 'Post', address: 'Torstraße 165', lat: 52.53, lng: 13.4 })).body;
  await local.post('/locations', { name: 'Pier', address: '7 Quay Road, Poole', lat: 50.71, lng: -1.99 });
  await local.post('/locations', { name: 'Farm', address: 'Manor Farm, Bodmin', lat: 50.47, lng: -4.7 });
  const precisionOf = async (address) => (await best(address, local))?.precision;
  for (const address of ['torstr. 165', 'Torstrasse 165, 10115 Berlin', '7 quay rd', 'Manor Farm, Bodmin'])
    assert.equal(await precisionOf(address), 'address', address);
  for (const address of ['Torstraße 165, Hamburg', 'Torstraße 16, Berlin', '77 Quay Road, Poole'])
    assert.equal(await precisionOf(address), 'town', address);
  await local.delete(`/locations/${site.id}`);
  assert.equal(await precisionOf('Torstraße 165, Berlin'), 'town');
});

test('a province that is named outweighs the nearness of sites', async () => {
  const local = await newAdmin(url);
  await local.post('/locations', { name: 'Depot', lat: 48.86, lng: 2.35 });
  assert.equal((await best('Paris, Texas', local)).label, 'Paris, Texas, United States');
});

test('a look-up needs a member and an address', async () => {
  assert.equal((await lookUp('Paris', clientOf(url))).status, 401);
  assert.equal((await lookUp(' ')).status, 400);
});

test('a site is offered only where the address says that it is', async () => {
  const local = await newAdmin(url);
  await local.post('/locations', { name: 'Plant', address: '177 Private Road', lat: 31.5, lng: -97.2 });
  for (const address of ['177 Private Road', '177 Private Road, Texas', '177 Private Rd, TX 76701, USA'])
    assert.equal((await best(address, local))?.precision, 'address', address);
  for (const place of ['Ohio', 'OH', 'Ohio, USA', 'Canada', 'Temple, Texas', 'Qwxzzy'])
    assert.notEqual((await best(`177 Private Road, ${place}`, local))?.precision, 'address', place);
});

test('text that is a coordinate never matches a town', async () => {
  for (const text of ['48,2° N, 11,6° O', '98.2 N, 11.6 O', '48.2 Nord, 211.6 West', 'Y 5340000, X 691000'])
    assert.notEqual((await best(text))?.precision, 'town', text);
});
