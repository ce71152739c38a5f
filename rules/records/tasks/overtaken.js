import { Refusal } from '../../errors.js';
import { can } from '../../access/permissions.js';

/** Whether someone else took the task from the actor since they acted, or before that but unknown to their device. */
export const wasOvertaken = (task, { actor, records, at, base }) => {
  if (task.assigneeId === actor.userId) return false;
  const sawItAsOwn = base.assigneeId === actor.userId;
  return records
    .where('history', 'taskId', task.id)
    .filter(({ action, from, actorId }) => action === 'assigned' && from === actor.userId && actorId !== from)
    .some(({ receivedAt }) => sawItAsOwn || receivedAt > at);
};

/** Field evidence may name a task that the actor sees, or that was theirs when they gathered it. */
export const requireEvidenceFor = (task, decision) => {
  if (can(decision.actor, 'task.work', task) || wasOvertaken(task, decision)) return;
  throw new Refusal('not_found', { what: 'task' });
};
