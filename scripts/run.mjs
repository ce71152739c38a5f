import { buildBrowserApp, EXPO, installPackages, runNode } from './setup.mjs';

const [name, ...args] = process.argv.slice(2);

const withBrowserApp = (work) => () => {
  buildBrowserApp();
  return work();
};

const COMMANDS = {
  start: withBrowserApp(() => {
    console.log('Starting the database and the server…');
    return import('../backend/server.js');
  }),
  demo: withBrowserApp(() => import('./demo.mjs')),
  e2e: withBrowserApp(() => runNode('node_modules/@playwright/test/cli.js', 'test', ...args)),
  bench: () => import('../bench/run.mjs'),
  cli: () => runNode('backend/cli.js', ...args),
  test: () => import('./test.mjs'),
  phone: () => runNode(EXPO, 'start', '--dev-client', ...args),
  bundles: () => runNode(EXPO, 'export', '-p', 'ios', '-p', 'android', '--output-dir', '.expo/bundles', ...args),
};

installPackages();
await COMMANDS[name]();
