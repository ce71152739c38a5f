import { attachPersonalStores, detachPersonalStores } from '../../stores/personal';
import { storage } from '../platform/storage';
import { warn } from '../platform/toast';

let owner = null;

const storageAt = (key) => {
  let saved;
  return {
    getItem: async () => {
      [saved] = await storage.read([key]);
      return saved ? { state: JSON.parse(saved) } : null;
    },
    setItem: (name, { state }) => {
      const text = JSON.stringify(state);
      if (text === saved) return;
      saved = text;
      storage.write([[key, text]]).catch(() => warn('That could not be kept on this device. Free some space.'));
    },
  };
};

/** Brings back what this member kept on the device, such as their route and their map's view. */
export const openPersonalState = (serverUrl, { workspaceId, userId }) => {
  owner = `${serverUrl}:${workspaceId}:${userId}`;
  return attachPersonalStores((name) => storageAt(`${name}:${owner}`));
};

/** Empties the member's stores. With `erase`, those that do not outlive a sign-out leave the device too. */
export const closePersonalState = async (erase) => {
  const keys = detachPersonalStores().map((name) => `${name}:${owner}`);
  if (erase && owner) await storage.remove(keys);
  owner = null;
};
