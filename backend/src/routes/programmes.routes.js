import { Router } from 'express';
import { listSites } from '../controllers/programmes.controller.js';
import { memberWho } from '../middleware/access.middleware.js';

export default Router().get('/programmes/:id/sites', memberWho('programme.see'), listSites);
