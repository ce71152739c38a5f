import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import { Installation, RateCounter, ResetCode, Session, Workspace } from '../models/accounts.model.js';
import { UploadPart } from '../models/imports.model.js';
import { PhotoChunk, PhotoFile } from '../models/photo-files.model.js';
import { Position } from '../models/positions.model.js';
import { readBackupFile, writeBackupFile } from './backup-file.js';
import { loadModels } from './connection.js';
import { requireRoomToRestore } from './disk-space.js';
import { keepAccessEnded } from './ended-access.js';
import { readInstallation } from './installation.js';
import { pendingRestore, replaceCollections } from './staged-restore.js';
import { runUpgrades } from './upgrades.js';

const { BSON } = mongoose.mongo;
// Larger batches stay in memory long enough to slow a restore with garbage collection.
const BATCH = 500;
const INSERTS_AT_ONCE = 3;
const [USUAL_SNAPSHOT_S, LASTING_SNAPSHOT_S] = [5 * 60, 6 * 60 * 60];

// Every model is backed up but these. Leaving the signing key and the sessions as they are keeps devices signed in,
// revives no ended session and puts no key in the file. What is short-lived is emptied.
const LEFT_ALONE = [Installation, Session, RateCounter];
const EMPTIED = [Position, ResetCode, UploadPart];

// A snapshot lasts a limited time, and photos can take hours. They never change, so they are read afterwards, outside it.
// A file's row is stored after its chunks, so in this order each saved row has them all.
const AFTER_THE_MOMENT = [PhotoFile, PhotoChunk];

const modelsBut = (...left) => Object.values(mongoose.models).filter((model) => !left.includes(model));
const savedNames = () => modelsBut(...LEFT_ALONE, ...EMPTIED).map(({ collection }) => collection.name);
const noCounts = () => Object.fromEntries(savedNames().map((name) => [name, 0]));

/** Writes one moment's records to a new file. Returns how many each collection held. */
export const writeBackup = (path, signal) =>
  mongoose.connection.getClient().withSession({ snapshot: true }, async (session) => {
    const counts = noCounts();
    // The connection's own read concern would overrule the session's.
    const moment = { session, readConcern: { level: 'snapshot' } };
    async function* batches() {
      if (await pendingRestore(moment)) throw new Error('a restore is under way');
      for (const model of [...modelsBut(...LEFT_ALONE, ...EMPTIED, ...AFTER_THE_MOMENT), ...AFTER_THE_MOMENT]) {
        const { name } = model.collection;
        const options = { ...(!AFTER_THE_MOMENT.includes(model) && moment), raw: true, batchSize: BATCH };
        const cursor = mongoose.connection.db.collection(name).find({}, options);
        while (await cursor.hasNext()) {
          signal?.throwIfAborted();
          const records = cursor.readBufferedDocuments();
          counts[name] += records.length;
          yield [name, records];
        }
      }
    }
    const installation = await readInstallation(moment);
    if (!installation) throw new Error('No backup was written: no server has used this database.');
    await writeBackupFile(path, installation, batches());
    return counts;
  });

/**
 * Runs `work` while the database keeps its snapshots for longer than its usual five minutes, which years of records may
 * take to read. That is not the rule, because the space of what a restore drops is freed no sooner.
 */
export const withLastingSnapshots = async (work) => {
  const keepFor = (seconds) =>
    mongoose.connection.db.admin().command({ setParameter: 1, minSnapshotHistoryWindowInSeconds: seconds });
  await keepFor(LASTING_SNAPSHOT_S);
  try {
    return await work();
  } finally {
    // A database that cannot be reached has stopped, and will start with its default.
    await keepFor(USUAL_SNAPSHOT_S).catch(() => {});
  }
};

/** Reads the whole file, and throws if it is not sound. Resolves to the size of its records. It needs no database. */
const checkBackup = async (path) => {
  await loadModels();
  let bytes = 0;
  for await (const [, records] of readBackupFile(path, savedNames(), () => {})) {
    for (const record of records) bytes += record.length;
  }
  return bytes;
};

/** Inserts the batches a few at a time, so that the database works while the next is read. Returns the counts. */
const insertBatches = async (batches, staged, onFilled) => {
  const counts = noCounts();
  const inserts = [];
  let current;
  try {
    for await (const [name, records] of batches) {
      if (current && name !== current) {
        while (inserts.length) await inserts.shift();
        onFilled(current);
      }
      current = name;
      counts[name] += records.length;
      const insert = staged(name).insertMany(records.map((bytes) => BSON.deserialize(bytes)));
      // It is awaited in its turn.
      insert.catch(() => {});
      if (inserts.push(insert) === INSERTS_AT_ONCE) await inserts.shift();
    }
    await Promise.all(inserts);
  } finally {
    await Promise.allSettled(inserts);
  }
  return counts;
};

/**
 * Replaces every record with the backup's, all or nothing. Returns how many each collection now holds. `open(work)`
 * runs its work with the database. That may create one, so it is called only if the file is sound.
 */
export const restoreBackup = async (path, open = (work) => work()) => {
  const bytes = await checkBackup(path);
  let counts;
  let header;
  const fill = async (staged, onFilled) => {
    // Only now is the copy that a killed restore left gone, which may be what took the room.
    await requireRoomToRestore(mongoose.connection.db, bytes);
    const batches = readBackupFile(path, savedNames(), (found) => (header = found));
    counts = await insertBatches(batches, staged, onFilled);
    // A new epoch makes every device sync afresh.
    await staged(Workspace.collection.name).updateMany({}, { $set: { epoch: randomUUID() } });
  };
  const upgrade = async (collection) => {
    await runUpgrades({ collection, done: header.upgrades, report: console.log });
    await keepAccessEnded(collection);
  };
  await open(() => replaceCollections(modelsBut(...LEFT_ALONE), fill, upgrade));
  return counts;
};
