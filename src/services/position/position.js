import { MINUTE_MS } from '@field-service/rules';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { isGranted, usePosition } from '../../stores/position.store';
import { useSession } from '../../stores/session.store';
import { inBackground, onForeground } from '../platform/foreground';
import { backgroundAllowed, currentFix, watchPosition } from '../platform/tracker';

const FIX_WAIT_MS = 10_000;

export const RECENT_FIX_MS = 2 * MINUTE_MS;

const within = (milliseconds, promise) => pTimeout(promise, { milliseconds }).catch(() => null);

/** A fix as `{lat, lng, accuracyM}`, or null if there is none or it is mocked. */
export const pointOf = (fix) =>
  fix && !fix.mocked
    ? { lat: fix.coords.latitude, lng: fix.coords.longitude, accuracyM: fix.coords.accuracy ?? 0 }
    : null;

export const lastKnownPoint = (options) => within(500, Location.getLastKnownPositionAsync(options).then(pointOf));

let foundSinceReturn = false;

/** The store's point, unless the user has left the app since it was found and so may be anywhere. */
export const livePoint = () => (foundSinceReturn && !inBackground() ? usePosition.getState().point : null);

const publish = (point) => {
  if (!point || !useSession.getState().member) return point;
  foundSinceReturn = true;
  usePosition.setState({ point });
  return point;
};

/** Reads the permission into the store, and resolves to whether it is held. */
export const readAccess = async () => {
  // Not every browser can say, and none outside HTTPS has a position to give.
  const { granted, status } = await Location.getForegroundPermissionsAsync().catch(() => ({ status: 'denied' }));
  if (granted) usePosition.setState({ access: (await backgroundAllowed()) ? 'always' : 'foreground' });
  else usePosition.setState({ access: status === 'denied' ? 'denied' : 'unasked', point: null });
  return granted;
};

/** Asks for permission, unless it is held already, and resolves to whether it is held. */
export const askForLocation = async () => {
  if (await readAccess()) return true;
  await Location.requestForegroundPermissionsAsync().catch(() => {});
  return readAccess();
};

export const askForBackground = async () => {
  if (await askForLocation()) await Location.requestBackgroundPermissionsAsync();
  await readAccess();
};

const locate = async (mayPrompt) => {
  const permission = mayPrompt ? askForLocation() : readAccess();
  // The permission is inside the race, because a browser's prompt can be left unanswered for ever.
  const fresh = permission.then((granted) => granted && currentFix(mayPrompt));
  const fix = await within(FIX_WAIT_MS, fresh);
  if (!isGranted(usePosition.getState().access)) return null;
  return publish(fix ? pointOf(fix) : await lastKnownPoint({ maxAge: RECENT_FIX_MS }));
};

/**
 * Asks for permission and resolves to the point. Without a fix in ten seconds it takes a recent known position, and
 * failing that resolves to null, as it does for a mocked fix. It never throws.
 */
export const findMe = () => locate(true);

/** As `findMe`, without any prompt. */
export const findMeQuietly = () => locate(false);

/** Keeps the store's point and access current while someone is signed in, and never prompts. Returns its stop. */
export const followPosition = () => {
  let watch = null;
  const endWatch = () => {
    watch?.then((end) => end?.());
    watch = null;
  };
  const follow = () => {
    if (!useSession.getState().member || !isGranted(usePosition.getState().access)) endWatch();
    else watch ??= watchPosition((fix) => publish(pointOf(fix))).catch(() => null);
  };
  // Permission may have changed in the phone's settings, and a watch fails while location is switched off.
  const resume = () => {
    foundSinceReturn = false;
    endWatch();
    readAccess();
  };
  const stops = [useSession.subscribe(follow), usePosition.subscribe(follow), onForeground(resume), endWatch];
  resume();
  return () => stops.forEach((stop) => stop());
};
