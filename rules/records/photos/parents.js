import { authorise, can } from '../../access/permissions.js';
import { Refusal } from '../../errors.js';
import { knownUntil } from '../answers/seen-checks.js';
import { defectOfCheck } from '../defects/failed-checks.js';
import { isOpenDefect } from '../defects/fields.js';
import { requireEvidenceFor } from '../tasks/overtaken.js';

/** For each field that can name a photo's parent, a function that refuses someone who may not add one to it. */
export const PARENT_GUARDS = {
  taskId: ({ taskId, noteId }, decision) => {
    requireEvidenceFor(decision.findEver('tasks', taskId), decision);
    if (noteId && decision.findEver('notes', noteId).taskId !== taskId)
      throw new Refusal('not_found', { what: 'note' });
  },
  visitId: ({ visitId }, decision) => {
    const visit = decision.findEver('visits', visitId);
    if (!can(decision.actor, 'visit.see', visit)) throw new Refusal('not_found', { what: 'visit' });
  },
  defectId: ({ defectId }, decision) => {
    const defect = decision.findEver('defects', defectId);
    const sawItOpen = isOpenDefect(defect) || defect.closedAt > knownUntil(decision);
    if (!sawItOpen && !can(decision.actor, 'defect.manage')) throw new Refusal('not_found', { what: 'defect' });
  },
  locationId: ({ locationId }, decision) => {
    // Finding the site comes first, since a limited editor has fewer rights outside their regions.
    decision.findEver('locations', locationId);
    authorise(decision.actor, 'location.edit');
  },
};

/** The open defect that the photo's check or visit reported, if any. */
export const defectShownBy = ({ taskId, checkId, visitId }, { records }) => {
  if (checkId) {
    const answer = records.where('answers', 'taskId', taskId).find((one) => one.checkId === checkId);
    return answer?.failed ? defectOfCheck(records, answer) : undefined;
  }
  const defect = visitId && records.get('defects', visitId);
  return defect?.visitId && isOpenDefect(defect) ? defect : undefined;
};
