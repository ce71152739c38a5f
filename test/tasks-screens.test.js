import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@field-service/rules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { boundsAround, regionOf } from '../src/utils/map/map-bounds';
import { eventually, hides, hidesText, newAdmin, newMember, openAppAs, tap, type } from './support/app';
import { controlTicks } from './support/phone';
import { push, tasksOf } from './support/task-crew';

const sitesWithTasks = async (person) => (await tasksOf(person)).map(({ locationId }) => locationId).sort();

const threeSites = async () => {
  const admin = await newAdmin();
  const north = await admin.api('post', '/regions', { name: 'North' });
  const south = await admin.api('post', '/regions', { name: 'South' });
  const add = (name, lat, region) => admin.api('post', '/locations', { name, lat, lng: -1.5, regionId: region.id });
  const sites = [await add('Moor Top', 55, north), await add('Mill Lane', 53, north), await add('Quay', 51, south)];
  return { admin, sites };
};

const saveTask = async () => {
  await type('Title', 'Inspect');
  await tap(/^Create \d/);
};

test('800 sites and a double tap on Create make exactly 800 tasks', async () => {
  const admin = await newAdmin();
  const siteIds = Array.from({ length: 800 }, () => randomUUID()).sort();
  const sites = siteIds.map((id, n) => ['location.create', { id, name: `Mast ${n}`, lat: 52 + n / 1000, lng: -1.5 }]);
  while (sites.length) await push(admin, sites.splice(0, 400));
  await openAppAs(admin);
  await screen.findByText('800 sites');
  await tap('Add task to all');
  await type('Title', 'Inspect');
  await screen.findByText('800 tasks will be created');
  const save = screen.getByLabelText('Create 800 tasks');
  fireEvent.press(save);
  fireEvent.press(save);
  await screen.findByText('800 tasks created');
  await tap('Tasks tab');
  await screen.findByText('No date · 800');
  await eventually(async () => expect(await sitesWithTasks(admin)).toEqual(siteIds));
  await hidesText(/Pending sync/);
  expect(await tasksOf(admin)).toHaveLength(800);
});

test('a task goes to the sites ticked in the list, across searches', async () => {
  const { admin, sites } = await threeSites();
  await openAppAs(admin);
  await screen.findByLabelText('Quay, completed');
  await tap('Select sites');
  await tap('Select from the list');
  await tap('Moor Top');
  await tap('Mill Lane');
  await tap('Mill Lane');
  await type('Search sites', 'quay');
  await hides('Moor Top');
  await tap('Quay');
  await screen.findByText('2 selected, 1 hidden');
  await tap('Add task to these');
  await saveTask();
  await eventually(async () => expect(await sitesWithTasks(admin)).toEqual([sites[0].id, sites[2].id].sort()));
});

test('a task goes to the sites in view on the map', async () => {
  const { admin, sites } = await threeSites();
  await openAppAs(admin);
  await screen.findByLabelText('Quay, completed');
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', regionOf(boundsAround(sites[1], 5000)), {});
  await tap('Select sites');
  await tap('Sites in view', 'Add task to these');
  await saveTask();
  await eventually(async () => expect(await sitesWithTasks(admin)).toEqual([sites[1].id]));
});

test('tasks ticked in the list are reassigned together', async () => {
  const { admin, sites } = await threeSites();
  const viewer = await newMember(admin, 'viewer');
  for (const title of ['Inspect', 'Paint', 'Mow'])
    await admin.api('post', '/tasks', { title, locationId: sites[0].id });
  await openAppAs(admin);
  await tap('Tasks tab');
  await screen.findByLabelText('Mow');
  await tap('Select tasks');
  await tap('Inspect');
  await tap('Mow');
  await tap('Assign');
  await tap('Crew viewer');
  await eventually(async () =>
    expect((await tasksOf(viewer)).map(({ title }) => title).sort()).toEqual(['Inspect', 'Mow']),
  );
});

test('a task turns overdue on screen without a refresh', async () => {
  const { admin, sites } = await threeSites();
  const dueAt = new Date(Date.now() + HOUR_MS).toISOString();
  await admin.api('post', '/tasks', { title: 'Inspect', locationId: sites[0].id, dueAt });
  const pass = controlTicks();
  await openAppAs(admin);
  await tap('Tasks tab');
  await screen.findByLabelText('Inspect');
  expect(screen.queryByText('Overdue · 1')).toBeNull();
  pass(61);
  await screen.findByText('Overdue · 1');
  await eventually(() => expect(screen.getByLabelText('Inspect').props.accessibilityHint).toMatch(/Overdue/));
});

test('14:00 on the day the clocks change is still 14:00 after the task is opened and saved', async () => {
  const { admin, sites } = await threeSites();
  const dueAt = '2040-03-25T13:00:00.000Z';
  await admin.api('post', '/tasks', { title: 'Inspect', locationId: sites[0].id, dueAt });
  await openAppAs(admin);
  await tap('Tasks tab');
  await tap('Inspect');
  await tap('Edit task');
  await screen.findByLabelText(/14:00/);
  await type('Title', 'Inspect again');
  await tap('Save task');
  await eventually(async () => expect(await tasksOf(admin)).toMatchObject([{ title: 'Inspect again', dueAt }]));
  await screen.findAllByText(/14:00/);
});

test("the phone's picker works in the workspace's zone, and its choice is saved with a reminder", async () => {
  const { admin } = await threeSites();
  await openAppAs(admin);
  await tap('Tasks tab', 'Create the first task', 'Site', 'Quay', 'Choose date and time');
  const picked = new Date('2040-03-25T13:00:41.000Z');
  const answer = (picker) => {
    expect(picker.timeZoneName).toBe('Europe/London');
    act(() => void picker.onValueChange({}, picked));
    return picker.mode;
  };
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  if (Platform.OS === 'android') expect([answer(dialog()), answer(dialog())]).toEqual(['date', 'time']);
  else answer(screen.UNSAFE_getByProps({ mode: 'datetime' }).props);
  await screen.findByLabelText('Sun 25 Mar 2040, 14:00');
  await tap('1 hour');
  await type('Title', 'Inspect');
  await tap('Save task');
  const saved = [{ dueAt: '2040-03-25T13:00:00.000Z', reminderOffsetMin: 60 }];
  await eventually(async () => expect(await tasksOf(admin)).toMatchObject(saved));
});
