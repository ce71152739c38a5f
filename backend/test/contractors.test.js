import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clientOf, newAdmin } from './support/client.js';
import { deviceOf, newLeaver, newMemberOn, succeeded } from './support/limited.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const admin = await newAdmin(url);
const make = async (path, body, by = admin) => (await succeeded(by.post(path, body))).id;
const itemsOf = async (client, path) => (await succeeded(client.get(path))).items;
const [north, south] = [await make('/regions', { name: 'North' }), await make('/regions', { name: 'South' })];
const near = await make('/locations', { name: 'Mill Lane', code: 'N1', regionId: north, lat: 52, lng: -1 });
const far = await make('/locations', { name: 'Quarry', code: 'S1', regionId: south, lat: 51, lng: -1 });
const foreman = await newMemberOn(admin, { role: 'editor', regionIds: [north] });
const leaver = await newLeaver(admin, 'viewer');
const YEARLY = { every: { count: 1, unit: 'year' }, leadDays: 0 };

test('a limited editor has the bases, and sets the hours and absences, only of those who share a region', async () => {
  const mate = await newMemberOn(admin, { role: 'viewer', regionIds: [north] });
  const hours = { from: '08:00', to: '16:00', weekdays: [1], baseLat: 52.1, baseLng: -1 };
  const taskIds = [await make('/tasks', { title: 'Mow', locationId: near })];
  const dealingsWith = async ({ member: { id, userId } }) => {
    const absence = { userId, from: '2998-01-01', to: '2998-01-02' };
    await succeeded(admin.put(`/members/${id}/workday`, hours));
    const { workday } = (await itemsOf(foreman, '/members')).find((one) => one.id === id);
    const plan = await succeeded(
      foreman.post('/day-plans/proposals', { day: '2999-01-07', userIds: [userId], taskIds }),
    );
    const changes = [
      await foreman.put(`/members/${id}/workday`, hours),
      await foreman.post('/absences', absence),
      await foreman.delete(`/absences/${await make('/absences', absence)}`),
    ];
    return [workday.to, workday.baseLat, plan.people[0].travelMin > 0, ...changes.map(({ status }) => status)];
  };
  assert.deepEqual(await dealingsWith(mate), ['16:00', 52.1, true, 200, 201, 204]);
  assert.deepEqual(await dealingsWith(admin), ['16:00', null, false, 403, 403, 403]);
});

test('a programme of other regions is out of scope, and leaves the device when it becomes one', async () => {
  const device = deviceOf(foreman);
  const id = await make('/programmes', { ...YEARLY, title: 'Locks', startOn: '2999-01-01', regionIds: [south] });
  for (const regionIds of [[south], [north, south], [south], []]) {
    await succeeded(admin.patch(`/programmes/${id}`, { regionIds }));
    await device.pull();
    const seen = [Boolean(device.records.get('programmes', id)), (await foreman.get(`/programmes/${id}/sites`)).status];
    assert.deepEqual(seen, regionIds.length === 1 ? [false, 404] : [true, 200]);
  }
});

test('a task by the code of a hidden site is refused as one by an unknown code is', async () => {
  const answerTo = async (locationCode) => (await foreman.post('/tasks', { title: 'Peek', locationCode })).body;
  assert.deepEqual(await answerTo('S1'), await answerTo('S2'));
  assert.equal((await answerTo('N1')).locationId, near);
});

test('a limited editor is offered only the removed tasks that they can restore', async () => {
  for (const locationId of [near, far]) {
    const id = await make('/tasks', { title: 'Paint', locationId, assigneeId: foreman.user.id });
    await succeeded(admin.delete(`/tasks/${id}`));
  }
  const [task, ...others] = await itemsOf(foreman, '/removed-tasks');
  assert.deepEqual([task.locationId, others], [near, []]);
  await succeeded(foreman.post(`/tasks/${task.id}/restore`, {}));
});

test('the row of a site that was moved out of scope is rejected, in the preview too', async () => {
  const file = new TextEncoder().encode('name,lat,lng,region\nPole 1,52.5,-1,North');
  await succeeded(foreman.post('/imports/locations', file));
  const { id } = (await itemsOf(admin, '/locations')).find(({ name }) => name === 'Pole 1');
  await succeeded(admin.patch(`/locations/${id}`, { regionId: south }));
  for (const query of ['?dryRun=true', '']) {
    const { created, rejected } = await succeeded(foreman.post(`/imports/locations${query}`, file));
    assert.deepEqual([created, rejected[0].message], [0, 'You can add and edit only within your own regions.']);
  }
});

test('work from a programme or an alarm is not lost with someone whose last day has passed', async () => {
  const assigneeId = leaver.user.id;
  const round = { ...YEARLY, title: 'Fence', startOn: '2020-01-01', locationIds: [far], assigneeId };
  const programmeId = await make('/programmes', round);
  // Reading a programme's sites brings its tasks up to date.
  await itemsOf(admin, `/programmes/${programmeId}/sites`);
  assert.equal((await itemsOf(admin, '/tasks')).find((task) => task.programmeId === programmeId).assigneeId, null);

  const alarm = clientOf(url, (await succeeded(admin.post('/api-keys', { name: 'Alarm' }))).key);
  const id = await make('/tasks', { title: 'Door', locationCode: 'S1', assigneeId }, alarm);
  const isTold = async (client) => JSON.stringify(await itemsOf(client, '/inbox')).includes(id);
  assert.deepEqual([await isTold(admin), await isTold(foreman)], [true, false]);
});

test('someone whose last day has passed cannot start sharing their position', async () => {
  assert.equal((await leaver.patch('/me', { sharingLocation: true })).body.error.code, 'no_workspace');
});
