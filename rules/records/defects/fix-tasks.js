import { declareRefusals, invalidField, Refusal } from '../../errors.js';
import { isOpenDefect } from './fields.js';
import { closeDefect, requireOpenDefect } from './operations.js';

declareRefusals({ defect_has_task: [409, 'This defect already has a task.'] });

const link = (defect, task, decision) => {
  decision.log({ defectId: defect.id }, 'task_created');
  decision.update('defects', defect, { fixTaskId: task.id, actedOn: true });
};

const unlink = (defect, action, decision) => {
  decision.log({ defectId: defect.id }, action);
  decision.update('defects', defect, { fixTaskId: null });
};

const reopen = (defect, decision) => {
  decision.log({ defectId: defect.id }, 'task_reopened');
  decision.update('defects', defect, { status: 'open', closedAt: null, closedBy: null });
};

// A task in which the same check failed again has not fixed it.
const finish = (defect, task, decision) => {
  const answers = decision.records.where('answers', 'taskId', task.id);
  if (answers.some(({ id }) => defect.answerIds.includes(id))) unlink(defect, 'not_fixed', decision);
  else closeDefect(defect, null, decision);
};

const follow = (defect, task, before, decision) => {
  const [wasDone, isDone] = [before, task].map(({ status }) => status === 'completed');
  const isItsTask = defect.fixTaskId === task.id;
  if (!isOpenDefect(defect)) {
    if (wasDone && !isDone && isItsTask && !defect.closeReason) reopen(defect, decision);
  } else if (isDone && !wasDone) finish({ ...defect, fixTaskId: task.id }, task, decision);
  else if (task.deleted && isItsTask) unlink(defect, 'task_removed', decision);
  else if (!task.deleted && !isDone && !defect.fixTaskId) link(defect, task, decision);
};

/** Watches tasks: one with a `defectId` is that defect's fix, and completing it closes the defect. */
export const followFixTask = (task, before, decision) => {
  if (before && (before.defectId ?? null) !== (task.defectId ?? null)) {
    throw invalidField('defectId', 'A task is linked to its defect when it is created.');
  }
  if (!task.defectId) return;
  // A viewer's device does not hold a closed defect.
  const defect = before ? decision.records.get('defects', task.defectId) : decision.find('defects', task.defectId);
  if (!defect) return;
  if (defect.locationId !== task.locationId) throw invalidField('locationId', 'The defect is at another site.');
  if (before) return follow(defect, task, before, decision);
  requireOpenDefect(defect, decision);
  if (defect.fixTaskId) throw new Refusal('defect_has_task');
  link(defect, task, decision);
};
