import { act, screen, waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { http } from '../src/services/api/http';
import { createWorkspace } from '../src/services/api/workspace';
import { admit, currentReplica, signOut } from '../src/services/session/session';
import { storage } from '../src/services/platform/storage';
import { tell } from '../src/services/platform/toast';
import { useRecords } from '../src/stores/records.store';
import { useSession } from '../src/stores/session.store';
import {
  closeApp,
  newAccount,
  newAdmin,
  newMember,
  onServer,
  openApp,
  openAppAs,
  setFault,
  signIn,
  tap,
} from './support/app';

test('a signed-in user opens the app with no connection', async () => {
  await openAppAs(await newAdmin());
  await closeApp();
  await setFault({ match: 'GET', dropRequest: true });
  openApp();
  expect(await screen.findByText(/^Offline/)).toBeTruthy();
});

test('a 401 returns to Welcome, which says why', async () => {
  await openAppAs(await newAdmin());
  await http.post('/auth/sign-out');
  await expect(http.get('/me')).rejects.toThrow('Your session has ended');
  expect(await screen.findByText('Welcome')).toBeTruthy();
  expect(screen.getByText(/^You were signed out/)).toBeTruthy();
});

test('an unreachable server shows a retry message, and the retry works', async () => {
  const admin = await newAdmin();
  await setFault({ match: 'POST /api/auth/sign-in', dropReply: true, times: 1 });
  openApp();
  await signIn(admin);
  await screen.findByText(/Cannot reach the server/);
  await tap('Sign in');
  expect(await screen.findByLabelText('Settings tab')).toBeTruthy();
});

test('a sign-out that did not reach the server is sent after a restart, though the token is gone', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  const { token } = useSession.getState();
  const asBefore = { headers: { Authorization: `Bearer ${token}` } };
  await setFault({ match: 'POST /api/auth/sign-out', status: 503 });
  await signOut();
  expect((await http.get('/me', asBefore)).status).toBe(200);
  expect(screen.queryByText(/^You were signed out/)).toBeNull();
  await closeApp();
  const keys = await storage.keys();
  expect([...keys, ...(await storage.read(keys))].join()).not.toContain(token);
  await setFault({});
  openApp();
  await screen.findByText('Welcome');
  await waitFor(() => expect(http.get('/me', asBefore)).rejects.toThrow('Your session has ended'), { interval: 200 });
});

test('a workspace whose creation was answered into a dead signal opens on the next try', async () => {
  openApp();
  await signIn(await newAccount('Founder'));
  await waitFor(() => expect(useSession.getState().user).toBeTruthy());
  await setFault({ match: 'POST /api/workspaces', dropReply: true, times: 1 });
  const create = () => admit(() => createWorkspace({ name: 'North Grid' }));
  await expect(create()).rejects.toThrow('Cannot reach the server');
  await create();
  expect(await screen.findByLabelText('Settings tab')).toBeTruthy();
});

test('signing out erases the records even if the keychain fails', async () => {
  await openAppAs(await newAdmin());
  const cached = async () => (await storage.keys()).filter((key) => key.startsWith('cache|'));
  await waitFor(async () => expect(await cached()).not.toEqual([]));
  jest.spyOn(Keychain, 'resetGenericPassword').mockRejectedValueOnce(new Error('The keychain is locked.'));
  await signOut();
  expect([await cached(), useRecords.getState().records.all('members')]).toEqual([[], []]);
});

test('a removed member is told so, and of their unsent work, and is back in once another device has joined', async () => {
  const admin = await newAdmin();
  const editor = await newMember(admin, 'editor');
  await openAppAs(editor);
  await setFault({ match: 'POST /api/sync', status: 500 });
  await currentReplica().submit('location.create', [{ payload: { id: 'yard', name: 'Yard', lat: 53, lng: -2 } }]);
  await admin.api('delete', `/members/${editor.member.id}`);
  const notice = /no longer a member of North Grid.*keeps your 1 unsent change until you join/;
  await screen.findByText(notice);
  await closeApp();
  openApp();
  await screen.findByText(notice);

  await setFault({});
  await editor.api('post', '/workspaces/join', await admin.api('post', '/invites', { role: 'editor' }));
  await screen.findByLabelText('Settings tab');
  await onServer(admin, '/locations', [{ name: 'Yard' }]);
});

test('a removed member who is back past their last day, as after a restore, is told that and offered no code', async () => {
  const admin = await newAdmin();
  const editor = await newMember(admin, 'editor');
  await openAppAs(editor);
  await admin.api('delete', `/members/${editor.member.id}`);
  await screen.findByLabelText('Join with code');
  await closeApp();

  await editor.api('post', '/workspaces/join', await admin.api('post', '/invites', { role: 'editor' }));
  await admin.api('patch', `/members/${editor.member.id}`, { accessUntil: '2020-01-01T00:00:00.000Z' });
  openApp();
  await screen.findByText(/^Your last day in North Grid has passed/);
  expect(screen.queryByLabelText('Join with code')).toBeNull();
});

test('the next person gets none of the last one’s toasts', async () => {
  const admin = await newAdmin();
  await openAppAs(await newMember(admin, 'viewer'));
  act(() => tell('New task: Inspect Mill Lane', { onPress: () => {} }));
  await screen.findByText('New task: Inspect Mill Lane');
  await act(signOut);
  expect(screen.queryByText('New task: Inspect Mill Lane')).toBeNull();
});
