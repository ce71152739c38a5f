import { LIMITS, numberBetween, validate } from '@field-service/rules';
import { z } from 'zod';
import { AuditEntry } from '../models/accounts.model.js';

const pageQuery = z.object({
  limit: z.coerce
    .number()
    .pipe(numberBetween('Limit', 1, LIMITS.pageSize).int())
    .default(LIMITS.pageSize),
  after: z.string({ error: 'Give each filter once.' }).optional(),
});

/** The workspace's audit log, newest first. */
export const listAudit = async (req, res) => {
  const { limit, after } = validate(pageQuery, req.query);
  const filter = { workspaceId: req.member.workspaceId, ...(after && { id: { $lt: after } }) };
  const found = await AuditEntry.find(filter, { _id: 0 })
    .sort({ id: -1 })
    .limit(limit + 1)
    .lean();
  const items = found.slice(0, limit);
  res.json({ items, next: found.length > limit ? items.at(-1).id : null });
};
