import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. The browser's twin keeps the same in IndexedDB. */
export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : []),
  write: async (pairs) => pairs.length && AsyncStorage.multiSet(pairs),
  remove: async (keys) => keys.length && AsyncStorage.multiRemove(keys),
  /** Resolves to a function that gives the name up again, or to null when someone else holds it. */
  claim: async () => () => {},
};
