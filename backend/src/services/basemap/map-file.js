import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { tileAt } from '@field-service/rules';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { Compression, PMTiles, SharedPromiseCache, TileType } from 'pmtiles';

const BASEMAP_VERSION = 4;
// The header and the root directory, which differ between any two maps.
const HEAD_BYTES = 16_384;
// In a map of the whole world, each of the file's directories takes megabytes.
const DIRECTORIES_KEPT = 16;
const SAMPLED_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];
const OSM_CREDIT = '© OpenStreetMap contributors';

class UnusableMap extends Error {}

const sourceOf = (path, file) => ({
  getKey: () => path,
  getBytes: async (position, length) => {
    const bytes = new Uint8Array(length);
    await file.read(bytes, 0, length, position);
    return { data: bytes.buffer };
  },
});

// The file's credit is HTML, and ours is shown as text.
const creditOf = ({ attribution }) => {
  const text = String(attribution ?? '').replace(/<[^>]*>/g, '');
  const credit = text.replaceAll('&copy;', '©').replaceAll('&amp;', '&').trim();
  return !credit || credit === '© OpenStreetMap' ? OSM_CREDIT : credit;
};

const readMapFile = async (path, file) => {
  const source = sourceOf(path, file);
  const head = Buffer.from((await source.getBytes(0, HEAD_BYTES)).data);
  if (head.toString('latin1', 0, 7) !== 'PMTiles') throw new UnusableMap('is not a PMTiles file');

  const archive = new PMTiles(source, new SharedPromiseCache(DIRECTORIES_KEPT));
  const header = await archive.getHeader();
  if ((await file.stat()).size < header.tileDataOffset + header.tileDataLength) {
    throw new UnusableMap('is cut short, so copy or download it again');
  }
  if (header.tileType !== TileType.Mvt) throw new UnusableMap('is not a Protomaps base map of vector tiles');
  const metadata = await archive.getMetadata();
  // Before version 4, a road's kind had another name, and no road would be drawn.
  if (!metadata.vector_layers?.some(({ id, fields }) => id === 'roads' && fields?.kind)) {
    throw new UnusableMap(`is not a version ${BASEMAP_VERSION} Protomaps base map`);
  }

  const isGzipped = header.tileCompression === Compression.Gzip;
  // Tiles are sent as they are stored, so this reader leaves them compressed.
  const stored = new PMTiles(source, archive.cache, async (bytes) => bytes);
  const storedTile = async ({ zoom, x, y }) => {
    const tile = await stored.getZxy(zoom, x, y);
    return tile && Buffer.from(tile.data);
  };
  const unpack = async (bytes) => (isGzipped ? promisify(gunzip)(bytes) : bytes);
  const layersOf = async (square) => {
    const bytes = await storedTile(square);
    return bytes ? new VectorTile(new PbfReader(await unpack(bytes))).layers : {};
  };

  const { minLon: west, maxLon: east, minLat: south, maxLat: north, minZoom, maxZoom } = header;
  // Reading every tile could take hours, so these stand for the rest: the middle one of each zoom, and a grid of the
  // deepest, which fill most of the file.
  const placeAt = (across, up) => ({ lat: south + (north - south) * up, lng: west + (east - west) * across });
  for (let zoom = minZoom; zoom < maxZoom; zoom += 1) await layersOf(tileAt(placeAt(0.5, 0.5), zoom));
  for (const across of SAMPLED_SHARES) {
    for (const up of SAMPLED_SHARES) await layersOf(tileAt(placeAt(across, up), maxZoom));
  }

  const edition = createHash('sha256').update(head).digest('hex').slice(0, 12);
  const description = { edition, bounds: { west, east, south, north }, maxZoom, credit: creditOf(metadata) };
  return { description, isGzipped, storedTile, unpack, layersOf, close: () => file.close() };
};

const faultOf = (error) => {
  if (error instanceof UnusableMap) return error.message;
  if (error.code === 'ENOENT') return 'does not exist';
  if (error.code === 'EISDIR') return 'is a folder, not a PMTiles file';
  return error.syscall ? 'cannot be read by this user' : 'is damaged, so copy or download it again';
};

/**
 * Opens a PMTiles base map, of which only the parts asked for are ever read. `storedTile(square)` gives a tile's bytes
 * as they are stored, `unpack` makes them plain, and `layersOf(square)` gives its features. A file that cannot serve
 * is refused in one sentence.
 */
export const openMapFile = async (path) => {
  let file;
  try {
    file = await open(path);
    return await readMapFile(path, file);
  } catch (cause) {
    await file?.close();
    throw new Error(`MAP_FILE names ${path}, which ${faultOf(cause)}.`, { cause });
  }
};
