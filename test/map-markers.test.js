import fc from 'fast-check';
import { boundsOfRegion, fitBounds } from '../src/utils/map-bounds';
import {
  clusterRegions,
  clusterSites,
  markerAt,
  MAX_MARKERS,
  shareOneSpot,
  viewportOf,
} from '../src/utils/map-markers';
import { filterSites, NO_FILTERS, NONE, openWorkBySite, siteOf } from '../src/utils/site-search';

const NOW = '2027-01-06T09:00:00.000Z';
const PHONE = { width: 390, height: 520 };

const sitesOf = (locations, tasks = []) => {
  const work = openWorkBySite(tasks);
  return locations.map((fields, id) =>
    siteOf({ id, name: `Site ${id}`, lat: 0, lng: 0, ...fields }, work.get(id), NOW),
  );
};
const fitted = (sites, size = PHONE) => viewportOf(fitBounds(sites), size);
const namesOf = (sites, filters) => filterSites(sites, { ...NO_FILTERS, ...filters }).map(({ name }) => name);

test('a fitted map counts every site once, in a bounded number of markers', () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -179.999, max: 179.999, noNaN: true }),
  });
  const size = fc.record({ width: fc.integer({ min: 300, max: 3000 }), height: fc.integer({ min: 200, max: 2000 }) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 600, size: 'max' }), size, (points, window) => {
      const sites = sitesOf(points.map(({ lat, lng }) => ({ lat: lat * 0.9, lng })));
      const markers = clusterSites(sites, fitted(sites, window));
      expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
      expect(markers.reduce((total, marker) => total + marker.sites.length, 0)).toBe(sites.length);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('sites either side of the 180° meridian are fitted the short way round and can be held', () => {
  const sites = sitesOf([{ lng: 179 }, { lng: -179 }]);
  const { west, east } = fitBounds(sites);
  expect(east - west).toBeLessThan(3);
  expect(markerAt(clusterSites(sites, fitted(sites)), sites[1], fitted(sites)).site).toBe(sites[1]);
  expect(markerAt(clusterSites(sites, fitted(sites)), { lat: 0, lng: 180 }, fitted(sites))).toBeUndefined();
  expect(boundsOfRegion({ latitude: 0, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 }).east).toBe(181);
});

test('a cluster either parts when zoomed to, or is one spot', () => {
  const same = sitesOf([{}, {}]);
  expect(shareOneSpot(clusterSites(same, fitted(same))[0].sites)).toBe(true);
  for (const lat of [0, 45, 70]) {
    for (const offset of [{ lat: lat + 0.00028 }, { lat, lng: 0.00028 / Math.cos((lat * Math.PI) / 180) }]) {
      const near = sitesOf([{ lat }, offset]);
      expect(shareOneSpot(near) || clusterSites(near, fitted(near, { width: 320, height: 250 })).length === 2).toBe(
        true,
      );
    }
  }
});

test('a pin takes the status of its most urgent open task', () => {
  const sites = sitesOf(
    [{}, { lng: 1 }],
    [
      { locationId: 0, status: 'active', dueAt: null },
      { locationId: 0, status: 'pending', dueAt: '2027-01-05T09:00:00.000Z' },
      { locationId: 1, status: 'completed', dueAt: '2027-01-05T09:00:00.000Z' },
    ],
  );
  expect(clusterSites(sites, fitted(sites)).map(({ label }) => label)).toEqual([
    'Site 0, pending, overdue',
    'Site 1, completed',
  ]);
});

test('grouping by region gives one cluster for each, in its colour', () => {
  const sites = sitesOf([{ regionId: 'n' }, { regionId: 'n', lng: 2 }, {}]);
  const markers = clusterRegions(sites, [{ id: 'n', name: 'North', colour: '#3fa7d6' }], fitted(sites));
  expect(markers).toMatchObject([
    { label: 'North, 2 sites: 2 completed', colour: '#3fa7d6', lng: 1 },
    { regionId: NONE },
  ]);
});

test('search ignores case and accents, and combines with filters', () => {
  const sites = sitesOf([
    { name: 'Şişli', type: 'substation', regionId: 'n' },
    { name: 'Depot', code: 'D-7', address: 'Şişli Cd. 4' },
  ]);
  expect(namesOf(sites, { search: 'SISLI' })).toEqual(['Şişli', 'Depot']);
  expect(namesOf(sites, { search: 'sisli d-7' })).toEqual(['Depot']);
  expect(namesOf(sites, { search: 'sisli', regionId: 'n' })).toEqual(['Şişli']);
  expect(namesOf(sites, { regionId: NONE, type: 'substation' })).toEqual([]);
});
