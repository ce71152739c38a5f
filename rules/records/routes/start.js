import { pathKm } from '../../geo/distance.js';

/** A route's start and length, when it runs from `start` through the `stops`. */
export const measuredFrom = (start, stops) => ({
  startLat: start.lat,
  startLng: start.lng,
  totalKm: pathKm([start, ...stops]),
});

/** A start that is no site is where the saver stood, which may be their home. The route's length would betray it too. */
export const seesStart = (member, route) => Boolean(route.startLocationId) || route.createdBy === member.userId;
