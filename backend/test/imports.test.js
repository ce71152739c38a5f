import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@field-service/rules';
import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';
import { newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const send = (person, file, query = {}) =>
  person.post(`/imports/locations?${new URLSearchParams(query)}`, Buffer.from(file));
const tally = async (...request) => {
  const { created, updated, unchanged, rejected } = (await send(...request)).body;
  return [created, updated, unchanged, rejected.length];
};
const reader = await newAdmin(url);
const preview = (file, query) => send(reader, file, { dryRun: true, ...query });

const workbook = new ExcelJS.Workbook();
workbook.addWorksheet('About').addRow(['Exported weekly']);
workbook.addWorksheet('Sites').addRows([
  ['Name', 'Latitude', 'Longitude'],
  [{ richText: [{ text: 'Mü' }, { text: 'hle' }] }, { formula: '105/2', result: 52.5 }, 13.25],
]);

const FORMS = {
  'a BOM and tabs': '\ufeffName\tLat\tLon\r\nMühle\t52.5\t13.25\r\n',
  'UTF-16': iconv.encode('Name,Lat,Lon\nMühle,52.5,13.25', 'utf-16'),
  'a Windows code page': iconv.encode('Name;Längengrad;Breitengrad\nMühle;13,25;52,5', 'windows-1252'),
  'a title and empty rows': 'Site list, north\n\nTESİS_ADI;ENLEM;BOYLAM\n;;\nMühle;52,5;13,25\n',
  'a stray zero byte': 'Name,Lat,Lon\nMühle\0,52.5,13.25',
  'one combined column': 'Name,Where\nMühle,"(52.5, 13.25)"',
  'a combined column, longitude first': 'Name,Lon/Lat\nMühle,"13.25, 52.5"',
  WKT: 'Name,geom\nMühle,POINT (13.25 52.5)',
  'degrees and minutes under any header': "Name,A,B\nMühle,13°15'E,52°30'N",
  'degrees beside projected columns': 'Name,Easting,Northing,X,Y\nMühle,381000,5818000,13.25,52.5',
  XLSX: await workbook.xlsx.writeBuffer(),
};

for (const [form, file] of Object.entries(FORMS)) {
  test(`reads ${form}`, async () => {
    const { body } = await preview(file);
    assert.deepEqual(body.sample?.map(({ name, lat, lng }) => [name, lat, lng]) ?? body, [['Mühle', 52.5, 13.25]]);
  });
}

test('blank, impossible, shifted and repeated rows are reported by row', async () => {
  const { body } = await preview('name,lat,lng\nMill,52,1\n\nWeir,,\nFord,95,1\nMill,52,1\n,52,2\nLock,52,1,1,5');
  assert.deepEqual([body.created, body.rejected.map(({ row }) => row)], [1, [4, 5, 6, 7, 8]]);
  assert.equal(body.rejected[2].message, 'Repeats row 2.');
});

test('a file that cannot be imported gets a 400 that says why', async () => {
  const refusals = [
    ['', /no rows/],
    ['Name,Easting,Northing\nMill,412119.25,7330503.92', /latitude and longitude in degrees/],
    ['name,lat,lng\n"Mill,52,1\nWeir,53,1', /Row 2 has a quotation mark/],
    ['PK\x03\x04 cut short', /not a readable Excel/],
    [`name,lat,lng\n${'Mill,52,1\n'.repeat(LIMITS.importRows + 1)}`, /50,000 rows/],
  ];
  for (const [file, message] of refusals) {
    const { status, body } = await preview(file);
    assert.equal(status, 400);
    assert.match(body.error.message, message);
  }
  assert.equal((await preview(Buffer.alloc(LIMITS.importBytes + 1))).status, 413);
});

test('an unknown name column can be chosen from the headers', async () => {
  const file = 'Bank,lat,lng\nMill,52,1';
  assert.deepEqual((await preview(file)).body.headers, ['Bank', 'lat', 'lng']);
  assert.equal((await preview(file, { name: 'Bank' })).body.created, 1);
  assert.equal((await preview(file, { name: 'Branch' })).status, 400);
});

test('a bare id, or a code that repeats, is not guessed to be the code', async () => {
  const { body } = await preview('id,code,name,lat,lng\n1,A,Mill,52,1\n2,A,Weir,53,1');
  assert.equal(body.columns.code, null);
});

test('importing again updates, never duplicates, and leaves absent columns alone', async () => {
  const admin = await newAdmin(url);
  const file = 'name,lat,lng,notes\nMill,52,1,Gate\nWeir,53,1,';
  assert.deepEqual(await tally(admin, file, { dryRun: true }), [2, 0, 0, 0]);
  const [first, second] = await Promise.all([tally(admin, file), tally(admin, file)]);
  assert.equal(first[0] + second[0], 2);
  assert.deepEqual(await tally(admin, 'code,name,lat,lng\nM1,Mill,52,1'), [0, 1, 0, 0]);
  assert.deepEqual(await tally(admin, 'code,name,lat,lng\nM1,Old Mill,52.1,1'), [0, 1, 0, 0]);
  assert.deepEqual(await tally(admin, 'name,lat,lng,notes\nOld Mill,52.1,1,Gate'), [0, 0, 1, 0]);
});

test('an admin creates regions, an editor is told which were left blank, and a viewer is refused', async () => {
  const admin = await newAdmin(url);
  const editor = await newMember(admin, 'editor');
  const file = 'name,lat,lng,region\nMill,52,1,North\nWeir,53,1,NORTH';
  assert.equal((await send(await newMember(admin, 'viewer'), file)).status, 403);
  assert.deepEqual((await send(editor, file)).body.unknownRegions, ['North']);
  const { body } = await send(admin, file);
  assert.deepEqual([body.newRegions, body.updated], [['North'], 2]);
  assert.deepEqual(await tally(editor, file), [0, 0, 2, 0]);
});
