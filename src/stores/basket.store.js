import { LIMITS } from '@field-service/rules';
import { create } from 'zustand';

/** The sites chosen for the next route, in order. */
export const useBasket = create(() => ({ stopIds: [] }));

/** Adds sites to the basket. Returns false, and adds none, if that would make too many stops. */
export const addStops = (locationIds) => {
  const stopIds = [...new Set([...useBasket.getState().stopIds, ...locationIds])];
  if (stopIds.length > LIMITS.maxStops) return false;
  useBasket.setState({ stopIds });
  return true;
};
