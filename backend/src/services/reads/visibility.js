import { groupsOf, isLimited, isWithinLimit, seesAll, SITE_ID_FIELDS } from '@field-service/rules';

/** The query for stored records, or departures, whose audience has one of the member's groups. */
export const addressedTo = (member) => ({ workspaceId: member.workspaceId, audience: { $in: groupsOf(member) } });

/** The query for what the member's role sees of a kind, whatever their limit. It suits only sites known to be in scope. */
export const allowedByRole = (member, kind) =>
  seesAll(member, kind) ? { workspaceId: member.workspaceId } : addressedTo(member);

const waysToSee = ({ userId, regionIds, scope }, kind) => {
  if (scope.seenIds[kind]) return [{ id: { $in: scope.seenIds[kind] } }];
  if (kind === 'locations') return [{ regionId: { $in: regionIds } }, { id: { $in: [...scope.asGuest] } }];
  return SITE_ID_FIELDS[kind] && [{ audience: userId }, { [SITE_ID_FIELDS[kind]]: { $in: scope.siteIds } }];
};

/** The rules' `isWithinLimit` as a query. It is empty for a member with no limit, and otherwise has only `$and`. */
export const withinLimit = (member, kind) => {
  const ways = isLimited(member) && waysToSee(member, kind);
  // With the workspace in it, each way can use an index of its own.
  return ways ? { $and: [{ $or: ways.map((way) => ({ workspaceId: member.workspaceId, ...way })) }] } : {};
};

/** The query for the records of a kind that a member may see. It may have `$and`, so never spread it beside another. */
export const visibleTo = (member, kind) => ({ ...allowedByRole(member, kind), ...withinLimit(member, kind) });

/** The query for a member's open tasks, which the index of their first sync answers. */
export const openTasksOf = ({ workspaceId, userId }) => ({
  workspaceId,
  audience: userId,
  completedAt: null,
  deleted: false,
});

export const noticesFor = ({ workspaceId, id }) => ({ workspaceId, memberId: id });

/** A query that only lists each field's allowed values, as a function that checks a stored document. */
export const asPredicate = (query) => {
  const conditions = Object.entries(query).map(([field, wanted]) => ({ field, allowed: wanted.$in ?? [wanted] }));
  const holds = (value, allowed) =>
    Array.isArray(value) ? value.some((one) => allowed.includes(one)) : allowed.includes(value);
  return (document) => conditions.every(({ field, allowed }) => holds(document[field], allowed));
};

/** `visibleTo`, as a function that checks a stored record. */
export const visibilityCheckFor = (member, kind) => {
  const isAllowed = asPredicate(allowedByRole(member, kind));
  if (!isLimited(member)) return isAllowed;
  return (record) => isAllowed(record) && isWithinLimit(member, kind, record, member.scope.has);
};
