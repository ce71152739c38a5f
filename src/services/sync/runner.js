const LONGEST_PAUSE_MS = 30_000;

/** Sends, then pulls, for as long as it runs. A pull is held open when there is nothing else to do. */
export const startRunner = ({ push, pull, onRound }) => {
  let interruption;
  let stopped = false;

  const pause = (ms, signal) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, signal.aborted ? 0 : ms);
      signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
    });

  const succeeds = (work) =>
    work.then(
      () => true,
      () => false,
    );

  const run = async () => {
    for (let failures = 0; !stopped;) {
      interruption = new AbortController();
      const { signal } = interruption;
      // Pulls go on while uploads fail, so that the copy stays fresh.
      const pushed = await succeeds(push());
      const pulled = !stopped && (await succeeds(pull(signal, pushed && !failures)));
      if (signal.aborted) continue;
      onRound({ reachable: pulled, stalled: !pushed });
      failures = pushed && pulled ? 0 : failures + 1;
      if (failures) await pause(Math.min(LONGEST_PAUSE_MS, 500 * 2 ** failures) * (0.5 + Math.random() / 2), signal);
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
