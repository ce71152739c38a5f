import { constants } from 'node:zlib';
import { Refusal } from '@field-service/rules';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { answerFailure } from './middleware/errors.middleware.js';
import api from './routes/api.routes.js';
import { basemapRoutes } from './routes/basemap.routes.js';
import { browserAppRoutes } from './routes/browser-app.routes.js';

// With the usual levels and chunks, compressing a page of records would take longer than reading it.
const chunkSize = 128 * 1024;
const QUICK_COMPRESSION = {
  level: 2,
  chunkSize,
  brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export const createApp = ({
  signingKey,
  passwordCost,
  photoQuotaBytes,
  proxyHops,
  webDir,
  appLinks,
  mapTiles,
  crashReportOrigin,
}) => {
  const app = express().set('etag', false).set('trust proxy', proxyHops);
  Object.assign(app.locals, { signingKey, passwordCost, photoQuotaBytes });
  const directives = {
    // HTTPS is the reverse proxy's job, and a trial on a local network has none.
    upgradeInsecureRequests: null,
    // An installed app keeps this policy with its page, so it cannot name the tile address that an admin enters later.
    imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
    connectSrc: ["'self'", 'data:', 'blob:', ...(crashReportOrigin ? [crashReportOrigin] : [])],
  };
  // Tile services ask which site is calling. They are never told a path, which may hold an invite's code.
  const referrerPolicy = { policy: 'strict-origin' };
  app.use(helmet({ contentSecurityPolicy: { directives }, referrerPolicy }), compression(QUICK_COMPRESSION));
  app.use('/api', (req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.use('/api', api, () => {
    throw new Refusal('not_found', { what: 'address' });
  });
  app.use('/basemap', basemapRoutes(mapTiles));
  app.use(browserAppRoutes(webDir, appLinks));
  app.use(answerFailure);
  return app;
};
