import { can, FIGURE_KEYS, LIMITS, oneOf, REPORT_FIGURES, reportFilterSchema, validate } from '@field-service/rules';
import { z } from 'zod';
import { audit } from '../services/team/audit.js';
import { buildExport, prepareExport } from '../services/reports/exports.js';
import { limitField } from '../services/reads/paging.js';
import { figuresOf } from '../services/reports/figures.js';
import { newestRows } from '../services/reports/rows.js';
import { queryBehind, selectForReport } from '../services/reports/selection.js';
import { visitsByDay } from '../services/reports/visits-by-day.js';

const historyQuery = z.object({ limit: limitField(LIMITS.exportRows, 20) });

const recordsQuery = historyQuery.extend({
  figure: oneOf('Figure', FIGURE_KEYS),
  unassigned: oneOf('Unassigned', ['true', 'false']).optional(),
});

const selectionOf = (req, narrowing) =>
  selectForReport(req.member, { ...validate(reportFilterSchema, req.query), ...narrowing });

export const showReport = async (req, res) => {
  const selection = await selectionOf(req);
  const [{ perUser, ...figures }, visitsPerDay] = await Promise.all([figuresOf(selection), visitsByDay(selection)]);
  res.json({ ...figures, visitsPerDay, ...(can(req.member, 'report.perUser') && { perUser }) });
  // The export buttons are now on their screen.
  if (can(req.member, 'report.export')) prepareExport('xlsx').catch((error) => console.error(error.stack));
};

/** The newest visits of a report, with names in place of ids. */
export const showVisitHistory = async (req, res) => {
  const { limit } = validate(historyQuery, req.query);
  const selection = await selectionOf(req);
  res.json({ items: await newestRows(selection, 'visits', selection.visits, limit) });
};

/** The newest of the records behind one of a report's figures. */
export const showRecordsBehind = async (req, res) => {
  const { figure, unassigned, limit } = validate(recordsQuery, req.query);
  const selection = await selectionOf(req, unassigned === 'true' && { userId: null });
  res.json({ items: await newestRows(selection, REPORT_FIGURES[figure].kind, queryBehind(figure, selection), limit) });
};

export const exportAs = (format) => async (req, res, signal) => {
  const selection = await selectionOf(req);
  const { bytes, name, rowCount, truncated } = await buildExport(selection, format, signal);
  await audit(req.member, 'report.export');
  res.attachment(name).set({ 'X-Row-Count': rowCount, 'X-Truncated': truncated }).send(bytes);
};
