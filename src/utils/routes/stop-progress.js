/**
 * Whether a person has finished with a site `since` an instant. A visit finishes it, unless work there was given to them
 * afterwards. So does completing a task there, once none of their `wanted` tasks is left at it.
 */
export const isStopDone = (records, siteId, { userId, since, wanted }) => {
  const left = wanted.filter(({ locationId }) => locationId === siteId);
  const finishesStop = (visit) =>
    visit.userId === userId && visit.at >= since && !left.some(({ assignedAt }) => assignedAt > visit.at);
  const isOwnWork = ({ completedBy, completedAt }) => completedBy === userId && completedAt >= since;
  return (
    records.where('visits', 'locationId', siteId).some(finishesStop) ||
    (!left.length && records.where('tasks', 'locationId', siteId).some(isOwnWork))
  );
};
