import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { SITE_FIELD_FIELDS } from './fields.js';
import { siteFieldOperations } from './operations.js';

export * from './fields.js';
export { siteFieldClash } from './operations.js';
export { fieldValueFault } from './values.js';

/** The organisation's own columns, such as voltage or hazards. Each site holds its values in `fields`. */
export const siteFields = new Kind({
  name: 'siteFields',
  noun: 'site field',
  path: '/site-fields',
  fields: SITE_FIELD_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  keptWhenDeleted: true,
  isFew: true,
  operations: siteFieldOperations,
  reads: { list: true },
});
