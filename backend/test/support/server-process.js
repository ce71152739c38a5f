import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const SETTINGS = ['HOST', 'DATA_DIR', 'MONGODB_URI', 'TRUST_PROXY'];

const killable = (promise, child) => Object.assign(promise, { kill: (signal) => child.kill(signal) });

const addressOf = async (child) => {
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The server stopped before it was ready.');
};

/** The shipped command, with these settings and none of the caller's own. Its promises have a `kill(signal)`. */
export const commandWith = (settings, { program = [process.execPath, 'backend/cli.js'], cwd } = {}) => {
  const unset = Object.fromEntries(SETTINGS.map((name) => [name, undefined]));
  const options = { cwd, env: { ...process.env, ...unset, PORT: '0', ...settings } };
  const [file, ...start] = program;

  /** Resolves to `{status, stdout, stderr}`. */
  const run = (...words) => {
    let child;
    const ended = new Promise((resolve) => {
      child = execFile(file, [...start, ...words], options, (error, stdout, stderr) =>
        resolve({ status: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
      );
    });
    return killable(ended, child);
  };

  /** Resolves to `{url, stop}` once the server is ready. `stop(signal)` resolves to its exit status. */
  const serve = () => {
    const child = spawn(file, start, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit');
    const stop = async (signal) => {
      child.kill(signal);
      return (await exited)[0];
    };
    return killable(
      addressOf(child).then((url) => ({ url, stop })),
      child,
    );
  };

  return { run, serve };
};
