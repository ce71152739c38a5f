import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pathKm } from '@field-service/rules';
import { newAdmin, newMember } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
after(stop);

const HOME = { lat: 52.123456, lng: -1.654321 };

const startOf = ({ startLat, startLng, totalKm }) => ({ lat: startLat, lng: startLng, totalKm });

test('others see where a route starts only when that is a site', async () => {
  const admin = await newAdmin(url);
  const saver = await newMember(admin, 'viewer');
  const site = async (lat) => (await admin.post('/locations', { name: `Mast ${lat}`, lat, lng: -2 })).body;
  const [depot, ...stops] = [await site(53), await site(54), await site(55)];
  const route = { name: 'Round', startLat: HOME.lat, startLng: HOME.lng, stopIds: stops.map(({ id }) => id) };
  const from = ({ lat, lng }) => ({ lat, lng, totalKm: pathKm([{ lat, lng }, ...stops]) });
  const seenBy = async (person, id) => {
    const lists = [(await person.get('/routes')).body.items, (await person.get('/sync')).body.changes.routes];
    return lists.map((routes) => startOf(routes.find((one) => one.id === id)));
  };

  const { body: fromHome } = await saver.post('/routes', route);
  assert.deepEqual(await seenBy(saver, fromHome.id), [from(HOME), from(HOME)]);
  assert.deepEqual(await seenBy(admin, fromHome.id), [from(stops[0]), from(stops[0])]);

  const { body: fromDepot } = await saver.post('/routes', { ...route, startLocationId: depot.id });
  assert.deepEqual(await seenBy(admin, fromDepot.id), [from(depot), from(depot)]);
});
