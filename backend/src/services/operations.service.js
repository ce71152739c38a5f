import { LIMITS, OPERATIONS, Refusal } from '@field-service/rules';
import { Receipt } from '../models/records.model.js';
import { audit } from './audit.service.js';
import { commit } from './commit.service.js';

const GROUP_ITEMS = 4 * LIMITS.batchItems;
const openGroups = new Map();

const resultOf = ({ refusal, conflicts }) =>
  refusal
    ? { status: 'rejected', error: refusal.toJSON() }
    : { status: 'applied', ...(conflicts.length && { conflicts }) };

// Asks ahead for the records that the items name, so that most groups are decided in one pass.
const wantNamedRecords = (tx, { userId, items }) => {
  const want = (kind, field, value) => kind && typeof value === 'string' && tx.want(kind, field, value);
  want('members', 'userId', userId);
  for (const { op, payload } of items) {
    want(OPERATIONS.get(op)?.kind, 'id', payload?.id);
    want('members', 'userId', payload?.assigneeId);
    want('regions', 'id', payload?.regionId);
    want('locations', 'id', payload?.locationId);
    want('tasks', 'id', payload?.taskId);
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
  let deletions;

  const runRequest = ({ userId, items }) => {
    const actor = tx.actor(userId);
    return items.map((item) => {
      const id = item.id && `${userId}:${item.id}`;
      if (receipts.has(id)) return { result: receipts.get(id).result };
      const outcome = item.refusal ? item : tx.perform(actor, item);
      const result = resultOf(outcome);
      if (item.op === 'location.delete' && outcome.record) deletions.push([actor, outcome.record]);
      if (id) receipts.set(id, { workspaceId, id, result });
      return { ...outcome, result };
    });
  };
  const answers = await tx.settle(() => {
    receipts = new Map(stored.map((receipt) => [receipt.id, receipt]));
    deletions = [];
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
  for (const [actor, { name }] of deletions) await audit(actor, 'location.delete', { name }, session);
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
