import { can, canForAll } from '../../access/permissions.js';
import { Refusal } from '../../errors.js';
import { inTimeOrder } from '../history/order.js';
import { isRecentAccess } from '../members/access.js';

// Work is overtaken when the desk hands its task on, removes it or lowers its author's role before the work arrives.

const HAND_OVERS = ['assigned', 'completion_counted'];

/** A task's history, oldest first. */
export const historyOf = (task, { records }) => records.where('history', 'taskId', task.id).sort(inTimeOrder);

export const isHandOver = ({ action }) => HAND_OVERS.includes(action);

// `base.assigneeId` says that the actor's device still showed the task, and as whose.
const findUnseen = (task, decision, isStaleOnDevice, matches) => {
  if (!isStaleOnDevice && decision.isFresh) return undefined;
  const isUnseen = ({ actorId, receivedAt }) =>
    actorId !== decision.actor.userId && (isStaleOnDevice || decision.isUnseen(receivedAt));
  return historyOf(task, decision).findLast((entry) => matches(entry) && isUnseen(entry));
};

const handOverFrom = (holderId, task, decision) => {
  if (task.assigneeId === holderId) return undefined;
  const isFromHolder = (entry) => isHandOver(entry) && entry.from === holderId;
  return findUnseen(task, decision, decision.base.assigneeId === holderId, isFromHolder);
};

/** The history entry of the task's removal, if the actor did not know of it. */
const unseenRemovalOf = (task, decision) => {
  if (!task.deleted) return undefined;
  const wasShown = decision.base.assigneeId !== undefined;
  // A removal by the first release, or by another kind's rule, may have no entry.
  const unrecorded = wasShown || decision.isUnseen(task.updatedAt) ? { at: task.updatedAt } : undefined;
  return findUnseen(task, decision, wasShown, ({ action }) => action === 'removed') ?? unrecorded;
};

/** The history entry of the hand-over or removal that the actor did not know of, if any. */
export const overtakingOf = (task, decision) => {
  const { actor, base } = decision;
  const namesHolder = canForAll(actor, 'task.work') && base.assigneeId !== undefined;
  return handOverFrom(namesHolder ? base.assigneeId : actor.userId, task, decision) ?? unseenRemovalOf(task, decision);
};

// A pull that overlaps a change of role is dated after it without bringing it, so the device's word counts too.
const couldInFormerRole = (task, decision) =>
  Object.entries(decision.actor.formerRoles ?? {}).some(([role, until]) => {
    const wasUnknown = decision.isUnseen(until) || decision.base.assigneeId !== undefined;
    return wasUnknown && isRecentAccess(until, decision.now) && can({ ...decision.actor, role }, 'task.work', task);
  });

const requireRecent = (overtaking, code, decision) => {
  if (!overtaking) throw new Refusal('not_found', { what: 'task' });
  if (!isRecentAccess(overtaking.receivedAt ?? overtaking.at, decision.now)) throw new Refusal(code);
};

/**
 * Field evidence may name a task that the actor can work on, or could when they gathered it. This also dates the
 * operation no earlier than the task.
 */
export const requireEvidenceFor = (task, decision, { outlivesTask = false } = {}) => {
  const { actor } = decision;
  if (!can(actor, 'task.work', task) && !couldInFormerRole(task, decision)) {
    requireRecent(handOverFrom(actor.userId, task, decision), 'task_reassigned', decision);
  }
  if (task.deleted && !outlivesTask) requireRecent(unseenRemovalOf(task, decision), 'task_removed', decision);
  decision.dateNoEarlierThan(task.createdAt);
};

/** The task that desk work names. */
export const findLiveTask = (id, decision) => {
  if (unseenRemovalOf(decision.findEver('tasks', id), decision)) throw new Refusal('task_removed');
  return decision.find('tasks', id);
};
