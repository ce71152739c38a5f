import { RECORDS } from '../../models/records.model.js';
import { only } from './projection.js';
import { visibleTo } from './visibility.js';

// Other requests get their turn between batches.
const batchSize = 1000;

/** These fields of the records that the member sees and that meet the condition. */
export const readFields = (member, kind, condition, fields, sort) => {
  const options = { projection: only(...fields), sort, allowDiskUse: true, batchSize };
  return RECORDS[kind].collection.find({ $and: [visibleTo(member, kind), condition] }, options).toArray();
};

/** Some fields of those of these records that the member may see, by id. Deleted ones count, since history names them. */
export const lookUp = async (kind, member, ids, ...fields) => {
  const wanted = [...new Set(ids)].filter(Boolean);
  if (!wanted.length) return new Map();
  const records = await readFields(member, kind, { id: { $in: wanted } }, ['id', ...fields]);
  return new Map(records.map((record) => [record.id, record]));
};

/** The condition for records at the site and in the region that a filter names. It is empty if that names neither. */
export const siteConditionOf = async (member, { regionId, locationId }) => {
  if (!regionId) return locationId ? { locationId } : {};
  const sites = { ...visibleTo(member, 'locations'), regionId, ...(locationId && { id: locationId }) };
  return { locationId: { $in: await RECORDS.locations.collection.distinct('id', sites) } };
};
