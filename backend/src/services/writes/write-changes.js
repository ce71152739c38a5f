import { KINDS } from '@field-service/rules';
import mongoose from 'mongoose';
import { Workspace } from '../../models/accounts.model.js';
import { Notice } from '../../models/notices.model.js';
import { Departure, RECORDS } from '../../models/records.model.js';
import { departuresFor } from './departures.js';
import { changesWithFollowers } from './followers.js';

/** Gives each changed record its number in the change feed and writes it. Returns the workspace's new counter. */
export const writeChanges = async (tx) => {
  const workspaceId = tx.workspace.id;
  let { counter } = tx.workspace;
  const latest = { ...tx.workspace.latest };
  const numbered = (model, record) => {
    counter += 1;
    latest[model.collection.name] = counter;
    return Object.assign(record, { seq: counter });
  };
  const insert = (model, record) => tx.write(model, 'insertOne', { document: numbered(model, record) });
  const replace = (model, record) =>
    tx.write(model, 'replaceOne', { filter: { workspaceId, id: record.id }, replacement: numbered(model, record) });

  const changes = await changesWithFollowers(tx);
  departuresFor(workspaceId, changes).forEach((departure) => insert(Departure, departure));
  for (const kind of KINDS)
    changes[kind].forEach(({ before, after }) => (before ? replace : insert)(RECORDS[kind], after));
  tx.notices.forEach((notice) => insert(Notice, notice));

  const own = tx.workspaceChanges && numbered(Workspace, { ...tx.workspaceChanges });
  const update = { $set: { ...own, counter, latest, liveLocations: tx.liveLocations } };
  if (counter > tx.workspace.counter) tx.write(Workspace, 'updateOne', { filter: { id: workspaceId }, update });
  if (tx.writes.length) await mongoose.connection.getClient().bulkWrite(tx.writes, { session: tx.session });
  return counter;
};
