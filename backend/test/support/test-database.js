import { randomUUID } from 'node:crypto';
import { startPrivateDatabase } from '../../src/database/private-database.js';
import { throwawayFolder } from './throwaway.js';

/**
 * The `settings` of an empty database that several servers can share. It is on the MongoDB that `npm test` runs, or,
 * for a file run alone, on one of its own, which `stop` ends.
 */
export const newDatabase = async () => {
  const shared = process.env.TEST_MONGODB_URI;
  const { uri, stop } = shared ? { uri: shared, stop: () => {} } : await startPrivateDatabase(throwawayFolder());
  return { settings: { mongoUri: uri, dbName: `test-${randomUUID()}` }, stop };
};
