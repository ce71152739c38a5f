import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  closeApp,
  hides,
  hidesText,
  newAccount,
  newAdmin,
  newMember,
  openApp,
  openAppAs,
  PASSWORD,
  setFault,
  signIn,
  tap,
  type,
  until,
} from './support/app';
import { later } from './support/phone';

const typedIn = async (label) => (await screen.findByLabelText(label)).props.value;
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const restart = () => closeApp().then(openApp);
const DRAFT_NOTICE = 'This is your unsaved draft.';

test('an account with no workspace can be deleted', async () => {
  const person = await newAccount('New starter');
  openApp();
  await signIn(person);
  await tap('Delete my account');
  await type('Password', PASSWORD);
  await tap('Delete for good');
  await screen.findByText('Welcome');
  await expect(person.api('get', '/me')).rejects.toMatchObject({ response: { status: 401 } });
});

test('a form asks before typed text is lost, and not once it is saved', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tap('Settings tab', 'Edit profile');
  await type('Name', 'Duty manager');
  await tap('Back', 'Cancel');
  expect(await typedIn('Name')).toBe('Duty manager');
  await tap('Back', 'Discard', 'Edit profile');
  expect(await typedIn('Name')).toBe('Grid Admin');
  await type('Name', 'Duty manager');
  await tap('Save profile');
  await hides('Save profile');
  await screen.findByText('Duty manager');
});

test('a dialog asks before typed text is lost', async () => {
  await openAppAs(await newAdmin());
  await tap('Settings tab', 'Regions', 'Add region');
  await type('Region name', 'Coast');
  await tap('Close', 'Keep editing');
  expect(await typedIn('Region name')).toBe('Coast');
  await tap('Close', 'Discard');
  expect(screen.queryByText('New region')).toBeNull();
});

test('saving the workspace’s name leaves alone a time zone that was set meanwhile', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tap('Settings tab', 'Name, time zone, units and speed');
  await type('Workspace name', 'South Grid');
  await admin.api('patch', '/workspaces/current', { timeZone: 'Europe/Paris' });
  await tap('Save workspace');
  await until(() => admin.api('get', '/me'), { workspace: { name: 'South Grid', timeZone: 'Europe/Paris' } });
});

test('a draft outlives a restart and a sign-out, without its password, and a mistyped e-mail is corrected', async () => {
  const admin = await newAdmin();
  const colleague = await newMember(admin, 'viewer');
  await openAppAs(admin);
  await tap('Settings tab', 'Edit profile');
  await type('E-mail', 'corrected@example.com');
  await type('Current password', PASSWORD);
  await closeApp();
  openApp();
  await tap('Settings tab', 'Drafts');
  await screen.findByText('E-mail: corrected@example.com');
  await tap('Back', 'Sign out');
  await signIn(colleague);
  await tap('Settings tab');
  expect(screen.queryByLabelText('Drafts')).toBeNull();
  await tap('Sign out');

  await signIn(admin);
  await tap('Settings tab', 'Edit profile');
  expect([await typedIn('E-mail'), await typedIn('Current password')]).toEqual(['corrected@example.com', '']);
  await tap('Save profile');
  await screen.findByText('Enter your password to change your e-mail.');
  await type('Current password', PASSWORD);
  await tap('Save profile');
  await screen.findByText('corrected@example.com');
  await hides('Drafts');
});

test('a signed-out form keeps no secret, and the rest for 15 minutes or until someone signs in', async () => {
  openApp();
  await tap('Forgot your password?');
  await type('E-mail', 'priya@example.com');
  await type('Reset code', 'SECRET-CODE');
  await type('New password', 'SECRET words');
  await restart();
  await tap('Forgot your password?');
  await screen.findByDisplayValue('priya@example.com');
  expect(await stored()).not.toContain('SECRET');

  later(16);
  await restart();
  await tap('Create an account');
  expect(await stored()).not.toContain('priya');
  jest.restoreAllMocks();
  await type('Name', 'Priya Nair');
  await restart();
  await tap('Create an account');
  await screen.findByDisplayValue('Priya Nair');

  await restart();
  await signIn(await newAccount('New starter'));
  await type('Workspace name', 'South Grid');
  expect(await stored()).not.toContain('Priya');
  await restart();
  await screen.findByDisplayValue('South Grid');
  await tap('Sign out');
  await screen.findByText('Welcome');
  expect(await stored()).not.toContain('South Grid');
});

test('an invite, a member’s limits and a key’s name each keep a draft until it is saved', async () => {
  const admin = await newAdmin();
  const viewer = await newMember(admin, 'viewer');
  await openAppAs(admin);
  await tap('Settings tab', 'Team', 'Editor');
  await type('Their name (optional)', 'Priya Nair');
  await tap('Crew viewer', 'Task sites only', 'Back', 'Back', 'API keys');
  await type('Name of the system', 'Alarm panel');
  await restart();

  await tap('Settings tab', 'Team');
  await screen.findByText(DRAFT_NOTICE);
  await tap('Create invite code');
  await hidesText(DRAFT_NOTICE);
  await until(() => admin.api('get', '/invites'), { items: [{ name: 'Priya Nair', role: 'editor' }] });
  await tap('Crew viewer', 'Change limits');
  await until(() => viewer.api('get', '/me'), { member: { regionIds: [] } });
  await hidesText(DRAFT_NOTICE);
  await tap('Back', 'Back', 'API keys', 'Create key');
  await screen.findByText('1 key');
  await until(() => admin.api('get', '/api-keys'), { items: [{ name: 'Alarm panel' }] });
  await tap('Back');
  await hides('Drafts');
});

test('Team tells namesakes apart, and drops a code that another admin has revoked or can no longer stand by', async () => {
  const admin = await newAdmin();
  const namesake = await newMember(admin, 'admin', 'Grid Admin');
  const invite = () => namesake.api('post', '/invites', { role: 'viewer' });
  const [revoked, voided] = [await invite(), await invite()];
  await openAppAs(admin);
  await tap('Settings tab', 'Team');
  await screen.findByLabelText(`Grid Admin (${namesake.user.email})`);
  await screen.findByText(revoked.code);
  await namesake.api('delete', `/invites/${revoked.code}`);
  await hidesText(revoked.code);
  await screen.findByText(voided.code);
  await admin.api('patch', `/members/${namesake.member.id}`, { role: 'editor' });
  await hidesText(voided.code);
});

test('the only member is warned that the workspace goes with their account', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tap('Settings tab', 'Delete my account');
  await screen.findByText(/^As you are the only member of North Grid, the workspace is erased too/);
  await newMember(admin, 'viewer');
  await screen.findByText(/^You are the only admin of North Grid/);
  await newMember(admin, 'admin');
  await hidesText(/^You are the only admin/);
  await screen.findByText(/Your name stays on the work that you did/);
});

test('the time zone is chosen from a list, under its present name', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tap('Settings tab', 'Name, time zone, units and speed', 'Time zone');
  for (const zone of ['Asia/Kolkata', 'Europe/Kyiv', 'Asia/Kathmandu']) {
    await type('Search', zone.split('/')[1]);
    await screen.findByLabelText(zone);
  }
  await type('Search', 'new york');
  await tap('America/New York', 'Save workspace');
  await until(() => admin.api('get', '/me'), { workspace: { timeZone: 'America/New_York' } });
});

test('every screen that waits for the first sync says what to do while it cannot be had', async () => {
  const admin = await newAdmin();
  await setFault({ match: 'GET /api/sync', dropReply: true });
  await openAppAs(admin);
  for (const way of [['Map tab'], ['Route tab'], ['Settings tab', 'Regions'], ['Back', 'Team']]) {
    await tap(...way);
    await screen.findByText('Your workspace has not loaded');
  }
  await setFault({});
  await screen.findByText('1 member');
});

test('signing out counts each change of an unsent bulk action', async () => {
  const admin = await newAdmin();
  for (const name of ['Mill Lane', 'Depot']) await admin.api('post', '/locations', { name, lat: 53, lng: -2 });
  await openAppAs(admin);
  await setFault({ match: 'POST /api/sync', status: 500 });
  await tap('Add task to all');
  await type('Title', 'Inspect');
  await tap('Create 2 tasks', 'Settings tab', 'Sign out');
  await screen.findByText(/^2 changes still to send/);
});
