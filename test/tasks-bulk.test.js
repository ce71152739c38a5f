import { screen } from '@testing-library/react-native';
import { useRecords } from '../src/stores/records.store';
import { closeApp, eventually, hides, newMember, openApp, setFault, shows, tap, type, until } from './support/app';
import { inDays, newCrew, openTasksAs, tasksOf } from './support/task-crew';

const byTitle = async (person) => Object.fromEntries((await tasksOf(person)).map((task) => [task.title, task]));

test('one Edit gives overdue work a person and a date, the selection outlives it, and Undo puts all back', async () => {
  const { admin, viewer, assign } = await newCrew();
  const namesake = await newMember(admin, 'viewer');
  const dueAt = inDays(-1);
  await assign('Inspect', { dueAt });
  await viewer.api('post', `/tasks/${(await assign('Mow', { dueAt })).id}/status`, { status: 'active' });
  await assign('Paint');
  await openTasksAs(admin);
  await tap('Overdue: 2', 'Select tasks', 'Select all', 'Edit', 'In a week', 'Choose assignee');
  await tap(`Crew viewer (${namesake.user.email})`);
  await screen.findByText('1 active task will return to pending.');
  await tap('Save changes');
  await screen.findByText('2 hidden by filters');
  const moved = { assigneeId: namesake.user.id, status: 'pending', dueAt: expect.not.stringMatching(dueAt) };
  await until(() => byTitle(admin), { Inspect: moved, Mow: moved, Paint: { assigneeId: viewer.user.id, dueAt: null } });

  await tap('Undo');
  const before = { assigneeId: viewer.user.id, dueAt };
  await until(() => byTitle(admin), {
    Inspect: { ...before, status: 'pending' },
    Mow: { ...before, status: 'active' },
  });

  await type('Search tasks', 'mow');
  await screen.findByText('1 hidden by filters');
  await tap('Show the selected tasks');
  await shows('Inspect');
  await hides('Paint');
  await tap('Remove');
  await screen.findByText('Remove 2 tasks?');
  await tap('Remove');
  await eventually(async () => expect(await tasksOf(viewer)).toHaveLength(1));
  await tap('Undo');
  await eventually(async () => expect(await tasksOf(viewer)).toHaveLength(3));
});

test("removing many tasks leaves a programme's, and says so first", async () => {
  const { admin, assign } = await newCrew();
  const weekly = { every: { count: 1, unit: 'week' }, leadDays: 30, startOn: inDays(2).slice(0, 10) };
  await admin.api('post', '/programmes', { title: 'Inspect', ...weekly });
  await eventually(async () => expect(await tasksOf(admin)).toHaveLength(2));
  await assign('Mow');
  await openTasksAs(admin);
  await shows('To do: 3');
  await tap('Select tasks', 'Select all', 'Remove');
  await screen.findByText('Remove 1 task?');
  await screen.findByText(/2 tasks belong to a programme, and stay/);
  await tap('Remove');
  await until(() => tasksOf(admin), [{ title: 'Inspect' }, { title: 'Inspect' }]);
  await screen.findByText('2 selected');
  await tap('Remove');
  await screen.findByText('Nothing to remove');
});

test('a round made offline skips the site that a colleague has covered meanwhile', async () => {
  const { admin, sites, assign } = await newCrew();
  await openTasksAs(admin);
  await tap('Create the first task', 'Choose a whole region', 'North', 'Urgent', 'Duration', '1 h 30 min');
  await type('Title', 'Inspect');
  await setFault({ match: 'POST /api/sync', status: 503 });
  await tap('Create 2 tasks');
  await screen.findByText('Urgent · 2');
  await assign('INSPECT');
  await setFault({});
  await screen.findByText('Urgent · 1');
  // A pull can bring the colleague's task before the round has been sent.
  await until(useRecords.getState, { waiting: [] });
  expect(await tasksOf(admin)).toHaveLength(2);
  expect((await byTitle(admin)).Inspect).toMatchObject({ locationId: sites[1].id, urgent: true, durationMin: 90 });
  expect(screen.queryByText(/attention/)).toBeNull();
});

test('the task form outlives a restart, and refuses a reminder that could never come', async () => {
  const { admin, assign } = await newCrew();
  await assign('Inspect', { dueAt: inDays(0.5) });
  await openTasksAs(admin);
  await tap('Inspect', 'Edit task', '1 day');
  await type('Description', 'Bring the long ladder');
  await tap('Save task');
  await screen.findByText(/The time for that reminder has passed/);
  await closeApp();
  openApp();
  await tap('Tasks tab', 'Inspect', 'Edit task');
  await screen.findByText('This is your unsaved draft.');
  expect(await tasksOf(admin)).toMatchObject([{ description: '', reminderOffsetMin: null }]);
  await tap('1 hour', 'Save task');
  await until(() => tasksOf(admin), [{ description: 'Bring the long ladder', reminderOffsetMin: 60 }]);
});

test("an editor made viewer while looking at a colleague's tasks sees their own", async () => {
  const { admin, assign } = await newCrew();
  const editor = await newMember(admin, 'editor');
  await assign('Inspect');
  await assign('Mow', { assigneeId: editor.user.id });
  await openTasksAs(editor);
  await tap('More', 'Workload', 'Crew viewer, Pending: 1');
  await hides('Mow');
  await admin.api('patch', `/members/${editor.member.id}`, { role: 'viewer' });
  await hides('Add task');
  await tap('Tasks tab');
  await shows('Mow');
});
