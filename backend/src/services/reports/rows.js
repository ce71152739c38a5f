import { RECORDS } from '../../models/records.model.js';
import { REPORT_INDEXES } from '../../models/report-indexes.model.js';
import { visibleTo } from '../reads/visibility.js';

const only = (...fields) => ({ _id: 0, ...Object.fromEntries(fields.map((field) => [field, 1])) });

/** Some fields of those of these records that the member may see, by id. Deleted records are included, since their history is still reported. */
export const lookUp = async (kind, member, ids, ...fields) => {
  const query = { ...visibleTo(member, kind), id: { $in: [...new Set(ids)].filter(Boolean) } };
  const records = await RECORDS[kind].collection.find(query, { projection: only('id', ...fields) }).toArray();
  return new Map(records.map((record) => [record.id, record]));
};

/** Resolves to a function that names a user, also one who has been removed. */
export const userNames = async (workspace) => {
  const members = await RECORDS.members.collection
    .find({ workspaceId: workspace.id }, { projection: only('userId', 'name') })
    .toArray();
  const names = new Map(members.map(({ userId, name }) => [userId, name]));
  return (userId) => (userId ? (names.get(userId) ?? 'Former member') : 'Unassigned');
};

const pluck = (records, field) => Array.from(records, (record) => record[field]);

const newest = ($match, dateField, $limit, $project) => [
  { $match },
  { $sort: { [dateField]: -1 } },
  { $limit },
  { $project },
];

// Without the hint, MongoDB spends longer trying every index than reading the rows.
const read = (kind, stages, limit) =>
  RECORDS[kind].collection.aggregate(stages, { hint: REPORT_INDEXES[kind], batchSize: limit + 1 }).toArray();

const newestVisits = (query, limit, extras) => {
  const fields = only('at', 'locationId', 'userId', 'outcome', 'taskId', 'note', ...extras);
  return read('visits', newest(query, 'at', limit, fields), limit);
};

const TASK_AS_VISIT = { userId: '$assigneeId', outcome: '$status', task: '$title', note: '$description' };

// Each query is cut to its own newest by the index, which is quicker than sorting all of them together.
const newestTasks = (queries, limit) => {
  const [first, ...others] = Object.keys(queries).map((dateField, place, dateFields) => {
    // The index is in this date's order only where the dates ahead of it have one value.
    const undated = Object.fromEntries(dateFields.slice(0, place).map((field) => [field, null]));
    const fields = { ...only('locationId'), at: `$${dateField}`, ...TASK_AS_VISIT };
    return newest({ ...queries[dateField], ...undated }, dateField, limit, fields);
  });
  const unions = others.map((pipeline) => ({ $unionWith: { coll: RECORDS.tasks.collection.name, pipeline } }));
  return read('tasks', [...first, ...unions, { $sort: { at: -1 } }, { $limit: limit }], limit);
};

/**
 * So many of a selection's newest `visits` and `tasks`, each as `{at, location, region, user, outcome, task, note}`.
 * A visit also has the stored fields named in `visitExtras`.
 */
export const rowsOf = async ({ member, workspace, ...queries }, limits, visitExtras = []) => {
  const [visits, tasks, nameOf] = await Promise.all([
    limits.visits ? newestVisits(queries.visits, limits.visits, visitExtras) : [],
    limits.tasks ? newestTasks(queries.tasks, limits.tasks) : [],
    userNames(workspace),
  ]);
  const [sites, visitedFor] = await Promise.all([
    lookUp('locations', member, pluck([...visits, ...tasks], 'locationId'), 'name', 'regionId'),
    lookUp('tasks', member, pluck(visits, 'taskId'), 'title'),
  ]);
  const regions = await lookUp('regions', member, pluck(sites.values(), 'regionId'), 'name');
  const named = ({ locationId, userId, taskId, task = visitedFor.get(taskId)?.title ?? '', ...row }) => {
    const site = sites.get(locationId);
    const region = regions.get(site?.regionId)?.name ?? '';
    return Object.assign(row, { location: site?.name ?? '', region, user: nameOf(userId), task });
  };
  return { visits: visits.map(named), tasks: tasks.map(named) };
};
