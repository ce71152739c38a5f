import { Router } from 'express';
import { exportSitesAs } from '../controllers/site-exports.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { queuedExport } from '../middleware/heavy-work.middleware.js';
import { json } from '../middleware/json.middleware.js';
import { SITE_FORMATS } from '../services/site-exports/formats.js';

const router = Router();
const exporter = memberWho('report.export');

for (const format of Object.keys(SITE_FORMATS)) {
  router
    .get(`/exports/sites.${format}`, exporter, queuedExport(exportSitesAs(format)))
    .post(`/exports/sites.${format}`, exporter, queuedExport(json, exportSitesAs(format)));
}

export default router;
