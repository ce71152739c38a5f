import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { ROUTE_FIELDS } from './fields.js';
import { routeOperations } from './operations.js';

export * from './fields.js';

export const routes = new Kind({
  name: 'routes',
  noun: 'route',
  fields: ROUTE_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  operations: routeOperations,
  reads: { list: true },
});
