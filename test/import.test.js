import { LIMITS } from '@field-service/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { http } from '../src/services/api/http';
import { newAdmin, newMember, openAppAs, setFault, shows, tap, type } from './support/app';

const mockFiles = new Map();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      const bytes = mockFiles.get(uri);
      Object.assign(this, { size: bytes.length, arrayBuffer: async () => bytes });
    }
  },
}));

const choose = async (button, content) => {
  mockFiles.set('file:///cache/1', Buffer.from(content));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name: 'sites.csv', uri: 'file:///cache/1' }] });
  await tap(button);
};
const openImportAs = async (person) => {
  await openAppAs(person);
  await tap('Import sites');
};

test('a file is previewed, corrected, confirmed with progress, and its sites reach the map', async () => {
  const admin = await newAdmin();
  await admin.api('post', '/locations', { name: 'Weir', lat: 53.2, lng: -2.4 });
  await admin.api('post', '/locations', { name: 'Lock', lat: 50.8, lng: -1.1, type: 'Gate' });
  await openImportAs(admin);
  await choose(
    'Choose file',
    'Ours;Lat;Lon;Type\nMill;52,41;-1,51;Mast\nWeir;53,2;-2,4;Dam\nLock;50,8;-1,1;Gate\nFord;;;',
  );
  await screen.findByText(/Choose the column that holds the name/);
  expect(screen.queryByLabelText('Confirm import')).toBeNull();
  await tap('Name column');
  await tap('Ours', 'Back');
  await screen.findByText('Discard this import?');
  await tap('Close');
  for (const tile of ['To add: 1', 'To update: 1', 'Unchanged: 1', 'Rejected: 1']) await shows(tile);
  expect(screen.getByText('Row 5: Latitude is blank.')).toBeTruthy();
  expect((await shows('Longitude column')).props.accessibilityHint).toBe('Lon');
  expect((await admin.api('get', '/locations')).items).toHaveLength(2);

  // The import's answer is held back, so that the server's own figure is seen first.
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const holder = http.interceptors.response.use((answer) =>
    answer.config.params?.importId ? held.then(() => answer) : answer,
  );
  await tap('Confirm import');
  await screen.findByText('2 of 2 sites saved');
  http.interceptors.response.eject(holder);
  release();
  for (const tile of ['Added: 1', 'Updated: 1']) await shows(tile);
  await tap('Done');
  await screen.findAllByText('3 sites');
});

test('a failed preview or import can be tried again, and an editor hears which regions stay blank', async () => {
  const editor = await newMember(await newAdmin(), 'editor');
  const file = 'name,lat,lng,region\nMill,52.41,-1.51,North';
  await openImportAs(editor);
  await setFault({ match: 'POST /api/imports', status: 500, times: 1 });
  await choose('Choose file', file);
  await tap('Try again');
  await screen.findByText(/left blank: North/);
  await setFault({ match: 'POST /api/imports', dropReply: true, times: 1 });
  await tap('Confirm import');
  await screen.findByText(/Cannot reach the server.*not be added twice/);
  await tap('Confirm import');
  await screen.findByText('Import finished');
  await shows('Unchanged: 1');
  expect((await editor.api('get', '/locations')).items).toHaveLength(1);
});

test('a file that is too large, projected or already imported cannot be confirmed, and says why', async () => {
  const admin = await newAdmin();
  await admin.api('post', '/locations', { name: 'Mill', lat: 52, lng: 1 });
  await openImportAs(admin);
  await choose('Choose file', Buffer.alloc(LIMITS.importBytes + 1));
  await screen.findByText(/limit of 20 MB/);
  await choose('Choose file', 'Name,Easting,Northing\nMill,412119,7330503');
  await screen.findByText(/needs latitude and longitude/);
  expect(screen.queryByLabelText('Confirm import')).toBeNull();
  await choose('Choose another file', 'name,lat,lng\nMill,52,1');
  await screen.findByText('This file has nothing new for your sites.');
  await waitFor(() => expect(screen.getByLabelText('Confirm import')).toBeDisabled());
});

test('a grid file with its own columns is uploaded once, its questions are answered, and it is undone', async () => {
  const admin = await newAdmin();
  await openImportAs(admin);
  const post = jest.spyOn(http, 'post');
  await choose('Choose file', 'Name,Easting,Northing,kV,Tested\nMill,300400,202800,11,1/2/2024');
  await tap('Coordinate system');
  await type('Search', 'british national');
  await tap('OSGB36 / British National Grid');
  await shows('To add: 1');
  await tap('Keep all columns');
  await tap('1 February 2024');
  await tap('Confirm import');
  await screen.findByText('Import finished');
  const [{ lat, fields }] = (await admin.api('get', '/locations')).items;
  expect([lat, Object.values(fields).sort()]).toEqual([expect.closeTo(51.715, 3), [11, '2024-02-01']]);
  expect(post.mock.calls.filter(([path, bytes]) => path === '/imports/locations' && bytes)).toHaveLength(1);
  await tap('Undo this import');
  await tap('Undo import');
  await screen.findByText('1 site taken back');
  expect((await admin.api('get', '/locations')).items).toEqual([]);
});

test('a held row is applied once it is ticked, and a site that the file has dropped is named', async () => {
  const admin = await newAdmin();
  await openImportAs(admin);
  await choose('Choose file', 'code,name,lat,lng\n1,Mill,52,1\n2,Weir,53,1');
  await tap('Confirm import');
  await tap('Done');
  await tap('Import sites');
  await choose('Choose file', 'code,name,lat,lng\n1,Quay,54,1');
  await screen.findByText(/would rename Mill to Quay/);
  expect(screen.getByText('Weir · 2')).toBeTruthy();
  expect(screen.getByLabelText('Confirm import')).toBeDisabled();
  await tap('Apply row 2');
  await tap('Confirm import');
  await shows('Updated: 1');
});
