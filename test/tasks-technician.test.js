import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { useBasket } from '../src/stores/basket.store';
import { eventually, hides, openAppAs, setFault, tap, type } from './support/app';
import { goTo } from './support/phone';
import { inDays, newCrew, openTasksAs, push, tasksOf } from './support/task-crew';

const statusesOf = async (person) => (await tasksOf(person)).map(({ status }) => status).sort();

test('acceptance check 4: task status flow', async () => {
  const { admin, viewer, assign } = await newCrew();
  await openTasksAs(viewer);
  await screen.findByText('Tasks assigned to you will appear here.');
  const { id, status } = await assign('Inspect');
  const becomes = (fields) =>
    eventually(async () => expect(await admin.api('get', `/tasks/${id}`)).toMatchObject(fields));
  expect(status).toBe('pending');
  await tap('Inspect');
  await screen.findByLabelText('Start');
  expect(screen.queryByLabelText(/^(Complete|Pause|Edit task|Remove task)$/)).toBeNull();
  await tap('Start');
  await becomes({ status: 'active', completedAt: null });
  await tap('Complete');
  await becomes({ status: 'completed', completedAt: expect.any(String), completedBy: viewer.user.id });
  await screen.findByText('Crew viewer completed it');
  await hides(/^(Start|Complete|Pause|Reopen)$/);
});

test('a double tap on Start neither completes the task nor starts another', async () => {
  const { viewer, assign } = await newCrew();
  for (const title of ['Inspect', 'Paint']) await assign(title);
  await openTasksAs(viewer);
  const buttons = ['Start Inspect', 'Start Paint'];
  for (const label of buttons) await screen.findByLabelText(label);
  const [first, second] = buttons.map((label) => screen.getByLabelText(label));
  const samePlace = { nativeEvent: { pageX: 300, pageY: 300, timestamp: 1 } };
  [first, first, second].forEach((button) => fireEvent.press(button, samePlace));
  await screen.findByLabelText('Complete Inspect');
  await eventually(async () => expect(await statusesOf(viewer)).toEqual(['active', 'pending']));
  expect(screen.getByLabelText('Start Paint')).toBeTruthy();
});

test("my list marks new work, gives distances and puts today's sites on the route", async () => {
  const { viewer, sites, assign } = await newCrew();
  await assign('Inspect', { dueAt: inDays(-1), locationId: sites[1].id });
  await assign('Paint', { dueAt: inDays(20) });
  gps.answers.foreground = 'granted';
  await goTo({ lat: 53.01, lng: -1.5 });
  await openTasksAs(viewer);
  await eventually(() => expect(screen.queryAllByText('New').length).toBe(2));
  expect([gps.prompts, screen.queryByText(/ km$/)]).toEqual([[], null]);
  await tap('Show distances');
  await screen.findByText('1.1 km');
  await screen.findByText('110 km');
  await hides('Show distances');
  await goTo({ lat: 53.002, lng: -1.5 });
  await screen.findByText('222 m');
  await tap("Add today's sites to route");
  expect(useBasket.getState().stopIds).toEqual([sites[1].id]);
});

test('with more sites due than a route holds, the most urgent go on it', async () => {
  const { admin, viewer, theirs } = await newCrew();
  const siteIds = Array.from({ length: 27 }, () => randomUUID());
  const operations = siteIds.flatMap((id, n) => [
    ['location.create', { id, name: `Mast ${n}`, lat: 52 + n / 100, lng: -1 }],
    ['task.create', { ...theirs, id: randomUUID(), title: 'Inspect', locationId: id, dueAt: inDays(n - 30) }],
  ]);
  await push(admin, operations);
  await openTasksAs(viewer);
  await tap("Add today's sites to route");
  await screen.findByText('A route holds 25 stops, so 2 sites were left out.');
  expect(useBasket.getState().stopIds).toEqual(siteIds.slice(0, 25));
});

test('the tab shows my overdue count before it is opened', async () => {
  const { admin, assign } = await newCrew();
  const mine = { assigneeId: admin.user.id, dueAt: inDays(-1) };
  for (const fields of [mine, mine, mine, { dueAt: inDays(-1) }, { ...mine, dueAt: inDays(1) }]) {
    await assign('Inspect', fields);
  }
  await openAppAs(admin);
  await eventually(() => expect(screen.getByLabelText('Tasks tab')).toHaveTextContent(/3/));
  expect(screen.queryByLabelText('Search tasks', { includeHiddenElements: true })).toBeNull();
});

test('a first sync that fails says so, and the tasks follow when it works', async () => {
  const { viewer, assign } = await newCrew();
  await assign('Inspect');
  await setFault({ match: 'GET /api/sync', dropReply: true });
  await openTasksAs(viewer);
  await screen.findByText('Your workspace has not loaded');
  await setFault({});
  expect(await screen.findByLabelText('Start Inspect')).toBeTruthy();
});

test('a typed note is not lost without a question, and a task that is taken away says so', async () => {
  const { admin, viewer, assign } = await newCrew();
  const { id } = await assign('Inspect');
  await openTasksAs(viewer);
  await tap('Inspect');
  await type('Note', 'Gate is stiff');
  await tap('Back', 'Cancel', 'Add note');
  await screen.findByText('Crew viewer added a note');
  await admin.api('patch', `/tasks/${id}`, { assigneeId: null });
  expect(await screen.findByText('This task is no longer here')).toBeTruthy();
});
