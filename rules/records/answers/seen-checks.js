import { Refusal } from '../../errors.js';
import { checklistAt, checklistOf } from '../templates/checklists.js';

/** The instant up to which the actor can have known of other people's changes. */
export const knownUntil = ({ seenAt, at }) => seenAt ?? at;

/** The checklist that a device says it showed, if the task can have had it. */
export const namedChecklist = (task, checklistId, { records }) => {
  const checklist = typeof checklistId === 'string' ? records.get('checklists', checklistId) : undefined;
  return checklist?.templateId === task.templateId || task.fieldEdits?.templateId ? checklist : undefined;
};

/** Finds a check as the actor saw it, with its `place` and its `checklist`, which the task keeps if it had none yet. */
export const beginCheck = (task, { checkId, checklistId }, decision) => {
  const { records } = decision;
  const follows = task.templateId && !task.checklistId;
  const candidates = [
    namedChecklist(task, checklistId, decision),
    follows && checklistAt(records, task.templateId, knownUntil(decision)),
    checklistOf(records, task),
  ];
  for (const checklist of candidates.filter(Boolean)) {
    const place = checklist.checks.findIndex(({ id }) => id === checkId);
    if (place < 0) continue;
    if (!task.checklistId) decision.update('tasks', task, { checklistId: checklist.id });
    return { ...checklist.checks[place], place, checklist };
  }
  throw new Refusal('not_found', { what: 'check' });
};
