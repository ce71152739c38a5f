import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

const TASK = 'site-fences';
const MIN_RADIUS_M = 100;
let registered = null;

export const HAS_FENCES = true;

export const fencesAllowed = async () => (await Location.getBackgroundPermissionsAsync()).granted;

export const onFenceEvent = (handler) =>
  TaskManager.defineTask(TASK, async ({ data, error }) => {
    if (!error) await handler(data.region.identifier, data.eventType === Location.GeofencingEventType.Enter);
  });

/** Replaces the fences. An identical set is skipped, because registering replays an event for each fence. */
export const setFences = async (sites) => {
  const regions = sites
    .map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: Math.max(radiusM, MIN_RADIUS_M),
    }))
    .sort((a, b) => a.identifier.localeCompare(b.identifier));
  const key = JSON.stringify(regions);
  if (key === registered) return;
  // Stopping geofences by name throws on Android once permission is revoked.
  await (regions.length ? Location.startGeofencingAsync(TASK, regions) : TaskManager.unregisterAllTasksAsync());
  registered = key;
};
