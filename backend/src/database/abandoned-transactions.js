import mongoose from 'mongoose';
import { CLIENT_NAME, CLIENT_NAMES } from './connection.js';

const SILENCE_MS = 10_000;

const OTHERS_IDLE = [
  { $currentOp: { idleSessions: true } },
  { $match: { type: 'idleSession', appName: { $regex: CLIENT_NAMES, $ne: CLIENT_NAME } } },
];

let idleSince = new Map();

/**
 * A process that is killed in mid-transaction blocks its workspace's writes until MongoDB gives up on it, a minute
 * later. Called repeatedly, this ends the transactions that other server processes leave untouched for ten seconds.
 * That is safe even if their process lives: it runs the transaction again.
 */
export const endAbandonedTransactions = async () => {
  const admin = mongoose.connection.getClient().db('admin');
  const earlier = idleSince;
  idleSince = new Map();
  for await (const { lsid, transaction } of admin.aggregate(OTHERS_IDLE, { readConcern: { level: 'local' } })) {
    const progress = `${lsid.id} ${transaction.parameters.txnNumber} ${transaction.timeActiveMicros}`;
    idleSince.set(progress, earlier.get(progress) ?? Date.now());
    if (Date.now() - idleSince.get(progress) >= SILENCE_MS) await admin.command({ killSessions: [{ id: lsid.id }] });
  }
};
