import { Router } from 'express';
import { sendFile, uploadFile } from '../controllers/photos.controller.js';
import { exportSiteRecord, listEarlierReadings } from '../controllers/site-records.controller.js';
import { anyMember, memberWho } from '../middleware/access.middleware.js';
import { queuedExport } from '../middleware/heavy-work.middleware.js';

const exporter = memberWho('report.export');

export default Router()
  .put('/photos/:id/file', anyMember, uploadFile)
  .get('/photos/:id/file', anyMember, sendFile)
  .get('/locations/:id/record.pdf', exporter, queuedExport(exportSiteRecord))
  .get('/tasks/:id/earlier-readings', exporter, listEarlierReadings);
