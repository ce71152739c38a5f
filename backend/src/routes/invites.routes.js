import { Router } from 'express';
import { createInvite, listInvites, revokeInvite } from '../controllers/invites.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

const teamManager = memberWho('team.manage');

export default Router()
  .post('/invites', teamManager, json, createInvite)
  .get('/invites', teamManager, listInvites)
  .delete('/invites/:code', teamManager, revokeInvite);
