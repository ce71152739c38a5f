import { ALL_MEMBERS, AS_PARENT, DECLARATIONS, perKind } from '@field-service/rules';
import { defineModel, inWorkspace, UNIQUE } from './define.model.js';
import { PARTIAL_REPORT_INDEXES, REPORT_INDEXES } from './report-indexes.model.js';

// Jobs look across workspaces. Their indexes hold only open tasks that have a reminder, and members with a last day.
const HAS_REMINDER = { reminderOffsetMin: { $gt: 0 }, completedAt: null };
const ACROSS_WORKSPACES = {
  tasks: [[{ reminderOffsetMin: 1, dueAt: 1 }, { partialFilterExpression: HAS_REMINDER }]],
  members: [
    [{ accessUntil: 1 }, { partialFilterExpression: { accessUntil: { $gt: '' } } }],
    // Every request finds its member from the session's user.
    [{ userId: 1 }],
  ],
};

// A record has one parent, so the indexes of the less usual ones hold only the records that have them.
const parentIndexOf = ({ field }, place) =>
  place ? [inWorkspace(field), { partialFilterExpression: { [field]: { $gt: '' } } }] : [inWorkspace(field)];

/** The stored field from which records of the kind age, if they do. */
export const ageFieldOf = (kind) => {
  const { ageing } = DECLARATIONS[kind];
  return ageing === AS_PARENT ? 'closedAt' : ageing.from;
};

const forReader = ({ byAudience }, ...fields) => inWorkspace(...(byAudience ? ['audience', ...fields] : fields));

// Each of these three has a form for members who see all of the kind, and one `byAudience` for the others.
export const changesIndexOf = (view) => forReader(view, 'seq');

export const firstSyncIndexOf = (kind, view) =>
  ageFieldOf(kind) ? forReader(view, ageFieldOf(kind), 'seq') : changesIndexOf(view);

export const latestIndexOf = (kind, view) => {
  const { keepLatestPer, from } = DECLARATIONS[kind].ageing;
  return keepLatestPer && forReader(view, keepLatestPer, from);
};

/** Few records are open beside the many that are finished, so a list by status has an index of its own. */
export const statusIndexOf = (kind) =>
  DECLARATIONS[kind].fields.status?.filter && inWorkspace('status', 'id', 'audience');

const indexesOf = ({ name, visibility, lookups, parents, indexes }) => {
  const lacksIndex = (field) => !indexes.some(([first]) => first === field);
  const views = visibility === ALL_MEMBERS ? [{}] : [{}, { byAudience: true }];
  const all = [
    ...views.flatMap((view) => [[changesIndexOf(view)], [firstSyncIndexOf(name, view)], [latestIndexOf(name, view)]]),
    ...parents.map(parentIndexOf).filter((_, place) => lacksIndex(parents[place].field)),
    ...lookups.filter(lacksIndex).map((field) => [inWorkspace(field)]),
    ...indexes.map((fields) => [inWorkspace(...fields)]),
    [statusIndexOf(name)],
    [REPORT_INDEXES[name]],
    ...(PARTIAL_REPORT_INDEXES[name] ?? []),
    ...(ACROSS_WORKSPACES[name] ?? []),
  ];
  // Of two with the same keys, the later stands.
  const byKeys = new Map(all.filter(([keys]) => keys).map((index) => [Object.keys(index[0]).join(), index]));
  return [...byKeys.values()];
};

// The shared rules shape and check these records, so the schemas hold only what the server adds.
const workspaceModel = (name, indexes) =>
  defineModel(name, { workspaceId: String, id: String, seq: Number }, [[inWorkspace('id'), UNIQUE], ...indexes], {
    strict: false,
  });

/** One model per kind of record. `seq` is the record's place in the change feed. Times are ISO strings. */
export const RECORDS = perKind((kind) => workspaceModel(kind, indexesOf(DECLARATIONS[kind])));

/** Says that the records in `ids`, by kind, have left the view of the group in `audience`. */
export const Departure = workspaceModel('departures', [[changesIndexOf({})], [changesIndexOf({ byAudience: true })]]);

export const RECEIPT_DAYS = 90;

/** The result of each outbox item, so that sending it again changes nothing. */
export const Receipt = workspaceModel('receipts', [[{ expiresAt: 1 }, { expireAfterSeconds: 0 }]]);
