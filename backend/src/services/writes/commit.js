import mongoose from 'mongoose';
import { Workspace } from '../../models/accounts.model.js';
import { announce } from '../feed/announcements.js';
import { createSerialQueues } from './serial-queues.js';
import { writeChanges } from './write-changes.js';
import { Transaction } from './transaction.js';

const DURABLE = { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority', journal: true } };
const enqueue = createSerialQueues();

const transact = async (workspaceId, work) => {
  let written;
  const outcome = await mongoose.connection.getClient().withSession((session) =>
    session.withTransaction(async () => {
      // Writing the workspace first makes writers in other processes wait their turn.
      const turn = { $inc: { turn: 1 } };
      const workspace = await Workspace.collection.findOneAndUpdate({ id: workspaceId }, turn, { session });
      const tx = new Transaction(workspace, session);
      const result = await work(tx);
      written = { ...workspace, counter: await writeChanges(tx) };
      return result;
    }, DURABLE),
  );
  announce(written);
  return outcome;
};

/** Runs `work(tx)` in one durable transaction, after the workspace's earlier ones. It may run more than once. */
export const commit = (workspaceId, work) => enqueue(workspaceId, () => transact(workspaceId, work));
