import { RECORDS } from '../models/records.model.js';

const only = (...fields) => ({ _id: 0, ...Object.fromEntries(fields.map((field) => [field, 1])) });

/** Some fields of these records, by id. Deleted records are included, since their history is still reported. */
export const lookUp = async (kind, workspace, ids, ...fields) => {
  const query = { workspaceId: workspace.id, id: { $in: [...new Set(ids)].filter(Boolean) } };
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

const named = async (workspace, rows) => {
  const [sites, nameOf] = await Promise.all([
    lookUp('locations', workspace, pluck(rows, 'locationId'), 'name', 'regionId'),
    userNames(workspace),
  ]);
  const regions = await lookUp('regions', workspace, pluck(sites.values(), 'regionId'), 'name');
  return rows.map(({ id, at, locationId, userId, outcome, task, note }) => {
    const site = sites.get(locationId);
    const region = regions.get(site?.regionId)?.name ?? '';
    return { id, at, location: site?.name ?? '', region, user: nameOf(userId), outcome, task, note };
  });
};

/** The newest visits of a selection, as `{id, at, location, region, user, outcome, task, note}`. */
export const visitRows = async ({ workspace, visits }, limit) => {
  if (!limit) return [];
  const projection = only('id', 'at', 'locationId', 'userId', 'outcome', 'taskId', 'note');
  const found = await RECORDS.visits.collection.find(visits, { projection, sort: { at: -1 }, limit }).toArray();
  const tasks = await lookUp('tasks', workspace, pluck(found, 'taskId'), 'title');
  return named(
    workspace,
    found.map((visit) => ({ ...visit, task: tasks.get(visit.taskId)?.title ?? '' })),
  );
};

const TASK_AS_ROW = {
  ...only('id', 'locationId'),
  at: { $ifNull: ['$completedAt', '$dueAt', '$createdAt'] },
  userId: '$assigneeId',
  outcome: '$status',
  task: '$title',
  note: '$description',
};

/** The newest tasks of a selection, in the same shape as visits. */
export const taskRows = async ({ workspace, tasks }, limit) => {
  if (!limit) return [];
  const pipeline = [{ $match: tasks }, { $project: TASK_AS_ROW }, { $sort: { at: -1 } }, { $limit: limit }];
  return named(workspace, await RECORDS.tasks.collection.aggregate(pipeline).toArray());
};
