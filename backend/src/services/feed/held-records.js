import {
  DECLARATIONS,
  horizonOf,
  isLimited,
  isLookedPast,
  KINDS,
  LIMITS,
  perKind,
  seesAll,
  SITE_ID_FIELDS,
} from '@field-service/rules';
import { ageFieldOf, firstSyncIndexOf, latestIndexOf, RECORDS } from '../../models/records.model.js';
import { allowedByRole, visibleTo } from '../reads/visibility.js';
import { AS_JSON } from './page.js';

// The queries for what a member's device holds. Each names its index, by which it passes over all that has aged.

const TOO_LARGE = ['BSONObjectTooLarge', 'ExceededMemoryLimit'];

const viewOf = (member, kind) => ({ byAudience: !seesAll(member, kind) });

/** For each kind, those of which a device holds the latest record for each of its own: for sites, visits. */
export const LATEST_KEPT = perKind((owner) =>
  KINDS.filter((kind) => {
    const { fields, ageing } = DECLARATIONS[kind];
    return fields[ageing.keepLatestPer]?.refersTo === owner;
  }),
);

// A limited member gets what is at a site together with that site, which leaves only their own work to come by kind.
const partOf = (member, kind) => {
  const isOwnOnly = isLimited(member) && SITE_ID_FIELDS[kind];
  return {
    part: isOwnOnly ? { workspaceId: member.workspaceId, audience: member.userId } : visibleTo(member, kind),
    hint: firstSyncIndexOf(kind, isOwnOnly ? { byAudience: true } : viewOf(member, kind)),
  };
};

export const notAged = (kind, now) => {
  const field = ageFieldOf(kind);
  return field ? { [field]: { $not: { $lt: horizonOf(kind, now) } } } : {};
};

/** Records that do not age yet come first, and then the others from the oldest. These conditions follow `place`. */
const stretchesAfter = (kind, { after, age }, now) => {
  const field = ageFieldOf(kind);
  if (!field) return [{ seq: { $gt: after } }];
  return [
    { [field]: age ?? null, seq: { $gt: after } },
    { [field]: age ? { $gt: age } : { $gte: horizonOf(kind, now) } },
  ];
};

// The driver spends far longer on each document than on its bytes, so the database sends a page's records as one.
const readAsOne = async (member, kind, stretch, { limit, withId }) => {
  const field = ageFieldOf(kind);
  const { part, hint } = partOf(member, kind);
  const together = {
    _id: null,
    records: { $push: AS_JSON.found },
    after: { $last: '$seq' },
    ...(field && { age: { $last: `$${field}` } }),
    ...(withId && { ids: { $push: '$id' } }),
  };
  const stages = [
    { $match: { ...part, ...stretch } },
    { $sort: field ? { [field]: 1, seq: 1 } : { seq: 1 } },
    { $limit: limit },
    { $group: together },
  ];
  const [found] = await RECORDS[kind].collection.aggregate(stages, { hint, enableUtf8Validation: false }).toArray();
  return { records: [], ids: [], ...found };
};

/**
 * Up to `limit` held `records` after a `place`, and `withId` their `ids`. If more may follow, `next` is the place to go
 * on from. Records so long that they would not fit in one document come in smaller numbers.
 */
export const findHeld = async (member, kind, place, { now, limit, withId }) => {
  const held = { records: [], ids: [] };
  try {
    for (const stretch of stretchesAfter(kind, place, now)) {
      const room = limit - held.records.length;
      const { records, ids, after, age } = await readAsOne(member, kind, stretch, { limit: room, withId });
      held.records.push(...records);
      held.ids.push(...ids);
      if (records.length === room) return { ...held, next: { kind, after, age } };
    }
    return held;
  } catch (error) {
    if (!TOO_LARGE.includes(error.codeName) || limit === 1) throw error;
    return findHeld(member, kind, place, { now, limit: Math.ceil(limit / 4), withId });
  }
};

export const countHeld = (member, kind, now) => {
  if (kind === 'locations' && isLimited(member)) return member.scope.siteIds.length;
  const { part, hint } = partOf(member, kind);
  return RECORDS[kind].collection.countDocuments({ ...part, ...notAged(kind, now) }, { hint });
};

/** Each owner's latest of the records that match `query`, if that also meets one of the conditions `wanted`. */
const findLatest = async (kind, query, wanted, hint) => {
  const { from, keepLatestPer: owner } = DECLARATIONS[kind].ageing;
  const { collection } = RECORDS[kind];
  const stages = [{ $match: query }, { $group: { _id: `$${owner}`, latest: { $max: `$${from}` } } }];
  const groups = await collection.aggregate(stages, { hint, allowDiskUse: false }).toArray();
  const times = new Map(groups.map(({ _id, latest }) => [_id, latest]));
  const candidates = { ...query, [owner]: { $in: [...times.keys()] }, [from]: { $in: [...times.values()] } };
  const found = await collection.find({ ...candidates, $or: wanted }, { hint, batchSize: LIMITS.pageSize }).toArray();
  const latest = found.filter((record) => times.get(record[owner]) === record[from]);
  return [...new Map(latest.map((record) => [record[owner], record])).values()];
};

/** The old records of the kind that a device keeps for these owners. Recent ones come with the rest of their kind. */
const findOldLatest = async (member, kind, ownerIds, now) => {
  const { ageing } = DECLARATIONS[kind];
  const { from, keepLatestPer: owner, lookPast } = ageing;
  const [visible, view] = [allowedByRole(member, kind), viewOf(member, kind)];
  const horizon = horizonOf(kind, now);
  const isOld = { [from]: { $lt: horizon } };
  if (!(await RECORDS[kind].collection.findOne({ ...visible, ...isOld }, { hint: firstSyncIndexOf(kind, view) })))
    return [];

  const hint = latestIndexOf(kind, view);
  const ownedBy = (ids) => ({ ...visible, [owner]: { $in: ids } });
  const latest = await findLatest(kind, ownedBy(ownerIds), lookPast ? [isOld, lookPast] : [isOld], hint);
  const furtherIds = latest.filter((record) => isLookedPast(record, ageing)).map((record) => record[owner]);
  const further = furtherIds.length
    ? await findLatest(kind, { ...ownedBy(furtherIds), $nor: [lookPast] }, [isOld], hint)
    : [];
  return [...latest.filter((record) => record[from] < horizon), ...further];
};

/** Adds the old records that a device keeps for these owners, which the member sees. */
export const addOldLatest = async (page, { latest }, ownerKind, ownerIds, now) => {
  for (const kind of LATEST_KEPT[ownerKind].filter((one) => latest[one] && ownerIds.length)) {
    for (const record of await findOldLatest(page.actor, kind, ownerIds, now)) page.add(kind, record);
  }
};
