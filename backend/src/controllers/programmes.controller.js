import { COMPLIANCE_LABELS, oneOf, reportFilterSchema, validate } from '@field-service/rules';
import { registerFor } from '../services/programmes/register.js';
import { readStandings } from '../services/programmes/standings.js';
import { pageSchema, readListQuery } from '../services/reads/paging.js';
import { audit } from '../services/team/audit.js';
import { writeWorkbook } from '../services/xlsx-files.js';

const sitesQuery = pageSchema.extend({ state: oneOf('State', Object.keys(COMPLIANCE_LABELS)).optional() });

export const listSites = async (req, res) =>
  res.json(await readStandings(req.member, req.params.id, readListQuery(req.query, sitesQuery)));

export const exportRegister = async (req, res, signal) => {
  const { from, to } = validate(reportFilterSchema, { from: req.query.from, to: req.query.to });
  const sheets = await registerFor(req.member, req.params.id, { from, to });
  await audit(req.member, 'report.export');
  await writeWorkbook(sheets, res.attachment(`register-${from}-to-${to}.xlsx`), signal);
};
