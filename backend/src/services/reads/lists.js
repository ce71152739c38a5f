import { DECLARATIONS, instantField, invalidField, memoised, Refusal, validate } from '@field-service/rules';
import { z } from 'zod';
import { RECORDS, statusIndexOf } from '../../models/records.model.js';
import { withSiteNames } from '../scope/site-names.js';
import { siteConditionOf } from './look-ups.js';
import { pageOf, pageSchema, singleValue } from './paging.js';
import { visibleTo } from './visibility.js';

const projection = { _id: 0, json: 0, fieldEdits: 0 };
const afterInstantSchema = z.object({ after: instantField('After') });

const filtersOf = (kind) => Object.entries(DECLARATIONS[kind].fields).filter(([, { filter }]) => filter);
const isFilteredBySite = (kind) => Boolean(DECLARATIONS[kind].fields.locationId?.filter);

/** The query parameters of a kind's list. A list that filters by site also does by the site's region. */
export const listSchemaOf = memoised((kind) => {
  const filters = filtersOf(kind).map(([field, { filter }]) => [field, filter === true ? singleValue : filter]);
  if (isFilteredBySite(kind)) filters.push(['regionId', singleValue]);
  if (DECLARATIONS[kind].ageing.from) filters.push(['before', instantField('Before')]);
  return pageSchema.extend(Object.fromEntries(filters.map(([field, schema]) => [field, schema.optional()])));
});

const liveRecords = (member, kind, ...conditions) => ({
  $and: [
    visibleTo(member, kind),
    { deleted: { $ne: true }, parentGone: { $ne: true }, removedAt: null },
    ...conditions,
  ],
});

export const findVisible = async (member, kind, id) => {
  const record = await RECORDS[kind].collection.findOne(liveRecords(member, kind, { id }), { projection });
  if (!record) throw new Refusal('not_found');
  return (await withSiteNames(member, kind, [record]))[0];
};

const pageById = async ({ collection }, filter, { limit, after }, hint) => {
  const options = { sort: { id: 1 }, limit: limit + 1, projection, hint };
  return pageOf(await collection.find({ ...filter, id: { $gt: after } }, options).toArray(), limit);
};

// Newest first. A page ends with every record of its last instant, so that the next can start before that instant.
const pageByTime = async ({ collection }, filter, { limit, after, before }, field) => {
  const find = (time, options) => collection.find({ ...filter, [field]: time }, { ...options, projection }).toArray();
  const end = after ? validate(afterInstantSchema, { after }).after : before;
  const found = await find({ $lt: end }, { sort: { [field]: -1 }, limit });
  if (found.length < limit) return { items: found, next: null };
  const next = found.at(-1)[field];
  return { items: [...found.filter((record) => record[field] !== next), ...(await find(next))], next };
};

/** A page of the kind's records that the member may see, for a query of `listSchemaOf`. */
export const readList = async (member, kind, query) => {
  const conditions = filtersOf(kind)
    .filter(([field]) => query[field] !== undefined)
    .map(([field]) => ({ [field]: query[field] }));
  if (query.regionId && isFilteredBySite(kind)) conditions.push(await siteConditionOf(member, query));
  const filter = liveRecords(member, kind, ...conditions);
  const isByStatusAlone = conditions.length === 1 && query.status;
  const { items, next } = await (query.before
    ? pageByTime(RECORDS[kind], filter, query, DECLARATIONS[kind].ageing.from)
    : pageById(RECORDS[kind], filter, query, isByStatusAlone ? statusIndexOf(kind) : undefined));
  return { items: await withSiteNames(member, kind, items), next };
};

/** A page of the records that have this parent, oldest first. `link` is one of the kind's `parents`. */
export const readChildren = async (member, kind, link, parentId, { limit, after }) => {
  const { oldestFirstBy, complete = (found) => found } = DECLARATIONS[kind].reads.underParent;
  const parent = await findVisible(member, link.kind, parentId);
  const filter = liveRecords(member, kind, { [link.field]: parentId });
  const options = { sort: { [oldestFirstBy]: 1, _id: 1 }, projection };
  const all = complete(await RECORDS[kind].collection.find(filter, options).toArray(), link.kind, parent);
  const start = all.findIndex(({ id }) => id === after) + 1;
  if (after && !start) throw invalidField('after', 'After must be the next of an earlier page of this list.');
  return pageOf(all.slice(start), limit);
};
