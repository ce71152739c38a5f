import { LIMITS, nowInstant } from '@field-service/rules';
import { createPersonalStore } from './personal';

/**
 * The sites chosen for the next route, in order. `start` is a site's `{id, name, lat, lng}`, or null for the current position.
 * `progress` is `{routeKey, opened}`: how many Google Maps segments of that route have been opened. `addedAt` says when
 * each stop came, `startFor` which stops a saved route's start came with, and `followed` which day's plan filled the route.
 */
export const useBasket = createPersonalStore(
  {
    stopIds: [],
    start: null,
    startFor: null,
    progress: null,
    addedAt: {},
    followed: { planKey: '', urgentIds: [], siteIds: [] },
  },
  { name: 'basket', outlivesSignOut: true },
);

/** Makes these the stops. The start goes with the last of the stops that it was for. */
export const setStopIds = (stopIds) =>
  useBasket.setState(({ addedAt, startFor }) => ({
    stopIds,
    addedAt: Object.fromEntries(stopIds.map((id) => [id, addedAt[id] ?? nowInstant()])),
    ...(!(startFor ?? stopIds).some((id) => stopIds.includes(id)) && { start: null, startFor: null }),
  }));

/** Adds sites to the basket. Returns false, and adds none, if that would make too many stops. */
export const addStops = (locationIds) => {
  const stopIds = [...new Set([...useBasket.getState().stopIds, ...locationIds])];
  if (stopIds.length > LIMITS.maxStops) return false;
  setStopIds(stopIds);
  return true;
};

/** Puts a removed stop back at its place. Returns false if the route has filled up meanwhile. */
export const restoreStop = (locationId, index) => {
  const stopIds = useBasket.getState().stopIds.filter((id) => id !== locationId);
  if (stopIds.length >= LIMITS.maxStops) return false;
  stopIds.splice(index, 0, locationId);
  setStopIds(stopIds);
  return true;
};

/** Starts the route at a site, or without one at the current position. */
export const startAt = (site) =>
  useBasket.setState({
    start: site ? { id: site.id, name: site.name, lat: site.lat, lng: site.lng } : null,
    startFor: null,
  });

export const openSavedRoute = (stopIds, startSite) => {
  setStopIds([]);
  setStopIds(stopIds);
  startAt(startSite);
  useBasket.setState({ startFor: stopIds, progress: null });
};
