// A browser follows the position while the page is open, and has no geofences or background tasks.

export const HAS_BACKGROUND = false;

const PRECISE = { enableHighAccuracy: true };
let watched = null;

// While a watch runs, Chromium answers a request for a fresh fix only once the device moves.
export const currentFix = async () =>
  watched ?? new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, PRECISE));

// expo-location's own watch files its fixes under the browser's id for it, and so loses them.
export const watchPosition = async (onFix) => {
  const id = navigator.geolocation.watchPosition(
    (fix) => onFix((watched = fix)),
    () => (watched = null),
    PRECISE,
  );
  return () => {
    watched = null;
    navigator.geolocation.clearWatch(id);
  };
};

export const backgroundAllowed = async () => false;

const nothing = () => {};

export const sharingTask = { onFix: nothing, set: nothing };

export const movementTask = sharingTask;

export const fenceTask = { onCrossing: nothing, set: nothing, distrust: nothing };

export const stopTasks = nothing;
