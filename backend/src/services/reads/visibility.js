import { groupsOf, seesAll } from '@field-service/rules';

/** The query for stored records, or departures, whose audience has one of the member's groups. */
export const addressedTo = (member) => ({ workspaceId: member.workspaceId, audience: { $in: groupsOf(member) } });

/** The query for the records of a kind that a member may see. */
export const visibleTo = (member, kind) =>
  seesAll(member, kind) ? { workspaceId: member.workspaceId } : addressedTo(member);

export const noticesFor = ({ workspaceId, id }) => ({ workspaceId, memberId: id });

/** One of the queries above, as a function that checks a stored document. */
export const asPredicate = (query) => {
  const conditions = Object.entries(query).map(([field, wanted]) => ({ field, allowed: wanted.$in ?? [wanted] }));
  const holds = (value, allowed) =>
    Array.isArray(value) ? value.some((one) => allowed.includes(one)) : allowed.includes(value);
  return (document) => conditions.every(({ field, allowed }) => holds(document[field], allowed));
};
