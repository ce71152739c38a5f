import { Router } from 'express';
import { listAudit } from '../controllers/audit.controller.js';
import { changeMember, issueResetCode, removeMember } from '../controllers/members.controller.js';
import { createWorkspace, joinWorkspace, updateWorkspace } from '../controllers/workspaces.controller.js';
import { memberWho, signedIn } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

const teamManager = memberWho('team.manage');

export default Router()
  .post('/workspaces', signedIn, json, createWorkspace)
  .post('/workspaces/join', signedIn, json, joinWorkspace)
  .patch('/workspaces/current', memberWho('workspace.manage'), json, updateWorkspace)
  .patch('/members/:id', teamManager, json, changeMember)
  .delete('/members/:id', teamManager, removeMember)
  .post('/members/:id/reset-code', teamManager, issueResetCode)
  .get('/audit', teamManager, listAudit);
