import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, mock, test } from 'node:test';
import { DAY_MS, dayOf, toInstant } from '@field-service/rules';
import { Session } from '../src/models/accounts.model.js';
import { clientOf, newAdmin, newMember, PASSWORD } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const anyone = clientOf(url);
const [admin, outsider] = [await newAdmin(url), await newAdmin(url)];
const editor = await newMember(admin, 'editor');
const place = (name, extra) => ({ name, lat: 52, lng: -1, ...extra });
const dayIn = (days) => dayOf(toInstant(Date.now() + days * DAY_MS), 'UTC');
const push = async (person, id, op, payload) => {
  const now = new Date().toISOString();
  return (await person.post('/sync', { sentAt: now, items: [{ id, op, payload, createdAt: now }] })).body;
};

test('fields that the server owns are ignored in a body', async () => {
  const smuggled = {
    role: 'admin',
    workspaceId: outsider.workspace.id,
    createdBy: admin.user.id,
    completedAt: '2020-01-01T00:00:00.000Z',
    deleted: true,
  };
  const { body: site } = await editor.post('/locations', place('Mill Lane', smuggled));
  const { body: task } = await editor.post('/tasks', { title: 'Inspect', locationId: site.id, ...smuggled });
  await editor.patch(`/locations/${site.id}`, { name: 'Edited', ...smuggled });
  await push(editor, randomUUID(), 'task.update', { id: task.id, title: 'Edited', ...smuggled });
  for (const path of [`/locations/${site.id}`, `/tasks/${task.id}`]) {
    const { body } = await admin.get(path);
    assert.equal(body.name ?? body.title, 'Edited');
    for (const [field, value] of Object.entries(smuggled)) assert.notEqual(body[field], value, field);
    assert.equal((await outsider.get(path)).status, 404);
  }
});

test("a create that reuses another workspace's record id reveals and alters nothing", async () => {
  const { body: site } = await admin.post('/locations', place('Secret site'));
  const { status, body } = await outsider.post('/locations', place('Copy', { id: site.id }));
  assert.deepEqual([status, body.name], [201, 'Copy']);
  assert.deepEqual((await admin.get(`/locations/${site.id}`)).body, site);
});

test("an outbox item that reuses another person's item id reveals and alters nothing", async () => {
  const [itemId, id] = [randomUUID(), randomUUID()];
  await push(admin, itemId, 'location.create', place('Secret site', { id }));
  for (const person of [editor, outsider]) {
    const own = randomUUID();
    const answer = await push(person, itemId, 'location.create', place('Own', { id: own }));
    assert.doesNotMatch(JSON.stringify(answer), new RegExp(`Secret site|${id}`));
    assert.equal((await person.get(`/locations/${own}`)).body.name, 'Own');
  }
  assert.equal((await admin.get(`/locations/${id}`)).body.name, 'Secret site');
});

test('an object where text is expected gets a 400', async () => {
  const object = { $ne: null };
  for (const [person, path, body] of [
    [anyone, '/auth/sign-in', { email: object, password: PASSWORD }],
    [anyone, '/auth/sign-in', { email: admin.user.email, password: object }],
    [anyone, '/auth/reset-password', { email: editor.user.email, code: object, password: PASSWORD }],
    [admin, '/invites', { role: object }],
    [admin, '/locations', place(object)],
    [admin, '/tasks', { title: 'Inspect', locationId: object }],
  ]) {
    assert.equal((await person.post(path, body)).status, 400, path);
  }
});

test('e-mail ignores case and surrounding spaces', async () => {
  const email = ` ${admin.user.email.toUpperCase()} `;
  assert.equal((await anyone.post('/auth/sign-in', { email, password: PASSWORD })).status, 200);
});

test('a sign-in with the old password that overlaps a password change does not outlive it', async () => {
  const person = await newMember(admin, 'viewer');
  const signIn = () => anyone.post('/auth/sign-in', { email: person.user.email, password: PASSWORD });
  const { create } = Session;
  const held = mock.method(Session, 'create', async (session) => {
    await person.post('/me/password', { current: PASSWORD, password: 'another password' });
    return create.call(Session, session);
  });
  const { body } = await signIn();
  held.mock.restore();
  assert.equal((await clientOf(url, body.token).get('/me')).status, 401);
  assert.equal(await Session.countDocuments({ userId: person.user.id }), 1);
});

test('an import and an export are each in the audit log once, by the time they are answered', async () => {
  const owner = await newAdmin(url);
  const file = Buffer.from('name,lat,lng\nMill Lane,52,-1\n');
  await owner.post('/imports/locations?dryRun=true', file);
  await owner.post('/imports/locations?importId=first', file);
  assert.equal((await owner.get('/imports/first')).status, 200);
  await owner.get('/exports/xlsx?from=2026-01-01&to=2026-01-07');
  const { items } = (await owner.get('/audit')).body;
  assert.equal(items.map(({ action }) => action).join(), 'report.export,sites.import,member.join');
});

test('a viewer’s visit history does not show a task that has become someone else’s', async () => {
  const viewer = await newMember(admin, 'viewer');
  const { id: locationId } = (await admin.post('/locations', place('Mill Lane'))).body;
  const { id } = (await admin.post('/tasks', { title: 'Inspect', locationId, assigneeId: viewer.user.id })).body;
  await viewer.post('/visits', { locationId, taskId: id, outcome: 'done' });
  const titleFor = async (person) =>
    (await person.get(`/reports/visits?from=${dayIn(-1)}&to=${dayIn(1)}`)).body.items[0].task;
  assert.equal(await titleFor(viewer), 'Inspect');
  await admin.patch(`/tasks/${id}`, { assigneeId: editor.user.id, title: 'Change the locks' });
  assert.deepEqual([await titleFor(viewer), await titleFor(editor)], ['', 'Change the locks']);
});
