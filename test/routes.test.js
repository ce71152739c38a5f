import { pathKm } from '@field-service/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { moveTo } from 'expo-location';
import { Linking } from 'react-native';
import { closeApp, onServer, openApp, tap, type } from './support/app';
import { DEPOT } from './support/phone';
import { openRoute } from './support/route';

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

const order = () =>
  screen
    .getAllByLabelText(/^Stop \d+:/)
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
  await tap('Remove Mast 3', 'Undo');
  expect(order()).toEqual([1, 3, 2]);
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
  const savedBecomes = (routes) => onServer(admin, '/routes', routes);
  await tap('Save route');
  await type('Route name', 'Monday');
  await tap('Save');
  await savedBecomes([{ name: 'Monday', startLat: sites[0].lat, stopIds: sites.map(({ id }) => id) }]);
  await tap('Clear route');
  await tap('Clear stops');
  await admin.api('delete', `/locations/${sites[1].id}`);
  await tap('Open Monday');
  await screen.findByText('This route skips 1 deleted site.');
  expect(order()).toEqual([3, 2]);
  await screen.findByLabelText('From: Current position');
  await tap('Delete Monday');
  await tap('Delete route');
  await savedBecomes([]);
});
