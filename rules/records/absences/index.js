import { thoseWho } from '../../access/audiences.js';
import { authorise } from '../../access/permissions.js';
import { EDIT_FIELDS, inputSchemaOf, Kind } from '../../engine/kind.js';
import { invalidField } from '../../errors.js';
import { bodyOf, dayField, idField } from '../../schemas/fields.js';

const fields = {
  userId: { input: idField('Member'), refersTo: 'members', filter: true },
  from: { input: dayField('The first day') },
  to: { input: dayField('The last day') },
  createdBy: {},
  ...EDIT_FIELDS,
};

export const absenceSchema = inputSchemaOf(fields);

const recordAbsence = (absence, decision) => {
  const member = decision.memberOf(absence.userId);
  if (!member || member.removedAt) throw invalidField('userId', 'That person is not a member of this workspace.');
  authorise(decision.actor, 'workday.manage', member);
  if (absence.to < absence.from) throw invalidField('to', 'An absence must not end before it starts.');
  return decision.create('absences', { ...absence, createdBy: decision.actor.userId });
};

const deleteAbsence = ({ id }, decision) => {
  const absence = decision.find('absences', id);
  authorise(decision.actor, 'workday.manage', decision.memberOf(absence.userId));
  return decision.update('absences', absence, { deleted: true });
};

export const absences = new Kind({
  name: 'absences',
  noun: 'absence',
  fields,
  visibility: thoseWho('workday.see'),
  ageing: { from: 'to' },
  operations: {
    'absence.create': { needs: 'workday.manage', schema: absenceSchema, run: recordAbsence },
    'absence.delete': { needs: 'workday.manage', schema: bodyOf({}), run: deleteAbsence },
  },
  reads: { list: true },
});
