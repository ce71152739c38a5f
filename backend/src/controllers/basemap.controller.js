import { Refusal } from '@field-service/rules';
import { COUNTRIES_FILE, townsIn } from '../services/basemap/basemap.js';

const DEEPEST_TOWN_ZOOM = 10;
const KEEP = { 'Cache-Control': 'public, max-age=2592000' };

const squareOf = (params, deepestZoom) => {
  const [zoom, x, y] = [params.zoom, params.x, params.y].map((text) => (/^\d+$/.test(text) ? Number(text) : NaN));
  if (!(zoom <= deepestZoom && x < 2 ** zoom && y < 2 ** zoom)) throw new Refusal('not_found', { what: 'map square' });
  return { zoom, x, y };
};

export const settingsWith = (tiles) => (req, res) =>
  res
    .set('Cache-Control', 'no-cache')
    .json({ tileUrl: tiles?.url, tileCredit: tiles?.credit, streets: req.app.locals.mapFile?.description });

export const readCountries = (req, res) => res.sendFile(COUNTRIES_FILE, { headers: KEEP, dotfiles: 'allow' });

export const readTowns = async (req, res) => {
  const towns = await townsIn(squareOf(req.params, DEEPEST_TOWN_ZOOM));
  res.set(KEEP).json(towns);
};

/** A tile of the map file, or 204 outside it. The app adds the file's edition to the address, so it may be kept. */
export const readStreets = async (req, res) => {
  const { mapFile } = req.app.locals;
  if (!mapFile) throw new Refusal('not_found', { what: 'map square' });
  const tile = await mapFile.storedTile(squareOf(req.params, mapFile.description.maxZoom));
  if (!tile) return res.set(KEEP).status(204).end();
  const sendsAsStored = mapFile.isGzipped && req.acceptsEncodings('gzip');
  const body = sendsAsStored ? tile : await mapFile.unpack(tile);
  if (sendsAsStored) res.set('Content-Encoding', 'gzip');
  return res.set(KEEP).vary('Accept-Encoding').type('application/vnd.mapbox-vector-tile').send(body);
};
