import { mergeEdit } from '../../engine/merge.js';
import { invalidField } from '../../errors.js';
import { requireUnchanged } from '../../planning/unchanged.js';
import { assignment, requireAssignable } from './assignment.js';
import { tellOfTask } from './news.js';
import { findLiveTask, historyOf } from './overtaken.js';
import { alreadyCompleted } from './refusals.js';

/** These say whose work a completed task was, where, and whether it was on time. */
const FIXED_BY_COMPLETION = ['assigneeId', 'locationId', 'dueAt'];

/** The fields whose change has an entry of its own in history, and that entry's action. */
const OWN_ENTRIES = {
  locationId: 'moved',
  assigneeId: 'assigned',
  dueAt: 'rescheduled',
  plannedOn: 'planned',
  urgent: 'prioritised',
};
const LISTED_AS_EDITED = ['title', 'description', 'reminderOffsetMin', 'durationMin', 'templateId'];

const crossedCompletion = (task, decision) => {
  if (decision.base.status) return decision.base.status !== 'completed';
  const isUnseenCompletion = ({ action, receivedAt }) => action === 'completed' && decision.isUnseen(receivedAt);
  return !decision.isFresh && historyOf(task, decision).some(isUnseenCompletion);
};

/** The part of an edit that a completed task takes. */
const withoutFixedFields = (task, patch, decision) => {
  const refused = FIXED_BY_COMPLETION.filter((field) => patch[field] !== undefined && patch[field] !== task[field]);
  const rest = Object.entries(patch).filter(([field]) => !FIXED_BY_COMPLETION.includes(field));
  if (refused.length) {
    if (!rest.length || !crossedCompletion(task, decision)) throw alreadyCompleted(task, decision);
    for (const field of refused) {
      decision.conflicts.push({ field, kept: task[field], lost: patch[field], reason: 'task_completed' });
    }
    decision.log({ taskId: task.id }, 'edit_refused', { fields: refused });
    tellOfTask(decision, [decision.actor.userId], 'edit_refused', task, { fields: refused });
  }
  return Object.fromEntries(rest);
};

export const updateTask = ({ id, status, ifUnchanged, ...patch }, decision) => {
  const task = findLiveTask(id, decision);
  if (ifUnchanged) requireUnchanged(task, decision);
  if (status !== undefined && !Object.keys(patch).length) {
    throw invalidField('status', 'An edit cannot change the status. Use POST /tasks/:id/status, or task.status.');
  }
  decision.dateNoEarlierThan(task.createdAt);
  const subject = { taskId: id };
  const allowed = task.status === 'completed' ? withoutFixedFields(task, patch, decision) : patch;
  const fields = mergeEdit(task, allowed, subject, decision);
  const changed = (field) => field in fields && fields[field] !== task[field];

  if (changed('locationId')) decision.find('locations', fields.locationId);
  if (changed('templateId') && fields.templateId) decision.find('templates', fields.templateId);
  if (changed('assigneeId')) {
    requireAssignable(fields.assigneeId, decision);
    // It ends whatever was under way, so the timeline has it after that.
    decision.dateNoEarlierThan(task.updatedAt);
    Object.assign(fields, assignment(fields.assigneeId, decision), { status: 'pending', startedAt: null });
  }
  // A place in one person's day means nothing in another's, or on another day.
  if (changed('plannedOn') || changed('assigneeId')) fields.plannedOrder ??= null;
  if (changed('urgent')) fields.openedAt = null;

  for (const field of Object.keys(OWN_ENTRIES).filter(changed)) {
    decision.log(subject, OWN_ENTRIES[field], { from: task[field], to: fields[field] });
  }
  const edited = LISTED_AS_EDITED.filter(changed);
  if (edited.length) decision.log(subject, 'edited', { fields: edited });
  return decision.update('tasks', task, fields);
};
