import { Router } from 'express';
import { exportAs, showRecordsBehind, showReport, showVisitHistory } from '../controllers/reports.controller.js';
import { anyMember, memberWho } from '../middleware/access.middleware.js';
import { queuedExport } from '../middleware/heavy-work.middleware.js';

export default Router()
  .get('/reports', anyMember, showReport)
  .get('/reports/visits', anyMember, showVisitHistory)
  .get('/reports/records', anyMember, showRecordsBehind)
  .get('/exports/xlsx', memberWho('report.export'), queuedExport(exportAs('xlsx')))
  .get('/exports/pdf', memberWho('report.export'), queuedExport(exportAs('pdf')));
