import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dayOf, LIMITS, nowInstant } from '@field-service/rules';
import Papa from 'papaparse';
import { RECORDS } from '../src/models/records.model.js';
import { workTableFor } from '../src/services/work-exports/work-exports.js';
import { inspectedWorkspace } from './support/inspection.js';
import { newMemberOn } from './support/limited.js';
import { keepClearOfMidnight } from './support/midnight.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const KINDS = ['tasks', 'visits', 'answers', 'defects'];
const FORMULA = '=HYPERLINK("x", "Łódź"),\nsecond line';
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

await keepClearOfMidnight('Europe/London');
const { admin, technician, make, region, site, yard, done, open } = await inspectedWorkspace(url, FORMULA);

const rowsOf = async (kind, query = '', reader = admin) => {
  const { status, body } = await reader.get(`/exports/${kind}.csv?${query}`);
  assert.equal(status, 200);
  const { data, errors } = Papa.parse(body.toString(), { header: true, delimiter: ',', skipEmptyLines: true });
  assert.deepEqual(errors, []);
  return data;
};
const countsOf = (query, reader) => Promise.all(KINDS.map(async (kind) => (await rowsOf(kind, query, reader)).length));
const cells = (row, ...headers) => headers.map((header) => row[header]);

test('each file has its site’s code and coordinates, names, ISO times, and text that stays text', async () => {
  const [tasks, visits, answers, defects] = await Promise.all(KINDS.map((kind) => rowsOf(kind)));
  const [finished, waiting] = [done, open].map(({ id }) => tasks.find((row) => row['Task id'] === id));
  const [fence, oil] = ['fence', 'oil'].map((id) => answers.find((row) => row['Check id'] === id));
  const doings = { Completed: finished, Visited: visits[0], Answered: fence, Reported: defects[0] };
  for (const [deed, row] of Object.entries(doings)) {
    assert.equal(
      cells(row, 'Site code', 'Site name', 'Region', 'Latitude', 'Longitude').join(),
      '007,Mill Lane,North,52.5,-1.25',
    );
    assert.equal(row[`${deed} by`], 'Night crew');
    assert.match(row[`${deed} at`], INSTANT);
  }
  assert.deepEqual(cells(waiting, 'Due at', 'Assignee', 'Urgent', 'Completed at'), [
    '2020-05-31T23:30:00.000Z',
    '',
    'false',
    '',
  ]);
  assert.deepEqual([waiting.Description, visits[0].Note, fence.Remark], Array(3).fill(`'${FORMULA}`));
  assert.deepEqual(cells(fence, 'Value', 'Reading', 'Failed', 'Task'), ['fail', '', 'true', 'Inspection']);
  assert.deepEqual(cells(oil, 'Value', 'Reading', 'Failed', 'Unit'), ['-4.5', '-4.5', 'false', '°C']);
});

test('the filters are the reports’, in the workspace’s days', async () => {
  const today = dayOf(done.createdAt, admin.workspace.timeZone);
  assert.deepEqual(await countsOf(`from=${today}&to=`), [1, 1, 2, 1]);
  assert.deepEqual(await countsOf('to=2020-05-31'), [0, 0, 0, 0]);
  assert.deepEqual(await countsOf(`regionId=${region.id}&userId=${technician.user.id}`), [1, 1, 2, 1]);
  assert.deepEqual(await countsOf('regionId=unknown'), [0, 0, 0, 0]);
  assert.deepEqual(await countsOf(`userId=${admin.user.id}`), [0, 0, 0, 0]);
  const range = 'from=2020-06-01&to=2020-06-01';
  assert.deepEqual(await countsOf(range), [1, 0, 0, 0]);
  assert.equal((await admin.get(`/reports?${range}`)).body.taskCount, 1);
  for (const query of ['from=2026-02-30', 'from=2026-02-02&to=2026-02-01', 'userId=a&userId=b']) {
    assert.equal((await admin.get(`/exports/tasks.csv?${query}`)).body.error.code, 'invalid');
  }
});

test('a limited editor gets their regions, and only the name of a site where they once worked', async () => {
  const editor = await newMemberOn(admin, { role: 'editor', regionIds: [] });
  assert.deepEqual(await countsOf('', editor), [0, 0, 0, 0]);
  const { id } = await make('/tasks', { title: 'Paint', locationId: yard.id, assigneeId: editor.user.id });
  for (const status of ['active', 'completed']) await make(`/tasks/${id}/status`, { status }, editor);
  const [own] = await rowsOf('tasks', '', editor);
  assert.deepEqual(cells(own, 'Title', 'Site name', 'Site code', 'Latitude'), ['Paint', 'Yard', '', '']);
  await admin.patch(`/members/${editor.member.id}`, { regionIds: [region.id] });
  assert.deepEqual(await countsOf('from=2020-01-01', editor), [2, 1, 2, 1]);
});

test('a removed task takes its answers with it', async () => {
  const before = await countsOf();
  const { id } = await make('/tasks', { templateId: done.templateId, locationId: site.id });
  assert.equal((await admin.put(`/tasks/${id}/answers/oil`, { value: 1 })).status, 200);
  await admin.delete(`/tasks/${id}`);
  assert.deepEqual(await countsOf(), before);
});

test('a file has no row cap, and holds each task once though some are completed while it is read', async () => {
  const { collection } = RECORDS.tasks;
  const model = await collection.findOne({ id: open.id }, { projection: { _id: 0, json: 0 } });
  const length = LIMITS.exportRows + 1;
  const assigneeId = 'crowd';
  await collection.insertMany(Array.from({ length }, (_, place) => ({ ...model, id: `copy-${place}`, assigneeId })));
  assert.equal((await rowsOf('tasks', 'userId=crowd&from=2020-01-01')).length, length);

  const ids = [];
  for await (const rows of (await workTableFor(admin.member, 'tasks', { userId: assigneeId })).pages) {
    if (!ids.length) await collection.updateMany({ assigneeId, id: /00$/ }, { $set: { completedAt: nowInstant() } });
    assert.ok(rows.length < length / 10);
    ids.push(...rows.map(([id]) => id));
  }
  assert.deepEqual([ids.length, new Set(ids).size], [length, length]);
});
