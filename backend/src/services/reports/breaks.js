import { inTimeOrder } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { IS_BREAK } from '../../models/report-indexes.model.js';
import { groupedBy } from '../grouping.js';
import { only } from '../reads/projection.js';

const msBetween = (from, to) => Math.max(0, Date.parse(to) - Date.parse(from));

/** The time from each start to the next pause or completion. Reopening, which is done at a desk, is no start. */
const msAtWork = (steps) =>
  steps.reduce((sum, { action, at }, index) => {
    const next = steps[index + 1];
    return action === 'started' && next ? sum + msBetween(at, next.at) : sum;
  }, 0);

/**
 * For each of a selection's completed tasks that was paused or reopened, `{_id, breakMs}`: whom it counts for, and how much
 * of the time from its start to its completion was not spent on it. None of the tasks was started before `since`.
 */
export const breaksIn = async ({ workspace: { id: workspaceId }, range, tasks }, since) => {
  const read = (kind, query, ...fields) =>
    RECORDS[kind].collection
      .find(query)
      .project(only(...fields))
      .toArray();
  const breaks = await read('history', { workspaceId, ...IS_BREAK, at: { $gte: since, $lt: range.$lt } }, 'taskId');
  if (!breaks.length) return [];

  const isBroken = { workspaceId, id: { $in: [...new Set(breaks.map(({ taskId }) => taskId))] } };
  const broken = await read(
    'tasks',
    { ...tasks.completedAt, ...isBroken },
    'id',
    'assigneeId',
    'completedBy',
    'startedAt',
    'completedAt',
  );
  const isStep = { taskId: { $in: broken.map(({ id }) => id) }, action: { $in: ['started', 'paused', 'completed'] } };
  const steps = await read('history', { workspaceId, ...isStep }, 'taskId', 'action', 'at', 'receivedAt');
  const stepsByTask = groupedBy(steps.sort(inTimeOrder), ({ taskId }) => taskId);
  return broken.map(({ id, assigneeId, completedBy, startedAt, completedAt }) => {
    const sinceStart = stepsByTask.get(id)?.filter(({ at }) => at >= startedAt && at <= completedAt) ?? [];
    return { _id: assigneeId ?? completedBy, breakMs: msBetween(startedAt, completedAt) - msAtWork(sinceStart) };
  });
};
