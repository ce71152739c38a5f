import { Refusal } from '../../errors.js';
import { authorNameOf } from '../history/authors.js';
import { asOpenAgain } from './assignment.js';
import { findLiveTask } from './overtaken.js';
import { alreadyCompleted } from './refusals.js';
import { isOpen, STATUS_MOVES } from './status.js';

const isStatusChange = (entry) => STATUS_MOVES.some(({ action }) => action === entry.action);

/** Each piece of work on the task, as `[who did it, when others could first know]`. */
const workOn = (task, { records }) => {
  const under = (kind) => records.where(kind, 'taskId', task.id);
  const statusChanges = under('history').filter(isStatusChange);
  return [
    ...statusChanges.map((entry) => [entry.actorId, entry.receivedAt]),
    ...under('notes').map((note) => [note.authorId, note.receivedAt]),
    ...under('visits').map((visit) => [visit.userId, visit.receivedAt]),
    ...under('answers').map((answer) => [answer.answeredBy, answer.receivedAt]),
    ...under('photos').map((photo) => [photo.authorId, photo.receivedAt]),
  ];
};

const requireUntouched = (task, decision) => {
  if (decision.isFresh) return;
  const unseen = workOn(task, decision).find(([by, at]) => by !== decision.actor.userId && decision.isUnseen(at));
  if (unseen) throw new Refusal('task_worked_on', { name: authorNameOf(decision.records, unseen[0]) });
};

export const removeTask = ({ id }, decision) => {
  const task = findLiveTask(id, decision);
  if (!isOpen(task)) throw alreadyCompleted(task, decision);
  requireUntouched(task, decision);
  decision.dateNoEarlierThan(task.updatedAt);
  decision.log({ taskId: id }, 'removed');
  return decision.update('tasks', task, { deleted: true, removedBy: decision.actor.userId });
};

export const restoreTask = ({ id }, decision) => {
  // Devices do not hold removed tasks, so only the server can bring one back.
  if (decision.isPreview && !decision.records.get('tasks', id)) return { id };
  const task = decision.findEver('tasks', id);
  if (!task.deleted) throw new Refusal('task_not_removed');
  decision.dateNoEarlierThan(task.updatedAt);
  decision.log({ taskId: id }, 'restored');
  return decision.update('tasks', task, { ...asOpenAgain(task, decision), deleted: false });
};
