import { availableParallelism } from 'node:os';
import { LIMITS, MINUTE_MS, shareRows } from '@field-service/rules';
import { Piscina } from 'piscina';
import { totalsOf } from './figures.js';
import { newestRows } from './rows.js';
import { summaryOf } from './summary.js';

// Laying out a file would stall every other request.
const workers = new Piscina({
  filename: new URL('exports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.ceil(availableParallelism() / 2),
  idleTimeout: 5 * MINUTE_MS,
  // Both writers make many short-lived objects, which are cheap to collect only while they are young.
  resourceLimits: { maxYoungGenerationSizeMb: 128 },
});

const rowsOf = async (selection) => {
  const limits = shareRows(await totalsOf(selection, LIMITS.exportRows));
  return Promise.all(['visits', 'tasks'].map((kind) => newestRows(selection, kind, selection[kind], limits[kind])));
};

/** Has a worker start and load a format's library, which takes about as long as writing a file. */
export const prepareExport = (format) => workers.run(format, { name: 'loadWriter' });

/** A report as an `xlsx` or `pdf` file. An aborted `signal` ends the worker that is writing it. */
export const buildExport = async (selection, format, signal) => {
  const [[visits, tasks], summary] = await Promise.all([
    rowsOf(selection),
    summaryOf(selection, format),
    prepareExport(format),
  ]);
  const bytes = await workers.run({ format, visits, tasks, summary }, { signal });
  return { bytes, name: summary.fileName, rowCount: visits.length + tasks.length, truncated: Boolean(summary.notice) };
};
