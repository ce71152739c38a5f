/** Returns `inTurn(work, key?)`, which runs `work` once the earlier work with that key has ended, however it did. */
export const createTurns = () => {
  const queues = new Map();
  return (work, key) => {
    const outcome = (queues.get(key) ?? Promise.resolve()).then(work);
    const tail = outcome.catch(() => {}).then(() => queues.get(key) === tail && queues.delete(key));
    queues.set(key, tail);
    return outcome;
  };
};
