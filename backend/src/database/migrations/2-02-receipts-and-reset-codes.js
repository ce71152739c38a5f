import { DAY_MS } from '@field-service/rules';
import { RECEIPT_DAYS } from '../../models/records.model.js';

/** Format 1 kept receipts for ever, and only the audit log said who had issued a reset code. */
export const up = async ({ collection }) => {
  const expiresAt = new Date(Date.now() + RECEIPT_DAYS * DAY_MS);
  await collection('receipts').updateMany({ expiresAt: { $exists: false } }, { $set: { expiresAt } });
  for await (const { _id, userId } of collection('resetcodes').find({ issuedBy: { $exists: false } })) {
    const issuing = { action: 'reset.issue', 'details.userId': userId };
    const entry = await collection('audit').findOne(issuing, { sort: { id: -1 } });
    await collection('resetcodes').updateOne({ _id }, { $set: { issuedBy: entry?.actorId ?? null } });
  }
};
