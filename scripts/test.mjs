import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { startPrivateDatabase } from '../backend/src/database/private-database.js';
import { forkStandIn } from '../backend/test/support/fork-stand-in.js';
import { addToPool } from '../backend/test/support/stand-in-pool.js';
import { throwawayFolder } from '../backend/test/support/throwaway.js';

const testsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`);

// Screens run under one phone's preset, or with `--both-phones` under each.
const PHONES = process.argv.includes('--both-phones') ? ['ios', 'android'] : ['ios'];
// Tests spend much of their time waiting for the server, so no core is kept free.
const WORKERS = Number(process.env.TEST_WORKERS ?? Math.min(availableParallelism() + 1, 6));
// One file runs ahead of the rest and fills Jest's cache. Otherwise each worker would compile React Native for itself.
const FIRST_FILE = 'test/main-job.test.js';

const JEST = 'node_modules/jest/bin/jest.js';
const ESLINT = ['node_modules/eslint/bin/eslint.js', '.', '--cache', '--cache-location=node_modules/.cache/eslint/'];
const PRETTIER = ['node_modules/prettier/bin/prettier.cjs', '--check', '.', '--cache'];
const FIRST_SCREENS = Object.fromEntries(
  PHONES.map((phone) => [`${FIRST_FILE} on ${phone}`, [JEST, FIRST_FILE, '--selectProjects', phone]]),
);
const RULES_AND_API = ['--test', `--test-concurrency=${WORKERS}`, ...testsIn('rules/test'), ...testsIn('backend/test')];
const APP = [
  JEST,
  `--maxWorkers=${WORKERS}`,
  `--testPathIgnorePatterns=${FIRST_FILE}`,
  '--selectProjects',
  'logic',
  ...PHONES,
];

// One database server for the whole run. Each stand-in takes its own database on it.
const database = await startPrivateDatabase(throwawayFolder());
const pool = throwawayFolder();
Object.assign(process.env, { TEST_MONGODB_URI: database.uri, TEST_STAND_IN_POOL: pool });
const standIns = [];

const passesOnce = async (args) => (await once(spawn(process.execPath, args, { stdio: 'inherit' }), 'exit'))[0] === 0;

// As with the browser's tests, CI gives a second try, and names what needed it as flaky.
const flaky = [];
const passes = async ([name, args]) => {
  if (await passesOnce(args)) return true;
  const passedAgain = Boolean(process.env.CI) && (await passesOnce(args));
  if (passedAgain) flaky.push(name);
  return passedAgain;
};

/** Runs the named commands side by side, with at least `poolSize` stand-ins for them to borrow. */
const runStage = async (commands, poolSize) => {
  while (standIns.length < poolSize) {
    standIns.push(await forkStandIn({}));
    await addToPool(pool, standIns.at(-1));
  }
  return (await Promise.all(Object.entries(commands).map(passes))).every(Boolean);
};

let passed;
try {
  passed =
    (await runStage({ ESLint: ESLINT, Prettier: PRETTIER, ...FIRST_SCREENS }, PHONES.length)) &&
    (await runStage({ 'the rule and API tests': RULES_AND_API }, 2)) &&
    (await runStage({ "the app's tests": APP }, WORKERS));
} finally {
  await Promise.all(standIns.map((standIn) => standIn.stop()));
  await database.stop();
}
for (const name of flaky) console.error(`Flaky: ${name} passed only at the second try. Mend the failure above.`);
process.exit(passed ? 0 : 1);
