import { can, LIMITS, MINUTE_MS, Refusal } from '@field-service/rules';
import { Piscina } from 'piscina';
import { ImportProgress } from '../../models/imports.model.js';
import { RECORDS } from '../../models/records.model.js';
import { audit } from '../team/audit.js';
import { runOperations } from '../writes/operations.js';

const PAGE_RECORDS = 2_000;
const PROGRESS_KEPT_MS = 10 * MINUTE_MS;
const ALWAYS_COMPARED = ['id', 'deleted', 'name', 'code', 'lat', 'lng', 'regionId'];
const COMPARED_IF_CHOSEN = ['type', 'address', 'notes', 'radiusM'];

const workers = new Piscina({
  filename: new URL('imports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // A worker gives its memory back only by ending.
  idleTimeout: 3_000,
  resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1536 },
});

const inWorker = async (name, task) => {
  const { fault, ...result } = await workers.run(task, { name }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { fault: { message: 'This file is too large to read. Split it and import each part.' } };
  });
  if (fault) throw Object.assign(new Refusal('invalid', fault), { extra: fault.extra });
  return result;
};

const pagesOf = async (kind, workspaceId, fields) => {
  const projection = { _id: 0, ...Object.fromEntries(fields.map((field) => [field, 1])) };
  const cursor = RECORDS[kind].collection.find({ workspaceId }, { projection, batchSize: PAGE_RECORDS });
  const pages = [];
  while (await cursor.hasNext()) pages.push(JSON.stringify(cursor.readBufferedDocuments()));
  return pages;
};

const planFor = async (member, { sites, report }) => {
  const { workspaceId } = member;
  const fields = [...ALWAYS_COMPARED, ...COMPARED_IF_CHOSEN.filter((field) => report.columns[field])];
  const plan = await inWorker('plan', {
    sites,
    workspaceId,
    locationPages: await pagesOf('locations', workspaceId, fields),
    regionPages: await pagesOf('regions', workspaceId, ['id', 'deleted', 'name']),
    mayCreateRegions: can(member, 'region.manage'),
  });
  if (plan.created && plan.sitesAfter > LIMITS.locations) throw new Refusal('workspace_full');
  return plan;
};

const reportOf = ({ report, siteCount }, { created, updated, newRegions, unknownRegions }, refused = []) => ({
  ...report,
  created,
  updated,
  unchanged: siteCount - created - updated - refused.length,
  rejected: [...report.rejected, ...refused].sort((a, b) => a.row - b.row),
  newRegions,
  unknownRegions,
});

const noteProgress = ({ workspaceId }, id, saved, total) => {
  const expiresAt = new Date(Date.now() + PROGRESS_KEPT_MS);
  return id && ImportProgress.updateOne({ workspaceId, id }, { saved, total, expiresAt }, { upsert: true });
};

/** Carries out a plan, and sets what became of each row in `outcomes`. False if another import got there first. */
const carryOut = async (member, { batches, created, updated }, outcomes, progressId) => {
  let saved = 0;
  let isComplete = true;
  for (const batch of batches) {
    await noteProgress(member, progressId, saved, created + updated);
    const items = JSON.parse(batch);
    (await runOperations(member, items)).forEach(({ refusal }, index) => {
      const { row, op } = items[index];
      if (refusal?.code === 'forbidden') throw refusal;
      if (!row) return;
      saved += 1;
      if (refusal?.code === 'id_taken') isComplete = false;
      else outcomes.set(row, refusal ? { row, message: refusal.message } : op);
    });
  }
  await noteProgress(member, progressId, saved, created + updated);
  return isComplete;
};

/** What importing `{bytes, encoding?, sheet?, chosen}` would do. */
export const previewImport = async (member, file) => {
  const reading = await inWorker('read', file);
  return reportOf(reading, await planFor(member, reading));
};

/** Imports the file. Rows whose sites an overlapping import has just created are planned again, as matches. */
export const importLocations = async (member, file, progressId) => {
  const reading = await inWorker('read', file);
  const firstPlan = await planFor(member, reading);
  // Ahead of the saving, so that an import that is cut short is in the log too.
  await audit(member, 'sites.import');
  const outcomes = new Map();
  let plan = firstPlan;
  while (!(await carryOut(member, plan, outcomes, progressId))) plan = await planFor(member, reading);

  const all = [...outcomes.values()];
  const [created, updated] = ['location.create', 'location.update'].map((op) => all.filter((one) => one === op).length);
  const refused = all.filter(({ message }) => message);
  return reportOf(reading, { ...firstPlan, created, updated }, refused);
};

/** `{saved, total}` of the import that was given this id, once it has begun to save. */
export const progressOf = async ({ workspaceId }, id) => {
  const progress = await ImportProgress.findOne({ workspaceId, id }).readConcern('local').lean();
  if (!progress) throw new Refusal('not_found', { what: 'import' });
  return { saved: progress.saved, total: progress.total };
};
