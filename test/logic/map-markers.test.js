import fc from 'fast-check';
import { arcsOf } from '../../src/components/map/cluster-look';
import { NONE } from '../../src/utils/filters';
import { boundsAround, boundsOfRegion, clearOfControls, eastOf, mercatorY } from '../../src/utils/map/map-bounds';
import { clusterRegions, clusterSites, fitGroup, isOneSpot, markerAt } from '../../src/utils/map/map-markers';
import { MAX_MARKERS, viewportOf } from '../../src/utils/map/map-markers';
import { sitesIn } from '../../src/utils/sites/site-tree';
import { grid, indexOf, matchesOf } from '../support/sites';

const PHONE = { width: 390, height: 520 };

const groupOf = (locations, tasks) => matchesOf(indexOf(locations, tasks));
const fitted = (group, size = PHONE) => viewportOf(clearOfControls(fitGroup(group), size), size);
const markersOf = (group, size) => clusterSites(group, fitted(group, size));
const idsIn = (markers) => markers.flatMap(({ group }) => sitesIn(group).map(({ id }) => id)).sort((a, b) => a - b);

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const anywhere = fc.record({ lat: between(-80, 80), lng: between(-180, 180) });
const nearFiji = fc.record({ lat: between(-19, -16), lng: fc.oneof(between(177, 180), between(-180, -178)) });
const size = fc.record({ width: fc.integer({ min: 300, max: 3000 }), height: fc.integer({ min: 200, max: 2000 }) });
const many = (point) => fc.array(point, { minLength: 1, maxLength: 800, size: 'max' });

test('a fitted map shows every site once, in a bounded number of markers that do not overlap', () => {
  fc.assert(
    fc.property(fc.oneof(many(anywhere), many(nearFiji)), size, (points, window) => {
      const group = groupOf(points);
      const markers = markersOf(group, window);
      const apart = (a, b) => Math.hypot(a.lng - b.lng, mercatorY(a.lat) - mercatorY(b.lat));
      const gaps = markers.flatMap((a, index) => markers.slice(0, index).map((b) => apart(a, b)));
      expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
      expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
      expect(idsIn(markers)).toEqual([...points.keys()]);
      expect(Math.min(...gaps) * fitted(group, window).scale).toBeGreaterThan(46);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('counts add up to the sites in view, wherever the map is', () => {
  fc.assert(
    fc.property(many(nearFiji), nearFiji, fc.integer({ min: 1000, max: 400_000 }), (points, centre, metres) => {
      const group = groupOf(points.map((point, n) => ({ ...point, regionId: `r${n % 5}` })));
      const viewport = viewportOf(boundsAround(centre, metres), PHONE);
      const { west, east, bottom, top } = viewport;
      const isSeen = ({ lat, lng }) => eastOf(west, lng) < east && mercatorY(lat) >= bottom && mercatorY(lat) <= top;
      const inView = [...points.keys()].filter((id) => isSeen(points[id]));
      for (const markers of [clusterSites(group, viewport), clusterRegions(group, [], viewport)]) {
        expect(idsIn(markers)).toEqual(inView);
        expect(markers.reduce((total, marker) => total + (marker.count ?? 1), 0)).toBe(inView.length);
        expect(markers.filter((marker) => !isSeen(marker))).toEqual([]);
      }
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('a small pan keeps the markers away from the edge', () => {
  const group = groupOf(grid(30, 6, 0.1));
  const { west, east, ...rest } = fitted(group);
  const keysAt = (shift) =>
    clusterSites(group, { ...rest, west: west + shift, east: east + shift }).map(({ key }) => key);
  expect(keysAt(0.03).sort()).toEqual(keysAt(0).sort());
});

test.each([
  ['one site', [{ lat: 52, lng: -1 }]],
  ['identical points', Array(200).fill({ lat: 52, lng: -1 })],
])('fitting %s shows the surroundings', (_, points) => {
  const { west, east, south, north } = fitGroup(groupOf(points));
  expect([(west + east) / 2, (south + north) / 2]).toEqual([expect.closeTo(-1), expect.closeTo(52)]);
  expect(north - south).toBeCloseTo(0.009, 3);
});

test('sites either side of the 180° meridian are fitted the short way round and can be held', () => {
  const group = groupOf([{ lng: 179 }, { lng: -179 }]);
  const { west, east } = fitGroup(group);
  expect(east - west).toBeLessThan(3);
  expect(markerAt(markersOf(group), { lat: 0, lng: -179 }, fitted(group)).site.id).toBe(1);
  expect(markerAt(markersOf(group), { lat: 0, lng: 180 }, fitted(group))).toBeUndefined();
  expect(boundsOfRegion({ latitude: 0, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 }).east).toBe(181);
});

test("fitted sites lie clear of the map's buttons", () => {
  const group = groupOf([{ lat: 50 }, { lat: 53, lng: 5 }]);
  const { west, east, bottom, scale } = fitted(group, { width: 320, height: 260 });
  expect(Math.min(0 - west, east - 5, mercatorY(50) - bottom) * scale).toBeGreaterThan(70);
});

test('a cluster either parts when zoomed to, or is one spot', () => {
  const offset = fc.integer({ min: -600, max: 600 }).map((millionths) => millionths / 1e6);
  fc.assert(
    fc.property(between(-70, 70), between(-179, 179), offset, offset, (lat, lng, north, east) => {
      const group = groupOf([
        { lat, lng },
        { lat: lat + north, lng: lng + east },
      ]);
      expect(isOneSpot(group) || markersOf(group, { width: 320, height: 250 }).length === 2).toBe(true);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('a pin takes the status of its most urgent open task, and a cluster tells its mix', () => {
  const tasks = [
    { locationId: 0, status: 'active' },
    { locationId: 0, dueAt: '2027-01-05T09:00:00.000Z' },
    { locationId: 1, status: 'completed', dueAt: '2027-01-05T09:00:00.000Z' },
    { locationId: 2, dueAt: '2027-02-01T09:00:00.000Z' },
    { locationId: 2, status: 'active', dueAt: '2027-02-01T09:00:00.000Z' },
  ];
  const labelsOf = (locations) => markersOf(groupOf(locations, tasks)).map(({ label }) => label);
  expect(labelsOf([{}, { lng: 1 }, { lng: 2 }]).sort()).toEqual([
    'Site 0, pending, overdue',
    'Site 1, completed',
    'Site 2, active',
  ]);
  expect(labelsOf([{}, {}, {}])).toEqual(['Cluster, 3 sites: 1 pending, 1 active, 1 completed, 1 overdue']);
});

test('one active site among thousands still shows on the ring', () => {
  const [active, completed] = arcsOf({ count: 5000, mix: { pending: 0, active: 1, completed: 4999 } });
  expect(active.end).toBeGreaterThan(0.03);
  expect(completed.end).toBeCloseTo(1);
});

test('grouping by region gives one cluster for each, in its colour', () => {
  const north = { id: 'n', name: 'North', colour: '#3fa7d6' };
  const group = groupOf([{ regionId: 'n' }, { regionId: 'n', lng: 2 }, {}]);
  const markers = clusterRegions(group, [north], fitted(group));
  expect(markers).toMatchObject([{ label: 'North, 2 sites: 2 completed', lng: 1 }, { region: { id: NONE } }]);
  expect(arcsOf(markers[0])).toEqual([{ colour: '#3fa7d6', end: 1 }]);
});

test('more regions than markers lose no site', () => {
  const group = groupOf(grid(400, 20, 0.1).map((site, n) => ({ ...site, regionId: `r${n}` })));
  const markers = clusterRegions(group, [], fitted(group));
  expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
  expect(idsIn(markers)).toHaveLength(400);
});

test('far out, regions step aside from one another and keep their own clusters', () => {
  const group = groupOf(grid(12, 4, 0.1).map((site, n) => ({ ...site, regionId: `r${n}` })));
  const viewport = viewportOf(boundsAround(grid(1, 1, 0)[0], 1_000_000), PHONE);
  const markers = clusterRegions(group, [], viewport);
  const gaps = markers.flatMap((a, n) =>
    markers.slice(0, n).map((b) => Math.hypot(a.lng - b.lng, mercatorY(a.lat) - mercatorY(b.lat))),
  );
  expect(markers.filter(({ region }) => region)).toHaveLength(12);
  expect(Math.min(...gaps) * viewport.scale).toBeGreaterThan(46);
});
