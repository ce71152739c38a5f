import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { can, DECLARATIONS, KINDS, maySee, OPERATIONS, perKind, RecordSet } from '@field-service/rules';
import { isGone } from '../src/database/stored-form.js';
import { RateCounter } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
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

const SAMPLES = {
  admin,
  editor,
  assigned,
  other,
  make,
  site,
  deletedSite,
  region,
  task,
  taskBody,
  route,
  routeBody,
  visitBody,
  member,
  invite,
  CSV,
  NAME,
  POINT,
  ROLE,
};

// Each file of matrix/ gives rows of `'METHOD /path': [answers, {id?, params?, body?, query?}]`. `id` fills the path's
// first parameter, and `params` any of them by name. The answers are for: admin, editor, assigned viewer, other viewer,
// removed member, another workspace's admin, an account with no workspace, no token.
// Calls that would end a caller's account get an empty body, so 400.
const MATRIX = {};
for (const file of readdirSync(new URL('matrix/', import.meta.url))) {
  Object.assign(MATRIX, (await import(`./matrix/${file}`)).default(SAMPLES));
}

const routesOf = ({ stack }) =>
  stack.flatMap(({ route: found, handle }) => {
    if (found) return Object.keys(found.methods).map((method) => `${method.toUpperCase()} ${found.path}`);
    return handle.stack ? routesOf(handle) : [];
  });
const ROUTES = routesOf(api);
const valueOf = (source) => (typeof source === 'function' ? source() : source);

const OP_AT = new Map([...OPERATIONS].map(([op, { route: line }]) => [line, op]));
const SIGN_OUT = 'POST /auth/sign-out';

test('every route, and so every declared operation and read, has a row', () => {
  assert.deepEqual(Object.keys(MATRIX).sort(), [...new Set(ROUTES)].sort());
  assert.deepEqual(
    [...OP_AT.keys()].filter((line) => line && !MATRIX[line]),
    [],
  );
});

const paramsOf = async (pattern, { id, params }) => ({
  ...(id && { [/:(\w+)/.exec(pattern)[1]]: await id() }),
  ...(await valueOf(params)),
});

const throughOutbox = async (caller, op, fields) => {
  const sentAt = new Date();
  const item = { id: randomUUID(), op, payload: { id: randomUUID(), ...fields }, createdAt: sentAt };
  const answer = await caller.post('/sync', { sentAt, items: [item] });
  return (answer.body.results?.[0] ?? answer.body).error?.code;
};

const checkRow = (line) =>
  test(line, async () => {
    await RateCounter.deleteMany();
    const [expected, call = {}] = MATRIX[line];
    const [method, pattern] = line.split(' ');
    const op = OP_AT.get(line);
    const statuses = [];
    for (const caller of CALLERS) {
      const params = await paramsOf(pattern, call);
      const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]) + (call.query ?? '');
      const { status, body } = await caller[method.toLowerCase()](path, await valueOf(call.body));
      statuses.push(status);
      assert.doesNotMatch(JSON.stringify(body), /passwordHash|pushToken|digest/);
      if (!op) continue;
      const fields = { ...(await valueOf(call.body)), ...(await paramsOf(pattern, call)) };
      assert.equal(await throughOutbox(caller, op, fields), body.error?.code, 'the outbox answers as REST does');
      if (caller.member && !can(caller.member, OPERATIONS.get(op).needs)) assert.equal(status, 403);
    }
    assert.equal(statuses.join(' '), expected);
  });

Object.keys(MATRIX)
  .filter((line) => line !== SIGN_OUT)
  .forEach(checkRow);

const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

// The rows above have left records of every kind.
test('each member receives the records and fields that the declarations allow, and no others', async () => {
  const stored = new RecordSet();
  for (const kind of KINDS) {
    const found = await RECORDS[kind].collection.find({ workspaceId: admin.workspace.id }).toArray();
    found.forEach((record) => stored.set(kind, record.id, record));
  }
  for (const { member: reader, get } of [admin, editor, assigned, other]) {
    const received = perKind(() => []);
    for (let page = { cursor: '', more: true }; page.more;) {
      page = (await get(`/sync?cursor=${page.cursor}`)).body;
      for (const kind of KINDS) received[kind].push(...page.changes[kind]);
    }
    for (const kind of KINDS) {
      const declaration = DECLARATIONS[kind];
      const visible = stored
        .all(kind)
        .filter((record) => !isGone(kind, record) && maySee(reader, kind, record, stored));
      const views = JSON.parse(JSON.stringify(visible.map((record) => declaration.viewOf(record, reader))));
      assert.deepEqual(byId(received[kind]), byId(views), `${kind} in the feed of the ${reader.role}`);
      if (!declaration.reads.list) continue;
      const live = views.filter(({ deleted, removedAt }) => !deleted && !removedAt);
      assert.deepEqual(
        byId((await get(declaration.path)).body.items),
        byId(live),
        `${declaration.path} for the ${reader.role}`,
      );
    }
  }
});

test('a viewer gets no colleague’s contact details, tasks, notes or visits', async () => {
  const { changes } = (await other.get('/sync')).body;
  for (const team of [changes.members, (await other.get('/members')).body.items]) {
    const reachable = team.filter((one) => 'email' in one || 'phone' in one).map(({ userId }) => userId);
    assert.deepEqual(reachable, [other.user.id]);
  }
  assert.deepEqual([changes.tasks, changes.notes, changes.history.filter(({ taskId }) => taskId)], [[], [], []]);
  assert.deepEqual([...new Set(changes.visits.map(({ userId }) => userId))], [other.user.id]);
  assert.doesNotMatch(JSON.stringify(changes), /"(_id|seq|json|audience|fieldEdits|codeKey)":/);
});

// Last, because it ends the callers' sessions.
checkRow(SIGN_OUT);
