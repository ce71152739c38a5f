import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after } from 'node:test';
import { startPrivateDatabase } from '../../src/config/private-database.config.js';
import { startStandIn } from './stand-in.js';
import { throwawayFolder } from './throwaway.js';

/** The addresses of two servers on one database, the first in this process. Both stop after the file's tests. */
export const startTwoServers = async (overrides) => {
  const database = await startPrivateDatabase(throwawayFolder());
  const shared = { mongoUri: database.uri, dbName: 'shared', ...overrides };
  const { url, stop } = await startStandIn(shared);
  const second = fork('backend/test/support/stand-in-process.js', [JSON.stringify(shared)], { execArgv: [] });
  const [secondUrl] = await once(second, 'message');
  after(async () => {
    second.disconnect();
    await Promise.all([once(second, 'exit'), stop()]);
    await database.stop();
  });
  return [url, secondUrl];
};
