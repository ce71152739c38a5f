import { Router } from 'express';
import {
  createInvite,
  createWorkspace,
  joinWorkspace,
  listInvites,
  revokeInvite,
} from '../controllers/workspaces.controller.js';
import { memberWho, signedIn } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

export default Router()
  .post('/workspaces', signedIn, json, createWorkspace)
  .post('/workspaces/join', signedIn, json, joinWorkspace)
  .post('/invites', memberWho('team.manage'), json, createInvite)
  .get('/invites', memberWho('team.manage'), listInvites)
  .delete('/invites/:code', memberWho('team.manage'), revokeInvite);
