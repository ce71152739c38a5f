import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@field-service/rules';
import { readSettings } from '../../src/config/settings.config.js';
import { RateCounter, User } from '../../src/models/accounts.model.js';
import { countHeldOn } from '../../src/services/feed/announcements.js';
import { startServer } from '../../src/start-server.js';
import { dropDatabase } from './test-database.js';
import { throwawayFolder } from './throwaway.js';

// Workspaces have only e-mail addresses and rate limits in common, so the next test file needs only those freed.
const forgetEarlierTests = async () => {
  await RateCounter.collection.deleteMany({});
  await User.collection.updateMany({}, [{ $set: { email: { $concat: ['$id', '@example.com'] } } }]);
};

// PUT /faults takes `{match, delayMs?, status?, dropRequest?, dropReply?, times?}`, and `{}` to clear it.
// `match` is the start of a request line, such as "POST /api/sync".
// GET /held/<workspace id> answers how many pulls are waiting for news.
const withFaults = (app) => {
  let fault = {};
  return async (req, res) => {
    if (req.url === '/reset') {
      fault = {};
      await forgetEarlierTests();
      return res.end();
    }
    if (req.url === '/faults') {
      fault = { times: Infinity, ...(await json(req)) };
      return res.end();
    }
    if (req.url.startsWith('/held/')) return res.end(String(countHeldOn(req.url.split('/')[2])));
    if (!fault.match || !`${req.method} ${req.url}`.startsWith(fault.match) || fault.times-- <= 0) return app(req, res);
    const { delayMs = 0, status, dropRequest, dropReply } = fault;
    await sleep(delayMs);
    if (dropRequest) return res.destroy();
    if (dropReply) res.end = () => res.destroy();
    if (!status) return app(req, res);
    res.writeHead(status, { 'Content-Type': 'application/json' });
    res.end(JSON.stringify({ error: new Refusal(status === 403 ? 'forbidden' : 'server_error') }));
  };
};

/** The real server over a throwaway database, with switches to delay, fail, drop a reply or answer 403. */
export const startStandIn = async (overrides) => {
  const dbName = `test-${randomUUID()}`;
  const throwaway = { dataDir: throwawayFolder(), mongoUri: process.env.TEST_MONGODB_URI, dbName };
  const settings = { ...readSettings({}), port: 0, passwordCost: 4, ...throwaway, ...overrides };
  const server = await startServer(settings, withFaults);
  const stop = async () => {
    await server.stop();
    if (settings.mongoUri && settings.mongoUri === throwaway.mongoUri && settings.dbName === dbName)
      await dropDatabase(settings);
  };
  return { ...server, stop };
};
