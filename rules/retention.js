import { DAY_MS, toInstant } from './time.js';

export const KEPT_DAYS = 90;

/** Devices hold the tasks completed and the visits made from this instant on. Older ones stay on the server. */
export const horizonAt = (now) => toInstant(Date.parse(now) - KEPT_DAYS * DAY_MS);

export const hasAged = (task, horizon) => task.completedAt !== null && task.completedAt < horizon;

/** What a device may drop, as `[kind, id]`: old tasks with their notes and history, and old visits but each site's latest. */
export const agedOut = (records, horizon) => {
  const taskIds = new Set();
  records.tables.tasks.forEach((task) => hasAged(task, horizon) && taskIds.add(task.id));
  const latest = new Map();
  records.tables.visits.forEach((visit) => {
    if (!(latest.get(visit.locationId)?.at > visit.at)) latest.set(visit.locationId, visit);
  });
  const matching = (kind, test) =>
    records
      .all(kind)
      .filter(test)
      .map(({ id }) => [kind, id]);
  return [
    ...Array.from(taskIds, (id) => ['tasks', id]),
    ...['notes', 'history'].flatMap((kind) =>
      taskIds.size ? matching(kind, ({ taskId }) => taskIds.has(taskId)) : [],
    ),
    ...matching('visits', (visit) => visit.at < horizon && visit !== latest.get(visit.locationId)),
  ];
};
