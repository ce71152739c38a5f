import { coverageOf } from '../programmes/coverage.js';

export const findProgrammeSite = (records, programmeId, locationId) =>
  records.where('programmeSites', 'locationId', locationId).find((one) => one.programmeId === programmeId);

const coverages = new WeakMap();

export const covers = (programme, site) => {
  if (!coverages.has(programme)) coverages.set(programme, coverageOf(programme));
  return coverages.get(programme)(site);
};

/** Whether the programme would make this site's task again, so that it cannot be removed. */
export const holdsTaskAt = (programme, site) => !programme.paused && covers(programme, site);

export const isStarted = (task) => task.status !== 'pending' || Boolean(task.startedAt || task.checklistId);

/** Whether a person has done anything to a programme's task. Everything is read first, so the server loads it together. */
export const isTouched = (task, { records }) => {
  const [history, ...evidence] = ['history', 'notes', 'photos', 'visits'].map((kind) =>
    records.where(kind, 'taskId', task.id),
  );
  const authors = [task.createdBy, ...history.map(({ actorId }) => actorId)];
  return isStarted(task) || evidence.flat().length > 0 || authors.some((id) => id !== task.programmeId);
};

export const withdraw = (task, decision) => {
  decision.log({ taskId: task.id }, 'removed', { actorId: task.programmeId });
  decision.update('tasks', task, { deleted: true });
};
