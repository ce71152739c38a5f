import { Router } from 'express';
import { listRemovedTasks } from '../controllers/removed-tasks.controller.js';
import { memberWho } from '../middleware/access.middleware.js';

export default Router().get('/removed-tasks', memberWho('task.edit'), listRemovedTasks);
