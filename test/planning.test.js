import { addDays, dayOf, DEFAULT_WORKDAY, inZone, nowInstant } from '@field-service/rules';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addStops, openSavedRoute, setStopIds, useBasket } from '../src/stores/basket.store';
import { useSession } from '../src/stores/session.store';
import { closeApp, hides, moveToNoon, newMember, openApp, shows, tap, type, until } from './support/app';
import { inDays, newCrew, openTasksAs, tasksOf } from './support/task-crew';

test("a technician's day follows the plan, resumes part-way, and gives way to urgent work", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { admin, viewer, sites, assign } = await newCrew();
  await moveToNoon(admin);
  await openTasksAs(viewer);
  const plannedOn = dayOf(nowInstant(), useSession.getState().workspace.timeZone);
  await assign('Paint', { plannedOn, plannedOrder: 2, locationId: sites[0].id });
  await assign('Inspect', { plannedOn, plannedOrder: 1, locationId: sites[1].id });
  await assign('Sweep', { plannedOn: addDays(plannedOn, 2), plannedOrder: 1 });
  await screen.findByText(`Planned for ${inZone(addDays(plannedOn, 2), 'UTC').toFormat('ccc d LLL')}`);
  await shows(`Next job: Inspect at ${sites[1].name}`);
  await tap('Route tab');
  await shows(`Stop 2: ${sites[0].name}`);

  await tap('Tasks tab', 'Start', 'Complete');
  await shows(`Next job: Paint at ${sites[0].name}`);
  await tap('Route tab', 'Resume in Google Maps');
  expect(openUrl.mock.lastCall[0]).not.toContain('waypoints');
  await tap('Tasks tab', "Add today's sites to route");
  expect(useBasket.getState().stopIds).toEqual([sites[0].id]);

  const fault = await assign('Fault', { urgent: true, locationId: sites[1].id });
  await shows(`Stop 1: ${sites[1].name}`);
  const banner = `Urgent: Fault at ${sites[1].name}`;
  await tap(banner);
  await until(() => admin.api('get', `/tasks/${fault.id}`), { openedAt: expect.any(String) });
  await tap('Back');
  await screen.findByLabelText('Route tab');
  await hides(banner);
});

/** Each planned task as "Paint: stop 1 of Asha", in the order of their titles. */
const planOf = async (admin, people) =>
  (await tasksOf(admin))
    .filter(({ plannedOn }) => plannedOn)
    .sort((a, b) => a.title.localeCompare(b.title))
    .map(({ title, plannedOrder, assigneeId }) => {
      const { name } = people.find(({ user }) => user.id === assigneeId).user;
      return `${title}: stop ${plannedOrder} of ${name}`;
    });

const openBoardAs = async (admin) => {
  await moveToNoon(admin);
  await openTasksAs(admin);
  await tap('More', 'Plan');
};

test("a proposal's filter and its undoing outlast a restart, and it stores nothing until accepted", async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  const asha = await newMember(admin, 'viewer', 'Asha');
  const outside = await admin.api('post', '/locations', { name: 'Harbour', lat: 53.01, lng: -1.5 });
  for (const title of ['Paint fence', 'Paint gate', 'Sweep']) await assign(title);
  await assign('Paint door', { locationId: outside.id });
  await openBoardAs(admin);

  await tap('Plan the day', 'Filter the tasks');
  await type('Task title or site', 'varnish');
  await screen.findByText('No unplanned task matches this filter.');
  await type('Task title or site', 'paint');
  await screen.findByText(/from 3 unplanned tasks/);
  await tap('North');
  await closeApp();
  openApp();
  await tap('Tasks tab', 'More', 'Plan', 'Plan the day');
  await screen.findByText('This is your unsaved draft.');
  await screen.findByText(/from 2 unplanned tasks/);
  await tap('Propose a plan');
  await screen.findByText('Proposed: 2 tasks for 1 person');

  await tap(/^Crew viewer, .*: 2 tasks/, `Paint gate at ${sites[0].name}`, 'Choose a day', /^Asha, /);
  await screen.findByText('Proposed: 2 tasks for 2 people');
  await tap(/^Crew viewer, .*: 1 task/, `Take ${sites[0].name} off the plan`, 'Close this day', /^Unplanned/);
  await screen.findByText('You took it off the plan');
  await screen.findByText(/^1 left out/);
  expect(screen.getAllByText('It was not among the tasks chosen for this plan')).toHaveLength(2);
  expect(await planOf(admin, [])).toEqual([]);

  await tap('Accept plan');
  await until(() => planOf(admin, [viewer, asha]), ['Paint gate: stop 1 of Asha']);
  await shows('Undo plan');
  await closeApp();
  openApp();
  await tap('Tasks tab', 'More', 'Plan', 'Undo plan');
  await until(() => planOf(admin, [viewer, asha]), []);
  expect((await tasksOf(admin)).map(({ assigneeId }) => assigneeId)).toEqual(Array(4).fill(viewer.user.id));
});

test('ticked tasks go into the chosen day, where their order can be changed', async () => {
  const { admin, viewer, sites, assign } = await newCrew();
  const dueAt = inDays(30);
  await assign('Paint', { assigneeId: null, dueAt });
  await assign('Sweep', { assigneeId: null, locationId: sites[1].id });
  await assign('Weed', { assigneeId: null });
  await openBoardAs(admin);

  await tap(/^Unplanned/, 'Paint at Mill Lane', 'Sweep at Moor Top', 'Choose a day', /^Crew viewer, /);
  await until(() => planOf(admin, [viewer]), ['Paint: stop 1 of Crew viewer', 'Sweep: stop 2 of Crew viewer']);
  await screen.findByText('1 task to plan');
  await tap(/^Crew viewer, .*: 2 tasks/, 'Move Moor Top earlier');
  await until(() => planOf(admin, [viewer]), ['Paint: stop 2 of Crew viewer', 'Sweep: stop 1 of Crew viewer']);
  expect((await tasksOf(admin)).find(({ title }) => title === 'Paint').dueAt).toBe(dueAt);
});

test('the assignee chooser ranks people by distance, says from where, and calls them', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { admin, viewer, sites, assign } = await newCrew();
  const { timeZone } = await moveToNoon(admin);
  const [asha, ben] = [await newMember(admin, 'viewer', 'Asha'), await newMember(admin, 'viewer', 'Ben')];
  const everyDay = { ...DEFAULT_WORKDAY, weekdays: [1, 2, 3, 4, 5, 6, 7], baseLng: -1.5 };
  for (const [{ member }, baseLat] of [
    [viewer, 53],
    [asha, 53],
    [ben, 56],
  ]) {
    await admin.api('put', `/members/${member.id}/workday`, { ...everyDay, baseLat });
  }
  await admin.api('put', `/members/${admin.member.id}/workday`, {
    ...everyDay,
    baseLat: 50,
    from: '18:00',
    to: '23:00',
  });
  const today = dayOf(nowInstant(), timeZone);
  await admin.api('post', '/absences', { userId: asha.user.id, from: today, to: today });
  await ben.api('patch', '/me', { phone: '+44 (0)7700 900123', sharingLocation: true });
  await ben.api('put', '/positions/me', { lat: 53.1, lng: -1.5, accuracyM: 10 });
  const inHand = await assign('Paint', { locationId: sites[1].id });
  await viewer.api('post', `/tasks/${inHand.id}/status`, { status: 'active' });
  const fault = await assign('Fault', { assigneeId: null });

  await openTasksAs(admin);
  await tap('Fault', 'Reassign task');
  await screen.findByText(/from their shared position/);
  expect(screen.getAllByText(/ from their /).map(({ props }) => props.children)).toEqual([
    expect.stringMatching(/^11(\.1)? km from their shared position, (just now|\d min ago)$/),
    expect.stringMatching(/^111 km from their current task, started .+\nWorking on Paint$/),
    '334 km from their base',
    '0 m from their base',
  ]);
  expect(screen.getAllByText(/^(Absent|Outside)/).map(({ props }) => props.children)).toEqual([
    'Outside their hours, 18:00–23:00',
    'Absent today',
  ]);
  await tap('Call Ben');
  expect(openUrl).toHaveBeenLastCalledWith('tel:+447700900123');
  await tap('Ben');
  await until(() => admin.api('get', `/tasks/${fault.id}`), { assigneeId: ben.user.id });
});

test("a saved route's start goes with the last of its stops", () => {
  openSavedRoute(['a', 'b'], { id: 'depot', name: 'Depot', lat: 53, lng: -2 });
  addStops(['c']);
  setStopIds(['b', 'c']);
  expect(useBasket.getState().start.name).toBe('Depot');
  setStopIds(['c']);
  expect(useBasket.getState().start).toBeNull();
});
