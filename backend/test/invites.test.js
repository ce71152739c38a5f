import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { extractText } from 'unpdf';
import { readAppLinks } from '../src/config/invites.config.js';
import { Invite, RateCounter } from '../src/models/accounts.model.js';
import { clientOf, newAccount, newAdmin } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const { url, stop } = await startStandIn({
  appLinks: readAppLinks({ APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: FINGERPRINT }),
});
after(stop);

const stranger = clientOf(url);
const named = (...names) => names.map((name) => ({ name }));
const invite = async (admin, people, role = 'viewer') => (await admin.post('/invites/batch', { role, people })).body;
const expire = ({ code }) => Invite.updateOne({ code }, { expiresAt: new Date(0).toISOString() });

test('a code tells its holder the workspace and the role, until it is used', async () => {
  const admin = await newAdmin(url);
  const { code, expiresAt } = (await admin.post('/invites', { role: 'editor', name: ' Ann Lee ' })).body;
  const preview = { code, workspaceName: 'North Grid', role: 'editor', name: 'Ann Lee', email: null, expiresAt };
  assert.deepEqual((await stranger.get(`/invites/${code.toLowerCase()}`)).body, preview);
  assert.equal((await (await newAccount(url, 'Ann')).post('/workspaces/join', { code })).body.member.role, 'editor');
  assert.equal((await stranger.get(`/invites/${code}`)).body.error.code, 'code_invalid');
});

test('an invite is refused if its last day has passed, and runs out with a last day that is near', async () => {
  const admin = await newAdmin(url);
  const ended = { role: 'viewer', accessUntil: '2020-01-01T00:00:00Z', people: named('Ann Lee') };
  for (const path of ['/invites', '/invites/batch']) {
    const { status, body } = await admin.post(path, ended);
    assert.deepEqual(
      [status, body.error.fields],
      [400, { accessUntil: 'That day has passed. Choose today or later.' }],
    );
  }
  assert.deepEqual((await admin.get('/invites?expired=true')).body.items, []);
  const accessUntil = new Date(Date.now() + 3_600_000).toISOString();
  assert.equal((await admin.post('/invites', { role: 'viewer', accessUntil })).body.expiresAt, accessUntil);
});

test('the same list again invites nobody twice, passes over who has joined, and renews what ran out', async () => {
  const admin = await newAdmin(url);
  const people = [...named('Ann Lee', 'Sam Roy', 'Sam Roy', 'Grid Admin'), { name: 'Bo', email: 'BO@example.com' }];
  const first = await invite(admin, people);
  assert.deepEqual([first.created, first.joined], [4, named('Grid Admin')]);
  const [ann, sam, otherSam, bo] = first.items;
  assert.equal(bo.email, 'bo@example.com');

  await (await newAccount(url, 'Annie')).post('/workspaces/join', ann);
  await expire(bo);
  const waiting = async (query) => (await admin.get(`/invites${query}`)).body.items.map(({ name }) => name).sort();
  assert.deepEqual(await waiting(''), ['Sam Roy', 'Sam Roy']);
  assert.deepEqual(await waiting('?expired=true'), ['Bo', 'Sam Roy', 'Sam Roy']);

  const second = await invite(admin, people);
  assert.deepEqual([second.created, second.joined], [1, named('Ann Lee', 'Grid Admin')]);
  assert.deepEqual(new Set(second.items.slice(0, 2)), new Set([sam, otherSam]));
  assert.deepEqual(await waiting('?expired=true'), ['Bo', 'Sam Roy', 'Sam Roy']);
  assert.equal((await invite(admin, people)).created, 0);
});

test('inviting someone again to another role voids the code that they were given', async () => {
  const admin = await newAdmin(url);
  const [before] = (await invite(admin, named('Ann'), 'admin')).items;
  const [now] = (await invite(admin, named('ann'))).items;
  assert.equal((await stranger.get(`/invites/${before.code}`)).status, 400);
  assert.equal((await stranger.get(`/invites/${now.code}`)).body.role, 'viewer');
});

test('a list that is empty, too long or has one bad line makes no invite', async () => {
  const admin = await newAdmin(url);
  for (const people of [
    [],
    named(...Array(201).fill('Ann')),
    named('Ann', ''),
    [{ name: 'Ann', email: 'no' }],
    'Ann',
  ]) {
    assert.equal((await invite(admin, people)).error.code, 'invalid');
  }
  assert.deepEqual((await admin.get('/invites')).body.items, []);
});

test('the sheet has twelve cards to a page, each with its name and link, and none that has run out', async () => {
  const admin = await newAdmin(url);
  const names = ['Lapsed', 'Łukasz Şahin', ...Array.from({ length: 12 }, (_, index) => `Fitter ${index}`)];
  const { items } = await invite(admin, named(...names));
  await expire(items[0]);
  const sheet = await admin.post('/invites/sheet', {
    server: 'https://example.org',
    codes: items.map(({ code }) => code),
  });
  const { totalPages, text } = await extractText(new Uint8Array(sheet.body), { mergePages: true });
  assert.equal(totalPages, 2);
  assert.doesNotMatch(text, /Lapsed/);
  for (const { name, code } of items.slice(1)) {
    assert.match(text, new RegExp(`${name}\\s+Scan to join North Grid\\s+https://example.org/join/${code}`));
  }
});

test('phones are told which native app may open invite links', async () => {
  const read = async (name) => (await fetch(`${url}/.well-known/${name}`)).json();
  assert.deepEqual((await read('apple-app-site-association')).applinks.details[0].appIDs, [
    'ABCDE12345.org.fieldservice.tracking',
  ]);
  assert.deepEqual((await read('assetlinks.json'))[0].target.sha256_cert_fingerprints, [FINGERPRINT]);
  assert.deepEqual(readAppLinks({}), {});
  assert.throws(() => readAppLinks({ ANDROID_CERT_SHA256: 'AB:CD' }), /ANDROID_CERT_SHA256 must be/);
});

test('wrong codes count against the address that tried them', async () => {
  const { code } = (await (await newAdmin(url)).post('/invites', { role: 'viewer' })).body;
  await RateCounter.deleteMany();
  await stranger.get('/invites/WRONG1');
  await RateCounter.updateMany({}, { points: 1e6 });
  assert.equal((await stranger.get(`/invites/${code}`)).status, 429);
});
