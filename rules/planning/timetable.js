import { travelSeconds } from './travel.js';

/**
 * The times of a day that leaves `start`, or else `base`, at `fromS`, does the `stops` (`{lat, lng, durationS}`) in
 * order and returns to `base`. With neither it runs from the first stop to the last.
 * Returns `{times: [{arriveS, leaveS}], travelS, workS, endS}`.
 */
export const timetableOf = ({ base, start = base, fromS }, stops, speedKmh) => {
  let [here, travelS, workS] = [stops.length ? start : base, 0, 0];
  const times = stops.map((stop) => {
    travelS += travelSeconds(here, stop, speedKmh);
    const arriveS = fromS + travelS + workS;
    workS += stop.durationS;
    here = stop;
    return { arriveS, leaveS: arriveS + stop.durationS };
  });
  travelS += travelSeconds(here, base, speedKmh);
  return { times, travelS, workS, endS: fromS + travelS + workS };
};
