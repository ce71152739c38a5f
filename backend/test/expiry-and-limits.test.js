import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@field-service/rules';
import { Invite, Session } from '../src/models/accounts.model.js';
import { clientOf, newAccount, newAdmin, newMember, PASSWORD } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { startTwoServers } from './support/two-servers.js';

const [url, secondUrl] = await startTwoServers({ proxyHops: 1 });

const daysUntil = (time) => Math.round((new Date(time) - Date.now()) / DAY_MS);

test('a session in use is renewed for 60 days, and an unused one lapses', async () => {
  const account = await newAccount(url, 'Idle');
  const theirs = { userId: account.user.id };
  await Session.updateOne(theirs, { expiresAt: Date.now() + DAY_MS });
  await account.get('/me');
  assert.equal(daysUntil((await Session.findOne(theirs)).expiresAt), 60);
  await Session.updateOne(theirs, { expiresAt: Date.now() - 1 });
  assert.equal((await account.get('/me')).status, 401);
});

test('an invite lasts 7 days', async () => {
  const { code, expiresAt } = (await (await newAdmin(url)).post('/invites', { role: 'viewer' })).body;
  assert.equal(daysUntil(expiresAt), 7);
  await Invite.updateOne({ code }, { expiresAt: new Date(Date.now() - 1).toISOString() });
  const { status, body } = await (await newAccount(url, 'Late')).post('/workspaces/join', { code });
  assert.deepEqual([status, body.error.message], [400, 'Code invalid or expired']);
});

test('wrong passwords are counted across processes, for the address that the proxy reports', async () => {
  const { email } = (await newAccount(url, 'Target')).user;
  const signIn = async (server, address, password) => {
    const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': address };
    const body = JSON.stringify({ email, password });
    return (await fetch(`${server}/api/auth/sign-in`, { method: 'POST', headers, body })).status;
  };
  for (let tries = 0; tries < 10; tries += 1)
    assert.equal(await signIn(tries % 2 ? url : secondUrl, '127.0.0.2', 'wrong'), 401);
  assert.equal(await signIn(url, '127.0.0.2', PASSWORD), 429);
  assert.equal(await signIn(url, '127.0.0.3', PASSWORD), 200);
});

test('a change made through one process wakes a request held by another', async () => {
  const admin = await newAdmin(url);
  const held = await holdPull(clientOf(secondUrl, admin.token));
  await admin.post('/regions', { name: 'North' });
  assert.equal((await held.answer).body.changes.regions[0].name, 'North');
});

test('an idle connection outlasts a proxy that keeps it for two minutes', async () => {
  assert.equal((await fetch(`${url}/api/health`)).headers.get('keep-alive'), 'timeout=130');
});

test('answers carry security headers and no CORS grant', async () => {
  const { headers } = await fetch(`${url}/api/health`, { headers: { Origin: 'http://localhost:1' } });
  assert.match(headers.get('content-security-policy'), /default-src 'self'/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('a reset code lasts an hour', async (t) => {
  const admin = await newAdmin(url);
  const { member, user } = await newMember(admin, 'viewer');
  const { code } = (await admin.post(`/members/${member.id}/reset-code`)).body;
  const resetAfter = async (minutes) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + minutes * MINUTE_MS });
    const { status } = await admin.post('/auth/reset-password', { email: user.email, code, password: PASSWORD });
    t.mock.timers.reset();
    return status;
  };
  assert.deepEqual([await resetAfter(61), await resetAfter(55)], [400, 204]);
});
