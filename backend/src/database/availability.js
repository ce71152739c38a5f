import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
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

/** Runs `check` again and again until `signal` aborts. Logs its first failure that no outage explains. */
const repeat = async (check, pauseMs, signal) => {
  let hasLogged = false;
  while (!signal.aborted) {
    await check().catch((error) => {
      if (hasLogged || signal.aborted || lacksPrimary()) return;
      hasLogged = true;
      console.error(error.stack);
    });
    await sleep(pauseMs, null, { signal }).catch(() => {});
  }
};

const followRestores = async () => {
  state.isRestoring = Boolean(await pendingRestore());
  if (!state.isRestoring) return;
  await finishRestore();
  state.isRestoring = false;
};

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
  const stopping = new AbortController();
  repeat(followRestores, RESTORE_CHECK_MS, stopping.signal);
  repeat(endAbandonedTransactions, TRANSACTION_CHECK_MS, stopping.signal);
  return () => {
    stopping.abort();
    state.hasPrimary = false;
    client.off('topologyDescriptionChanged', onTopology);
    clearTimeout(grace);
  };
};
