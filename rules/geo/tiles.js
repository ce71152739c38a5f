// The usual tiling of web maps: at each `zoom` the world is 2 ** zoom squares across, counted from its top left.

const RADIANS = Math.PI / 180;
const MAX_LAT = 85.05;
const EQUATOR_M = 40_075_017;

/** Where a point lies at this zoom, in tiles and fractions of one. */
export const tilePlaceOf = ({ lat, lng }, zoom) => {
  const up = Math.asinh(Math.tan(Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS)) / Math.PI;
  return { x: ((lng + 180) / 360) * 2 ** zoom, y: ((1 - up) / 2) * 2 ** zoom };
};

export const pointOfTilePlace = ({ x, y }, zoom) => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) / RADIANS,
  lng: (x / 2 ** zoom) * 360 - 180,
});

export const tileSideM = (lat, zoom) => (EQUATOR_M * Math.cos(lat * RADIANS)) / 2 ** zoom;

/** The tiles within `reach` tiles of a point each way, as `{zoom, x, y}`, nearest first. */
export const tilesAround = (point, zoom, reach) => {
  const across = 2 ** zoom;
  const at = tilePlaceOf(point, zoom);
  const found = [];
  for (let x = Math.floor(at.x - reach); x <= at.x + reach; x += 1) {
    for (let y = Math.max(0, Math.floor(at.y - reach)); y <= at.y + reach && y < across; y += 1) {
      found.push({ x, y, distance: Math.hypot(x + 0.5 - at.x, y + 0.5 - at.y) });
    }
  }
  return found.sort((a, b) => a.distance - b.distance).map(({ x, y }) => ({ zoom, x: (x + across) % across, y }));
};

export const tileAt = (point, zoom) => tilesAround(point, zoom, 0)[0];
