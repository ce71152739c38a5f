import { mergeEdit } from '../../engine/merge.js';
import { declareRefusals, Refusal } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { bodyOf, requiredText } from '../../schemas/fields.js';
import { actorNameOf } from '../history/authors.js';
import { defectSchema, isOpenDefect } from './fields.js';

declareRefusals({ defect_closed: [409, ({ name }) => `${name} has already closed this defect.`] });

export const requireOpenDefect = (defect, decision) => {
  if (isOpenDefect(defect)) return;
  throw new Refusal('defect_closed', { name: actorNameOf(decision.records, defect.closedBy) ?? 'Someone' });
};

/** A defect is field evidence, so it is kept even if its site has since been deleted. */
export const openDefect = (values, decision) => {
  decision.findEver('locations', values.locationId);
  return decision.create('defects', { ...values, createdBy: decision.actor.userId, createdAt: decision.at });
};

export const closeDefect = (defect, reason, decision) => {
  decision.log({ defectId: defect.id }, reason ? 'closed' : 'fixed', { to: reason });
  const closedAt = decision.at > defect.createdAt ? decision.at : defect.createdAt;
  const closing = { status: 'closed', closedAt, closedBy: decision.actor.userId, closeReason: reason };
  return decision.update('defects', defect, closing);
};

const editDefect = ({ id, ...patch }, decision) => {
  const defect = decision.find('defects', id);
  const subject = { defectId: id };
  const fields = mergeEdit(defect, patch, subject, decision);
  for (const [field, action] of Object.entries({ text: 'reworded', severity: 'regraded' })) {
    const [from, to = from] = [defect[field], fields[field]];
    if (to !== from) decision.log(subject, action, { from, to });
  }
  return decision.update('defects', defect, { ...fields, actedOn: true });
};

export const defectOperations = {
  'defect.create': { needs: 'defect.report', schema: defectSchema, run: openDefect },
  'defect.update': {
    needs: 'defect.manage',
    schema: defectSchema.omit({ locationId: true }).partial(),
    run: editDefect,
  },
  'defect.close': {
    needs: 'defect.manage',
    schema: bodyOf({ reason: requiredText('Reason', LIMITS.note) }),
    run: ({ id, reason }, decision) => {
      const defect = decision.find('defects', id);
      requireOpenDefect(defect, decision);
      return closeDefect(defect, reason, decision);
    },
  },
};
