import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { arcsOf } from '../../src/components/map/marker-faces';
import { NONE } from '../../src/utils/filters';
import { createTally } from '../../src/utils/map/colourings';
import { sitesInOutline } from '../../src/utils/map/map-area';
import { boundsAround, boundsOfRegion, clearOfControls, eastOf, mercatorY } from '../../src/utils/map/map-bounds';
import { closerOn, clusterSites, fitGroup, isOneSpot, markerAt } from '../../src/utils/map/map-markers';
import { MAX_MARKERS, viewportOf } from '../../src/utils/map/map-markers';
import { initialsOf, stopMarkers, teammateMarkers } from '../../src/utils/map/overlay-markers';
import { clusterRegions } from '../../src/utils/map/region-markers';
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
  const [active, completed] = arcsOf(
    markersOf(groupOf(Array(3000).fill({}), [{ locationId: 0, status: 'active' }]))[0],
  );
  expect(active.end).toBeGreaterThan(0.03);
  expect(completed.end).toBeCloseTo(1);
});

test('grouping by region gives one cluster for each, in its colour', () => {
  const north = { id: 'n', name: 'North', colour: '#3fa7d6' };
  const group = groupOf([{ regionId: 'n' }, { regionId: 'n', lng: 2 }, { lng: 4 }]);
  const markers = clusterRegions(group, [north], fitted(group));
  expect(markers).toMatchObject([{ label: 'North, 2 sites: 2 completed' }, { region: { id: NONE } }]);
  expect(arcsOf(markers[0])).toEqual([{ colour: '#3fa7d6', end: 1 }]);
});

test('more regions than markers lose no site', () => {
  const group = groupOf(grid(400, 20, 0.1).map((site, n) => ({ ...site, regionId: `r${n}` })));
  const markers = clusterRegions(group, [], fitted(group));
  expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
  expect(idsIn(markers)).toHaveLength(400);
});

test("a region's marker stands on one of its own sites, and overlaps no other", () => {
  fc.assert(
    fc.property(fc.oneof(many(anywhere), many(nearFiji)), (points) => {
      const group = groupOf(points.map((point, n) => ({ ...point, regionId: `r${n % 30}` })));
      const viewport = fitted(group);
      const markers = clusterRegions(group, [], viewport);
      const apart = (a, b) =>
        Math.hypot(eastOf(-180, a.lng - b.lng), mercatorY(a.lat) - mercatorY(b.lat)) * viewport.scale;
      for (const marker of markers) {
        const own = sitesIn(marker.group).filter(({ regionId }) => regionId === marker.key);
        expect(Math.min(...own.map((site) => apart(site, marker)))).toBeLessThan(0.01);
        const gapTo = (other) => Math.hypot(other.lng - marker.lng, mercatorY(other.lat) - mercatorY(marker.lat));
        expect(markers.filter((other) => gapTo(other) * viewport.scale < 48)).toEqual([marker]);
      }
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('regions that overlap merge under the name of the largest, and a tap zooms in', () => {
  const regions = ['Texas', 'Utah', 'Iowa', 'Ohio'].map((name, id) => ({ id, name }));
  const group = groupOf(grid(401, 20, 0.1).map((site, n) => ({ ...site, regionId: n % 4 })));
  const viewport = fitted(group);
  const markers = clusterRegions(group, regions, viewport);
  expect(markers).toMatchObject([{ name: 'Texas +3', label: 'Texas +3, 401 sites: 401 completed', isShared: true }]);
  const closer = viewportOf(clearOfControls(closerOn(markers[0], viewport, PHONE), PHONE), PHONE);
  expect(closer.scale).toBeGreaterThan(viewport.scale * 1.3);
});

test('a lasso of any shape takes exactly the sites inside it, across 180° too', () => {
  const corner = fc.record({ x: between(0, PHONE.width), y: between(0, PHONE.height) });
  fc.assert(
    fc.property(many(nearFiji), fc.array(corner, { minLength: 3, maxLength: 12 }), (points, outline) => {
      const group = groupOf(points);
      const viewport = viewportOf(boundsAround({ lat: -17.5, lng: 179.9 }, 200_000), PHONE);
      const { west, top, scale } = viewport;
      const drawn = { type: 'Polygon', coordinates: [[...outline, outline[0]].map(({ x, y }) => [x, y])] };
      const isInside = ({ lat, lng }) =>
        booleanPointInPolygon([(eastOf(west, lng) - west) * scale, (top - mercatorY(lat)) * scale], drawn);
      const taken = sitesInOutline(group, outline, viewport, PHONE);
      expect(idsIn([{ group: { parts: taken } }])).toEqual([...points.keys()].filter((id) => isInside(points[id])));
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('another colouring needs only its states', () => {
  const stateOf = ({ id }) => (id ? 'in_date' : 'never');
  const states = [
    { id: 'in_date', word: 'in date' },
    { id: 'never', word: 'never done' },
  ];
  const group = groupOf([{}, {}, {}, { lng: 5 }]);
  const markers = clusterSites(group, fitted(group), { states, stateOf, mixOf: createTally(stateOf) });
  expect(markers.map(({ label }) => label)).toEqual(['Cluster, 3 sites: 2 in date, 1 never done', 'Site 3, in date']);
});

describe('over the sites', () => {
  const viewport = viewportOf(boundsAround({ lat: 0, lng: 0 }, 200_000), PHONE);
  const at = (name, lng, more) => ({ id: name, name, lat: 0, lng, ...more });

  test('stops are numbered, and those on one spot share a marker', () => {
    const route = {
      id: 'r',
      start: at('Depot', -1),
      stops: [at('Mill', 0), at('Yard', 0), at('Quay', 1), at('Far', 9)],
    };
    expect(stopMarkers([route], viewport).map(({ text, label }) => [text, label])).toEqual([
      ['1+', 'Stop 1, Mill, and 1 more'],
      ['3', 'Stop 3, Quay'],
      ['', 'Start of the route'],
    ]);
  });

  test('teammates show initials, merge when they overlap, and are dim when no fix is good', () => {
    const doubtful = { isDoubtful: true };
    const crew = [at('Ann de Vries', 0, doubtful), at('Bo', 0.01), at('Cy Twombly', 1, doubtful)];
    expect(teammateMarkers(crew, viewport)).toMatchObject([
      { text: 'AV+1', label: '2 teammates: Ann de Vries, Bo', isDim: false },
      { text: 'CT', isDim: true },
    ]);
    expect(teammateMarkers(crew, viewport, [{ lat: 0.3, lng: 1 }]).map(({ isBelow }) => isBelow)).toEqual([
      false,
      true,
    ]);
    expect(initialsOf('𠮷田')).toBe('𠮷');
  });

  test('a teammate between two clusters steps aside, and covers neither count', () => {
    const { scale } = viewport;
    const clusters = [32, -32].map((up) => ({ lat: up / scale, lng: -20 / scale }));
    const [{ lng }] = teammateMarkers([at('Bo', 0)], viewport, clusters);
    expect((lng - clusters[0].lng) * scale).toBeCloseTo(44);
  });
});
