import { delMany, getMany, keys, setMany } from 'idb-keyval';

export const storage = {
  keys: () => keys(),
  read: (wanted) => getMany(wanted),
  write: (pairs) => setMany(pairs),
  remove: (gone) => delMany(gone),
  // Web Locks exist on HTTPS and localhost only. Elsewhere no tab gets the name.
  claim: (name) =>
    new Promise((resolve) => {
      if (!navigator.locks) return resolve(null);
      navigator.locks.request(name, { ifAvailable: true }, (lock) => (lock ? new Promise(resolve) : resolve(null)));
    }),
};
