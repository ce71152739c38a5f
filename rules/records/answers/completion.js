import { declareRefusals, Refusal } from '../../errors.js';
import { checklistAt } from '../templates/checklists.js';
import { knownUntil, namedChecklist } from './seen-checks.js';

const MOST_NAMED = 5;

const listed = (labels) => {
  const others = labels.length - MOST_NAMED;
  return labels.slice(0, MOST_NAMED).join('; ') + (others > 0 ? `; and ${others} more` : '');
};

declareRefusals({
  checklist_incomplete: [409, ({ missing }) => `Still to answer: ${listed(missing)}.`],
  checklist_begun: [409, 'This task’s checklist has been used, so its template and its site cannot change.'],
});

export const answersOf = (records, taskId) =>
  records.where('answers', 'taskId', taskId).filter(({ deleted }) => !deleted);

/** The required checks that have no answer. */
export const missingChecks = (checks, answers) => {
  const answered = new Set(answers.map(({ checkId }) => checkId));
  return checks.filter(({ id, required }) => required && !answered.has(id));
};

// A completion is held to the checks that its author saw, and not to any that the desk has added since.
const checklistToComplete = (task, decision) => {
  const { records, base } = decision;
  if (task.checklistId) return records.get('checklists', task.checklistId);
  const named = namedChecklist(task, base.checklistId, decision);
  if (named || !task.templateId || task.fieldEdits?.templateId?.at > knownUntil(decision)) return named;
  return checklistAt(records, task.templateId, knownUntil(decision));
};

const completeChecklist = (task, decision) => {
  const checklist = checklistToComplete(task, decision);
  if (!checklist) return;
  const missing = missingChecks(checklist.checks, answersOf(decision.records, task.id));
  if (missing.length) throw new Refusal('checklist_incomplete', { missing: missing.map(({ label }) => label) });
  if (!task.checklistId) decision.update('tasks', decision.findEver('tasks', task.id), { checklistId: checklist.id });
};

/** Watches tasks: a completion needs its required answers, and answers stay with their checks and their site. */
export const guardChecklist = (task, before, decision) => {
  if (!before) return;
  const isMoved = task.templateId !== before.templateId || task.locationId !== before.locationId;
  if (isMoved && before.checklistId) throw new Refusal('checklist_begun');
  if (task.status === 'completed' && before.status !== 'completed') completeChecklist(task, decision);
};
