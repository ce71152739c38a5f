import { pathKm } from '@field-service/rules';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { moveTo } from 'expo-location';
import { Linking, Text } from 'react-native';
import ErrorBoundary from '../src/components/ErrorBoundary';
import { signOut } from '../src/services/session';
import { addStops } from '../src/stores/basket.store';
import { scrubEvent } from '../src/utils/crash-report';
import { newAdmin, newMember, openAppAs, tap } from './support/app';

const DEPOT = { lat: 53, lng: -2 };

afterEach(async () => {
  moveTo(null);
  jest.restoreAllMocks();
});

/** Opens the Route tab with a stop at each of these hundredths of a degree north of the depot. */
const openRoute = async (offsets) => {
  const admin = await newAdmin();
  const sites = [];
  for (const offset of offsets) {
    const site = { name: `Mast ${offset}`, lat: DEPOT.lat + offset / 100, lng: DEPOT.lng + (offset % 2) / 200 };
    sites.push(await admin.api('post', '/locations', site));
  }
  await openAppAs(admin);
  await tap('Route tab');
  await screen.findByText('No stops yet');
  act(() => void addStops(sites.map(({ id }) => id)));
  await screen.findByLabelText(`Stop 1: ${sites[0].name}`);
  return { admin, sites };
};

test('Optimise a route', async () => {
  moveTo(DEPOT);
  const { sites } = await openRoute([40, 11, 53, 20, 31]);
  await tap('Optimise');
  await screen.findByLabelText('Stop 1: Mast 11');
  const shown = screen
    .getAllByLabelText(/^Stop \d/)
    .map(({ props }) => sites.find(({ name }) => (props.accessibilityLabel ?? props['aria-label']).endsWith(name)));
  expect(shown.map(({ name }) => name)).toEqual(['Mast 11', 'Mast 20', 'Mast 31', 'Mast 40', 'Mast 53']);
  expect(pathKm([DEPOT, ...shown])).toBeLessThan(pathKm([DEPOT, ...sites]));
  expect(screen.getByText(/^approx\. 59/)).toBeTruthy();
});

test('Split long routes', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const opened = (name) => decodeURIComponent(new RegExp(`${name}=([^&]*)`).exec(openUrl.mock.lastCall[0])[1]);
  await openRoute(Array.from({ length: 12 }, (_, index) => index + 1));
  expect(screen.queryByLabelText('Next segment')).toBeNull();
  await tap('Start in Google Maps');
  expect(opened('waypoints').split('|')).toHaveLength(9);
  const firstEnd = opened('destination');
  await tap('Next segment');
  await screen.findByText('Segment 2 of 2 opened.');
  expect(opened('origin')).toBe(firstEnd);
  expect(opened('destination')).toBe('53.120000,-2.000000');
});

test('Denied location permission', async () => {
  const { admin } = await openRoute([1]);
  await tap('Stop 1: Mast 1');
  await tap('Log visit');
  await screen.findByText(/will be saved as unverified/);
  await tap('Save visit');
  await screen.findByText('Visit saved as unverified.');
  await waitFor(async () =>
    expect((await admin.api('get', '/visits')).items).toMatchObject([{ verified: false, lat: null }]),
  );
});

test('a shared position follows the phone until sign-out', async () => {
  const admin = await newAdmin();
  const sees = (items) =>
    waitFor(async () => expect((await admin.api('get', '/positions')).items).toMatchObject(items));
  await openAppAs(await newMember(admin, 'viewer'));
  await tap('Settings tab');
  await tap('Share my position');
  await screen.findByText(/Allow location access/);
  moveTo(DEPOT);
  await tap('Share my position');
  await sees([DEPOT]);
  act(() => moveTo({ lat: 53.002, lng: -2 }));
  await sees([{ lat: 53.002 }]);
  await act(signOut);
  act(() => moveTo(DEPOT));
  await sees([]);
});

test('an admin sees a sharing teammate on the map', async () => {
  const admin = await newAdmin();
  await admin.api('post', '/locations', { name: 'Depot', ...DEPOT });
  const viewer = await newMember(admin, 'viewer');
  await viewer.api('patch', '/me', { sharingLocation: true });
  await viewer.api('put', '/positions/me', { ...DEPOT, accuracyM: 5 });
  await openAppAs(admin);
  await tap('Crew viewer, just now');
  expect(screen.getByLabelText('Share my position')).toBeTruthy();
});

test('a screen that throws is reported and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Screen = () => {
    if (!onError.mock.calls.length) throw new Error('Broken');
    return <Text>Working</Text>;
  };
  render(
    <ErrorBoundary onError={onError}>
      <Screen />
    </ErrorBoundary>,
  );
  await tap('Back to the start');
  expect(screen.getByText('Working')).toBeTruthy();
});

test('a crash report holds no personal data', () => {
  const breadcrumbs = [
    { category: 'console', message: 'private' },
    { category: 'xhr', data: { method: 'GET', url: 'https://private.example/api/geocode?q=private' } },
  ];
  const event = scrubEvent({ user: { email: 'private' }, request: { url: 'private' }, breadcrumbs });
  expect(JSON.stringify(event)).not.toContain('private');
  expect(event.breadcrumbs).toMatchObject([{ data: { url: '/api/geocode' } }]);
});
