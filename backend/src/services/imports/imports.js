import { randomUUID } from 'node:crypto';
import { authorise, can, DAY_MS, isLimited, LIMITS, MINUTE_MS, nowInstant, Refusal } from '@field-service/rules';
import { Import, ImportProgress } from '../../models/imports.model.js';
import { RECORDS } from '../../models/records.model.js';
import { whileFeeding } from '../load/feed-worker.js';
import { visibleTo, withinLimit } from '../reads/visibility.js';
import { audit } from '../team/audit.js';
import { runOperations } from '../writes/operations.js';
import { choicesByListOf, importsSeenBy } from './past-imports.js';
import { sendRecords } from './record-channel.js';
import { countOf, saveRows } from './saving.js';
import { MOST_ENTRIES_SENT } from './site-writer.js';
import { inWorker } from './workers.js';

const PROGRESS_KEPT_MS = 10 * MINUTE_MS;
const IMPORT_KEPT_MS = 365 * DAY_MS;
const UNCOMPARED = { _id: 0, json: 0, workspaceId: 0, seq: 0, codeKey: 0, createdBy: 0, updatedAt: 0 };

const findAll = (member, kind) =>
  RECORDS[kind].collection.find(visibleTo(member, kind), { projection: UNCOMPARED, batchSize: LIMITS.pageSize });

/** A limited member's regions, and the ids and codes that sites out of their scope have taken. */
const limitOf = async (member) => {
  const hidden = { workspaceId: member.workspaceId, $nor: [withinLimit(member, 'locations')] };
  const taken = (field) => RECORDS.locations.collection.distinct(field, { ...hidden, [field]: { $gt: '' } });
  return { regionIds: member.regionIds, takenIds: new Set(await taken('id')), takenCodes: await taken('codeKey') };
};

const prepare = async (member, file, signal) => {
  const workspace = {
    workspaceId: member.workspaceId,
    regions: await findAll(member, 'regions').toArray(),
    siteFields: await findAll(member, 'siteFields').toArray(),
    choicesByList: await choicesByListOf(member),
    mayCreateRegions: can(member, 'region.manage'),
    limit: isLimited(member) ? await limitOf(member) : null,
  };
  // The file is handed over, not copied. But a small one shares its buffer with others, which must stay.
  const { length, buffer } = file.bytes;
  const ownBuffer = length && length === buffer.byteLength ? [buffer] : [];
  const [prepared] = await whileFeeding(
    (sitesPort, stop) =>
      inWorker(
        'prepare',
        { ...file, ...workspace, sitesPort },
        { signal: stop, transferList: [sitesPort, ...ownBuffer] },
      ),
    (port, stop) => sendRecords(findAll(member, 'locations'), port, stop),
    signal,
  );
  if (prepared.report.kept.some(({ isNew }) => isNew)) authorise(member, 'siteField.edit');
  return prepared;
};

const noteProgress = ({ workspaceId }, id, saved, total) => {
  const expiresAt = new Date(Date.now() + PROGRESS_KEPT_MS);
  return id && ImportProgress.updateOne({ workspaceId, id }, { saved, total, expiresAt }, { upsert: true });
};

/** Lists the import before anything is saved, so that one that is cut short can be undone too. */
const begin = async (member, { report, work }, { importId, fileName }) => {
  const { workspaceId, userId } = member;
  const isIdFree = importId && !(await Import.exists({ workspaceId, id: importId }));
  const id = isIdFree ? importId : randomUUID();
  const run = { workspaceId, id, list: work.list, expiresAt: new Date(Date.now() + IMPORT_KEPT_MS) };
  const [regionIds, siteFieldIds] = [work.regions, work.siteFields].map((records) => records.map((one) => one.id));
  const choices = report.sample.length ? JSON.stringify(work.choices) : null;
  await Import.create({ ...run, userId, at: nowInstant(), fileName, choices, regionIds, siteFieldIds });
  await audit(member, 'sites.import');
  return { ...run, sendsHistory: report.updated <= MOST_ENTRIES_SENT };
};

const createAll = async (member, op, payloads) => {
  for (let start = 0; start < payloads.length; start += LIMITS.batchItems) {
    const items = payloads.slice(start, start + LIMITS.batchItems).map((payload) => ({ op, payload }));
    for (const { refusal } of await runOperations(member, items)) {
      // An id is taken when an overlapping import has just made the same record.
      if (refusal && refusal.code !== 'id_taken') throw refusal;
    }
  }
};

/** What importing `{bytes, asked}` would do. */
export const previewImport = async (member, file, signal) => ({
  ...(await prepare(member, { ...file, isPreview: true }, signal)).report,
  importId: null,
});

/** Imports the file. Once saving has begun it goes on, though the caller leaves. */
export const importLocations = async (member, { importId, fileName, ...file }, signal) => {
  const { report, work } = await prepare(member, file, signal);
  const run = await begin(member, { report, work }, { importId, fileName });
  const total = report.created + report.updated;
  await noteProgress(member, importId, 0, total);
  await createAll(member, 'siteField.create', work.siteFields);
  await createAll(member, 'region.create', work.regions);

  const results = [];
  for (const [index, batch] of work.batches.entries()) {
    const savedSoFar = Math.round((total * index) / work.batches.length);
    const [saved] = await Promise.all([
      saveRows(member, run, JSON.parse(batch)),
      noteProgress(member, importId, savedSoFar, total),
    ]);
    results.push(...saved);
  }
  await noteProgress(member, importId, total, total);

  const [created, updated, held, rejected] = ['created', 'updated', 'held', 'rejected'].map((one) =>
    countOf(results, one),
  );
  const withLate = (list) => {
    const late = results.filter(({ outcome }) => outcome === list).map(({ row, message }) => ({ row, message }));
    return [...report[list], ...late].sort((a, b) => a.row - b.row);
  };
  const unchanged = report.unchanged + total - created - updated - held - rejected;
  return {
    ...report,
    created,
    updated,
    unchanged,
    held: withLate('held'),
    rejected: withLate('rejected'),
    importId: run.id,
  };
};

/** `{saved, total}` of the import that was given this id, once it has begun to save. */
export const progressOf = async (member, id) => {
  const progress = await ImportProgress.findOne({ workspaceId: member.workspaceId, id }).readConcern('local').lean();
  const isSeen = progress && (await Import.exists({ ...importsSeenBy(member), id }));
  if (!isSeen) throw new Refusal('not_found', { what: 'import' });
  return { saved: progress.saved, total: progress.total };
};
