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

const YARDS_PER_MILE = 1760;

const inMiles = (miles) =>
  miles < 0.5 ? `${Math.round(miles * YARDS_PER_MILE)} yd` : `${miles.toFixed(miles < 100 ? 1 : 0)} mi`;

const inKilometres = (metres) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`;

/** Metres in a workspace's `unit`, 'km' or 'mi'. */
export const formatDistance = (metres, unit) =>
  unit === 'mi' ? inMiles(metres / 1000 / KM_PER_MILE) : inKilometres(metres);
