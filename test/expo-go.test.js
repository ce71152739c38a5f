import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';
import { sharingTask } from '../src/services/platform/tracker';
import { useSession } from '../src/stores/session.store';
import { closeApp, newAdmin, openApp, openAppAs, shows } from './support/app';

jest.mock('../src/services/platform/expo-go', () => ({ IN_EXPO_GO: true }));
// As the library does where its native half is missing.
jest.mock('react-native-keychain', () => {
  throw new Error("TurboModuleRegistry.getEnforcing(...): 'RNKeychainManager' could not be found.");
});

test('in Expo Go the app opens, says what is off, saves no token and starts no background task', async () => {
  await openAppAs(await newAdmin());
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain(useSession.getState().token);
  await sharingTask.set(true);
  expect(await TaskManager.isTaskRegisteredAsync('live-position')).toBe(false);

  await closeApp();
  openApp();
  await shows('Sign in');
  expect(screen.getByText(/Expo Go has no keychain and no background location/)).toBeOnTheScreen();
});
