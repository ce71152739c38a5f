import { COMPLIANCE_LABELS, oneOf } from '@field-service/rules';
import { readStandings } from '../services/programmes/standings.js';
import { pageSchema, readListQuery } from '../services/reads/paging.js';

const sitesQuery = pageSchema.extend({ state: oneOf('State', Object.keys(COMPLIANCE_LABELS)).optional() });

export const listSites = async (req, res) =>
  res.json(await readStandings(req.member, req.params.id, readListQuery(req.query, sitesQuery)));
