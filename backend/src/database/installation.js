import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { FORMAT } from '@field-service/rules';
import mongoose from 'mongoose';
import { Installation } from '../models/accounts.model.js';
import { buildIndexes } from './indexes.js';
import { finishRestore } from './staged-restore.js';
import { runUpgrades, STEP_NAMES } from './upgrades.js';

const INSTALLATION = { _id: 'installation' };
// The process that upgrades keeps renewing a lease. If it is killed, the lease runs out and another goes on.
const LEASE_MS = 10_000;
const RETRY_MS = 250;
const SLOW_INDEXES_MS = 15_000;

/** The database's `format`, the `upgrades` that it has had, and the `signingKey`. Throws if it is from a newer release. */
export const readInstallation = async (options) => {
  const stored = await Installation.collection.findOne(INSTALLATION, options);
  if (stored?.format > FORMAT) throw new Error('This database was written by a newer release: update the server.');
  return stored && { upgrades: [], ...stored };
};

const createInstallation = async () => {
  const fresh = { format: FORMAT, upgrades: STEP_NAMES, signingKey: randomBytes(48).toString('hex') };
  await Installation.collection.updateOne(INSTALLATION, { $setOnInsert: fresh }, { upsert: true });
  return readInstallation();
};

const isCurrent = ({ upgrades }) => STEP_NAMES.every((name) => upgrades.includes(name));

// On the database's clock, since those of the processes may differ.
const takeLease = async (holder) => {
  const isFree = { $or: [{ $eq: ['$lease.holder', holder] }, { $lt: ['$lease.until', '$$NOW'] }] };
  const lease = { holder, until: { $add: ['$$NOW', LEASE_MS] } };
  const taking = await Installation.collection.updateOne({ ...INSTALLATION, $expr: isFree }, [{ $set: { lease } }]);
  return taking.matchedCount > 0;
};

const upgrade = async (report) => {
  const holder = randomUUID();
  if (!(await takeLease(holder))) report('Waiting for the process that is upgrading the data…');
  while (!(await takeLease(holder))) await sleep(RETRY_MS);
  const renewal = setInterval(() => takeLease(holder).catch(() => {}), LEASE_MS / 5);
  const change = (update) => Installation.collection.updateOne(INSTALLATION, update);
  try {
    const { upgrades: done } = await readInstallation();
    // First, so that an older release refuses data that is half upgraded.
    await change({ $set: { format: FORMAT } });
    const collection = (name) => mongoose.connection.db.collection(name);
    await runUpgrades({ collection, done, report, onDone: (name) => change({ $addToSet: { upgrades: name } }) });
    await change({ $set: { upgrades: STEP_NAMES } });
  } finally {
    clearInterval(renewal);
    await Installation.collection.updateOne({ ...INSTALLATION, 'lease.holder': holder }, { $unset: { lease: 1 } });
  }
};

/** Builds the indexes and upgrades the data, once however many processes start. Returns the key that they all share. */
export const prepareDatabase = async (report = console.log) => {
  const installation = (await readInstallation()) ?? (await createInstallation());
  await finishRestore();
  const notice = isCurrent(installation) ? null : setTimeout(report, SLOW_INDEXES_MS, 'Building new indexes…');
  await Promise.all(Object.values(mongoose.models).map((model) => buildIndexes(model))).finally(() =>
    clearTimeout(notice),
  );
  if (!isCurrent(installation)) await upgrade(report);
  return { signingKey: createSecretKey(Buffer.from(installation.signingKey, 'hex')) };
};
