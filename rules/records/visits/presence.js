/** Work recorded further than this from its site is marked. */
export const FAR_M = 500;

export const formatDistance = (metres) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`;

/** Where a completed task was completed: "20 m from the site", or "unverified". */
export const completionPlace = ({ completedDistanceM = null }) =>
  completedDistanceM === null ? 'unverified' : `${formatDistance(completedDistanceM)} from the site`;

/** The mark for a task that was completed far from its site or with no position, otherwise null. */
export const completionWarning = ({ completedAt, completedDistanceM = null }) => {
  if (!completedAt) return null;
  if (completedDistanceM === null) return 'No position';
  return completedDistanceM > FAR_M ? `Finished ${formatDistance(completedDistanceM)} away` : null;
};
