import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The stand-in in a process of its own. Resolves to `{url, stop}`. */
export const forkStandIn = async (settings = {}) => {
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
