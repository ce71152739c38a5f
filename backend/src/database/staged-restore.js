import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import pLimit from 'p-limit';
import { Installation, Workspace } from '../models/accounts.model.js';
import { DUPLICATE_KEY, NAMESPACE_NOT_FOUND } from './error-codes.js';
import { buildIndexes } from './indexes.js';

// Replaces collections all or nothing, at sizes that no transaction could hold. The new ones are filled under other
// names, one write commits the restore, and they are renamed over the old. Any process can finish a committed restore.

/** How often a server looks for a committed restore. */
export const RESTORE_CHECK_MS = 500;

const PREFIX = 'staged.';
const FENCE = 'fence';
// Each build may take 200 MB of the database's memory.
const INDEXED_AT_ONCE = 2;
// Format 1 stored an unfinished restore under this id too.
const RESTORE = { _id: 'swap' };

const staged = (id, name) => mongoose.connection.db.collection(`${PREFIX}${id}.${name}`);

const stagedCollections = async () =>
  (await mongoose.connection.db.collections()).filter(({ collectionName }) => collectionName.startsWith(PREFIX));

const ignoreMissing = (error) => {
  if (error.code !== NAMESPACE_NOT_FOUND) throw error;
};

// Servers stop taking requests before a restore, and start again after it.
const letServersNotice = () => sleep(2 * RESTORE_CHECK_MS);

const overtaken = () => new Error('Nothing was restored: another restore is under way.');

/** The restore that is committed and not yet finished, if any. */
export const pendingRestore = (options) =>
  Installation.collection.findOne({ ...RESTORE, names: { $exists: true } }, options);

/** Each rename uses up its source, so it happens once however many processes run this together. */
export const finishRestore = async () => {
  const restore = await pendingRestore();
  if (!restore) return;
  await letServersNotice();
  // Writes and pulls begin with their workspace. An empty collection takes the workspaces' place first, which waits
  // for writes in progress and stops later ones, and the new workspaces come last.
  const last = Workspace.collection.name;
  const others = restore.names.filter((name) => name !== last).map((name) => [name, name]);
  for (const [from, to] of [[FENCE, last], ...others, [last, last]]) {
    await staged(restore.id, from).rename(to, { dropTarget: true }).catch(ignoreMissing);
  }
  await Installation.collection.deleteOne({ ...RESTORE, id: restore.id });
};

/**
 * Replaces the models' collections with those that `fill(staged, onFilled)` fills and, once they have their indexes,
 * `upgrade(staged)` brings up to date. If either fails, nothing changes. `onFilled(name)` lets a collection be indexed
 * while the next is filled.
 */
export const replaceCollections = async (models, fill, upgrade) => {
  const id = randomUUID();
  const names = models.map(({ collection }) => collection.name);
  const uncommitted = { ...RESTORE, names: { $exists: false } };
  // The latest restore takes the place of one that was killed or is still being filled.
  const abandoned = await stagedCollections();
  await Installation.collection.updateOne(uncommitted, { $set: { id } }, { upsert: true }).catch((error) => {
    throw error.code === DUPLICATE_KEY ? overtaken() : error;
  });
  for (const collection of abandoned) await collection.drop().catch(ignoreMissing);

  const stagedCollection = (name) => staged(id, name);
  const dropOwn = async () => {
    for (const name of [FENCE, ...names]) await staged(id, name).drop().catch(ignoreMissing);
  };
  const [limit, builds] = [pLimit(INDEXED_AT_ONCE), new Map()];
  const startIndexing = (name) => {
    if (builds.has(name)) return;
    builds.set(name, limit(buildIndexes, models[names.indexOf(name)], stagedCollection(name)));
    // It is awaited with the others.
    builds.get(name).catch(() => {});
  };
  try {
    await fill(stagedCollection, startIndexing);
    names.forEach(startIndexing);
    await Promise.all(builds.values());
    await upgrade?.(stagedCollection);
    await mongoose.connection.db.createCollection(staged(id, FENCE).collectionName);
  } catch (error) {
    await Promise.allSettled(builds.values());
    await dropOwn();
    throw error;
  }
  const { matchedCount } = await Installation.collection.updateOne({ ...uncommitted, id }, { $set: { names } });
  if (!matchedCount) {
    await dropOwn();
    throw overtaken();
  }
  await finishRestore();
  await letServersNotice();
};
