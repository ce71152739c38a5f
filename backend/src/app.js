import { Refusal } from '@field-service/rules';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { answerFailure } from './middleware/errors.middleware.js';
import api from './routes/api.routes.js';
import { basemapRoutes } from './routes/basemap.routes.js';

export const createApp = ({ signingKey, passwordCost, proxyHops, webDir, mapTiles, crashReportOrigin }) => {
  const app = express().set('etag', false).set('trust proxy', proxyHops);
  Object.assign(app.locals, { signingKey, passwordCost });
  const directives = {
    // HTTPS is the reverse proxy's job, and a trial on a local network has none.
    upgradeInsecureRequests: null,
    imgSrc: ["'self'", 'data:', ...(mapTiles ? [mapTiles.source] : [])],
    connectSrc: ["'self'", ...(crashReportOrigin ? [crashReportOrigin] : [])],
  };
  app.use(helmet({ contentSecurityPolicy: { directives } }), compression({ level: 2 }));
  app.use('/api', (req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.use('/api', api, () => {
    throw new Refusal('not_found', { what: 'address' });
  });
  app.use('/basemap', basemapRoutes(mapTiles));
  app.use(express.static(webDir));
  // The browser app's screens have addresses of their own. A missing file, whose name has a dot, is still a 404.
  app.get(/^[^.]*$/, (req, res) => res.sendFile('index.html', { root: webDir }));
  app.use(answerFailure);
  return app;
};
