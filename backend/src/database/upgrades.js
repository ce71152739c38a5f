import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { formatCount, KINDS, shapeOf } from '@field-service/rules';
import { rewriteRecords } from './rewrite-records.js';

// An upgrade is the files of migrations/ in name order, and then a rewrite of each kind's records. A rewrite's name
// changes with its kind's declaration and with any new migration, so a new field needs no migration, and a migration
// cannot leave a record's JSON or audience stale. A step that was cut short runs again, so each must bear that.

const FOLDER = new URL('migrations/', import.meta.url);
const PROGRESS_EVERY_MS = 2000;

const migrationFiles = readdirSync(FOLDER)
  .filter((file) => /^\d.*\.js$/.test(file))
  .sort();

const migrationOf = (file) => ({
  name: file.replace(/\.js$/, ''),
  up: async ({ context }) => (await import(new URL(file, FOLDER))).up(context),
});

const rewriteOf = (kind) => {
  const digest = createHash('sha256')
    .update(`${migrationFiles} ${shapeOf(kind)}`)
    .digest('hex');
  return { name: `${kind} ${digest.slice(0, 12)}`, up: ({ context }) => rewriteRecords(kind, context) };
};

const STEPS = [...migrationFiles.map(migrationOf), ...KINDS.map(rewriteOf)];

/** The names of the steps that data made by this release has behind it. */
export const STEP_NAMES = STEPS.map(({ name }) => name);

/**
 * Runs the steps that are not among those `done`, on the collections that `collection(name)` gives.
 * `onDone(name)` records each, and `report(line)` shows progress.
 */
export const runUpgrades = async ({ collection, done, onDone = () => {}, report = () => {} }) => {
  const pending = STEP_NAMES.filter((name) => !done.includes(name));
  if (!pending.length) return;
  let reportedAt = Date.now();
  const onProgress = (count, total) => {
    if (Date.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = Date.now();
    report(`  ${formatCount(count)} of ${formatCount(total)} records`);
  };
  // Few starts need it, and it is slow to load.
  const { Umzug } = await import('umzug');
  const storage = { executed: async () => done, logMigration: ({ name }) => onDone(name), unlogMigration: () => {} };
  const umzug = new Umzug({ migrations: STEPS, context: { collection, onProgress }, storage, logger: undefined });
  umzug.on('migrating', ({ name }) => {
    report(`Upgrading the data, step ${pending.indexOf(name) + 1} of ${pending.length}: ${name.split(' ')[0]}`);
  });
  await umzug.up();
};
