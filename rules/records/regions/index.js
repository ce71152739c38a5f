import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { REGION_FIELDS } from './fields.js';
import { regionOperations } from './operations.js';

export * from './fields.js';
export { nextRegionColour, REGION_COLOURS, regionClash } from './operations.js';

export const regions = new Kind({
  name: 'regions',
  noun: 'region',
  fields: REGION_FIELDS,
  visibility: ALL_MEMBERS,
  underLimit: { isSeen: ({ id }, member) => member.regionIds.includes(id) },
  ageing: NEVER,
  isFew: true,
  operations: regionOperations,
  reads: { list: true },
});
