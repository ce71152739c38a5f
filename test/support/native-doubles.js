// Doubles for the native modules that every screen needs. Each behaves as its platform documents.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    setGenericPassword: async (username, password, { service }) => items.set(service, { username, password }),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

// Sync updates the screens whenever the real server answers, which no `act` can wrap.
const logError = console.error;
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || logError(...parts);

// Permission is denied until a test calls `moveTo({lat, lng})`. `moveTo(null)` denies it again.
jest.mock('expo-location', () => {
  const watchers = new Set();
  let fix = null;
  const permission = async () => ({ granted: Boolean(fix), status: fix ? 'granted' : 'denied', canAskAgain: false });
  const current = async () => fix ?? Promise.reject(new Error('Not authorized to use location services'));
  return {
    Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getBackgroundPermissionsAsync: async () => ({ granted: false, status: 'denied', canAskAgain: false }),
    getCurrentPositionAsync: current,
    getLastKnownPositionAsync: current,
    watchPositionAsync: async (options, watcher) => {
      await current();
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    },
    moveTo: (point) => {
      fix = point && { coords: { latitude: point.lat, longitude: point.lng, accuracy: 5 }, timestamp: Date.now() };
      if (fix) watchers.forEach((watcher) => watcher(fix));
    },
  };
});

// Permission is refused until it is requested. `shown` lists what appeared at once.
jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  const shown = [];
  let granted = false;
  return {
    shown,
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted }),
    requestPermissionsAsync: async () => ({ granted: (granted = true) }),
    scheduleNotificationAsync: async (request) =>
      request.trigger?.type ? scheduled.set(request.identifier, request) : shown.push(request.content),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
    dismissAllNotificationsAsync: async () => shown.splice(0),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: () => {},
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), unregisterAllTasksAsync: async () => {} }));

// Android's picker is a pair of dialogs, which stay open until the user answers.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
