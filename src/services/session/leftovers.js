import { outboxMirror } from '../platform/outbox-mirror';
import { eraseUnsentPhotos } from '../platform/photo-folder';
import { storage } from '../platform/storage';
import { eraseMirrored } from '../sync/outbox';
import { erasePersonalState } from './personal-state';

const CACHE_KEY = /^cache\|(.*)\|([^|]+)\|([^|]+)\|/;

/**
 * Erases the records of everyone but this user who never signed out, as when a tab is closed. A cache that an open tab
 * has claimed is left alone, and so is everyone's unsent work.
 */
export const eraseAbandonedCaches = async (exceptUserId) => {
  const keys = await storage.keys();
  for (const prefix of new Set(keys.flatMap((key) => CACHE_KEY.exec(key)?.[0] ?? []))) {
    const [, serverUrl, workspaceId, userId] = CACHE_KEY.exec(prefix);
    const release = userId !== exceptUserId && (await storage.claim(prefix));
    if (!release) continue;
    await storage.remove(keys.filter((key) => key.startsWith(prefix))).finally(release);
    await erasePersonalState({ serverUrl, workspaceId, userId });
  }
};

/** Erases what a deleted account kept here, drafts, unsent work and photos too. */
export const eraseAllOf = async (user, member) => {
  const isTheirs = (name) => [user, member].some((one) => one && name.includes(one.id));
  await storage.remove((await storage.keys()).filter(isTheirs));
  await Promise.all([outboxMirror && eraseMirrored(outboxMirror, isTheirs), eraseUnsentPhotos(isTheirs)]);
};
