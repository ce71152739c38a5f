import { Router } from 'express';
import {
  createInvite,
  invitePeople,
  listInvites,
  previewInvite,
  printInvites,
  revokeInvite,
} from '../controllers/invites.controller.js';
import { memberWho } from '../middleware/access.middleware.js';
import { queuedExport } from '../middleware/heavy-work.middleware.js';
import { json } from '../middleware/json.middleware.js';

const teamManager = memberWho('team.manage');

export default Router()
  .post('/invites', teamManager, json, createInvite)
  .post('/invites/batch', teamManager, json, invitePeople)
  .post('/invites/sheet', teamManager, queuedExport(json, printInvites))
  .get('/invites', teamManager, listInvites)
  .get('/invites/:code', previewInvite)
  .delete('/invites/:code', teamManager, revokeInvite);
