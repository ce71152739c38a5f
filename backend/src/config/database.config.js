import { createSecretKey, randomBytes } from 'node:crypto';
import mongoose from 'mongoose';
import { Installation } from '../models/accounts.model.js';

const FORMAT = 1;

/** Connects, builds the indexes, and returns the signing key that every process shares. */
export const openDatabase = async (uri, dbName) => {
  await mongoose
    .connect(uri, {
      dbName,
      w: 'majority',
      journal: true,
      readConcernLevel: 'majority',
      serverSelectionTimeoutMS: 10_000,
    })
    .catch((error) => {
      throw new Error(`The database could not be reached: ${error.message}`);
    });
  const { setName, msg } = await mongoose.connection.db.admin().command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') throw new Error('MONGODB_URI must name a replica set: writes use transactions.');
  await Promise.all(Object.values(mongoose.models).map((model) => model.init()));

  const fresh = { format: FORMAT, signingKey: randomBytes(48).toString('hex') };
  const options = { upsert: true, returnDocument: 'after', lean: true };
  const stored = await Installation.findOneAndUpdate({ _id: 'installation' }, { $setOnInsert: fresh }, options);
  if (stored.format > FORMAT) throw new Error('This database was written by a newer release. Update the server.');
  return { signingKey: createSecretKey(Buffer.from(stored.signingKey, 'hex')) };
};
