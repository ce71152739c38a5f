import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import mongoose from 'mongoose';
import { openDatabase } from './src/config/database.config.js';
import { reachPrivateDatabase } from './src/config/private-database.config.js';
import { readSettings } from './src/config/settings.config.js';
import { User } from './src/models/accounts.model.js';
import { restoreBackup, writeBackup } from './src/services/backup.service.js';
import { replacePassword } from './src/services/credentials.service.js';

const settings = readSettings();

// npm runs scripts in the project's folder, and says in INIT_CWD where the user typed the command.
const pathOf = (file) => resolve(process.env.INIT_CWD ?? '', file);

const COMMANDS = {
  backup: (file) => writeBackup(pathOf(file)).then(() => `Saved ${pathOf(file)}`),
  restore: (file) => restoreBackup(pathOf(file)).then(() => `Restored ${pathOf(file)}`),
  'reset-password': async (email) => {
    const user = await User.findOne({ email: email.trim().toLowerCase() }).lean();
    if (!user) throw new Error(`No account has the e-mail ${email}.`);
    const password = randomBytes(9).toString('hex');
    await replacePassword(user.id, password, settings.passwordCost);
    return `The new password is ${password}`;
  },
};

const [command, argument] = process.argv.slice(2);
let database;
try {
  if (!Object.hasOwn(COMMANDS, command) || !argument) {
    throw new Error('Usage: backup <file> | restore <file> | reset-password <e-mail>');
  }
  database = settings.mongoUri ? null : await reachPrivateDatabase(settings.dataDir);
  await openDatabase(settings.mongoUri ?? database.uri);
  console.log(await COMMANDS[command](argument));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await mongoose.disconnect();
  await database?.stop();
}
