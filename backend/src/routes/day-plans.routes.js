import { Router } from 'express';
import { propose } from '../controllers/day-plans.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { heavyWorkQueue } from '../middleware/heavy-work.middleware.js';
import { json } from '../middleware/json.middleware.js';

const queued = heavyWorkQueue();

export default Router().post('/day-plans/proposals', memberWho('task.edit'), json, queued(propose));
