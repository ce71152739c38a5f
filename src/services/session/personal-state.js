import {
  attachPersonalStores,
  detachPersonalStores,
  namesErasedAtSignOut,
  rereadPersonalStore,
} from '../../stores/personal';
import { forgetTiles } from '../basemap/forget-tiles';
import { otherTabs } from '../platform/other-tabs';
import { storage } from '../platform/storage';
import { warn } from '../platform/toast';

let owner = null;

const keyOf = (name, { serverUrl, workspaceId, userId }) => `${name}:${serverUrl}:${workspaceId}:${userId}`;

const storageOf = ({ name, isSharedByTabs }) => {
  const key = keyOf(name, owner);
  let saved;
  return {
    getItem: async () => {
      [saved] = await storage.read([key]);
      return saved ? { state: JSON.parse(saved) } : null;
    },
    setItem: (_, { state }) => {
      const text = JSON.stringify(state);
      if (text === saved) return;
      saved = text;
      storage.write([[key, text]]).then(
        () => isSharedByTabs && otherTabs.tell('store-saved', name),
        () => warn('That could not be kept on this device. Free some space.'),
      );
    },
  };
};

/** Brings back what this member kept on the device, such as their route and their map's view. */
export const openPersonalState = (serverUrl, { workspaceId, userId }) => {
  owner = { serverUrl, workspaceId, userId };
  return attachPersonalStores(storageOf);
};

/** Erases a member's stores, but for those that outlive a sign-out, and the street tiles that show where they work. */
export const erasePersonalState = (whose) =>
  Promise.all([storage.remove(namesErasedAtSignOut().map((name) => keyOf(name, whose))), forgetTiles()]);

/** Empties the member's stores, and with `erase` erases them too. */
export const closePersonalState = async (erase) => {
  detachPersonalStores();
  if (erase && owner) await erasePersonalState(owner);
  owner = null;
};

/** Takes up what the browser's other tabs save. Returns a function that stops that. */
export const followOtherTabs = () => otherTabs.listen('store-saved', rereadPersonalStore);
