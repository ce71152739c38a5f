import { randomUUID } from 'node:crypto';
import {
  creationEntry,
  instantField,
  LIMITS,
  numberBetween,
  OPERATIONS,
  Refusal,
  validate,
} from '@field-service/rules';
import { z } from 'zod';
import { RECORDS } from '../models/records.model.js';
import { runOperations } from '../services/operations.service.js';
import { sightOf } from '../services/sight.service.js';
import { recordView, WITHOUT_INTERNALS } from '../services/views.service.js';

const once = z.string({ error: 'Give each filter once.' }).optional();
const listQuery = z.object({
  limit: z.coerce
    .number()
    .pipe(numberBetween('Limit', 1, LIMITS.pageSize).int())
    .default(LIMITS.pageSize),
  before: instantField('Before').optional(),
  ...Object.fromEntries(['after', 'regionId', 'locationId', 'assigneeId', 'status'].map((name) => [name, once])),
});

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
    if (refusal) throw refusal;
    if (op.endsWith('.delete')) return res.status(204).end();
    res.status(op.endsWith('.create') ? 201 : 200).json(recordView(req.member, OPERATIONS.get(op).kind, record));
  };

export const show = (kind) => async (req, res) => res.json(await findVisible(req.member, kind, req.params.id));

const pageById = async ({ collection }, filter, { limit, after }) => {
  const options = { sort: { id: 1 }, limit: limit + 1, projection: WITHOUT_INTERNALS };
  const found = await collection.find({ ...filter, id: { $gt: after } }, options).toArray();
  return { items: found.slice(0, limit), next: found.length > limit ? found[limit - 1].id : null };
};

// Newest first. A page ends with every record of its last instant, so that the next can start before that instant.
const pageByTime = async ({ collection }, filter, { limit, after, before }, field) => {
  const find = (time, options) =>
    collection.find({ ...filter, [field]: time }, { ...options, projection: WITHOUT_INTERNALS }).toArray();
  const found = await find({ $lt: after || before }, { sort: { [field]: -1 }, limit });
  if (found.length < limit) return { items: found, next: null };
  const next = found.at(-1)[field];
  return { items: [...found.filter((record) => record[field] !== next), ...(await find(next))], next };
};

export const list = (kind) => async (req, res) => {
  const query = validate(listQuery, { after: '', ...req.query });
  const conditions = (FILTERS[kind] ?? []).filter((field) => query[field]).map((field) => ({ [field]: query[field] }));
  if (query.regionId && FILTERS[kind]?.includes('locationId')) {
    const inRegion = { workspaceId: req.member.workspaceId, regionId: query.regionId };
    conditions.push({ locationId: { $in: await RECORDS.locations.collection.distinct('id', inRegion) } });
  }
  const readPage = query.before && TIMES[kind] ? pageByTime : pageById;
  const { items, next } = await readPage(
    RECORDS[kind],
    liveRecords(req.member, kind, ...conditions),
    query,
    TIMES[kind],
  );
  res.json({ items: items.map((record) => recordView(req.member, kind, record)), next });
};

/** A task's notes or history, oldest first. */
export const listOfTask = (kind) => async (req, res) => {
  const { limit, after } = validate(listQuery, req.query);
  const task = await findVisible(req.member, 'tasks', req.params.id);
  const options = { sort: { [kind === 'notes' ? 'createdAt' : 'at']: 1, _id: 1 }, projection: WITHOUT_INTERNALS };
  const all = await RECORDS[kind].collection
    .find({ workspaceId: task.workspaceId, taskId: task.id }, options)
    .toArray();
  if (kind === 'history') all.unshift(creationEntry(task, all));
  const start = all.findIndex(({ id }) => id === after) + 1;
  const items = all.slice(start, start + limit);
  res.json({ items, next: start + limit < all.length ? items.at(-1).id : null });
};
