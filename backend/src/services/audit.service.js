import { nowInstant } from '@field-service/rules';
import mongoose from 'mongoose';
import { AuditEntry } from '../models/accounts.model.js';

/** Adds a line to the audit log, in the transaction of `session` when given. Ids sort by time. */
export const audit = ({ workspaceId, userId }, action, details = {}, session = undefined) => {
  const at = nowInstant();
  const id = `${Date.parse(at)}-${new mongoose.Types.ObjectId()}`;
  return AuditEntry.collection.insertOne({ id, workspaceId, at, actorId: userId, action, details }, { session });
};
