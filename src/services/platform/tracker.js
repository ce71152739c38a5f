import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { fenceRadiusOf } from '../../utils/sites/proximity';
import { IN_EXPO_GO } from './expo-go';

// What the phone does with its location: a watch while the app is open, and three tasks that outlive it.

export const HAS_BACKGROUND = !IN_EXPO_GO;

const WATCH = { accuracy: Location.Accuracy.High, distanceInterval: 25, mayShowUserSettingsDialog: false };

// Android needs both intervals to pass and iOS ignores the time, so the caller decides which fixes to send.
const SHARING = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 10_000,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your position',
    notificationBody: 'Admins and editors can see where you are. Turn this off on the Map or in Settings.',
  },
};

const MOVEMENT = { accuracy: Location.Accuracy.Balanced, distanceInterval: 500, pausesUpdatesAutomatically: false };

/** Can hang. With `mayPrompt`, Android offers to switch location on. */
export const currentFix = (mayPrompt) =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: mayPrompt });

/** Resolves to a function that ends the watch. */
export const watchPosition = async (onFix) => {
  const subscription = await Location.watchPositionAsync(WATCH, onFix);
  return () => subscription.remove();
};

/** Whether the app may use a precise location all the time. */
export const backgroundAllowed = async () => {
  if (!HAS_BACKGROUND) return false;
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  const precise = android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
  return precise && (await Location.getBackgroundPermissionsAsync()).granted;
};

const running = new Map();

// Starting a task again replays its events, so settings that have not changed are skipped.
const run = async (name, start, settings) => {
  const key = JSON.stringify(settings);
  if (!HAS_BACKGROUND || running.get(name) === key) return;
  if (settings) await start(name, settings);
  // Stopping it through expo-location would throw on Android once permission is revoked.
  else if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
  running.set(name, key);
};

const define = (name, handler) => TaskManager.defineTask(name, async ({ data, error }) => error ?? handler(data));

const locationTask = (name, options) => ({
  onFix: (handler) => define(name, ({ locations }) => handler(locations.at(-1))),
  set: (on) => run(name, Location.startLocationUpdatesAsync, on ? options : null),
});

/** Frequent, precise fixes. Android starts this task only while the app is on screen. */
export const sharingTask = locationTask('live-position', SHARING);

/** A cheap fix after each significant movement. */
export const movementTask = locationTask('movement', MOVEMENT);

export const fenceTask = {
  onCrossing: (handler) =>
    define('site-fences', ({ region, eventType }) =>
      handler(region.identifier, eventType === Location.GeofencingEventType.Enter),
    ),
  set: (sites) => {
    const regions = sites
      .map((site) => ({ identifier: site.id, latitude: site.lat, longitude: site.lng, radius: fenceRadiusOf(site) }))
      .sort((a, b) => (a.identifier < b.identifier ? -1 : 1));
    return run('site-fences', Location.startGeofencingAsync, regions.length ? regions : null);
  },
  /** Makes the next `set` register afresh: Android drops fences without a word while location is switched off. */
  distrust: () => running.delete('site-fences'),
};

export const stopTasks = async () => {
  if (HAS_BACKGROUND) await TaskManager.unregisterAllTasksAsync();
  running.clear();
};
