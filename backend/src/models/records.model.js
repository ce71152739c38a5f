import { ALL_MEMBERS, DECLARATIONS, perKind } from '@field-service/rules';
import { defineModel, inWorkspace, UNIQUE } from './define.model.js';
import { REPORT_INDEXES } from './report-indexes.model.js';

// The reminder scheduler looks across workspaces. Only open tasks that have a reminder are in its index.
const HAS_REMINDER = { reminderOffsetMin: { $gt: 0 }, completedAt: null };
const ACROSS_WORKSPACES = { tasks: [[{ reminderOffsetMin: 1, dueAt: 1 }, { partialFilterExpression: HAS_REMINDER }]] };

// A record has one parent, so the indexes of the less usual ones hold only the records that have them.
const parentIndexOf = ({ field }, place) =>
  place ? [inWorkspace(field), { partialFilterExpression: { [field]: { $gt: '' } } }] : [inWorkspace(field)];

const indexesOf = ({ name, visibility, lookups, parents, indexes }) => {
  const lacksIndex = (field) => !indexes.some(([first]) => first === field);
  return [
    [inWorkspace('seq')],
    ...(visibility === ALL_MEMBERS ? [] : [[inWorkspace('audience', 'seq')]]),
    ...lookups.filter(lacksIndex).map((field) => [inWorkspace(field)]),
    ...parents.map(parentIndexOf).filter((_, place) => lacksIndex(parents[place].field)),
    ...indexes.map((fields) => [inWorkspace(...fields)]),
    ...(REPORT_INDEXES[name] ? [[REPORT_INDEXES[name]]] : []),
    ...(ACROSS_WORKSPACES[name] ?? []),
  ];
};

// The shared rules shape and check these records, so the schemas hold only what the server adds.
const workspaceModel = (name, indexes) =>
  defineModel(name, { workspaceId: String, id: String, seq: Number }, [[inWorkspace('id'), UNIQUE], ...indexes], {
    strict: false,
  });

/** One model per kind of record. `seq` is the record's place in the change feed. Times are ISO strings. */
export const RECORDS = perKind((kind) => workspaceModel(kind, indexesOf(DECLARATIONS[kind])));

/** Says that the records in `ids`, by kind, have left the view of the group in `audience`. */
export const Departure = workspaceModel('departures', [[inWorkspace('seq')], [inWorkspace('audience', 'seq')]]);

/** The result of each outbox item, so that sending it again changes nothing. */
export const Receipt = workspaceModel('receipts', []);
