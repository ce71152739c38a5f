import { Router } from 'express';
import { whileAvailable } from '../middleware/errors.middleware.js';
import accounts from './accounts.routes.js';
import imports from './imports.routes.js';
import positions from './positions.routes.js';
import geocode from './geocode.routes.js';
import records from './records.routes.js';
import reports from './reports.routes.js';
import workspaces from './workspaces.routes.js';

const api = Router().use(whileAvailable);
api.get('/health', (req, res) => res.json({ status: 'ok' }));
api.use(records);
// Ahead of imports and reports, whose transfers it writes to the audit log.
api.use(workspaces);
api.use(imports);
api.use(positions);
api.use(reports);
api.use(accounts);
api.use(geocode);

export default api;
