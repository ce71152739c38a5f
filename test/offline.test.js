import { createServer } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { http } from '../src/services/api/http';
import { currentReplica } from '../src/services/session/session';
import { useRecords } from '../src/stores/records.store';
import { useSession } from '../src/stores/session.store';
import { closeApp, newAccount, newAdmin, newMember, openApp, openAppAs } from './support/app';
import { setFault, signIn, tap, type, until } from './support/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let admin;
let site;
let task;

beforeEach(async () => {
  admin = await newAdmin();
  site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52.41, lng: -1.51 });
  task = await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id });
});

const openSynced = async (person) => {
  await openAppAs(person);
  await screen.findByLabelText(/^Mill Lane, /);
};

const networkChanges = () => act(() => NetInfo.addEventListener.mock.lastCall[0]({}));
const reconnect = () => setFault({}).then(networkChanges);
// As in airplane mode, no request leaves the phone. Returns a function that brings the signal back.
const loseSignal = async () => {
  const block = http.interceptors.request.use(
    (request) => ({ ...request, adapter: (config) => Promise.reject({ config }) }),
    null,
    { synchronous: true },
  );
  await networkChanges();
  await screen.findByText(/^Offline/);
  return () => {
    http.interceptors.request.eject(block);
    return networkChanges();
  };
};
const failUploads = (status = 503) => setFault({ match: 'POST /api/sync', status });

const queue = (op, payload) => act(() => currentReplica().submit(op, [{ payload: { id: randomUUID(), ...payload } }]));
const queueThreeVisits = async () => {
  await failUploads();
  for (const note of ['A', 'B', 'C']) await queue('visit.create', { locationId: site.id, outcome: 'done', note });
  await screen.findByText(/^Server trouble · 3 changes waiting/);
};
const endSession = async () => {
  await http.post('/auth/sign-out');
  await networkChanges();
  await screen.findByText('Welcome');
  await setFault({});
};
const allSent = () => until(useRecords.getState, { ready: true, waiting: [], parked: [] });
const visitsOf = async (person) => (await person.api('get', '/visits')).items.map(({ note }) => note).sort();

test('acceptance check 9: offline sync, across a restart of the app', async () => {
  const other = await newMember(admin, 'editor');
  await openSynced(admin);
  const regainSignal = await loseSignal();
  await tap('Tasks tab');
  await tap('Inspect');
  await type('Note', 'Gate is stiff');
  await tap('Add note');
  await screen.findAllByText(/Pending sync/);
  await closeApp();
  openApp();
  await screen.findByLabelText('Mill Lane, pending');
  await screen.findByText(/^Offline · 1 change waiting · Last sync/);
  expect((await other.api('get', `/tasks/${task.id}/notes`)).items).toEqual([]);
  await regainSignal();
  await until(() => other.api('get', `/tasks/${task.id}/notes`), { items: [{ text: 'Gate is stiff' }] });
});

test('after a 401, three queued visits each arrive once, and none while someone else is signed in', async () => {
  const other = await newMember(admin, 'editor');
  await openSynced(admin);
  await queueThreeVisits();
  await endSession();
  await signIn(other);
  await screen.findByLabelText(/^Mill Lane, /);
  await allSent();
  expect(await visitsOf(admin)).toEqual([]);
  await endSession();
  await signIn(admin);
  await screen.findByLabelText(/^Mill Lane, /);
  await allSent();
  expect(await visitsOf(admin)).toEqual(['A', 'B', 'C']);
});

test('work queued in one workspace is not sent to another that the same person joins', async () => {
  const person = await newMember(admin, 'editor');
  const elsewhere = await newAccount('Other Admin');
  await elsewhere.api('post', '/workspaces', { name: 'South Grid' });
  await elsewhere.api('post', '/locations', { ...site, name: 'South Yard' });
  await openSynced(person);
  await queueThreeVisits();
  await endSession();
  await admin.api('delete', `/members/${person.member.id}`);
  await person.api('post', '/workspaces/join', await elsewhere.api('post', '/invites', { role: 'editor' }));
  await signIn(person);
  await screen.findByLabelText(/^South Yard, /);
  await allSent();
  expect([...(await visitsOf(elsewhere)), ...(await visitsOf(admin))]).toEqual([]);
});

test('unsent work outlives the loss of all app storage', async () => {
  await openSynced(admin);
  await queueThreeVisits();
  await closeApp();
  await AsyncStorage.clear();
  await setFault({});
  await openSynced(admin);
  await allSent();
  expect(await visitsOf(admin)).toEqual(['A', 'B', 'C']);
});

test('a 500, a 429 and a captive portal’s page are all retried', async () => {
  const portal = createServer((req, res) =>
    res.writeHead(200, { 'Content-Type': 'text/html', Connection: 'close' }).end('<h1>Wi-Fi</h1>'),
  );
  await new Promise((resolve) => portal.listen(0, '127.0.0.1', resolve));
  await openSynced(admin);
  await queueThreeVisits();
  const { serverUrl } = useSession.getState();
  for (const obstacle of [
    () => failUploads(500),
    () => failUploads(429),
    () => useSession.setState({ serverUrl: `http://127.0.0.1:${portal.address().port}` }),
  ]) {
    await obstacle();
    useRecords.setState({ stalled: false });
    await networkChanges();
    await until(useRecords.getState, { stalled: true, waiting: [{}, {}, {}], parked: [] });
  }
  await screen.findByText(/^Offline · 3 changes waiting/);
  portal.close();
  useSession.setState({ serverUrl });
  await reconnect();
  await allSent();
  expect(await visitsOf(admin)).toEqual(['A', 'B', 'C']);
});

test('Needs attention shows the reason, and copies, retries or discards', async () => {
  const yard = await admin.api('post', '/locations', { name: 'Old Yard', lat: 52, lng: -1 });
  await openSynced(admin);
  await failUploads();
  await queue('location.update', { id: yard.id, notes: 'Gate code 4411' });
  await queue('task.update', { id: task.id, description: 'Too late' });
  await admin.api('delete', `/locations/${yard.id}`);
  await admin.api('delete', `/tasks/${task.id}`);
  await reconnect();
  await tap('2 changes need attention');
  await screen.findByText('Edit of task “Inspect at Mill Lane”');
  screen.getByText('This task was removed before your change arrived. An editor can restore it.');
  await tap('Discard');
  await tap('Discard for good');
  await until(useRecords.getState, { parked: [{ op: 'location.update' }] });
  await screen.findByText('Old Yard has been deleted. An admin can restore it.');
  await tap('Copy text');
  expect(setStringAsync).toHaveBeenCalledWith('Edit of site “Old Yard”\nNotes: Gate code 4411');
  expect(screen.queryByLabelText('Retry')).toBeNull();
  await admin.api('post', `/locations/${yard.id}/restore`);
  await until(() => useRecords.getState().records.get('locations', yard.id), { deleted: false });
  await tap('Retry');
  await screen.findByText('Nothing was refused');
  await until(() => admin.api('get', `/locations/${yard.id}`), { notes: 'Gate code 4411' });
});

test('a site whose code was taken meanwhile is corrected, and its task follows it', async () => {
  await openSynced(admin);
  await failUploads();
  const id = randomUUID();
  await queue('location.create', { id, name: 'New Yard', code: 'A1', lat: 52.5, lng: -1.25 });
  await queue('task.create', { title: 'Survey', locationId: id, assigneeId: admin.user.id });
  await admin.api('patch', `/locations/${site.id}`, { code: 'A1' });
  await reconnect();
  await tap('2 changes need attention');
  await screen.findByText('Held with it: New task “Survey at New Yard”');
  expect(screen.queryByText(/^A change needs attention/)).toBeNull();
  screen.getByText(/^52\.5\d*, -1\.25/);
  screen.getByText(admin.user.name);
  await tap('Correct');
  await type('Code', 'A2');
  await tap('Save and send');
  await allSent();
  expect(await admin.api('get', `/locations/${id}`)).toMatchObject({ code: 'A2', lat: 52.5 });
  expect((await admin.api('get', `/tasks?locationId=${id}`)).items).toMatchObject([{ title: 'Survey' }]);
});

test('two conflicts on reconnecting are both named, at once and in the Inbox', async () => {
  await openSynced(await newMember(admin, 'editor'));
  const regainSignal = await loseSignal();
  const edit = (op, payload, base) => act(() => currentReplica().submit(op, [{ payload, base }]));
  await edit('location.update', { id: site.id, notes: 'Asbestos' }, { notes: '' });
  await edit('task.update', { id: task.id, description: 'Bring a ladder' }, { description: '' });
  await admin.api('patch', `/locations/${site.id}`, { notes: 'Dog on site' });
  await admin.api('patch', `/tasks/${task.id}`, { description: 'Bring a torch' });
  await regainSignal();
  for (const name of ['Mill Lane', 'Inspect'])
    await screen.findByText(new RegExp(`^Someone else also changed ${name}`));
  await tap(/^Inbox/, /^Unread, Conflicts on 2 records/);
  for (const name of ['Mill Lane', 'Inspect']) await screen.findByLabelText(new RegExp(`^Conflict: ${name}`));
});

test('signing out with unsent work warns first', async () => {
  await openSynced(admin);
  await queueThreeVisits();
  await tap('Settings tab');
  await tap('Sign out');
  await screen.findByText(/^3 changes still to send/);
  await tap('Sign out anyway');
  expect(await screen.findByText('Welcome')).toBeTruthy();
});

test('a site’s last visits include those too old for the device to hold', async () => {
  const items = ['2020', '2021'].map((year) => ({
    id: year,
    op: 'visit.create',
    payload: { id: year, locationId: site.id, outcome: 'done', note: `Seen in ${year}` },
    createdAt: `${year}-05-01T09:00:00Z`,
  }));
  await admin.api('post', '/sync', { sentAt: new Date().toISOString(), items });
  await openSynced(admin);
  expect(useRecords.getState().records.all('visits')).toMatchObject([{ id: '2021' }]);
  await tap('Mill Lane, pending');
  await screen.findByText('Seen in 2020');
  expect(screen.getAllByText('Seen in 2021')).toHaveLength(1);
});
