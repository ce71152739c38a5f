import { can, LIMITS, reportFilterSchema, validate } from '@field-service/rules';
import { z } from 'zod';
import { audit } from '../services/team/audit.js';
import { buildExport, prepareExport } from '../services/reports/exports.js';
import { limitField } from '../services/reads/paging.js';
import { figuresOf } from '../services/reports/figures.js';
import { rowsOf } from '../services/reports/rows.js';
import { selectForReport } from '../services/reports/selection.js';

const historyQuery = z.object({ limit: limitField(LIMITS.exportRows, 20) });

const selectionOf = (req) => selectForReport(req.member, validate(reportFilterSchema, req.query));

export const showReport = async (req, res) => {
  const { perUser, ...figures } = await figuresOf(await selectionOf(req));
  res.json({ ...figures, ...(can(req.member, 'report.perUser') && { perUser }) });
  // The export buttons are now on their screen.
  if (can(req.member, 'report.export')) prepareExport('xlsx').catch((error) => console.error(error.stack));
};

/** The newest visits of a report, with names in place of ids. */
export const showVisitHistory = async (req, res) => {
  const { limit } = validate(historyQuery, req.query);
  const { visits } = await rowsOf(await selectionOf(req), { visits: limit }, ['id', 'verified', 'distanceM']);
  res.json({ items: visits });
};

export const exportAs = (format) => async (req, res, signal) => {
  const selection = await selectionOf(req);
  const { bytes, rowCount, truncated } = await buildExport(selection, format, signal);
  await audit(req.member, 'report.export');
  res
    .attachment(`report-${selection.filter.from}-to-${selection.filter.to}.${format}`)
    .set({ 'X-Row-Count': rowCount, 'X-Truncated': truncated })
    .send(bytes);
};
