import { KINDS } from '@field-service/rules';
import mongoose from 'mongoose';
import { Workspace } from '../../models/accounts.model.js';
import { Notice } from '../../models/notices.model.js';
import { Departure, RECORDS } from '../../models/records.model.js';
import { departuresFor } from './departures.js';
import { changesWithFollowers } from './followers.js';
import { newRevision } from './revisions.js';

// The driver wraps a server's error, and so hides the label by which a transaction knows to try again.
const unwrap = (error) => {
  throw error instanceof mongoose.mongo.MongoClientBulkWriteError && error.cause ? error.cause : error;
};

/** Gives each changed record its number in the change feed and writes it. Returns the workspace as it then is. */
export const writeChanges = async (tx, session) => {
  const { id: workspaceId, epoch, revision } = tx.workspace;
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
  for (const departure of await departuresFor(tx, changes)) insert(Departure, departure);
  for (const kind of KINDS)
    changes[kind].forEach(({ before, after }) => (before ? replace : insert)(RECORDS[kind], after));
  tx.notices.forEach((notice) => insert(Notice, notice));

  const own = tx.workspaceChanges && numbered(Workspace, { ...tx.workspaceChanges });
  const fields = { ...own, counter, latest, liveLocations: tx.liveLocations, revision: newRevision() };
  tx.write(Workspace, 'updateOne', { filter: { id: workspaceId, epoch }, update: { $set: fields } });
  const workspaceWrite = tx.writes.pop();
  // Without a session, nothing has yet kept other writers out.
  const mustCheck = !tx.session;
  if (mustCheck) workspaceWrite.filter.revision = revision;
  const { updateResults } = await mongoose.connection
    .getClient()
    .bulkWrite([workspaceWrite, ...tx.writes], { session, verboseResults: mustCheck })
    .catch(unwrap);
  if (mustCheck && !updateResults.get(0).matchedCount) throw new Error('The workspace has changed since it was read.');
  return { ...tx.workspace, ...fields };
};
