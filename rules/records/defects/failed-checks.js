import { answerText, limitsText } from '../answers/values.js';
import { copyToDefect, photosOf } from '../photos/copies.js';
import { isOpenDefect, SEVERITIES } from './fields.js';
import { openDefect } from './operations.js';

/** The open defect that this check has at the answer's site, if any. */
export const defectOfCheck = (records, { locationId, templateId, checkId }) =>
  records
    .where('defects', 'locationId', locationId)
    .find((defect) => isOpenDefect(defect) && defect.templateId === templateId && defect.checkId === checkId);

const textOf = (answer, check) => {
  const finding = check.kind === 'number' ? `${answerText(answer)} (should be ${limitsText(check)})` : 'failed';
  return [`${check.label}: ${finding}`, answer.remark].filter(Boolean).join('. ');
};

const worseOf = (a, b) => (SEVERITIES.indexOf(b) > SEVERITIES.indexOf(a) ? b : a);

// The defect takes the id that the operation came with, so that it is the same on the device and on the server.
const openFor = (answer, text, offeredId, decision) => {
  const { locationId, templateId, checkId } = answer;
  const id = decision.records.get('defects', offeredId) ? decision.newId() : offeredId;
  const severity = answer.severity ?? undefined;
  return openDefect({ id, locationId, templateId, checkId, text, severity, answerIds: [answer.id] }, decision);
};

const addTo = (defect, answer, text, decision) => {
  const isKnown = defect.answerIds.includes(answer.id);
  if (isKnown && defect.answerIds.length === 1 && !defect.actedOn) {
    return decision.update('defects', defect, { text, severity: answer.severity ?? defect.severity });
  }
  decision.log({ defectId: defect.id }, isKnown ? 'described' : 'failed_again', { to: text });
  const answerIds = isKnown ? defect.answerIds : [...defect.answerIds, answer.id];
  return decision.update('defects', defect, { answerIds, severity: worseOf(defect.severity, answer.severity) });
};

/** Opens a defect for a failed answer, or adds to the open one. What `wasReported` and then closed stays closed. */
export const reportFailure = ({ answer, check, defectId, wasReported }, decision) => {
  const open = defectOfCheck(decision.records, answer);
  if (!open && wasReported) return;
  const text = textOf(answer, check);
  const defect = open ? addTo(open, answer, text, decision) : openFor(answer, text, defectId, decision);
  if (wasReported) return;
  for (const photo of photosOf(decision.records, 'taskId', answer.taskId)) {
    if (photo.checkId === check.id) copyToDefect(photo, defect, decision);
  }
};

/** Takes a corrected answer off its defect, which goes if nothing else supports it and nobody has acted on it. */
export const withdrawFailure = (answer, decision) => {
  const defect = defectOfCheck(decision.records, answer);
  if (!defect?.answerIds.includes(answer.id)) return;
  const answerIds = defect.answerIds.filter((id) => id !== answer.id);
  const stays = answerIds.length > 0 || defect.actedOn;
  if (stays) decision.log({ defectId: defect.id }, 'corrected');
  const withdrawal = { status: 'closed', closedAt: decision.at, closedBy: decision.actor.userId, deleted: true };
  decision.update('defects', defect, { answerIds, ...(!stays && withdrawal) });
};
