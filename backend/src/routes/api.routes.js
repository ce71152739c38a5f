import { readdirSync } from 'node:fs';
import { Router } from 'express';
import { whileAvailable } from '../middleware/errors.middleware.js';

const api = Router()
  .use(whileAvailable)
  .get('/health', (req, res) => res.json({ status: 'ok' }));

// The default export of each other file here is part of the API. Records come first, since most calls are for them.
const found = readdirSync(new URL('.', import.meta.url)).filter((file) => /^[\w-]+\.routes\.js$/.test(file));
const files = new Set(['records.routes.js', ...found]);
files.delete('api.routes.js');
for (const { default: router } of await Promise.all([...files].map((file) => import(`./${file}`)))) {
  if (router) api.use(router);
}

export default api;
