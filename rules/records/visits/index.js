import { thoseWho } from '../../access/audiences.js';
import { Kind } from '../../engine/kind.js';
import { VISIT_FIELDS } from './fields.js';
import { visitOperations } from './operations.js';

export * from './fields.js';
export * from './presence.js';

export const visits = new Kind({
  name: 'visits',
  noun: 'visit',
  fields: VISIT_FIELDS,
  visibility: thoseWho('visit.see'),
  // A "No access" is no visit to count as the last, so the one before it is kept too.
  ageing: { from: 'at', keepLatestPer: 'locationId', lookPast: { outcome: 'no_access' } },
  lookups: ['taskId'],
  indexes: [['locationId', 'at', 'userId']],
  operations: visitOperations,
  reads: { list: true },
});
