// expo-location and expo-task-manager, with the limits and quirks that each platform documents.
const { distanceM } = require('@field-service/rules');
const { AppState, Platform } = require('react-native');

const [ENTER, EXIT] = [1, 2];
const isAndroid = Platform.OS === 'android';
const watchers = new Set();
const executors = new Map();
const tasks = new Map();

const untouched = () => ({
  /** The answer that each prompt would get, and what has been answered so far. */
  answers: { foreground: 'denied', background: 'denied' },
  status: { foreground: 'undetermined', background: 'undetermined' },
  prompts: [],
  precise: true,
  /** With none, `getCurrentPositionAsync` hangs. */
  fix: null,
  registrations: 0,
});

const gps = untouched();

const permission = (kind) => {
  const status = gps.status[kind];
  const accuracy = isAndroid
    ? { android: { accuracy: gps.precise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: gps.precise ? 'full' : 'reduced' } };
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ...accuracy };
};

const request = async (kind) => {
  if (gps.status[kind] === 'undetermined') {
    gps.prompts.push(kind);
    gps.status[kind] = kind === 'background' && gps.status.foreground !== 'granted' ? 'denied' : gps.answers[kind];
  }
  return permission(kind);
};

const need = (kind) => {
  if (gps.status[kind] !== 'granted') throw new Error(`Not authorized to use ${kind} location services`);
};

const current = () => gps.fix && { ...gps.fix, timestamp: Date.now() };

// A task that is undefined when its event arrives is unregistered.
const run = async (name, data) =>
  executors.has(name) ? executors.get(name)({ data, error: null }) : tasks.delete(name);

const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const isWithin = (fix, region) => Boolean(fix) && distanceM(pointOf(fix.coords), pointOf(region)) <= region.radius;
const cross = (name, region) => run(name, { region, eventType: isWithin(gps.fix, region) ? ENTER : EXIT });

/** Every registration, and every launch on iOS, replays Enter or Exit for each fence. */
const replayFences = () =>
  Promise.all([...tasks].flatMap(([name, { regions = [] }]) => regions.map((region) => cross(name, region))));

/** Moves the phone, and resolves once the background tasks have dealt with that. */
const travel = async ({ lat, lng, accuracyM = 5, mocked }) => {
  const before = gps.fix;
  gps.fix = { coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, mocked };
  if (gps.status.foreground !== 'granted') return;
  if (AppState.currentState !== 'background') watchers.forEach((watcher) => watcher(current()));
  if (gps.status.background !== 'granted') return;
  for (const [name, task] of [...tasks]) {
    const crossed = task.regions?.filter((region) => isWithin(before, region) !== isWithin(gps.fix, region));
    if (crossed) await Promise.all(crossed.map((region) => cross(name, region)));
    else if (!task.last || distanceM(task.last, { lat, lng }) >= task.distanceInterval) {
      task.last = { lat, lng };
      await run(name, { locations: [current()] });
    }
  }
};

exports.location = {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  GeofencingEventType: { Enter: ENTER, Exit: EXIT },
  getForegroundPermissionsAsync: async () => permission('foreground'),
  getBackgroundPermissionsAsync: async () => permission('background'),
  requestForegroundPermissionsAsync: () => request('foreground'),
  requestBackgroundPermissionsAsync: () => request('background'),
  getCurrentPositionAsync: async () => need('foreground') ?? current() ?? new Promise(() => {}),
  getLastKnownPositionAsync: async () => need('foreground') ?? current(),
  watchPositionAsync: async (options, watcher) => {
    need('foreground');
    watchers.add(watcher);
    setTimeout(() => gps.fix && watchers.has(watcher) && watcher(current()));
    return { remove: () => watchers.delete(watcher) };
  },
  startGeofencingAsync: async (name, regions) => {
    need('background');
    if (!regions.length || regions.length > (isAndroid ? 100 : 20)) throw new Error('Too few or too many regions');
    gps.registrations += 1;
    tasks.set(name, { regions });
    if (gps.fix) setTimeout(replayFences);
  },
  startLocationUpdatesAsync: async (name, options) => {
    need('background');
    if (isAndroid && options.foregroundService && AppState.currentState === 'background') {
      throw new Error('A foreground service cannot be started from the background');
    }
    tasks.set(name, { ...options });
  },

  // The rest is for tests.
  gps,
  tasks,
  travel,
  replayFences,
  /** Allows location while the app is in use and puts the phone at a point. `null` denies location. */
  moveTo: (point) => {
    gps.status.foreground = point ? 'granted' : 'denied';
    if (point) travel(point);
    else gps.fix = null;
  },
  /** The app's process ends. The system keeps its tasks, but not their code. */
  endProcess: () => [watchers, executors].forEach((held) => held.clear()),
  reinstall: () => {
    Object.assign(gps, untouched());
    tasks.clear();
  },
};

exports.taskManager = {
  defineTask: (name, executor) => executors.set(name, executor),
  isTaskRegisteredAsync: async (name) => tasks.has(name),
  unregisterTaskAsync: async (name) => {
    if (!tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
  unregisterAllTasksAsync: async () => tasks.clear(),
};
