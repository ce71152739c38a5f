import { thoseWho } from '../../access/audiences.js';
import { Kind } from '../../engine/kind.js';
import { VISIT_FIELDS } from './fields.js';
import { visitOperations } from './operations.js';

export * from '../answers/index.js';
export * from '../defects/index.js';
export * from '../photos/index.js';
export * from '../templates/index.js';
export * from './fields.js';

export const visits = new Kind({
  name: 'visits',
  noun: 'visit',
  fields: VISIT_FIELDS,
  visibility: thoseWho('visit.see'),
  ageing: { from: 'at', keepLatestPer: 'locationId' },
  indexes: [['locationId', 'at', 'userId']],
  operations: visitOperations,
  reads: { list: true },
});
