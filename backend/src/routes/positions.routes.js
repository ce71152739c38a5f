import { Router } from 'express';
import { listPositions, reportPosition } from '../controllers/positions.controller.js';
import { anyMember, memberWho } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

export default Router()
  .put('/positions/me', anyMember, json, reportPosition)
  .get('/positions', memberWho('position.see'), listPositions);
