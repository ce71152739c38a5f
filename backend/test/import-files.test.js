import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@field-service/rules';
import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';
import { newAdmin } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const admin = await newAdmin(url);
const send = (file, query) =>
  admin.post(`/imports/locations?${new URLSearchParams({ dryRun: true, ...query })}`, Buffer.from(file));
const preview = async (...request) => (await send(...request)).body;
const sitesIn = async (...request) => {
  const body = await preview(...request);
  return body.sample?.map(({ name, lat, lng }) => [name, lat, lng]) ?? body;
};

const workbookOf = async (sheets) => {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets))
    workbook.addWorksheet(name, { state: name === 'Hidden' ? 'hidden' : 'visible' }).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
};
const HEADER = ['Name', 'Latitude', 'Longitude'];
const WORKBOOK = await workbookOf({
  About: [['Exported weekly']],
  Sites: [
    ['All sites'],
    HEADER,
    [{ richText: [{ text: 'Mü' }, { text: 'hle' }] }, { formula: '105/2', result: 52.5 }, 13.25, 'No header'],
  ],
  South: [HEADER, ['Weir', 50, 1]],
  Hidden: Array(5).fill(['Old', 1, 1]),
});
const PROSE = 'Ring the bell at the gate and wait for the attendant to open the door. '.repeat(20);

const FORMS = {
  'a BOM and tabs': '\ufeffName\tLat\tLon\r\nMühle\t52.5\t13.25\r\n',
  'bars and old Mac line ends': 'Name|Lat|Lon\rMühle|52.5|13.25\r',
  "Excel's separator line": 'sep=;\nName;Lat;Lon\nMühle;52,5;13,25',
  'UTF-8 with one accent among English': `Name,Lat,Lon,Notes\nMühle,52.5,13.25,${PROSE}`,
  'UTF-16': iconv.encode('Name,Lat,Lon\nMühle,52.5,13.25', 'utf-16'),
  'big-endian UTF-16 without a BOM': iconv.encode('Name,Lat,Lon\nMühle,52.5,13.25', 'utf-16be'),
  'a Windows code page': iconv.encode('Name;Längengrad;Breitengrad\nMühle;13,25;52,5', 'windows-1252'),
  'quoted decimal commas': 'Nom,Longitude [DG],Latitude [DG],\nMühle,"13,25","52,5",',
  'a title and empty rows': 'Site list, north\n\nTESİS_ADI;ENLEM;BOYLAM\n;;\nMühle;52,5;13,25\n',
  'invisible characters and separate accents': `Name,Lat,Lon,Notes\nMu\u0308hle\0\u200b,\u00a052.5,13.25,${PROSE}`,
  'full-width digits': 'Name,Lat,Lon\nMühle,５２．５,13.25',
  'one combined column': 'Name,Opened,Where\nMühle,12/11,"(52.5, 13.25)"',
  'a combined column, longitude first': 'Name,Lon/Lat\nMühle,"13.25, 52.5"',
  'map links': 'Name,Link\nMühle,"https://www.google.com/maps/@52.5,13.25,15z"',
  WKT: 'Name,geom\nMühle,POINT (13.25 52.5)',
  'degrees and minutes under any header': "Name,A,B\nMühle,13°15'E,52°30'N",
  'degrees beside projected columns': 'Name,Easting,Northing,X,Y\nMühle,381000,5818000,13.25,52.5',
  'the longest visible sheet of a workbook': WORKBOOK,
};

for (const [form, file] of Object.entries(FORMS)) {
  test(`reads ${form}`, async () => assert.deepEqual(await sitesIn(file), [['Mühle', 52.5, 13.25]]));
}

test('reads headers and names in the code page of each language', async () => {
  for (const [page, header, name] of [
    [1252, 'Nombre;Latitud;Longitud', 'Estación Peña Alta'],
    [1252, 'Naam;Breedtegraad;Lengtegraad', 'King’s Cross'],
    [1252, 'Denominazione;Latitudine;Longitudine', 'Città di Forlì'],
    [1250, 'Nazwa;Szerokość;Długość', 'Łódź Północ'],
    [1251, 'Название;Широта;Долгота', 'Подстанция Север'],
    [1254, 'Ad;Enlem;Boylam', 'Şişli Dağıtım Merkezi'],
  ])
    assert.deepEqual(await sitesIn(iconv.encode(`${header}\n${name};41,5;28,25`, `cp${page}`)), [[name, 41.5, 28.25]]);
});

test('a first accent far into a file still decides its encoding', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => `Mill ${index},52,1,North,${PROSE}\n`).join('');
  const { newRegions } = await preview(`name,lat,lng,region,notes\n${rows}Weir,53,1,Süd,`);
  assert.deepEqual(newRegions, ['North', 'Süd']);
});

test('the encoding and the sheet can be chosen', async () => {
  const file = iconv.encode('name,lat,lng\nMühle,52,1', 'cp850');
  assert.deepEqual(await sitesIn(file, { encoding: 'cp850' }), [['Mühle', 52, 1]]);
  assert.deepEqual((await preview(WORKBOOK)).sheets, ['About', 'Sites', 'South']);
  assert.deepEqual(await sitesIn(WORKBOOK, { sheet: 'South' }), [['Weir', 50, 1]]);
  assert.match((await preview(WORKBOOK, { sheet: 'North' })).error.message, /no sheet called "North"/);
  assert.match((await preview(file, { encoding: 'morse' })).error.message, /"morse" is not known/);
});

test('numbers are read as spreadsheets format them', async () => {
  const rows = ['A;(1,5);2,5-;1.500', 'B;−1,5;-2,5;1 500 m', 'C;-1.5e+00;2.5 W;1,500', 'D;-1.5;-2.5;1500.0'];
  const { sample } = await preview(`name;lat;lng;radius (m)\n${rows.join('\n')}`);
  assert.deepEqual(
    sample.map(({ lat, lng, radiusM }) => [lat, lng, radiusM]),
    Array(4).fill([-1.5, -2.5, 1500]),
  );
});

test('positions under unknown headers are found by their values, with a warning if the order is a guess', async () => {
  for (const file of ['name,a,b\nPier,-122.4194,37.7749', 'name,at\nPier,"-122.4194, 37.7749"'])
    assert.deepEqual(await sitesIn(file), [['Pier', 37.7749, -122.4194]]);
  const { columns, warnings } = await preview('name,price,a,b\nMill,1.69,52.5123,13.2567');
  assert.deepEqual([columns.lat, columns.lng], ['a', 'b']);
  assert.match(warnings[0], /"a" was taken as latitude/);
});

test('details are guessed from their headers, but not from yes-or-no columns', async () => {
  const guessed = async (file) => {
    const { type, address, region, code } = (await preview(file)).columns;
    return [type, address, region, code];
  };
  const spanish =
    'ID;NOMBRE;LAT;LNG;RED;DOM_ORIG;DOM_NORMALIZADO;BARRIO;CODIGO_POSTAL\n1;A;1,5;2,5;Link;a 1;A 1;Sur;12';
  assert.deepEqual(await guessed(spanish), ['RED', 'DOM_NORMALIZADO', 'BARRIO', null]);
  assert.deepEqual(await guessed('Site ID,name,lat,lng,RED\n007,A,1,2,true'), [null, null, null, 'Site ID']);
});

test('a row number, or a code that mostly repeats, is not guessed to be the code', async () => {
  assert.equal((await preview('id,code,name,lat,lng\n1,A,Mill,52,1\n2,A,Weir,53,1\n3,A,Lock,54,1')).columns.code, null);
});

test('any column can be chosen or left out, and a refusal offers the headers', async () => {
  const file = 'Ours,lat,lng,type\nMill,52,1,Branch';
  const { status, body } = await send(file);
  assert.deepEqual([status, body.headers, body.examples[0]], [400, ['Ours', 'lat', 'lng', 'type'], 'Mill']);
  assert.deepEqual((await preview(file, { name: 'Ours', lat: 'lng', type: '' })).sample, [
    { row: 2, name: 'Mill', lat: 1, lng: 52 },
  ]);
  assert.match((await preview(file, { name: 'Branch' })).error.message, /no column called "Branch"/);
});

test('each row that is skipped is reported with its number and reason', async () => {
  const rows = [
    [',deg,deg', /no name and no position/],
    ['Weir,,', /^Latitude is blank/],
    ['Ford,95,1', /^Latitude must be/],
    ['Dam,52,#N/A', /^"#N\/A" is not a longitude/],
    ['Gate,13°E,52°N', /^"13°E" is not a latitude/],
    ['MILL,52,1', /^Repeats row 2\./],
    [',52,2', /^Name is required/],
    ['Lock,52,1,1,5', /more cells than the header/],
    ['Total,355,', /row of totals/],
  ];
  const { created, rejected } = await preview(`name,lat,lng\nMill,52,1\n\n${rows.map(([row]) => row).join('\n')}`);
  assert.deepEqual([created, rejected.length], [1, rows.length]);
  rejected.forEach(({ row, message }, index) => {
    assert.equal(row, index + 4);
    assert.match(message, rows[index][1]);
  });
});

test('unquoted decimal commas in every row are refused, not read as whole degrees', async () => {
  assert.equal((await preview('name,lat,lng\nMill,52,5,13,25\nWeir,53,5,13,5')).rejected.length, 2);
});

test('a written 0, 0 is imported with a warning', async () => {
  const { created, warnings } = await preview('name,lat,lng\nMill,52,0\nBuoy,0,0');
  assert.deepEqual([created, warnings], [2, ['1 row, from row 3, would be at 0, 0, in the Atlantic.']]);
});

test('a file that cannot be imported gets a 400 that says why', async () => {
  const statingSize = (size) => {
    const zip = Buffer.from(WORKBOOK);
    zip.writeUInt32LE(size, zip.lastIndexOf('xl/workbook.xml') - 22);
    return zip;
  };
  const refusals = [
    ['', /no rows/],
    ['name,lat,lng', /no rows/],
    ['Name,Easting,Northing\nMill,412119.25,7330503.92', /latitude and longitude in degrees/],
    ['Name,geom\nMill,POINT (412119 7330503)', /latitude and longitude in degrees/],
    ['Name,Town\nMill,Boston', /No positions were found/],
    ['name,lat,lng\n"Mill,52,1\nWeir,53,1', /Row 2 has a quotation mark/],
    [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /not a CSV or XLSX file/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old or password-protected/],
    ['PK\x03\x04 cut short', /not a readable Excel/],
    [statingSize(10), /not a readable Excel/],
    [statingSize(LIMITS.importUnzippedBytes + 1), /more than 200 MB/],
    [`name,lat,lng\n${'Mill,52,1\n'.repeat(LIMITS.importRows + 1)}`, /50,000 rows/],
    [await workbookOf({ Sites: Array(LIMITS.importRows + 1_000).fill([1]) }), /50,000 rows/],
  ];
  for (const [file, message] of refusals) {
    const { status, body } = await send(file);
    assert.equal(status, 400, message);
    assert.match(body.error.message, message);
  }
  assert.equal((await send(Buffer.alloc(LIMITS.importBytes + 1))).status, 413);
});
