import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const NOWHERE = { getItem: () => null, setItem: () => {}, removeItem: () => {} };

const stores = [];
let storageFor = null;

const attach = ({ store, saving }) => {
  if (!storageFor || !saving) return;
  store.persist.setOptions({ storage: storageFor(saving.name) });
  return store.persist.rehydrate();
};

/**
 * A store that belongs to whoever is signed in, and is emptied when they leave. With `saving` it is also kept on the
 * device: `{name, outlivesSignOut?}` and any of the options of zustand's `persist`, such as `partialize` and `merge`.
 */
export const createPersonalStore = (initialState, saving) => {
  const options = { name: 'unsaved', ...saving, storage: NOWHERE, skipHydration: true };
  const store = create(persist(() => initialState, options));
  stores.push({ store, saving });
  attach({ store, saving });
  return store;
};

/** Fills each saved store from the storage that `storageOf(name)` gives, and keeps saving it there. */
export const attachPersonalStores = (storageOf) => {
  storageFor = storageOf;
  return Promise.all(stores.map(attach));
};

/** Stops saving and empties every store. Returns the names of the saved ones that go at sign-out. */
export const detachPersonalStores = () => {
  storageFor = null;
  for (const { store } of stores) {
    store.persist.setOptions({ storage: NOWHERE });
    store.setState(store.getInitialState(), true);
  }
  return stores.filter(({ saving }) => saving && !saving.outlivesSignOut).map(({ saving }) => saving.name);
};
