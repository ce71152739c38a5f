import { completionWarning, visitWarning } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { REPORT_INDEXES } from '../../models/report-indexes.model.js';
import { lookUp } from '../reads/look-ups.js';
import { namesFor } from '../reads/names.js';
import { only } from '../reads/projection.js';
import { visibleTo } from '../reads/visibility.js';
import { withSiteNames } from '../scope/site-names.js';
import { CREDITED, UNASSIGNED } from './credit.js';
import { DEFECT_ACTORS } from './selection.js';

// Other requests get their turn between batches.
const batchSize = 1000;

const pluck = (records, field) => Array.from(records, (record) => record[field]);

const newest = ($match, dateField, $limit, $project) => [
  { $match },
  { $sort: { [dateField]: -1 } },
  { $limit },
  { $project },
];

// Without the hint, MongoDB spends longer trying every index than reading the rows.
const read = (kind, stages) =>
  RECORDS[kind].collection.aggregate(stages, { hint: REPORT_INDEXES[kind], batchSize }).toArray();

const VISIT_ROW = only('id', 'at', 'locationId', 'userId', 'outcome', 'taskId', 'note', 'verified', 'distanceM');

const TASK_ROW = {
  ...only('id', 'locationId', 'dueAt', 'startedAt', 'completedAt', 'completedDistanceM'),
  userId: CREDITED,
  outcome: '$status',
  task: '$title',
  note: '$description',
};

const newestVisits = (query, limit) => read('visits', newest(query, 'at', limit, VISIT_ROW));

// Each query is cut to its own newest by the index, which is quicker than sorting all of them together.
const newestTasks = (queries, limit) => {
  const [first, ...others] = Object.keys(queries).map((dateField, place, dateFields) => {
    // The index is in this date's order only where the dates ahead of it have one value.
    const undated = Object.fromEntries(dateFields.slice(0, place).map((field) => [field, null]));
    const fields = { ...TASK_ROW, at: `$${dateField}` };
    return newest({ ...queries[dateField], ...undated }, dateField, limit, fields);
  });
  const unions = others.map((pipeline) => ({ $unionWith: { coll: RECORDS.tasks.collection.name, pipeline } }));
  return read('tasks', [...first, ...unions, { $sort: { at: -1 } }, { $limit: limit }]);
};

const newestDefects = (queries, limit, member) => {
  const [[dateField, query]] = Object.entries(queries);
  const dated = { at: `$${dateField}`, userId: `$${DEFECT_ACTORS[dateField]}` };
  const fields = { ...only('id', 'locationId', 'text', 'severity', 'status'), ...dated };
  return read('defects', newest({ $and: [query, visibleTo(member, 'defects')] }, dateField, limit, fields));
};

const NEWEST = { visits: newestVisits, tasks: newestTasks, defects: newestDefects };
const WARNINGS = { visits: visitWarning, tasks: completionWarning, defects: () => null };

/**
 * The newest records of a kind that one of a selection's queries finds. Each has `{id, at, locationId, location, code,
 * region, user, warning}`, and a visit or task also `{outcome, task, note}`.
 */
export const newestRows = async ({ member, workspace }, kind, query, limit) => {
  if (!limit) return [];
  const rows = await withSiteNames(member, kind, await NEWEST[kind](query, limit, member));
  const [sites, visitedFor, { regions, nameOf }] = await Promise.all([
    lookUp('locations', member, pluck(rows, 'locationId'), 'name', 'code', 'regionId'),
    lookUp('tasks', member, pluck(rows, 'taskId'), 'title'),
    namesFor(member),
  ]);
  return rows.map((row) => {
    const site = sites.get(row.locationId);
    return Object.assign(row, {
      location: site?.name ?? row.locationName ?? '',
      code: site?.code ?? '',
      region: regions.get(site?.regionId)?.name ?? '',
      user: row.userId ? nameOf(row.userId) : UNASSIGNED,
      task: row.task ?? visitedFor.get(row.taskId)?.title ?? '',
      warning: WARNINGS[kind](row, workspace.distanceUnit),
    });
  });
};
