const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** Runs the shipped server on `dataDir`, and resolves once it prints its address. */
exports.runServer = async (dataDir, port = '0', settings = {}) => {
  const env = { ...process.env, PORT: port, DATA_DIR: dataDir, MONGODB_URI: undefined, ...settings };
  const child = spawn(process.execPath, ['backend/server.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const stop = () => {
    child.kill();
    return exited;
  };
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return { url, stop };
  }
  throw new Error('The server stopped before it was ready.');
};
