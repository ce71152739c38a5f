import { bodyOf, idField, LIMITS, validate } from '@field-service/rules';
import { z } from 'zod';
import { readListQuery } from '../services/reads/paging.js';
import { SITE_FORMATS } from '../services/site-exports/formats.js';
import { siteTableFor } from '../services/site-exports/site-exports.js';
import { audit } from '../services/team/audit.js';

const querySchema = z.object({ regionId: idField('Region').optional() });
const choiceSchema = bodyOf({ ids: z.array(idField('Site'), { error: 'Ids must be a list.' }).max(LIMITS.locations) });

/** A GET exports every site. A POST names the sites, since the app's filters are too many for a query. */
export const exportSitesAs = (format) => async (req, res, signal) => {
  const chosen = req.method === 'POST' ? validate(choiceSchema, req.body) : {};
  const table = await siteTableFor(req.member, { ...readListQuery(req.query, querySchema), ...chosen });
  await audit(req.member, 'sites.export');
  await SITE_FORMATS[format](table, res.attachment(`sites.${format}`), signal);
};
