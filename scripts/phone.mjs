import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { runServer } from '../backend/src/run-server.js';
import { EXPO } from './setup.mjs';

// The package can be required, but not imported. Metro finds its own address with it too.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const EVERY_ADDRESS = '0.0.0.0';
const TARGETS = ['--go', '-g', '--dev-client', '-d'];

/** Runs the server where a phone can reach it, and Metro with that address filled in. `args` go to `expo start`. */
export const servePhones = async (args) => {
  const host = process.env.HOST || EVERY_ADDRESS;
  const address = new URL(await runServer({ host }));
  if (host === EVERY_ADDRESS) {
    address.hostname = (await lanNetwork()).address;
    console.log('Anyone on your local network can reach this server, over plain HTTP, until you stop it.');
  }
  console.log(`The app's sign-in screen is filled in with ${address.origin}`);

  const hasBuild = ['android', 'ios'].some((project) => existsSync(project));
  const target = args.some((word) => TARGETS.includes(word)) ? [] : [hasBuild ? '--dev-client' : '--go'];
  const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: address.origin };
  const metro = spawn(process.execPath, [EXPO, 'start', ...target, ...args], { stdio: 'inherit', env });
  // Each ends with the other. Metro takes Ctrl-C for itself.
  metro.on('exit', (status) => {
    process.exitCode = status ?? 0;
    process.emit('SIGTERM');
  });
  process.on('exit', () => metro.kill());
};
