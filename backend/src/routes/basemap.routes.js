import { Refusal } from '@field-service/rules';
import { Router } from 'express';
import { COUNTRIES_FILE, townsIn } from '../services/basemap/basemap.js';

const DEEPEST_ZOOM = 10;
const KEEP = { 'Cache-Control': 'public, max-age=2592000' };

const squareOf = (params) => {
  const [zoom, x, y] = [params.zoom, params.x, params.y].map((text) => (/^\d+$/.test(text) ? Number(text) : NaN));
  if (!(zoom <= DEEPEST_ZOOM && x < 2 ** zoom && y < 2 ** zoom)) throw new Refusal('not_found', { what: 'map square' });
  return { zoom, x, y };
};

/** What the browser's map is drawn over. It is public data, so like the app's own files it needs no session. */
export const basemapRoutes = (tiles) =>
  Router()
    .get('/settings', (req, res) =>
      res.set('Cache-Control', 'no-cache').json({ tileUrl: tiles?.url, tileCredit: tiles?.credit }),
    )
    .get('/countries', (req, res) => res.sendFile(COUNTRIES_FILE, { headers: KEEP, dotfiles: 'allow' }))
    .get('/towns/:zoom/:x/:y', async (req, res) => {
      const towns = await townsIn(squareOf(req.params));
      res.set(KEEP).json(towns);
    });
