import assert from 'node:assert/strict';
import { finished } from 'node:stream/promises';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@field-service/rules';
import mongoose from 'mongoose';
import { eventually } from '../src/database/mongod.js';
import { HandOver } from '../src/models/accounts.model.js';
import { startHandOver } from '../src/services/team/hand-overs.js';
import { retire } from '../src/services/team/members.js';
import { commit } from '../src/services/writes/commit.js';
import { itemOf, sendItems } from './support/aged-workspace.js';
import { clientOf, newAccount, newAdmin, newMember, PASSWORD } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { startTwoServers } from './support/two-servers.js';

const [url, secondUrl] = await startTwoServers();
const { db } = mongoose.connection;
const anyone = clientOf(url);

const signIn = async (email, password = PASSWORD) => (await anyone.post('/auth/sign-in', { email, password })).status;
const codeFor = async (admin, { member }) => (await admin.post(`/members/${member.id}/reset-code`)).body.code;
const reset = async ({ user: { email } }, code) =>
  (await anyone.post('/auth/reset-password', { email, code, password: PASSWORD })).status;
const openTasksOf = async (admin, { user }) =>
  (await admin.get(`/tasks?status=pending&assigneeId=${user.id}`)).body.items;

const giveTasks = async (admin, { user }, length) => {
  const locationId = (await admin.post('/locations', { name: 'Mill Lane', lat: 52, lng: -1 })).body.id;
  const items = Array.from({ length }, () =>
    itemOf('task.create', { title: 'Inspect', locationId, assigneeId: user.id }),
  );
  await sendItems(admin, items);
  return items.map(({ payload }) => payload);
};

test('a reset code is void once either party changes role, or its issuer is removed', async () => {
  const owner = await newAdmin(url);
  const changes = [
    (issuer) => owner.delete(`/members/${issuer.id}`),
    (issuer) => owner.patch(`/members/${issuer.id}`, { role: 'editor' }),
    (issuer, subject) => owner.patch(`/members/${subject.id}`, { role: 'viewer' }),
  ];
  for (const change of changes) {
    const [issuer, subject] = [await newMember(owner, 'admin'), await newMember(owner, 'editor')];
    const code = await codeFor(issuer, subject);
    await change(issuer.member, subject.member);
    assert.equal(await reset(subject, code), 400);
  }
});

test('a member’s base, which may be their home, is erased when they delete their account', async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const { id, workday } = viewer.member;
  const storedBase = async () => (await db.collection('members').findOne({ id })).workday.baseLat;
  await admin.put(`/members/${id}/workday`, { ...workday, baseLat: 52.5, baseLng: -1 });
  assert.equal(await storedBase(), 52.5);
  await viewer.delete('/me', { password: PASSWORD });
  assert.equal(await storedBase(), null);
});

test('a reset clears the count of wrong passwords', async () => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  for (let tries = 0; tries < 10; tries += 1) await signIn(viewer.user.email, 'wrong');
  assert.equal(await signIn(viewer.user.email), 429);
  await reset(viewer, await codeFor(admin, viewer));
  assert.equal(await signIn(viewer.user.email), 200);
});

test('correcting an e-mail takes the password and an address that is free', async () => {
  const [admin, other] = [await newAdmin(url), await newAccount(url, 'Other')];
  const change = async (email, password) => (await admin.patch('/me', { email, password })).body;
  assert.equal((await change('right@example.com')).error.code, 'invalid');
  assert.equal((await change('right@example.com', 'wrong')).error.code, 'wrong_password');
  assert.equal((await change(other.user.email, PASSWORD)).error.code, 'email_taken');
  const { user, member } = await change(' Right@Example.com', PASSWORD);
  assert.deepEqual([user.email, member.email], ['right@example.com', 'right@example.com']);
  assert.deepEqual([await signIn(admin.user.email), await signIn(user.email)], [401, 200]);
});

test('the end of a session or a membership answers a sync held by another process', async () => {
  const admin = await newAdmin(url);
  const endings = [
    (viewer) => viewer.post('/auth/sign-out'),
    async (viewer) => reset(viewer, await codeFor(admin, viewer)),
    (viewer) => admin.delete(`/members/${viewer.member.id}`),
  ];
  const statuses = [];
  for (const end of endings) {
    const viewer = await newMember(admin, 'viewer');
    const held = await holdPull(clientOf(secondUrl, viewer.token));
    const unwoken = sleep(20_000, { status: 'still held' }, { ref: false });
    await end(viewer);
    statuses.push((await Promise.race([held.answer, unwoken])).status);
  }
  assert.deepEqual(statuses, [401, 401, 403]);
});

test('a hand-over that a killed process began is finished, also if its successor has left since', async () => {
  const admin = await newAdmin(url);
  const [first, second] = [await newMember(admin, 'viewer'), await newMember(admin, 'viewer')];
  await giveTasks(admin, first, 600);
  await commit(admin.workspace.id, async (tx) => {
    await tx.runRules(() => [first, second].map(({ user }) => retire(tx, tx.actor(user.id))));
    await startHandOver(first.member, { actorId: second.user.id, successorId: second.user.id }, tx.session);
    await startHandOver(second.member, { actorId: admin.user.id, successorId: admin.user.id }, tx.session);
  });
  await eventually(async () => !(await HandOver.exists()));
  assert.equal((await openTasksOf(admin, admin)).length, 600);
});

test('a task assigned while the clock was three hours fast is handed over', async (t) => {
  const admin = await newAdmin(url);
  const viewer = await newMember(admin, 'viewer');
  const [{ id }] = await giveTasks(admin, admin, 1);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3 * HOUR_MS });
  await admin.patch(`/tasks/${id}`, { assigneeId: viewer.user.id });
  t.mock.timers.reset();
  await admin.delete(`/members/${viewer.member.id}?handOverTo=${admin.user.id}`);
  assert.equal((await openTasksOf(admin, admin)).length, 1);
});

test('the only member’s leaving erases the workspace and its files, and no other', async () => {
  const admins = [await newAdmin(url), await newAdmin(url)];
  for (const admin of admins) {
    const former = await newMember(admin, 'viewer');
    await giveTasks(admin, former, 1);
    await admin.delete(`/members/${former.member.id}`);
    const bucket = new mongoose.mongo.GridFSBucket(db, { bucketName: 'photofiles' });
    const workspaceId = admin.workspace.id;
    await finished(bucket.openUploadStream(workspaceId, { metadata: { workspaceId } }).end('photo'));
  }
  const tracesOf = async ({ workspace }) => {
    const documents = await Promise.all((await db.collections()).map((collection) => collection.find().toArray()));
    return documents.flat().filter((document) => JSON.stringify(document).includes(workspace.id));
  };
  const kept = (await tracesOf(admins[1])).length;
  assert.equal((await admins[0].delete('/me', { password: PASSWORD })).status, 204);
  assert.deepEqual(await tracesOf(admins[0]), []);
  assert.equal((await tracesOf(admins[1])).length, kept);
  assert.equal(await db.collection('photofiles.chunks').countDocuments(), 1);
});
