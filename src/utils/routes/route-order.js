import { distanceKm, pathKm, seededRandom } from '@field-service/rules';

const LEAST_GAIN_KM = 1e-9;
const ROUNDS = 200;
/** The search goes on from any path that is at most this much longer than the best, which gets it out of dead ends. */
const TOLERANCE = 1.04;

// A path is a list of indexes into `legs`, the table of distances. It begins at 0, the start, and does not return.

const lengthOf = (path, legs) => {
  let km = 0;
  for (let index = 1; index < path.length; index += 1) km += legs[path[index - 1]][path[index]];
  return km;
};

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

const reverse = (path, first, last) => {
  for (let low = first, high = last; low < high; low += 1, high -= 1) {
    const stop = path[low];
    path[low] = path[high];
    path[high] = stop;
  }
};

/** Reverses stretches of the path (2-opt), in place, until none makes it shorter. */
const untangle = (path, legs) => {
  const end = path.length - 1;
  for (let gained = true; gained;) {
    gained = false;
    for (let first = 1; first < end; first += 1) {
      const fromBefore = legs[path[first - 1]];
      let fromFirst = legs[path[first]];
      let firstLegKm = fromBefore[path[first]];
      for (let last = first + 1; last <= end; last += 1) {
        const stop = path[last];
        let gain = firstLegKm - fromBefore[stop];
        if (last < end) {
          const next = path[last + 1];
          gain += legs[stop][next] - fromFirst[next];
        }
        if (gain <= LEAST_GAIN_KM) continue;
        reverse(path, first, last);
        fromFirst = legs[stop];
        firstLegKm = fromBefore[stop];
        gained = true;
      }
    }
  }
  return path;
};

/** A copy of the path in which two neighbouring stretches have changed places. */
const shaken = (path, random) => {
  const cuts = new Set();
  while (cuts.size < 3) cuts.add(1 + Math.floor(random() * path.length));
  const [first, second, third] = [...cuts].sort((a, b) => a - b);
  return path.slice(0, first).concat(path.slice(second, third), path.slice(first, second), path.slice(third));
};

const shortestPath = (legs) => {
  const random = seededRandom(1);
  let best = untangle(nearestNeighbour(legs), legs);
  let [current, bestKm] = [best, lengthOf(best, legs)];
  for (let round = 0; round < ROUNDS && legs.length > 2; round += 1) {
    const path = untangle(shaken(current, random), legs);
    const km = lengthOf(path, legs);
    if (km <= bestKm * TOLERANCE) current = path;
    if (km < bestKm - LEAST_GAIN_KM) [best, bestKm] = [path, km];
  }
  return best;
};

/**
 * The stops in a short order from the start: nearest-neighbour, 2-opt, and then a search from there. The stops are
 * sorted first, so that the same ones give the same order. In the rare case that the order given is shorter, it stays.
 */
export const optimiseStops = (start, stops) => {
  const points = [start, ...[...stops].sort((a, b) => a.lat - b.lat || a.lng - b.lng || (a.id > b.id) - (a.id < b.id))];
  const legs = points.map((from) => points.map((to) => distanceKm(from, to)));
  const found = shortestPath(legs).map((index) => points[index]);
  return pathKm(found) <= pathKm([start, ...stops]) ? found.slice(1) : stops;
};
