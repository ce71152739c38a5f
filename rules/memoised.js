/** Remembers what `make` gave for each key. */
export const memoised = (make) => {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, make(key)).get(key);
};
