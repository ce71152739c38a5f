import { Router } from 'express';
import { whileAvailable } from '../middleware/errors.middleware.js';
import accounts from './accounts.routes.js';
import imports from './imports.routes.js';
import positions from './positions.routes.js';
import geocode from './geocode.routes.js';
import records from './records.routes.js';
import reports from './reports.routes.js';
import workspaces from './workspaces.routes.js';

export default Router()
  .use(whileAvailable)
  .get('/health', (req, res) => res.json({ status: 'ok' }))
  .use(records, workspaces, imports, positions, reports, accounts, geocode);
