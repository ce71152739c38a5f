import { DECLARATIONS, LIMITS, OPERATIONS, Refusal } from '@field-service/rules';
import { AuditEntry } from '../../models/accounts.model.js';
import { Receipt } from '../../models/records.model.js';
import { auditEntry } from '../team/audit.js';
import { commit } from './commit.js';

const GROUP_ITEMS = 4 * LIMITS.batchItems;
const openGroups = new Map();

const resultOf = ({ refusal, conflicts }) =>
  refusal
    ? { status: 'rejected', error: refusal.toJSON() }
    : { status: 'applied', ...(conflicts.length && { conflicts }) };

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

const runGroup = async (tx, requests) => {
  requests.forEach((request) => wantNamedRecords(tx, request));
  await tx.loadWanted();
  const { session } = tx;
  const workspaceId = tx.workspace.id;
  const ids = requests.flatMap(({ userId, items }) => items.filter(({ id }) => id).map(({ id }) => `${userId}:${id}`));
  const query = { workspaceId, id: { $in: ids } };
  const stored = ids.length ? await Receipt.collection.find(query, { session, batchSize: GROUP_ITEMS }).toArray() : [];
  let receipts;
  let audited;

  const runRequest = ({ userId, items }) => {
    const actor = tx.actor(userId);
    return items.map((item) => {
      const id = item.id && `${userId}:${item.id}`;
      if (receipts.has(id)) return { result: receipts.get(id).result };
      const outcome = item.refusal ? item : tx.perform(actor, item);
      const result = resultOf(outcome);
      const details = outcome.record && OPERATIONS.get(item.op).audit?.(outcome.record);
      if (details) audited.push(auditEntry(actor, item.op, details));
      if (id) receipts.set(id, { workspaceId, id, result });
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
  receipts.forEach((document) => document._id || tx.write(Receipt, 'insertOne', { document }));
  audited.forEach((document) => tx.write(AuditEntry, 'insertOne', { document }));
  return answers;
};

/**
 * The one write path. Runs `items` (`{op, payload, id?, at?, base?}`) in order as the member, and returns
 * `{result, record?, refusal?}` for each. Requests that wait together share one transaction.
 */
export const runOperations = async ({ workspaceId, userId }, items) => {
  let group = openGroups.get(workspaceId);
  if (!group || group.size + items.length > GROUP_ITEMS) {
    const opened = { requests: [], size: 0 };
    const close = () => openGroups.get(workspaceId) === opened && openGroups.delete(workspaceId);
    opened.answers = commit(workspaceId, (tx) => {
      close();
      return runGroup(tx, opened.requests);
    }).finally(close);
    openGroups.set(workspaceId, opened);
    group = opened;
  }
  group.size += items.length;
  const place = group.requests.push({ userId, items }) - 1;
  const answer = (await group.answers)[place];
  if (answer instanceof Refusal) throw answer;
  return answer;
};
