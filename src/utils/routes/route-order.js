import { distanceKm } from '@field-service/rules';

const LEAST_GAIN_KM = 1e-9;

// A path is a list of indexes into `legs`, the table of distances. It begins at 0, the start, and does not return.

const lengthOf = (path, legs) => path.slice(1).reduce((total, stop, index) => total + legs[path[index]][stop], 0);

const nearestNeighbour = (legs) => {
  const path = [0];
  const left = legs.map((_, index) => index).slice(1);
  while (left.length) {
    const from = legs[path.at(-1)];
    const nearest = left.reduce((best, stop) => (from[stop] < from[best] ? stop : best));
    path.push(...left.splice(left.indexOf(nearest), 1));
  }
  return path;
};

/** Reverses stretches of the path (2-opt) until none makes it shorter. */
const untangle = (given, legs) => {
  const path = [...given];
  const end = path.length - 1;
  for (let gained = true; gained;) {
    gained = false;
    for (let first = 1; first < end; first += 1) {
      for (let last = first + 1; last <= end; last += 1) {
        const before = legs[path[first - 1]];
        let gain = before[path[first]] - before[path[last]];
        if (last < end) gain += legs[path[last]][path[last + 1]] - legs[path[first]][path[last + 1]];
        if (gain > LEAST_GAIN_KM) {
          path.splice(first, last - first + 1, ...path.slice(first, last + 1).reverse());
          gained = true;
        }
      }
    }
  }
  return path;
};

/**
 * The stops in a short order from the start. Nearest-neighbour with 2-opt can lose to the order given, so that
 * order is improved too and the shorter of the two wins.
 */
export const optimiseStops = (start, stops) => {
  const points = [start, ...stops];
  const legs = points.map((from) => points.map((to) => distanceKm(from, to)));
  const given = points.map((_, index) => index);
  const [kept, fresh] = [given, nearestNeighbour(legs)].map((path) => untangle(path, legs));
  const best = lengthOf(fresh, legs) < lengthOf(kept, legs) - LEAST_GAIN_KM ? fresh : kept;
  return best.slice(1).map((index) => points[index]);
};
