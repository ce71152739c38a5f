import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { OPERATIONS } from '@field-service/rules';
import { RateCounter } from '../src/models/accounts.model.js';
import api from '../src/routes/api.routes.js';
import { clientOf, newAccount, newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const admin = await newAdmin(url);
const [editor, assigned, other, removed] = await Promise.all(
  ['editor', 'viewer', 'viewer', 'admin'].map((role) => newMember(admin, role)),
);
await admin.delete(`/members/${removed.member.id}`);
const CALLERS = [
  admin,
  editor,
  assigned,
  other,
  removed,
  await newAdmin(url),
  await newAccount(url, 'New'),
  clientOf(url),
];

const POINT = { lat: 52, lng: -1 };
const make = async (path, body, by = admin) => (await by.post(path, body)).body.id;
const site = () => make('/locations', { name: 'Mill Lane', ...POINT });
const region = () => make('/regions', { name: randomUUID() });
const taskBody = async () => ({ title: 'Inspect', locationId: await site(), assigneeId: assigned.user.id });
const task = async () => make('/tasks', await taskBody());
const routeBody = async () => ({ name: 'Round', startLat: 52, startLng: -1, stopIds: [await site(), await site()] });
const route = async () => make('/routes', await routeBody(), assigned);
const visitBody = async () => ({ locationId: await site(), outcome: 'done' });
const member = async () => (await newMember(admin, 'viewer')).member.id;
const invite = async () => (await admin.post('/invites', { role: 'viewer' })).body.code;
const deletedSite = async () => {
  const id = await site();
  await admin.delete(`/locations/${id}`);
  return id;
};
const CSV = new TextEncoder().encode('name,lat,lng\nMill Lane,52,-1\n');
const [NAME, ROLE] = [{ name: 'Renamed' }, { role: 'editor' }];

// Answers for: admin, editor, assigned viewer, other viewer, removed member, another workspace's admin,
// an account with no workspace, no token. Calls that would end a caller's account get an empty body, so 400.
// prettier-ignore
const MATRIX = {
  'GET /health':                  ['200 200 200 200 200 200 200 200'],
  'POST /auth/register':          ['400 400 400 400 400 400 400 400'],
  'POST /auth/sign-in':           ['400 400 400 400 400 400 400 400'],
  'POST /auth/reset-password':    ['400 400 400 400 400 400 400 400'],
  'GET /me':                      ['200 200 200 200 200 200 200 401'],
  'PATCH /me':                    ['200 200 200 200 200 200 200 401', { body: NAME }],
  'DELETE /me':                   ['400 400 400 400 400 400 400 401'],
  'POST /me/password':            ['400 400 400 400 400 400 400 401'],
  'POST /workspaces':             ['400 400 400 400 400 400 400 401'],
  'POST /workspaces/join':        ['409 409 409 409 400 409 400 401', { body: { code: '000000' } }],
  'PATCH /workspaces/current':    ['200 403 403 403 403 200 403 401', { body: NAME }],
  'POST /invites':                ['201 403 403 403 403 201 403 401', { body: ROLE }],
  'GET /invites':                 ['200 403 403 403 403 200 403 401'],
  'DELETE /invites/:code':        ['204 403 403 403 403 404 403 401', { id: invite }],
  'GET /members':                 ['200 200 200 200 403 200 403 401'],
  'PATCH /members/:id':           ['200 403 403 403 403 404 403 401', { id: member, body: ROLE }],
  'DELETE /members/:id':          ['204 403 403 403 403 404 403 401', { id: member }],
  'POST /members/:id/reset-code': ['201 403 403 403 403 404 403 401', { id: member }],
  'GET /audit':                   ['200 403 403 403 403 200 403 401'],
  'GET /regions':                 ['200 200 200 200 403 200 403 401'],
  'POST /regions':                ['201 403 403 403 403 201 403 401', { op: 'region.create', body: () => ({ name: randomUUID() }) }],
  'PATCH /regions/:id':           ['200 403 403 403 403 404 403 401', { op: 'region.update', id: region, body: () => ({ name: randomUUID() }) }],
  'DELETE /regions/:id':          ['204 403 403 403 403 404 403 401', { op: 'region.delete', id: region }],
  'GET /locations':               ['200 200 200 200 403 200 403 401'],
  'GET /locations/:id':           ['200 200 200 200 403 404 403 401', { id: site }],
  'POST /locations':              ['201 201 403 403 403 201 403 401', { op: 'location.create', body: { ...NAME, ...POINT } }],
  'PATCH /locations/:id':         ['200 200 403 403 403 404 403 401', { op: 'location.update', id: site, body: NAME }],
  'DELETE /locations/:id':        ['204 403 403 403 403 404 403 401', { op: 'location.delete', id: site }],
  'POST /locations/:id/restore':  ['200 403 403 403 403 404 403 401', { op: 'location.restore', id: deletedSite }],
  'GET /tasks':                   ['200 200 200 200 403 200 403 401'],
  'GET /tasks/:id':               ['200 200 200 404 403 404 403 401', { id: task }],
  'GET /tasks/:id/notes':         ['200 200 200 404 403 404 403 401', { id: task }],
  'GET /tasks/:id/history':       ['200 200 200 404 403 404 403 401', { id: task }],
  'POST /tasks':                  ['201 201 403 403 403 400 403 401', { op: 'task.create', body: taskBody }],
  'PATCH /tasks/:id':             ['200 200 403 403 403 404 403 401', { op: 'task.update', id: task, body: { title: 'Mend' } }],
  'DELETE /tasks/:id':            ['204 204 403 403 403 404 403 401', { op: 'task.delete', id: task }],
  'POST /tasks/:id/status':       ['200 200 200 404 403 404 403 401', { op: 'task.status', id: task, body: { status: 'active' } }],
  'POST /tasks/:id/notes':        ['201 201 201 404 403 404 403 401', { op: 'note.create', id: task, as: 'taskId', body: { text: 'Hi' } }],
  'GET /visits':                  ['200 200 200 200 403 200 403 401'],
  'POST /visits':                 ['201 201 201 201 403 404 403 401', { op: 'visit.create', body: visitBody }],
  'GET /routes':                  ['200 200 200 200 403 200 403 401'],
  'POST /routes':                 ['201 201 201 201 403 404 403 401', { op: 'route.create', body: routeBody }],
  'DELETE /routes/:id':           ['204 204 204 403 403 404 403 401', { op: 'route.delete', id: route }],
  'GET /sync':                    ['200 200 200 200 403 200 403 401'],
  'POST /sync':                   ['200 200 200 200 403 200 403 401', { body: { sentAt: new Date(), items: [] } }],
  'POST /imports/locations':      ['200 200 403 403 403 200 403 401', { body: CSV }],
  'GET /imports/:id':             ['404 404 403 403 403 404 403 401'],
  'PUT /positions/me':            ['409 409 409 409 403 409 403 401', { body: { ...POINT, accuracyM: 5 } }],
  'GET /positions':               ['200 200 403 403 403 200 403 401'],
  'GET /geocode':                 ['200 200 200 200 403 200 403 401', { query: '?q=52,-1' }],
  'GET /reports':                 ['200 200 200 200 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  'GET /reports/visits':          ['200 200 200 200 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  'GET /exports/xlsx':            ['200 200 403 403 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  'GET /exports/pdf':             ['200 200 403 403 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  // Last, because it ends the callers' sessions.
  'POST /auth/sign-out':          ['204 204 204 204 204 204 204 401'],
};

const routesOf = ({ stack }) =>
  stack.flatMap(({ route: found, handle }) => {
    if (found) return Object.keys(found.methods).map((method) => `${method.toUpperCase()} ${found.path}`);
    return handle.stack ? routesOf(handle) : [];
  });
const ROUTES = routesOf(api);
const valueOf = (source) => (typeof source === 'function' ? source() : source);

test('every route and every operation has a row', () => {
  const operations = Object.values(MATRIX).flatMap(([, call]) => call?.op ?? []);
  assert.deepEqual(
    ROUTES.filter((line) => !MATRIX[line]),
    [],
  );
  assert.deepEqual(operations.sort(), [...OPERATIONS.keys()].sort());
});

const throughOutbox = async (caller, { op, id, as = 'id', body }) => {
  const payload = { id: randomUUID(), ...(await valueOf(body)), ...(id && { [as]: await id() }) };
  const sentAt = new Date();
  const answer = await caller.post('/sync', { sentAt, items: [{ id: randomUUID(), op, payload, createdAt: sentAt }] });
  return (answer.body.results?.[0] ?? answer.body).error?.code;
};

for (const [line, [expected, call = {}]] of Object.entries(MATRIX).filter(([line]) => ROUTES.includes(line))) {
  test(line, async () => {
    await RateCounter.deleteMany();
    const [method, pattern] = line.split(' ');
    const statuses = [];
    for (const caller of CALLERS) {
      const path = pattern.replace(/:\w+/, await call.id?.()) + (call.query ?? '');
      const { status, body } = await caller[method.toLowerCase()](path, await valueOf(call.body));
      statuses.push(status);
      assert.doesNotMatch(JSON.stringify(body), /passwordHash|pushToken|digest/);
      if (call.op) assert.equal(await throughOutbox(caller, call), body.error?.code, 'the outbox answers as REST does');
    }
    assert.equal(statuses.join(' '), expected);
  });
}
