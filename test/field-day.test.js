import { pathKm } from '@field-service/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { gps, moveTo } from 'expo-location';
import { Linking } from 'react-native';
import { addStops } from '../src/stores/basket.store';
import { closeApp, newAdmin, newMember, openApp, openAppAs, setFault, tap, type } from './support/app';
import { DEPOT, goTo, northOfDepot } from './support/phone';

const addSites = async (admin, offsets) => {
  const sites = [];
  for (const offset of offsets) {
    const site = { name: `Mast ${offset}`, lat: DEPOT.lat + offset / 100, lng: DEPOT.lng + (offset % 2) / 200 };
    sites.push(await admin.api('post', '/locations', site));
  }
  return sites;
};

/** Opens the Route tab with a stop at each of these hundredths of a degree north of the depot. */
const openRoute = async (offsets, role) => {
  const admin = await newAdmin();
  const sites = await addSites(admin, offsets);
  await openAppAs(role ? await newMember(admin, role) : admin);
  await tap('Route tab');
  await screen.findByText('No stops yet');
  act(() => void addStops(sites.slice(0, 25).map(({ id }) => id)));
  await screen.findByLabelText(`Stop 1: ${sites[0].name}`);
  return { admin, sites };
};

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

const order = () =>
  screen
    .getAllByLabelText(/^Stop \d/)
    .map(({ props }) => Number(/\d+$/.exec(props.accessibilityLabel ?? props['aria-label'])));

const restartOnRoute = async () => {
  await closeApp();
  openApp();
  await tap('Route tab');
};

const spyOnMaps = () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  return (name) => new URLSearchParams(openUrl.mock.lastCall[0].split('?')[1]).get(name);
};

describe('routes', () => {
  test('acceptance check 6: optimise a route', async () => {
    moveTo(DEPOT);
    const { sites } = await openRoute([40, 11, 53, 20, 31]);
    await screen.findByText(`approx. ${Math.round(pathKm([DEPOT, ...sites]))} km`);
    await tap('Optimise');
    await waitFor(() => expect(order()).toEqual([11, 20, 31, 40, 53]));
    expect(screen.getByText('approx. 59.0 km')).toBeTruthy();
  });

  test('acceptance check 7: split long routes', async () => {
    const opened = spyOnMaps();
    await openRoute(upTo(12));
    expect(screen.queryByLabelText('Next segment')).toBeNull();
    await tap('Start in Google Maps');
    await screen.findByLabelText('Next segment');
    expect(opened('waypoints').split('|')).toHaveLength(9);
    const firstEnd = opened('destination');
    await restartOnRoute();
    await tap('Next segment');
    await screen.findByText('Segment 2 of 2 opened.');
    expect([opened('origin'), opened('destination')]).toEqual([firstEnd, '53.120000,-2.000000']);
    await tap('Navigate to Mast 2');
    expect(['origin', 'waypoints', 'destination'].map(opened)).toEqual([null, null, '53.020000,-2.000000']);
  });

  test('stops can be moved and removed, survive a restart, and one alone cannot be optimised', async () => {
    await openRoute([1, 2, 3]);
    await tap('Move Mast 3 up');
    await tap('Remove Mast 1');
    await restartOnRoute();
    await waitFor(() => expect(order()).toEqual([3, 2]));
    await tap('Remove Mast 2');
    expect(screen.getByLabelText('Optimise')).toBeDisabled();
  });

  test('a 26th stop is refused', async () => {
    await openRoute(upTo(26));
    await tap('Add stop');
    await tap('Mast 26');
    await screen.findByText('A route has at most 25 stops.');
    expect(order()).toEqual(upTo(25));
  });

  test('without a position a route starts at its first stop, or at a chosen site', async () => {
    await openRoute([1, 5, 3]);
    await tap('Optimise');
    await screen.findByText(/the route starts at its first stop/);
    await waitFor(() => expect(order()).toEqual([1, 3, 5]));
    await tap('From: Current position');
    await tap('Mast 5');
    await tap('Optimise');
    await waitFor(() => expect(order()).toEqual([5, 3, 1]));
  });

  test('a route is saved, opened without its deleted site, and deleted', async () => {
    moveTo(DEPOT);
    const { admin, sites } = await openRoute([3, 1, 2], 'viewer');
    const savedBecomes = (routes) =>
      waitFor(async () => expect((await admin.api('get', '/routes')).items).toMatchObject(routes));
    await tap('Save route');
    await type('Route name', 'Monday');
    await tap('Save');
    await savedBecomes([{ name: 'Monday', startLat: DEPOT.lat, stopIds: sites.map(({ id }) => id) }]);
    await tap('Clear route');
    await tap('Clear stops');
    await admin.api('delete', `/locations/${sites[1].id}`);
    await tap('Open Monday');
    await screen.findByText('This route skips 1 deleted site.');
    expect(order()).toEqual([3, 2]);
    await tap('Delete Monday');
    await tap('Delete route');
    await savedBecomes([]);
  });
});

describe('visits', () => {
  const openVisit = async (role) => {
    const { admin, sites } = await openRoute([0], role);
    await tap('Stop 1: Mast 0');
    await tap('Log visit');
    const logged = (visit) =>
      waitFor(async () => expect((await admin.api('get', '/visits')).items).toMatchObject([visit]));
    return { admin, site: sites[0], logged };
  };

  const savesUnverified = async ({ logged }) => {
    await screen.findByText(/will be saved as unverified/);
    await tap('Save visit');
    await screen.findByText('Visit saved as unverified.');
    await logged({ verified: false, lat: null, distanceM: null });
  };

  test('acceptance check 12: denied location permission', async () => {
    moveTo(null);
    await savesUnverified(await openVisit());
  });

  test('with no fix in ten seconds a visit is unverified', async () => {
    gps.status.foreground = 'granted';
    const visit = await openVisit();
    await screen.findByText('Finding your position…');
    await savesUnverified(visit);
  });

  test('a fix that comes after a vague one is the one saved', async () => {
    moveTo({ ...DEPOT, accuracyM: 3000 });
    const { logged } = await openVisit();
    await screen.findByText(/will be saved as unverified/);
    await goTo(northOfDepot(150));
    await screen.findByText('You are 150 m from this site, inside its radius.');
    await tap('Save visit');
    await logged({ verified: true, distanceM: 150, outcome: 'done' });
  });

  test('a visit from over 500 m away warns, and is saved offline with its task and note', async () => {
    moveTo(northOfDepot(600));
    const { admin, site, logged } = await openVisit();
    const task = await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id });
    await screen.findByText(/600 m from this site, more than 500 m/);
    await tap('Task');
    await tap('Inspect');
    await setFault({ match: 'POST /api/sync', status: 500 });
    await tap('No access');
    await type('Note', 'Gate locked');
    await tap('Save visit');
    await screen.findByText('Visit saved.');
    expect((await admin.api('get', '/visits')).items).toEqual([]);
    await setFault({});
    await logged({ distanceM: 600, outcome: 'no_access', note: 'Gate locked', taskId: task.id });
  });

  test('an issue offers an editor a follow-up task at that site', async () => {
    const { admin, site } = await openVisit('editor');
    for (const label of ['Issue found', 'Save visit', 'Add follow-up task']) await tap(label);
    await type('Title', 'Mend the fence');
    await tap('Save task');
    await waitFor(async () =>
      expect((await admin.api('get', '/tasks')).items).toMatchObject([{ locationId: site.id }]),
    );
  });

  test('an issue offers a viewer nothing more', async () => {
    const { logged } = await openVisit('viewer');
    for (const label of ['Issue found', 'Save visit']) await tap(label);
    await logged({ outcome: 'issue' });
    await waitFor(() => expect(screen.queryByLabelText('Save visit')).toBeNull());
    expect(screen.queryByLabelText('Add follow-up task')).toBeNull();
  });
});
