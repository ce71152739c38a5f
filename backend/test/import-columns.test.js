import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readDate } from '../src/services/imports/columns/dates.js';
import { readFile } from '../src/services/imports/reading.js';
import { Unreadable } from '../src/services/imports/unreadable.js';
import { layerOf, mergedSheetOf, sheetOf, zipOf } from './import-support/files.js';
import { newImporter, tallyOf } from './import-support/importer.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const { preview } = await newImporter(url);
const rounded = (degrees) => Number(degrees.toFixed(4));
const sitesIn = async (...request) => {
  const { sample, error } = await preview(...request);
  return error?.message ?? sample.map(({ name, lat, lng }) => [name, rounded(lat), rounded(lng)]);
};
const rowsOf = (count, lineOf) => Array.from({ length: count }, (_, index) => lineOf(index)).join('\n');

test('the code, name, region and type are guessed from values as well as headers', async () => {
  const guess = async (header, lineOf) =>
    (await preview(`${header},lat,lng\n${rowsOf(40, (n) => `${lineOf(n)},52,1`)}`)).columns;
  const numbered = (n) => `${4000 + n},${7000 + n},Site ${n}`;
  assert.equal((await guess('Key number,Substation Number,Substation Name', numbered)).code, 'Substation Number');
  assert.equal((await guess('OBJECTID,DURAK_ID,DURAK_ADI', numbered)).code, 'DURAK_ID');
  assert.equal((await guess('Gate code,Phone number,Name', numbered)).code, null);
  const { name, region } = await guess('Name,Asset Name,Area', (n) => `Line ${n % 4},Site ${n >> 1},120.5`);
  assert.deepEqual([name, region], ['Asset Name', null]);

  const typeUnder = async (header, valueOf) => (await guess(`Name,${header}`, (n) => `Site ${n},${valueOf(n)}`)).type;
  assert.equal(await typeUnder('RecordType', () => 'U'), null);
  assert.equal(await typeUnder('Charger Type', (n) => (n % 2 ? 'Fast' : 'Slow')), 'Charger Type');
  for (const header of ['Type', 'Site Type']) assert.equal(await typeUnder(header, () => 'Mast'), header);

  const atStreet = (n) => `Saint ${n % 9},${n} High St,${n} High Street`;
  assert.equal((await guess('Escuela,Address,Full address', atStreet)).name, 'Escuela');
  assert.equal((await guess('Operator,Address line,Full address', atStreet)).name, 'Full address');
});

test('a header may span rows, and a workbook’s codes and merged cells are read as shown', async () => {
  for (const header of [
    'Name,Position,\n,Latitude,Longitude',
    'Site,Latitude,Longitude\nName,,',
    'Name,Position,Position\n,Lat,Lon',
  ])
    assert.deepEqual(await sitesIn(`${header}\nMill,52.5,1.5`), [['Mill', 52.5, 1.5]]);
  const rows = [
    ['Code', 'Name', 'Region', 'Position'],
    [null, null, null, 'Lat', 'Lon'],
    [42, 'Mill', 'North', 52.123456, 1.5],
    [7, 'Weir', null, 53.5, 1.5],
  ];
  const file = await sheetOf(rows, (sheet) => {
    ['A1:A2', 'B1:B2', 'C1:C2', 'D1:E1', 'C3:C4'].forEach((range) => sheet.mergeCells(range));
    sheet.getColumn('A').numFmt = '00000';
    sheet.getColumn('D').numFmt = '0.00';
  });
  assert.deepEqual(
    (await preview(file)).sample.map(({ code, region, lat }) => [code, region, lat]),
    [
      ['00042', 'North', 52.123456],
      ['00007', 'North', 53.5],
    ],
  );
});

test('a spreadsheet’s ways of writing a negative number, or none, do not mislead the guesses', async () => {
  for (const west of ['(4.79)', '4.79-']) {
    const file = `Name,Easting,Northing,Latitude,Longitude\nMill,201505,51769,50.33,${west}`;
    assert.deepEqual(await sitesIn(file), [['Mill', 50.33, -4.79]]);
  }
  const { sample } = await preview('name,lat,lng,kV\nMill,52,1,11\nWeir,53,1,#DIV/0!\nLock,54,1,NaN', { keep: 'kV' });
  assert.deepEqual(
    sample.flatMap(({ fields }) => Object.values(fields)),
    [11, null, null],
  );
});

test('O is east or west where the file settles which, and otherwise a question', async () => {
  const file = `name,lat,lng\nMill,48N12'00,11.5 O`;
  const longitudeIn = async (...request) => (await sitesIn(...request))[0][2];
  assert.deepEqual(
    [await longitudeIn(`${file}\nWeir,48 N,2 W`), await longitudeIn(`${file}\nWeir,48 N,2 E`)],
    [11.5, -11.5],
  );
  assert.match(await sitesIn(file), /ambiguous/);
  assert.deepEqual(await sitesIn(file, { letterO: 'E' }), [['Mill', 48.2, 11.5]]);
});

test('a file that is not Unicode is read by a guess, which the answer names and shows', async () => {
  const names = {
    shift_jis: '東京変電所のとなり',
    gbk: '北京变电站',
    big5: '臺北變電所',
    'euc-kr': '서울 변전소',
    cp874: 'สถานีไฟฟ้าบางกอก',
    cp866: 'Подстанция Север',
    cp1252: 'Forêt',
  };
  for (const [page, name] of Object.entries(names)) {
    const { encoding, encodings, encodingRows, warnings } = await preview(
      iconv.encode(`name,lat,lng\nGare,48,2\n${name},48.1,2.1`, page),
    );
    assert.deepEqual(encodingRows, [{ row: 3, text: name }]);
    assert.ok(warnings[0].includes(encoding));
    assert.deepEqual(
      encodings.filter(({ value }) => !iconv.encodingExists(value)),
      [],
    );
  }
  assert.deepEqual((await preview('\ufeffname,lat,lng\nForêt,48,2')).warnings, []);
});

test('huge merged ranges, blank lines and words are read or refused', async () => {
  const rows = [
    ['name', 'lat', 'lng', 'a', 'b', 'c'],
    ['Mill', 52, 1],
  ];
  assert.deepEqual(await sitesIn(mergedSheetOf(rows, ['F1:Z1048576'])), [['Mill', 52, 1]]);
  assert.match(await sitesIn(`name,lat,lng${'\n'.repeat(1_200_000)}Mill,52,1`), /over a million lines/);
  assert.match(await sitesIn(`${'é'.repeat(1_000_000)}\n1`), /No positions/);
  assert.match(await sitesIn('a'.repeat(2_000_001)), /Line 1 has over 2,000,000 characters/);
});

const SQUARE = [
  [1, 50],
  [3, 50],
  [3, 51],
  [3, 52],
  [1, 52],
  [1, 50],
];
const LINE = [
  [179, 10],
  [-179.5, 10],
  [-178, 10],
];
const CENTRES = [
  ['Mühle & Co', 52.5, 13.25],
  ['Yard', 51, 2],
  ['Cable', 10, -179.5],
];
const KML = `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder><name>North</name>
  <Placemark><name>Mühle &amp; Co</name><description><![CDATA[<b>Gate</b> 4711]]></description>
    <ExtendedData><Data name="kV"><value>11</value></Data></ExtendedData><Point><coordinates>13.25,52.5,0</coordinates></Point></Placemark>
  <Placemark><name>Yard</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${SQUARE.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>
  <Placemark><name>Cable</name><LineString><coordinates>${LINE.join('\n')}</coordinates></LineString></Placemark>
  <Placemark><name>Nowhere</name></Placemark></Folder></Document></kml>`;

test('GeoJSON, KML, KMZ and GPX are read, with a line or an area at its centre', async () => {
  const features = [
    ['Point', [13.25, 52.5]],
    ['MultiPolygon', [[SQUARE]]],
    ['LineString', LINE],
  ].map(([type, coordinates], index) => ({
    type: 'Feature',
    properties: { name: CENTRES[index][0] },
    geometry: { type, coordinates },
  }));
  for (const file of [JSON.stringify({ type: 'FeatureCollection', features }), KML, zipOf({ 'doc.kml': KML })])
    assert.deepEqual(await sitesIn(file), CENTRES);
  const { sample, unusedHeaders, rejected } = await preview(KML);
  assert.deepEqual(
    [sample[0].notes, unusedHeaders, rejected],
    ['Gate 4711', ['kV', 'folder'], [{ row: 4, message: 'The position is blank.' }]],
  );
  assert.deepEqual(await sitesIn('<gpx><wpt lat="51" lon="2"><name>Yard</name></wpt></gpx>'), [CENTRES[1]]);
  assert.match(await sitesIn('<gpx><trk/></gpx>'), /no waypoints/);
  assert.match(await sitesIn(KML.slice(0, 400)), /KML file is damaged/);
  assert.match(await sitesIn('{"type": "FeatureCollection", "features": ['), /not a whole GeoJSON/);
  assert.match(await sitesIn(KML.replace('<kml', '<!DOCTYPE kml [<!ENTITY a "b">]><kml')), /XML entities/);
});

test('projected coordinates are converted from the .prj or a chosen system, never from a guess', async () => {
  const ABERDARE = [['Mühle', 51.7151, -3.4431]];
  const layer = { ...layerOf([[300400, 202800, 'Mühle', '19870301']]), 'sites.cpg': '850' };
  for (const file of ['Name,Easting,Northing\nMühle,"300,400","202,800"', zipOf(layer)]) {
    assert.equal((await preview(file)).needsCrs, true);
    assert.deepEqual(await sitesIn(file, { crs: 'EPSG:27700' }), ABERDARE);
    assert.match(await sitesIn(file, { crs: 'EPSG:1' }), /not known/);
  }
  const prj =
    'PROJCS["WGS_1984_UTM_Zone_32N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000],PARAMETER["Central_Meridian",9],PARAMETER["Scale_Factor",0.9996],UNIT["Meter",1]]';
  const zip = zipOf({ ...layerOf([[500000, 5538630.7, 'Mill', '19870301']]), 'sites.prj': prj });
  const [{ lat, lng, fields }] = (await preview(zip, { keep: 'BUILT' })).sample;
  assert.deepEqual([rounded(lat), lng, Object.values(fields)], [50, 9, ['1987-03-01']]);
  // The tower of Amersfoort, which is the origin of the Dutch grid.
  assert.deepEqual(await sitesIn('name,x,y\nTower,155000,463000', { crs: 'EPSG:28992' }), [['Tower', 52.1552, 5.3872]]);
  const found = await (await newImporter(url)).all('/coordinate-systems?q=british+national');
  assert.equal(found[0].crs, 'EPSG:27700');
});

test('dates are read as people spell them', () => {
  for (const text of [
    '2024-03-05T10:00:00Z',
    '2024/3/5',
    '05.03.2024',
    '5/3/24 14:30',
    '05-Mar-24',
    'Tuesday, March 5th, 2024',
    '5. März 2024',
    '5 de marzo de 2024',
    '2024年3月5日',
    '20240305',
    '45356',
  ])
    assert.equal(readDate(text, 'dmy'), '2024-03-05', text);
  for (const text of ['31/2/2024', 'March 2024', '5 Mill 24', '1/2/3', ''])
    assert.equal(readDate(text, 'dmy'), null, text);
});

test('kept columns become site fields of the right kind, and a swappable date is asked about', async () => {
  const admin = await newImporter(url);
  const file = 'name;lat;lng;kV;Key;Built;Tested\nMill;52,5;1;6,600;007;3/14/99;1/2/2024\nWeir;53,5;1;n/a;12;;3/4/2024';
  const keep = (await admin.preview(file)).unusedHeaders;
  const { questions, kept } = await admin.preview(file, { keep });
  assert.deepEqual(
    kept.map(({ kind }) => kind),
    ['number', 'text', 'date', 'text'],
  );
  assert.deepEqual(
    questions[0].options.map(({ title }) => title),
    ['1 February 2024', '2 January 2024'],
  );
  assert.deepEqual((await admin.preview(file, { keep, kind: 'text:Tested' })).questions, []);
  await admin.send(file, { keep, dateOrder: 'dmy' });
  const { fields } = await admin.site('Mill');
  for (const id of Object.keys(fields)) assert.match(id, /^f[\da-f]{8}$/);
  assert.deepEqual(Object.values(fields), [6.6, '007', '1999-03-14', '2024-02-01']);
  const report = await admin.send(file.replace('6,600', 'high'));
  assert.deepEqual(tallyOf(report), { unchanged: 2 });
  assert.match(report.warnings[0], /1 cell under "kV" cannot be read as a number.*"high" in row 2/);
});

test('each export keeps text as text, changes nothing when imported, and carries the list to another workspace', async () => {
  const admin = await newImporter(url);
  const make = async (path, body) => (await admin.post(path, body)).body.id;
  const regionId = await make('/regions', { name: '+North' });
  const fields = {};
  for (const [label, kind, value] of [
    ['Name', 'text', "'=007"],
    ['Depth', 'number', -1.125],
    ['Built', 'date', '1999-03-04'],
  ])
    fields[await make('/site-fields', { label, kind })] = value;
  const site = { name: '=1+1', code: '00042', notes: '@gate; "4711"\nDog', lat: -33.123456789, lng: -0.5 };
  const id = await make('/locations', { ...site, regionId, fields });
  for (const notes of ['One', 'Two']) await make('/locations', { name: 'Twin  Mu\u0308hle', notes, lat: 1, lng: 2 });
  const download = async (path) => {
    const { body } = await admin.get(`/exports/sites.${path}`);
    return Buffer.isBuffer(body) ? body : JSON.stringify(body);
  };

  for (const format of ['csv', 'xlsx', 'geojson']) {
    const file = await download(format);
    assert.deepEqual(tallyOf(await admin.preview(file)), { unchanged: 3 }, format);
    const other = await newImporter(url);
    assert.deepEqual(tallyOf(await other.send(file, { keep: (await other.preview(file)).unusedHeaders })), {
      created: 3,
    });
    const copy = await other.site('=1+1');
    assert.deepEqual(copy, { ...copy, ...site }, format);
    assert.deepEqual(new Set(Object.values(copy.fields)), new Set(Object.values(fields)), format);
  }
  const csv = String(await download(`csv?regionId=${regionId}`));
  assert.match(csv, /\r\n'=1\+1,00042,,'\+North,,-33.123456789,-0.5,200,"'@gate/);
  assert.equal(String((await admin.post('/exports/sites.csv', { ids: [id] })).body), csv);
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(await download('xlsx'));
  assert.equal(worksheets[0].getCell('A2').value, '=1+1');
});

test('whatever the headers and cells, a file is read or refused with a reason', async () => {
  const piece = fc.constantFrom(
    'name',
    'lat',
    'Lon',
    'X',
    'Y',
    'ID',
    'code',
    'Record id',
    '__proto__',
    'geometry',
    ' ',
    '',
    '52.5',
    '1,5',
    '400000',
    '1/2/24',
    '°',
    'O',
    'E',
    'POINT (',
    ')',
    '"',
    '\n',
  );
  const cell = fc.oneof(
    piece,
    fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join('')),
    fc.fullUnicodeString(),
  );
  const workspace = { workspaceId: 'w', siteFields: [], choicesByList: {} };
  const survives = async (start, rows, crs) => {
    const bytes = Buffer.from(start + rows.map((cells) => cells.join(';')).join('\n'));
    const asked = { encoding: 'utf-8', crs, chosen: {}, kinds: [], keep: start ? ['own'] : [] };
    await readFile(bytes, asked, workspace).catch((error) => assert.ok(error instanceof Unreadable, error));
  };
  const [start, rows] = [fc.constantFrom('', 'name;lat;lng;own;'), fc.array(fc.array(cell, { maxLength: 5 }))];
  await fc.assert(fc.asyncProperty(start, rows, fc.constantFrom('', 'EPSG:27700'), survives), {
    seed: 17,
    numRuns: 400,
  });
});
