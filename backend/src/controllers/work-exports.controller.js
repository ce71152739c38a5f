import { invalidField, MINUTE_MS, reportFilterSchema } from '@field-service/rules';
import { z } from 'zod';
import { writeCsv } from '../services/csv-files.js';
import { readListQuery } from '../services/reads/paging.js';
import { audit } from '../services/team/audit.js';
import { workTableFor } from '../services/work-exports/work-exports.js';

// A reader that has stopped gives up its place in the queue.
const SILENT_READER_MS = 2 * MINUTE_MS;

// Unlike a report, a file may cover all time.
const filterSchema = z.object(reportFilterSchema.shape).partial();

export const exportAsCsv = (kind) => async (req, res, signal) => {
  const filter = readListQuery(req.query, filterSchema);
  if (filter.from > filter.to) throw invalidField('to', 'The range must not end before it starts.');
  const table = await workTableFor(req.member, kind, filter);
  // Some tools ask for the headers first, and would wait while every row was read and dropped.
  if (req.method === 'HEAD') return res.attachment(`${kind}.csv`).end();
  await audit(req.member, 'csv.export', { name: kind });
  await writeCsv(table, res.attachment(`${kind}.csv`).setTimeout(SILENT_READER_MS), signal);
};
