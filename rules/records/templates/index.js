import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { TEMPLATE_FIELDS } from './fields.js';
import { templateOperations } from './operations.js';

export * from './checklists.js';
export * from './checks.js';
export * from './fields.js';

export const templates = new Kind({
  name: 'templates',
  noun: 'template',
  fields: TEMPLATE_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  keptWhenDeleted: true,
  operations: templateOperations,
  reads: { list: true, one: true },
});
