import { dayStart } from '@field-service/rules';
import { addStops, setStopIds, useBasket } from '../stores/basket.store';
import { isStopDone } from '../utils/routes/stop-progress';
import { useLocal, useMe, useZone } from './useLocal';
import { useMyDay, useToday } from './useMyDay';

/** The ids of the route's stops that have been finished today, or since they were added. */
export const useDoneStops = () => {
  const { stopIds, addedAt } = useBasket();
  const [userId, wanted, start] = [useMe()?.userId, useMyDay(), dayStart(useToday(), useZone())];
  // An earlier day's visit does not settle a site that has work today.
  const sinceOf = (id) =>
    addedAt[id] < start && !wanted.some(({ locationId }) => locationId === id) ? addedAt[id] : start;
  return useLocal(
    ['done stops', stopIds, addedAt, userId, start],
    ['tasks', 'visits'],
    (records) => new Set(stopIds.filter((id) => isStopDone(records, id, { userId, wanted, since: sinceOf(id) }))),
  );
};

/**
 * Returns `fill(siteIds)`, which drops the route's finished stops, adds these as far as they fit, and returns how many
 * did not.
 */
export const useFillRoute = () => {
  const doneIds = useDoneStops();
  return (siteIds) => {
    setStopIds(useBasket.getState().stopIds.filter((id) => !doneIds.has(id)));
    return [...new Set(siteIds)].filter((id) => !addStops([id])).length;
  };
};
