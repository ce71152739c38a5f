import { randomBytes } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { FORMAT } from '@field-service/rules';
import mongoose from 'mongoose';
import { SNAPSHOT_TOO_OLD } from './error-codes.js';

// A backup is a gzipped run of BSON documents: a header, then batches of records, each under its collection's name.
// The header has the `format` of the database, and the `upgrades` that it had had.
// Gzip's checksum, at the very end, is what shows that the file is whole.
const { BSON } = mongoose.mongo;
const PRODUCT = 'field-service-tracking';
const CHUNK_BYTES = 2 ** 20;
const [SMALLEST_DOCUMENT, LARGEST_DOCUMENT] = [5, 2 ** 24];

const REASONS = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
  ENOSPC: 'the disk is full',
  [SNAPSHOT_TOO_OLD]: "reading took longer than the database's minSnapshotHistoryWindowInSeconds, so raise that",
};
const reasonFor = (error) => REASONS[error.code] ?? error.message.replace(/\.$/, '');

const requireFreeName = (path) => {
  if (existsSync(path)) throw new Error('it already exists');
};

/**
 * Writes a new file that only its owner can read, and that gets its name only once it is whole.
 * `batches` yields `[collection, records]`, with records as BSON.
 */
export const writeBackupFile = async (path, { format, upgrades = [] }, batches) => {
  async function* bytes() {
    yield BSON.serialize({ backup: PRODUCT, format, upgrades });
    for await (const [collection, records] of batches)
      yield Buffer.concat([BSON.serialize({ collection }), ...records]);
  }
  const draft = `${path}.${randomBytes(3).toString('hex')}.partial`;
  let file;
  try {
    requireFreeName(path);
    file = await open(draft, 'wx', 0o600);
    await pipeline(bytes, createGzip({ level: 3, chunkSize: CHUNK_BYTES }), (packed) => file.writeFile(packed));
    await file.sync();
    await file.close();
    requireFreeName(path);
    await rename(draft, path);
  } catch (error) {
    if (file) await file.close().then(() => rm(draft));
    throw new Error(`No backup was written to ${path}: ${reasonFor(error)}.`);
  }
};

async function* documentsIn(path) {
  let held = Buffer.alloc(0);
  // A read error destroys the stream, which ends this loop with that error.
  for await (const chunk of connect(createReadStream(path), createGunzip({ chunkSize: CHUNK_BYTES }), () => {})) {
    held = Buffer.concat([held, chunk]);
    const documents = [];
    while (held.length >= SMALLEST_DOCUMENT) {
      const size = held.readInt32LE();
      if (size < SMALLEST_DOCUMENT || size > LARGEST_DOCUMENT) throw new RangeError('Not a document');
      if (size > held.length) break;
      documents.push(held.subarray(0, size));
      held = held.subarray(size);
    }
    yield documents;
  }
  if (held.length) throw new RangeError('Half a document');
}

class NewerBackup extends Error {}

const readHeader = (bytes) => {
  const { backup, format, upgrades = [] } = BSON.deserialize(bytes);
  if (backup !== PRODUCT) throw new RangeError('Another header');
  if (format > FORMAT) throw new NewerBackup('it was made by a newer release, so update the server first');
  return { upgrades };
};

// MongoDB gives every record with its `_id` first, after the record's size and that field's type.
const ID_NAME = Buffer.from('_id\0');
const isRecord = (bytes) => ID_NAME.equals(bytes.subarray(5, 5 + ID_NAME.length));

/** Calls `onHeader`, and yields the batches that were written, as BSON. The file is sound only if this ends without an error. */
export async function* readBackupFile(path, knownCollections, onHeader) {
  let hasHeader;
  let batch = [undefined, []];
  try {
    for await (const documents of documentsIn(path)) {
      for (const bytes of documents) {
        if (!hasHeader) {
          onHeader(readHeader(bytes));
          hasHeader = true;
          continue;
        }
        if (batch[0] && isRecord(bytes)) {
          batch[1].push(bytes);
          continue;
        }
        const { collection } = BSON.deserialize(bytes);
        if (!knownCollections.includes(collection)) throw new RangeError('An unknown collection');
        if (batch[1].length) yield batch;
        batch = [collection, []];
      }
    }
    if (!hasHeader) throw new RangeError('No header');
  } catch (error) {
    const reason =
      error.syscall || error instanceof NewerBackup
        ? reasonFor(error)
        : 'it is cut short, damaged or not a backup that this release can read';
    throw new Error(`Nothing was restored from ${path}: ${reason}.`);
  }
  if (batch[1].length) yield batch;
}
