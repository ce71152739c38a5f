import { authorise } from '../../access/permissions.js';
import { Refusal } from '../../errors.js';
import { requireWholePosition } from '../../schemas/fields.js';
import { asOpenAgain } from './assignment.js';
import { complete } from './completion.js';
import { isHandOver, overtakingOf, requireEvidenceFor } from './overtaken.js';
import { alreadyCompleted } from './refusals.js';
import { STATUS_MOVES } from './status.js';
import { isStart, readTrail, SUPERSEDED } from './trail.js';

const NOT_COMPLETED = { completedAt: null, completedBy: null, completedDistanceM: null };

const refusalOf = (task, from, status, decision) => {
  if (from === task.status && from !== status) return new Refusal('status_jump', { from, to: status });
  if (task.status === 'completed') return alreadyCompleted(task, decision);
  return new Refusal(task.status === status ? 'status_repeated' : 'status_changed', { status: task.status });
};

/** The status that a caller saw, if they have not said. */
const presumedStatus = (task, status, { overtaking, history, unseen }) => {
  if (!overtaking && !unseen.length) return task.status;
  return status !== 'active' && history.some(isStart) ? 'active' : 'pending';
};

// The first release let a task keep its start through a hand-over.
const hasOwnStart = ({ startedAt, assignedAt, fieldEdits }) =>
  Boolean(startedAt) && !(startedAt < assignedAt && startedAt < fieldEdits?.assigneeId?.at);

const startOrPause = (task, { from, to: status, action }, { overtaking, unseen, later }, decision) => {
  const subject = { taskId: task.id };
  if (task.status === 'completed') throw alreadyCompleted(task, decision);
  if (overtaking) {
    decision.log(subject, SUPERSEDED[action]);
    return task;
  }
  if (task.status === status && !later.length) {
    if (action === 'paused' && !unseen.length) throw refusalOf(task, from, status, decision);
    return task;
  }
  decision.log(subject, action);
  const isFirstStart =
    action === 'started' && !later.some(isHandOver) && (!hasOwnStart(task) || decision.at < task.startedAt);
  return decision.update('tasks', task, {
    status: later.length ? task.status : status,
    startedAt: isFirstStart ? decision.at : task.startedAt,
  });
};

const reopen = (task, move, { unseen }, decision) => {
  authorise(decision.actor, move.needs, task);
  if (task.status !== 'completed') throw refusalOf(task, move.from, move.to, decision);
  if (unseen.some(({ action }) => action === 'completed')) throw alreadyCompleted(task, decision);
  decision.dateNoEarlierThan(task.updatedAt);
  const fields = asOpenAgain(task, decision);
  decision.log({ taskId: task.id }, move.action);
  return decision.update('tasks', task, { ...fields, ...NOT_COMPLETED, status: move.to });
};

export const changeStatus = ({ id, status, from: given, lat = null, lng = null }, decision) => {
  requireWholePosition(lat, lng);
  const task = decision.findEver('tasks', id);
  requireEvidenceFor(task, decision);
  const overtaking = overtakingOf(task, decision);
  const trail = { overtaking, ...readTrail(task, given, overtaking, decision) };
  const from = given ?? presumedStatus(task, status, trail);
  const move = STATUS_MOVES.find((candidate) => candidate.from === from && candidate.to === status);
  if (!move) throw refusalOf(task, from, status, decision);
  if (move.action === 'reopened') return reopen(task, move, trail, decision);
  if (move.action !== 'completed') return startOrPause(task, move, trail, decision);

  const wasStoppedUnseen = trail.unseen.length > 0 && trail.history.some(isStart);
  if (task.status === 'pending' && !overtaking && !wasStoppedUnseen) throw refusalOf(task, from, status, decision);
  return complete(task, lat === null ? null : { lat, lng }, trail, decision);
};
