import { screen } from '@testing-library/react-native';
import { newAdmin, openAppAs, shows, tap, type, until } from './support/app';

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
  await tap('Mill Lane, pending', 'Add to route', 'Start Inspect', 'Log visit', 'No access');
  expect(screen.queryByLabelText('Save and complete task')).toBeNull();
  await tap('Done', 'Save and complete task');
  await until(read, { status: 'completed' });
  await until(() => admin.api('get', '/visits'), { items: [{ taskId: task.id, outcome: 'done' }] });
  await tap('View route');
  await screen.findByText(/Visited$/);
});

test('a follow-up task starts from the note of its visit', async () => {
  await withTask();
  await tap('Mill Lane, pending', 'Log visit', 'Issue found');
  await type('Note', 'Fence is down');
  await tap('Save visit', 'Add follow-up task');
  expect((await shows('Description')).props.value).toBe('Fence is down');
});

test('a task is reassigned from its own screen', async () => {
  const { read } = await withTask();
  await tap('Tasks tab', 'Inspect', 'Reassign task', 'Unassigned');
  await until(read, { assigneeId: null });
});
