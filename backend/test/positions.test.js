import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Position } from '../src/models/positions.model.js';
import { clientOf, newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const FIX = { lat: 52, lng: -1, accuracyM: 8 };
const seenBy = async (person) => (await person.get('/positions')).body.items;

const crew = async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  await viewer.patch('/me', { sharingLocation: true });
  assert.equal((await viewer.put('/positions/me', FIX)).status, 204);
  return { admin, viewer };
};

test('only the latest position is kept, for admins and editors of that workspace', async () => {
  const { admin, viewer } = await crew();
  await viewer.put('/positions/me', { ...FIX, lat: 53 });
  const seen = await seenBy(admin);
  assert.deepEqual(seen, [{ ...FIX, lat: 53, memberId: viewer.member.id, at: seen[0].at }]);
  assert.deepEqual(await seenBy(await newMember(admin, 'editor')), seen);
  assert.deepEqual(await seenBy(await newAdmin(url)), []);
  assert.equal((await viewer.get('/positions')).status, 403);
  assert.equal((await clientOf(url).get('/positions')).status, 401);
});

test('sharing is off at first, and turning it off erases the position', async () => {
  const { admin, viewer } = await crew();
  assert.equal((await admin.put('/positions/me', FIX)).body.error.code, 'sharing_off');
  await viewer.patch('/me', { sharingLocation: false });
  assert.equal((await viewer.put('/positions/me', FIX)).status, 409);
  await viewer.patch('/me', { sharingLocation: true });
  assert.deepEqual(await seenBy(admin), []);
});

test('a position is shown for ten minutes', async () => {
  const { admin, viewer } = await crew();
  for (const [minutes, count] of [
    [9, 1],
    [11, 0],
  ]) {
    await Position.updateOne(
      { memberId: viewer.member.id },
      { at: new Date(Date.now() - minutes * 60_000).toISOString() },
    );
    assert.equal((await seenBy(admin)).length, count);
  }
});

test('a bad position is refused with its field', async () => {
  const { viewer } = await crew();
  for (const [field, value] of Object.entries({ lat: 91, lng: 'west', accuracyM: -1 })) {
    const { status, body } = await viewer.put('/positions/me', { ...FIX, [field]: value });
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
  }
});
