import { ALL_MEMBERS } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { ROUTE_FIELDS } from './fields.js';
import { routeOperations } from './operations.js';

export * from './fields.js';
export { measuredFrom } from './start.js';

/** Whoever may not see a route's start gets the route as if it began at its first stop. */
class RouteKind extends Kind {
  viewOf(route, member) {
    return { ...route.fromFirstStop, ...super.viewOf(route, member) };
  }
}

export const routes = new RouteKind({
  name: 'routes',
  noun: 'route',
  fields: ROUTE_FIELDS,
  visibility: ALL_MEMBERS,
  ageing: NEVER,
  operations: routeOperations,
  reads: { list: true },
});
