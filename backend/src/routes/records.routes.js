import { Router } from 'express';
import { list, listOfTask, operate, show } from '../controllers/records.controller.js';
import { pull, push } from '../controllers/sync.controller.js';
import { anyMember } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

const router = Router();

for (const kind of ['members', 'regions', 'locations', 'tasks', 'visits', 'routes']) {
  router.get(`/${kind}`, anyMember, list(kind));
}
for (const noun of ['region', 'location', 'task']) {
  router.post(`/${noun}s`, anyMember, json, operate(`${noun}.create`));
  router.patch(`/${noun}s/:id`, anyMember, json, operate(`${noun}.update`));
  router.delete(`/${noun}s/:id`, anyMember, operate(`${noun}.delete`));
}

export default router
  .get('/locations/:id', anyMember, show('locations'))
  .post('/locations/:id/restore', anyMember, operate('location.restore'))
  .get('/tasks/:id', anyMember, show('tasks'))
  .post('/tasks/:id/status', anyMember, json, operate('task.status'))
  .get('/tasks/:id/notes', anyMember, listOfTask('notes'))
  .post('/tasks/:id/notes', anyMember, json, operate('note.create', 'taskId'))
  .get('/tasks/:id/history', anyMember, listOfTask('history'))
  .post('/visits', anyMember, json, operate('visit.create'))
  .post('/routes', anyMember, json, operate('route.create'))
  .delete('/routes/:id', anyMember, operate('route.delete'))
  .get('/sync', anyMember, pull)
  .post('/sync', anyMember, json, push);
