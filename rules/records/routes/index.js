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
  // A route's name, start and length tell of all its stops.
  underLimit: {
    siteIdFields: ['stopIds', 'startLocationId'],
    isSeen: ({ createdBy, startLocationId, stopIds }, member, isInScope) =>
      createdBy === member.userId || [startLocationId, ...stopIds].filter(Boolean).every(isInScope),
  },
  ageing: NEVER,
  operations: routeOperations,
  reads: { list: true },
});
