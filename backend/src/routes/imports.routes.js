import { LIMITS } from '@field-service/rules';
import { raw, Router } from 'express';
import { findSystems, importFile, list, showProgress, undo } from '../controllers/imports.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { heavyWorkQueue } from '../middleware/heavy-work.middleware.js';

const file = raw({ type: () => true, limit: LIMITS.importBytes });
const importer = memberWho('location.import');
// Files wait again for their worker, so more may hold a place than are read at once.
const queued = heavyWorkQueue({ atOnce: 4 });

export default Router()
  .post('/imports/locations', importer, queued(file, importFile))
  .get('/imports', importer, list)
  .get('/imports/:id', importer, showProgress)
  .post('/imports/:id/undo', importer, queued(undo))
  .get('/coordinate-systems', importer, findSystems);
