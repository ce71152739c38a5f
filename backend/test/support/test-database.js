import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import { startPrivateDatabase } from '../../src/database/private-database.js';
import { throwawayFolder } from './throwaway.js';

/** Runs `work` with the driver's handle on the database of these server settings. */
export const withDatabase = async ({ mongoUri, dbName }, work) => {
  const client = await new mongoose.mongo.MongoClient(mongoUri).connect();
  return work(client.db(dbName)).finally(() => client.close());
};

/** Each database holds hundreds of files open, so a whole run's would pass the system's limit. */
export const dropDatabase = (settings) => withDatabase(settings, (database) => database.dropDatabase());

/**
 * The `settings` of an empty database that several servers can share. It is on the MongoDB that `npm test` runs, or,
 * for a file run alone, on one of its own, which `stop` ends.
 */
export const newDatabase = async () => {
  const shared = process.env.TEST_MONGODB_URI;
  const own = shared ? null : await startPrivateDatabase(throwawayFolder());
  const settings = { mongoUri: shared ?? own.uri, dbName: `test-${randomUUID()}` };
  return { settings, stop: own?.stop ?? (() => dropDatabase(settings)) };
};
