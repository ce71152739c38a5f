import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../src/database/mongod.js';
import { ImportProgress } from '../src/models/imports.model.js';
import { RECORDS } from '../src/models/records.model.js';
import { clientOf, newAdmin, newMember } from './support/client.js';
import { startTwoServers } from './support/two-servers.js';

const [url, otherUrl] = await startTwoServers();

const send = (person, file, query = {}) =>
  person.post(`/imports/locations?${new URLSearchParams(query)}`, Buffer.from(file));
const tally = async (...request) => {
  const { created, updated, unchanged, rejected } = (await send(...request)).body;
  return [created, updated, unchanged, rejected.length];
};
const sitesOf = async (person) => (await person.get('/locations')).body.items;
const countOf = (kind, { workspace }) => RECORDS[kind].countDocuments({ workspaceId: workspace.id });
const fileOf = (count) =>
  `name,lat,lng,region\n${Array.from({ length: count }, (_, index) => `Site ${index},52,1,Area ${index % 3}\n`).join('')}`;

test('a preview saves nothing, and an import saves every chosen column', async () => {
  const admin = await newAdmin(url);
  const file =
    'code,name,lat,lng,type,region,address,radius,notes\n007,"Old\nMill",52.5,-1.25,Mast,North,4 Mill Lane,350,"=1+1\nGate"';
  assert.deepEqual(await tally(admin, file, { dryRun: true }), [1, 0, 0, 0]);
  assert.deepEqual([await countOf('locations', admin), await countOf('regions', admin)], [0, 0]);
  assert.deepEqual(await tally(admin, file), [1, 0, 0, 0]);
  const [site] = await sitesOf(admin);
  const [region] = (await admin.get('/regions')).body.items;
  const place = { lat: 52.5, lng: -1.25, address: '4 Mill Lane', regionId: region.id, radiusM: 350 };
  assert.deepEqual(site, { ...site, ...place, code: '007', name: 'Old Mill', type: 'Mast', notes: '=1+1\nGate' });
  assert.deepEqual(await tally(admin, file), [0, 0, 1, 0]);
});

test('importing again matches by code, else by name and position, and leaves absent columns alone', async () => {
  const admin = await newAdmin(url);
  await admin.post('/locations', { name: 'Mill', lat: 52, lng: 1, notes: 'Gate', type: 'Mast' });
  assert.deepEqual(await tally(admin, 'code,name,lat,lng\nM1,Mill,52,1'), [0, 1, 0, 0]);
  assert.deepEqual(await tally(admin, 'code,name,lat,lng\nM1,Old Mill,52.001,1'), [0, 1, 0, 0]);
  assert.deepEqual(
    await tally(admin, 'name,lat,lng,type\nOld Mill,52.001,1,', { type: 'type', accept: 2 }),
    [0, 1, 0, 0],
  );
  const sites = (await sitesOf(admin)).map(({ code, name, lat, notes, type }) => [code, name, lat, notes, type]);
  assert.deepEqual(sites, [['M1', 'Old Mill', 52.001, 'Gate', '']]);
  assert.deepEqual(
    await tally(admin, 'code,name,lat,lng\nM2,Old Mill,52.001,1\nm2,Weir,53,1', { code: 'code' }),
    [0, 1, 0, 1],
  );
});

test('an import that was cut short is finished by running it again', async () => {
  const admin = await newAdmin(url);
  await send(admin, fileOf(500));
  assert.deepEqual(await tally(admin, fileOf(700)), [200, 0, 500, 0]);
});

for (const [where, secondUrl] of Object.entries({ 'one process': url, 'two processes': otherUrl })) {
  test(`two imports of one file at once, in ${where}, add each site and region once`, async () => {
    const admin = await newAdmin(url);
    const people = [admin, clientOf(secondUrl, admin.token)];
    await Promise.all(people.map((person) => send(person, fileOf(1), { dryRun: true })));
    const [first, second] = await Promise.all(people.map((person) => tally(person, fileOf(1_200))));
    assert.deepEqual(
      first.map((count, index) => count + second[index]),
      [1_200, 0, 1_200, 0],
    );
    assert.deepEqual([await countOf('locations', admin), await countOf('regions', admin)], [1_200, 3]);
  });
}

test('progress is told by any process, to the same workspace only', async (t) => {
  const admin = await newAdmin(url);
  const watcher = clientOf(otherUrl, admin.token);
  const seen = new Set();
  const hasSeenMidway = () => [...seen].some((saved) => saved > 0 && saved < 3_000);
  // The import stops midway until the watcher has looked, however slow the watcher's process is.
  const { updateOne } = ImportProgress;
  t.mock.method(ImportProgress, 'updateOne', async (filter, progress, options) => {
    await updateOne.call(ImportProgress, filter, progress, options);
    if (progress.saved > 0 && progress.saved < progress.total) await eventually(hasSeenMidway);
  });
  let isRunning = true;
  const running = send(admin, fileOf(3_000), { importId: 'first' }).finally(() => (isRunning = false));
  while (isRunning) seen.add((await watcher.get('/imports/first')).body.saved);
  await running;
  assert.ok(hasSeenMidway());
  assert.deepEqual((await watcher.get('/imports/first')).body, { saved: 3_000, total: 3_000 });
  assert.equal((await (await newAdmin(url)).get('/imports/first')).status, 404);
});

test('an admin creates regions, an editor is told which were left blank, and a viewer is refused', async () => {
  const admin = await newAdmin(url);
  const editor = await newMember(admin, 'editor');
  const file = 'name,lat,lng,region\nMill,52,1,North\nWeir,53,1,NORTH';
  assert.equal((await send(await newMember(admin, 'viewer'), file)).status, 403);
  assert.deepEqual((await send(editor, file)).body.unknownRegions, ['North']);
  assert.equal(await countOf('regions', admin), 0);
  const { body } = await send(admin, file);
  assert.deepEqual([body.newRegions, body.updated], [['North'], 2]);
  assert.deepEqual(await tally(editor, file), [0, 0, 2, 0]);
});

test('imported regions each get their own colour', async () => {
  const admin = await newAdmin(url);
  await send(admin, 'name,lat,lng,region\nMill,52,1,AD\nWeir,53,1,BC\nQuay,54,1,CB');
  const { items } = (await admin.get('/regions')).body;
  assert.equal(new Set(items.map(({ colour }) => colour)).size, 3);
});
