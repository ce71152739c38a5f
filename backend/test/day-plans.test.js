import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dayOf, LIMITS, nowInstant } from '@field-service/rules';
import { newAdmin, newMember, noonZone } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
after(stop);

// A Monday.
const day = '2999-01-07';
const admin = await newAdmin(url);
const [early, absent] = [await newMember(admin, 'viewer'), await newMember(admin, 'viewer')];
const userIds = [early.user.id, absent.user.id];

test('a proposal follows bases, hours, absences and the workspace’s speed, and changes nothing', async () => {
  await admin.patch('/workspaces/current', { speedKmh: 60 });
  await admin.put(`/members/${early.member.id}/workday`, {
    from: '07:00',
    to: '09:00',
    weekdays: [1],
    baseLat: 52,
    baseLng: -1,
  });
  await admin.post('/absences', { userId: absent.user.id, from: day, to: day });
  await admin.post('/locations', { id: 'site', name: 'Mill Lane', lat: 52.1, lng: -1 });
  await admin.post('/tasks', { id: 'fault', title: 'Fault', locationId: 'site', urgent: true, durationMin: 90 });
  await admin.post('/tasks', { id: 'routine', title: 'Inspect', locationId: 'site' });
  const before = (await admin.get('/tasks')).body;

  // 11.12 km each way, at a kilometre a minute.
  const stops = [{ taskId: 'fault', arriveAt: `${day}T07:11:07.000Z`, leaveAt: `${day}T08:41:07.000Z` }];
  assert.deepEqual((await admin.post('/day-plans/proposals', { day, userIds })).body, {
    people: [
      { userId: early.user.id, stops, travelMin: 22 },
      { userId: absent.user.id, stops: [], travelMin: 0 },
    ],
    left: [{ taskId: 'routine', reason: 'no_room' }],
  });
  const { people, left } = (await admin.post('/day-plans/proposals', { day, userIds, taskIds: ['routine', 'gone'] }))
    .body;
  assert.deepEqual([people[0].stops[0].taskId, left], ['routine', [{ taskId: 'gone', reason: 'not_open' }]]);
  assert.deepEqual((await admin.get('/tasks')).body, before);
});

test('today’s proposal sets off from where its person last finished a task', async () => {
  const zone = noonZone();
  const owner = await newAdmin(url, zone);
  const workday = { from: '08:00', to: '20:00', weekdays: [1, 2, 3, 4, 5, 6, 7], baseLat: 52, baseLng: -1 };
  await owner.put(`/members/${owner.member.id}/workday`, workday);
  await owner.post('/locations', { id: 'moor', name: 'Moor Top', lat: 52.3597, lng: -1 });
  for (const id of ['first', 'second']) {
    await owner.post('/tasks', { id, title: id, locationId: 'moor', assigneeId: owner.user.id });
  }
  const request = { day: dayOf(nowInstant(), zone), userIds: [owner.user.id] };
  const travelMin = async () => (await owner.post('/day-plans/proposals', request)).body.people[0].travelMin;

  assert.equal(await travelMin(), 120);
  for (const status of ['active', 'completed']) await owner.post('/tasks/first/status', { status });
  assert.equal(await travelMin(), 60);
});

test('a viewer sees only their own working day and absences', async () => {
  const withWorkday = (await early.get('/members')).body.items.filter((member) => member.workday);
  assert.deepEqual(
    withWorkday.map(({ userId }) => userId),
    [early.user.id],
  );
  const counts = await Promise.all([early, absent].map(async ({ get }) => (await get('/absences')).body.items.length));
  assert.deepEqual(counts, [0, 1]);
});

test('two edits of one working day both stand, though the later was made without seeing the earlier', async () => {
  const { id, workday: seen } = (await newMember(admin, 'editor')).member;
  await admin.put(`/members/${id}/workday`, { ...seen, weekdays: [6, 7], baseLat: 52, baseLng: -1 });
  const now = new Date().toISOString();
  const edit = { op: 'member.workday', payload: { ...seen, id, to: '15:00' }, base: { workday: seen } };
  await admin.post('/sync', { sentAt: now, items: [{ id: 'edit', createdAt: now, ...edit }] });
  const { workday } = (await admin.get('/members')).body.items.find((member) => member.id === id);
  assert.deepEqual(workday, { from: '08:00', to: '15:00', weekdays: [6, 7], baseLat: 52, baseLng: -1 });
});

test('bad hours, a backwards absence and too large a day are refused with the cause', async () => {
  const answers = [
    await admin.put(`/members/${early.member.id}/workday`, { from: '17:00', to: '08:00', weekdays: [1] }),
    await admin.post('/absences', { userId: early.user.id, from: day, to: '2999-01-01' }),
    await admin.post('/day-plans/proposals', { day, userIds, taskIds: Array(LIMITS.plannedTasks + 1).fill('task') }),
  ];
  assert.deepEqual(
    answers.map(({ status, body }) => `${status} ${body.error.message}`),
    [
      '400 The working day must end after it starts.',
      '400 An absence must not end before it starts.',
      '413 A day is planned from at most 5,000 tasks. Narrow the choice.',
    ],
  );
});
