import { reportFailure, withdrawFailure } from '../defects/failed-checks.js';
import { requireEvidenceFor } from '../tasks/overtaken.js';
import { alreadyCompleted } from '../tasks/refusals.js';
import { answerSchema } from './fields.js';
import { beginCheck } from './seen-checks.js';
import { answerText, failsCheck, readAnswer } from './values.js';

/** A finished task's checklist still takes what was done before the completion and has arrived after it. */
export const requireUnfinished = (task, decision) => {
  if (task.status === 'completed' && decision.at >= task.completedAt) throw alreadyCompleted(task, decision);
};

const answerTo = (task, check, { records }) =>
  records.where('answers', 'taskId', task.id).find(({ checkId }) => checkId === check.id);

const describe = (task, check, { value, remark, severity }, { actor, at, now }) => ({
  taskId: task.id,
  locationId: task.locationId,
  templateId: check.checklist.templateId,
  checkId: check.id,
  place: check.place,
  label: check.label,
  kind: check.kind,
  unit: check.unit,
  value,
  failed: value !== null && failsCheck(check, value),
  remark,
  severity,
  answeredBy: actor.userId,
  answeredAt: at,
  receivedAt: now,
  deleted: value === null,
});

/** Stores a task's one answer to a check of `beginCheck`, or with a null value clears it. */
export const storeAnswer = (task, check, { id, ...given }, decision) => {
  const earlier = answerTo(task, check, decision);
  const values = describe(task, check, given, decision);
  const isCorrected = earlier?.failed && !values.failed;
  const answer = earlier
    ? decision.update('answers', earlier, { ...values, ...(isCorrected && { remark: '', severity: null }) })
    : decision.create('answers', { id, ...values });
  if (isCorrected) withdrawFailure(earlier, decision);
  if (answer.failed) reportFailure({ answer, check, defectId: id, wasReported: earlier?.failed }, decision);
  return answer;
};

// Two people answered one check, and the later answer arrived first. A failure must reach the desk all the same.
const keepInHistory = (lost, standing, check, decision) => {
  if (lost.value === null || lost.value === standing.value) return;
  decision.log({ taskId: lost.taskId }, 'answer_replaced', { field: check.label, lost: answerText(lost) });
  if (lost.failed && !standing.failed) reportFailure({ answer: lost, check, defectId: lost.id }, decision);
};

const setAnswer = ({ taskId, checkId, checklistId, ...sent }, decision) => {
  const task = decision.findEver('tasks', taskId);
  requireEvidenceFor(task, decision);
  requireUnfinished(task, decision);
  const check = beginCheck(task, { checkId, checklistId }, decision);
  const given = {
    ...sent,
    value: sent.value === null && check.kind !== 'photo' ? null : readAnswer(check, sent.value),
  };

  const standing = answerTo(task, check, decision);
  const isLater = standing?.answeredAt > decision.at && standing.answeredAt <= decision.now;
  if (!isLater || standing.deleted || standing.answeredBy === decision.actor.userId) {
    return storeAnswer(task, check, given, decision);
  }
  keepInHistory({ id: given.id, ...describe(task, check, given, decision) }, standing, check, decision);
  return standing;
};

export const answerOperations = {
  'answer.set': {
    needs: 'task.work',
    schema: answerSchema,
    run: setAnswer,
    route: 'PUT /tasks/:taskId/answers/:checkId',
  },
};
