import { KINDS } from '@field-service/rules';
import { defineModel, UNIQUE } from './define.model.js';

// Each holds every field that a report's figures need, so that adding them up reads no record.
const REPORTED = {
  tasks: ['completedAt', 'dueAt', 'createdAt', 'deleted', 'assigneeId', 'locationId', 'startedAt'],
  visits: ['at', 'userId', 'locationId'],
};

const LOOKUPS = {
  members: [['userId']],
  locations: [['regionId'], ['codeKey'], ['address']],
  tasks: [['locationId'], ['assigneeId', 'seq'], REPORTED.tasks],
  notes: [['taskId'], ['readerId', 'seq']],
  history: [['taskId'], ['readerId', 'seq']],
  visits: [['locationId', 'at', 'userId'], ['userId', 'seq'], REPORTED.visits],
};

const keys = (...fields) => Object.fromEntries(['workspaceId', ...fields].map((field) => [field, 1]));

export const reportIndexOf = (kind) => keys(...REPORTED[kind]);

// The reminder scheduler looks across workspaces. Only open tasks that have a reminder are in its index.
const partialFilterExpression = { reminderOffsetMin: { $gt: 0 }, completedAt: null };
const ACROSS_WORKSPACES = { tasks: [[{ reminderOffsetMin: 1, dueAt: 1 }, { partialFilterExpression }]] };

// The shared rules shape and check these records, so the schemas hold only what the server adds.
const workspaceModel = (name, indexes) =>
  defineModel(name, { workspaceId: String, id: String, seq: Number }, [[keys('id'), UNIQUE], ...indexes], {
    strict: false,
  });

/** One model per kind of record. `seq` is the record's place in the change feed. Times are ISO strings. */
export const RECORDS = Object.fromEntries(
  KINDS.map((kind) => [
    kind,
    workspaceModel(kind, [
      [keys('seq')],
      ...(LOOKUPS[kind] ?? []).map((fields) => [keys(...fields)]),
      ...(ACROSS_WORKSPACES[kind] ?? []),
    ]),
  ]),
);

/** Says that a task, with its notes and history, has left the sight of `readerId`. */
export const Departure = workspaceModel('departures', [[keys('readerId', 'seq')]]);

/** The result of each outbox item, so that sending it again changes nothing. */
export const Receipt = workspaceModel('receipts', []);
