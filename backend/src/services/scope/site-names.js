import { DECLARATIONS, isLimited, KINDS, LIMITS } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';

export const KINDS_WITH_SITE_NAME = KINDS.filter((kind) => DECLARATIONS[kind].fields.locationName);

/** A limited member's own work keeps the name of a site that has left their scope. These `records` must be visible. */
export const withSiteNames = async (member, kind, records) => {
  if (!isLimited(member) || !KINDS_WITH_SITE_NAME.includes(kind)) return records;
  const ids = new Set(records.map(({ locationId }) => locationId).filter((id) => !member.scope.has(id)));
  if (!ids.size) return records;
  const query = { workspaceId: member.workspaceId, id: { $in: [...ids] } };
  const options = { projection: { _id: 0, id: 1, name: 1 }, batchSize: LIMITS.pageSize };
  const sites = await RECORDS.locations.collection.find(query, options).toArray();
  const names = new Map(sites.map(({ id, name }) => [id, name]));
  return records.map((one) => (ids.has(one.locationId) ? { ...one, locationName: names.get(one.locationId) } : one));
};
