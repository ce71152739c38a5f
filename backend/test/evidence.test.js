import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { dayOf, nowInstant } from '@field-service/rules';
import mongoose from 'mongoose';
import { writeBackup } from '../src/database/backup.js';
import { PhotoChunk, PhotoFile, PhotoUsage } from '../src/models/photo-files.model.js';
import { eraseDeletedPhotos } from '../src/services/files/photo-room.js';
import { erasePhotoFiles } from '../src/services/files/photo-store.js';
import { clientOf, newAdmin, newMember } from './support/client.js';
import { pngOf } from './fixtures/images.js';
import { keepClearOfMidnight } from './support/midnight.js';
import { pagesOf } from './support/read-export.js';
import { restoreUnder } from './support/restore.js';
import { startStandIn } from './support/stand-in.js';
import { throwawayFolder } from './support/throwaway.js';

const { url, stop } = await startStandIn();
after(stop);

const admin = await newAdmin(url);
const [tech, other] = await Promise.all(['Tia Tech', 'Omar Other'].map((name) => newMember(admin, 'viewer', name)));
const usage = { workspaceId: admin.workspace.id };

const make = async (path, body, by = admin) => {
  const answer = await by.post(path, body);
  assert.equal(answer.status, 201, answer.body.error?.message);
  return answer.body.id;
};
const CHECKS = [
  { id: 'fence', label: 'Fence intact', kind: 'pass_fail', required: true },
  { id: 'oil', label: 'Oil temperature', kind: 'number', unit: '°C', max: 80 },
];
const templateId = await make('/templates', { title: 'Inspection', checks: CHECKS });
const newSite = () => make('/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
const newTask = async (locationId) =>
  make('/tasks', { templateId, locationId: locationId ?? (await newSite()), assigneeId: tech.user.id });
const newPhoto = async () => make('/photos', { taskId: await newTask() }, tech);
const answer = (taskId, checkId, value) => tech.put(`/tasks/${taskId}/answers/${checkId}`, { value });
const move = (taskId, status, point) => tech.post(`/tasks/${taskId}/status`, { status, ...point });
const outcomeOf = ({ status, body }) => `${status} ${body.error?.code ?? ''}`.trim();
const upload = async (id, bytes, query = '') => outcomeOf(await tech.put(`/photos/${id}/file${query}`, bytes));
const strayChunks = async () =>
  PhotoChunk.collection.countDocuments({ files_id: { $nin: await PhotoFile.collection.distinct('_id') } });

test('a file is stored once, byte for byte, and a wrong one is refused', async () => {
  const [id, bytes] = [await newPhoto(), pngOf('large', 1200)];
  assert.equal(outcomeOf(await admin.get(`/photos/${id}/file`)), '404 photo_on_device');
  assert.equal(await upload(id, Buffer.from('<svg onload="alert(1)"/>')), '400 not_an_image');
  assert.equal(await upload(id, Buffer.alloc(0)), '400 not_an_image');
  assert.equal(await upload(id, pngOf('huge', 2300)), '413 body_too_large');
  assert.equal((await admin.get(`/photos/${id}`)).body.uploadedAt, null);

  assert.deepEqual(await Promise.all([1, 2, 3].map(() => upload(id, bytes))), ['204', '204', '204']);
  assert.equal(await upload(id, pngOf('another')), '409 photo_differs');
  const { body, headers } = await admin.get(`/photos/${id}/file`);
  assert.ok(body.equals(bytes));
  assert.equal(headers.get('content-type'), 'image/png');
  assert.ok((await admin.get(`/photos/${id}`)).body.uploadedAt);
  assert.equal(await strayChunks(), 0);

  assert.equal(await upload(id, pngOf('small'), '?size=thumb'), '204');
  assert.deepEqual((await admin.get(`/photos/${id}/file?size=thumb`)).body, pngOf('small'));

  await tech.delete(`/photos/${id}`);
  await eraseDeletedPhotos();
  assert.equal((await PhotoUsage.findOne(usage)).bytes, 0);
  assert.equal(await PhotoChunk.countDocuments(), 0);
  assert.equal(await upload(id, bytes), '410 photo_deleted');
});

test('an upload that is cut short, or that runs past the limit, leaves nothing', async () => {
  const id = await newPhoto();
  const begin = () =>
    request(`${url}/api/photos/${id}/file`, { method: 'PUT', headers: { Authorization: `Bearer ${tech.token}` } });
  const cut = begin().on('error', () => {});
  cut.write(pngOf('cut', 1200));
  while (!(await strayChunks())) await sleep(20);
  cut.destroy();
  while (await strayChunks()) await sleep(20);

  const endless = begin();
  endless.write(pngOf('huge', 2300));
  const [response] = await once(endless.end(), 'response');
  assert.equal(response.resume().statusCode, 413);
  assert.equal(await strayChunks(), 0);
  assert.equal(await upload(id, pngOf('whole')), '204');
});

test('a day after a server was killed, its half-written file is erased and its whole one counted', async () => {
  const begun = (hoursAgo) => mongoose.Types.ObjectId.createFromTime(Math.round(Date.now() / 1000) - hoursAgo * 3600);
  const [half, whole, arriving] = [25, 26, 1].map(begun);
  const [workspaceId, uploadIds] = [randomUUID(), [half, whole, arriving]];
  await PhotoChunk.collection.insertMany(uploadIds.map((id) => ({ files_id: id, n: 0 })));
  await PhotoFile.collection.insertOne({ _id: whole, filename: 'whole', length: 7, metadata: { workspaceId } });
  await PhotoUsage.collection.insertOne({ workspaceId, uploadIds });
  const left = () => PhotoChunk.collection.distinct('files_id', { files_id: { $in: uploadIds } });

  await Promise.all([eraseDeletedPhotos(), eraseDeletedPhotos()]);
  assert.deepEqual((await left()).map(String), [whole, arriving].map(String));
  assert.equal((await PhotoUsage.findOne({ workspaceId })).bytes, 7);
  await erasePhotoFiles(workspaceId);
  assert.deepEqual(await left(), []);
});

test('the quota and a nearly full disk refuse the file, and the rest of the work stands', async ({ mock }) => {
  const id = await newPhoto();
  await PhotoUsage.updateOne(usage, { bytes: 50 * 2 ** 30 });
  assert.equal(await upload(id, pngOf(1)), '413 photo_quota');
  await PhotoUsage.updateOne(usage, { bytes: 0 });
  mock.method(mongoose.connection.db, 'stats', async () => ({ fsTotalSize: 9e9, fsUsedSize: 8e9 }), { times: 1 });
  assert.equal(await upload(id, pngOf(1)), '507 photo_disk_full');
  assert.equal(await upload(id, pngOf(1)), '204');
});

test('its author can still send a file after the task was given away, and nobody can claim that it arrived', async () => {
  const taskId = await newTask();
  const id = await make('/photos', { taskId }, tech);
  const items = [{ id: randomUUID(), op: 'photo.arrive', payload: { id, isFileStore: true }, createdAt: new Date() }];
  assert.equal((await tech.post('/sync', { sentAt: new Date(), items })).body.results[0].error.code, 'forbidden');
  await admin.patch(`/tasks/${taskId}`, { assigneeId: other.user.id });
  assert.equal(await upload(id, pngOf(2)), '204');
  assert.equal((await tech.get(`/photos/${id}/file`)).status, 404);
  assert.deepEqual((await other.get(`/photos/${id}/file`)).body, pngOf(2));
});

test('everyone at the site sees a failed check’s defect and its photo, until its fix task closes it', async () => {
  const locationId = await newSite();
  const taskId = await newTask(locationId);
  await answer(taskId, 'fence', 'fail');
  const original = await make('/photos', { taskId, checkId: 'fence' }, tech);
  await upload(original, pngOf('hole'));

  const [defect] = (await other.get(`/defects?locationId=${locationId}`)).body.items;
  const [copy] = (await other.get(`/photos?defectId=${defect.id}`)).body.items;
  assert.ok(copy.uploadedAt);
  assert.deepEqual((await other.get(`/photos/${copy.id}/file`)).body, pngOf('hole'));
  assert.equal((await other.get(`/photos/${original}/file`)).status, 404);

  const { cursor } = (await other.get('/sync')).body;
  const fix = await make('/tasks', { title: 'Mend', locationId, defectId: defect.id, assigneeId: tech.user.id });
  await move(fix, 'active');
  await move(fix, 'completed');
  assert.equal((await admin.get(`/defects/${defect.id}`)).body.status, 'closed');
  assert.equal((await other.get(`/photos/${copy.id}/file`)).status, 404);
  const { removed } = (await other.get(`/sync?cursor=${cursor}`)).body;
  assert.deepEqual([removed.defects, removed.photos], [[defect.id], [copy.id]]);
});

test('a site’s record has its answers, earlier readings, distances, visits and defects', async () => {
  await keepClearOfMidnight(admin.workspace.timeZone);
  const locationId = await newSite();
  let taskId;
  for (const [reading, point] of [
    ['61,5', { lat: 52, lng: -1 }],
    [95, { lat: 52.4, lng: -1 }],
  ]) {
    taskId = await newTask(locationId);
    await move(taskId, 'active');
    await answer(taskId, 'oil', reading);
    assert.equal(outcomeOf(await move(taskId, 'completed')), '409 checklist_incomplete');
    await answer(taskId, 'fence', 'pass');
    await upload(await make('/photos', { taskId, checkId: 'oil' }, tech), pngOf(reading, 60));
    await move(taskId, 'completed', point);
  }
  const visitId = await make('/visits', { locationId, outcome: 'no_access', note: 'Gate locked' }, tech);
  await make('/photos', { visitId }, tech);
  await upload(await make('/photos', { visitId }, tech), pngOf('damaged', 60).subarray(0, 200));

  const { key } = (await admin.post('/api-keys', { name: 'SCADA' })).body;
  await make('/defects', { locationId, text: 'Door alarm' }, clientOf(url, key));

  const { items } = (await admin.get(`/tasks/${taskId}/earlier-readings`)).body;
  assert.deepEqual([items.length, items[0].value], [1, 61.5]);
  const { changes } = (await admin.get('/sync')).body;
  assert.equal(changes.answers.filter((one) => one.locationId === locationId).length, 0);

  const today = dayOf(nowInstant(), admin.workspace.timeZone);
  const { body } = await admin.get(`/locations/${locationId}/record.pdf?from=${today}&to=${today}`);
  const text = (await pagesOf(body)).join(' ').replace(/\s+/g, ' ');
  for (const words of [
    'Mill Lane: site record',
    'Completed by Tia Tech',
    '44.5 km from the site',
    '95 °C, outside its limits 61.5 °C (',
    'Gate locked',
    'Reported by SCADA (API key)',
    'Still on the phone',
    'A PDF cannot show this file',
    'Oil temperature: 95 °C (should be at most 80 °C)',
  ]) {
    assert.ok(text.includes(words), `${words} is in: ${text}`);
  }
  assert.equal(body.toString('latin1').match(/\/Subtype \/Image/g).length, 2);
});

test('a backup brings photos back', async () => {
  const [id, bytes] = [await newPhoto(), pngOf('kept', 1200)];
  await upload(id, bytes);
  const file = join(throwawayFolder(), 'backup.gz');
  await writeBackup(file);
  await PhotoChunk.deleteMany();
  await restoreUnder(url, file);
  assert.ok((await admin.get(`/photos/${id}/file`)).body.equals(bytes));
});
