import { authorise } from '../../access/permissions.js';
import { bodyOf } from '../../schemas/fields.js';
import { routeSchema } from './fields.js';
import { measuredFrom } from './start.js';

export const routeOperations = {
  'route.create': {
    needs: 'route.save',
    schema: routeSchema,
    run: (route, decision) => {
      const findSite = (id) => decision.findEver('locations', id);
      const sites = route.stopIds.map(findSite);
      const stops = sites.filter((site) => !site.deleted);
      const start = route.startLocationId
        ? findSite(route.startLocationId)
        : { lat: route.startLat, lng: route.startLng };
      return decision.create('routes', {
        ...route,
        ...measuredFrom(start, stops),
        fromFirstStop: measuredFrom(stops[0] ?? sites[0], stops),
        createdBy: decision.actor.userId,
      });
    },
  },

  'route.delete': {
    needs: 'route.delete',
    schema: bodyOf({}),
    run: ({ id }, decision) => {
      const route = decision.find('routes', id);
      authorise(decision.actor, 'route.delete', route);
      return decision.update('routes', route, { deleted: true });
    },
  },
};
