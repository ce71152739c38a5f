import { KM_PER_MILE } from '../../geo/distance.js';

/** Work recorded further than this from its site is marked. */
export const FAR_M = 500;

const YARDS_PER_MILE = 1760;

const inMiles = (miles) =>
  miles < 0.5 ? `${Math.round(miles * YARDS_PER_MILE)} yd` : `${miles.toFixed(miles < 100 ? 1 : 0)} mi`;

const inKilometres = (metres) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`;

/** Metres in a workspace's `unit`, 'km' or 'mi'. */
export const formatDistance = (metres, unit) =>
  unit === 'mi' ? inMiles(metres / 1000 / KM_PER_MILE) : inKilometres(metres);

/** Where a completed task was completed: "20 m from the site", or "unverified". */
export const completionPlace = ({ completedDistanceM = null }, unit) =>
  completedDistanceM === null ? 'unverified' : `${formatDistance(completedDistanceM, unit)} from the site`;

/** The mark for a task that was completed far from its site or with no position, otherwise null. */
export const completionWarning = ({ completedAt, completedDistanceM = null }, unit) => {
  if (!completedAt) return null;
  if (completedDistanceM === null) return 'No position';
  return completedDistanceM > FAR_M ? `Finished ${formatDistance(completedDistanceM, unit)} away` : null;
};
