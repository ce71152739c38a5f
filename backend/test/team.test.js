import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import mongoose from 'mongoose';
import { clientOf, newAccount, newAdmin, newMember, PASSWORD } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const anyone = clientOf(url);
const NEW_PASSWORD = 'a different password';
const signIn = ({ user }, password = PASSWORD) => anyone.post('/auth/sign-in', { email: user.email, password });
const reset = ({ user }, code) =>
  anyone.post('/auth/reset-password', { email: user.email, code, password: NEW_PASSWORD });
const resetCode = async (admin, { member }) => (await admin.post(`/members/${member.id}/reset-code`)).body.code;
const statusOf = async (call) => (await call).status;
const times = (count, make) => Promise.all(Array.from({ length: count }, make));
const taskFor = async (admin, { user }) => {
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
  return (await admin.post('/tasks', { title: 'Inspect', locationId: site.id, assigneeId: user.id })).body;
};

test('of twenty accounts that redeem one code at once, one joins', async () => {
  const { code } = (await (await newAdmin(url)).post('/invites', { role: 'viewer' })).body;
  const accounts = await times(20, () => newAccount(url, 'Hopeful'));
  const statuses = await Promise.all(accounts.map((account) => statusOf(account.post('/workspaces/join', { code }))));
  assert.deepEqual(statuses.sort(), [200, ...Array(19).fill(400)]);
});

test('a revoked code leaves the list and lets nobody in', async () => {
  const admin = await newAdmin(url);
  const { code } = (await admin.post('/invites', { role: 'editor' })).body;
  assert.equal((await admin.get('/invites')).body.items[0].code, code);
  assert.equal(await statusOf(admin.delete(`/invites/${code}`)), 204);
  assert.deepEqual((await admin.get('/invites')).body.items, []);
  const { body } = await (await newAccount(url, 'Late')).post('/workspaces/join', { code });
  assert.equal(body.error.message, 'Code invalid or expired');
});

for (const [verb, oust] of Object.entries({
  demote: (by, { member }) => by.patch(`/members/${member.id}`, { role: 'viewer' }),
  remove: (by, { member }) => by.delete(`/members/${member.id}`),
})) {
  test(`two admins ${verb} each other at once, and an admin remains`, async () => {
    const first = await newAdmin(url);
    const second = await newMember(first, 'admin');
    const answers = await Promise.all([oust(first, second), oust(second, first)]);
    assert.equal(answers.filter(({ status }) => status === 403).length, 1);
    const survivor = answers[0].status === 403 ? second : first;
    assert.equal((await oust(survivor, survivor)).body.error.code, 'last_admin');
  });
}

test('a demotion answers a held sync with a reset, and bites on the next call', async () => {
  const admin = await newAdmin(url);
  const editor = await newMember(admin, 'editor');
  await taskFor(admin, admin);
  const held = await holdPull(editor);
  await admin.patch(`/members/${editor.member.id}`, { role: 'viewer' });
  const { body } = await held.answer;
  assert.deepEqual([body.reset, body.changes.tasks], [true, []]);
  assert.equal(await statusOf(editor.post('/locations', { name: 'X', lat: 1, lng: 1 })), 403);
});

test('removal hands over open tasks, voids codes and frees the account', async () => {
  const admin = await newAdmin(url);
  const [leaver, heir] = [await newMember(admin, 'admin'), await newMember(admin, 'viewer')];
  const task = await taskFor(admin, leaver);
  const { code } = (await leaver.post('/invites', { role: 'admin' })).body;
  const remove = ({ user }) => statusOf(admin.delete(`/members/${leaver.member.id}?handOverTo=${user.id}`));
  assert.equal(await remove(leaver), 400);
  assert.equal(await remove(heir), 204);
  assert.equal((await heir.get(`/tasks/${task.id}`)).body.assigneeId, heir.user.id);
  assert.equal((await leaver.get('/tasks')).body.error.code, 'no_workspace');
  assert.equal(await statusOf(leaver.post('/workspaces/join', { code })), 400);
  assert.equal(await statusOf(leaver.post('/workspaces', { name: 'Own' })), 201);
  const { items, next } = (await admin.get('/audit?limit=1')).body;
  assert.deepEqual([items[0].action, items[0].details.userId], ['member.remove', leaver.user.id]);
  assert.equal((await admin.get(`/audit?after=${next}`)).body.items[0].action, 'invite.create');
});

test('turning sharing off, signing out and removal each erase the position', async () => {
  const admin = await newAdmin(url);
  const positions = mongoose.connection.collection('positions');
  for (const act of [
    (viewer) => viewer.patch('/me', { sharingLocation: false }),
    (viewer) => viewer.post('/auth/sign-out'),
    (viewer) => admin.delete(`/members/${viewer.member.id}`),
  ]) {
    const viewer = await newMember(admin, 'viewer');
    const key = { workspaceId: admin.workspace.id, memberId: viewer.member.id };
    await positions.insertOne({ ...key });
    await act(viewer);
    assert.equal(await positions.countDocuments(key), 0);
  }
});

test('a profile or workspace edit changes only what it may', async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const { body } = await viewer.patch('/me', { name: 'Renamed', role: 'admin', workspaceId: 'other' });
  assert.deepEqual([body.member.name, body.member.role, body.workspace.id], ['Renamed', 'viewer', admin.workspace.id]);
  assert.equal(await statusOf(viewer.patch('/me', { name: { $ne: null } })), 400);
  await admin.patch('/workspaces/current', { timeZone: 'Asia/Tokyo', ownerId: viewer.user.id });
  const { user, workspace } = (await viewer.get('/me')).body;
  assert.deepEqual([user.name, workspace.timeZone, workspace.ownerId], ['Renamed', 'Asia/Tokyo', admin.user.id]);
});

test('a password change ends the other sessions only', async () => {
  const account = await newAccount(url, 'Careful');
  const other = clientOf(url, (await signIn(account)).body.token);
  assert.equal(await statusOf(account.post('/me/password', { current: 'wrong', password: NEW_PASSWORD })), 400);
  assert.equal(await statusOf(account.post('/me/password', { current: PASSWORD, password: NEW_PASSWORD })), 204);
  assert.deepEqual([await statusOf(account.get('/me')), await statusOf(other.get('/me'))], [200, 401]);
});

test('a reset code works once, ends sessions and names who issued it', async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const code = await resetCode(admin, viewer);
  assert.equal(await statusOf(reset(viewer, code.toLowerCase())), 204);
  assert.equal(await statusOf(reset(viewer, code)), 400);
  assert.equal(await statusOf(viewer.get('/me')), 401);
  assert.equal((await signIn(viewer, NEW_PASSWORD)).body.user.resetIssued.by, admin.user.name);
});

test('a reset code is void after five wrong tries, promotion to admin or removal', async () => {
  const admin = await newAdmin(url);
  for (const spoil of [
    (viewer) => times(5, () => reset(viewer, 'WRONG')),
    ({ member }) => admin.patch(`/members/${member.id}`, { role: 'admin' }),
    ({ member }) => admin.delete(`/members/${member.id}`),
  ]) {
    const viewer = await newMember(admin, 'viewer');
    const code = await resetCode(admin, viewer);
    await spoil(viewer);
    assert.equal((await reset(viewer, code)).body.error.code, 'code_invalid');
  }
  assert.equal(await statusOf(admin.post(`/members/${admin.member.id}/reset-code`)), 409);
});

test('deleting an account erases contact details, and the last admin must go last', async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const task = await taskFor(admin, viewer);
  assert.equal(await statusOf(admin.delete('/me', { password: PASSWORD })), 409);
  assert.equal(await statusOf(viewer.delete('/me', { password: 'wrong' })), 400);
  assert.equal(await statusOf(viewer.delete('/me', { password: PASSWORD })), 204);
  assert.equal(await statusOf(signIn(viewer)), 401);
  assert.equal((await admin.get(`/tasks/${task.id}`)).body.assigneeId, null);
  assert.equal(await mongoose.connection.collection('members').countDocuments({ email: viewer.user.email }), 0);
  assert.equal(await statusOf(admin.delete('/me', { password: PASSWORD })), 204);
});

test('ten wrong passwords lock that account from that address, even when sent at once', async () => {
  const [account, neighbour] = await times(2, () => newAccount(url, 'Forgetful'));
  assert.deepEqual((await signIn(neighbour, 'wrong')).body, (await signIn({ user: { email: 'no@example.com' } })).body);
  const statuses = await times(12, () => statusOf(signIn(account, 'wrong')));
  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), 429, 429]);
  assert.equal(await statusOf(signIn(account)), 429);
  assert.deepEqual(await times(12, () => statusOf(signIn(neighbour))), Array(12).fill(200));
});
