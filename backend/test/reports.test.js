import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import ExcelJS from 'exceljs';
import { RECORDS } from '../src/models/records.model.js';
import { newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const WEEK = 'from=2024-03-04&to=2024-03-10';
const MONDAY_0030 = '2024-03-03T21:30:00.000Z';
const NAME = 'Şişli Łódź Αθήνα Москва';
const needsPoppler = { skip: spawnSync('pdftotext', ['-v']).error && 'pdftotext is not installed' };

const workbookOf = ({ body }) => new ExcelJS.Workbook().xlsx.load(body);
const rowsOf = (book, name) =>
  book
    .getWorksheet(name)
    .getSheetValues()
    .slice(2)
    .map((row) => row.slice(1));
const textOf = ({ body }) => execFileSync('pdftotext', ['-layout', '-', '-'], { input: body, encoding: 'utf8' });

// The API dates records by the clock, so past ones are put straight into the database.
const crew = async () => {
  const admin = await newAdmin(url, 'Europe/Istanbul');
  const viewer = await newMember(admin, 'viewer');
  const { body: region } = await admin.post('/regions', { name: 'North' });
  const { body: site } = await admin.post('/locations', { name: NAME, lat: 41, lng: 29, regionId: region.id });
  const { body: other } = await admin.post('/locations', { name: 'Mill Lane', lat: 41, lng: 28 });
  const seed = (kind, usual) => (list) =>
    RECORDS[kind].collection.insertMany(
      list.map((fields) => ({
        id: randomUUID(),
        workspaceId: site.workspaceId,
        locationId: site.id,
        ...usual,
        ...fields,
      })),
    );
  const addVisits = seed('visits', {
    userId: viewer.user.id,
    at: MONDAY_0030,
    outcome: 'done',
    note: '',
    taskId: null,
  });
  const addTasks = seed('tasks', {
    ...{ title: 'Inspect', description: '', assigneeId: viewer.user.id, status: 'pending', deleted: false },
    ...{ createdAt: '2024-01-01T00:00:00.000Z', dueAt: null, startedAt: null, completedAt: null },
  });
  return { admin, viewer, region, site, other, addVisits, addTasks };
};

const busyWeek = async () => {
  const people = await crew();
  const { admin, other, addVisits, addTasks } = people;
  await addVisits([
    { note: '=1+1' },
    { at: '2024-03-10T20:59:59.000Z', userId: admin.user.id, locationId: other.id, note: 'a\u0000\u0007b\uffff' },
    { at: '2024-03-03T20:59:59.000Z' },
    { at: '2024-03-10T21:00:00.000Z' },
  ]);
  await addTasks([
    { status: 'completed', startedAt: '2024-03-05T08:00:00.000Z', completedAt: '2024-03-05T09:30:00.000Z' },
    { dueAt: '2024-03-06T08:00:00.000Z', locationId: other.id, assigneeId: null },
    { dueAt: '2024-02-01T08:00:00.000Z', createdAt: MONDAY_0030, locationId: other.id },
    { dueAt: '2024-03-06T08:00:00.000Z', deleted: true },
  ]);
  return people;
};

test("a report counts by the workspace's days, empty ones included", async () => {
  const { admin } = await busyWeek();
  const { visitsPerDay, perUser, ...totals } = (await admin.get(`/reports?${WEEK}`)).body;
  assert.deepEqual(totals, { visitCount: 2, taskCount: 2, tasksCompleted: 1, averageCompletionMin: 90, overdue: 2 });
  assert.deepEqual(
    visitsPerDay.map(({ count }) => count),
    [1, 0, 0, 0, 0, 0, 1],
  );
  assert.equal(visitsPerDay[0].day, '2024-03-04');
  assert.deepEqual(
    perUser.map(({ name }) => name),
    ['Crew viewer', 'Grid Admin', 'Unassigned'],
  );
});

test('filters narrow a report, and a viewer gets only their own figures', async () => {
  const { admin, viewer, region } = await busyWeek();
  const counts = async (person, query) => {
    const { body } = await person.get(`/reports?${WEEK}${query}`);
    return [body.visitCount, body.taskCount, body.overdue, 'perUser' in body];
  };
  assert.deepEqual(await counts(admin, `&regionId=${region.id}`), [1, 1, 0, true]);
  assert.deepEqual(await counts(admin, `&userId=${admin.user.id}`), [1, 0, 0, true]);
  assert.deepEqual(await counts(viewer, ''), [1, 1, 1, false]);
  assert.deepEqual(await counts(viewer, `&userId=${admin.user.id}`), [0, 0, 0, false]);
  assert.equal((await viewer.get(`/reports/visits?${WEEK}`)).body.items.length, 1);
  for (const format of ['xlsx', 'pdf']) assert.equal((await viewer.get(`/exports/${format}?${WEEK}`)).status, 403);
});

test('a reversed or impossible range is refused', async () => {
  const admin = await newAdmin(url);
  for (const [query, message] of [
    ['from=2024-03-05&to=2024-03-04', /end before it starts/],
    ['from=2023-02-29&to=2023-03-04', /From must be a real date/],
    ['from=1990-01-01&to=2024-03-04', /at most/],
    ['from=2024-03-04', /To must be a real date/],
  ]) {
    for (const path of ['/reports', '/exports/xlsx', '/exports/pdf']) {
      const { status, body } = await admin.get(`${path}?${query}`);
      assert.equal(status, 400);
      assert.match(body.error.message, message);
    }
  }
});

test('the workbook has the rows of the report, with local dates and text as text', async () => {
  const { admin } = await busyWeek();
  const file = await admin.get(`/exports/xlsx?${WEEK}`);
  assert.deepEqual([file.headers.get('x-row-count'), file.headers.get('x-truncated')], ['4', 'false']);
  const book = await workbookOf(file);
  const [sunday, monday, ...rest] = rowsOf(book, 'Visits');
  assert.deepEqual(
    [...monday],
    [new Date('2024-03-04T00:30Z'), NAME, 'North', 'Crew viewer', 'Done', undefined, '=1+1'],
  );
  assert.deepEqual([sunday[6], rest.length, rowsOf(book, 'Tasks').length], ['ab', 0, 2]);
});

test('the PDF has the rows of the report, and a note longer than a page', needsPoppler, async () => {
  const { admin, addVisits } = await busyWeek();
  await addVisits([{ at: '2024-03-07T10:00:00.000Z', note: 'rust '.repeat(1000) }]);
  const text = textOf(await admin.get(`/exports/pdf?${WEEK}`));
  assert.equal(text.match(/\w{3} 2024-03-\d\d \d\d:\d\d/g).length, 5);
  assert.match(text, new RegExp(`Mon 2024-03-04 00:30 +${NAME} .*=1\\+1`));
  assert.equal(text.match(/rust/g).length, 1000);
  assert.match(text, /Page 1 of \d/);
});

test('visits to a deleted site by a removed member are still counted and named', async () => {
  const { admin, viewer, site, addVisits } = await crew();
  await addVisits([{}]);
  assert.equal((await admin.delete(`/locations/${site.id}`)).status, 204);
  assert.equal((await admin.delete(`/members/${viewer.member.id}`)).status, 204);
  assert.equal((await admin.get(`/reports?${WEEK}`)).body.perUser[0].name, 'Crew viewer');
  const [visit] = (await admin.get(`/reports/visits?${WEEK}`)).body.items;
  assert.deepEqual([visit.location, visit.user], [NAME, 'Crew viewer']);
});

test('an export stops at 10,000 rows and says so', async () => {
  const { admin, addVisits, addTasks } = await crew();
  await addVisits(Array(10_000).fill({}));
  await addTasks([{ createdAt: MONDAY_0030 }]);
  const file = await admin.get(`/exports/xlsx?${WEEK}`);
  assert.deepEqual([file.headers.get('x-row-count'), file.headers.get('x-truncated')], ['10000', 'true']);
  const book = await workbookOf(file);
  assert.deepEqual([rowsOf(book, 'Visits').length, rowsOf(book, 'Tasks').length], [9_999, 1]);
  assert.match(book.getWorksheet('Notice').getCell('A1').text, /10,000 of 10,001 rows/);
});
