import { screen, waitFor } from '@testing-library/react-native';
import { newAccount, newAdmin, openApp, openAppAs, PASSWORD, setFault, signIn, tap, type, until } from './support/app';

const tapAll = async (...labels) => {
  for (const label of labels) await tap(label);
};

const typedIn = async (label) => (await screen.findByLabelText(label)).props.value;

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
  await tapAll('Settings tab', 'Edit profile');
  await type('Name', 'Duty manager');
  await tapAll('Back', 'Cancel');
  expect(await typedIn('Name')).toBe('Duty manager');
  await tapAll('Back', 'Discard', 'Edit profile');
  expect(await typedIn('Name')).toBe('Grid Admin');
  await type('Name', 'Duty manager');
  await tap('Save profile');
  await waitFor(() => expect(screen.queryByLabelText('Save profile')).toBeNull());
  await screen.findByText('Duty manager');
});

test('a dialog asks before typed text is lost', async () => {
  await openAppAs(await newAdmin());
  await tapAll('Settings tab', 'Regions', 'Add region');
  await type('Region name', 'Coast');
  await tapAll('Close', 'Keep editing');
  expect(await typedIn('Region name')).toBe('Coast');
  await tapAll('Close', 'Discard');
  expect(screen.queryByText('New region')).toBeNull();
});

test('the time zone is chosen from a list', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await tapAll('Settings tab', 'Name and time zone', 'Time zone');
  await type('Search', 'new york');
  await tapAll('America/New York', 'Save workspace');
  await until(() => admin.api('get', '/me'), { workspace: { timeZone: 'America/New_York' } });
});

test('every screen that waits for the first sync says what to do while it cannot be had', async () => {
  const admin = await newAdmin();
  await setFault({ match: 'GET /api/sync', dropReply: true });
  await openAppAs(admin);
  for (const way of [['Map tab'], ['Route tab'], ['Settings tab', 'Regions'], ['Back', 'Team']]) {
    await tapAll(...way);
    await screen.findByText('Your workspace has not loaded');
  }
  await setFault({});
  await screen.findByText('1 member');
});

describe('short cuts', () => {
  const withTask = async () => {
    const admin = await newAdmin();
    const site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
    const task = await admin.api('post', '/tasks', {
      title: 'Inspect',
      locationId: site.id,
      assigneeId: admin.user.id,
    });
    await openAppAs(admin);
    return { admin, task, read: () => admin.api('get', `/tasks/${task.id}`) };
  };

  test('a visit takes my task at the site, completes it, and marks its stop', async () => {
    const { admin, task, read } = await withTask();
    await tapAll('Mill Lane, pending', 'Add to route', 'Start Inspect', 'Log visit', 'No access');
    expect(screen.queryByLabelText('Save and complete task')).toBeNull();
    await tapAll('Done', 'Save and complete task');
    await until(read, { status: 'completed' });
    await until(() => admin.api('get', '/visits'), { items: [{ taskId: task.id, outcome: 'done' }] });
    await tap('View route');
    await screen.findByText(/Visited today$/);
  });

  test('a follow-up task starts from the note of its visit', async () => {
    await withTask();
    await tapAll('Mill Lane, pending', 'Log visit', 'Issue found');
    await type('Note', 'Fence is down');
    await tapAll('Save visit', 'Add follow-up task');
    expect(await typedIn('Description')).toBe('Fence is down');
  });

  test('a task is reassigned from its own screen', async () => {
    const { read } = await withTask();
    await tapAll('Tasks tab', 'Inspect', 'Reassign task', 'Unassigned');
    await until(read, { assigneeId: null });
  });
});
