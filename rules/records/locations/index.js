import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { codeKeyOf, LOCATION_FIELDS } from './fields.js';
import { locationOperations } from './operations.js';

export { keyOfSiteField, siteFieldIdOf, sitePayloadOf, siteValueOf } from './edits.js';
export * from './fields.js';
export { codeClash } from './operations.js';

export const locations = new Kind({
  name: 'locations',
  noun: 'site',
  fields: LOCATION_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  keptWhenDeleted: true,
  keys: { codeKey: codeKeyOf },
  lookups: ['regionId', 'codeKey'],
  indexes: [['address']],
  operations: locationOperations,
  reads: { list: true, one: true },
});
