import { LIMITS, pathKm } from '@field-service/rules';
import { useState } from 'react';
import { useLocal } from '../../hooks/useLocal';
import { useDoneStops } from '../../hooks/useRouteProgress';
import { findMe } from '../../services/position/position';
import { tell, warn } from '../../services/platform/toast';
import { restoreStop, setStopIds, useBasket } from '../../stores/basket.store';
import { usePosition } from '../../stores/position.store';
import { optimiseStops } from '../../utils/routes/route-order';
import { useFollowPlan } from '../planning/useFollowPlan';

export const ROUTE_FULL = `A route has at most ${LIMITS.maxStops} stops.`;

const setStops = (stops) => setStopIds(stops.map(({ id }) => id));

/** The basket as live sites, with its length and the ways to change it. Deleted sites are skipped and counted. */
export const useRoutePlan = () => {
  const { stopIds, start } = useBasket();
  const here = usePosition(({ point }) => point);
  const [locating, setLocating] = useState(false);
  const [lost, setLost] = useState(false);
  const stops = useLocal(['stops', ...stopIds], ['locations'], (records) =>
    stopIds.map((id) => records.get('locations', id)).filter((site) => site && !site.deleted),
  );
  const origin = start ?? here;
  const doneIds = useDoneStops();
  const unfitted = useFollowPlan(doneIds);
  const [done, remaining] = [true, false].map((isDone) => stops.filter(({ id }) => doneIds.has(id) === isDone));

  // With no position to be had, the route starts at its first stop.
  const findStart = async () => {
    if (origin) return origin;
    setLocating(true);
    const found = await findMe();
    setLocating(false);
    setLost(!found);
    return found ?? stops[0];
  };

  const optimise = async () => {
    const from = await findStart();
    // Finding the position takes a while, and the user may have changed the route meanwhile.
    const basket = useBasket.getState();
    if (basket.stopIds !== stopIds || basket.start !== start) return;
    const ordered = [...done, ...optimiseStops(done.length ? (here ?? done.at(-1)) : from, remaining)];
    setStops(ordered);
    if (ordered.every((stop, index) => stop === stops[index])) tell('No shorter order was found.');
  };

  const move = (index, step) => {
    const moved = [...stops];
    moved.splice(index + step, 0, ...moved.splice(index, 1));
    setStops(moved);
  };

  const remove = (index) => {
    const { id, name } = stops[index];
    setStops(stops.filter((stop) => stop.id !== id));
    tell(`${name} is off the route`, {
      action: { label: 'Undo', onPress: () => restoreStop(id, index) || warn(ROUTE_FULL) },
    });
  };

  return {
    stops,
    remaining,
    doneIds,
    unfitted,
    start,
    origin,
    skipped: stopIds.length - stops.length,
    totalKm: pathKm(origin ? [origin, ...stops] : stops),
    locating,
    lost: lost && !origin,
    findStart,
    optimise,
    move,
    remove,
    dropSkipped: () => setStops(stops),
    clear: () => {
      setStopIds([]);
      useBasket.setState({ progress: null });
    },
  };
};
