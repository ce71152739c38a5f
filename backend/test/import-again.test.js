import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { RECORDS } from '../src/models/records.model.js';
import { clearDeletedSiteFields } from '../src/services/jobs/deleted-site-fields.js';
import { importerOf, newImporter, tallyOf } from './import-support/importer.js';
import { newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const LISTS = {
  'with codes': 'name,lat,lng,region,notes,code\nMill,52,1,North,,A\nWeir,53,1,North,,B\nLock,54,1,South,,C',
  'without codes': 'name,lat,lng,region,notes\nMill,52,1,North,\nWeir,53,1,North,\nLock,54,1,South,',
};
const CODED = LISTS['with codes'];
const edit = async (person, name, values) => person.patch(`/locations/${(await person.site(name)).id}`, values);
const imported = async (...request) => {
  const admin = await newImporter(url);
  return [admin, await admin.send(...request)];
};

for (const [form, list] of Object.entries(LISTS)) {
  test(`${form}, a moved row and a renamed row are two updates`, async () => {
    const [admin] = await imported(list);
    const report = await admin.send(list.replace('52,1', '52.1,1').replace('Weir', 'Old Weir'));
    assert.deepEqual(tallyOf(report), { updated: 2, unchanged: 1 });
    assert.deepEqual(report.changes, [
      { row: 2, name: 'Mill', field: 'position', from: { lat: 52, lng: 1 }, to: { lat: 52.1, lng: 1 } },
      { row: 3, name: 'Weir', field: 'name', from: 'Weir', to: 'Old Weir' },
    ]);
    assert.deepEqual(await admin.names(), ['Lock', 'Mill', 'Old Weir']);
  });

  for (const release of [1, 2]) {
    test(`${form}, the file that release ${release} imported undoes no edit, deletion or renaming`, async () => {
      const [admin] = await imported(list);
      const asReleased = { $unset: { imported: 1, createdAt: 1 } };
      if (release === 1) await RECORDS.locations.collection.updateMany({ workspaceId: admin.workspace.id }, asReleased);
      const { regionId } = (await edit(admin, 'Mill', { name: 'Old Mill', notes: 'Gate 4711', lat: 52.001 })).body;
      await admin.delete(`/locations/${(await admin.site('Weir')).id}`);
      await admin.patch(`/regions/${regionId}`, { name: 'Uplands' });
      await admin.delete(`/regions/${(await admin.site('Lock')).regionId}`);
      const before = [await admin.all('/locations'), await admin.all('/regions')];
      assert.deepEqual(tallyOf(await admin.send(list)), release === 1 ? { unchanged: 2, held: 1 } : { unchanged: 3 });
      assert.deepEqual([await admin.all('/locations'), await admin.all('/regions')], before);
    });
  }
}

test('a name or position that does not single out one site of the same list matches none', async () => {
  const [admin] = await imported('name,lat,lng\nKiosk,52,1\nKiosk,53,1\nMill,54,1');
  const report = await admin.preview('name,lat,lng\nKiosk,52.5,1\nMill,54.1,1\nMill,54.2,1');
  assert.deepEqual([tallyOf(report), report.missingCount], [{ created: 3 }, 3]);
  const other = await admin.preview('site,y,x\nMill,54.1,1');
  assert.deepEqual([tallyOf(other), other.missing], [{ created: 1 }, []]);
});

test('a namesake in another list with the same headers is a new site, but a list that has grown still moves its own', async () => {
  const [admin] = await imported('name,lat,lng\nMill,52,1\nWeir,52.1,1\nLock,52.2,1');
  const newRows = 'Quay,53.8,1\nFord,53.9,1\nPier,54,1\nDock,54.1,1';
  const grown = `name,lat,lng\nMill,52.05,1\nWeir,52.1,1\nLock,52.2,1\n${newRows}`;
  assert.deepEqual(tallyOf(await admin.preview(grown)), { created: 4, updated: 1, unchanged: 2 });
  const other = `name,lat,lng\nMill,53.7,1\n${newRows}`;
  assert.deepEqual(tallyOf(await admin.send(other)), { created: 5 });
  assert.deepEqual(tallyOf(await admin.send(other)), { unchanged: 5 });
});

test('a row that would replace an edit, or looks like another site, is held until it is accepted', async () => {
  const [admin] = await imported(CODED);
  await edit(admin, 'Weir', { notes: 'Gate 4711' });
  await admin.post('/locations', { name: 'Ford', code: 'D', lat: 55, lng: 1, notes: 'Dog' });
  const file = 'code,name,lat,lng,notes\nA,Quay,53.7,1,\nB,Weir,53,1,See office\nD,Ford,55,1,';
  const { held, changes } = await admin.send(file);
  assert.deepEqual([held.map(({ row }) => row), changes], [[2, 3, 4], []]);
  assert.match(held[0].message, /rename Mill to Quay and move it 189 km/);
  assert.match(held[1].message, /entered in the app for Weir: notes/);
  assert.deepEqual(tallyOf(await admin.preview(file, { accept: 'all', decline: 2 })), { updated: 2, held: 1 });
  assert.deepEqual(tallyOf(await admin.send(file, { accept: 3 })), { updated: 1, held: 2 });
  assert.equal((await admin.site('Weir')).notes, 'See office');
});

test('one repeated code costs only its row', async () => {
  const [, { columns, created, rejected }] = await imported(`${CODED}\nFord,55,1,South,,a`);
  assert.deepEqual([columns.code, created, rejected], ['code', 3, [{ row: 5, message: 'Repeats the code of row 2.' }]]);
});

test('a new row joins a region that has since been renamed', async () => {
  const admin = await newImporter(url);
  const { id } = (await admin.post('/regions', { name: 'NORTH' })).body;
  await admin.send(CODED);
  await admin.patch(`/regions/${id}`, { name: 'Uplands' });
  assert.deepEqual((await admin.send(`${CODED}\nFord,55,1,North,,D`)).newRegions, []);
  assert.equal((await admin.site('Ford')).regionId, id);
});

test('choices are remembered for the same headers, and an upload is sent once', async () => {
  const file = 'Ours,lat,lng,type,kV\nMill,52,1,Branch,11';
  const admin = await newImporter(url);
  assert.match(tallyOf(await admin.preview(file, { uploadId: 'u1' })), /No column of site names/);
  await admin.send('', { uploadId: 'u1', name: 'Ours', type: '', keep: 'kV' });
  const [{ id }] = await admin.all('/site-fields');
  await admin.patch(`/site-fields/${id}`, { label: 'Voltage' });
  const { changes } = await admin.send(file.replace('11', '33'));
  assert.deepEqual(changes, [{ row: 2, name: 'Mill', field: 'Voltage', fieldId: id, from: 11, to: 33 }]);
  await admin.delete(`/site-fields/${id}`);
  await clearDeletedSiteFields(new AbortController().signal);
  assert.deepEqual((await admin.send(file)).unusedHeaders, ['type', 'kV']);
  assert.deepEqual((await admin.site('Mill')).fields, {});
  const editor = importerOf(await newMember(admin, 'editor'));
  assert.equal((await editor.preview('', { uploadId: 'u1' })).error.code, 'upload_expired');
});

test('undoing leaves alone what was edited or given tasks since, and the file can be imported again', async () => {
  const [admin, first] = await imported(CODED);
  const next = CODED.replace('Mill,52,1,North,', 'New Mill,52,1,North,Shut').replace('Lock', 'New Lock');
  const second = await admin.send(next, { fileName: 'march.csv' });
  await edit(admin, 'New Mill', { notes: 'Open again' });
  await admin.post('/tasks', { title: 'Inspect', locationId: (await admin.site('Weir')).id });
  const editor = importerOf(await newMember(admin, 'editor'));
  assert.equal((await editor.undo(second)).error.code, 'forbidden');

  assert.deepEqual(await admin.undo(second), { undone: 1, kept: 1 });
  assert.deepEqual([await admin.names(), (await admin.site('Mill')).notes], [['Lock', 'Mill', 'Weir'], 'Open again']);
  assert.deepEqual(await admin.undo(first), { undone: 1, kept: 2 });
  assert.deepEqual(await admin.undo(first), { undone: 0, kept: 2 });
  assert.deepEqual([await admin.names(), (await admin.all('/regions')).length], [['Mill', 'Weir'], 1]);
  const [listed] = await admin.all('/imports');
  assert.deepEqual(listed, { ...listed, fileName: 'march.csv', updated: 2, undone: 1, kept: 1, canUndo: false });
  assert.deepEqual(tallyOf(await admin.send(CODED)), { created: 1, unchanged: 2 });
  assert.deepEqual(await editor.undo(await editor.send('name,lat,lng\nQuay,50,1')), { undone: 1, kept: 0 });
});

test('an import is in each site’s history, which devices are not sent for a large one', async () => {
  const fileOf = (type) =>
    `name,lat,lng,type\n${Array.from({ length: 101 }, (_, n) => `S${n},52,${n},${type}\n`).join('')}`;
  const [admin] = await imported(fileOf('Mast'));
  await admin.send(fileOf('Tower'));
  const [entry] = (await admin.all(`/locations/${(await admin.site('S7')).id}/history`)).slice(-1);
  assert.deepEqual([entry.action, entry.from, entry.to], ['imported', { type: 'Mast' }, { type: 'Tower' }]);
  const { cursor, ...feed } = (await admin.get('/sync')).body;
  assert.doesNotMatch(JSON.stringify(feed), /imported/);
  await admin.send(fileOf('Tower').replace('name', 'site'));
  assert.equal((await admin.get(`/sync?cursor=${cursor}`)).body.cursor, cursor);
});

test('after any edits in the app, importing the last file again changes nothing', async () => {
  const pick = fc.constantFrom;
  const [name, code, lat] = [pick('Mill', 'Weir', 'Lock', 'Ford'), pick('', 'A', 'B', 'C'), pick(52, 52.001, 53)];
  const row = fc.tuple(name, lat, pick(1), code, pick('', 'North', 'South'), pick('', 'Dog'), pick('', '11', '33'));
  const file = fc
    .array(row, { minLength: 2, maxLength: 5 })
    .map((rows) => `name,lat,lng,code,region,notes,kV\n${rows.join('\n')}`);
  const change = fc.record({ name, code, lat, notes: pick('', 'Gate'), regionId: pick(null) }, { requiredKeys: [] });
  const action = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(pick('patch'), pick('/locations'), change) },
    fc.tuple(pick('delete'), pick('/locations', '/locations', '/regions', '/site-fields')),
    fc.tuple(pick('patch'), pick('/regions', '/site-fields'), pick({ name: 'East', label: 'Volts' })),
  );
  const actions = fc.array(fc.tuple(fc.nat(), action), { maxLength: 5 });

  const holds = async (rounds) => {
    const admin = await newImporter(url);
    const state = () => Promise.all(['/locations', '/regions', '/site-fields'].map(admin.all));
    for (const [list, edits] of rounds) {
      await admin.send(list, { keep: 'kV', accept: 'all' });
      for (const [place, [method, path, body]] of edits) {
        const records = await admin.all(path);
        if (records.length) await admin[method](`${path}/${records[place % records.length].id}`, body);
      }
      // Otherwise the server's own job might do this between the two readings.
      await clearDeletedSiteFields(new AbortController().signal);
      const before = await state();
      assert.ok((await admin.send(list)).importId);
      assert.deepEqual(await state(), before);
    }
  };
  const rounds = fc.array(fc.tuple(file, actions), { minLength: 2, maxLength: 3 });
  await fc.assert(fc.asyncProperty(rounds, holds), { seed: 17, numRuns: 8, endOnFailure: true });
});
