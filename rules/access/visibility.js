import { AS_PARENT } from '../engine/kind.js';
import { DECLARATIONS, SITE_ID_FIELDS } from '../engine/kinds.js';
import { groupsOf } from './audiences.js';
import { isLimited } from './permissions.js';
import { seesSite } from './scope.js';

/** Whether the member's role sees every record of the kind. A limit narrows that: see `isWithinLimit`. */
export const seesAll = (member, kind) => {
  const { visibility, parents } = DECLARATIONS[kind];
  return visibility === AS_PARENT ? parents.every((link) => seesAll(member, link.kind)) : visibility.seesAll(member);
};

/** The groups that see the record, besides the members who see all of its kind. */
export const audienceOf = (kind, record, parentAudience = []) => {
  const { visibility } = DECLARATIONS[kind];
  return visibility === AS_PARENT ? parentAudience : visibility.audienceOf(record, parentAudience);
};

/** The record with the `audience` and `siteId` that the server stores beside it. Its ancestors are in `records`. */
export const withInheritance = (records, kind, record) => {
  const link = DECLARATIONS[kind].parentOf(record);
  const found = link && records.get(link.kind, link.id);
  const parent = found && withInheritance(records, link.kind, found);
  const siteId = parent?.[SITE_ID_FIELDS[link.kind]];
  return { ...record, audience: audienceOf(kind, record, parent?.audience), siteId };
};

/** Whether a limit leaves the member this record, which has its inheritance. Their own work is theirs at any site. */
export const isWithinLimit = (member, kind, record, isInScope) => {
  const { isSeen } = DECLARATIONS[kind].underLimit;
  if (isSeen) return isSeen(record, member, isInScope);
  const field = SITE_ID_FIELDS[kind];
  return !field || Boolean(record.audience?.includes(member.userId) || (record[field] && isInScope(record[field])));
};

/** Whether the member may see the record. `records` holds its ancestors, its site and that site's open tasks. */
export const maySee = (member, kind, record, records) => {
  if (seesAll(member, kind) && !isLimited(member)) return true;
  const inherited = withInheritance(records, kind, record);
  if (!seesAll(member, kind) && !inherited.audience.some((group) => groupsOf(member).includes(group))) return false;
  return !isLimited(member) || isWithinLimit(member, kind, inherited, (id) => seesSite(member, id, records));
};
