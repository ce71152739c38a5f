import { LIMITS, MINUTE_MS, shareRows } from '@field-service/rules';
import { Piscina } from 'piscina';
import { whileFeeding } from '../load/feed-worker.js';
import { totalsOf } from './figures.js';
import { newestRows } from './rows.js';
import { summaryOf } from './summary.js';

// Laying out a file would stall every other request.
const workers = new Piscina({
  filename: new URL('exports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 5 * MINUTE_MS,
  // The more room a worker has, the longer it leaves its garbage.
  resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 768 },
});

/** Has a worker start and load a format's library, which takes about as long as writing a file. */
export const prepareExport = async (format) => {
  if (!workers.threads.length) await workers.run(format, { name: 'loadWriter' });
};

/** Sends the visits and then the tasks, and resolves to how many there were. */
const sendRows = async (selection, port, signal) => {
  const limits = shareRows(await totalsOf(selection, LIMITS.exportRows));
  let rowCount = 0;
  for (const kind of ['visits', 'tasks']) {
    signal.throwIfAborted();
    const rows = await newestRows(selection, kind, selection[kind], limits[kind]);
    port.postMessage(rows);
    rowCount += rows.length;
  }
  return rowCount;
};

const sendParts = async (selection, format, port, signal) => {
  const [rowCount, summary] = await Promise.all([sendRows(selection, port, signal), summaryOf(selection, format)]);
  port.postMessage(summary);
  return { name: summary.fileName, rowCount, truncated: Boolean(summary.notice) };
};

/**
 * A report as an `xlsx` or `pdf` file. The worker writes one part while the next is read. An aborted `signal` ends the
 * reading, and the worker.
 */
export const buildExport = async (selection, format, signal) => {
  const task = { format, zone: selection.workspace.timeZone };
  const [bytes, facts] = await whileFeeding(
    (port, stop) => workers.run({ ...task, port }, { signal: stop, transferList: [port] }),
    (port, stop) => sendParts(selection, format, port, stop),
    signal,
  );
  return { ...facts, bytes };
};
