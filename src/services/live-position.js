import { distanceM, MINUTE_MS } from '@field-service/rules';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { usePosition } from '../stores/position.store';
import { useSession } from '../stores/session.store';
import { http } from './http';
import { findMe } from './position';

const MOVED_M = 100;
const WATCHING = { accuracy: Location.Accuracy.High, distanceInterval: MOVED_M / 4 };

const ignore = () => {};

/** Reports the position until the returned function is called. A report that fails is dropped, never queued. */
const share = () => {
  let stopped = false;
  let last = null;
  let watch = null;

  const send = (fix) => {
    if (stopped) return;
    last = fix;
    http.put('/positions/me', fix).catch(ignore);
  };
  const onMove = ({ coords, mocked }) => {
    if (stopped || mocked) return;
    const point = { lat: coords.latitude, lng: coords.longitude };
    usePosition.setState({ point });
    if (distanceM(last, point) >= MOVED_M) send({ ...point, accuracyM: coords.accuracy ?? 0 });
  };
  const report = async () => {
    const fix = await findMe();
    if (!fix || stopped) return;
    send(fix);
    watch ??= Location.watchPositionAsync(WATCHING, onMove).catch(ignore);
  };
  // Only the first report may ask for permission, so that a refusal is not met with a prompt every minute.
  const reportIfAllowed = async () => {
    if (AppState.currentState !== 'background' && (await Location.getForegroundPermissionsAsync()).granted) {
      await report();
    }
  };

  report().catch(ignore);
  const timer = setInterval(() => reportIfAllowed().catch(ignore), MINUTE_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
    watch?.then((subscription) => subscription?.remove()).catch(ignore);
  };
};

/** Shares the position whenever the signed-in member has sharing on. Returns a function that stops that. */
export const startLivePosition = () => {
  let stop = null;
  const follow = ({ member }) => {
    if (Boolean(member?.sharingLocation) === Boolean(stop)) return;
    stop?.();
    stop = member?.sharingLocation ? share() : null;
  };
  follow(useSession.getState());
  const unsubscribe = useSession.subscribe(follow);
  return () => {
    unsubscribe();
    stop?.();
  };
};

/** Turns sharing on or off. Rejects, with a sentence for the user, if that cannot be done. */
export const setSharing = async (sharingLocation) => {
  if (sharingLocation && !(await findMe())) {
    throw new Error('Your position could not be found. Allow location access, then try again.');
  }
  const { member } = (await http.patch('/me', { sharingLocation })).data;
  if (member && member.id === useSession.getState().member?.id) useSession.setState({ member });
};
