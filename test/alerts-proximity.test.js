import { act, screen, waitFor } from '@testing-library/react-native';
import { gps, moveTo, replayFences, tasks } from 'expo-location';
import { tapNotification, tray } from 'expo-notifications';
import { startSharing } from '../src/services/position/sharing';
import { signOut } from '../src/services/session/session';
import { closeApp, newAdmin, newMember, openApp, openAppAs, alertsDone, tap } from './support/app';
import { allow, become, goTo, killApp, later, northOfDepot, titles } from './support/phone';

const NEAR = 'Near Mast 0: 1 open task';
const fences = () => tasks.get('site-fences')?.regions ?? [];
const fenced = () => fences().map(({ identifier }) => identifier);

/** Opens the app as a viewer with a task at each of `count` sites, which lie 10 km apart going north. */
const openWithSites = async (access, count = 1) => {
  const admin = await newAdmin();
  const viewer = await newMember(admin, 'viewer');
  const jobs = [];
  for (let index = 0; index < count; index += 1) {
    const site = await admin.api('post', '/locations', { name: `Mast ${index}`, ...northOfDepot(index * 10_000) });
    jobs.push(await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id, assigneeId: viewer.user.id }));
  }
  allow(access, northOfDepot(-3000));
  await openAppAs(viewer);
  if (access === 'always') await waitFor(() => expect(fences()).toHaveLength(Math.min(count, 20)));
  await alertsDone();
  return { admin, viewer, jobs, siteIds: jobs.map(({ locationId }) => locationId) };
};

const walk = async (...distances) => {
  for (const metres of distances) await goTo(northOfDepot(metres));
};

test.each(['always', 'foreground'])('acceptance check 8: proximity alert, with %s permission', async (access) => {
  await openWithSites(access);
  if (access === 'always') await become('background');
  await walk(220);
  expect(titles()).toEqual([]);
  await walk(180);
  await waitFor(() => expect(titles()).toEqual([NEAR]));
  await walk(1000);
  later(119);
  await walk(0, 1000);
  expect(titles()).toEqual([NEAR]);
  later(30);
  await walk(0);
  expect(titles()).toEqual([NEAR, NEAR]);
});

test('the two hours last across a restart, and a fence alerts with the app closed', async () => {
  await openWithSites('always');
  await walk(0, 1000);
  await killApp();
  later(60);
  await walk(0, 1000);
  expect(titles()).toEqual([NEAR]);
  later(61);
  await walk(0);
  expect(titles()).toEqual([NEAR, NEAR]);
});

test('a long stay gives no second alert for a replayed event, an exit or drift across the fence', async () => {
  await openWithSites('always');
  await walk(190);
  later(180);
  await act(replayFences);
  await become('background');
  await walk(210, 190, 210);
  later(2);
  await walk(190);
  await become('active');
  await walk(1000);
  expect(titles()).toEqual([NEAR]);
});

test('a vague or mocked fix gives no alert', async () => {
  await openWithSites('foreground');
  await goTo({ ...northOfDepot(0), accuracyM: 3000 });
  await goTo({ ...northOfDepot(0), mocked: true });
  expect(titles()).toEqual([]);
  await walk(0);
  await waitFor(() => expect(titles()).toEqual([NEAR]));
});

test('the 20 nearest sites are fenced, and chosen again on task changes and on movement, even when closed', async () => {
  const { admin, jobs, siteIds } = await openWithSites('always', 24);
  expect(fenced()).toEqual(siteIds.slice(0, 20).sort());
  await admin.api('patch', `/locations/${siteIds[1]}`, { radiusM: 50 });
  await admin.api('delete', `/tasks/${jobs[0].id}`);
  await waitFor(() => expect(fenced()).toEqual(siteIds.slice(1, 21).sort()));
  expect(new Set(fences().map(({ radius }) => radius))).toEqual(new Set([100, 200]));
  await waitFor(() => expect(titles()).toEqual(['Removed: Inspect']));
  const { registrations } = gps;
  await walk(5000);
  expect(gps.registrations).toBe(registrations);
  await walk(122_000);
  expect(fenced()).toEqual(siteIds.slice(3, 23).sort());
  await killApp();
  await walk(225_000);
  expect(fenced()).toEqual(siteIds.slice(4).sort());
  await walk(230_000);
  expect(titles()).toEqual(['Removed: Inspect', 'Near Mast 23: 1 open task']);
});

test('fences need precise background permission, and are registered again on returning to the app', async () => {
  await openWithSites('always');
  tasks.clear();
  await become('active');
  expect(fences()).toHaveLength(1);
  gps.precise = false;
  await become('active');
  expect([...tasks.keys()]).toEqual([]);
});

test.each([
  ['signing out', () => act(signOut)],
  ['removal from the workspace', ({ admin, viewer }) => admin.api('delete', `/members/${viewer.member.id}`)],
])('%s ends every fence, background task and reminder', async (_, end) => {
  const crew = await openWithSites('always', 21);
  await crew.admin.api('patch', `/tasks/${crew.jobs[0].id}`, { dueAt: '2099-01-01T12:00:00Z', reminderOffsetMin: 60 });
  await waitFor(() => expect(titles()).toEqual(['Rescheduled: Inspect']));
  await act(startSharing);
  await walk(0);
  await waitFor(() =>
    expect([tasks.size, tray.pending.size, titles()]).toEqual([3, 1, ['Rescheduled: Inspect', NEAR]]),
  );
  await end(crew);
  await waitFor(() => expect([tasks.size, tray.pending.size, titles()]).toEqual([0, 0, []]));
  await walk(10_000);
  expect(titles()).toEqual([]);
});

test('turning notifications off ends the fences and leaves sharing on', async () => {
  await openWithSites('always');
  await act(startSharing);
  await tap('Settings tab');
  await tap('Notifications');
  await waitFor(() => expect([...tasks.keys()]).toEqual(['live-position']));
  await walk(0);
  expect(titles()).toEqual([]);
});

test('tapping an alert opens its site, from a cold start too, but not for someone else', async () => {
  const { admin } = await openWithSites('always');
  await walk(0);
  const [alert] = tray.shown;
  act(() => tapNotification(alert));
  await screen.findByLabelText('Log visit');
  await closeApp();
  tapNotification(alert);
  openApp();
  await screen.findByRole('heading', { name: 'Mast 0' });
  await act(signOut);
  await closeApp();
  tapNotification(alert);
  await openAppAs(admin);
  await waitFor(() => expect(tray.lastResponse).toBeNull());
  expect(screen.queryByLabelText('Log visit')).toBeNull();
});

test('denied location is explained on the Map, until it is allowed', async () => {
  const banner = /Location is not allowed, so proximity alerts are off/;
  moveTo(null);
  await openAppAs(await newAdmin());
  await tap(banner);
  await screen.findByText(/not allowed to use your location, so proximity alerts are off/);
  await tap('Allow location');
  await screen.findByLabelText('Open phone settings');
  moveTo(northOfDepot(0));
  await become('active');
  expect(screen.queryByLabelText('Allow location')).toBeNull();
  await tap('Map tab');
  expect(screen.queryByLabelText(banner)).toBeNull();
});

test('nothing is asked for at start-up, and denied notifications are explained in Settings', async () => {
  tray.answer = 'denied';
  await openAppAs(await newAdmin());
  await tap('Settings tab');
  await screen.findByText(/may not show notifications, so you get no reminders/);
  expect([tray.status, gps.prompts]).toEqual(['undetermined', []]);
  await tap('Allow notifications');
  await screen.findByLabelText('Open phone settings');
  tray.status = 'granted';
  await become('active');
  expect(screen.queryByText(/may not show notifications/)).toBeNull();
});
