import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import mongoose from 'mongoose';
import lockfile from 'proper-lockfile';
import { findMongod } from './mongod-binary.config.js';

const USER = 'field-service';
const [NOT_INITIALISED, AUTHENTICATION_FAILED] = [94, 18];

const secretIn = (path) => {
  if (!existsSync(path)) writeFileSync(path, randomBytes(48).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
};

const passwordOf = (dataDir) => secretIn(join(dataDir, 'db.password'));

const uriOf = (dataDir, port) =>
  `mongodb://${USER}:${passwordOf(dataDir)}@127.0.0.1:${port}/field-service?authSource=admin&directConnection=true`;

const lockOptions = (dataDir) => ({ lockfilePath: join(dataDir, 'server.lock'), stale: 5000 });

const withAdmin = async (uri, work, timeoutMs = 60_000) => {
  const client = new mongoose.mongo.MongoClient(uri, { serverSelectionTimeoutMS: timeoutMs });
  try {
    return await work((await client.connect()).db('admin'));
  } finally {
    await client.close();
  }
};

const untilPrimary = async (admin) => {
  for (let tries = 0; tries < 1200; tries += 1) {
    if ((await admin.command({ hello: 1 })).isWritablePrimary) return;
    await sleep(50);
  }
  throw new Error('The private database did not become ready.');
};

const replicaSet = (port) => ({ _id: 'private', members: [{ _id: 0, host: `127.0.0.1:${port}` }] });

const firstRun = (port, password) =>
  withAdmin(`mongodb://127.0.0.1:${port}/?directConnection=true`, async (admin) => {
    await admin.command({ replSetGetStatus: 1 }).catch((error) => {
      if (error.code === NOT_INITIALISED) return admin.command({ replSetInitiate: replicaSet(port) });
    });
    await untilPrimary(admin);
    await admin.command({ createUser: USER, pwd: password, roles: ['root'] });
  });

const resume = (uri, port, movedPort) =>
  withAdmin(uri, async (admin) => {
    // A forced reconfiguration is refused until the server has read its stored one.
    for (let tries = 0; movedPort; tries += 1) {
      try {
        await admin.command({ replSetReconfig: { ...replicaSet(port), version: 1 }, force: true });
        break;
      } catch (error) {
        if (tries > 100) throw error;
        await sleep(100);
      }
    }
    await untilPrimary(admin);
  });

// A server that was killed leaves its database running. The folder's lock shows that nobody owns it now.
const stopOrphan = async (uri, dbPath) => {
  const lock = join(dbPath, 'mongod.lock');
  const running = () => existsSync(lock) && readFileSync(lock, 'utf8').trim() !== '';
  if (!running()) return;
  const askToStop = (admin) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 }).catch(() => true);
  const answered = await withAdmin(uri, askToStop, 1000).catch(() => false);
  for (let tries = 0; answered && running() && tries < 300; tries += 1) await sleep(100);
};

const lockFolder = (dataDir) =>
  lockfile
    .lock(dataDir, {
      ...lockOptions(dataDir),
      retries: { retries: 14, factor: 1, minTimeout: 500 },
      // A laptop waking from sleep looks like a lost lock. MongoDB's own lock still guards the files.
      onCompromised: () => {},
    })
    .catch((error) => {
      throw error.code === 'ELOCKED' ? new Error(`Another server is already using ${dataDir}.`) : error;
    });

/** Runs a password-protected, one-member replica set on loopback, with its files in `dataDir`. */
export const startPrivateDatabase = async (dataDir) => {
  const dbPath = join(dataDir, 'db');
  mkdirSync(dbPath, { recursive: true, mode: 0o700 });
  const unlock = await lockFolder(dataDir);
  const [keyFile, portFile, logFile] = ['db.key', 'db.port', 'db.log'].map((name) => join(dataDir, name));
  secretIn(keyFile);
  const password = passwordOf(dataDir);
  const uriAt = (port) => uriOf(dataDir, port);
  const lastPort = existsSync(portFile) ? Number(readFileSync(portFile, 'utf8')) : undefined;
  if (lastPort) await stopOrphan(uriAt(lastPort), dbPath);
  const port = await getPort({ port: lastPort, host: '127.0.0.1' });

  const options = { dbpath: dbPath, port, bind_ip: '127.0.0.1', replSet: 'private', keyFile, logpath: logFile };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  flags.push('--logappend', '--quiet', '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0');
  if (process.platform !== 'win32') flags.push('--nounixsocket');
  const mongod = spawn(await findMongod(), flags, { stdio: 'ignore' });
  const exited = once(mongod, 'exit');
  const stop = async () => {
    mongod.kill();
    await exited;
    await unlock().catch(() => {});
  };

  const ready = resume(uriAt(port), port, lastPort && lastPort !== port).catch((error) => {
    if (error.code !== AUTHENTICATION_FAILED) throw error;
    return firstRun(port, password);
  });
  if (!(await Promise.race([ready.then(() => true), exited.then(() => false)]))) {
    throw new Error(`The private database stopped while starting. See ${logFile}.`);
  }
  writeFileSync(portFile, String(port));
  return { uri: uriAt(port), stop };
};

/** The private database of a running server, or else one started for the caller to stop. */
export const reachPrivateDatabase = async (dataDir) =>
  existsSync(dataDir) && (await lockfile.check(dataDir, lockOptions(dataDir)))
    ? { uri: uriOf(dataDir, readFileSync(join(dataDir, 'db.port'), 'utf8')), stop: async () => {} }
    : startPrivateDatabase(dataDir);
