import { AS_PARENT, DECLARATIONS, KINDS, LIMITS, perKind, seesAll, SITE_ID_FIELDS } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { allowedByRole } from '../reads/visibility.js';

const IDS_PER_QUERY = 20_000;

const indexBy = (kind, field) => RECORDS[kind].schema.indexes().find(([keys]) => Object.keys(keys)[1] === field)?.[0];

/** The records that match `query` and whose `field` has one of the `ids`, read by that field's index. */
export const findBy = async (kind, field, ids, query, projection) => {
  const options = { projection, hint: indexBy(kind, field), batchSize: 5 * LIMITS.pageSize };
  const parts = [];
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    // The empty text lets the indexes that hold only records with this field answer.
    const named = { [field]: { $in: ids.slice(start, start + IDS_PER_QUERY), $gt: '' } };
    parts.push(await RECORDS[kind].collection.find({ ...query, ...named }, options).toArray());
  }
  return parts.flat();
};

/**
 * Per kind, what the member sees because these sites are in scope, which leaves out their own work. It goes from each
 * record to its children, and so costs nothing for other sites. `conditionOf(kind)` narrows it.
 */
export const findAtSites = async (member, { latest }, siteIds, { conditionOf = () => ({}), projection } = {}) => {
  const found = perKind(() => []);
  for (const kind of KINDS.filter((one) => latest[one] && SITE_ID_FIELDS[one])) {
    const { visibility, parents } = DECLARATIONS[kind];
    if (visibility.isByOwner && !seesAll(member, kind)) continue;
    const query = { $and: [allowedByRole(member, kind), { audience: { $ne: member.userId } }, conditionOf(kind)] };
    const links =
      visibility === AS_PARENT
        ? parents.map((link) => [link.field, found[link.kind].map(({ id }) => id)])
        : [[SITE_ID_FIELDS[kind], siteIds]];
    const finding = links.map(([field, ids]) => findBy(kind, field, ids, query, { ...projection, _id: 0, id: 1 }));
    found[kind] = (await Promise.all(finding)).flat();
  }
  return found;
};
