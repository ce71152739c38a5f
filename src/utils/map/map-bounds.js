// Bounds are `{west, east, south, north}` in degrees. East is always the greater, so it passes 180 across that meridian.

const RADIANS = Math.PI / 180;
const MAX_LAT = 85;
const METRES_PER_DEGREE = 111_195;
const SMALLEST_MARGIN = 0.00005;
const AROUND_ONE_SPOT_M = 500;
const MARGIN = 0.03;
// In points: the map's buttons, and half a marker.
export const CLEARANCE = { sides: 72, top: 64, bottom: 78 };

const WORLD = { west: -170, east: 170, south: -55, north: 72 };

/** The same meridian, as the first longitude at or east of `west`. */
export const eastOf = (west, lng) => lng - 360 * Math.floor((lng - west) / 360);

export const wrapLng = (lng) => eastOf(-180, lng);

/** The same meridian, as the longitude closest to `other`. */
export const nearestTo = (other, lng) => eastOf(other - 180, lng);

/** Distance north of the equator on a Mercator map, in the unit of one degree of longitude. */
export const mercatorY = (lat) => {
  const onMap = lat > MAX_LAT ? MAX_LAT : lat < -MAX_LAT ? -MAX_LAT : lat;
  return Math.log(Math.tan(Math.PI / 4 + (onMap * RADIANS) / 2)) / RADIANS;
};

export const latitudeOf = (y) => Math.atan(Math.sinh(y * RADIANS)) / RADIANS;

/** The narrowest bounds that show every point with a margin, going round the globe whichever way is shorter. */
export const fitBounds = (points) => {
  if (!points.length) return WORLD;
  const lngs = Float64Array.from(points, (point) => point.lng).sort();
  let [west, east] = [lngs[0], lngs[lngs.length - 1]];
  for (let index = 1; index < lngs.length; index += 1) {
    if (lngs[index - 1] + 360 - lngs[index] < east - west) [west, east] = [lngs[index], lngs[index - 1] + 360];
  }
  const south = points.reduce((least, point) => Math.min(least, point.lat), 90);
  const north = points.reduce((most, point) => Math.max(most, point.lat), -90);
  if (west === east && south === north) return boundsAround(points[0], AROUND_ONE_SPOT_M);
  const across = Math.min(Math.max((east - west) * MARGIN, SMALLEST_MARGIN), (360 - (east - west)) / 2);
  const up = Math.max((north - south) * MARGIN, SMALLEST_MARGIN);
  return {
    west: west - across,
    east: east + across,
    south: Math.max(-90, south - up),
    north: Math.min(90, north + up),
  };
};

export const boundsAround = ({ lat, lng }, metres) => {
  const up = metres / METRES_PER_DEGREE;
  const across = Math.min(90, up / Math.cos(lat * RADIANS));
  return { west: lng - across, east: lng + across, south: Math.max(-90, lat - up), north: Math.min(90, lat + up) };
};

/** Wider bounds, so that on a map of this size nothing within the given ones lies under a button. */
export const clearOfControls = ({ west, east, south, north }, { width, height, coveredTop = 0 }) => {
  const above = CLEARANCE.top + coveredTop;
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const roomAcross = Math.max(width - 2 * CLEARANCE.sides, width / 2);
  const roomUp = Math.max(height - above - CLEARANCE.bottom, height / 2);
  const degreesPerPoint = Math.max((east - west) / roomAcross, (top - bottom) / roomUp);
  const across = Math.min(CLEARANCE.sides * degreesPerPoint, (360 - (east - west)) / 2);
  return {
    west: west - across,
    east: east + across,
    south: latitudeOf(bottom - CLEARANCE.bottom * degreesPerPoint),
    north: latitudeOf(top + above * degreesPerPoint),
  };
};

export const isWithin = ({ west, east, south, north }, { lat, lng }) =>
  lat >= south && lat <= north && eastOf(west, lng) <= east;

/** The middle of a viewport, and its `zoom` as web maps count it. */
export const middleOf = ({ west, east, bottom, top, scale }) => ({
  lat: latitudeOf((bottom + top) / 2),
  lng: wrapLng((west + east) / 2),
  zoom: Math.log2((scale * 360) / 256),
});

export const regionOf = ({ west, east, south, north }) => ({
  latitude: (south + north) / 2,
  longitude: wrapLng((west + east) / 2),
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

/** Android reports a negative `longitudeDelta` across the 180° meridian. */
export const boundsOfRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => {
  const across = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  const up = latitudeDelta / 2;
  return { west: longitude - across, east: longitude + across, south: latitude - up, north: latitude + up };
};

export const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: wrapLng(lng) });

export const pointOf = ({ latitude, longitude }) => ({
  lat: Number(latitude.toFixed(6)),
  lng: Number(wrapLng(longitude).toFixed(6)),
});
