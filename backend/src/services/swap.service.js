import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { Installation, Workspace } from '../models/accounts.model.js';

// Replaces collections all or nothing, at sizes that no transaction could hold. The new ones are filled under other
// names, one write commits the swap, and they are renamed over the old. Any process can finish a committed swap.

/** How often a server looks for a committed swap. */
export const SWAP_CHECK_MS = 500;

const PREFIX = 'staged.';
const FENCE = 'fence';
const [NAMESPACE_NOT_FOUND, DUPLICATE_KEY] = [26, 11000];
const SWAP = { _id: 'swap' };

const staged = (id, name) => mongoose.connection.db.collection(`${PREFIX}${id}.${name}`);

const stagedCollections = async () =>
  (await mongoose.connection.db.collections()).filter(({ collectionName }) => collectionName.startsWith(PREFIX));

const ignoreMissing = (error) => {
  if (error.code !== NAMESPACE_NOT_FOUND) throw error;
};

// Servers stop taking requests before a swap, and start again after it.
const letServersNotice = () => sleep(2 * SWAP_CHECK_MS);

const overtaken = () => new Error('Nothing was restored: another restore is under way.');

/** The swap that is committed and not yet finished, if any. */
export const pendingSwap = (options) => Installation.collection.findOne({ ...SWAP, names: { $exists: true } }, options);

/** Each rename uses up its source, so it happens once however many processes run this together. */
export const finishSwap = async () => {
  const swap = await pendingSwap();
  if (!swap) return;
  await letServersNotice();
  // Writes and pulls begin with their workspace. An empty collection takes the workspaces' place first, which waits
  // for writes in progress and stops later ones, and the new workspaces come last.
  const last = Workspace.collection.name;
  const others = swap.names.filter((name) => name !== last).map((name) => [name, name]);
  for (const [from, to] of [[FENCE, last], ...others, [last, last]]) {
    await staged(swap.id, from).rename(to, { dropTarget: true }).catch(ignoreMissing);
  }
  await Installation.collection.deleteOne({ ...SWAP, id: swap.id });
};

/** Replaces the models' collections with those that `fill(staged)` fills. If that fails, nothing changes. */
export const swapIn = async (models, fill) => {
  const id = randomUUID();
  const names = models.map(({ collection }) => collection.name);
  const uncommitted = { ...SWAP, names: { $exists: false } };
  // The latest swap takes the place of one that was killed or is still being filled.
  const abandoned = await stagedCollections();
  await Installation.collection.updateOne(uncommitted, { $set: { id } }, { upsert: true }).catch((error) => {
    throw error.code === DUPLICATE_KEY ? overtaken() : error;
  });
  for (const collection of abandoned) await collection.drop().catch(ignoreMissing);

  const dropOwn = async () => {
    for (const name of [FENCE, ...names]) await staged(id, name).drop().catch(ignoreMissing);
  };
  try {
    await fill((name) => staged(id, name));
    for (const { collection, schema } of models) {
      await staged(id, collection.name).createIndexes(schema.indexes().map(([key, options]) => ({ key, ...options })));
    }
    await mongoose.connection.db.createCollection(staged(id, FENCE).collectionName);
  } catch (error) {
    await dropOwn();
    throw error;
  }
  const { matchedCount } = await Installation.collection.updateOne({ ...uncommitted, id }, { $set: { names } });
  if (!matchedCount) {
    await dropOwn();
    throw overtaken();
  }
  await finishSwap();
  await letServersNotice();
};
