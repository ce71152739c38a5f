import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { tapNotification, tray } from 'expo-notifications';
import { closeApp, hides, newMember, openApp, openAppAs, alertsDone, shows, tap, type } from './support/app';
import { titles } from './support/phone';
import { newCrew, push } from './support/task-crew';

const openSynced = async (person) => {
  await openAppAs(person);
  await shows(/^Mill Lane, /);
  await alertsDone();
};

const trayBecomes = (...expected) =>
  waitFor(() => expect([...tray.byId.values()].map(({ title }) => title)).toEqual(expected));

test('a batch that spans several pulls gives one notification, and what the first sync brought gives none', async () => {
  const { admin, viewer, theirs } = await newCrew();
  // From the same person within a minute, it would be counted with the batch.
  await (await newMember(admin, 'editor')).api('post', '/tasks', { title: 'Known', ...theirs });
  tray.status = 'granted';
  await openSynced(viewer);
  for (let part = 0; part < 3; part += 1) {
    const job = () => ['task.create', { id: randomUUID(), title: 'Inspect', ...theirs }];
    await push(admin, Array.from({ length: 400 }, job));
  }
  await trayBecomes('1,200 new tasks assigned to you');
});

test('work assigned while the app was closed alerts once, and the notification opens my tasks', async () => {
  const { admin, assign } = await newCrew();
  const editor = await newMember(admin, 'editor');
  await assign('Mow');
  tray.status = 'granted';
  await openSynced(editor);
  await tap('Tasks tab');
  await shows('Mow');
  await closeApp();
  for (const title of ['Clean', 'Paint']) await assign(title, { assigneeId: editor.user.id });
  openApp();
  await trayBecomes('2 new tasks assigned to you');
  act(() => tapNotification(tray.shown[0]));
  await shows('Start Paint');
  await hides('Mow');
  expect(titles()).toHaveLength(1);
});

test('with notifications off, a rescheduled task is announced in the app, and a tap opens it and loses no typed note', async () => {
  const { admin, viewer, assign } = await newCrew();
  const { id } = await assign('Inspect');
  await assign('Mow');
  tray.status = 'denied';
  await openSynced(viewer);
  await tap('Tasks tab', 'Mow');
  await type('Note', 'Gate is stiff');
  await admin.api('patch', `/tasks/${id}`, { dueAt: '2040-01-10T09:00:00.000Z' });
  await tap('Rescheduled: Inspect · Mill Lane · Due Tue 10 Jan 2040, 09:00');
  await screen.findByRole('heading', { name: 'Inspect' });
  expect(titles()).toEqual([]);
  await tap('Back', 'Mow');
  await screen.findByDisplayValue('Gate is stiff');
});
