import { DAY_MS } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { commit } from '../writes/commit.js';

const KEPT_MS = 2 * DAY_MS;

/**
 * Runs `work(send, tx)` in one of the workspace's transactions. `send(memberId, payload)` queues a notice that the
 * member's devices collect when they sync. A `payload.id` that the member has been sent already is ignored.
 * `then(notices, tx)` is called with those that are new.
 */
export const withPush = (workspaceId, work, then) =>
  commit(workspaceId, async (tx) => {
    const notices = new Map();
    const expiresAt = new Date(Date.now() + KEPT_MS);
    const send = (memberId, payload) => {
      const id = `${memberId}:${payload.id}`;
      notices.set(id, { workspaceId, id, memberId, payload, expiresAt });
    };
    await work(send, tx);
    const query = { workspaceId, id: { $in: [...notices.keys()] } };
    for (const id of await Notice.collection.distinct('id', query, { session: tx.session })) notices.delete(id);
    tx.notices = [...notices.values()];
    await then?.(tx.notices, tx);
  });
