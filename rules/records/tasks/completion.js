import { Refusal } from '../../errors.js';
import { distanceM } from '../../geo/distance.js';
import { authorNameOf } from '../history/authors.js';
import { assignment } from './assignment.js';
import { tellOfTask } from './news.js';
import { isHandOver } from './overtaken.js';
import { alreadyCompleted } from './refusals.js';
import { isStart, SUPERSEDED } from './trail.js';

const TAKING_UP = ['started', 'completed', 'reopened'];
const REINSTATED = { [SUPERSEDED.started]: 'started', [SUPERSEDED.paused]: 'paused' };

const obstacleTo = (task, { overtaking, unseen, later }, decision) => {
  if (task.status === 'completed') return alreadyCompleted(task, decision);
  const reopening = later.findLast(({ action }) => action === 'reopened');
  if (reopening) return new Refusal('task_reopened', { name: authorNameOf(decision.records, reopening.actorId) });
  if (!overtaking) return null;
  const isSince = (entry) => entry.at > overtaking.at || entry.receivedAt > overtaking.receivedAt;
  const isTakenUp = unseen.some((entry) => TAKING_UP.includes(entry.action) && isSince(entry));
  return isTakenUp ? new Refusal('task_reassigned') : null;
};

// The work was done all the same, so history shows it at its true time, once however often it is sent.
const recordUncounted = (task, { overtaking, history, unseen }, decision) => {
  const ownLatest = history.findLast(({ actorId }) => actorId === decision.actor.userId);
  if (!unseen.length || ['completed', 'completion_refused'].includes(ownLatest?.action)) return;
  decision.log({ taskId: task.id }, 'completion_refused');
  const deskId = (overtaking ?? unseen.at(-1)).actorId;
  tellOfTask(decision, [deskId, task.assigneeId], 'completion_refused', task);
  decision.keepIfRefused();
};

/** The history since the task came to the person whom the actor knew to have it. */
const sinceHolderGotIt = ({ history, unseen }) =>
  history.slice(history.findLastIndex((entry) => isHandOver(entry) && !unseen.includes(entry)) + 1);

// The steps that led to the completion now count, and those that others took on the finished task do not.
const relabelSteps = (entries, decision) => {
  for (const entry of entries) {
    const isOwn = entry.actorId === decision.actor.userId;
    const action = entry.at > decision.at ? SUPERSEDED[entry.action] : isOwn && REINSTATED[entry.action];
    if (action) decision.put('history', { ...entry, action });
  }
};

/** Gives an overtaken task back to whoever had it, and tells the desk and the person who was given it. */
const takeBack = (task, overtaking, decision) => {
  const holderId = isHandOver(overtaking) ? overtaking.from : task.assigneeId;
  const at = decision.laterOf(task.updatedAt);
  decision.log({ taskId: task.id }, 'completion_counted', { from: task.assigneeId, to: holderId, at });
  tellOfTask(decision, [overtaking.actorId, task.assigneeId], 'completion_counted', task);
  return { deleted: false, ...(holderId !== task.assigneeId && assignment(holderId, decision)) };
};

/** Completes the task, though it was handed on or removed meanwhile, unless someone else has taken it up since. */
export const complete = (task, position, trail, decision) => {
  const obstacle = obstacleTo(task, trail, decision);
  if (obstacle) {
    recordUncounted(task, trail, decision);
    throw obstacle;
  }
  const { actor, at } = decision;
  const steps = sinceHolderGotIt(trail);
  const [startedAt] = [task.startedAt, steps.find(isStart)?.at, at].filter(Boolean).sort();
  relabelSteps(steps, decision);
  decision.log({ taskId: task.id }, 'completed');
  return decision.update('tasks', task, {
    ...(trail.overtaking && takeBack(task, trail.overtaking, decision)),
    status: 'completed',
    startedAt,
    completedAt: at,
    completedBy: actor.userId,
    completedDistanceM: position && distanceM(position, decision.findEver('locations', task.locationId)),
  });
};
