import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { authorNameOf, MOST_API_KEYS, nowInstant, RecordSet } from '@field-service/rules';
import mongoose from 'mongoose';
import { writeBackup } from '../src/database/backup.js';
import { Workspace } from '../src/models/accounts.model.js';
import { KeySecret } from '../src/models/key-secrets.model.js';
import api from '../src/routes/api.routes.js';
import { runOperations } from '../src/services/writes/operations.js';
import { clientOf, newAdmin, newMember, PASSWORD } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { newMemberOn, succeeded } from './support/limited.js';
import { operationAt } from './support/openapi.js';
import { restoreUnder } from './support/restore.js';
import { routesOf } from './support/routes.js';
import { startStandIn } from './support/stand-in.js';
import { throwawayFolder } from './support/throwaway.js';

const { url, stop } = await startStandIn();
after(stop);

const ALARM = { title: 'Door alarm', locationCode: 'ml-1', unlessOpen: true };

const newKey = async (admin, terms) => {
  const issued = await succeeded(admin.post('/api-keys', { name: 'Alarm panel', ...terms }));
  return { ...issued, ...clientOf(url, issued.key) };
};

const newScene = async () => {
  const admin = await newAdmin(url);
  await succeeded(admin.post('/locations', { name: 'Mill Lane', code: 'ML-1', lat: 52, lng: -1 }));
  return { admin, key: await newKey(admin) };
};

const itemsOf = async (client, path) => (await succeeded(client.get(path))).items;
const codeOf = async (call) => (await call).body.error?.code;
const callBlindly = (client, line) => {
  const [method, path] = line.replace(/:\w+/g, 'unknown').split(' ');
  return client[method.toLowerCase()](path);
};

test('a key is shown once, is stored nowhere, and tells when it was last used', async () => {
  const { admin, key } = await newScene();
  const { id, createdAt } = key;
  const listed = { id, name: 'Alarm panel', readOnly: false, ending: key.key.slice(-4), createdBy: admin.user.id };
  assert.deepEqual(await itemsOf(admin, '/api-keys'), [{ ...listed, createdAt, lastUsedAt: null }]);
  const asPassword = (secret) =>
    fetch(`${url}/api/tasks`, { headers: { Authorization: `Basic ${btoa(`key:${secret}`)}` } });
  assert.deepEqual([(await asPassword(key.key)).status, (await asPassword(admin.token)).status], [200, 401]);
  assert.ok((await itemsOf(admin, '/api-keys'))[0].lastUsedAt >= createdAt);
  assert.equal(await codeOf(clientOf(url, `${key.key}X`).get('/tasks')), 'key_invalid');
  for (const { collection } of Object.values(mongoose.models)) {
    assert.ok(!JSON.stringify(await collection.find().toArray()).includes(key.key.slice(4, -4)), collection.name);
  }
});

test('a key reaches no call of an account or an admin, and a read-only key no call that writes', async () => {
  const { admin, key } = await newScene();
  const reader = await newKey(admin, { readOnly: true, id: admin.user.id });
  assert.notEqual(reader.id, admin.user.id);
  const counter = async () => (await Workspace.findOne({ id: admin.workspace.id })).counter;
  const before = await counter();
  for (const line of routesOf(api)) {
    const { security } = operationAt(line);
    if (!security.length) continue;
    const isForKeys = security.some((scheme) => scheme.key);
    assert.ok(!isForKeys || !/ \/(me|auth|workspaces|invites|api-keys|audit)\b/.test(line), line);
    const [writing, reading] = await Promise.all([key, reader].map((client) => callBlindly(client, line)));
    assert.ok(writing.status < 500 && reading.status < 500, line);
    assert.equal(writing.status === 403, !isForKeys, line);
    assert.equal(reading.status === 403, !isForKeys || !line.startsWith('GET'), line);
  }
  const asReader = { workspaceId: admin.workspace.id, userId: reader.id };
  await assert.rejects(runOperations(asReader, [{ op: 'task.create', payload: { id: 'a', ...ALARM } }]), {
    code: 'key_read_only',
  });
  assert.equal(await counter(), before);
});

test('a key imports, sends batches and works on tasks, but is no member and can be given none', async () => {
  const { admin, key } = await newScene();
  const { created, importId } = await succeeded(
    key.post('/imports/locations', Buffer.from('name,lat,lng\nYard,51,1\n')),
  );
  assert.deepEqual([created, (await succeeded(key.post(`/imports/${importId}/undo`))).undone], [1, 1]);
  const item = (op, payload, place) => ({
    id: `item ${place}`,
    op,
    payload: { id: 'door', ...payload },
    createdAt: nowInstant(),
  });
  const items = [
    ['task.create', ALARM],
    ['task.update', { assigneeId: key.id }],
    ['task.status', { status: 'active' }],
    ['task.status', { status: 'completed' }],
  ].map(([op, payload], place) => item(op, payload, place));
  const { results } = await succeeded(key.post('/sync', { sentAt: nowInstant(), items }));
  assert.deepEqual(
    results.map(({ error }) => error?.code),
    [undefined, 'invalid', undefined, undefined],
  );
  assert.equal((await itemsOf(admin, '/members')).length, 1);
});

test('a repeating alarm makes one task, and dispatchers who see its site hear of it if it is urgent or unassigned', async () => {
  const { admin, key } = await newScene();
  const [editor, viewer] = [await newMember(admin, 'editor'), await newMember(admin, 'viewer')];
  const elsewhere = await newMemberOn(admin, { role: 'editor', regionIds: [] });
  const repeats = await Promise.all([1, 2, 3].map(() => codeOf(key.post('/tasks', ALARM))));
  assert.deepEqual(repeats.sort(), ['task_exists', 'task_exists', undefined]);
  await succeeded(key.post('/tasks', { ...ALARM, title: 'Fire', urgent: true, assigneeId: editor.user.id }));
  await succeeded(key.post('/tasks', { ...ALARM, title: 'Routine', assigneeId: viewer.user.id }));
  await succeeded(editor.post('/tasks', { ...ALARM, title: 'By a person' }));
  const topicsOf = async (person) => (await itemsOf(person, '/inbox')).map(({ topic }) => topic).sort();
  assert.deepEqual(await Promise.all([admin, editor, viewer, elsewhere].map(topicsOf)), [
    ['unassigned_by_key', 'urgent_by_key'],
    ['unassigned_by_key', 'urgent'],
    ['assigned'],
    [],
  ]);
});

test('revoking stops a key at once, a held request too, and history still names it', async () => {
  const { admin, key } = await newScene();
  const task = await succeeded(key.post('/tasks', ALARM));
  const held = await holdPull(key);
  assert.equal((await admin.delete(`/api-keys/${key.id}`)).status, 204);
  assert.deepEqual([await codeOf(key.get('/tasks')), await codeOf(held.answer)], ['key_invalid', 'key_invalid']);
  assert.equal(await codeOf(admin.delete(`/api-keys/${key.id}`)), 'not_found');
  assert.deepEqual(await itemsOf(admin, '/api-keys'), []);
  assert.deepEqual(
    (await itemsOf(admin, '/audit?limit=2')).map(({ action }) => action),
    ['apiKey.revoke', 'apiKey.create'],
  );

  const [sent] = (await succeeded(admin.get('/sync'))).changes.apiKeys;
  assert.deepEqual(Object.keys(sent).sort(), ['deleted', 'id', 'name', 'workspaceId']);
  const records = new RecordSet();
  records.set('apiKeys', sent.id, sent);
  const [creation] = await itemsOf(admin, `/tasks/${task.id}/history`);
  assert.equal(authorNameOf(records, creation.actorId), 'Alarm panel (API key)');
});

test('a workspace has a limited number of keys, which go with it', async () => {
  const { admin, key } = await newScene();
  await Promise.all(Array.from({ length: MOST_API_KEYS - 1 }, () => newKey(admin)));
  assert.equal(await codeOf(admin.post('/api-keys', { name: 'One more' })), 'too_many_keys');
  await succeeded(admin.delete('/me', { password: PASSWORD }));
  assert.equal(await codeOf(key.get('/tasks')), 'key_invalid');
  assert.equal(await KeySecret.countDocuments({ workspaceId: admin.workspace.id }), 0);
});

test('a restore keeps keys working, and revives none that was revoked', async () => {
  const { admin, key } = await newScene();
  const leaked = await newKey(admin);
  const path = join(throwawayFolder(), 'keys.backup');
  await writeBackup(path);
  await admin.delete(`/api-keys/${leaked.id}`);
  await restoreUnder(url, path);
  await succeeded(key.get('/tasks'));
  assert.equal(await codeOf(leaked.get('/tasks')), 'key_invalid');
  assert.deepEqual(
    (await itemsOf(admin, '/api-keys')).map(({ id }) => id),
    [key.id],
  );
});
