import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, MINUTE_MS, toInstant } from '@field-service/rules';
import { groupRefused } from '../src/utils/outbox-entries';
import { newAdmin, newMember } from './support/server';
import { newDevice, sleep } from './support/device';

const PLACE = { lat: 52, lng: -1 };
const online = async (person, settings) => (await newDevice(person, settings)).caughtUp();
const listOf = async (person, path) => (await person.api('get', path)).items;
const sitesNamed = (count) =>
  Array.from({ length: count }, (_, n) => ({ payload: { id: randomUUID(), name: `Site ${n}` } }));

let admin;
let site;
let task;

beforeEach(async () => {
  admin = await newAdmin();
  site = await admin.api('post', '/locations', { name: 'Mill Lane', ...PLACE });
  task = await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id });
});

test('a visit whose reply is dropped is sent again and saved once', async () => {
  const posts = [];
  const device = await online(admin, { tamper: (body) => void posts.push(body) });
  device.blocks = (method) => method === 'get';
  device.losses.push('reply');
  await device.submit('visit.create', { locationId: site.id, outcome: 'done' });
  await device.until(() => posts.length > 1);
  await device.caughtUp();
  expect(await listOf(admin, '/visits')).toHaveLength(1);
  expect(device.state().parked).toEqual([]);
});

test('an edit to a site since deleted is parked with its reason, and the notes behind it arrive', async () => {
  const doomed = await admin.api('post', '/locations', { name: 'Old Yard', ...PLACE });
  const device = await online(admin);
  device.offline = true;
  await device.submit('location.update', { id: doomed.id, notes: 'Gate code 4411' });
  for (const text of ['First', 'Second']) await device.submit('note.create', { taskId: task.id, text });
  await admin.api('delete', `/locations/${doomed.id}`);
  await device.caughtUp();
  await device.restart();
  expect((await listOf(admin, `/tasks/${task.id}/notes`)).map(({ text }) => text)).toEqual(['First', 'Second']);
  const error = { message: 'Old Yard has been deleted. An admin can restore it.' };
  expect(device.state().parked).toMatchObject([{ error, parts: [{ payload: { notes: 'Gate code 4411' } }] }]);
});

test('work that depends on a refused item is parked with it, and a retry keeps a visit’s time', async () => {
  const device = await online(admin);
  device.offline = true;
  const { id: locationId } = await device.submit('location.create', { name: 'New Yard', code: 'A1', ...PLACE });
  await device.submit('task.update', { id: task.id, title: 'Mend' });
  const { id: taskId } = await device.submit('task.create', { title: 'Survey', locationId });
  await device.submit('note.create', { taskId, text: 'Level ground' });
  const visit = await device.submit('visit.create', { locationId, outcome: 'done' });
  await admin.api('patch', `/locations/${site.id}`, { code: 'A1' });
  await admin.api('delete', `/tasks/${task.id}`);
  await device.caughtUp();
  const groups = groupRefused(device.state().parked);
  expect(groups.map((group) => group.map(({ op }) => op))).toEqual([
    ['location.create', 'task.create', 'note.create', 'visit.create'],
    ['task.update'],
  ]);

  await admin.api('patch', `/locations/${site.id}`, { code: 'B2' });
  await device.caughtUp();
  await sleep(1500);
  for (const entry of groups[0]) await device.replica.retry(entry);
  await device.caughtUp();
  expect(await listOf(admin, `/tasks/${taskId}/notes`)).toHaveLength(1);
  expect(Date.parse((await listOf(admin, '/visits'))[0].at) - Date.parse(visit.at)).toBeLessThan(1500);
  expect(device.state().parked).toHaveLength(1);
});

test('50 queued changes stay visible and pending after a restart, and through pulls while uploads fail', async () => {
  const device = await online(admin);
  device.blocks = (method) => method === 'post';
  for (let n = 0; n < 49; n += 1) await device.submit('note.create', { taskId: task.id, text: `Note ${n}` });
  await device.submit('location.update', { id: site.id, name: 'Mill Lane North' });
  await device.restart();
  await admin.api('patch', `/locations/${site.id}`, { type: 'Substation' });
  await device.until(({ records, stalled }) => stalled && records.get('locations', site.id).type);
  const { records, pendingIds } = device.state();
  expect(records.get('locations', site.id)).toMatchObject({ name: 'Mill Lane North', type: 'Substation' });
  expect([site, ...records.all('notes')].filter(({ id }) => pendingIds.has(id))).toHaveLength(50);
  await device.caughtUp();
  expect(await listOf(admin, `/tasks/${task.id}/notes`)).toHaveLength(49);
});

const inAYear = (instant) => toInstant(Date.parse(instant) + 365 * DAY_MS);
const yearFast = ({ sentAt, items, ...rest }) => ({
  ...rest,
  sentAt: inAYear(sentAt),
  items: items.map((item) => ({ ...item, createdAt: inAYear(item.createdAt) })),
});

// With a clock that is wrong, the server dates work later by its time in transit. No test's upload takes this long.
const tenMinutesAgo = ({ items, ...rest }) => ({
  ...rest,
  items: items.map((item) => ({
    ...item,
    seenAt: null,
    createdAt: toInstant(Date.parse(item.createdAt) - 10 * MINUTE_MS),
  })),
});

test.each([
  ['the earlier', 'right', tenMinutesAgo],
  ['the later', 'right', tenMinutesAgo],
  ['the earlier', 'a year fast', (body) => yearFast(tenMinutesAgo(body))],
  ['the later', 'a year fast', (body) => yearFast(tenMinutesAgo(body))],
])(
  'of two offline edits the later name stands, when %s syncs first and the earlier clock is %s',
  async (who, clock, tamper) => {
    const [earlier, later] = [await online(admin, { tamper }), await online(await newMember(admin, 'editor'))];
    earlier.offline = later.offline = true;
    await earlier.submit(
      'location.update',
      { id: site.id, name: 'Earlier', notes: 'Dog' },
      { name: site.name, notes: '' },
    );
    await later.submit('location.update', { id: site.id, name: 'Later', type: 'Mast' }, { name: site.name, type: '' });
    const [first, second] = who === 'the earlier' ? [earlier, later] : [later, earlier];
    for (const device of [first, second, first]) await device.caughtUp();
    for (const device of [first, second])
      expect(device.all('locations')).toMatchObject([{ name: 'Later', notes: 'Dog', type: 'Mast' }]);
    expect(first.warnings).toEqual([]);
    expect(second.warnings).toEqual([expect.stringMatching(/^Someone else also changed (Earlier|Later)\./)]);
  },
);

test('the note and visit of a technician whose task was reassigned while offline still arrive', async () => {
  const viewer = await newMember(admin, 'viewer');
  await admin.api('patch', `/tasks/${task.id}`, { assigneeId: viewer.user.id });
  const device = await online(viewer);
  device.offline = true;
  await device.submit('note.create', { taskId: task.id, text: 'Fence is down' });
  await admin.api('patch', `/tasks/${task.id}`, { assigneeId: admin.user.id });
  await device.submit('visit.create', { locationId: site.id, taskId: task.id, outcome: 'issue' });
  await device.caughtUp();
  expect(await listOf(admin, `/tasks/${task.id}/notes`)).toMatchObject([{ text: 'Fence is down' }]);
  expect(await listOf(admin, '/visits')).toMatchObject([{ taskId: task.id }]);
  expect([...device.all('tasks'), ...device.state().parked]).toEqual([]);
});

test('full storage evicts the cache for the outbox, and past that the user is told and nothing shows', async () => {
  const device = await online(admin);
  device.offline = true;
  device.capacity = Math.min([...device.disk.values()].join('').length, LIMITS.note);
  await device.submit('note.create', { taskId: task.id, text: 'Fits once the cache has gone' });
  const tooLong = device.submit('note.create', { taskId: task.id, text: 'x'.repeat(LIMITS.note) });
  await expect(tooLong).rejects.toThrow('storage is full');
  expect(device.all('notes')).toHaveLength(1);
  await device.restart();
  await device.caughtUp();
  expect(await listOf(admin, `/tasks/${task.id}/notes`)).toHaveLength(1);
  expect(device.warnings).toEqual([expect.stringContaining('storage is full')]);
});

test('a first sync reports its progress and resumes where it was cut, and an edit then writes one chunk of sites', async () => {
  const source = await online(admin);
  await source.replica.submit('location.create', sitesNamed(LIMITS.pageSize + 500), PLACE);
  await source.caughtUp();
  const device = await newDevice(admin, { blocks: (method, path) => !path.endsWith('cursor=') });
  await device.until(({ reachable }) => !reachable);
  await device.restart();
  expect(device.state()).toMatchObject({ ready: false, progress: expect.closeTo(0.8, 1) });
  expect(device.state().sitesReady).toBe(false);
  const asked = [];
  device.blocks = (method, path) => void asked.push(path);
  await device.until(({ ready }) => ready);
  expect(asked.filter((path) => path.endsWith('cursor='))).toEqual([]);
  expect(device.all('locations')).toHaveLength(LIMITS.pageSize + 501);

  await device.caughtUp();
  device.writes.length = 0;
  await admin.api('patch', `/locations/${site.id}`, { name: 'Mill Ln' });
  await device.caughtUp();
  expect(device.writes.filter((key) => JSON.parse(device.disk.get(key)).kind === 'locations')).toHaveLength(1);
});

test('a bulk action that is cut between batches goes on from there', async () => {
  const sent = [];
  const device = await online(admin, { tamper: ({ items }) => void sent.push(items[0].id) });
  device.blocks = () => sent.length === 2;
  await device.replica.submit('location.create', sitesNamed(LIMITS.batchItems + 1), PLACE);
  await device.until(() => sent.length > 2);
  await device.caughtUp();
  expect(sent.filter((id) => id === sent[0])).toHaveLength(1);
  expect(await listOf(admin, '/locations')).toHaveLength(LIMITS.batchItems + 2);
});

test('a damaged cache is fetched again, and a damaged outbox entry holds up no other', async () => {
  const device = await online(admin);
  device.offline = true;
  for (const text of ['Damaged', 'Whole']) await device.submit('note.create', { taskId: task.id, text });
  await device.replica.close(false);
  device.disk.forEach((text, key) => /Damaged|"Mill Lane"/.test(text) && device.disk.set(key, text.slice(0, 40)));
  await device.restart();
  await device.caughtUp();
  expect(device.all('locations')).toHaveLength(1);
  expect(device.all('notes')).toMatchObject([{ text: 'Whole' }]);
});

test('a device drops a task that has aged out, with its notes', async () => {
  const longAgo = ({ items, ...rest }) => ({
    ...rest,
    items: items.map((item) => ({ ...item, seenAt: null, createdAt: toInstant(Date.now() - 100 * DAY_MS) })),
  });
  const device = await online(admin, { tamper: longAgo });
  const { id } = await device.submit('task.create', { title: 'Paint', locationId: site.id });
  await device.submit('note.create', { taskId: id, text: 'Done long ago' });
  for (const status of ['active', 'completed']) await device.submit('task.status', { id, status });
  await device.caughtUp();
  device.offline = true;
  await device.restart();
  expect(['tasks', 'notes', 'history'].flatMap(device.all)).toEqual([task]);
  expect(device.all('locations')).toHaveLength(1);
});

test('a refusal on a full device evicts the cache to be parked, and the queue goes on', async () => {
  const device = await online(admin);
  device.offline = true;
  await device.submit('task.update', { id: task.id, title: 'Mend' });
  await device.submit('visit.create', { locationId: site.id, outcome: 'done' });
  await admin.api('delete', `/tasks/${task.id}`);
  Object.assign(device, {
    capacity: [...device.disk.values()].join('').length,
    blocks: (method) => method === 'get',
    offline: false,
  });
  await device.until(({ waiting }) => waiting.every(({ sent }) => sent));
  expect(device.state().parked).toMatchObject([{ op: 'task.update' }]);
});

test('a retried visit keeps its time behind newer work', async () => {
  const device = await online(admin);
  const { id: locationId } = await device.submit('location.create', { name: 'New Yard', ...PLACE });
  await device.caughtUp();
  device.offline = true;
  const visitedAt = toInstant(Date.now() - DAY_MS);
  const parts = [{ payload: { id: randomUUID(), locationId, outcome: 'done' } }];
  await device.submit('location.update', { id: locationId, notes: 'Dog' });
  await device.replica.retry({ id: 'parked', op: 'visit.create', parts, createdAt: visitedAt, seenAt: visitedAt });
  await device.caughtUp();
  expect(Date.parse((await listOf(admin, '/visits'))[0].at) - Date.parse(visitedAt)).toBeLessThan(60_000);
});

test('a device with a slow clock lets an editor complete a task that it knows was handed on', async () => {
  const editor = await newMember(admin, 'editor');
  for (const { user } of [editor, admin]) await admin.api('patch', `/tasks/${task.id}`, { assigneeId: user.id });
  await admin.api('post', `/tasks/${task.id}/status`, { status: 'active' });
  const device = await online(editor);
  const { now } = Date;
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => now() - DAY_MS);
  try {
    await device.submit('task.status', { id: task.id, status: 'completed' });
    await device.until(({ waiting }) => !waiting.length);
  } finally {
    slowClock.mockRestore();
  }
  expect((await admin.api('get', `/tasks/${task.id}`)).status).toBe('completed');
});

test('a round that two dispatchers hand out, one of them offline, is made once and needs no attention', async () => {
  const [desk, van] = [await online(admin), await online(await newMember(admin, 'editor'))];
  const sites = await desk.replica.submit('location.create', sitesNamed(386), PLACE);
  for (const device of [desk, van]) await device.caughtUp();
  van.offline = true;
  for (const device of [van, desk]) {
    const parts = sites.map(({ id }) => ({ payload: { id: randomUUID(), locationId: id } }));
    await device.replica.submit('task.create', parts, { title: 'Round', unlessOpen: true });
  }
  for (const device of [desk, van]) await device.caughtUp();
  expect(van.all('tasks').filter(({ title }) => title === 'Round')).toHaveLength(386);
  expect([van.state().parked, van.warnings, van.all('inbox')]).toEqual([[], [], []]);
});

test('a device measures its clock’s error as it pulls, and sends that with its work', async () => {
  const bodies = [];
  const ahead = (body) => body.now && { ...body, now: toInstant(Date.parse(body.now) + 30_000) };
  const device = await online(admin, { rewrite: ahead, tamper: (body) => void bodies.push(body) });
  device.offline = true;
  await device.submit('note.create', { taskId: task.id, text: 'Oil low' });
  await device.restart();
  await device.caughtUp();
  expect(bodies.at(-1).clockErrorMs / 30_000).toBeCloseTo(1, 1);
});

test('the sites are ready before the rest of a first sync', async () => {
  const source = await online(admin);
  await source.replica.submit('task.create', sitesNamed(LIMITS.pageSize), { title: 'Mow', locationId: site.id });
  await source.caughtUp();
  const device = await newDevice(admin, { blocks: (method, path) => !path.endsWith('cursor=') });
  await device.until(({ reachable }) => !reachable);
  expect(device.state()).toMatchObject({ ready: false, sitesReady: true });
});
