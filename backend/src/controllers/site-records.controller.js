import { nowInstant, reportFilterSchema, validate } from '@field-service/rules';
import { findVisible } from '../services/reads/lists.js';
import { readingsBefore } from '../services/site-records/readings.js';
import { buildSiteRecord } from '../services/site-records/site-records.js';
import { audit } from '../services/team/audit.js';

export const exportSiteRecord = async (req, res, signal) => {
  const { from, to } = validate(reportFilterSchema, req.query);
  const bytes = await buildSiteRecord(req.member, req.params.id, { from, to }, signal);
  await audit(req.member, 'report.export');
  res.attachment(`site-record-${from}-to-${to}.pdf`).send(bytes);
};

/** What a task's number checks read on earlier tasks at its site. */
export const listEarlierReadings = async (req, res) => {
  const { id, locationId, templateId, completedAt } = await findVisible(req.member, 'tasks', req.params.id);
  const others = { templateId, taskId: { $ne: id } };
  res.json({ items: await readingsBefore(req.member, locationId, completedAt ?? nowInstant(), others), next: null });
};
