import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { newAdmin, newMember, onServer, openAppAs, setFault, shows, tap, type } from './support/app';

const MILL = { name: 'Mill Lane', code: 'ML-1', type: 'Mast', lat: 52.41, lng: -1.51 };

const holds = (label, value) => waitFor(() => expect(screen.getByLabelText(label).props.value).toEqual(value));
const touch = (label, event, latitude, longitude) =>
  fireEvent(screen.getAllByLabelText(label).at(-1), event, { nativeEvent: { coordinate: { latitude, longitude } } });

const openWithMill = async (fields) => {
  const admin = await newAdmin();
  const site = await admin.api('post', '/locations', { ...MILL, ...fields });
  await openAppAs(admin);
  await shows('Mill Lane, completed');
  return { admin, site };
};

test('acceptance check 2: add a location by address', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tap('Add your first site');
  await type('Name', 'Harbour Mast');
  await type('Address', '12 Fore Street, St Austell, UK');
  await tap('Find address');
  await holds('Coordinates', expect.stringMatching(/^50\.3\d*, -4\.[78]\d*$/));
  await tap('Save site');
  await screen.findByText('Save at the town centre?');
  expect((await admin.api('get', '/locations')).items).toEqual([]);
  await tap('Save at town centre');
  await shows('Harbour Mast, completed');
  await onServer(admin, '/locations', [{ address: '12 Fore Street, St Austell, UK', lat: expect.closeTo(50.34, 1) }]);
});

test('leaving the address looks it up, and a moved pin is saved without a question', async () => {
  const { admin } = await openWithMill();
  await tap('Add site');
  await type('Name', 'Yard');
  await type('Address', 'Xqzzv Wvvkq');
  await tap('Find address');
  await screen.findByText(/not found|couldn't find|no place/i);
  await type('Address', 'München');
  fireEvent(screen.getByLabelText('Address'), 'blur');
  await screen.findByText(/The pin is at the centre of/);
  touch('Site pin', 'dragEnd', 48.2, 11.6);
  await type('Address', 'Paris');
  fireEvent(screen.getByLabelText('Address'), 'blur');
  await tap('Save site');
  await shows('Yard, completed');
  await waitFor(async () =>
    expect((await admin.api('get', '/locations')).items).toContainEqual(
      expect.objectContaining({ lat: 48.2, lng: 11.6 }),
    ),
  );
});

test('the position comes from a tap, a drag, my position or any usual notation', async () => {
  await openWithMill();
  await tap('Add site');
  await shows('Coordinates');
  touch('Site position', 'press', 51.5, -0.12);
  await holds('Coordinates', '51.5, -0.12');
  touch('Site pin', 'dragEnd', 51.6, -0.13);
  await holds('Coordinates', '51.6, -0.13');
  await tap('Use my position');
  await screen.findByText(/Couldn't find your position/);
  Location.moveTo({ lat: 53.1, lng: -2.2 });
  await tap('Use my position');
  await holds('Coordinates', '53.1, -2.2');
  for (const [text, latitude, longitude] of [
    ['41,25; 29,5', 41.25, 29.5],
    [`33°30'00"S 70°45'00"W`, -33.5, -70.75],
    ['https://www.google.com/maps/place/Depot/@48.1,11.5,17z/data=!3d48.15!4d11.55', 48.15, 11.55],
  ]) {
    await type('Coordinates', text);
    expect(screen.getByTestId('radius').props.center).toEqual({ latitude, longitude });
  }
  fireEvent(screen.getByLabelText('Proximity radius'), 'valueChange', 750);
  expect(screen.getByTestId('radius').props.radius).toBe(750);
  expect(screen.getByLabelText('Proximity radius').props).toMatchObject({ minimumValue: 50, maximumValue: 2000 });
});

test('the form warns of a site within 25 m, states its limits and keeps what was typed', async () => {
  await openWithMill();
  await tap('Add site');
  await type('Coordinates', '52.4102, -1.51');
  await screen.findByText(/^Mill Lane is 22 m from here/);
  await type('Coordinates', '52.4103, -1.51');
  expect(screen.queryByText(/m from here/)).toBeNull();

  await type('Name', 'x'.repeat(81));
  await type('Coordinates', '91, 0');
  await tap('Save site');
  await screen.findByText('Name can have at most 80 characters.');
  await screen.findByText(/latitude \(-90 to 90\)/);
  await type('Name', 'Second');
  await type('Coordinates', '50, 0');
  await type('Code', 'ml-1');
  await tap('Save site');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Mill Lane/);
  await tap('Back');
  await tap('Cancel');
  await holds('Name', 'Second');
});

test('a new site is shown on the map, whatever filter would hide it', async () => {
  await openWithMill();
  await tap('Type filter', 'Mast', 'Add site');
  await type('Name', 'Depot');
  await type('Coordinates', '40, 3');
  await tap('Save site');
  await shows('Depot, completed');
  expect(screen.getByText('2 sites')).toBeTruthy();
});

test('the detail shows the site, its work and its distance, and an edit shows at once', async () => {
  const { admin, site } = await openWithMill({ address: '4 Mill Lane, Coventry', notes: 'Key safe at the gate' });
  await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id });
  await admin.api('post', '/visits', { locationId: site.id, outcome: 'issue', note: 'Fence down' });
  await tap('Mill Lane, pending, with an open defect');
  for (const text of [
    'ML-1',
    '4 Mill Lane, Coventry',
    'Key safe at the gate',
    'Inspect',
    'Fence down',
    /^Last visited/,
  ]) {
    await screen.findAllByText(text);
  }
  for (const label of ['Site position', 'Log visit', 'Navigate', 'Add task', 'Delete site']) await shows(label);
  Location.moveTo({ lat: 52.414, lng: -1.51 });
  await tap('Distance from me');
  await screen.findByText('445 m from you');
  await tap('Add to route');
  await shows('View route');

  await tap('Edit site');
  await shows('Coordinates');
  expect(screen.queryByText(/m from here/)).toBeNull();
  await type('Name', 'Mill Road');
  await tap('Save site');
  await screen.findByRole('heading', { name: 'Mill Road' });
  await tap('Show on the map');
  await shows('Mill Road, pending, with an open defect');
  await onServer(admin, '/locations', [{ name: 'Mill Road', lat: MILL.lat }]);
});

test('acceptance check 5: block location delete', async () => {
  const { admin, site } = await openWithMill();
  const add = (title) => admin.api('post', '/tasks', { title, locationId: site.id });
  await add('Paint');
  await admin.api('post', `/tasks/${(await add('Inspect')).id}/status`, { status: 'active' });
  await tap('Mill Lane, active');
  await tap('Delete site');
  await screen.findByText(/Mill Lane has 2 open tasks/);
  expect(screen.queryByLabelText('Delete')).toBeNull();
  await onServer(admin, '/locations', [{ id: site.id, deleted: false }]);
});

test('a delete is refused when a task reaches the server first, and the site comes back', async () => {
  const { admin, site } = await openWithMill();
  const editor = await newMember(admin, 'editor');
  await setFault({ match: 'POST /api/sync', status: 503 });
  await tap('Mill Lane, completed', 'Delete site', 'Delete');
  await shows('Add your first site');
  await editor.api('post', '/tasks', { title: 'Inspect', locationId: site.id });
  await setFault({});
  await screen.findByText(/Mill Lane has 1 open task/);
  await shows('Mill Lane, pending');
  await onServer(admin, '/locations', [{ id: site.id, deleted: false }]);
});

test('of a delete and a new task sent at the same moment, exactly one succeeds', async () => {
  const admin = await newAdmin();
  for (let round = 0; round < 10; round += 1) {
    const { id } = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
    const calls = [
      () => admin.api('delete', `/locations/${id}`),
      () => admin.api('post', '/tasks', { title: 'Inspect', locationId: id }),
    ];
    const outcomes = await Promise.allSettled((round % 2 ? calls : calls.reverse()).map((call) => call()));
    expect(outcomes.map(({ reason }) => reason?.response.status ?? 'done').sort()).toEqual([409, 'done']);
  }
});

test('an admin deletes a site and restores it', async () => {
  const { admin, site } = await openWithMill();
  await tap('Mill Lane, completed', 'Delete site', 'Delete');
  await shows('Add your first site');
  await onServer(admin, '/locations', []);
  await tap('Settings tab', 'Deleted sites', 'Restore Mill Lane');
  await screen.findByText('No deleted sites');
  await tap('Back', 'Map tab');
  await shows('Mill Lane, completed');
  await onServer(admin, '/locations', [{ id: site.id }]);
});

test('an admin adds, renames, recolours and deletes a region', async () => {
  const { admin, site } = await openWithMill();
  await tap('Settings tab', 'Regions', 'Add your first region', 'Save region');
  await screen.findByText('Name is required.');
  await type('Region name', 'Nort');
  await tap('Save region');
  await tap('Edit Nort');
  await type('Region name', 'North');
  await tap('Colour 3');
  await tap('Save region');
  await onServer(admin, '/regions', [{ name: 'North', colour: '#5fd0c5' }]);
  const [region] = (await admin.api('get', '/regions')).items;
  await admin.api('patch', `/locations/${site.id}`, { regionId: region.id });
  await screen.findByText('1 site');
  await tap('Delete North', 'Delete');
  await screen.findByText('No regions yet');
  await onServer(admin, '/locations', [{ regionId: null }]);
});

test('site fields are added and filled in, a warning tops the site, and a colleague’s value stands', async () => {
  const { admin, site } = await openWithMill();
  const make = async (label, kind) => (await admin.api('post', '/site-fields', { label, kind })).id;
  const [voltage, key] = [await make('Voltage', 'number'), await make('Key', 'text')];
  await tap('Settings tab', 'Site fields', 'Add site field');
  await shows('Edit Voltage');
  await type('Label', 'voltage');
  await tap('Save site field');
  await screen.findByText('There is already a site field called Voltage.');
  await type('Label', 'Hazard');
  await tap('Show as a warning', 'Save site field');
  await shows('Edit Hazard');

  await tap('Back', 'Map tab', 'Mill Lane, completed', 'Edit site');
  await type('Hazard', 'Asbestos');
  await type('Voltage', 'high');
  await tap('Save site');
  await screen.findByText(/Voltage must be a number/);
  await admin.api('patch', `/locations/${site.id}`, { fields: { [key]: 'K7' } });
  await type('Voltage', '6,6');
  await tap('Save site');
  await screen.findByText('Asbestos');
  await onServer(admin, '/locations', [{ fields: { [voltage]: 6.6, [key]: 'K7' } }]);
});

test('replacing an address asks about the pin', async () => {
  const { admin } = await openWithMill({ address: '4 Mill Lane, Coventry' });
  await tap('Mill Lane, completed', 'Edit site');
  await type('Address', '12 Fore Street, St Austell, UK');
  await tap('Save site', 'Find the new address');
  await screen.findByText(/The pin is at the centre of/);
  await tap('Save site', 'Save at town centre');
  await onServer(admin, '/locations', [{ lat: expect.closeTo(50.34, 1) }]);
});
