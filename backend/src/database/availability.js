import { EventEmitter } from 'node:events';
import mongoose from 'mongoose';
import { repeat } from '../repeat.js';
import { endAbandonedTransactions } from './abandoned-transactions.js';
import { diskWarningFor } from './disk-space.js';
import { finishRestore, pendingRestore, RESTORE_CHECK_MS } from './staged-restore.js';

// One dropped connection looks like a lost primary until the driver has checked again.
const GRACE_MS = 1000;
const TRANSACTION_CHECK_MS = 2000;

const state = { hasPrimary: true, outage: null, isRestoring: false };

/** Emits `down` when the database has been without a primary for a second. */
export const outages = new EventEmitter();

/** The code of the refusal that every request gets for now, if any. */
export const interruption = () => (state.isRestoring && 'restoring') || state.outage;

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

/** Follows the database's outages and restores. `dataDir` is the private database's. Returns a function that stops. */
export const watchAvailability = (dataDir) => {
  const client = mongoose.connection.getClient();
  let grace;
  let isLowOnDisk = false;
  const outageCode = () => (isLowOnDisk ? 'database_full' : 'unavailable');
  state.hasPrimary = true;
  const onTopology = ({ newDescription: { servers } }) => {
    const hasPrimary = [...servers.values()].some(({ isWritable }) => isWritable);
    if (hasPrimary === state.hasPrimary) return;
    clearTimeout(grace);
    if (state.outage) console.error('The database is back.');
    Object.assign(state, { hasPrimary, outage: null });
    if (hasPrimary) return;
    grace = setTimeout(() => {
      console.error('The database cannot be reached. Requests are answered 503 until it is back.');
      state.outage = outageCode();
      outages.emit('down');
    }, GRACE_MS);
  };
  client.on('topologyDescriptionChanged', onTopology);
  // MongoDB does not refuse a write for which it has no room: it stops.
  const checkDisk = async () => {
    isLowOnDisk = Boolean(dataDir && (await diskWarningFor(dataDir)));
    if (state.outage) state.outage = outageCode();
  };
  const checks = [...CHECKS, { name: 'Checking the disk', everyMs: GRACE_MS, run: checkDisk }];
  const stops = checks.map((check) => repeat({ ...check, isExpected: lacksPrimary }));
  return () => {
    stops.forEach((stop) => stop());
    state.hasPrimary = false;
    client.off('topologyDescriptionChanged', onTopology);
    clearTimeout(grace);
  };
};
