// The browser's store of street tiles. Sizes and times lie apart from the tiles, so that trimming reads no tile.
import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import { leastUsedBeyond } from '../../utils/map/tile-choice';

const MOST_BYTES = 100 * 1024 * 1024;
// What an entry costs besides its tile, so that empty tiles are bounded too.
const ENTRY_BYTES = 4096;
const TRIM_PAUSE_MS = 2000;

const tiles = createStore('street-tiles', 'tiles');
const uses = createStore('street-tile-uses', 'uses');
let trimming = null;

// A full or forbidden store only means that streets need a connection.
const ignore = () => {};

const trim = async () => {
  trimming = null;
  const keys = leastUsedBeyond(await entries(uses), MOST_BYTES);
  await delMany(keys, tiles);
  await delMany(keys, uses);
};

const noteUse = (key, tile) => set(key, { bytes: tile.byteLength + ENTRY_BYTES, usedAt: Date.now() }, uses);

export const readKeptTile = async (key) => {
  const tile = await get(key, tiles).catch(ignore);
  if (tile) noteUse(key, tile).catch(ignore);
  return tile;
};

export const keepTile = (key, tile) => {
  trimming ??= setTimeout(() => trim().catch(ignore), TRIM_PAUSE_MS);
  return noteUse(key, tile)
    .then(() => set(key, tile, tiles))
    .catch(ignore);
};

export const forgetTiles = () => Promise.all([clear(tiles), clear(uses)]).catch(ignore);
