import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android's map crashes the app when it is mounted without a Google Maps key. Expo Go brings its own. */
export const canShowMap = () =>
  Platform.OS !== 'android' || isRunningInExpoGo() || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);

export const NO_MAP = 'The map is off because this app was built without a Google Maps key. Your admin can add one.';
