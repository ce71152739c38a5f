import { AuditEntry } from '../models/accounts.model.js';
import { pageOf, readListQuery } from '../services/reads/paging.js';

/** The workspace's audit log, newest first. */
export const listAudit = async (req, res) => {
  const { limit, after } = readListQuery(req.query);
  const filter = { workspaceId: req.member.workspaceId, ...(after && { id: { $lt: after } }) };
  const found = await AuditEntry.find(filter, { _id: 0 })
    .sort({ id: -1 })
    .limit(limit + 1)
    .lean();
  res.json(pageOf(found, limit));
};
