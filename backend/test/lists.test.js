import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { nowInstant } from '@field-service/rules';
import { newAdmin, newMember } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
after(stop);

const POINT = { lat: 52, lng: -1 };
const admin = await newAdmin(url);
const make = async (path, body) => (await admin.post(path, body)).body.id;
let taskId;
for (const name of ['One', 'Two', 'Three']) {
  const member = await newMember(admin, 'viewer');
  await member.patch('/me', { sharingLocation: true });
  await member.put('/positions/me', { ...POINT, accuracyM: 5 });
  await make('/invites', { role: 'viewer' });
  await make('/regions', { name });
  const locationId = await make('/locations', { name, ...POINT });
  await make('/visits', { locationId, outcome: 'done' });
  const id = await make('/tasks', { title: name, locationId });
  taskId ??= id;
  await make(`/tasks/${taskId}/notes`, { text: name });
  await admin.patch(`/tasks/${taskId}`, { description: name });
}

const OF_TASK = ['notes', 'history'].map((kind) => `tasks/${taskId}/${kind}`);
const LISTS = ['members', 'regions', 'locations', 'tasks', 'visits', 'invites', 'positions', 'audit', ...OF_TASK];

test('every list takes limit and after', async () => {
  for (const path of LISTS) {
    const { items } = (await admin.get(`/${path}?limit=&after=`)).body;
    assert.ok(items.length >= 3, path);
    let next = '';
    for (const expected of items) {
      const { body } = await admin.get(`/${path}?limit=1&after=${encodeURIComponent(next)}`);
      assert.deepEqual(body.items, [expected], path);
      ({ next } = body);
    }
    assert.equal(next, null, path);
    assert.equal((await admin.get(`/${path}?limit=2001`)).status, 400, path);
  }
});

test('a filter or a place that cannot be meant is refused', async () => {
  const unknownPlaces = OF_TASK.map((path) => `${path}?after=unknown`);
  for (const path of ['tasks?status=open', `visits?before=${nowInstant()}&after=unknown`, ...unknownPlaces]) {
    assert.equal((await admin.get(`/${path}`)).status, 400, path);
  }
  assert.equal((await admin.get('/tasks?status=&before=')).body.items.length, 3);
});
