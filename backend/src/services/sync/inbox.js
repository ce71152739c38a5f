import { FOUNDER_ROLE, OPERATIONS } from '@field-service/rules';
import { commit } from '../writes/commit.js';

/** As the rules' `notify`, for news that comes from the server and not from an operation. Use inside `tx.runRules`. */
export const putInInbox = (tx, userIds, notice) => {
  const server = { workspaceId: tx.workspace.id, userId: null, role: FOUNDER_ROLE, isServer: true };
  const { refusal } = tx.perform(server, { op: 'inbox.add', payload: { id: tx.newId(), userIds, ...notice } });
  if (refusal) throw refusal;
};

// The payload was refused, so it may hold anything.
const shortText = (...values) => values.find((value) => typeof value === 'string' && value && value.length <= 200);

const refusalNotice = ({ op, payload, refusal }) => {
  const taskId = shortText(payload?.taskId);
  const about = taskId ? { kind: 'tasks', id: taskId } : { kind: OPERATIONS.get(op).kind, id: shortText(payload?.id) };
  const { code, message, values } = refusal.toJSON();
  const name = shortText(payload?.name, payload?.title);
  return { topic: 'refused', about, values: { name, error: { code, message, values } } };
};

/** Puts the outbox items that have just been refused in their author's Inbox, where all their devices show them. */
export const tellOfRefusals = async ({ workspaceId, userId }, items, outcomes) => {
  const notices = items
    .map((item, place) => ({ ...item, refusal: outcomes[place].refusal }))
    .filter(({ op, refusal }) => refusal && OPERATIONS.has(op) && !OPERATIONS.get(op).isHarmless?.(refusal))
    .map(refusalNotice);
  if (!notices.length) return;
  await commit(workspaceId, (tx) => tx.runRules(() => notices.forEach((notice) => putInInbox(tx, [userId], notice))));
};
