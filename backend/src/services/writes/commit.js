import { Refusal } from '@field-service/rules';
import { LRUCache } from 'lru-cache';
import mongoose from 'mongoose';
import { interruption } from '../../database/availability.js';
import { Workspace } from '../../models/accounts.model.js';
import { announce } from '../feed/announcements.js';
import { createSerialQueues } from '../load/serial-queues.js';
import { isOwnRevision, newRevision } from './revisions.js';
import { Transaction } from './transaction.js';
import { UnlockedTransaction } from './unlocked-transaction.js';
import { writeChanges } from './write-changes.js';

const DURABLE = { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority', journal: true } };
const enqueue = createSerialQueues();

/** Each workspace as this process left it, and when, unless other processes have been writing to it too. */
const lastWritten = new LRUCache({ max: 1000 });

/** Why a workspace that a request began with cannot be found. The caller's next request learns if it is gone for good. */
export const workspaceMissing = () => new Refusal(interruption() ?? 'unavailable');

const inTransaction = (work) =>
  mongoose.connection.getClient().withSession(async (session) => {
    const done = await session.withTransaction(work, DURABLE);
    return { ...done, writtenAt: session.operationTime };
  });

const run = async (tx, work, session) => {
  const result = await work(tx);
  return { result, workspace: await writeChanges(tx, session) };
};

// Writing the workspace first makes writers in other processes wait.
const lockFirst = (id, work) =>
  inTransaction(async (session) => {
    const lock = { $set: { revision: newRevision() } };
    const workspace = await Workspace.collection.findOneAndUpdate({ id, isErased: { $ne: true } }, lock, { session });
    if (!workspace) throw workspaceMissing();
    const done = await run(new Transaction(workspace, session), work, session);
    return { ...done, lockedRevision: done.workspace.revision, hasOtherWriters: !isOwnRevision(workspace.revision) };
  });

// Saves round trips: records are read side by side before the transaction begins, and its one write succeeds only if
// the workspace still has the revision that it had before they were read. Resolves to null if nothing was written.
const checkLast = async (known, work) => {
  let mayHaveCommitted = false;
  try {
    return await inTransaction(async (session) => {
      mayHaveCommitted = false;
      const done = await run(new UnlockedTransaction(known), work, session);
      mayHaveCommitted = true;
      return done;
    });
  } catch (error) {
    if (mayHaveCommitted) throw error;
    return null;
  }
};

/**
 * Runs `work(tx)` in one durable transaction, after the workspace's earlier ones. It may run more than once.
 * Work that reads and writes only through `tx`'s methods is quicker with `usesSession: false`.
 */
export const commit = (workspaceId, work, { usesSession = true } = {}) =>
  enqueue(workspaceId, async () => {
    const known = !usesSession && lastWritten.get(workspaceId);
    lastWritten.delete(workspaceId);
    const done = (known && (await checkLast(known, work))) || (await lockFirst(workspaceId, work));
    const { result, workspace, writtenAt, hasOtherWriters, lockedRevision = known.lockedRevision } = done;
    if (!hasOtherWriters && !workspace.isErased) lastWritten.set(workspaceId, { workspace, writtenAt, lockedRevision });
    announce(workspace);
    return result;
  });
