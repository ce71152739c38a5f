import { createTurns } from '@field-service/rules';
import mongoose from 'mongoose';
import { Workspace } from '../models/accounts.model.js';
import { announce } from './signals.service.js';
import { writeChanges } from './stamping.service.js';
import { Transaction } from './transaction.service.js';

const DURABLE = { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority', journal: true } };
const inTurn = createTurns();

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
export const commit = (workspaceId, work) => inTurn(() => transact(workspaceId, work), workspaceId);
