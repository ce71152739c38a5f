import { keepTile, readKeptTile } from './tile-store';

const SETTINGS_KEY = 'map-settings';
const SETTINGS_PATIENCE_MS = 3000;
const TILE_PATIENCE_MS = 30_000;

const download = async (path, patienceMs) => {
  const response = await fetch(`/basemap/${path}`, { signal: AbortSignal.timeout(patienceMs) });
  // The sign-in page of a Wi-Fi network must not be kept as a tile.
  const isPage = response.headers.get('Content-Type')?.startsWith('text/html');
  if (!response.ok || isPage) throw new Error('The server did not answer with the map.');
  return response;
};

/** The server's map settings. With a poor signal or none, those last read. */
export const readMapSettings = async () => {
  const last = localStorage.getItem(SETTINGS_KEY);
  try {
    const settings = await (await download('settings', last ? SETTINGS_PATIENCE_MS : TILE_PATIENCE_MS)).json();
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    return settings;
  } catch (error) {
    if (last) return JSON.parse(last);
    throw error;
  }
};

/** A tile of this edition of the map file, from the device if it is there. Outside the file, it has no bytes. */
export const readStreetTile = async (edition, { zoom, x, y }) => {
  const path = `streets/${zoom}/${x}/${y}.mvt?edition=${edition}`;
  const kept = await readKeptTile(path);
  if (kept) return kept;
  const tile = await (await download(path, TILE_PATIENCE_MS)).arrayBuffer();
  keepTile(path, tile);
  return tile;
};
