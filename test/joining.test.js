import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSession } from '../src/stores/session.store';
import { appLinkOf } from '../src/utils/invites';
import {
  eventually,
  newAccount,
  newAdmin,
  openApp,
  openAppAs,
  PASSWORD,
  serverUrl,
  setFault,
  shows,
  signIn,
  tap,
  type,
} from './support/app';

const listeners = new Set();
const follow = (url) => act(() => listeners.forEach((listener) => listener({ url })));

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

const opensOn = (tab) => eventually(() => expect(screen.queryByLabelText(tab)).toBeSelected());

const linkFrom = async (admin, invite) =>
  appLinkOf({ server: serverUrl(), ...(await admin.api('post', '/invites', invite)) });

test('an invite asks before it changes the server, and then takes only a password, though an answer is lost', async () => {
  const link = await linkFrom(await newAdmin(), {
    role: 'editor',
    name: 'Ann Lee',
    email: `ann.${Date.now()}@example.com`,
  });
  Linking.getInitialURL.mockResolvedValue(link);
  openApp();
  await screen.findByText(`Connect to ${serverUrl()}?`);
  await tap('Cancel');
  expect(await shows('Server address')).toHaveDisplayValue('');

  follow(link);
  await tap('Use this server');
  await screen.findByText('Your role: Editor');
  await type('Password', PASSWORD);
  await setFault({ match: 'POST /api/auth/register', dropReply: true, times: 1 });
  await tap('Join');
  await screen.findByText(/Cannot reach the server/);
  await setFault({ match: 'POST /api/workspaces/join', status: 500, times: 1 });
  await tap('Join');
  await screen.findByText(/The server could not do that/);
  await tap('Join');
  await opensOn(/^Tasks tab/);
  expect(useSession.getState().member).toMatchObject({ name: 'Ann Lee', role: 'editor' });

  follow(appLinkOf({ server: 'https://other.invalid', code: 'ABC234' }));
  await screen.findByText(/You are already in/);
  expect(useSession.getState().serverUrl).toBe(serverUrl());
});

test('someone with an account signs in and joins, and the used link then says what to do', async () => {
  const link = await linkFrom(await newAdmin(), { role: 'viewer' });
  const { user } = await newAccount('Sam Roy');
  Linking.getInitialURL.mockResolvedValue(link);
  openApp();
  await tap('Use this server', 'I already have an account');
  await type('E-mail', user.email);
  await type('Password', PASSWORD);
  await tap('Sign in and join', 'Settings tab', 'Sign out');
  await shows('Sign in');
  follow(link);
  await screen.findByText('Code invalid or expired');
  await tap('Go on without it');
  await shows('Sign in');
});

test('a link that arrives before signing in goes on to its screen, once', async () => {
  const admin = await newAdmin();
  openApp();
  await shows('Sign in');
  follow('fieldservice://team');
  await signIn(admin);
  await shows('Create invite code');
  await tap('Back', 'Settings tab', 'Sign out');
  await signIn(admin);
  await opensOn('Map tab');
});

test('an admin pastes names, sees who has not joined, and shows one of them a QR code', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tap('Settings tab', 'Team', 'Invite a list of people');
  await type('Names, one on each line', 'Ann Lee\nsam@example.com');
  await tap('Create invites');
  await screen.findByText('Line 2: Name is required.');
  await type('Names, one on each line', 'Ann Lee\nSam Roy\tsam@example.com');
  await tap('Create invites');
  await screen.findByText('2 not joined yet');

  const codeOf = async (name) => (await admin.api('get', '/invites')).items.find((one) => one.name === name).code;
  await (await newAccount('Ann Lee')).api('post', '/workspaces/join', { code: await codeOf('Ann Lee') });
  await screen.findByText('1 not joined yet');
  await tap('Show the invite for Sam Roy');
  await shows(`QR code of ${serverUrl()}/join/${await codeOf('Sam Roy')}`);
});
