import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import mongoose from 'mongoose';
import { AuditEntry, Invite, User, Workspace } from '../models/accounts.model.js';
import { Departure, Receipt, RECORDS } from '../models/records.model.js';

const { EJSON } = mongoose.mongo.BSON;
const HEADER = JSON.stringify({ backup: 'field-service-tracking', format: 1 });
const BATCH = 1000;

// Sessions and the signing key stay out, so that a restore revives no ended session and a backup holds no key.
const MODELS = [User, Workspace, Invite, AuditEntry, Departure, Receipt, ...Object.values(RECORDS)];

/** Writes one moment's records to a new file, as gzipped lines of `[collection, document]`. */
export const writeBackup = (path) =>
  mongoose.connection.getClient().withSession({ snapshot: true }, (session) => {
    async function* lines() {
      yield `${HEADER}\n`;
      for (const { collection } of MODELS) {
        for await (const record of collection.find({}, { session }))
          yield `${EJSON.stringify([collection.name, record])}\n`;
      }
    }
    return pipeline(lines, createGzip(), createWriteStream(path, { flags: 'wx', mode: 0o600 }));
  });

const insertFrom = async (path, session) => {
  let batch = { documents: [] };
  const flush = () =>
    batch.documents.length && mongoose.connection.collection(batch.name).insertMany(batch.documents, { session });
  let header;
  // A read error destroys the stream, which ends the loop below with that error.
  for await (const line of createInterface(connect(createReadStream(path), createGunzip(), () => {}))) {
    if (header === undefined) header = line;
    if (header !== HEADER) break;
    if (line === header) continue;
    const [name, document] = EJSON.parse(line);
    if (name !== batch.name || batch.documents.length === BATCH) {
      await flush();
      batch = { name, documents: [] };
    }
    batch.documents.push(document);
  }
  if (header !== HEADER) throw new Error(`${path} is not a backup that this release can read.`);
  await flush();
};

/** Replaces every record with the backup's, all or nothing. New epochs make devices sync afresh. */
export const restoreBackup = (path) =>
  mongoose.connection.getClient().withSession((session) =>
    session.withTransaction(async () => {
      const before = await Workspace.collection.find({}, { session }).toArray();
      for (const { collection } of MODELS) await collection.deleteMany({}, { session });
      await insertFrom(path, session);
      await Workspace.collection.updateMany({}, { $set: { epoch: randomUUID() } }, { session });
      // A running server expects counters never to go back.
      for (const { id, counter } of before) {
        await Workspace.collection.updateOne({ id }, { $max: { counter: counter + 1 } }, { session });
      }
    }),
  );
