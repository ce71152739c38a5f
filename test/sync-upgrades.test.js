import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { DECLARATIONS, sentenceOf } from '@field-service/rules';
import { newDevice } from './support/device';
import { newAdmin, setFault } from './support/server';

// The storage of an editor's phone, as release 1.0.0 left it with no signal.
const released = () => {
  const { server, member, disk } = JSON.parse(gunzipSync(readFileSync('test/fixtures/format-1/device.json.gz')));
  return { person: { member }, settings: { server, disk: new Map(Object.entries(disk)), offline: true } };
};

const SITE = { name: 'Mill Lane', lat: 52, lng: -1 };

test('a format 1 cache and outbox open whole with no signal', async () => {
  const { person, settings } = released();
  const device = await newDevice(person, settings);
  const { ready, waiting, parked } = device.state();
  const held = (kind, field) =>
    device
      .all(kind)
      .map((record) => record[field])
      .sort();
  expect(ready).toBe(true);
  expect(held('locations', 'name')).toEqual(['Harbour', 'Mill Lane', 'Old Yard', 'Orchard', 'Quarry Road']);
  expect(held('tasks', 'title')).toEqual([
    'Check locks',
    'Check locks',
    'Clear ivy',
    'Inspect',
    'Read meter',
    'Test batteries',
  ]);
  expect(held('notes', 'text')).toEqual(['All cells good', 'Gate is stiff', 'Needs a ladder', 'Oil is low']);
  for (const task of device.all('tasks')) {
    expect(Object.keys(task)).toEqual(expect.arrayContaining(Object.keys(DECLARATIONS.tasks.defaults)));
  }
  expect(waiting.map(({ op }) => op)).toEqual(['task.status', 'note.create', 'visit.create', 'task.create']);
  expect(parked.map(({ error, parts }) => [sentenceOf(error), parts[0].payload.notes])).toEqual([
    ['Old Yard has been deleted. An admin can restore it.', 'Asbestos in the switch room'],
  ]);
});

test('what a newer app stored is left untouched, and the user is told', async () => {
  const { person, settings } = released();
  settings.disk.forEach((text, key) => settings.disk.set(key, text.replace('"format":1', '"format":99')));
  const before = new Map(settings.disk);
  const device = await newDevice(person, settings);
  expect(device.warnings).toEqual([expect.stringMatching(/newer version/), expect.stringMatching(/^Some unsent work/)]);
  expect(device.state()).toMatchObject({ ready: false, waiting: [], parked: [] });
  expect(device.disk).toEqual(before);
});

test('an older server is named as the problem, and gets no work until it is upgraded', async () => {
  const admin = await newAdmin();
  const device = await newDevice(admin, { rewrite: ({ format, ...page }) => page });
  await device.submit('location.create', SITE);
  await device.until(({ problem }) => problem === 'outdated');
  expect((await admin.api('get', '/locations')).items).toEqual([]);
  device.rewrite = null;
  await device.caughtUp();
  expect((await admin.api('get', '/locations')).items).toMatchObject([SITE]);
});

test('no signal, a slow link, a failing server and a fault of our own are told apart', async () => {
  const device = await (await newDevice(await newAdmin(), { slowAfterMs: 300 })).caughtUp();
  const meets = (expected) => device.until(({ problem }) => problem === expected);
  device.offline = true;
  await meets('offline');
  device.offline = false;
  await setFault({ match: 'GET /api/sync', status: 500 });
  await meets('server');
  await setFault({ match: 'POST /api/sync', delayMs: 1500 });
  // This one passes by itself, so it is listened for.
  const problems = [];
  device.store.subscribe(({ problem }) => problems.push(problem));
  await device.submit('location.create', SITE);
  await device.until(() => problems.includes('slow'));
  await meets(null);
  expect(device.faults).toEqual([]);
  device.rewrite = (page) => ({ ...page, removed: null });
  await meets('fault');
  expect(device.faults).toEqual([expect.any(TypeError)]);
});
