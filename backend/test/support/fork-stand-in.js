import { fork } from 'node:child_process';
import { once } from 'node:events';
import { borrowStandIn } from './stand-in-pool.js';

const startProcess = async (settings = {}) => {
  const child = fork('backend/test/support/stand-in-process.js', [JSON.stringify(settings)], { execArgv: [] });
  const exited = once(child, 'exit');
  const failed = exited.then(() => Promise.reject(new Error('The stand-in stopped before it was ready.')));
  const [url] = await Promise.race([once(child, 'message'), failed]);
  const stop = () => {
    child.disconnect();
    return exited;
  };
  return { url, stop };
};

/** The stand-in in another process. Without `settings`, it may be one from the pool. Resolves to `{url, stop}`. */
export const forkStandIn = async (settings) => (!settings && (await borrowStandIn())) || startProcess(settings);
