import { HOUR_MS, MINUTE_MS, reminderOf, toInstant } from '@field-service/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { fireAlarms, tapNotification, tray } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { deliverNotices } from '../src/services/alerts/push';
import { planReminders } from '../src/utils/tasks/reminders';
import { closeApp, newAdmin, openApp, openAppAs, tap } from './support/app';
import { become, DEPOT, later, titles } from './support/phone';

const SHOWN = ['Reminder: Inspect'];
const pending = () => [...tray.pending.values()].map(({ content, trigger }) => [content.title, trigger.date]);
const pendingBecomes = (expected) => waitFor(() => expect(pending()).toEqual(expected));
const dueFor = (at) => ({ dueAt: toInstant(at + 15 * MINUTE_MS), reminderOffsetMin: 15 });

const openWithTask = async () => {
  const admin = await newAdmin();
  const site = await admin.api('post', '/locations', { name: 'Depot', ...DEPOT });
  const at = Date.now() + HOUR_MS;
  const fields = { title: 'Inspect', locationId: site.id, assigneeId: admin.user.id, ...dueFor(at) };
  const task = await admin.api('post', '/tasks', fields);
  tray.status = 'granted';
  await openAppAs(admin);
  await pendingBecomes([[SHOWN[0], at]]);
  return { admin, at, task, change: (method, body, path = '') => admin.api(method, `/tasks/${task.id}${path}`, body) };
};

test('rescheduling, renaming, reassigning, completing or removing a task moves or cancels its reminder', async () => {
  const { admin, at, change } = await openWithTask();
  const moved = [['Reminder: Repair', at + HOUR_MS]];
  for (const [expected, ...call] of [
    [[[SHOWN[0], at + HOUR_MS]], 'patch', dueFor(at + HOUR_MS)],
    [moved, 'patch', { title: 'Repair' }],
    [[], 'patch', { assigneeId: null }],
    [moved, 'patch', { assigneeId: admin.user.id }],
    [moved, 'post', { status: 'active' }, '/status'],
    [[], 'post', { status: 'completed' }, '/status'],
    [moved, 'post', { status: 'active' }, '/status'],
    [[], 'delete'],
  ]) {
    await change(...call);
    await pendingBecomes(expected);
  }
});

test('a reminder shows once when the device is first', async () => {
  const { task } = await openWithTask();
  later(61);
  await fireAlarms();
  deliverNotices([{ type: 'reminder', id: reminderOf(task).id }]);
  await become('active');
  expect(titles()).toEqual(SHOWN);
});

test('a reminder shows once when the server is first, even to a phone whose clock is slow', async () => {
  const { change } = await openWithTask();
  const soon = dueFor(Date.now() + 2000);
  later(-5);
  await change('patch', soon);
  await waitFor(() => expect(titles()).toEqual(SHOWN));
  await become('active');
  later(10);
  await fireAlarms();
  await become('active');
  expect([titles(), pending()]).toEqual([SHOWN, []]);
});

test('a reminder that the system is late with shows on opening the app, and opens its task from cold', async () => {
  await openWithTask();
  later(61);
  await become('active');
  expect([titles(), pending()]).toEqual([SHOWN, []]);
  await closeApp();
  tapNotification(tray.shown[0]);
  openApp();
  await screen.findByLabelText('Add note');
  expect(screen.getByRole('heading', { name: 'Inspect' })).toBeTruthy();
});

test('exact alarms are offered on Android alone, and reminders are scheduled afresh on return', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await openWithTask();
  await tap('Settings tab');
  await screen.findByLabelText('Notifications');
  if (Platform.OS === 'ios') return expect(screen.queryByLabelText('Allow exact reminders')).toBeNull();
  const [inexact] = tray.pending.values();
  await tap('Allow exact reminders');
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  await become('active');
  const [exact] = tray.pending.values();
  expect(exact).toEqual(inexact);
  expect(exact).not.toBe(inexact);
});

test('only the soonest 60 are scheduled, and a push for a time that has since moved is ignored', () => {
  const now = Date.parse('2030-01-01T00:00:00Z');
  const tasks = Array.from({ length: 100 }, (_, id) => ({ id, status: 'pending', ...dueFor(now + (95 - id) * 1000) }));
  const { due, coming } = planReminders(tasks, { pushed: new Set([`task:0:${now}`]), pending: new Set() }, now);
  expect(due).toEqual([]);
  expect(coming.map(({ at }) => at)).toEqual(Array.from({ length: 60 }, (_, index) => now + (index + 1) * 1000));
});
