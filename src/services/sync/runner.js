import { pause } from '../../utils/pause';
import { problemOf } from './problems';

const LONGEST_PAUSE_MS = 30_000;
const SLOW_AFTER_MS = 8000;

const backOffMs = (failures) => Math.min(LONGEST_PAUSE_MS, 500 * 2 ** failures) * (0.5 + Math.random() / 2);

/**
 * Sends, then pulls, for as long as it runs. A pull is held open when there is nothing else to do. `onStatus` is told
 * the `problem`, if any, whether the server is `reachable`, and whether sending is `stalled`.
 */
export const startRunner = ({ push, puller, onStatus, onFault, slowAfterMs = SLOW_AFTER_MS }) => {
  const reported = new Set();
  let interruption;
  let stopped = false;

  /** Resolves to the problem that stopped the work, or null. Work that is overdue goes on, but is mentioned. */
  const attempt = async (work, expectedMs = 0) => {
    const timer = setTimeout(() => onStatus({ problem: 'slow', stalled: true }), expectedMs + slowAfterMs);
    try {
      await work();
      return null;
    } catch (error) {
      const problem = problemOf(error);
      if (problem === 'fault' && !reported.has(error.message)) {
        reported.add(error.message);
        onFault(error);
      }
      return problem;
    } finally {
      clearTimeout(timer);
    }
  };

  const run = async () => {
    for (let failures = 0; !stopped;) {
      interruption = new AbortController();
      const { signal } = interruption;
      const pushProblem = puller.serverIsCurrent() ? await attempt(push) : null;
      if (stopped) return;
      // Pulls go on while uploads fail, so that the copy stays fresh.
      const holdS = pushProblem || failures ? 0 : puller.holdSeconds();
      const pullProblem = await attempt(() => puller.pull(holdS, signal), holdS * 1000);
      if (signal.aborted && (holdS || stopped)) continue;
      const problem = pullProblem ?? pushProblem;
      onStatus({ problem, reachable: pullProblem !== 'offline', stalled: Boolean(pushProblem) });
      failures = problem ? failures + 1 : 0;
      if (failures) await pause(backOffMs(failures), signal);
    }
  };
  const finished = run();

  return {
    wake: () => interruption.abort(),
    stop: () => {
      stopped = true;
      interruption.abort();
      return finished;
    },
  };
};
