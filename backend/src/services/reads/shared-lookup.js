import DataLoader from 'dataloader';

/**
 * A look-up by key that requests share: those that arrive while one query runs all go into the next. `find(keys)`
 * resolves to the records, and `keyOf` says whose each is. Nothing is cached, so every answer is read after it is asked for.
 */
export const sharedLookup = (find, keyOf) => {
  let running = Promise.resolve();
  const load = async (keys) => {
    const found = find([...new Set(keys)]);
    running = found.catch(() => {});
    const byKey = new Map((await found).map((record) => [keyOf(record), record]));
    return keys.map((key) => byKey.get(key));
  };
  const loader = new DataLoader(load, {
    cache: false,
    batchScheduleFn: (run) => running.then(() => setImmediate(run)),
  });
  return (key) => loader.load(key);
};
