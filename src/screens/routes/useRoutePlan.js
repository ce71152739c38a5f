import { LIMITS, pathKm } from '@field-service/rules';
import { useState } from 'react';
import { useLocal } from '../../hooks/useLocal';
import { findMe } from '../../services/position/position';
import { tell, warn } from '../../services/platform/toast';
import { restoreStop, useBasket } from '../../stores/basket.store';
import { usePosition } from '../../stores/position.store';
import { optimiseStops } from '../../utils/routes/route-order';

export const ROUTE_FULL = `A route has at most ${LIMITS.maxStops} stops.`;

const setStops = (stops) => useBasket.setState({ stopIds: stops.map(({ id }) => id) });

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
    const ordered = optimiseStops(from, stops);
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
    clear: () => useBasket.setState({ stopIds: [], start: null, progress: null }),
  };
};
