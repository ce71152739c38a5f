import { LIMITS } from '@field-service/rules';
import { createPersonalStore } from './personal';

/**
 * The sites chosen for the next route, in order. `start` is a site's `{id, name, lat, lng}`, or null for the current position.
 * `progress` is `{routeKey, opened}`: how many Google Maps segments of that route have been opened.
 */
export const useBasket = createPersonalStore(
  { stopIds: [], start: null, progress: null },
  { name: 'basket', outlivesSignOut: true },
);

/** Adds sites to the basket. Returns false, and adds none, if that would make too many stops. */
export const addStops = (locationIds) => {
  const stopIds = [...new Set([...useBasket.getState().stopIds, ...locationIds])];
  if (stopIds.length > LIMITS.maxStops) return false;
  useBasket.setState({ stopIds });
  return true;
};

/** Puts a removed stop back at its place. Returns false if the route has filled up meanwhile. */
export const restoreStop = (locationId, index) => {
  const stopIds = useBasket.getState().stopIds.filter((id) => id !== locationId);
  if (stopIds.length >= LIMITS.maxStops) return false;
  stopIds.splice(index, 0, locationId);
  useBasket.setState({ stopIds });
  return true;
};

/** Starts the route at a site, or without one at the current position. */
export const startAt = (site) =>
  useBasket.setState({ start: site ? { id: site.id, name: site.name, lat: site.lat, lng: site.lng } : null });
