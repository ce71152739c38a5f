import { screen, waitFor } from '@testing-library/react-native';
import { camera } from 'expo-image-picker';
import { moveTo } from 'expo-location';
import { closeApp, hides, onServer, openApp, send, shows, tap, type } from './support/app';
import { newCrew, openTasksAs } from './support/task-crew';

jest.mock('expo-image-picker', () => require('./support/camera-double').picker);
jest.mock('expo-image-manipulator', () => require('./support/camera-double').manipulator);

const CHECKS = [
  { id: 'oil', label: 'Oil', kind: 'number', unit: '°C', max: 80, required: true },
  { id: 'plate', label: 'Name plate', kind: 'photo', required: true },
];

test('Complete names what is missing, and then finishes the task and logs its visit, marked if far away', async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  const template = await admin.api('post', '/templates', { title: 'Inspect', checks: CHECKS });
  const task = await assign('Inspect', { templateId: template.id });
  moveTo({ lat: sites[0].lat + 0.4, lng: sites[0].lng });
  await openTasksAs(viewer);
  await tap('Start Inspect', 'Complete Inspect');
  await screen.findByText('Still to answer: Oil; Name plate.');

  await type('Oil', 'warm');
  await send('Oil', 'blur');
  await screen.findByText('Enter a number, such as 12.5 or 12,5.');
  await type('Oil', '95,5');
  await tap('Take photo: Name plate');
  await screen.findByText('1 of 2 answered');
  await tap('Complete');

  await screen.findByText('Finished 44.5 km away');
  await onServer(admin, '/visits', [{ taskId: task.id, outcome: 'issue' }]);
  await onServer(admin, '/defects', [{ text: 'Oil: 95.5 °C (should be at most 80 °C)' }]);
  await onServer(admin, '/photos', [{ checkId: 'plate', uploadedAt: expect.any(String) }]);
  expect(camera.sizes).toEqual(['1200x1600', '300x400']);
  await screen.findByText('95.5 °C');
});

test('a visit’s note and photo outlast a restart, and its issue stands at the top of the task', async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  await assign('Inspect');
  moveTo(sites[0]);
  await openTasksAs(viewer);
  await tap('Inspect', 'Log visit', 'Issue found', 'Dangerous', 'Take photo: the visit');
  await type('Note', 'Fence cut');
  await shows('Photo 1: the visit');
  await closeApp();

  openApp();
  await tap('Tasks tab', 'Inspect', 'Log visit');
  await shows(/^Photo 1: the visit/);
  await tap('Save visit');
  await shows('Dangerous defect: Fence cut');
  await onServer(admin, '/photos', Array(2).fill({ uploadedAt: expect.any(String) }));
});

test('a picture reaches its check, or its form, though the app was ended while the camera was open', async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  const template = await admin.api('post', '/templates', { title: 'Inspect', checks: CHECKS });
  const task = await assign('Inspect', { templateId: template.id });
  const endInCamera = async (...labels) => {
    camera.outlivesApp = true;
    await tap(...labels);
    await waitFor(() => expect(camera.outlivesApp).toBe(false));
    await closeApp();
    openApp();
  };
  moveTo(sites[0]);
  await openTasksAs(viewer);
  await endInCamera('Inspect', 'Take photo: Name plate');
  await onServer(admin, `/photos?taskId=${task.id}`, [{ checkId: 'plate', uploadedAt: expect.any(String) }]);

  await endInCamera('Tasks tab', 'Inspect', 'Log visit', 'Take photo: the visit');
  await screen.findByText(/^Your photo is in the form/);
  await tap('Tasks tab', 'Inspect', 'Log visit');
  await shows(/^Photo 1: the visit/);
  await tap('Save visit');
  await onServer(admin, '/photos', Array(2).fill({ uploadedAt: expect.any(String) }));
});

test('No access takes a one-tap reason, pauses the task, and reaches the desk', async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  await assign('Inspect');
  moveTo(sites[0]);
  await openTasksAs(viewer);
  await tap('Inspect', 'Start', 'Report no access', 'Gate locked', 'Save visit');
  await onServer(admin, '/visits', [{ outcome: 'no_access', note: 'Gate locked' }]);
  await onServer(admin, '/tasks', [{ status: 'pending' }]);
  const { inbox } = (await admin.api('get', '/sync')).changes;
  expect(inbox).toMatchObject([{ topic: 'no_access', notices: [{ values: { text: 'Gate locked' } }] }]);
});

test('the desk rebooks a No access, and closes a defect with a reason', async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  const [task, locationId] = [await assign('Inspect'), sites[0].id];
  await viewer.api('post', '/visits', { locationId, taskId: task.id, outcome: 'no_access' });
  await viewer.api('post', '/defects', { locationId, text: 'Rust', severity: 'minor' });
  await viewer.api('post', '/defects', { locationId, text: 'Gate 14-B open', severity: 'dangerous' });
  await openTasksAs(admin);
  await tap('More', /^Defects/);
  const cards = await screen.findAllByLabelText(/^(Dangerous|Major|Minor) defect: /);
  expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Dangerous defect: Gate 14-B open',
    'Minor defect: Rust',
  ]);
  await type('Search by site or words', '14-B');
  await hides('Minor defect: Rust');
  await shows('Dangerous defect: Gate 14-B open');
  await type('Search by site or words', '');
  await tap('Close defect: Rust', 'Close defect');
  await screen.findByText('Reason is required.');
  await type('Reason', 'Painted');
  await tap('Close defect');
  await onServer(admin, '/defects?status=closed', [{ closeReason: 'Painted' }]);

  await tap('No access (1)', 'Rebook Mill Lane', 'Tomorrow', 'Save task');
  await screen.findByText('Nothing to rebook');
});
