import { LIMITS } from '@field-service/rules';
import { raw, Router } from 'express';
import { importFile, showProgress } from '../controllers/imports.controller.js';
import { memberWho } from '../middleware/access.middleware.js';

const file = raw({ type: () => true, limit: LIMITS.importBytes });
const importer = memberWho('location.import');

export default Router()
  .post('/imports/locations', importer, file, importFile)
  .get('/imports/:id', importer, showProgress);
