import { Router } from 'express';
import { readCountries, readStreets, readTowns, settingsWith } from '../controllers/basemap.controller.js';

/** What the browser's map is drawn over. It is public data, so like the app's own files it needs no session. */
export const basemapRoutes = (tiles) =>
  Router()
    .get('/settings', settingsWith(tiles))
    .get('/countries', readCountries)
    .get('/towns/:zoom/:x/:y', readTowns)
    .get('/streets/:zoom/:x/:y.mvt', readStreets);
