import { after } from 'node:test';
import { forkStandIn } from './fork-stand-in.js';
import { startStandIn } from './stand-in.js';
import { newDatabase } from './test-database.js';

/** The addresses of two servers on one database, the first in this process. Both stop after the file's tests. */
export const startTwoServers = async (overrides) => {
  const database = await newDatabase();
  const shared = { ...database.settings, ...overrides };
  const servers = [await startStandIn(shared), await forkStandIn(shared)];
  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.stop();
  });
  return servers.map(({ url }) => url);
};
