import { LIMITS } from '@field-service/rules';
import { raw, Router } from 'express';
import { importFile } from '../controllers/imports.controller.js';
import { memberWho } from '../middleware/access.middleware.js';

const file = raw({ type: () => true, limit: LIMITS.importBytes });

export default Router().post('/imports/locations', memberWho('location.import'), file, importFile);
