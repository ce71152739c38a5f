import { DECLARATIONS, LIMITS, OPERATIONS, Refusal } from '@field-service/rules';
import { AuditEntry } from '../../models/accounts.model.js';
import { Receipt } from '../../models/records.model.js';
import { auditEntry } from '../team/audit.js';
import { commit } from './commit.js';
import { ageCheckOf, findReceipts, isReceiptFor, newReceipt, receiptKeyOf } from './receipts.js';

// Deciding a group holds up every other request.
const GROUP_ITEMS = LIMITS.batchItems;
const openGroups = new Map();

const resultOf = ({ refusal, conflicts }) =>
  refusal
    ? { status: 'rejected', error: refusal.toJSON() }
    : { status: 'applied', ...(conflicts.length && { conflicts }) };

const answerAgain = (receipt, key) => {
  if (isReceiptFor(receipt, key)) return { result: receipt.result };
  const refusal = new Refusal('item_id_reused');
  return { refusal, result: resultOf({ refusal }) };
};

// Asks ahead for the records that the items name, so that most groups are decided in one pass.
const wantNamedRecords = (tx, { items }) => {
  const want = (kind, id) => typeof id === 'string' && tx.want(kind, 'id', id);
  tx.want('members');
  for (const { op, payload } of items) {
    const kind = OPERATIONS.get(op)?.kind;
    if (!kind || !payload) continue;
    want(kind, payload.id);
    for (const reference of DECLARATIONS[kind].references) {
      const named = payload[reference.field];
      if (Array.isArray(named)) named.slice(0, LIMITS.pageSize).forEach((id) => want(reference.kind, id));
      else want(reference.kind, named);
    }
  }
};

const creationsIn = (requests) =>
  requests
    .flatMap(({ items }) => items)
    .filter(({ op, payload }) => OPERATIONS.has(op) && op.endsWith('.create') && typeof payload?.id === 'string')
    .map(({ op, payload }) => [OPERATIONS.get(op).kind, payload.id]);

// The quick attempt, which has no session, presumes that items are no repeats and that new records' ids are free. If that
// is wrong, a unique index fails its write, and the next attempt looks.
const runGroup = async (tx, requests) => {
  const isQuick = !tx.session;
  const presumed = isQuick ? creationsIn(requests) : [];
  presumed.forEach(([kind, id]) => tx.presumeAbsent(kind, id));
  requests.forEach((request) => wantNamedRecords(tx, request));
  await tx.loadWanted();
  const ids = requests.flatMap(({ keys }) => keys.filter(Boolean).map(({ id }) => id));
  const stored = isQuick ? [] : await findReceipts(tx, ids);
  const refusalForAge = ageCheckOf(tx);
  let receipts;
  let audited;

  const runRequest = ({ userId, items, keys }) => {
    const actor = tx.actor(userId);
    return items.map((item, index) => {
      const key = keys[index];
      if (receipts.has(key?.id)) return answerAgain(receipts.get(key.id), key);
      const refusal = item.refusal ?? (key && refusalForAge(item));
      const outcome = refusal ? { refusal } : tx.perform(actor, item);
      const result = resultOf(outcome);
      const details = outcome.record && OPERATIONS.get(item.op).audit?.(outcome.record);
      if (details) audited.push(auditEntry(actor, item.op, details));
      if (key) receipts.set(key.id, newReceipt(tx, key, result));
      return { ...outcome, result };
    });
  };
  const answers = await tx.runRules(() => {
    receipts = new Map(stored.map((receipt) => [receipt.id, receipt]));
    audited = [];
    return requests.map((request) => {
      try {
        return runRequest(request);
      } catch (error) {
        if (error instanceof Refusal) return error;
        throw error;
      }
    });
  });
  const isInserted = ([kind, id]) => tx.originals[kind].has(id) && !tx.originals[kind].get(id);
  if (!presumed.every(isInserted)) throw new Error('No write would check a presumption.');
  receipts.forEach((document) => document._id || tx.write(Receipt, 'insertOne', { document }));
  audited.forEach((document) => tx.write(AuditEntry, 'insertOne', { document }));
  return answers;
};

/**
 * The one write path. Runs `items` (`{op, payload, id?, at?, base?}`) in order as the member, and returns
 * `{result, record?, refusal?}` for each. Requests that wait together share one transaction.
 */
export const runOperations = async ({ workspaceId, userId }, items) => {
  const keys = items.map((item) => (item.id ? receiptKeyOf(userId, item) : null));
  let group = openGroups.get(workspaceId);
  if (!group || group.size + items.length > GROUP_ITEMS) {
    const opened = { requests: [], size: 0 };
    const close = () => openGroups.get(workspaceId) === opened && openGroups.delete(workspaceId);
    const work = (tx) => {
      close();
      return runGroup(tx, opened.requests);
    };
    opened.answers = commit(workspaceId, work, { usesSession: false }).finally(close);
    openGroups.set(workspaceId, opened);
    group = opened;
  }
  group.size += items.length;
  const place = group.requests.push({ userId, items, keys }) - 1;
  const answer = (await group.answers)[place];
  if (answer instanceof Refusal) throw answer;
  return answer;
};
