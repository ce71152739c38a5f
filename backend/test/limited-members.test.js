import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, nowInstant, toInstant } from '@field-service/rules';
import { RateCounter } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
import { noteLastDays } from '../src/services/jobs/last-days.js';
import { pngOf } from './fixtures/images.js';
import { newAdmin } from './support/client.js';
import { holdPull } from './support/held-pull.js';
import { deviceOf, newMemberOn, succeeded } from './support/limited.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const POINT = { lat: 52, lng: -1 };
const DAYS = `from=${toInstant(Date.now() - DAY_MS).slice(0, 10)}&to=${toInstant(Date.now() + DAY_MS).slice(0, 10)}`;
const codeOf = async (call) => (await call).body.error?.code;
const namesOn = ({ records }) =>
  records
    .all('locations')
    .map(({ name }) => name)
    .sort();
const csv = (...lines) => new TextEncoder().encode(lines.join('\n'));

/** A workspace with a site in the north and one in the south, and a member in this `role` who is limited to the north. */
const setUp = async (role) => {
  await RateCounter.deleteMany();
  const admin = await newAdmin(url);
  const make = async (path, body, by = admin) => (await succeeded(by.post(path, body))).id;
  const [north, south] = [await make('/regions', { name: 'North' }), await make('/regions', { name: 'South' })];
  const near = await make('/locations', { name: 'Mill Lane', code: 'N1', regionId: north, ...POINT });
  const secret = { name: 'Quarry', code: 'S1', address: '7 Hidden Road', notes: 'Padlock 4471', regionId: south };
  const far = await make('/locations', { ...secret, ...POINT });
  const limited = await newMemberOn(admin, { role, regionIds: [north] });
  const assign = (locationId) => make('/tasks', { title: 'Inspect', locationId, assigneeId: limited.user.id });
  const change = (changes) => admin.patch(`/members/${limited.member.id}`, changes);
  return { admin, limited, make, assign, change, north, south, near, far };
};

/** Sends `[op, payload]` pairs from a device that last synced at `seenAt`. Gives each one's refusal, or "applied". */
const sendLate = async (client, seenAt, ...work) => {
  const sentAt = nowInstant();
  const items = work.map(([op, payload]) => ({
    id: randomUUID(),
    op,
    payload: { id: randomUUID(), ...payload },
    createdAt: sentAt,
    seenAt,
  }));
  const { results } = await succeeded(client.post('/sync', { sentAt, items }));
  return results.map(({ status, error }) => error?.code ?? status);
};

test('a limit must make sense, and each change is logged with its old and new values', async () => {
  const { admin, change, north, south } = await setUp('editor');
  const accessUntil = '2999-01-01T00:00:00.000Z';
  for (const bad of [
    {},
    { regionIds: north },
    { regionIds: ['unknown'] },
    { accessUntil: 'soon' },
    { role: 'admin', regionIds: [] },
  ]) {
    assert.equal((await change(bad)).status, 400, JSON.stringify(bad));
  }
  assert.equal((await admin.post('/invites', { role: 'admin', accessUntil })).status, 400);
  assert.equal((await admin.patch(`/members/${admin.member.id}`, { regionIds: [north] })).status, 400);

  await succeeded(change({ regionIds: [south], accessUntil }));
  await succeeded(change({ regionIds: [south, south], accessUntil }));
  const promoted = await succeeded(change({ role: 'admin' }));
  assert.deepEqual([promoted.regionIds, promoted.accessUntil], [null, null]);
  const log = (await admin.get('/audit')).body.items.reverse();
  const logged = (wanted) => log.filter(({ action }) => action === wanted).map(({ details }) => details);
  assert.deepEqual(
    logged('member.regions').map((one) => [one.fromNames, one.regionNames]),
    [
      [['North'], ['South']],
      [['South'], null],
    ],
  );
  assert.deepEqual(
    logged('member.lastDay').map((one) => [one.from, one.accessUntil]),
    [
      [null, accessUntil],
      [accessUntil, null],
    ],
  );
});

test('a task shows its site to a waiting device, and finishing it leaves only the name', async () => {
  const { limited, make, assign, far } = await setUp('viewer');
  await make('/defects', { locationId: far, text: 'Fence cut' });
  const device = deviceOf(limited);
  await device.pull();
  assert.deepEqual(namesOn(device), ['Mill Lane']);

  const held = await holdPull(limited, () => device.pull(25));
  const taskId = await assign(far);
  await held.answer;
  assert.deepEqual([namesOn(device), device.records.all('defects').length], [['Mill Lane', 'Quarry'], 1]);
  await make('/visits', { locationId: far, outcome: 'done' }, limited);
  for (const status of ['active', 'completed']) await succeeded(limited.post(`/tasks/${taskId}/status`, { status }));
  await device.pull();
  assert.deepEqual([namesOn(device), device.records.all('defects').length], [['Mill Lane'], 0]);
  assert.equal(device.records.get('tasks', taskId).locationName, 'Quarry');
  assert.equal((await limited.get(`/tasks/${taskId}`)).body.locationName, 'Quarry');
  const [row] = (await limited.get(`/reports/visits?${DAYS}`)).body.items;
  assert.deepEqual([row.location, row.region], ['Quarry', '']);
  assert.equal((await limited.get(`/locations/${far}`)).status, 404);
});

test('deleting a region takes its sites away, however many, and shows no others', async () => {
  const { admin, limited, make, north } = await setUp('editor');
  await make('/locations', { name: 'In no region', ...POINT });
  const rows = Array.from({ length: 450 }, (_, row) => `Site ${row},52,${row / 1000},North`);
  await succeeded(admin.post('/imports/locations', csv('name,lat,lng,region', ...rows)));
  const device = deviceOf(limited);
  await device.pull();
  assert.equal(namesOn(device).length, 451);
  await succeeded(admin.delete(`/regions/${north}`));
  await device.pull();
  assert.deepEqual([namesOn(device), (await limited.get('/locations')).body.items], [[], []]);
});

test('a limited editor edits only inside their regions, and cannot widen their own scope', async () => {
  const { limited, assign, north, south, near, far } = await setUp('editor');
  const site = { name: 'New', ...POINT };
  await succeeded(limited.post('/locations', { ...site, regionId: north }));
  const taken = await limited.patch(`/locations/${near}`, { code: 's1' });
  assert.equal(taken.body.error.message, 'The code s1 already belongs to another site.');
  assert.doesNotMatch(JSON.stringify(taken.body), /Quarry/);
  assert.equal(await codeOf(limited.post('/tasks', { title: 'Peek', locationCode: 'S1' })), 'not_found');
  assert.equal(await codeOf(limited.patch(`/tasks/${await assign(near)}`, { locationId: far })), 'not_found');

  const taskId = await assign(far);
  const refused = await Promise.all(
    [
      limited.post('/locations', site),
      limited.post('/locations', { ...site, regionId: south }),
      limited.patch(`/locations/${near}`, { regionId: south }),
      limited.patch(`/locations/${near}`, { regionId: null }),
      limited.patch(`/locations/${far}`, { regionId: north }),
      limited.post('/tasks', { title: 'Stay', locationId: far, assigneeId: limited.user.id }),
      limited.patch(`/tasks/${taskId}`, { title: 'Mine' }),
    ].map(codeOf),
  );
  assert.deepEqual(new Set(refused), new Set(['outside_regions']));
  assert.equal(await codeOf(limited.post('/photos', { locationId: far })), 'forbidden');
  for (const status of ['active', 'completed']) await succeeded(limited.post(`/tasks/${taskId}/status`, { status }));
  assert.equal(await codeOf(limited.post(`/tasks/${taskId}/status`, { status: 'active' })), 'forbidden');
});

test('field work is kept for 30 days though its site left scope first, and desk work is not', async () => {
  const { admin, limited, assign, change, near, far } = await setUp('editor');
  const taskId = await assign(far);
  const seenAt = (await limited.get('/sync')).body.now;
  await succeeded(admin.patch(`/tasks/${taskId}`, { assigneeId: null }));
  await succeeded(change({ regionIds: [] }));
  const photoId = randomUUID();
  const visit = ['visit.create', { locationId: far, outcome: 'done' }];
  const fieldWork = [
    ['task.status', { id: taskId, from: 'pending', status: 'active' }],
    ['note.create', { taskId, text: 'Oiled' }],
    ['task.status', { id: taskId, from: 'active', status: 'completed', ...POINT }],
    visit,
    ['defect.create', { id: 'cut', locationId: near, text: 'Fence cut' }],
    ['photo.create', { id: photoId, defectId: 'cut' }],
  ];
  const results = await sendLate(limited, seenAt, ...fieldWork, ['location.update', { id: near, name: 'Mine' }]);
  assert.deepEqual(results, [...fieldWork.map(() => 'applied'), 'not_found']);
  await succeeded(limited.put(`/photos/${photoId}/file`, pngOf(1)));
  assert.ok((await admin.get(`/photos/${photoId}`)).body.uploadedAt);

  assert.equal(await codeOf(limited.post('/visits', visit[1])), 'not_found');
  const [longAgo, earlier] = [31, 32].map((days) => toInstant(Date.now() - days * DAY_MS));
  await RECORDS.scopeChanges.collection.updateMany({ siteId: far }, { $set: { at: longAgo } });
  assert.deepEqual(await sendLate(limited, earlier, visit), ['not_found']);
});

test('reports, address look-up, imports and programmes know only the sites in scope', async () => {
  const { admin, limited, make, near, far } = await setUp('editor');
  for (const locationId of [near, far]) await make('/visits', { locationId, outcome: 'done' });
  assert.equal((await limited.get(`/reports?${DAYS}`)).body.visitCount, 1);
  const lookUp = async (client) => JSON.stringify((await client.get('/geocode?q=7 Hidden Road')).body);
  assert.match(await lookUp(admin), /Quarry/);
  assert.doesNotMatch(await lookUp(limited), /Quarry/);

  await succeeded(admin.post('/imports/locations?fileName=Quarry.csv', csv('name,lat,lng', 'Pit,50,1')));
  const file = csv('name,code,lat,lng,region', 'A,S1,51,1,North', 'B,B1,51,2,South', 'C,C1,51,3,', 'D,D1,51,4,North');
  for (const query of ['?dryRun=true', '']) {
    const report = await succeeded(limited.post(`/imports/locations${query}`, file));
    assert.deepEqual([report.created, report.updated, report.rejected.map(({ row }) => row)], [1, 0, [2, 3, 4]]);
    assert.doesNotMatch(JSON.stringify([report, (await limited.get('/imports')).body]), /Quarry/);
  }

  const round = { every: { count: 1, unit: 'year' }, leadDays: 0, startOn: '2999-01-01' };
  await make('/programmes', { ...round, title: 'Quarry gate', locationIds: [far] });
  const shared = await make('/programmes', { ...round, title: 'Fences', locationIds: [near, far] });
  const { items } = (await limited.get('/programmes')).body;
  assert.deepEqual(
    items.map(({ title, locationIds }) => [title, locationIds]),
    [['Fences', [near]]],
  );
  assert.deepEqual(
    (await limited.get(`/programmes/${shared}/sites`)).body.items.map((one) => one.locationId),
    [near],
  );
});

test('a limited editor has the contact details and positions only of those limited to a region of theirs', async () => {
  const { admin, limited, north, south } = await setUp('editor');
  const [neighbour, stranger] = await Promise.all(
    [[north, south], [south]].map((regionIds) => newMemberOn(admin, { role: 'viewer', regionIds })),
  );
  for (const person of [admin, neighbour, stranger]) {
    await succeeded(person.patch('/me', { sharingLocation: true }));
    await succeeded(person.put('/positions/me', { ...POINT, accuracyM: 5 }));
  }
  const reachable = (await limited.get('/members')).body.items.filter(({ email }) => email).map(({ id }) => id);
  assert.deepEqual(reachable.sort(), [limited.member.id, neighbour.member.id].sort());
  assert.deepEqual(
    (await limited.get('/positions')).body.items.map(({ memberId }) => memberId),
    [neighbour.member.id],
  );
});

test('the planner gives nobody a task outside their regions, or after their last day', async () => {
  const { admin, limited, make, change, near, far } = await setUp('viewer');
  const [inside, outside] = await Promise.all(
    [near, far].map((locationId) => make('/tasks', { title: 'Mow', locationId })),
  );
  const propose = () =>
    succeeded(admin.post('/day-plans/proposals', { day: '2999-01-07', userIds: [limited.user.id] }));
  const { people, left } = await propose();
  assert.deepEqual(
    [people[0].stops.map(({ taskId }) => taskId), left],
    [[inside], [{ taskId: outside, reason: 'nobody' }]],
  );
  await succeeded(change({ accessUntil: '2999-01-06T23:59:59Z' }));
  assert.deepEqual((await propose()).people[0].stops, []);
});

test('after the last day every call is refused, admins hear once of the open tasks, and a later day lets them back', async () => {
  const { admin, limited, assign, change, near } = await setUp('viewer');
  await assign(near);
  const held = await holdPull(limited);
  await succeeded(change({ accessUntil: '2020-01-01T00:00:00Z' }));
  const answers = [
    await held.answer,
    await limited.get('/locations'),
    await limited.post('/visits', { locationId: near, outcome: 'done' }),
  ];
  for (const { status, body } of answers) assert.match(`${status} ${body.error?.message}`, /^403 Your last day/);
  const account = (await limited.get('/me')).body;
  assert.deepEqual([account.member, account.workspace, account.accessEnded.workspaceName], [null, null, 'North Grid']);

  await Promise.all([noteLastDays(), noteLastDays()]);
  const told = (await admin.get('/inbox')).body.items.map(({ topic, notices }) => [topic, notices[0].values]);
  assert.deepEqual(told, [['access_ended', { name: 'Contractor', openTasks: 1 }]]);
  await succeeded(change({ accessUntil: '2999-01-01T00:00:00Z' }));
  assert.equal((await limited.get('/tasks')).body.items.length, 1);
});
