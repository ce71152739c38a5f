import { z } from 'zod';
import { invalidField, Refusal } from '../../errors.js';
import { authorise, can } from '../../access/permissions.js';
import { bodyOf } from '../../schemas/fields.js';
import { statusSchema, taskSchema } from './fields.js';
import { isOpen, STATUS_MOVES } from './status.js';
import { mergeEdit } from '../../engine/merge.js';
import { wasOvertaken } from './overtaken.js';

const isAssignable = (userId, decision) => {
  if (!userId) return true;
  const member = decision.memberOf(userId);
  return Boolean(member) && !member.removedAt;
};

const requireAssignable = (userId, decision) => {
  if (!isAssignable(userId, decision))
    throw invalidField('assigneeId', 'That person is not a member of this workspace.');
};

const alreadyCompleted = (task, decision) =>
  new Refusal('task_completed', { name: decision.memberOf(task.completedBy)?.name ?? 'Someone' });

const assignment = (assigneeId, { actor, now }) => ({
  assigneeId,
  assignedAt: assigneeId && now,
  assignedBy: assigneeId && actor.userId,
});

const createTask = (task, decision) => {
  requireAssignable(task.assigneeId, decision);
  decision.find('locations', task.locationId);
  return decision.create('tasks', {
    ...task,
    ...assignment(task.assigneeId ?? null, decision),
    createdBy: decision.actor.userId,
    createdAt: decision.at,
  });
};

// A whole record may be sent back with its changes, so a `status` is ignored unless it is all that was asked for.
const editSchema = taskSchema.extend({ status: z.unknown() }).partial();

const updateTask = ({ id, status, ...patch }, decision) => {
  const task = decision.find('tasks', id);
  if (status !== undefined && !Object.keys(patch).length) {
    throw invalidField('status', 'An edit cannot change the status. Use POST /tasks/:id/status, or task.status.');
  }
  const subject = { taskId: id };
  const fields = mergeEdit(task, patch, subject, decision);
  const changed = (field) => field in fields && fields[field] !== task[field];
  const log = (action, field) => decision.log(subject, action, { from: task[field], to: fields[field] });

  if (changed('locationId')) {
    decision.find('locations', fields.locationId);
    log('moved', 'locationId');
  }
  if (changed('assigneeId')) {
    // A hand-over of open work must not take a task from the person who has finished it meanwhile.
    const sawItOpen = decision.base.status && decision.base.status !== 'completed';
    if (sawItOpen && !isOpen(task)) throw alreadyCompleted(task, decision);
    requireAssignable(fields.assigneeId, decision);
    Object.assign(fields, assignment(fields.assigneeId, decision), task.status === 'active' && { status: 'pending' });
    log('assigned', 'assigneeId');
  }
  if (changed('dueAt')) log('rescheduled', 'dueAt');
  const edited = ['title', 'description', 'reminderOffsetMin'].filter(changed);
  if (edited.length) decision.log(subject, 'edited', { fields: edited });
  return decision.update('tasks', task, fields);
};

const requireMove = (task, status, from, decision) => {
  const move = STATUS_MOVES.find((candidate) => candidate.from === from && candidate.to === status);
  if (move) authorise(decision.actor, move.needs, task);
  if (from !== task.status || from === status) {
    if (task.status === 'completed') throw alreadyCompleted(task, decision);
    throw new Refusal(task.status === status ? 'status_repeated' : 'status_changed', { status: task.status });
  }
  if (!move) throw new Refusal('status_jump', { from, to: status });
  return move;
};

// Finished work may name a site or a person that has since gone. Open work may not.
const reopening = (task, decision) => {
  decision.find('locations', task.locationId);
  if (isAssignable(task.assigneeId, decision)) return null;
  decision.log({ taskId: task.id }, 'assigned', { from: task.assigneeId, to: null });
  return assignment(null, decision);
};

const changeStatus = ({ id, status, from }, decision) => {
  const { actor, at } = decision;
  const task = decision.find('tasks', id);
  const mayWork = can(actor, 'task.work', task);
  if ((!mayWork || status === 'completed') && wasOvertaken(task, decision)) {
    if (status === 'completed') decision.evidence.push(decision.entry({ taskId: id }, 'completion_refused'));
    throw new Refusal('task_reassigned');
  }
  if (!mayWork) throw new Refusal('not_found', { what: 'task' });

  const move = requireMove(task, status, from ?? task.status, decision);
  decision.log({ taskId: id }, move.action);
  const completed = status === 'completed';
  return decision.update('tasks', task, {
    ...(move.action === 'reopened' && reopening(task, decision)),
    status,
    startedAt: task.startedAt ?? at,
    completedAt: completed ? at : null,
    completedBy: completed ? actor.userId : null,
  });
};

const removeTask = ({ id }, decision) => {
  const task = decision.find('tasks', id);
  if (!isOpen(task)) throw alreadyCompleted(task, decision);
  return decision.update('tasks', task, { deleted: true });
};

export const taskOperations = {
  'task.create': { needs: 'task.edit', schema: taskSchema, run: createTask },
  'task.update': { needs: 'task.edit', schema: editSchema, run: updateTask },
  'task.delete': { needs: 'task.edit', schema: bodyOf({}), run: removeTask },
  'task.status': { needs: 'task.work', schema: statusSchema, run: changeStatus },
};
