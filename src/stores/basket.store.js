import { LIMITS } from '@field-service/rules';
import { createPersonalStore } from './personal';

/**
 * The sites chosen for the next route, in order. `start` is `{name, lat, lng}`, or null for the current position.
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
