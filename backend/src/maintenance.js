import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { counted, nowInstant } from '@field-service/rules';
import mongoose from 'mongoose';
import { connectDatabase, openDatabase } from './database/connection.js';
import { hasPrivateDatabase } from './database/data-folder.js';
import { DISK_FULL, diskWarningFor, isDiskFull } from './database/disk-space.js';
import { reachPrivateDatabase } from './database/private-database.js';
import { readSettings } from './config/settings.config.js';
import { User } from './models/accounts.model.js';
import { restoreBackup, withLastingSnapshots, writeBackup } from './database/backup.js';
import { replacePassword } from './services/accounts/credentials.js';
import { finishRestore } from './database/staged-restore.js';

// The server's commands. Each works whether or not the server is running, and returns a line to print.
const settings = readSettings();

const withDatabase = async (work, open = openDatabase) => {
  const database = settings.mongoUri ? null : await reachPrivateDatabase(settings.dataDir);
  try {
    await open(settings.mongoUri ?? database.uri);
    await finishRestore();
    return await work();
  } catch (error) {
    if (isDiskFull(error)) throw new Error(DISK_FULL);
    // A full disk stops the private database, which then looks only unreachable.
    const isCutOff = database && mongoose.connection.readyState !== mongoose.STATES.connected;
    const warning = isCutOff && (await diskWarningFor(settings.dataDir));
    throw warning ? new Error(warning) : error;
  } finally {
    await mongoose.disconnect();
    await database?.stop();
  }
};

// A mistyped DATA_DIR must not yield an empty backup. Nothing is upgraded, since an older server may be running on it.
const withExistingDatabase = (work) => {
  if (settings.mongoUri || hasPrivateDatabase(settings.dataDir)) return withDatabase(work, connectDatabase);
  throw new Error(`There is no database in ${settings.dataDir}: set DATA_DIR or MONGODB_URI as for the server.`);
};

const summary = ({ workspaces, locations, tasks }) =>
  `${counted(workspaces, 'workspace')}, ${counted(locations, 'site')} and ${counted(tasks, 'task')}`;

export const backup = async (file = `field-service-${nowInstant().slice(0, 19).replaceAll(':', '')}Z.backup`) => {
  const [path, stopping] = [resolve(file), new AbortController()];
  const interrupt = () => stopping.abort(new Error('it was interrupted'));
  process.once('SIGINT', interrupt).once('SIGTERM', interrupt);
  const write = () => writeBackup(path, stopping.signal);
  // The settings of an operator's own database are theirs to change.
  const counts = await withExistingDatabase(settings.mongoUri ? write : () => withLastingSnapshots(write));
  return `Saved ${summary(counts)} to ${path}`;
};

export const restore = async (file) => {
  const path = resolve(file);
  return `Restored ${summary(await restoreBackup(path, withDatabase))} from ${path}`;
};

export const resetPassword = (email) =>
  withExistingDatabase(async () => {
    const user = await User.findOne({ email: email.trim().toLowerCase() }).lean();
    if (!user) throw new Error(`No account has the e-mail ${email}.`);
    const password = randomBytes(9).toString('hex');
    await replacePassword(user.id, password, settings.passwordCost);
    return `The new password is ${password}`;
  });
