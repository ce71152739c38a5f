import { screen, waitFor } from '@testing-library/react-native';
import { http } from '../src/services/http';
import { signOut } from '../src/services/session';
import { useSession } from '../src/stores/session.store';
import { closeApp, newAdmin, openApp, openAppAs, setFault, signIn, tap } from './support/app';

test('a signed-in user opens the app with no connection', async () => {
  await openAppAs(await newAdmin());
  await closeApp();
  await setFault({ match: 'GET', status: 502 });
  openApp();
  expect(await screen.findByText(/^Offline/)).toBeTruthy();
});

test('a 401 returns to Welcome', async () => {
  await openAppAs(await newAdmin());
  await http.post('/auth/sign-out');
  await expect(http.get('/me')).rejects.toThrow('Your session has ended');
  expect(await screen.findByText('Welcome')).toBeTruthy();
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

test('a sign-out that did not reach the server is sent again', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  const asBefore = { headers: { Authorization: `Bearer ${useSession.getState().token}` } };
  await setFault({ match: 'POST /api/auth/sign-out', status: 503, times: 1 });
  await signOut();
  expect((await http.get('/me', asBefore)).status).toBe(200);
  await signIn(admin);
  await screen.findByLabelText('Settings tab');
  await waitFor(() => expect(http.get('/me', asBefore)).rejects.toThrow('Your session has ended'), { interval: 200 });
});
