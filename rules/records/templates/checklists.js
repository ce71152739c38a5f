import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';

/**
 * One edition of a template's checks. It never changes, so any number of tasks can keep it by its id. `publishedAt` is
 * when the server made it the template's latest, and null if a later edit had got there first.
 */
export const checklists = new Kind({
  name: 'checklists',
  noun: 'checklist',
  fields: { templateId: { refersTo: 'templates' }, checks: {}, publishedAt: {} },
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  lookups: ['templateId'],
  reads: { one: true },
});

/** A task's checklist: the one that it has kept since its first answer or its completion, else its template's latest. */
export const checklistOf = (records, task) => {
  const followsTemplate = task.templateId && task.status !== 'completed';
  const id = task.checklistId ?? (followsTemplate && records.get('templates', task.templateId)?.checklistId);
  return id ? records.get('checklists', id) : undefined;
};

/** The template's checklist as it stood at an instant, or its first if it had none yet. */
export const checklistAt = (records, templateId, instant) => {
  const template = records.get('templates', templateId);
  const latest = template && records.get('checklists', template.checklistId);
  if (!latest || latest.publishedAt <= instant) return latest;
  const oldestFirst = records
    .where('checklists', 'templateId', templateId)
    .filter(({ publishedAt }) => publishedAt)
    .sort((a, b) => Date.parse(a.publishedAt) - Date.parse(b.publishedAt));
  return oldestFirst.findLast(({ publishedAt }) => publishedAt <= instant) ?? oldestFirst[0];
};
