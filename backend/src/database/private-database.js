import { randomBytes } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import lockfile from 'proper-lockfile';
import { eventually, spawnMongod, withAdmin } from './mongod.js';

const USER = 'field-service';
const [AUTHENTICATION_FAILED, INVALID_CONFIGURATION, NOT_INITIALISED] = [18, 93, 94];
const [FIRST_PAUSE_MS, LONGEST_PAUSE_MS] = [500, 30_000];

const numberIn = (path) => (existsSync(path) && Number(readFileSync(path, 'utf8'))) || undefined;

const secretIn = (path) => {
  if (!existsSync(path)) writeFileSync(path, randomBytes(48).toString('hex'), { mode: 0o600, flush: true });
  return readFileSync(path, 'utf8');
};

const passwordOf = (dataDir) => secretIn(join(dataDir, 'db.password'));
const portOf = (dataDir) => numberIn(join(dataDir, 'db.port'));

const uriOf = (dataDir) =>
  `mongodb://${USER}:${passwordOf(dataDir)}@127.0.0.1:${portOf(dataDir)}/field-service?authSource=admin&directConnection=true`;

/** The id of the process that has the folder's database open, or last had if it was killed. */
export const mongodIdIn = (dataDir) => numberIn(join(dataDir, 'db', 'mongod.lock'));

export const hasPrivateDatabase = (dataDir) => existsSync(join(dataDir, 'db.port'));

const lockOptions = (dataDir) => ({ lockfilePath: join(dataDir, 'server.lock'), stale: 5000 });

const lockFolder = async (dataDir) => {
  try {
    mkdirSync(join(dataDir, 'db'), { recursive: true, mode: 0o700 });
    accessSync(join(dataDir, 'db'), constants.W_OK);
    return await lockfile.lock(dataDir, {
      ...lockOptions(dataDir),
      retries: { retries: 28, factor: 1, minTimeout: 250 },
      // A laptop waking from sleep looks like a lost lock. MongoDB's own lock still guards the files.
      onCompromised: () => {},
    });
  } catch (error) {
    if (error.code === 'ELOCKED') throw new Error(`Another server is already using ${dataDir}.`);
    throw new Error(`The data folder ${dataDir} cannot be written to: set DATA_DIR to one that can.`);
  }
};

// A server that was killed leaves its database running. The folder's lock shows that nobody owns it now.
// It is asked to stop with the folder's password, since its process id may by now belong to something else.
const stopOrphan = async (dataDir) => {
  if (!mongodIdIn(dataDir)) return;
  const askToStop = (admin) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 }).catch(() => true);
  const answered = await withAdmin(uriOf(dataDir), askToStop, 2000).catch(() => false);
  if (answered) await eventually(() => !mongodIdIn(dataDir));
};

// Forms the set on the first run, and tells it its new address after the port has changed.
const becomePrimary = async (admin, port) => {
  const set = { _id: 'private', version: 1, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  const repair = ({ code }) => {
    if (code === NOT_INITIALISED) return admin.command({ replSetInitiate: set });
    if (code === INVALID_CONFIGURATION) return admin.command({ replSetReconfig: set, force: true });
  };
  const isPrimary = async () => {
    if ((await admin.command({ hello: 1 })).isWritablePrimary) return true;
    // Either repair is refused until the server has read its stored configuration.
    await admin
      .command({ replSetGetStatus: 1 })
      .catch(repair)
      .catch(() => {});
  };
  if (!(await eventually(isPrimary))) throw new Error('No primary');
};

const prepare = (dataDir, port) =>
  withAdmin(uriOf(dataDir), (admin) => becomePrimary(admin, port)).catch((error) => {
    if (error.code !== AUTHENTICATION_FAILED) throw error;
    // Until it has a user, MongoDB lets a caller on loopback create one.
    return withAdmin(`mongodb://127.0.0.1:${port}/?directConnection=true`, async (admin) => {
      await becomePrimary(admin, port);
      await admin.command({ createUser: USER, pwd: passwordOf(dataDir), roles: ['root'] });
    });
  });

/** Starts `mongod` again whenever it ends, more slowly if it keeps ending. Returns a function that stops it. */
const supervise = (first, options) => {
  const stopping = new AbortController();
  let mongod = first;
  const watching = (async () => {
    for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
      const startedAt = Date.now();
      await mongod.exited;
      if (Date.now() - startedAt > LONGEST_PAUSE_MS) pauseMs = FIRST_PAUSE_MS;
      await sleep(pauseMs, null, { signal: stopping.signal }).catch(() => {});
      if (stopping.signal.aborted) return;
      console.error(`The private database stopped, and is being started again. Its log is ${options.logpath}.`);
      mongod = await spawnMongod(options).catch((error) => console.error(error.message) ?? mongod);
      if (stopping.signal.aborted) mongod.kill();
    }
  })();
  return () => {
    stopping.abort();
    mongod.kill();
    return watching;
  };
};

/** Keeps a password-protected, one-member replica set running on loopback, with its files in `dataDir`. */
export const startPrivateDatabase = async (dataDir) => {
  const unlock = await lockFolder(dataDir);
  const [dbpath, keyFile, logpath] = ['db', 'db.key', 'db.log'].map((name) => join(dataDir, name));
  secretIn(keyFile);
  await stopOrphan(dataDir);
  const port = await getPort({ port: portOf(dataDir), host: '127.0.0.1' });
  writeFileSync(join(dataDir, 'db.port'), String(port));

  const options = { dbpath, port, replSet: 'private', keyFile, logpath };
  const mongod = await spawnMongod(options);
  const failed = () => false;
  if (!(await Promise.race([prepare(dataDir, port).then(() => true, failed), mongod.exited.then(failed)]))) {
    await mongod.kill();
    throw new Error(`The private database did not start: see ${logpath}.`);
  }
  const stopMongod = supervise(mongod, options);
  return { uri: uriOf(dataDir), stop: () => stopMongod().then(() => unlock().catch(() => {})) };
};

/** The private database of a running server, or else one started for the caller to stop. */
export const reachPrivateDatabase = async (dataDir) =>
  hasPrivateDatabase(dataDir) && (await lockfile.check(dataDir, lockOptions(dataDir)))
    ? { uri: uriOf(dataDir), stop: async () => {} }
    : startPrivateDatabase(dataDir);
