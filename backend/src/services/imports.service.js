import { can, LIMITS, Refusal } from '@field-service/rules';
import { Piscina } from 'piscina';
import { RECORDS } from '../models/records.model.js';
import { runOperations } from './operations.service.js';

const CHUNK_ITEMS = 1000;
const COMPARED = ['id', 'name', 'code', 'type', 'address', 'regionId', 'lat', 'lng', 'radiusM', 'notes'];
const projection = { _id: 0, ...Object.fromEntries(COMPARED.map((field) => [field, 1])) };

const workers = new Piscina({
  filename: new URL('imports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1536 },
});
const queues = new Map();

const invalid = ({ message, extra }) => Object.assign(new Refusal('invalid', { message }), { extra });

const plan = async (member, file) => {
  const live = (kind) =>
    RECORDS[kind].collection.find({ workspaceId: member.workspaceId, deleted: false }, { projection }).toArray();
  const [locations, regions] = await Promise.all([live('locations'), live('regions')]);
  const workspace = { locations, regions, mayCreateRegions: can(member, 'region.manage') };
  const { fault, ...planned } = await workers.run({ ...file, workspace }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { fault: { message: 'This file is too large to read. Split it and import each part.' } };
  });
  if (fault) throw invalid(fault);
  if (locations.length + countOf(planned.items, 'location.create') > LIMITS.locations)
    throw new Refusal('workspace_full');
  return planned;
};

const countOf = (items, op) => items.filter((item) => item.op === op).length;

/** Writes in chunks, so that other changes get their turn. Returns the rows that were refused. */
const write = async (member, items) => {
  const refused = [];
  for (let start = 0; start < items.length; start += CHUNK_ITEMS) {
    const chunk = items.slice(start, start + CHUNK_ITEMS);
    (await runOperations(member, chunk)).forEach(({ refusal }, index) => {
      if (refusal?.code === 'forbidden') throw refusal;
      if (refusal) refused.push({ row: chunk[index].row, message: refusal.message });
    });
  }
  return refused;
};

const run = async (member, file, dryRun) => {
  const { regionItems, items, rejected, ...report } = await plan(member, file);
  const refused = dryRun ? [] : await write(member, [...regionItems, ...items]);
  const refusedRows = new Set(refused.map(({ row }) => row));
  const applied = items.filter(({ row }) => !refusedRows.has(row));
  return {
    ...report,
    created: countOf(applied, 'location.create'),
    updated: countOf(applied, 'location.update'),
    rejected: [...rejected, ...refused].sort((a, b) => a.row - b.row),
  };
};

export const previewImport = (member, file) => run(member, file, true);

/** Imports `{bytes, encoding?, chosen}`. A workspace's imports take turns, so that a retry sees the first try's sites. */
export const importLocations = (member, file) => {
  const { workspaceId } = member;
  const report = (queues.get(workspaceId) ?? Promise.resolve()).then(() => run(member, file, false));
  const tail = report.catch(() => {}).then(() => queues.get(workspaceId) === tail && queues.delete(workspaceId));
  queues.set(workspaceId, tail);
  return report;
};
