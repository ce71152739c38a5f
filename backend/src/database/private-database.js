import { existsSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { repeat } from '../repeat.js';
import {
  hasPrivateDatabase,
  isFolderLocked,
  lockFolder,
  mongodIdIn,
  portOf,
  savePort,
  secretIn,
  uriOf,
} from './data-folder.js';
import { logOptionsOf, rotateLog } from './database-log.js';
import { DISK_FULL, diskWarningFor, isDiskFull } from './disk-space.js';
import { eventually, spawnMongod, withAdmin } from './mongod.js';
import { asDatabaseUser, OPLOG_MB, prepareReplicaSet, SET_NAME } from './replica-set.js';

export { mongodIdIn };

const [FIRST_PAUSE_MS, LONGEST_PAUSE_MS] = [500, 30_000];
const [ANSWER_MS, BUSY_ANSWER_MS] = [2000, 10_000];
const STOPPING_MS = 20_000;
const LOG_CHECK_MS = 60_000;

// A copy of a data folder has the original's port and password, so the database that answers may be the original's.
// Only the native call gives one spelling to paths that differ in letter case, as they may on Windows and macOS.
const servesAnotherFolder = async (admin, dataDir) => {
  const { dbPath } = (await admin.command({ getCmdLineOpts: 1 })).parsed.storage;
  return !existsSync(dbPath) || realpathSync.native(dbPath) !== realpathSync.native(join(dataDir, 'db'));
};

// It closes the connection in place of an answer.
const askToStop = (admin) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 }).catch(() => true);

// A server that was killed leaves its database running. The folder's lock shows that nobody owns it now.
// It is asked to stop with the folder's password, since its process id may by now belong to something else.
const stopOrphan = async (dataDir) => {
  if (!mongodIdIn(dataDir)) return;
  const stopIfOurs = async (admin) => !(await servesAnotherFolder(admin, dataDir)) && askToStop(admin);
  const wasAsked = await asDatabaseUser(dataDir, stopIfOurs, ANSWER_MS).catch(() => false);
  if (wasAsked) await eventually(() => !mongodIdIn(dataDir));
};

// On Windows a signal kills outright, so that is only for a database that does not answer. It may be silent because
// Ctrl+C has reached it too, and so it first gets time to finish stopping.
const stopMongod = (mongod, dataDir) => {
  const killLater = () => setTimeout(mongod.kill, process.platform === 'win32' ? STOPPING_MS : 0).unref();
  if (mongod.isRunning()) withAdmin(uriOf(dataDir), askToStop, ANSWER_MS).catch(killLater);
  return mongod.exited;
};

/** What is known of why the mongod has ended. */
const reasonFor = async (mongod, dataDir) => {
  const { logpath } = logOptionsOf(dataDir);
  const reasons = [await diskWarningFor(dataDir), await mongod.exited, existsSync(logpath) && `Its log is ${logpath}.`];
  return reasons.filter(Boolean).join('\n');
};

/** Starts `mongod` again whenever it ends, more slowly if it keeps ending. Returns a function that stops it. */
const supervise = (first, dataDir, options) => {
  const stopping = new AbortController();
  let mongod = first;
  const watching = (async () => {
    for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
      const startedAt = Date.now();
      await mongod.exited;
      const reason = await reasonFor(mongod, dataDir);
      if (Date.now() - startedAt > LONGEST_PAUSE_MS) pauseMs = FIRST_PAUSE_MS;
      await sleep(pauseMs, null, { signal: stopping.signal }).catch(() => {});
      if (stopping.signal.aborted) return;
      console.error(`The private database stopped, and is being started again. ${reason}`);
      mongod = await spawnMongod(options).catch((error) => console.error(error.message) ?? mongod);
      if (stopping.signal.aborted) stopMongod(mongod, dataDir);
    }
  })();
  const stopRotating = repeat({ name: 'Rotating the log', everyMs: LOG_CHECK_MS, run: () => rotateLog(dataDir) });
  return () => {
    stopping.abort();
    return Promise.all([stopRotating(), stopMongod(mongod, dataDir), watching]);
  };
};

const startMongod = async (dataDir) => {
  const [dbpath, keyFile] = ['db', 'db.key'].map((name) => join(dataDir, name));
  secretIn(keyFile);
  await stopOrphan(dataDir);
  const port = await getPort({ port: portOf(dataDir), host: '127.0.0.1' });
  savePort(dataDir, port);

  const options = { dbpath, port, keyFile, replSet: SET_NAME, oplogSize: OPLOG_MB, ...logOptionsOf(dataDir) };
  const mongod = await spawnMongod(options);
  const failed = () => false;
  if (!(await Promise.race([prepareReplicaSet(dataDir).then(() => true, failed), mongod.exited.then(failed)]))) {
    await mongod.kill();
    throw new Error(`The private database did not start. ${await reasonFor(mongod, dataDir)}`);
  }
  const warning = await diskWarningFor(dataDir);
  if (warning) console.error(warning);
  return supervise(mongod, dataDir, options);
};

/** Keeps a password-protected, one-member replica set running on loopback, with its files in `dataDir`. */
export const startPrivateDatabase = async (dataDir) => {
  let unlock;
  try {
    unlock = await lockFolder(dataDir);
    const stop = await startMongod(dataDir);
    return { uri: uriOf(dataDir), stop: () => stop().then(unlock) };
  } catch (error) {
    await unlock?.();
    throw isDiskFull(error) ? new Error(DISK_FULL) : error;
  }
};

const isRunByServer = async (dataDir) => {
  if (!hasPrivateDatabase(dataDir) || !(await isFolderLocked(dataDir))) return false;
  // A fresh copy has the original's lock too, so a database that is silent may be the original's.
  const servesThisFolder = async (admin) => !(await servesAnotherFolder(admin, dataDir));
  return withAdmin(uriOf(dataDir), servesThisFolder, BUSY_ANSWER_MS).catch(() => false);
};

/** The private database of a running server, or else one started for the caller to stop. */
export const reachPrivateDatabase = async (dataDir) =>
  (await isRunByServer(dataDir)) ? { uri: uriOf(dataDir), stop: async () => {} } : startPrivateDatabase(dataDir);
