import { Refusal } from '@field-service/rules';
import { planImport } from './plan.js';
import { readFile } from './reading.js';
import { receiveRecords } from './record-channel.js';
import { reportOf } from './report.js';
import { Unreadable } from './unreadable.js';

export { listSystems } from './coordinate-systems.js';

// Long lists leave as JSON text, which the main thread can copy without pausing.

// Sites are saved this many to a transaction, so that other changes get their turn.
const BATCH_ROWS = 500;

const batchesOf = ({ steps }) => {
  const rows = steps
    .filter(({ outcome, hasToLearn }) => outcome === 'created' || outcome === 'updated' || hasToLearn)
    .map(({ row, id, said, regionId, isAccepted }) => ({ row, id, said, regionId, isAccepted }));
  const batches = [];
  while (rows.length) batches.push(JSON.stringify(rows.splice(0, BATCH_ROWS)));
  return batches;
};

const accepterOf = ({ accept, decline }) => {
  const [accepted, declined] = [new Set(accept), new Set(decline)];
  return (row) => (accepted.has('all') || accepted.has(String(row))) && !declined.has(String(row));
};

/** Reads a file and plans its import. Gives its `report` and, unless `isPreview`, the `work` to save; or a `fault`. */
export const prepare = async ({ bytes, asked, isPreview, sitesPort, ...workspace }) => {
  let reading;
  try {
    reading = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), asked, workspace);
    const locations = await receiveRecords(sitesPort);
    const plan = planImport(reading, { ...workspace, locations }, accepterOf(asked));
    const report = reportOf(reading, plan);
    if (isPreview) return { report };
    const regions = plan.newRegions.map(({ id, name, colour }) => ({ id, name, colour }));
    const siteFields = reading.fields.filter(({ isNew }) => isNew).map(({ id, label, kind }) => ({ id, label, kind }));
    return {
      report,
      work: { list: reading.list, choices: reading.choices, regions, siteFields, batches: batchesOf(plan) },
    };
  } catch (error) {
    if (!(error instanceof Unreadable || error instanceof Refusal)) throw error;
    // An error loses its class and fields on the way out of a worker.
    return {
      fault: { code: error.code ?? 'invalid', message: error.message, extra: { ...reading?.layout, ...error.extra } },
    };
  }
};
