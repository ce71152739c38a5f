import { counted, LIMITS } from '@field-service/rules';
import * as Haptics from 'expo-haptics';
import { findMe } from '../../services/position';
import { tell, warn } from '../../services/toast';
import { addStops, useBasket } from '../../stores/basket.store';

export const addToRoute = async (site) => {
  if (!addStops([site.id])) return warn(`A route holds ${LIMITS.maxStops} stops. Remove one to add another.`);
  tell(`${site.name} is on the route (${counted(useBasket.getState().stopIds.length, 'stop')}).`);
  // Not every device can vibrate.
  return Haptics.selectionAsync()?.catch(() => {});
};

/** The device's position, or null after saying why there is none. */
export const locate = async () => {
  const point = await findMe();
  if (!point) warn("Couldn't find your position. Check that location is allowed for this app.");
  return point;
};
