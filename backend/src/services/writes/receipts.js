import { hash } from 'node:crypto';
import { DAY_MS, Refusal, toInstant } from '@field-service/rules';
import { Receipt, RECEIPT_DAYS } from '../../models/records.model.js';

// A receipt holds an outbox item's result, so that sending the item again changes nothing.

// No payload that can be applied is nested deeper.
const DEEPEST = 8;
const DIGEST_LENGTH = 12;

const withSortedKeys = (value, depth = 0) => {
  if (typeof value !== 'object' || value === null) return value;
  if (depth === DEEPEST) return null;
  const keys = Array.isArray(value) ? [...value.keys()] : Object.keys(value).sort();
  return keys.map((key) => [key, withSortedKeys(value[key], depth + 1)]);
};

/** The `id` of the item's receipt, and a `digest` of what the item asks for. */
export const receiptKeyOf = (userId, { id, op, payload }) => ({
  id: `${userId}:${id}`,
  digest: hash('sha256', JSON.stringify([op, withSortedKeys(payload)]), 'base64').slice(0, DIGEST_LENGTH),
});

export const findReceipts = ({ workspace, session }, ids) =>
  ids.length
    ? Receipt.collection
        .find({ workspaceId: workspace.id, id: { $in: ids } }, { session, batchSize: ids.length + 1 })
        .toArray()
    : [];

export const newReceipt = ({ workspace, now }, key, result) => ({
  workspaceId: workspace.id,
  ...key,
  result,
  expiresAt: new Date(Date.parse(now) + RECEIPT_DAYS * DAY_MS),
});

/** Whether the receipt is for this very item, and not just its id. Those of the first release have no digest. */
export const isReceiptFor = (receipt, { digest }) => !receipt.digest || receipt.digest === digest;

/**
 * Returns a function that refuses an item so old that its receipt may have expired, since it could apply twice.
 * A create needs no receipt for that: its record's id is taken.
 */
export const ageCheckOf = ({ workspace, now }) => {
  const horizon = toInstant(Date.parse(now) - (RECEIPT_DAYS - 1) * DAY_MS);
  const mayHaveExpired = workspace.createdAt < horizon;
  return ({ op, at }) =>
    mayHaveExpired && at < horizon && !op.endsWith('.create') ? new Refusal('item_too_old') : null;
};
