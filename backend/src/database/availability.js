import { EventEmitter } from 'node:events';
import mongoose from 'mongoose';
import { repeat } from '../repeat.js';
import { endAbandonedTransactions } from './abandoned-transactions.js';
import { finishRestore, pendingRestore, RESTORE_CHECK_MS } from './staged-restore.js';

// One dropped connection looks like a lost primary until the driver has checked again.
const GRACE_MS = 1000;
const TRANSACTION_CHECK_MS = 2000;

const state = { hasPrimary: true, isDown: false, isRestoring: false };

/** Emits `down` when the database has been without a primary for a second. */
export const outages = new EventEmitter();

/** The code of the refusal that every request gets for now, if any. */
export const interruption = () => (state.isRestoring && 'restoring') || (state.isDown && 'unavailable') || null;

/** Whether the driver has no primary at this instant, or the server is stopping, which explains any failure of a query. */
export const lacksPrimary = () => !state.hasPrimary;

const followRestores = async () => {
  state.isRestoring = Boolean(await pendingRestore());
  if (!state.isRestoring) return;
  await finishRestore();
  state.isRestoring = false;
};

const CHECKS = [
  { name: 'Looking for a restore', everyMs: RESTORE_CHECK_MS, run: followRestores },
  { name: 'Ending abandoned transactions', everyMs: TRANSACTION_CHECK_MS, run: endAbandonedTransactions },
];

/** Follows the database's outages and restores. Returns a function that stops. */
export const watchAvailability = () => {
  const client = mongoose.connection.getClient();
  let grace;
  state.hasPrimary = true;
  const onTopology = ({ newDescription: { servers } }) => {
    const hasPrimary = [...servers.values()].some(({ isWritable }) => isWritable);
    if (hasPrimary === state.hasPrimary) return;
    clearTimeout(grace);
    if (state.isDown) console.error('The database is back.');
    Object.assign(state, { hasPrimary, isDown: false });
    if (hasPrimary) return;
    grace = setTimeout(() => {
      console.error('The database cannot be reached. Requests are answered 503 until it is back.');
      state.isDown = true;
      outages.emit('down');
    }, GRACE_MS);
  };
  client.on('topologyDescriptionChanged', onTopology);
  const stops = CHECKS.map((check) => repeat({ ...check, isExpected: lacksPrimary }));
  return () => {
    stops.forEach((stop) => stop());
    state.hasPrimary = false;
    client.off('topologyDescriptionChanged', onTopology);
    clearTimeout(grace);
  };
};
