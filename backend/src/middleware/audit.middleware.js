import { audit } from '../services/audit.service.js';

/** Logs a file going in or out once it has succeeded. Mount it ahead of the routes that do the work. */
export const auditTransfer = (action) => (req, res, next) => {
  res.once('finish', () => {
    if (res.statusCode >= 300 || !req.member || req.query.dryRun === 'true') return;
    audit(req.member, action).catch((error) => console.error(error.stack));
  });
  next();
};
