// The permission matrix checks each of its answers against the file too. These are the answers that it does not reach.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { nowInstant } from '@field-service/rules';
import { CALLS, OPENAPI_DOCUMENT } from '../src/openapi/document.js';
import api from '../src/routes/api.routes.js';
import { basemapRoutes } from '../src/routes/basemap.routes.js';
import { clientOf, PASSWORD } from './support/client.js';
import { inspectedWorkspace } from './support/inspection.js';
import { assertDescribed, assertFits, operationAt } from './support/openapi.js';
import { routesOf } from './support/routes.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

/** Makes a call that must succeed, with a body and an answer that are both as described. */
const check = async (caller, line, { id, query = '', body } = {}) => {
  const [method, pattern] = line.split(' ');
  const schema = operationAt(line).requestBody?.content['application/json']?.schema;
  if (schema) assertFits(schema, body, `The body of ${line}`);
  const answer = await caller[method.toLowerCase()](pattern.replace(/:\w+/, id) + query, body);
  assert.ok(answer.status < 300, `${line}: ${answer.body.error?.message}`);
  assertDescribed(line, answer, caller);
  assert.notEqual(answer.body.items?.length, 0, `${line} listed nothing to check`);
  return answer.body;
};

test('every route is described, and nothing else is', () => {
  const basemap = routesOf(basemapRoutes()).map((line) => line.replace(' ', ' /basemap'));
  const routes = [...routesOf(api), ...basemap];
  assert.deepEqual(
    routes.filter((line) => !CALLS[line]?.summary),
    [],
  );
  assert.deepEqual(
    Object.keys(CALLS).filter((line) => !routes.includes(line)),
    [],
  );
});

test('anyone may read the file, in which each name is distinct and each reference leads somewhere', async () => {
  const { body } = await clientOf(url).get('/openapi.json');
  assert.equal(JSON.stringify(body), JSON.stringify(OPENAPI_DOCUMENT));
  const ids = Object.values(body.paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  const templates = Object.keys(body.paths).map((path) => path.replace(/{\w+}/g, '{}'));
  for (const names of [ids, templates]) assert.equal(new Set(names).size, names.length);
  for (const [, part, name] of JSON.stringify(body).matchAll(/"#\/components\/(\w+)\/([^"]+)"/g)) {
    assert.ok(body.components[part][name], name);
  }
});

test('an account’s calls are as described', async () => {
  const account = { email: 'described@example.com', password: PASSWORD };
  await check(clientOf(url), 'POST /auth/register', { body: { name: 'Founder', ...account } });
  const founder = clientOf(url, (await check(clientOf(url), 'POST /auth/sign-in', { body: account })).token);
  await check(founder, 'POST /workspaces', { body: { name: 'South Grid' } });
  await check(founder, 'PATCH /me', { body: { sharingLocation: true } });
  await check(founder, 'PUT /positions/me', { body: { lat: 52, lng: -1, accuracyM: 5 } });
  await check(founder, 'GET /positions');
});

test('a workspace with finished work answers as described', async () => {
  const { admin, technician, site, template, done, open } = await inspectedWorkspace(url);
  const [now, year] = [nowInstant(), new Date().getUTCFullYear()];
  const next = await check(admin, 'POST /tasks', {
    body: { locationCode: '007', templateId: template.id, unlessOpen: true },
  });
  for (const list of ['answers', 'notes', 'history']) await check(admin, `GET /tasks/:id/${list}`, done);
  await check(admin, 'GET /tasks/:id/earlier-readings', next);
  for (const line of ['GET /reports', 'GET /reports/visits']) {
    await check(admin, line, { query: `?from=${year - 1}-12-31&to=${year + 1}-01-01` });
  }
  const plan = { day: '2999-01-07', userIds: [technician.user.id], taskIds: [next.id, done.id] };
  const { people, left } = await check(admin, 'POST /day-plans/proposals', { body: plan });
  assert.deepEqual([people[0].stops.length, left.length], [1, 1]);

  const yearly = { title: 'Survey', every: { count: 1, unit: 'year' }, leadDays: 7, startOn: '2999-01-01' };
  await check(admin, 'GET /programmes/:id/sites', await check(admin, 'POST /programmes', { body: yearly }));
  const rows = 'name,code,lat,lng\nMill Road,007,52.5,-1.25\nDepot,Y-1,55,-3\nNowhere,N,north,\n';
  const { changes, held, rejected } = await check(admin, 'POST /imports/locations', { body: Buffer.from(rows) });
  assert.ok(changes.length + held.length && rejected.length);

  await admin.patch(`/tasks/${open.id}`, { title: 'Sweep up' });
  const edit = { op: 'task.update', createdAt: now, seenAt: now, base: { title: 'Sweep' } };
  const items = [open.id, 'unknown'].map((id) => ({ id, ...edit, payload: { id, title: 'Weed' } }));
  const { results } = await check(admin, 'POST /sync', { body: { sentAt: nowInstant(), items } });
  assert.deepEqual(
    results.map(({ status }) => status),
    ['applied', 'rejected'],
  );

  await check(admin, 'PATCH /locations/:id', { id: site.id, body: { notes: 'Ring first' } });
  await check(admin, 'DELETE /tasks/:id', open);
  await check(admin, 'GET /locations/:id/history', site);
  for (const line of ['GET /removed-tasks', 'GET /imports', 'GET /defects', 'GET /audit', 'GET /sync'])
    await check(admin, line);
  for (const line of ['GET /inbox', 'GET /sync']) await check(technician, line);
});
