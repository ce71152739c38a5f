import { availableParallelism } from 'node:os';
import { shareRows, truncationNotice } from '@field-service/rules';
import { Piscina } from 'piscina';
import { figuresOf } from '../report-figures.service.js';
import { lookUp, taskRows, userNames, visitRows } from '../report-rows.service.js';

// Laying out a file takes seconds of processor time, which would stall every other request.
const workers = new Piscina({
  filename: new URL('exports.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.ceil(availableParallelism() / 2),
  idleTimeout: 60_000,
});

const headingOf = async ({ workspace, filter: { from, to, regionId, userId } }) => ({
  workspace: workspace.name,
  zone: workspace.timeZone,
  from,
  to,
  region: regionId
    ? ((await lookUp('regions', workspace, [regionId], 'name')).get(regionId)?.name ?? 'Unknown region')
    : 'All regions',
  user: userId ? (await userNames(workspace))(userId) : 'Everyone',
});

/** A report as an `xlsx` or `pdf` file. */
export const buildExport = async (selection, format) => {
  const figures = await figuresOf(selection);
  const share = shareRows(figures);
  const [heading, visits, tasks] = await Promise.all([
    headingOf(selection),
    visitRows(selection, share.visits),
    taskRows(selection, share.tasks),
  ]);
  const notice = truncationNotice(figures);
  const bytes = await workers.run({ format, heading, figures, notice, visits, tasks });
  return { bytes, rowCount: visits.length + tasks.length, truncated: Boolean(notice) };
};
