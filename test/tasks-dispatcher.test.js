import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { eventually, newMember, send, setFault, tap } from './support/app';
import { inDays, newCrew, openTasksAs, push, tasksOf } from './support/task-crew';

const titlesOf = async (person) => (await tasksOf(person)).map(({ title }) => title).sort();

test("a region's round reuses a title with its description, and skips the site that has it open", async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  await assign('Inspect', { description: 'Check the oil', dueAt: inDays(-1) });
  await openTasksAs(admin);
  await screen.findByLabelText('Inspect');
  await tap('Add task', 'Use Inspect', 'Choose a whole region', 'North', 'Assignee');
  await screen.findByText('1 open · 1 overdue');
  await tap('Crew viewer', 'Tomorrow');
  await screen.findByText('1 site already has this task open.');
  await tap('Skip those sites');
  await screen.findByText('2 tasks will be created');
  await tap('Skip those sites', 'Create 1 task');
  await eventually(async () => expect(await tasksOf(viewer)).toHaveLength(2));
  expect((await tasksOf(viewer)).find(({ locationId }) => locationId === sites[1].id)).toMatchObject({
    description: 'Check the oil',
    dueAt: expect.any(String),
  });
});

test('each workload figure opens its list', async () => {
  const { admin, viewer, assign } = await newCrew();
  await assign('Late', { dueAt: inDays(-1) });
  await viewer.api('post', `/tasks/${(await assign('Begun')).id}/status`, { status: 'active' });
  await assign('Spare', { assigneeId: null });
  await openTasksAs(admin);
  for (const [figure, title] of [
    ['Crew viewer, Overdue: 1', 'Late'],
    ['Crew viewer, Active: 1', 'Begun'],
    ['Unassigned, Pending: 1', 'Spare'],
  ]) {
    await tap('More', 'Workload', figure);
    const counts = () => [/^(Late|Begun|Spare)$/, title].map((text) => screen.queryAllByText(text).length);
    await eventually(() => expect(counts()).toEqual([1, 1]));
    await screen.findByLabelText('To do: 1');
  }
});

test('a hand-over, a new date and a removal all work offline', async () => {
  const { admin, viewer, assign } = await newCrew();
  const next = await newMember(admin, 'viewer', 'Night crew');
  for (const title of ['Inspect', 'Mow', 'Paint']) await assign(title);
  await openTasksAs(admin);
  await screen.findByLabelText('Paint');
  await setFault({ match: 'POST /api/sync', status: 503 });
  await tap('More', 'Workload', 'Hand over: Crew viewer', 'Night crew');
  await screen.findByLabelText('Night crew, Pending: 3');
  await tap('Back');
  await send('Mow', 'longPress');
  await tap('Remove');
  await screen.findByText('Remove 1 task?');
  await tap('Remove');
  await screen.findByText('1 task removed');
  await tap('Select all', 'Edit', 'In a week', 'Save changes');
  await screen.findByText('2 tasks changed');
  expect(await titlesOf(viewer)).toEqual(['Inspect', 'Mow', 'Paint']);
  await setFault({});
  await eventually(async () =>
    expect((await tasksOf(next)).map(({ dueAt }) => dueAt > inDays(6))).toEqual([true, true]),
  );
  expect([await titlesOf(viewer), await titlesOf(next)]).toEqual([[], ['Inspect', 'Paint']]);
});

test('a task too old for the device is listed on request, shows its timeline and can be reopened', async () => {
  const { admin, theirs, assign } = await newCrew();
  const id = randomUUID();
  const longAgo = [
    ['task.create', { id, title: 'Old survey', ...theirs }],
    ['task.status', { id, status: 'active' }],
    ['note.create', { id: randomUUID(), taskId: id, text: 'Fence was down' }],
    ['task.status', { id, status: 'completed' }],
  ];
  await push(admin, longAgo, inDays(-200));
  await assign('Inspect');
  await openTasksAs(admin);
  await tap('Done: 0');
  await setFault({ match: 'GET /api/tasks', status: 500 });
  await tap('Show older');
  await screen.findByText(/The server could not do that/);
  await setFault({ match: `GET /api/tasks/${id}`, status: 500 });
  await tap('Show older', 'Old survey');
  await screen.findByLabelText('Try again');
  await setFault({});
  await tap('Try again');
  await screen.findByText('Fence was down');
  expect(screen.getAllByText(/created this task/)).toHaveLength(1);
  expect(screen.queryByLabelText(/^(Note|Edit task)$/)).toBeNull();
  await tap('Reopen');
  await screen.findByText('Grid Admin reopened it');
  await screen.findByText('Fence was down');
  await screen.findByLabelText('Complete');
});

test('whoever completes a task second is told who was first', async () => {
  const { admin, viewer, assign } = await newCrew();
  const move = (id, status) => viewer.api('post', `/tasks/${id}/status`, { status });
  const { id } = await assign('Inspect');
  await move(id, 'active');
  await openTasksAs(admin);
  await setFault({ match: 'POST /api/sync', status: 503 });
  await tap('Complete Inspect');
  await move(id, 'completed');
  await setFault({});
  await screen.findByText(/Crew viewer has already completed this task/);
  expect(await tasksOf(admin)).toMatchObject([{ completedBy: viewer.user.id }]);
});
