import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { closeApp, eventually, hides, newAdmin, newMember, onServer, openApp, openAppAs } from './support/app';
import { setFault, shows, tap } from './support/app';
import { later } from './support/phone';

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const setUp = async (limits) => {
  const admin = await newAdmin();
  const contractor = await newMember(admin, 'viewer', 'Con Tractor');
  const north = await admin.api('post', '/regions', { name: 'North' });
  const site = await admin.api('post', '/locations', { name: 'Quarry', notes: 'Padlock 4471', lat: 52, lng: -1 });
  const task = await admin.api('post', '/tasks', { title: 'Mow', locationId: site.id });
  const limit = (changes) => admin.api('patch', `/members/${contractor.member.id}`, changes);
  const assign = () => admin.api('patch', `/tasks/${task.id}`, { assigneeId: contractor.user.id });
  if (limits) await limit(limits);
  return { admin, contractor, north, limit, assign };
};

test('an admin limits an invite and a member, sees that in Team and the audit log, and is warned when assigning', async () => {
  const { admin, north } = await setUp();
  await openAppAs(admin);
  await tap('Settings tab', 'Team', 'Limit their sites or days', 'Some regions', 'North', 'Create invite code');
  await onServer(admin, '/invites', [{ regionIds: [north.id], accessUntil: null }]);

  await tap('Con Tractor');
  await shows('Change limits');
  await tap('Task sites only', 'Set a last day', 'Change limits');
  await screen.findByText(/^Viewer · task sites only · last day \d+ \w+ \d{4} · 0 open tasks$/);
  await tap('Back', 'Back', 'Audit log');
  await screen.findByText('Grid Admin changed the sites that Con Tractor sees from all sites to task sites only');
  await screen.findByText(/^Grid Admin changed the last day of Con Tractor from none to \d+/);
  await screen.findByText('Grid Admin created an invite for the viewer role (North)');

  await tap('Back', 'Tasks tab', /^Mow/, 'Reassign task');
  await screen.findByText(/This will show them Quarry and its notes/);
});

test('a site comes with a task, and leaves the screen and the cache when the task is done', async () => {
  const { contractor, assign } = await setUp({ regionIds: [] });
  await openAppAs(contractor);
  await screen.findByText('A site appears here while you have an open task there.');
  await assign();
  await shows('Quarry, pending');
  await eventually(async () => expect(await stored()).toContain('Padlock 4471'));
  await tap('Tasks tab', 'Start Mow', 'Complete Mow');
  await eventually(async () => expect(await stored()).not.toContain('Padlock 4471'));
  expect(await stored()).toContain('Quarry');
});

test('a limited editor is told that the counts of people’s work are partial', async () => {
  const { contractor, north, limit } = await setUp();
  await limit({ role: 'editor', regionIds: [north.id] });
  await openAppAs(contractor);
  await tap('Tasks tab', 'More', 'Workload');
  await screen.findByText(/^Only work at the sites that you see is counted/);
  await tap('Back', 'More', 'Plan');
  await shows('Plan the day');
  await screen.findByText(/^Only work at the sites that you see is counted/);
});

test('after the last day the app closes the workspace with no signal, and sends what it kept once let back', async () => {
  const { admin, contractor, limit, assign } = await setUp({ accessUntil: new Date(Date.now() + 3_600_000) });
  await assign();
  await openAppAs(contractor);
  await tap('Tasks tab');
  await shows('Start Mow');
  await setFault({ match: 'POST /api/sync', dropRequest: true });
  await tap('Start Mow');
  await shows('Complete Mow');
  await closeApp();

  await setFault({ match: 'GET', dropRequest: true });
  later(61);
  openApp();
  await screen.findByText(/Your last day in North Grid has passed.*keeps your 1 unsent change/);
  await hides('Settings tab');
  expect(await stored()).not.toContain('Padlock 4471');

  await limit({ accessUntil: null });
  await setFault({});
  await shows('Settings tab');
  await onServer(admin, '/tasks', [{ status: 'active' }]);
});
