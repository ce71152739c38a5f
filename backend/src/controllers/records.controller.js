import { randomUUID } from 'node:crypto';
import {
  creationEntry,
  instantField,
  invalidField,
  oneOf,
  OPERATIONS,
  Refusal,
  TASK_STATUSES,
  validate,
} from '@field-service/rules';
import { z } from 'zod';
import { RECORDS } from '../models/records.model.js';
import { runOperations } from '../services/operations.service.js';
import { pageOf, pageSchema, readListQuery, singleValue } from '../services/paging.service.js';
import { sightOf } from '../services/sight.service.js';
import { recordView, WITHOUT_INTERNALS } from '../services/views.service.js';

const listSchema = pageSchema.extend({
  before: instantField('Before').optional(),
  status: oneOf('Status', TASK_STATUSES).optional(),
  regionId: singleValue.optional(),
  locationId: singleValue.optional(),
  assigneeId: singleValue.optional(),
});

const timePlaceSchema = z.object({ after: instantField('After') });

const FILTERS = { locations: ['regionId'], tasks: ['locationId', 'assigneeId', 'status'], visits: ['locationId'] };

const TIMES = { tasks: 'completedAt', visits: 'at' };

const liveRecords = (member, kind, ...conditions) => ({
  $and: [sightOf(member, kind), { deleted: { $ne: true }, removedAt: null }, ...conditions],
});

const findVisible = async (member, kind, id) => {
  const record = await RECORDS[kind].collection.findOne(liveRecords(member, kind, { id }));
  if (!record) throw new Refusal('not_found');
  return recordView(member, kind, record);
};

/** The REST form of an operation. `idParameter` names the payload field that the path's id fills. */
export const operate =
  (op, idParameter = 'id') =>
  async (req, res) => {
    const payload = { id: randomUUID(), ...req.body, ...(req.params.id && { [idParameter]: req.params.id }) };
    const [{ refusal, record }] = await runOperations(req.member, [{ op, payload }]);
    // An id that no record could have is as unknown as any other.
    if (req.params.id && refusal?.fields?.[idParameter]) throw new Refusal('not_found');
    if (refusal) throw refusal;
    if (op.endsWith('.delete')) return res.status(204).end();
    res.status(op.endsWith('.create') ? 201 : 200).json(recordView(req.member, OPERATIONS.get(op).kind, record));
  };

export const show = (kind) => async (req, res) => res.json(await findVisible(req.member, kind, req.params.id));

const pageById = async ({ collection }, filter, { limit, after }) => {
  const options = { sort: { id: 1 }, limit: limit + 1, projection: WITHOUT_INTERNALS };
  return pageOf(await collection.find({ ...filter, id: { $gt: after } }, options).toArray(), limit);
};

// Newest first. A page ends with every record of its last instant, so that the next can start before that instant.
const pageByTime = async ({ collection }, filter, { limit, after, before }, field) => {
  const find = (time, options) =>
    collection.find({ ...filter, [field]: time }, { ...options, projection: WITHOUT_INTERNALS }).toArray();
  const end = after ? validate(timePlaceSchema, { after }).after : before;
  const found = await find({ $lt: end }, { sort: { [field]: -1 }, limit });
  if (found.length < limit) return { items: found, next: null };
  const next = found.at(-1)[field];
  return { items: [...found.filter((record) => record[field] !== next), ...(await find(next))], next };
};

export const list = (kind) => async (req, res) => {
  const query = readListQuery(req.query, listSchema);
  const conditions = (FILTERS[kind] ?? []).filter((field) => query[field]).map((field) => ({ [field]: query[field] }));
  if (query.regionId && FILTERS[kind]?.includes('locationId')) {
    const inRegion = { workspaceId: req.member.workspaceId, regionId: query.regionId };
    conditions.push({ locationId: { $in: await RECORDS.locations.collection.distinct('id', inRegion) } });
  }
  const readPage = query.before && TIMES[kind] ? pageByTime : pageById;
  const filter = liveRecords(req.member, kind, ...conditions);
  const { items, next } = await readPage(RECORDS[kind], filter, query, TIMES[kind]);
  res.json({ items: items.map((record) => recordView(req.member, kind, record)), next });
};

/** A task's notes or history, oldest first. */
export const listOfTask = (kind) => async (req, res) => {
  const { limit, after } = readListQuery(req.query);
  const task = await findVisible(req.member, 'tasks', req.params.id);
  const options = { sort: { [kind === 'notes' ? 'createdAt' : 'at']: 1, _id: 1 }, projection: WITHOUT_INTERNALS };
  const all = await RECORDS[kind].collection
    .find({ workspaceId: task.workspaceId, taskId: task.id }, options)
    .toArray();
  if (kind === 'history') all.unshift(creationEntry(task, all));
  const start = all.findIndex(({ id }) => id === after) + 1;
  if (after && !start) throw invalidField('after', 'After must be the next of an earlier page of this list.');
  res.json(pageOf(all.slice(start), limit));
};
