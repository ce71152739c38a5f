import { nowInstant } from '@field-service/rules';
import mongoose from 'mongoose';
import { AuditEntry } from '../../models/accounts.model.js';

/** A line of the audit log. Ids sort by time. */
export const auditEntry = ({ workspaceId, userId }, action, details = {}) => {
  const at = nowInstant();
  const id = `${Date.parse(at)}-${new mongoose.Types.ObjectId()}`;
  return { id, workspaceId, at, actorId: userId, action, details };
};

/** Adds a line to the audit log, in the transaction of `session` when given. */
export const audit = (actor, action, details, session) =>
  AuditEntry.collection.insertOne(auditEntry(actor, action, details), { session });
