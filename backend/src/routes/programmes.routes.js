import { Router } from 'express';
import { exportRegister, listSites } from '../controllers/programmes.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { queuedExport } from '../middleware/heavy-work.middleware.js';

export default Router()
  .get('/programmes/:id/sites', memberWho('programme.see'), listSites)
  .get('/programmes/:id/register.xlsx', memberWho('report.export'), queuedExport(exportRegister));
