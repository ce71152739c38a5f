import { availableParallelism } from 'node:os';
import { LIMITS, MINUTE_MS, shareRows, truncationNotice } from '@field-service/rules';
import { Piscina } from 'piscina';
import { figuresOf, totalsOf } from './figures.js';
import { lookUp, rowsOf, userNames } from './rows.js';

// Laying out a file would stall every other request.
const workers = new Piscina({
  filename: new URL('exports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.ceil(availableParallelism() / 2),
  idleTimeout: 5 * MINUTE_MS,
  // Both writers make many short-lived objects, which are cheap to collect only while they are young.
  resourceLimits: { maxYoungGenerationSizeMb: 128 },
});

const headingOf = async ({ member, workspace, filter: { from, to, regionId, userId } }) => ({
  workspace: workspace.name,
  zone: workspace.timeZone,
  from,
  to,
  region: regionId
    ? ((await lookUp('regions', member, [regionId], 'name')).get(regionId)?.name ?? 'Unknown region')
    : 'All regions',
  user: userId ? (await userNames(workspace))(userId) : 'Everyone',
});

const contentsOf = async (selection, format) => {
  const [rows, heading, figures] = await Promise.all([
    totalsOf(selection, LIMITS.exportRows).then((counts) => rowsOf(selection, shareRows(counts))),
    headingOf(selection),
    format === 'pdf' ? figuresOf(selection) : totalsOf(selection),
  ]);
  return { ...rows, heading, figures, notice: truncationNotice(figures) };
};

/** Has a worker start and load a format's library, which takes about as long as writing a file. */
export const prepareExport = (format) => workers.run(format, { name: 'loadWriter' });

/** A report as an `xlsx` or `pdf` file. An aborted `signal` ends the worker that is writing it. */
export const buildExport = async (selection, format, signal) => {
  const [contents] = await Promise.all([contentsOf(selection, format), prepareExport(format)]);
  const bytes = await workers.run({ format, ...contents }, { signal });
  return { bytes, rowCount: contents.visits.length + contents.tasks.length, truncated: Boolean(contents.notice) };
};
