import { Router } from 'express';
import precompressed from 'express-static-gzip';

// The build puts a digest of a file's contents in its name, so such a file never changes.
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

const setHeaders = (res, path) =>
  res.setHeader('Cache-Control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');

/** The built browser app in `webDir`, and the `appLinks` files that let the native app open its invite links. */
export const browserAppRoutes = (webDir, appLinks = {}) => {
  const router = Router();
  for (const [name, file] of Object.entries(appLinks)) router.get(`/.well-known/${name}`, (req, res) => res.json(file));
  router.get(/\./, precompressed(webDir, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }));
  // The app's screens have addresses of their own. A missing file, whose name has a dot, is still a 404.
  return router.get(/^[^.]*$/, (req, res) =>
    res.sendFile('index.html', { root: webDir, headers: { 'Cache-Control': 'no-cache' } }),
  );
};
