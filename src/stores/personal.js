import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const NOWHERE = { getItem: () => null, setItem: () => {}, removeItem: () => {} };

const stores = [];
let storageFor = null;

const attach = ({ store, options }) => {
  if (!storageFor || !options.name) return;
  store.persist.setOptions({ storage: storageFor(options) });
  return store.persist.rehydrate();
};

const empty = ({ store }) => store.setState(store.getInitialState(), true);

/**
 * A store that belongs to whoever is signed in. It is emptied when they leave, and when their role or regions change
 * unless it `outlivesRole`. With a `name` it is also kept on the device, where it may outlive both (`outlivesSignOut`)
 * and be kept alike in all of a browser's tabs (`isSharedByTabs`). Other options are those of zustand's `persist`.
 */
export const createPersonalStore = (initialState, options = {}) => {
  const saving = { name: 'unsaved', ...options, storage: NOWHERE, skipHydration: true };
  const store = create(persist(() => initialState, saving));
  stores.push({ store, options });
  attach({ store, options });
  return store;
};

/** Fills each saved store from the storage that `storageOf(options)` gives, and keeps saving it there. */
export const attachPersonalStores = (storageOf) => {
  storageFor = storageOf;
  return Promise.all(stores.map(attach));
};

/** Stops saving, and empties every store. */
export const detachPersonalStores = () => {
  storageFor = null;
  stores.forEach(({ store }) => store.persist.setOptions({ storage: NOWHERE }));
  stores.forEach(empty);
};

export const emptyStoresOfRole = () =>
  stores.filter(({ options }) => !options.outlivesRole && !options.outlivesSignOut).forEach(empty);

export const rereadPersonalStore = (name) =>
  stores.find(({ options }) => options.name === name)?.store.persist.rehydrate();

export const namesErasedAtSignOut = () =>
  stores.flatMap(({ options: { name, outlivesSignOut } }) => (name && !outlivesSignOut ? [name] : []));
