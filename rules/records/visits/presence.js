import { formatDistance } from '../../geo/distance.js';

/** Work recorded further than this from its site is marked. */
export const FAR_M = 500;

/** Where a completed task was completed: "20 m from the site", or "unverified". */
export const completionPlace = ({ completedDistanceM = null }, unit) =>
  completedDistanceM === null ? 'unverified' : `${formatDistance(completedDistanceM, unit)} from the site`;

/** The mark for a task that was completed far from its site or with no position, otherwise null. */
export const completionWarning = ({ completedAt, completedDistanceM = null }, unit) => {
  if (!completedAt) return null;
  if (completedDistanceM === null) return 'Unverified';
  return completedDistanceM > FAR_M ? `Finished ${formatDistance(completedDistanceM, unit)} away` : null;
};
