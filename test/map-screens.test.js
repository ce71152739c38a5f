import { HOUR_MS, LIMITS } from '@field-service/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { Dimensions, Linking, Platform } from 'react-native';
import * as maps from 'react-native-maps';
import { canShowMap } from '../src/components/map/map-support';
import MarkerImage from '../src/components/map/MarkerImage';
import { http } from '../src/services/api/http';
import { useBasket } from '../src/stores/basket.store';
import { colours } from '../src/theme';
import { boundsAround, coordinateOf, regionOf } from '../src/utils/map/map-bounds';
import {
  closeApp,
  eventually,
  hides,
  newAdmin,
  newMember,
  openApp,
  openAppAs,
  setFault,
  shows,
  tap,
  type,
} from './support/app';
import { grid } from './support/sites';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
// Each row and each pin draws its picture once whenever it is drawn.
jest.mock('../src/components/map/MarkerImage', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../src/components/map/MarkerImage').default),
}));

const PHONE = Dimensions.get('window');
const Marker = jest.spyOn(maps, 'Marker');

afterEach(() => {
  canShowMap.mockImplementation(() => true);
  act(() => Dimensions.set({ window: PHONE }));
});

const onMap = (event, ...details) => fireEvent(screen.getByTestId('site-map'), event, ...details);
const hold = (point) => onMap('longPress', { nativeEvent: { coordinate: coordinateOf(point) } });
const panTo = (point, metres) => onMap('regionChangeComplete', regionOf(boundsAround(point, metres)));

const withSites = async (sites) => {
  const admin = await newAdmin();
  return { admin, sites: await Promise.all(sites.map((site) => admin.api('post', '/locations', site))) };
};

const twoRegions = async () => {
  const admin = await newAdmin();
  const add = (path, body) => admin.api('post', path, body);
  const [north, south] = [await add('/regions', { name: 'North' }), await add('/regions', { name: 'South' })];
  const moor = await add('/locations', { name: 'Moor Top', type: 'Mast', lat: 55, lng: -2, regionId: north.id });
  const fell = await add('/locations', { name: 'Fell End', type: 'Depot', lat: 54, lng: -3, regionId: north.id });
  const quay = await add('/locations', { name: 'Şişli Quay', type: 'Mast', lat: 51, lng: -1, regionId: south.id });
  return { admin, add, north, moor, fell, quay };
};

test('acceptance check 10: region filter', async () => {
  await openAppAs((await twoRegions()).admin);
  await shows('Şişli Quay, completed');
  await tap('Region filter');
  await tap('North');
  await screen.findByText('2 sites');
  await shows('Moor Top, completed');
  await shows('Fell End, completed');
  panTo({ lat: 53, lng: -2 }, 400_000);
  expect(screen.queryByLabelText(/Quay|Cluster/)).toBeNull();
  await tap('Show list');
  await shows('Moor Top');
  await shows('Fell End');
  expect(screen.queryByLabelText(/Quay/)).toBeNull();
});

test('pins and filters claim no status until a first sync has ended', async () => {
  const { admin, add, moor } = await twoRegions();
  await add('/tasks', { title: 'Inspect', locationId: moor.id });
  const unfinished = http.interceptors.response.use((response) =>
    response.config.url === '/sync' ? { ...response, data: { ...response.data, more: true } } : response,
  );
  try {
    await openAppAs(admin);
    await shows('Fell End, with tasks still loading');
    expect(screen.getByLabelText('Legend')).toHaveTextContent('Loading tasks');
    await tap('Status filter', 'No open tasks');
    await screen.findByText('Tasks are still loading');
    expect(screen.queryByLabelText('Add task to all')).toBeNull();
  } finally {
    http.interceptors.response.eject(unfinished);
  }
  await screen.findByText('2 sites');
  await shows('Fell End, completed');
  await tap('Clear all filters');
  await shows('Moor Top, pending');
});

test('pins show their status with a legend, and filters combine', async () => {
  const { admin, add, moor, quay } = await twoRegions();
  const dueAt = new Date(Date.now() - HOUR_MS).toISOString();
  await add('/tasks', { title: 'Inspect', locationId: moor.id, dueAt, assigneeId: admin.user.id });
  await add(`/tasks/${(await add('/tasks', { title: 'Paint', locationId: quay.id })).id}/status`, { status: 'active' });
  await openAppAs(admin);
  expect(await shows('Moor Top, pending, overdue')).toBeTruthy();
  const pictureOf = (label) => screen.UNSAFE_getByProps({ label }).props.face.svg;
  expect(pictureOf('Moor Top, pending, overdue')).toMatch(new RegExp(`${colours.pending}.*${colours.danger}`));
  expect(pictureOf('Şişli Quay, active')).toContain(colours.active);
  expect(pictureOf('Fell End, completed')).toContain(colours.completed);
  expect(screen.getByLabelText('Legend')).toHaveTextContent('PendingActiveNo open tasksOverdue');

  await tap('Type filter', 'Mast');
  await screen.findByText('2 sites');
  await tap('Assignee filter', 'Grid Admin', 'Overdue');
  await screen.findByText('1 site');
  await tap('Status filter', 'Active');
  await screen.findByText('No sites match');
  await shows('Share my position');
  await tap('Clear filters');
  await screen.findByText('3 sites');
});

test('filters, the last view and search work after a restart with no connection', async () => {
  const { admin, fell } = await twoRegions();
  await openAppAs(admin);
  await tap('Region filter', 'North');
  await screen.findByText('2 sites');
  await shows('Moor Top, completed');
  panTo(fell, 3000);
  await closeApp();
  await setFault({ match: 'GET /api', status: 503 });
  openApp();
  await shows('Fell End, completed');
  expect(screen.getByTestId('site-map').props.initialRegion.latitude).toBeCloseTo(fell.lat);
  expect(screen.getByLabelText('Region filter')).toHaveTextContent(/North/);
  await tap('Clear all filters');
  await type('Search sites', 'SISLI');
  await screen.findByText('1 site');
  await tap('Şişli Quay, completed');
  expect(await shows('Log visit')).toBeTruthy();
});

test('a filter on a region is dropped when the region is deleted', async () => {
  const { admin, north } = await twoRegions();
  await openAppAs(admin);
  await tap('Region filter', 'North');
  await screen.findByText('2 sites');
  await admin.api('delete', `/regions/${north.id}`);
  expect(await screen.findByText('3 sites')).toBeTruthy();
});

test('Group by region shows one cluster for each, and tapping one opens it up', async () => {
  await openAppAs((await twoRegions()).admin);
  await shows('Moor Top, completed');
  await tap('Group by region');
  await shows('South, 1 site: 1 completed');
  await tap('North, 2 sites: 2 completed');
  await shows('Moor Top, completed');
  expect(await shows('Fell End, completed')).toBeTruthy();
});

test('tapping a cluster zooms to it, and sites on one spot open a chooser', async () => {
  const { admin, sites } = await withSites([
    { name: 'Bay A', lat: 52, lng: -1 },
    { name: 'Bay B', lat: 52, lng: -1 },
    { name: 'Gatehouse', lat: 52.01, lng: -1 },
    { name: 'Far Point', lat: 58, lng: -4 },
  ]);
  await openAppAs(admin);
  await tap('Cluster, 3 sites: 3 completed');
  await shows('Gatehouse, completed');
  hold(sites[0]);
  await tap('Bay A');
  await shows('Route · 1 stop');
  await tap('Cluster, 2 sites: 2 completed');
  await screen.findByText('2 sites here');
  await tap('Bay B');
  expect(await screen.findByRole('heading', { name: 'Bay B' })).toBeTruthy();
  await tap('Back');
  await tap('Fit to sites');
  await shows('Far Point, completed');
});

test('a long-press adds the pin to the basket, with a haptic, up to the limit', async () => {
  const { admin, moor, fell, quay } = await twoRegions();
  await openAppAs(admin);
  await shows('Moor Top, completed');
  Haptics.selectionAsync.mockClear();
  hold({ lat: 52.5, lng: -2 });
  hold({ lat: moor.lat + 0.01, lng: moor.lng });
  hold(fell);
  await shows('Route · 2 stops');
  expect(useBasket.getState().stopIds).toEqual([moor.id, fell.id]);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
  act(() => useBasket.setState({ stopIds: Array.from({ length: LIMITS.maxStops }, (_, n) => `stop${n}`) }));
  hold(quay);
  await screen.findByText(/A route holds 25 stops/);
});

test('the list sorts by distance, and its distance button centres the map', async () => {
  const { admin, quay } = await twoRegions();
  await openAppAs(admin);
  await tap('Show list');
  await shows('Share my position');
  await tap('Nearest first');
  await screen.findByText(/Couldn't find your position/);
  Location.moveTo({ lat: 51.009, lng: -1 });
  await tap('Nearest first');
  await screen.findByText('1.0 km');
  await waitFor(() => expect(screen.queryAllByRole('heading', { name: 'North' }).length).toBe(0));
  await tap('Show Şişli Quay on the map');
  await shows('Şişli Quay, completed');
  expect(screen.getByTestId('site-map').props.initialRegion.latitude).toBeCloseTo(quay.lat);
});

test('with no sites an editor is offered both ways in, and a viewer is told whom to ask', async () => {
  const admin = await newAdmin();
  await openAppAs(await newMember(admin, 'editor'));
  for (const label of ['Add your first site', 'Import sites', 'Share my position']) await shows(label);
  await admin.api(
    'patch',
    `/members/${(await admin.api('get', '/members')).items.find(({ role }) => role === 'editor').id}`,
    { role: 'viewer' },
  );
  await screen.findByText('Ask an editor to add sites');
  expect(screen.queryByLabelText(/Add your first site|Import sites/)).toBeNull();
  await shows('Share my position');
});

test('without a Maps key Android gets the list and an explanation, and no map is mounted', async () => {
  canShowMap.mockImplementation(jest.requireActual('../src/components/map/map-support').canShowMap);
  expect(Constants.expoConfig?.extra?.hasAndroidMapsKey).toBeFalsy();
  const hasMap = Platform.OS !== 'android';
  const isMapMounted = () => screen.UNSAFE_queryAllByType(maps.default).length > 0;
  await openAppAs((await twoRegions()).admin);
  await screen.findByText('3 sites');
  expect(Boolean(screen.queryByText(/without a Google Maps key/))).toBe(!hasMap);
  await shows('Share my position');
  await tap(hasMap ? 'Moor Top, completed' : 'Moor Top');
  await tap('Edit site');
  await shows('Coordinates');
  expect(isMapMounted()).toBe(hasMap);
});

describe('at a desk, with the table beside the map', () => {
  const drawn = () => MarkerImage.mock.calls;
  const openWide = async () => {
    act(() => Dimensions.set({ window: { ...PHONE, width: 1280, height: 800 } }));
    const made = await withSites(grid(20, 5, 0.1));
    await openAppAs(made.admin);
    await shows('Site 19, completed');
    await shows('Site 3');
    do {
      [MarkerImage, Marker].forEach((counter) => counter.mockClear());
      await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
    } while (drawn().length || Marker.mock.calls.length);
    return made;
  };

  test("one task's change redraws only its own pin and row", async () => {
    const { admin, sites } = await openWide();
    await admin.api('post', '/tasks', { title: 'Inspect', locationId: sites[3].id });
    await shows('Site 3, pending');
    // The pin is drawn with its new face, and once more a moment later, to tell the map to stop watching it.
    const pins = () => Marker.mock.calls.map(([{ title, tracksViewChanges }]) => [title, tracksViewChanges]);
    await waitFor(() => expect(pins()).toContainEqual(['Site 3, pending', false]));
    expect(pins()).toEqual([
      ['Site 3, pending', true],
      ['Site 3, pending', false],
    ]);
    expect(drawn()).toHaveLength(1);
  });

  test('typing in search redraws no pin or row that stays', async () => {
    await openWide();
    for (const text of ['s', 'si', 'sit', 'site']) await type('Search sites', text);
    expect(drawn()).toEqual([]);
    expect(Marker).not.toHaveBeenCalled();
    await type('Search sites', 'site 1');
    await screen.findByText('11 sites');
    await hides('Site 3');
  });
});

test('a long list mounts only the rows near the screen', async () => {
  const admin = await newAdmin();
  const csv = grid(600, 30, 0.01).map(({ name, lat, lng }) => `${name},${lat},${lng}`);
  await admin.api('post', '/imports/locations', Buffer.from(['name,lat,lng', ...csv].join('\n')));
  await openAppAs(admin);
  await tap('Show list');
  await shows('Site 0');
  await screen.findAllByText('600 sites · 0 open tasks');
  expect(screen.getAllByLabelText(/^Site \d+$/).length).toBeLessThan(40);
});

test('the sites in view are assigned, put in a region and added to the route, and the selection stays', async () => {
  const { admin, add, moor, fell, quay } = await twoRegions();
  const ann = await newMember(admin, 'viewer');
  const tasks = await Promise.all([moor, quay].map(({ id }) => add('/tasks', { title: 'Inspect', locationId: id })));
  const regionOfFell = async () => (await admin.api('get', `/locations/${fell.id}`)).regionId;
  await openAppAs(admin);
  await shows('Moor Top, pending');
  panTo({ lat: 54.5, lng: -2.5 }, 100_000);
  await tap('Select sites', 'Sites in view');
  await shows('Fell End, completed, selected');

  await tap('Set region', 'South');
  await eventually(async () => expect(await regionOfFell()).toBe(quay.regionId));
  await tap('Undo');
  await eventually(async () => expect(await regionOfFell()).toBe(fell.regionId));
  await tap('Assign open tasks', 'Crew viewer');
  const assigneeOf = async ({ id }) => (await admin.api('get', `/tasks/${id}`)).assigneeId;
  await eventually(async () => expect(await Promise.all(tasks.map(assigneeOf))).toEqual([ann.user.id, null]));
  await tap('Add to route');
  await shows('Route · 2 stops');
  await type('Search sites', 'moor');
  await screen.findByText('2 selected, 1 hidden');
});

test('urgent work, open defects and site fields show on the map and can be filtered by', async () => {
  const { admin, add, moor, fell } = await twoRegions();
  await openAppAs(admin);
  await shows('Moor Top, completed');
  expect(screen.queryByLabelText(/^(Urgent|Open defects|Site field filter)$/)).toBeNull();

  const voltage = await add('/site-fields', { label: 'Voltage', kind: 'number' });
  await admin.api('patch', `/locations/${moor.id}`, { fields: { [voltage.id]: 33 } });
  await admin.api('patch', `/locations/${fell.id}`, { fields: { [voltage.id]: 132 } });
  await add('/tasks', { title: 'Fault', locationId: moor.id, urgent: true });
  await add('/defects', { locationId: fell.id, text: 'Fence cut' });
  await shows('Moor Top, pending, urgent');
  await shows('Fell End, completed, with an open defect');
  await tap('Open defects');
  await screen.findByText('1 site');
  await tap('Clear all filters', 'Site field filter', 'Voltage', '33 or more', 'Show list');
  await screen.findByText('2 sites');
  await shows('Moor Top');
  expect(screen.getAllByText(/^(Moor Top|Fell End)$/).map(({ props }) => props.children)).toEqual([
    'Moor Top',
    'Fell End',
  ]);
  await type('Search sites', '132');
  await screen.findByText('1 site');
  await admin.api('delete', `/site-fields/${voltage.id}`);
  await screen.findByText('No sites match');
  await type('Search sites', '');
  await screen.findByText('3 sites');
});

test('teammates who overlap share a marker, which leads to their task, their day and a call', async () => {
  const { admin, add, moor } = await twoRegions();
  const crew = [await newMember(admin, 'viewer'), await newMember(admin, 'editor')];
  for (const person of crew) {
    await person.api('patch', '/me', { sharingLocation: true, phone: '+44 (0)7700 900123' });
    await person.api('put', '/positions/me', { lat: moor.lat, lng: moor.lng, accuracyM: 900 });
  }
  const job = { locationId: moor.id, assigneeId: crew[0].user.id };
  await add(`/tasks/${(await add('/tasks', { ...job, title: 'Inspect' })).id}/status`, { status: 'active' });
  await add('/tasks', { ...job, title: 'Fault', urgent: true });
  await add('/tasks', { ...job, title: 'Some day' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openAppAs(admin);
  await tap(/^2 teammates: /, 'Crew viewer');
  for (const words of ['Seen just now, to within 900 m', 'Inspect', 'Today: 0 done, 1 to come'])
    await screen.findByText(words);
  await tap(/^Call /);
  expect(openURL).toHaveBeenLastCalledWith('tel:+447700900123');
});

test('the satellite view carries over to the site form, whose pin shows, and Android keeps no covered map', async () => {
  await openAppAs((await twoRegions()).admin);
  await tap('Map layer', 'Satellite');
  const mounted = () => screen.UNSAFE_queryAllByType(maps.default).map(({ props }) => props.mapType);
  expect(mounted()).toEqual(['hybrid']);
  await tap('Moor Top, completed', 'Edit site');
  await shows('Site pin');
  expect(mounted()).toEqual(Array(Platform.OS === 'android' ? 1 : 3).fill('hybrid'));
});
