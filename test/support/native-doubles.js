// Doubles for the native modules that every screen needs. Each behaves as its platform documents.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));

// jest-expo imitates Expo Go. These tests are of a build of the app's own.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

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

const ignore = (level, pattern) => {
  const log = console[level];
  console[level] = (...parts) => pattern.test(parts[0]) || log(...parts);
};
// Sync updates the screens whenever the real server answers, which no `act` can wrap.
ignore('error', /not wrapped in act/);
// The bottom sheet looks for a native view, and there is none.
ignore('warn', /scrollable node handle/);

jest.mock('expo-location', () => require('./location-double').location);
jest.mock('expo-task-manager', () => require('./location-double').taskManager);
jest.mock('expo-notifications', () => require('./notifications-double'));

// The app is on screen until a test calls `AppState.become('background')`.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener: (event, listener) => {
      if (event === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    become: (state) => {
      appState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
  return { __esModule: true, default: appState };
});

// Android's picker is a pair of dialogs, which stay open until the user answers.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// A toast stays until it is tapped or replaced, so that a slow machine cannot miss its words or its Undo.
jest.mock('../../src/hooks/useToastQueue', () => {
  const { useToastQueue } = jest.requireActual('../../src/hooks/useToastQueue');
  const { useMemo } = require('react');
  const usePausedQueue = () => {
    const queue = useToastQueue();
    return useMemo(() => ({ ...queue, isPaused: true }), [queue]);
  };
  return { useToastQueue: usePausedQueue };
});
