import { distanceKm } from '../geo/distance.js';

export const DEFAULT_SPEED_KMH = 40;

/** The straight line between two points at this speed, in whole seconds. From or to no point, it takes no time. */
export const travelSeconds = (from, to, speedKmh) =>
  from && to ? Math.round((distanceKm(from, to) / speedKmh) * 3600) : 0;

// Two bytes a leg keep 5,000 places in 50 MB. A leg that does not fit is longer than any working day.
const LONGEST_LEG_S = 0xffff;

/** A row for each place, with the seconds from it to every other. */
export const travelTable = (places, speedKmh) => {
  const rows = places.map(() => new Uint16Array(places.length));
  for (let from = 0; from < places.length; from += 1) {
    for (let to = 0; to < from; to += 1) {
      const seconds = Math.min(travelSeconds(places[from], places[to], speedKmh), LONGEST_LEG_S);
      rows[from][to] = seconds;
      rows[to][from] = seconds;
    }
  }
  return rows;
};
