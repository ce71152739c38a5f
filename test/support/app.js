// The whole app on a freshly installed phone, driven by the labels of its controls.
import { globalAgent } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import App from '../../App';
import { PASSWORD } from '../../backend/test/support/client';
import { queueAlertWork } from '../../src/services/alerts/memory';
import { defineProximityTasks } from '../../src/services/alerts/proximity';
import { defineSharingTask } from '../../src/services/position/live-position';
import { stopTasks } from '../../src/services/platform/tracker';
import { useAlerts } from '../../src/stores/alerts.store';
import { usePosition } from '../../src/stores/position.store';
import { useSession } from '../../src/stores/session.store';
import { serverUrl } from './server';

export { PASSWORD };
export * from './server';

// React's development build records a stack for every element, which at Jest's 100 frames is much of a test's time.
Error.stackTraceLimit = 6;

// After a few failures, sync rests for up to 30 seconds before it tries again.
configure({ asyncUtilTimeout: 60_000 });

export const shows = (label) => screen.findByLabelText(label);

// Counts, because Jest takes seconds to print an element each time that it fails a check, and the app stalls meanwhile.
const untilNone = (queryAll) => waitFor(() => expect(queryAll().length).toBe(0));

export const hides = (label) => untilNone(() => screen.queryAllByLabelText(label));

export const hidesText = (text) => untilNone(() => screen.queryAllByText(text));

// Sync can redraw the screen at any moment, and an event sent to a control that has gone is dropped. So the control is
// found and used in one step.
const enabledControl = (label) => {
  const control = screen.queryAllByLabelText(label).at(-1);
  const isEnabled = control && !control.props.accessibilityState?.disabled && control.props.editable !== false;
  if (!isEnabled) throw new Error(`Nothing enabled is labelled ${label}`);
  return control;
};

/** Sends an event to a control, once it is there and enabled. */
export const send = async (label, event, ...details) => {
  let failure;
  await waitFor(() => {
    const control = enabledControl(label);
    // A handler that throws fails the test. `waitFor` would send the event again.
    try {
      fireEvent(control, event, ...details);
    } catch (error) {
      failure = error;
    }
  });
  if (failure) throw failure;
};

export const tap = async (...labels) => {
  for (const label of labels) await send(label, 'press');
};

export const type = (label, text) => send(label, 'changeText', text);

/** Waits for a check that may call the server. */
export const eventually = (check) => waitFor(check, { interval: 100 });

/** Waits for what `read` resolves to to match. */
export const until = (read, expected) => eventually(async () => expect(await read()).toMatchObject(expected));

/** Waits for the server's list at `path`, as this person sees it, to match. */
export const onServer = (person, path, items) => until(() => person.api('get', path), { items });

/** Waits until the alert work that has been set off is done. */
export const alertsDone = () =>
  act(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    await queueAlertWork(() => {});
  });

let app = null;

export const openApp = () => {
  app = render(<App />);
};

/** Resolves once nothing that the app began can write any more. The session is reset last, after its queued work. */
export const closeApp = async () => {
  if (!app) return;
  const reset = new Promise((resolve) => {
    const stop = useSession.subscribe((session) => session.restored || session.serverUrl || resolve(stop()));
  });
  app.unmount();
  app = null;
  await act(() => reset);
  await alertsDone();
};

export const signIn = async ({ user }) => {
  await type('Server address', serverUrl());
  await type('E-mail', user.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
};

export const openAppAs = async (person) => {
  openApp();
  await signIn(person);
  await shows('Settings tab');
};

beforeEach(async () => {
  await stopTasks();
  await AsyncStorage.clear();
  [Location, Notifications].forEach((double) => double.reinstall());
  [useAlerts, usePosition].forEach((store) => store.setState(store.getInitialState()));
  AppState.become('active');
  defineProximityTasks();
  defineSharingTask();
});

afterEach(closeApp);

// A call that the last screen made may still be under way, and would keep Jest's worker alive.
afterAll(() => globalAgent.destroy());
