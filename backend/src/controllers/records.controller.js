import { randomUUID } from 'node:crypto';
import { creationEntry, LIMITS, numberBetween, OPERATIONS, Refusal, validate } from '@field-service/rules';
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
  ...Object.fromEntries(['after', 'regionId', 'locationId', 'assigneeId', 'status'].map((name) => [name, once])),
});

const FILTERS = { locations: ['regionId'], tasks: ['locationId', 'assigneeId', 'status'], visits: ['locationId'] };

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

export const list = (kind) => async (req, res) => {
  const { limit, after = '', ...query } = validate(listQuery, req.query);
  const conditions = (FILTERS[kind] ?? []).filter((field) => query[field]).map((field) => ({ [field]: query[field] }));
  if (query.regionId && FILTERS[kind]?.includes('locationId')) {
    const inRegion = { workspaceId: req.member.workspaceId, regionId: query.regionId };
    conditions.push({ locationId: { $in: await RECORDS.locations.collection.distinct('id', inRegion) } });
  }
  const filter = liveRecords(req.member, kind, { id: { $gt: after } }, ...conditions);
  const found = await RECORDS[kind].collection.find(filter, { sort: { id: 1 }, limit: limit + 1 }).toArray();
  const items = found.slice(0, limit).map((record) => recordView(req.member, kind, record));
  res.json({ items, next: found.length > limit ? items.at(-1).id : null });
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
