import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { nowInstant } from '@field-service/rules';
import { clientOf, newAdmin, newMember, PASSWORD } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
after(stop);

const HALF_EMOJI = '\ud83d';
const ODD_TEXT = ['', 'a\0b', HALF_EMOJI, 'constructor', '__proto__', '$name', '1e999', '0000-01-01T00:00:00+23:59'];
const ODD_VALUES = [...ODD_TEXT, 'x'.repeat(20_000), null, true, -1, 1e308, [], [null], {}, { $gt: '' }];
const POINT = { lat: 52, lng: -1 };
const DAYS = { from: '2026-01-01', to: '2026-01-07' };

const admin = await newAdmin(url);
const viewer = await newMember(admin, 'viewer');
const make = async (path, body) => (await admin.post(path, body)).body;
const region = await make('/regions', { name: 'North' });
const [site, yard] = await Promise.all(['Mill Lane', 'Yard'].map((name) => make('/locations', { name, ...POINT })));
const task = await make('/tasks', { title: 'Inspect', locationId: site.id });
const push = (items) => admin.post('/sync', { sentAt: nowInstant(), items });
const item = (op, payload) => ({ id: randomUUID(), op, payload, createdAt: nowInstant() });

const variantsOf = (fields, values) =>
  Object.keys(fields).flatMap((field) => values.map((value) => ({ ...fields, [field]: value })));

const assertHandled = ({ status, body }, ...call) =>
  assert.ok(status < 400 || (status < 500 && body.error.code), `${status} ${JSON.stringify(call).slice(0, 300)}`);

test('no odd value in a body gets a 500', async () => {
  const { email } = viewer.user;
  const siteFields = { name: 'A', code: null, type: '', address: '', regionId: null, radiusM: 50, notes: '', ...POINT };
  const taskFields = { title: 'A', locationId: site.id, assigneeId: null, dueAt: null, reminderOffsetMin: null };
  await admin.patch('/me', { sharingLocation: true });
  const calls = [
    ['post', '/auth/register', { name: 'A', email, phone: '1', password: PASSWORD }],
    ['post', '/auth/sign-in', { email, password: PASSWORD }],
    ['post', '/auth/reset-password', { email, code: 'A', password: PASSWORD }],
    ['patch', '/me', { name: 'A', phone: '1', sharingLocation: true }],
    ['patch', '/workspaces/current', { name: 'A', timeZone: 'UTC' }],
    ['put', '/positions/me', { ...POINT, accuracyM: 5 }],
    ['patch', `/regions/${region.id}`, { name: 'A', colour: '#aabbcc' }],
    ['post', '/locations', { id: undefined, ...siteFields }],
    ['patch', `/locations/${yard.id}`, siteFields],
    ['post', '/tasks', { id: undefined, ...taskFields }],
    ['post', `/tasks/${task.id}/status`, { status: 'active', from: 'pending' }],
    ['post', `/tasks/${task.id}/notes`, { id: undefined, text: 'A' }],
    ['post', '/visits', { locationId: site.id, outcome: 'done', note: '', taskId: task.id, ...POINT }],
    ['post', '/routes', { name: 'A', startLat: 52, startLng: -1, stopIds: [site.id, yard.id] }],
    ['post', '/sync', { sentAt: nowInstant(), workspaceId: undefined, items: [] }],
  ];
  const send = async ([method, path, fields]) => {
    for (const body of [...ODD_VALUES, ...variantsOf(fields, ODD_VALUES)]) {
      assertHandled(await admin[method](path, body), path, body);
    }
  };
  await Promise.all(calls.map(send));
});

test('no odd value in an outbox item gets a 500, the first time or the second', async () => {
  const sendTwice = async (field, value) => {
    const items = [{ ...item('location.update', { id: yard.id, ...POINT }), [field]: value }];
    for (const answer of [await push(items), await push(items)]) assertHandled(answer, items);
  };
  for (const field of ['id', 'op', 'payload', 'createdAt', 'seenAt', 'base']) {
    await Promise.all(ODD_VALUES.map((value) => sendTwice(field, value)));
  }
});

test('no odd value in a path or a query gets a 500', async () => {
  const page = { limit: 1, after: '' };
  const encoded = [...ODD_TEXT.map((text) => encodeURIComponent(text.toWellFormed())), '%ED%A0%BD', '%'];
  for (const [path, fields] of [
    ...['members', 'invites', 'audit', 'positions', `tasks/${task.id}/history`].map((name) => [name, page]),
    ['tasks', { ...page, before: '', regionId: '', locationId: '', assigneeId: '', status: '' }],
    ['visits', { ...page, before: nowInstant() }],
    ['sync', { cursor: '', wait: 0 }],
    ['reports/visits', { ...DAYS, limit: 1, regionId: '', userId: '' }],
  ]) {
    const queryOf = (values) => Object.entries(values).map((pair) => pair.join('='));
    const twice = Object.keys(fields).map((field) => [...queryOf(fields), `${field}=1`]);
    for (const query of [...variantsOf(fields, encoded).map(queryOf), ...twice]) {
      assertHandled(await admin.get(`/${path}?${query.join('&')}`), path, query);
    }
  }
  for (const id of encoded.filter(Boolean)) {
    for (const kind of ['tasks', 'members', 'invites', 'imports']) {
      for (const method of ['get', 'delete']) assertHandled(await admin[method](`/${kind}/${id}`), method, kind, id);
    }
  }
});

test('a zone written in any way that is accepted can be reported in', async () => {
  for (const timeZone of ['europe/london', 'utc', 'US/Eastern', 'Etc/GMT+5', '+01:00']) {
    await admin.patch('/workspaces/current', { timeZone });
    assert.equal((await admin.get(`/reports?${new URLSearchParams(DAYS)}`)).status, 200, timeZone);
  }
});

test('half an emoji reads the same in a list and in the feed, and hides no taken code', async () => {
  const body = { name: `Mast ${HALF_EMOJI}`, code: `M${HALF_EMOJI}`, ...POINT };
  const made = await make('/locations', body);
  const fed = (await admin.get('/sync')).body.changes.locations.find(({ id }) => id === made.id);
  assert.deepEqual([fed, (await admin.get(`/locations/${made.id}`)).body], [made, made]);
  assert.equal((await admin.post('/locations', body)).status, 409);
});

test('an item’s result carries its id as it was sent', async () => {
  const ids = [' spaced ', HALF_EMOJI];
  const { results } = (await push(ids.map((id) => ({ ...item('no.such'), id })))).body;
  assert.deepEqual(
    results.map(({ id }) => id),
    ids,
  );
});

test('an edit that is not a JSON object is refused, not answered as done', async () => {
  for (const path of [`/locations/${site.id}`, '/me', '/workspaces/current']) {
    const request = { method: 'PATCH', headers: { Authorization: `Bearer ${admin.token}` }, body: '{"name": "New"}' };
    assert.equal((await fetch(`${url}/api${path}`, request)).status, 400, path);
    assert.equal((await admin.patch(path, [{ name: 'New' }])).status, 400, path);
  }
  assert.equal((await clientOf(url).patch('/me', [])).status, 401);
});

test('an edit never changes a status, and one that asks for nothing else is told how to', async () => {
  const { id } = await make('/tasks', { title: 'Inspect', locationId: site.id, status: 'completed' });
  const { body } = await admin.patch(`/tasks/${id}`, { title: 'Mend', status: 'active' });
  assert.deepEqual([body.title, body.status], ['Mend', 'pending']);
  const refused = await admin.patch(`/tasks/${id}`, { status: 'active' });
  assert.deepEqual([refused.status, Object.keys(refused.body.error.fields)], [400, ['status']]);
});

test('a path with a malformed id names no record, whatever the method', async () => {
  const path = '/tasks/no%20such';
  const answers = await Promise.all([
    admin.get(path),
    admin.patch(path, { title: 'Mend' }),
    admin.delete(path),
    admin.post(`${path}/notes`, { text: 'Hi' }),
    viewer.delete(path),
  ]);
  assert.equal(answers.map(({ status }) => status).join(' '), '404 404 404 404 403');
});
