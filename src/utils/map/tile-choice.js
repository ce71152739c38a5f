import { tilesAround } from '@field-service/rules';
import { isWithin } from './map-bounds';

/** Further out than this zoom of its tiles, a map file shows no more than the bundled map does. */
export const WIDEST_STREET_ZOOM = 8;
export const MOST_TILES_AHEAD = 1500;
// A tile is drawn 512 points wide, so this fills a phone's screen round the site at every zoom.
const REACH_TILES = 0.6;

/** The tiles of a map file that show these sites at each zoom. Earlier sites come first, up to a limit. */
export const tilesRoundSites = (sites, { bounds, maxZoom }) => {
  const squares = new Map();
  for (const site of sites) {
    if (squares.size >= MOST_TILES_AHEAD) break;
    if (!isWithin(bounds, site)) continue;
    for (let zoom = maxZoom; zoom >= WIDEST_STREET_ZOOM; zoom -= 1) {
      for (const square of tilesAround(site, zoom, REACH_TILES)) squares.set(`${zoom} ${square.x} ${square.y}`, square);
    }
  }
  return [...squares.values()].slice(0, MOST_TILES_AHEAD);
};

/** Of `[key, {bytes, usedAt}]` entries, the keys that must go for those most lately used to fit in `mostBytes`. */
export const leastUsedBeyond = (entries, mostBytes) => {
  let total = 0;
  return [...entries]
    .sort(([, a], [, b]) => b.usedAt - a.usedAt)
    .filter(([, { bytes }]) => (total += bytes) > mostBytes)
    .map(([key]) => key);
};
