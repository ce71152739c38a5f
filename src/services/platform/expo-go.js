import { isRunningInExpoGo } from 'expo';

/** Expo Go runs the app with no build of its own, so without the keychain and without background location. */
export const IN_EXPO_GO = isRunningInExpoGo();
