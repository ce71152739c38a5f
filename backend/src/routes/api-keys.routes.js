import { Router } from 'express';
import { create, list, revoke } from '../controllers/api-keys.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

const teamManager = memberWho('team.manage');

export default Router()
  .post('/api-keys', teamManager, json, create)
  .get('/api-keys', teamManager, list)
  .delete('/api-keys/:id', teamManager, revoke);
