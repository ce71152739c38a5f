import { z } from 'zod';
import { invalidField, Refusal } from '../../errors.js';
import { authorise, can } from '../../access/permissions.js';
import { distanceM } from '../../geo/distance.js';
import { bodyOf } from '../../schemas/fields.js';
import { assignment, isAssignable, requireAssignable } from './assignment.js';
import { createTask } from './create.js';
import { newTaskSchema, statusSchema, taskSchema } from './fields.js';
import { alreadyCompleted } from './refusals.js';
import { isOpen, STATUS_MOVES } from './status.js';
import { mergeEdit } from '../../engine/merge.js';
import { requireEvidenceFor, wasOvertaken } from './overtaken.js';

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
  if (changed('plannedOn')) log('planned', 'plannedOn');
  // A place in one person's day means nothing in another's, or on another day.
  if (changed('plannedOn') || changed('assigneeId')) fields.plannedOrder ??= null;
  if (changed('urgent')) {
    fields.openedAt = null;
    log('prioritised', 'urgent');
  }
  if (changed('templateId') && fields.templateId) decision.find('templates', fields.templateId);
  const edited = ['title', 'description', 'reminderOffsetMin', 'durationMin', 'templateId'].filter(changed);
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

const changeStatus = ({ id, status, from, lat = null, lng = null }, decision) => {
  const { actor, at } = decision;
  if ((lat === null) !== (lng === null)) throw invalidField('lat', 'Give both latitude and longitude, or neither.');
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
    completedDistanceM:
      completed && lat !== null ? distanceM({ lat, lng }, decision.findEver('locations', task.locationId)) : null,
  });
};

const removeTask = ({ id }, decision) => {
  const task = decision.find('tasks', id);
  if (!isOpen(task)) throw alreadyCompleted(task, decision);
  decision.log({ taskId: id }, 'removed');
  return decision.update('tasks', task, { deleted: true });
};

const restoreTask = ({ id }, decision) => {
  const task = decision.findEver('tasks', id);
  if (!task.deleted) throw new Refusal('task_not_removed');
  decision.log({ taskId: id }, 'restored');
  return decision.update('tasks', task, { ...reopening(task, decision), deleted: false });
};

// The device sends this unasked, so one that comes too late is passed over and not refused.
const markOpened = ({ id }, decision) => {
  const task = decision.findEver('tasks', id);
  requireEvidenceFor(task, decision);
  if (!task.urgent || task.openedAt || !isOpen(task) || task.assigneeId !== decision.actor.userId) return task;
  decision.log({ taskId: id }, 'opened');
  return decision.update('tasks', task, { openedAt: decision.at });
};

const audit = ({ title }) => ({ name: title });

export const taskOperations = {
  'task.create': { needs: 'task.edit', schema: newTaskSchema, run: createTask },
  'task.update': { needs: 'task.edit', schema: editSchema, run: updateTask },
  'task.delete': { needs: 'task.edit', schema: bodyOf({}), run: removeTask, audit },
  'task.restore': { needs: 'task.edit', schema: bodyOf({}), run: restoreTask, audit },
  'task.open': { needs: 'task.work', schema: bodyOf({}), run: markOpened },
  'task.status': { needs: 'task.work', schema: statusSchema, run: changeStatus },
};
