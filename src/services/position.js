import { MINUTE_MS } from '@field-service/rules';
import * as Location from 'expo-location';
import { usePosition } from '../stores/position.store';

const FIX_WAIT_MS = 10_000;
const RECENT_MS = 2 * MINUTE_MS;

const within = (milliseconds, promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), milliseconds);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });

const readFix = async () => {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 });
};

/**
 * Asks for permission and resolves to `{lat, lng, accuracyM}`. Without a fix in ten seconds it takes a recent known
 * position, and failing that resolves to null, as it does for a mocked fix. It never throws.
 */
export const findMe = async () => {
  // The permission prompt is inside the race, because a browser's prompt can be left unanswered for ever.
  const fix =
    (await within(FIX_WAIT_MS, readFix())) ??
    (await within(500, (async () => Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }))()));
  if (!fix || fix.mocked) return null;
  const { latitude: lat, longitude: lng, accuracy } = fix.coords;
  usePosition.setState({ point: { lat, lng } });
  return { lat, lng, accuracyM: accuracy ?? 0 };
};
