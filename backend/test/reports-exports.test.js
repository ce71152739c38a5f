import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { penOf } from '../src/services/pdf/pen.js';
import { directionOf, isolated, runsInVisualOrder } from '../src/services/pdf/runs.js';
import { buildExport } from '../src/services/reports/exports.js';
import { selectForReport } from '../src/services/reports/selection.js';
import { pagesOf, rowsOf, workbookOf } from './support/read-export.js';
import { busyWeek, crew, MONDAY_0030, NAME, WEEK } from './support/report-week.js';
import { startStandIn } from './support/stand-in.js';

process.env.TZ = 'UTC';
const { url, stop } = await startStandIn();
after(stop);

const bookFor = async (person, query = WEEK) => workbookOf((await person.get(`/exports/xlsx?${query}`)).body);
const pagesFor = async (person) => pagesOf((await person.get(`/exports/pdf?${WEEK}`)).body);

test('the workbook has the rows of the report, with local dates and text as text', async () => {
  const { admin } = await busyWeek(url);
  const file = await admin.get(`/exports/xlsx?${WEEK}`);
  assert.deepEqual([file.headers.get('x-row-count'), file.headers.get('x-truncated')], ['4', 'false']);
  const book = await workbookOf(file.body);
  const [sunday, monday, ...rest] = rowsOf(book, 'Visits');
  assert.deepEqual(
    [...monday],
    [new Date('2024-03-04T00:30Z'), NAME, 'North', 'Crew viewer', 'Done', undefined, '=1+1', undefined, 'Unverified'],
  );
  assert.deepEqual([sunday[6], rest.length, rowsOf(book, 'Tasks').length], ['ab', 0, 2]);
  const { views, columns } = book.getWorksheet('Visits');
  assert.deepEqual([views[0].state, views[0].ySplit], ['frozen', 1]);
  assert.deepEqual(
    columns.map(({ values }) => values[1]),
    ['Date', 'Location', 'Region', 'User', 'Outcome', 'Task', 'Note', 'Site code', 'Verified', 'Distance (m)'],
  );
});

test('the PDF has the rows of the report, and a note longer than a page', async () => {
  const { admin, addVisits } = await busyWeek(url);
  await addVisits([{ at: '2024-03-07T10:00:00.000Z', note: 'rust '.repeat(1000) }]);
  const text = (await pagesFor(admin)).join(' ');
  assert.equal(text.match(/\w{3} 2024-03-\d\d \d\d:\d\d/g).length, 5);
  assert.match(text, new RegExp(`Mon 2024-03-04 00:30 +${NAME} .*=1\\+1`));
  assert.equal(text.match(/rust/g).length, 1000);
  assert.match(text, /Page 1 of \d/);
});

test('the PDF repeats its header, and numbers each page', async () => {
  const { admin, addVisits } = await crew(url);
  await addVisits(Array(100).fill({ note: 'x'.repeat(120) }));
  const pages = await pagesFor(admin);
  assert.match(pages[0], /North Grid: field report[^]*Visits +100 /);
  pages.forEach((page, index) => assert.match(page, new RegExp(`Page ${index + 1} of ${pages.length}$`)));
  assert.ok(pages.length > 3);
  for (const page of pages.slice(1)) assert.match(page, /Date +Location +Region +User +Outcome +Task +Note/);
  assert.equal(pages.join('').match(/x/g).length, 100 * 120);
});

test('characters that the font lacks are marked in the PDF and kept in Excel', async () => {
  const { admin, addVisits } = await crew(url);
  const note = 'Gate 𠮷 東京 Cafe\u0301 _x0041_ a\u0007b\uffff';
  await addVisits([{ note }]);
  const text = (await pagesFor(admin)).join(' ');
  assert.match(text, /Gate \[\?\] 東京 Café _x0041_ ab /);
  assert.match(text, /\[\?\] marks characters that this PDF's font lacks/);
  const [row] = rowsOf(await bookFor(admin), 'Visits');
  assert.match(row[6], /^Gate 𠮷 東京 Cafe\u0301 /u);
});

test('the PDF has a font for every script, and sets words in their order', async () => {
  const { admin, addVisits } = await crew(url);
  const notes = [
    '北区泵站',
    '변전소',
    'محطة الضخ الشمالية',
    'תחנת משנה',
    'بجلی گھر ہے',
    'बिजली घर',
    'สถานีไฟฟ้า',
    'ጣቢያ',
    '🔧👷🏽',
  ];
  await addVisits(notes.map((note) => ({ note })));
  const text = (await pagesFor(admin)).join(' ');
  assert.doesNotMatch(text, /\[\?\]/);
  for (const note of notes.slice(0, 4)) assert.ok(text.includes(note), note);

  const fromTheLeft = (line) =>
    runsInVisualOrder(
      [...line].map((letter) => ({ text: letter, font: 'any' })),
      directionOf(line),
    ).map((run) => run.text);
  assert.deepEqual(fromTheLeft('محطة (B12) ١٢'), ['١', '٢', ' ', '(', 'B12', ')', ' ', 'محطة']);
  assert.deepEqual(fromTheLeft('Gate תחנת משנה'), ['Gate ', 'משנה', ' ', 'תחנת']);
});

/** The lines that the pen draws, each as its runs from the left. */
const drawn = (text, width) => {
  const lines = [];
  const pen = penOf({ placeText: (run) => lines.at(-1).push(run) }, 'regular');
  for (const line of pen.wrap(text, 10, width)) {
    lines.push([]);
    pen.draw([line], 10, 0, 0);
  }
  return lines.map((runs) => runs.join(''));
};

test('an Arabic name leaves the sentence round it in order, also across two lines', () => {
  const [first, last] = ['محمد', 'عبدالرحمن'];
  const sentence = `${isolated(`${first} ${last}`)}, 8 m away`;
  assert.deepEqual(drawn(sentence), [`${last} ${first}, 8 m away`]);
  assert.deepEqual(drawn(`Completed by ${sentence}`, 100), [`Completed by ${first}`, `${last}, 8 m away`]);
});

test('Thai is broken between its words', () => {
  assert.deepEqual(drawn('สถานีสูบน้ำภาคเหนือ', 66), ['สถานีสูบน้ำภาค', 'เหนือ']);
});

test('both files give the evidence, the figures and the filter, and are named for it', async () => {
  const { admin, site, addVisits, addTasks } = await crew(url);
  await admin.patch(`/locations/${site.id}`, { code: 'S-7' });
  const [startedAt, completedAt, dueAt] = ['08', '09', '10'].map((hour) => `2024-03-05T${hour}:00:00.000Z`);
  await addVisits([{ verified: true, distanceM: 5600 }]);
  await addTasks([{ status: 'completed', startedAt, completedAt, dueAt, completedDistanceM: 20 }]);
  const { body, headers } = await admin.get(`/exports/xlsx?${WEEK}&regionId=${site.regionId}`);
  assert.match(headers.get('content-disposition'), /report-2024-03-04-to-2024-03-10-North-\w{4}\.xlsx/);
  const book = await workbookOf(body);
  assert.deepEqual(rowsOf(book, 'Visits')[0].slice(7), ['S-7', 'Logged 5.6 km away', 5600]);
  const localTimes = [13, 11, 12].map((hour) => new Date(`2024-03-05T${hour}:00Z`));
  assert.deepEqual(rowsOf(book, 'Tasks')[0].slice(7), ['S-7', 'Verified', 20, ...localTimes]);
  const stated = (label) => rowsOf(book, 'Summary').find((row) => row?.[0] === label)[1];
  assert.deepEqual(['Time zone', 'Region', 'Visits', 'Completed on time'].map(stated), [
    'Europe/Istanbul',
    'North',
    1,
    1,
  ]);
  const text = (await pagesFor(admin)).join(' ');
  assert.match(text, /Tasks 1 Completed or open .*Overdue now 0 Whatever the dates/);
  assert.match(text, /Completed on time 100%.*S-7 Logged 5.6 km away 5,600.*S-7 Verified 20 2024-03-05, 13:00/);
});

test('a workbook row is as tall as its note, up to what Excel allows', async () => {
  const { admin, other, addVisits } = await crew(url);
  await addVisits(['One\n\nThree', 'rust '.repeat(1000)].map((note) => ({ note, locationId: other.id })));
  const rows = (await bookFor(admin)).getWorksheet('Visits').getRows(2, 2);
  assert.deepEqual(new Set(rows.map(({ height }) => height)), new Set([45, 409]));
});

test('tasks are exported newest first, by completion, else due date, else creation', async () => {
  const { admin, addTasks } = await crew(url);
  const day = (date) => `2024-03-0${date}T09:00:00.000Z`;
  await addTasks([
    { title: 'Due', dueAt: day(5), createdAt: day(4) },
    { title: 'Done', status: 'completed', startedAt: day(4), completedAt: day(6), dueAt: day(8) },
    { title: 'Undated', createdAt: day(7), assigneeId: null },
  ]);
  const rows = rowsOf(await bookFor(admin), 'Tasks');
  assert.deepEqual(
    rows.map(([date, , , user, status, title]) => [date.getUTCDate(), user, status, title]),
    [
      [7, 'Unassigned', 'Pending', 'Undated'],
      [6, 'Crew viewer', 'Completed', 'Done'],
      [5, 'Crew viewer', 'Pending', 'Due'],
    ],
  );
});

test('visits to a deleted site, and work by a removed member, are still counted and named', async () => {
  const { admin, viewer, site, addVisits, addTasks } = await crew(url);
  await addVisits([{}]);
  await addTasks([{ status: 'completed', startedAt: MONDAY_0030, completedAt: MONDAY_0030 }]);
  assert.equal((await admin.delete(`/locations/${site.id}`)).status, 204);
  assert.equal((await admin.delete(`/members/${viewer.member.id}`)).status, 204);
  const filter = `${WEEK}&regionId=${site.regionId}&userId=${viewer.user.id}`;
  const [{ name, visitCount, tasksCompleted }] = (await admin.get(`/reports?${filter}`)).body.perUser;
  assert.deepEqual([name, visitCount, tasksCompleted], ['Crew viewer', 1, 1]);
  const [visit] = (await admin.get(`/reports/visits?${filter}`)).body.items;
  assert.deepEqual([visit.location, visit.user], [NAME, 'Crew viewer']);
  const book = await bookFor(admin, filter);
  for (const sheet of ['Visits', 'Tasks']) {
    assert.deepEqual(rowsOf(book, sheet)[0].slice(1, 4), [NAME, 'North', 'Crew viewer']);
  }
});

test('an export ends when its caller leaves or its reading fails, and the next one is whole', async () => {
  const { admin } = await busyWeek(url);
  const selection = await selectForReport(admin.member, Object.fromEntries(new URLSearchParams(WEEK)));
  const leaving = new AbortController();
  const abandoned = buildExport(selection, 'pdf', leaving.signal);
  leaving.abort();
  await assert.rejects(abandoned, { name: 'AbortError' });
  const unreadable = { ...selection, visits: { $unknown: 1 } };
  await assert.rejects(buildExport(unreadable, 'xlsx', new AbortController().signal), { name: 'MongoServerError' });
  assert.equal(rowsOf(await bookFor(admin), 'Visits').length, 2);
});

test('an export stops at 10,000 rows and says so', async () => {
  const { admin, addVisits, addTasks } = await crew(url);
  await addVisits(Array(10_000).fill({}));
  await addTasks([{ createdAt: MONDAY_0030 }]);
  const file = await admin.get(`/exports/xlsx?${WEEK}`);
  assert.deepEqual([file.headers.get('x-row-count'), file.headers.get('x-truncated')], ['10000', 'true']);
  const book = await workbookOf(file.body);
  assert.deepEqual([rowsOf(book, 'Visits').length, rowsOf(book, 'Tasks').length], [9_999, 1]);
  assert.match(book.getWorksheet('Notice').getCell('A1').text, /10,000 of 10,001 rows/);
  const pages = await pagesFor(admin);
  assert.match(pages[0], /10,000 of 10,001 rows/);
  assert.equal(pages.join(' ').match(/Mon 2024-03-04 00:30/g).length, 10_000);
});
