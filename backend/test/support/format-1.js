import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import mongoose from 'mongoose';
import { withDatabase } from './test-database.js';

// Release 1.0.0 wrote these files: a dump of its database, a backup of that, and what its API answered each member.
export const FORMAT_1 = 'backend/test/fixtures/format-1';

export const readFixture = (name) =>
  mongoose.mongo.BSON.EJSON.parse(gunzipSync(readFileSync(`${FORMAT_1}/${name}`)).toString());

/** Fills an empty database with what release 1.0.0 stored, indexes included. */
export const loadFormat1 = (settings) =>
  withDatabase(settings, async (database) => {
    for (const [name, { indexes, documents }] of Object.entries(readFixture('database.json.gz'))) {
      await database.command({ createIndexes: name, indexes });
      if (documents.length) await database.collection(name).insertMany(documents);
    }
  });
