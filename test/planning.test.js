import { dayOf, nowInstant } from '@field-service/rules';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addStops, openSavedRoute, setStopIds, useBasket } from '../src/stores/basket.store';
import { useSession } from '../src/stores/session.store';
import { hides, shows, tap, until } from './support/app';
import { newCrew, openTasksAs } from './support/task-crew';

test("a technician's day follows the plan, resumes part-way, and gives way to urgent work", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { admin, viewer, sites, assign } = await newCrew();
  await openTasksAs(viewer);
  const plannedOn = dayOf(nowInstant(), useSession.getState().workspace.timeZone);
  await assign('Paint', { plannedOn, plannedOrder: 2, locationId: sites[0].id });
  await assign('Inspect', { plannedOn, plannedOrder: 1, locationId: sites[1].id });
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

test("a saved route's start goes with the last of its stops", () => {
  openSavedRoute(['a', 'b'], { id: 'depot', name: 'Depot', lat: 53, lng: -2 });
  addStops(['c']);
  setStopIds(['b', 'c']);
  expect(useBasket.getState().start.name).toBe('Depot');
  setStopIds(['c']);
  expect(useBasket.getState().start).toBeNull();
});
