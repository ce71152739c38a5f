import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { mongodIdIn } from '../../backend/src/database/data-folder.js';
import { eventually, spawnMongod, withAdmin } from '../../backend/src/database/mongod.js';
import { commandWith } from '../../backend/test/support/server-process.js';
import { Crew } from './crew.mjs';

const STEADY_MS = 3000;
const TIME_LIMIT_MS = 300_000;

// The databases are on disk, so that what survives a kill is what would survive in service.
const folder = mkdtempSync(join(tmpdir(), 'field-service-drill-'));
const dataDir = join(folder, 'private');
const children = [];
const table = {};
let passed = true;

// However the drill ends, it kills the processes that it started, and no others.
process.on('exit', () => {
  children.forEach((child) => child.kill('SIGKILL'));
  try {
    if (mongodIdIn(dataDir)) process.kill(mongodIdIn(dataDir), 'SIGKILL');
  } finally {
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
setTimeout(() => {
  console.error(`The drill did not end within ${TIME_LIMIT_MS / 1000} s.`);
  process.exit(1);
}, TIME_LIMIT_MS);

/** An API process. `start` runs it again at the same address, as a service manager would. */
const startApi = async (settings) => {
  const command = commandWith({ ...settings, PORT: await getPort() });
  const api = {
    start: async () => {
      const starting = command.serve();
      children.push(starting);
      return Object.assign(api, await starting);
    },
  };
  return api.start();
};

const startReplicaSet = async () => {
  const members = [];
  for (const _id of [0, 1, 2]) {
    const [dbpath, port] = [join(folder, `member-${_id}`), await getPort()];
    mkdirSync(dbpath);
    const mongod = await spawnMongod({ dbpath, port, replSet: 'drill', logpath: join(dbpath, 'log') });
    children.push(mongod);
    members.push({ _id, host: `127.0.0.1:${port}`, mongod });
  }
  const ask = ({ host }, command) =>
    withAdmin(`mongodb://${host}/?directConnection=true`, (admin) => admin.command(command));
  for (const member of members) await ask(member, { ping: 1 });
  await ask(members[0], {
    replSetInitiate: { _id: 'drill', members: members.map(({ _id, host }) => ({ _id, host })) },
  });
  const findPrimary = async () => {
    const { primary } = await ask(members[0], { hello: 1 });
    return members.find(({ host }) => host === primary)?.mongod;
  };
  await eventually(findPrimary);
  return { uri: `mongodb://${members.map(({ host }) => host)}/drill?replicaSet=drill`, findPrimary };
};

/** `strike` kills something, and then awaits `untilServed()`. */
const drill = async (fault, urls, strike) => {
  console.log(`kill -9 ${fault}…`);
  const tally = await (await Crew.gather(urls)).workThrough(strike, STEADY_MS);
  passed &&= tally.acknowledged > 0 && !tally.lost && !tally.doubled && !tally.wrong && !tally.unseen && !tally.spoiled;
  const seconds = (ms) => Math.round(ms / 100) / 10;
  table[fault] = {
    Acknowledged: tally.acknowledged,
    Lost: tally.lost,
    Doubled: tally.doubled,
    'Not in feed': tally.unseen,
    Files: tally.photoIds.length,
    'Files spoiled': tally.spoiled,
    'Outage, s': seconds(tally.outageMs),
    'Slowest answer, s': seconds(tally.slowestMs),
    'No answer': tally.dropped,
    Unavailable: tally.unavailable,
    'Other errors': tally.wrong,
  };
};

const alone = await startApi({ DATA_DIR: dataDir });
await drill('the API', [alone.url], (untilServed) =>
  Promise.all([alone.stop('SIGKILL').then(alone.start), untilServed()]),
);
await drill('the database', [alone.url], (untilServed) => {
  process.kill(mongodIdIn(dataDir), 'SIGKILL');
  return untilServed();
});
await alone.stop();

const { uri, findPrimary } = await startReplicaSet();
const pair = [await startApi({ MONGODB_URI: uri }), await startApi({ MONGODB_URI: uri })];
const urls = pair.map(({ url }) => url);
await drill('one of two APIs', urls, (untilServed) => pair[0].stop('SIGKILL').then(untilServed));
await pair[0].start();
const primary = await findPrimary();
await drill('the primary of three', urls, (untilServed) => primary.kill('SIGKILL').then(untilServed));

console.table(table);
console.log(passed ? 'Passed: no acknowledged write was lost or doubled.' : 'FAILED');
process.exit(passed ? 0 : 1);
