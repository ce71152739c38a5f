const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export const KM_PER_MILE = 1.609344;

/** Great-circle (haversine) distance between two `{lat, lng}` points. */
export const distanceKm = (a, b) => {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
};

export const distanceM = (a, b) => Math.round(distanceKm(a, b) * 1000);

/** The sum of the straight legs through the points, in order. */
export const pathKm = (points) =>
  points.reduce((total, point, index) => (index ? total + distanceKm(points[index - 1], point) : 0), 0);
