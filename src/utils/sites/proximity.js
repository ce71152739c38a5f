import { counted, distanceM, HOUR_MS, MINUTE_MS } from '@field-service/rules';

/** iOS keeps no more geofences than this. */
export const MAX_FENCES = 20;

/** A vaguer fix, such as the phone's "approximate location", cannot show that someone is at a site. */
export const COARSE_M = 500;

const COOLDOWN_MS = 2 * HOUR_MS;
// A stay outlasts a short step outside, as when GPS drifts over the fence. One whose end was missed lapses.
const AWAY_MS = 10 * MINUTE_MS;
const LONGEST_STAY_MS = 12 * HOUR_MS;

/** Phones do not notice a smaller fence reliably. */
export const fenceRadiusOf = (site) => Math.max(site.radiusM, 100);

/** The sites of these tasks, each with how many of them it has. */
export const sitesOf = (tasks, records) => {
  const counts = new Map();
  tasks.forEach(({ locationId }) => counts.set(locationId, (counts.get(locationId) ?? 0) + 1));
  return Array.from(counts.keys(), (id) => records.get('locations', id))
    .filter((site) => site && !site.deleted)
    .map(({ id, name, lat, lng, radiusM }) => ({ id, name, lat, lng, radiusM, open: counts.get(id) }));
};

export const nearestSites = (sites, point, count) =>
  sites.length <= count || !point
    ? sites.slice(0, count)
    : sites
        .map((site) => ({ site, away: distanceM(point, site) }))
        .sort((a, b) => a.away - b.away)
        .slice(0, count)
        .map(({ site }) => site);

/** The sites that a point is inside, and a test for those that it is clearly outside. */
export const sightingAt = (point, sites) => ({
  inside: point.accuracyM > COARSE_M ? [] : sites.filter((site) => distanceM(point, site) <= site.radiusM),
  isOutside: (site) => distanceM(point, site) > fenceRadiusOf(site) + point.accuracyM,
});

/**
 * Brings the `stays`, by site id, up to date with a sighting. `arrivals` are the sites to alert about: those where a
 * stay has just begun, two hours or more after their last alert.
 */
export const trackStays = (before, { inside, isOutside }, now) => {
  const stays = {};
  for (const [id, stay] of Object.entries(before)) {
    const endsAt = isOutside({ id, ...stay }) ? Math.min(stay.endsAt, now + AWAY_MS) : stay.endsAt;
    if (now < endsAt || now < stay.alertedAt + COOLDOWN_MS) stays[id] = { ...stay, endsAt };
  }
  const arrivals = inside.filter(({ id }) => !stays[id]);
  for (const { id, lat, lng, radiusM } of inside) {
    stays[id] = { lat, lng, radiusM, alertedAt: stays[id]?.alertedAt ?? now, endsAt: now + LONGEST_STAY_MS };
  }
  return { stays, arrivals };
};

export const proximityNotice = ({ id, name, open }) => ({
  id: `near:${id}`,
  title: `Near ${name}: ${counted(open, 'open task')}`,
  data: { locationId: id },
});
