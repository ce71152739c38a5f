import { mergeEdit } from '../../engine/merge.js';
import { bodyOf, idField } from '../../schemas/fields.js';
import { templateSchema } from './fields.js';

const createTemplate = ({ checks = [], ...template }, decision) => {
  const { id } = template;
  const { actor, now } = decision;
  const created = decision.create('templates', { ...template, checks, checklistId: id, createdBy: actor.userId });
  decision.create('checklists', { id, templateId: id, checks, publishedAt: now });
  return created;
};

// A device names the new checklist itself, so that it can answer those checks before the server has heard of them.
const editSchema = templateSchema.extend({ checklistId: idField('Checklist') }).partial();

const updateTemplate = ({ id, checks, checklistId: offeredId, ...patch }, decision) => {
  const template = decision.find('templates', id);
  const checksChange = checks && (offeredId || JSON.stringify(checks) !== JSON.stringify(template.checks));
  if (!checksChange) {
    return decision.update('templates', template, mergeEdit(template, patch, { templateId: id }, decision));
  }
  const checklistId = offeredId ?? decision.newId();
  const fields = mergeEdit(template, { ...patch, checklistId }, { templateId: id }, decision);
  const stands = fields.checklistId === checklistId;
  decision.create('checklists', { id: checklistId, templateId: id, checks, publishedAt: stands ? decision.now : null });
  return decision.update('templates', template, { ...fields, ...(stands && { checks }) });
};

// A whole record may be sent back with its changes, and then names a checklist that exists.
const withoutUsedId = ({ checklistId, ...edit }, { records }) =>
  checklistId && !records.get('checklists', checklistId) ? { ...edit, checklistId } : edit;

export const templateOperations = {
  'template.create': { needs: 'template.manage', schema: templateSchema, run: createTemplate },
  'template.update': {
    needs: 'template.manage',
    schema: editSchema,
    run: (edit, decision) => updateTemplate(withoutUsedId(edit, decision), decision),
  },
  'template.delete': {
    needs: 'template.manage',
    schema: bodyOf({}),
    run: ({ id }, decision) => decision.update('templates', decision.find('templates', id), { deleted: true }),
  },
};
