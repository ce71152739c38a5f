import { screen } from '@testing-library/react-native';
import { gps, moveTo } from 'expo-location';
import { hides, onServer, setFault, tap, type } from './support/app';
import { DEPOT, goTo, northOfDepot } from './support/phone';
import { openRoute } from './support/route';

const openVisit = async (role) => {
  const { admin, sites } = await openRoute([0], role);
  await tap('Stop 1: Mast 0');
  await tap('Log visit');
  const logged = (visit) => onServer(admin, '/visits', [visit]);
  return { admin, site: sites[0], logged };
};

const savesUnverified = async ({ logged }) => {
  await screen.findByText(/will be saved as unverified/);
  await tap('Save visit');
  await screen.findByText('Visit saved as unverified.');
  await screen.findByText('Unverified');
  await logged({ verified: false, lat: null, distanceM: null });
};

test('acceptance check 12: denied location permission', async () => {
  moveTo(null);
  await savesUnverified(await openVisit());
});

test('with no fix in ten seconds a visit is unverified', async () => {
  gps.status.foreground = 'granted';
  const visit = await openVisit();
  await screen.findByText('Finding your position…');
  await savesUnverified(visit);
});

test('a fix that comes after a vague one is the one saved', async () => {
  moveTo({ ...DEPOT, accuracyM: 3000 });
  const { logged } = await openVisit();
  await screen.findByText(/will be saved as unverified/);
  await goTo(northOfDepot(150));
  await screen.findByText('You are 150 m from this site, inside its radius.');
  await tap('Save visit');
  await logged({ verified: true, distanceM: 150, outcome: 'done' });
});

test('a sheet opened on site and saved 3 km away records 3 km', async () => {
  moveTo(northOfDepot(20));
  const { logged } = await openVisit();
  await screen.findByText('You are 20 m from this site, inside its radius.');
  moveTo(northOfDepot(3000));
  await tap('Save visit');
  await logged({ verified: true, distanceM: 3000 });
});

test('a visit from over 500 m away warns, and is saved offline with its task and note', async () => {
  moveTo(northOfDepot(600));
  const { admin, site, logged } = await openVisit();
  const task = await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id });
  await screen.findByText(/600 m from this site, more than 500 m/);
  await tap('Task');
  await tap('Inspect');
  await setFault({ match: 'POST /api/sync', status: 500 });
  await tap('No access');
  await type('Note', 'Gate locked');
  await tap('Save visit');
  await screen.findByText('Visit saved.');
  await screen.findByText('Logged 600 m away');
  expect((await admin.api('get', '/visits')).items).toEqual([]);
  await setFault({});
  await logged({ distanceM: 600, outcome: 'no_access', note: 'Gate locked', taskId: task.id });
});

test('a visit is saved without its task if that was taken away while the sheet was open', async () => {
  const { admin, site, logged } = await openVisit('viewer');
  const { userId } = (await admin.api('get', '/members')).items.find(({ role }) => role === 'viewer');
  const task = await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id, assigneeId: userId });
  await tap('Task', 'Inspect');
  await admin.api('patch', `/tasks/${task.id}`, { assigneeId: null });
  await screen.findByText('No task');
  await tap('Save visit');
  await logged({ taskId: null, outcome: 'done' });
});

test('an issue offers an editor a follow-up task at that site', async () => {
  const { admin, site } = await openVisit('editor');
  await tap('Issue found', 'Save visit', 'Add follow-up task');
  await type('Title', 'Mend the fence');
  await tap('Save task');
  await onServer(admin, '/tasks', [{ locationId: site.id, defectId: expect.any(String) }]);
});

test('an issue offers a viewer nothing more', async () => {
  const { logged } = await openVisit('viewer');
  await tap('Issue found', 'Save visit');
  await logged({ outcome: 'issue' });
  await hides('Save visit');
  expect(screen.queryByLabelText('Add follow-up task')).toBeNull();
});
