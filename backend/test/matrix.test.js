import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { can, DECLARATIONS, KINDS, maySee, OPERATIONS, perKind, RecordSet } from '@field-service/rules';
import { isGone } from '../src/database/stored-form.js';
import { RateCounter } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
import api from '../src/routes/api.routes.js';
import { clearDeletedSiteFields } from '../src/services/jobs/deleted-site-fields.js';
import { noteLastDays } from '../src/services/jobs/last-days.js';
import { runProgrammes } from '../src/services/programmes/scheduler.js';
import { recordView } from '../src/services/reads/views.js';
import { withScope } from '../src/services/scope/scope.js';
import { clientOf, newAccount, newAdmin, newMember } from './support/client.js';
import { newLeaver, newMemberOn } from './support/limited.js';
import { assertDescribed } from './support/openapi.js';
import { routesOf } from './support/routes.js';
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
const region = () => make('/regions', { name: randomUUID() });
// Every sample is at a site of this region.
const [here, elsewhere] = [await region(), await region()];
const site = () => make('/locations', { name: 'Mill Lane', regionId: here, ...POINT });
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

const LIMITED_CALLERS = [];
for (const terms of [
  { role: 'editor', regionIds: [here] },
  { role: 'editor', regionIds: [elsewhere] },
  { role: 'viewer', regionIds: [here] },
  { role: 'viewer', regionIds: [elsewhere] },
]) {
  LIMITED_CALLERS.push(await newMemberOn(admin, terms));
}
LIMITED_CALLERS.push(await newLeaver(admin, 'editor'));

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

const NOT_FOR_THE_LIMITED = /^(POST|PATCH|DELETE) \/(templates|programmes|site-fields)|^POST \/locations$/;
// The samples are of a member who shares no region with them, and of someone else's import.
const ABOUT_A_STRANGER = /^(POST|DELETE) \/absences|\/workday$/;
const ABOUT_AN_IMPORT = /\/imports\/:id/;
const REFUSED_ONCE_FOUND = ['DELETE /routes/:id', 'PUT /photos/:id/file'];
const ABOUT_ONE_SITE = /^(?!GET \/\w+$)\w+ \/(locations|tasks|visits|defects|photos|routes)\b/;

/** A row's answers for those five. Each has their role's, but finds nothing at a site that is out of their scope. */
const limitedAnswersOf = (line, answers) => {
  const [, editors, , viewers] = answers.split(' ');
  const outOfScope = (status) =>
    ABOUT_ONE_SITE.test(line) && (status !== '403' || REFUSED_ONCE_FOUND.includes(line)) ? '404' : status;
  const isRefused = NOT_FOR_THE_LIMITED.test(line) || ABOUT_A_STRANGER.test(line);
  const inScope = [(isRefused && '403') || (ABOUT_AN_IMPORT.test(line) && '404') || editors, viewers];
  const afterLastDay = line === 'POST /workspaces/join' ? editors : answers.split(' ')[4];
  return [...inScope.flatMap((status) => [status, outOfScope(status)]), afterLastDay].join(' ');
};

const checkRow = (line) =>
  test(line, async () => {
    await RateCounter.deleteMany();
    const [expected, call = {}] = MATRIX[line];
    const [method, pattern] = line.split(' ');
    const op = OP_AT.get(line);
    const statuses = [];
    const newSample = async () => ({ params: await paramsOf(pattern, call), sent: await valueOf(call.body) });
    let sample;
    for (const caller of [...CALLERS, ...LIMITED_CALLERS]) {
      const { params, sent } = sample ?? (await newSample());
      const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]) + (call.query ?? '');
      const { status, body, headers } = await caller[method.toLowerCase()](path, sent);
      assertDescribed(line, { status, body, headers }, caller);
      statuses.push(status);
      // A refusal has changed nothing, so its sample serves again.
      sample = status >= 400 ? { params, sent } : null;
      assert.doesNotMatch(JSON.stringify(body), /passwordHash|pushToken|digest/);
      const seesNoSample = caller.member?.regionIds?.includes(elsewhere) && call.body !== CSV;
      if (seesNoSample) assert.doesNotMatch(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), /Mill Lane/);
      if (!op) continue;
      const again = sample ?? (await newSample());
      const fields = { ...again.sent, ...again.params };
      assert.equal(await throughOutbox(caller, op, fields), body.error?.code, 'the outbox answers as REST does');
      if (caller.member && !can(caller.member, OPERATIONS.get(op).needs)) assert.equal(status, 403);
    }
    assert.equal(statuses.join(' '), `${expected} ${limitedAnswersOf(line, expected)}`);
  });

Object.keys(MATRIX)
  .filter((line) => line !== SIGN_OUT)
  .forEach(checkRow);

const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

// The rows above have left records of every kind.
test('each member receives the records and fields that the declarations allow, and no others', async () => {
  // Otherwise the server's own jobs might do this between two readings.
  await Promise.all([noteLastDays(), clearDeletedSiteFields(new AbortController().signal), runProgrammes()]);
  const stored = new RecordSet();
  for (const kind of KINDS) {
    const found = await RECORDS[kind].collection.find({ workspaceId: admin.workspace.id }).toArray();
    found.forEach((record) => stored.set(kind, record.id, record));
  }
  for (const { member: reader, get } of [admin, editor, assigned, other, ...LIMITED_CALLERS.slice(0, -1)]) {
    const received = perKind(() => []);
    for (let page = { cursor: '', more: true }; page.more;) {
      page = (await get(`/sync?cursor=${page.cursor}`)).body;
      for (const kind of KINDS) received[kind].push(...page.changes[kind]);
    }
    const scoped = await withScope(reader);
    for (const kind of KINDS) {
      const declaration = DECLARATIONS[kind];
      const visible = stored
        .all(kind)
        .filter((record) => !isGone(kind, record) && maySee(reader, kind, record, stored));
      const views = JSON.parse(JSON.stringify(visible.map((record) => recordView(scoped, kind, record))));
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
