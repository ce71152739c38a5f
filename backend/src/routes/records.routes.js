import { DECLARATIONS, OPERATIONS } from '@field-service/rules';
import { Router } from 'express';
import { list, listUnder, operate, show } from '../controllers/records.controller.js';
import { pull, push } from '../controllers/sync.controller.js';
import { anyMember } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

const router = Router().get('/sync', anyMember, pull).post('/sync', anyMember, json, push);

for (const [op, { route }] of OPERATIONS) {
  if (!route) continue;
  const [method, path] = route.split(' ');
  router[method.toLowerCase()](path, anyMember, method === 'DELETE' ? [] : json, operate(op));
}

for (const { name, path, reads, parents } of Object.values(DECLARATIONS)) {
  if (reads.list) router.get(path, anyMember, list(name));
  if (reads.one) router.get(`${path}/:id`, anyMember, show(name));
  for (const link of parents.filter(({ kind }) => reads.underParent?.kinds.includes(kind))) {
    router.get(`${DECLARATIONS[link.kind].path}/:id${path}`, anyMember, listUnder(name, link));
  }
}

export default router;
