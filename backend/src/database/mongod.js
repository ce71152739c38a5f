import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { findMongod } from './mongod-binary.js';

const KEPT_OUTPUT = 2000;
// A crash prints pages of these, which would bury the line that says why.
const STACK_LINE = /^\s*(Frame|BACKTRACE): /;

/** Starts a mongod on loopback with these command-line options. `exited` resolves to how it ended, and what it printed. */
export const spawnMongod = async (options) => {
  const flags = Object.entries({ ...options, bind_ip: '127.0.0.1' }).map(([name, value]) => `--${name}=${value}`);
  flags.push('--logappend', '--quiet', '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0');
  if (process.platform !== 'win32') flags.push('--nounixsocket');
  const path = await findMongod();
  const child = spawn(path, flags, { stdio: ['ignore', 'pipe', 'pipe'] });
  let printed = '';
  const keep = (line) => STACK_LINE.test(line) || (printed = `${printed}${line}\n`.slice(-KEPT_OUTPUT));
  [child.stdout, child.stderr].forEach((stream) => createInterface(stream).on('line', keep));
  const describe = (status, signal) =>
    `${path} ended with ${signal ?? `status ${status}`}${printed.trim() ? `, and printed:\n${printed.trim()}` : '.'}`;
  const exited = new Promise((resolve) => child.once('close', (...ending) => resolve(describe(...ending))));
  await once(child, 'spawn').catch(() => {
    throw new Error(`${path} cannot be run: set MONGOD_BIN to a mongod of release 8.0.`);
  });
  const kill = (signal) => {
    child.kill(signal);
    return exited;
  };
  return { exited, kill, isRunning: () => child.exitCode === null && child.signalCode === null };
};

/** Runs `work` with the admin database of the server at `uri`, once that answers. */
export const withAdmin = async (uri, work, timeoutMs = 120_000) => {
  const options = { serverSelectionTimeoutMS: timeoutMs, minHeartbeatFrequencyMS: 100 };
  const client = new mongoose.mongo.MongoClient(uri, options);
  try {
    return await work((await client.connect()).db('admin'));
  } finally {
    await client.close();
  }
};

/** Asks until `check` gives something true, and returns that, or undefined after `timeoutMs`. */
export const eventually = async (check, timeoutMs = 60_000) => {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(50)) {
    const answer = await check();
    if (answer) return answer;
  }
};
