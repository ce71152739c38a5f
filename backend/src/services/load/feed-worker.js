/**
 * Runs `work(port, signal)`, which hands the port to a worker, while `feed(port, signal)` posts to it. Resolves to both
 * results. If either fails, the other is stopped, and both have ended by the time that this rejects.
 */
export const whileFeeding = async (work, feed, signal) => {
  const { port1: ours, port2: theirs } = new MessageChannel();
  const ended = new AbortController();
  const stop = AbortSignal.any([signal, ended.signal]);
  const sides = [work(theirs, stop), feed(ours, stop)];
  try {
    return await Promise.all(sides);
  } finally {
    ended.abort();
    await Promise.allSettled(sides);
    ours.close();
  }
};
