import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { startPrivateDatabase } from '../backend/src/database/private-database.js';
import { throwawayFolder } from '../backend/test/support/throwaway.js';

const testsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`);

// Screens run under one phone's preset, or with `--both-phones` under each.
const PHONES = process.argv.includes('--both-phones') ? ['ios', 'android'] : ['ios'];

const STEPS = [
  ['node_modules/eslint/bin/eslint.js', '.'],
  ['node_modules/prettier/bin/prettier.cjs', '--check', '.'],
  ['--test', `--test-concurrency=${availableParallelism() + 1}`, ...testsIn('rules/test'), ...testsIn('backend/test')],
  ['node_modules/jest/bin/jest.js', '--selectProjects', 'logic', ...PHONES],
];

// One database server for the whole run. Each test file takes its own database on it.
const database = await startPrivateDatabase(throwawayFolder());
const env = { ...process.env, TEST_MONGODB_URI: database.uri };
const passed = STEPS.every((args) => spawnSync(process.execPath, args, { stdio: 'inherit', env }).status === 0);
await database.stop();
process.exit(passed ? 0 : 1);
