import { hasAccessEnded } from '../../access/scope.js';
import { invalidField } from '../../errors.js';

export const isAssignable = (userId, decision) => {
  if (!userId) return true;
  const member = decision.memberOf(userId);
  return Boolean(member) && !member.removedAt;
};

/** Whether work given to this person would reach them. It would not after their last day. */
export const canTakeWork = (userId, decision) =>
  Boolean(userId) && isAssignable(userId, decision) && !hasAccessEnded(decision.memberOf(userId), decision.now);

export const requireAssignable = (userId, decision) => {
  if (isAssignable(userId, decision)) return;
  throw invalidField('assigneeId', 'That person is not a member of this workspace.');
};

/** The fields that give a task to someone, or with null to nobody. */
export const assignment = (assigneeId, { actor, now }) => ({
  assigneeId,
  assignedAt: assigneeId && now,
  assignedBy: assigneeId && actor.userId,
  openedAt: null,
});

/** Finished or removed work may name a site or a person that has since gone. These fields let it be open again. */
export const asOpenAgain = (task, decision) => {
  decision.find('locations', task.locationId);
  if (isAssignable(task.assigneeId, decision)) return {};
  decision.log({ taskId: task.id }, 'assigned', { from: task.assigneeId, to: null });
  return { ...assignment(null, decision), status: 'pending' };
};
