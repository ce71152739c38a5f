import { randomBytes } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { isDiskFull } from './disk-space.js';

// The files that the private database keeps in DATA_DIR.

export const DATABASE_USER = 'field-service';

const textIn = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : '');
const numberIn = (path) => Number(textIn(path)) || undefined;

/** The secret in a file, which is made on first use. A kill or a full disk may have left the file empty. */
export const secretIn = (path) => {
  if (!textIn(path)) writeFileSync(path, randomBytes(48).toString('hex'), { mode: 0o600, flush: true });
  return textIn(path);
};

export const passwordOf = (dataDir) => secretIn(join(dataDir, 'db.password'));

export const portOf = (dataDir) => numberIn(join(dataDir, 'db.port'));

export const savePort = (dataDir, port) => {
  if (port !== portOf(dataDir)) writeFileSync(join(dataDir, 'db.port'), String(port), { flush: true });
};

export const uriOf = (dataDir) =>
  `mongodb://${DATABASE_USER}:${passwordOf(dataDir)}@127.0.0.1:${portOf(dataDir)}/field-service?authSource=admin&directConnection=true`;

/** The id of the process that has the folder's database open, or last had if it was killed. */
export const mongodIdIn = (dataDir) => numberIn(join(dataDir, 'db', 'mongod.lock'));

export const hasPrivateDatabase = (dataDir) => existsSync(join(dataDir, 'db.port'));

const lockOptions = (dataDir) => ({ lockfilePath: join(dataDir, 'server.lock'), stale: 5000 });

export const isFolderLocked = (dataDir) => lockfile.check(dataDir, lockOptions(dataDir));

/** Makes the folder, and keeps other servers out of it. Resolves to a function that lets them in again. */
export const lockFolder = async (dataDir) => {
  try {
    mkdirSync(join(dataDir, 'db'), { recursive: true, mode: 0o700 });
    accessSync(join(dataDir, 'db'), constants.W_OK);
    const unlock = await lockfile.lock(dataDir, {
      ...lockOptions(dataDir),
      retries: { retries: 28, factor: 1, minTimeout: 250 },
      // A laptop waking from sleep looks like a lost lock. MongoDB's own lock still guards the files.
      onCompromised: () => {},
    });
    return () => unlock().catch(() => {});
  } catch (error) {
    if (isDiskFull(error)) throw error;
    if (error.code === 'ELOCKED') throw new Error(`Another server is already using ${dataDir}.`);
    throw new Error(`The data folder ${dataDir} cannot be written to: set DATA_DIR to one that can.`);
  }
};
