import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { usePosition } from '../src/stores/position.store';
import { eventually, hides, hidesText, newAdmin, newMember, openApp, openAppAs } from './support/app';
import { serverUrl, signIn, tap, type } from './support/app';
import { inDays, push } from './support/task-crew';

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const untilStored = (text) => eventually(async () => expect(await stored()).toContain(text));
const untilErased = (text) => eventually(async () => expect(await stored()).not.toContain(text));

/** Two members with a task each at one site. The colleague's is under way, and has a note. */
const crew = async (role) => {
  const admin = await newAdmin();
  const me = await newMember(admin, role, 'Day crew');
  const colleague = await newMember(admin, 'viewer', 'Night crew');
  const site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52.41, lng: -1.51 });
  const assign = (title, { user }) => admin.api('post', '/tasks', { title, locationId: site.id, assigneeId: user.id });
  const [mine, theirs] = [await assign('Inspect fence', me), await assign('Replace fuse', colleague)];
  await colleague.api('post', `/tasks/${theirs.id}/status`, { status: 'active' });
  await colleague.api('post', `/tasks/${theirs.id}/notes`, { text: 'Cabinet is damp' });
  return { admin, me, colleague, mine, theirs };
};

test("a viewer's pins, counts, search and cache show nothing of another's at the same site", async () => {
  const { me, colleague, theirs } = await crew('viewer');
  await openAppAs(me);
  await screen.findByLabelText('Mill Lane, pending');
  await tap('Show list');
  expect((await screen.findByLabelText('Mill Lane')).props.accessibilityHint).toMatch(/1 open task$/);
  await tap('Tasks tab');
  await screen.findByLabelText('Start Inspect fence');
  expect(screen.queryByText(/Replace fuse/)).toBeNull();
  await type('Search tasks', 'fuse');
  await hidesText(/Inspect fence/);
  expect(screen.queryByText(/Replace fuse/)).toBeNull();
  await untilStored('Inspect fence');
  const cache = await stored();
  for (const secret of [theirs.id, 'Replace fuse', 'Cabinet is damp', colleague.user.email]) {
    expect(cache).not.toContain(secret);
  }
});

test("a demoted editor's phone drops what it may not see, and promotion brings it back", async () => {
  const { admin, me, colleague } = await crew('editor');
  await openAppAs(me);
  await screen.findByLabelText('Mill Lane, active');
  await untilStored('Cabinet is damp');
  await admin.api('patch', `/members/${me.member.id}`, { role: 'viewer' });
  await screen.findByLabelText('Mill Lane, pending');
  await hides('Add site');
  for (const secret of ['Replace fuse', 'Cabinet is damp', colleague.user.email]) await untilErased(secret);
  await untilStored('Inspect fence');
  await admin.api('patch', `/members/${me.member.id}`, { role: 'editor' });
  await screen.findByLabelText('Mill Lane, active');
  await screen.findByLabelText('Add site');
});

test('a demoted editor keeps no filter that hides their own work', async () => {
  const { admin, me } = await crew('editor');
  await openAppAs(me);
  await tap('Tasks tab', 'All', 'Assignee filter', 'Night crew');
  await hides('Start Inspect fence');
  await admin.api('patch', `/members/${me.member.id}`, { role: 'viewer' });
  await screen.findByLabelText('Start Inspect fence');
  expect(screen.queryByText(/Replace fuse/)).toBeNull();
});

test('a demoted editor keeps nothing that "Show older" fetched, and can read what they were typing', async () => {
  const { admin, me, colleague, theirs } = await crew('editor');
  const id = randomUUID();
  const longAgo = [
    ['task.create', { id, title: 'Old survey', locationId: theirs.locationId, assigneeId: colleague.user.id }],
    ['task.status', { id, status: 'active' }],
    ['task.status', { id, status: 'completed' }],
  ];
  await push(admin, longAgo, inDays(-200));
  await openAppAs(me);
  await tap('Tasks tab', 'All', 'Done: 0', 'Show older');
  await screen.findByLabelText('Old survey');
  await tap('Add task');
  await type('Title', 'Clear the gutters');
  await admin.api('patch', `/members/${me.member.id}`, { role: 'viewer' });
  await tap('See your unsaved text');
  await screen.findByText('Title: Clear the gutters');
  await tap('Back', 'Back', 'Done: 0');
  await screen.findByLabelText('Show older');
  expect(screen.queryByText(/Old survey/)).toBeNull();
});

test('a removed member goes to Workspace Setup with the cache cleared', async () => {
  const { admin, me } = await crew('viewer');
  await openAppAs(me);
  await untilStored('Inspect fence');
  await admin.api('delete', `/members/${me.member.id}`);
  await screen.findByLabelText('Join with code');
  for (const secret of ['Mill Lane', 'Inspect fence', 'Night crew']) await untilErased(secret);
});

test('after sign-out nothing of that person remains for the next', async () => {
  const { me, colleague } = await crew('viewer');
  await openAppAs(colleague);
  await untilStored('Replace fuse');
  await type('Search sites', 'private search');
  usePosition.setState({ point: { lat: 52.4, lng: -1.5 } });
  await tap('Settings tab');
  await screen.findByRole('switch', { name: 'Notifications', checked: true });
  await tap('Notifications');
  await screen.findByRole('switch', { name: 'Notifications', checked: false });
  await tap('Sign out');
  await screen.findByText('Welcome');
  for (const secret of ['Mill Lane', 'Replace fuse', 'private search', colleague.user.email]) await untilErased(secret);
  expect(usePosition.getState().point).toBeNull();
  await signIn(me);
  await screen.findByLabelText('Mill Lane, pending');
  await tap('Tasks tab');
  await screen.findByLabelText('Start Inspect fence');
  expect(screen.queryByText(/Replace fuse/)).toBeNull();
  await tap('Settings tab');
  await screen.findByRole('switch', { name: 'Notifications', checked: true });
});

test('an admin changes a role, then removes the member and hands their task over', async () => {
  const { admin, me, colleague, mine } = await crew('viewer');
  await openAppAs(admin);
  await tap('Settings tab');
  await tap('Team');
  await tap('Day crew');
  await screen.findByLabelText('Change role');
  await tap('Editor');
  await tap('Change role');
  await eventually(async () => expect((await me.api('get', '/me')).member.role).toBe('editor'));
  await tap('Hand 1 open task to');
  await tap('Night crew');
  await tap('Remove member');
  await tap('Remove');
  await screen.findByText('2 members');
  await eventually(async () =>
    expect((await admin.api('get', `/tasks/${mine.id}`)).assigneeId).toBe(colleague.user.id),
  );
});

test('a reset code sets a new password and signs in', async () => {
  const admin = await newAdmin();
  const viewer = await newMember(admin, 'viewer');
  const { code } = await admin.api('post', `/members/${viewer.member.id}/reset-code`);
  openApp();
  await tap('Forgot your password?');
  await type('Reset code', code.match(/.{4}/g).join('-'));
  await type('Server address', serverUrl());
  await type('E-mail', viewer.user.email);
  await type('New password', 'a different password');
  await tap('Set new password');
  await tap('Settings tab');
  expect(await screen.findByText(/^Grid Admin issued a password reset code/)).toBeTruthy();
});
