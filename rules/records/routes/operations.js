import { pathKm } from '../../geo/distance.js';
import { authorise } from '../../access/permissions.js';
import { bodyOf } from '../../schemas/fields.js';
import { routeSchema } from './fields.js';

export const routeOperations = {
  'route.create': {
    needs: 'route.save',
    schema: routeSchema,
    run: (route, decision) => {
      const stops = route.stopIds.map((id) => decision.findEver('locations', id)).filter((stop) => !stop.deleted);
      const totalKm = pathKm([{ lat: route.startLat, lng: route.startLng }, ...stops]);
      return decision.create('routes', { ...route, totalKm, createdBy: decision.actor.userId });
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
