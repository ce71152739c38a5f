import { act } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { closeApp, alertsDone } from './app';

export const DEPOT = { lat: 53, lng: -2 };

export const northOfDepot = (metres) => ({ lat: DEPOT.lat + metres / 111_195, lng: DEPOT.lng });

export const goTo = async (point) => {
  await act(() => Location.travel(point));
  await alertsDone();
};

export const become = async (state) => {
  act(() => AppState.become(state));
  await alertsDone();
};

/** Moves the phone's clock on. The server's stays. */
export const later = (minutes) => {
  const now = Date.now.getMockImplementation?.() ?? Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + minutes * 60_000);
};

/** Call before opening the app. The function returned moves the clock on, and fires the app's half-minute timers. */
export const controlTicks = () => {
  const { calls } = jest.spyOn(global, 'setInterval').mock;
  return (minutes) => {
    later(minutes);
    act(() => calls.filter(([, every]) => every === 30_000).forEach(([tick]) => void tick()));
  };
};

/** A user who has allowed notifications, and location 'always' or in the 'foreground', and is at a point. */
export const allow = (access, point) => {
  Notifications.tray.status = 'granted';
  if (access === 'always') Location.gps.status.background = 'granted';
  Location.moveTo(point);
};

export const titles = () => Notifications.tray.shown.map(({ title }) => title);

/** Ends the app's process. The system then loads the entry file afresh, with no screen, for each event. */
export const killApp = async () => {
  await closeApp();
  AppState.become('background');
  Location.endProcess();
  jest.isolateModules(() => {
    jest.doMock('../../App', () => () => null);
    require('../../index');
  });
};

afterEach(() => jest.restoreAllMocks());
