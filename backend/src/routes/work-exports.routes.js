import { Router } from 'express';
import { exportAsCsv } from '../controllers/work-exports.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { heavyWorkQueue } from '../middleware/heavy-work.middleware.js';
import { COLUMNS } from '../services/work-exports/columns.js';

const router = Router();
// A queue of their own, so that a long download holds up no PDF. A dashboard asks for all four files at once.
const queued = heavyWorkQueue({ atOnce: 4, atOnceEach: 2, waitingEach: 10 });

for (const kind of Object.keys(COLUMNS)) {
  router.get(`/exports/${kind}.csv`, memberWho('report.export'), queued(exportAsCsv(kind)));
}

export default router;
