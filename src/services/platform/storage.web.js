import { delMany, getMany, keys, setMany } from 'idb-keyval';

const claimLock = (name) =>
  new Promise((resolve) => {
    navigator.locks.request(name, { ifAvailable: true }, (lock) => (lock ? new Promise(resolve) : resolve(null)));
  });

const PATIENCE_MS = 2000;

// Plain HTTP has no Web Locks. An open database serves as one: it blocks any later version, and closes with its tab.
const claimDatabase = (name) =>
  new Promise((resolve) => {
    const opening = indexedDB.open(name, Date.now());
    const release = () => opening.result.close();
    const giveUp = () => {
      opening.onsuccess = release;
      resolve(null);
    };
    Object.assign(opening, { onsuccess: () => resolve(release), onblocked: giveUp, onerror: giveUp });
    // A third tab waits behind the second's request, and is told nothing.
    setTimeout(giveUp, PATIENCE_MS);
  });

export const storage = {
  keys: () => keys(),
  read: (wanted) => getMany(wanted),
  write: (pairs) => setMany(pairs),
  remove: (gone) => delMany(gone),
  claim: navigator.locks ? claimLock : claimDatabase,
};
