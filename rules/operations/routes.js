import { pathKm } from '../distance.js';
import { authorise } from '../permissions.js';
import { bodyOf } from '../schemas/fields.js';
import { routeSchema } from '../schemas/records.js';

export const routeOperations = {
  'route.create': {
    kind: 'routes',
    needs: 'route.save',
    schema: routeSchema,
    run: ({ id, name, startLat, startLng, stopIds }, decision) => {
      // Asking for every stop before judging any lets the server load them together.
      stopIds.forEach((stopId) => decision.records.get('locations', stopId));
      const stops = stopIds.map((stopId) => decision.findEver('locations', stopId)).filter((stop) => !stop.deleted);
      return decision.create('routes', id, {
        name,
        startLat,
        startLng,
        stopIds,
        totalKm: pathKm([{ lat: startLat, lng: startLng }, ...stops]),
        createdBy: decision.actor.userId,
        updatedAt: decision.at,
        deleted: false,
      });
    },
  },

  'route.delete': {
    kind: 'routes',
    needs: 'route.delete',
    schema: bodyOf({}),
    run: ({ id }, decision) => {
      const route = decision.find('routes', id);
      authorise(decision.actor, 'route.delete', route);
      return decision.update('routes', route, { deleted: true });
    },
  },
};
