import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { setAlertsWanted, startAlerts } from '../src/services/alerts';
import { inTurn } from '../src/services/alerts/memory';
import { listenToFences } from '../src/services/alerts/proximity';
import { usePosition } from '../src/stores/position.store';
import { emptyCopy, useRecords } from '../src/stores/records.store';
import { useSession } from '../src/stores/session.store';

jest.mock('expo-location', () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
}));

const titles = async () => {
  await inTurn(() => {});
  return Notifications.shown.map(({ title }) => title);
};
const addTask = (id, fields) =>
  useRecords.getState().records.set('tasks', id, {
    id,
    title: id,
    locationId: 'site',
    assigneeId: 'me',
    assignedBy: 'me',
    status: 'pending',
    ...fields,
  });
let stop;

beforeEach(async () => {
  useRecords.setState({ ...emptyCopy(), ready: true });
  useRecords.getState().records.set('locations', 'site', { id: 'site', name: 'Depot', lat: 51, lng: 0, radiusM: 200 });
  addTask('Inspect', { dueAt: '2099-01-01T12:00:00.000Z', reminderOffsetMin: 60 });
  useSession.setState({ restored: true, member: { id: 'm', userId: 'me' }, workspace: { timeZone: 'UTC' } });
  Notifications.shown.length = 0;
  stop = startAlerts();
  await setAlertsWanted(true);
});

afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

test('Proximity alert: one on entering the radius, and none on re-entering within two hours', async () => {
  listenToFences();
  const cross = (eventType) =>
    TaskManager.defineTask.mock.calls[0][1]({ data: { eventType, region: { identifier: 'site' } } });
  usePosition.setState({ point: { lat: 51.002, lng: 0 } });
  await cross(2);
  expect(await titles()).toEqual([]);
  usePosition.setState({ point: { lat: 51.001, lng: 0 } });
  expect(await titles()).toEqual(['Near Depot: 1 open task']);
  await cross(1);
  expect(await titles()).toHaveLength(1);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 121 * 60_000);
  await cross(1);
  expect(await titles()).toHaveLength(2);
});

test('a batch of assignments gives one notice', async () => {
  ['a', 'b'].forEach((id) => addTask(id, { assignedBy: 'editor', assignedAt: '2027-01-01T00:00:00.000Z' }));
  await setAlertsWanted(true);
  await setAlertsWanted(true);
  expect(await titles()).toEqual(['2 new tasks assigned to you']);
});

test('a reminder is scheduled once and cancelled at sign-out', async () => {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  expect(scheduled.map(({ trigger }) => trigger.date)).toEqual([Date.parse('2099-01-01T11:00:00Z')]);
  useSession.setState({ member: null });
  await titles();
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});
