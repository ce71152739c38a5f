import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key that no other tab can read. A phone has no tabs, and keeps it across a restart. */
export const tabStorage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
};
