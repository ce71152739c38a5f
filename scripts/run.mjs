import { buildBrowserApp, EXPO, installPackages, runNode } from './setup.mjs';

const [name, ...args] = process.argv.slice(2);

const withBrowserApp = (work) => () => {
  buildBrowserApp();
  return work();
};

// npm runs scripts in the project's folder. Relative paths should start where the user typed the command.
const runCommand = (...words) => {
  process.chdir(process.env.INIT_CWD ?? '.');
  process.argv.splice(2, Infinity, ...words);
  return import('../backend/cli.js');
};

const COMMANDS = {
  start: withBrowserApp(() => {
    console.log('Starting the database and the server…');
    return runCommand(...args);
  }),
  demo: withBrowserApp(() => import('./demo.mjs')),
  e2e: withBrowserApp(() => runNode('node_modules/@playwright/test/cli.js', 'test', ...args)),
  bench: withBrowserApp(() => import('../bench/run.mjs')),
  drill: () => import('./drill/drill.mjs'),
  'install-check': () => runNode('--test', '--test-reporter=spec', 'scripts/install.test.mjs'),
  cli: () => runCommand(...args),
  test: () => import('./test.mjs'),
  phone: withBrowserApp(async () => (await import('./phone.mjs')).servePhones(args)),
  bundles: () => runNode(EXPO, 'export', '-p', 'ios', '-p', 'android', '--output-dir', '.expo/bundles', ...args),
};

installPackages();
await COMMANDS[name]();
