import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `run(signal)` now, and again `everyMs` after each run has ended. Of failures in a row, the first that is not
 * `isExpected` is logged. Returns a function that aborts the signal and waits for the run under way.
 */
export const repeat = ({ name, everyMs, run, isExpected = () => false }) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    let hasLogged = false;
    while (!signal.aborted) {
      try {
        await run(signal);
        hasLogged = false;
      } catch (error) {
        if (!hasLogged && !signal.aborted && !isExpected(error)) {
          hasLogged = true;
          console.error(`${name} failed, and will be tried again. ${error.stack}`);
        }
      }
      await sleep(everyMs, null, { signal, ref: false }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
};
