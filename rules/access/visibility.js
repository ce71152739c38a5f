import { AS_PARENT } from '../engine/kind.js';
import { DECLARATIONS } from '../engine/kinds.js';
import { groupsOf } from './audiences.js';

/** Whether the member sees every record of the kind. */
export const seesAll = (member, kind) => {
  const { visibility, parents } = DECLARATIONS[kind];
  return visibility === AS_PARENT ? parents.every((link) => seesAll(member, link.kind)) : visibility.seesAll(member);
};

/** The groups that see the record, besides the members who see all of its kind. */
export const audienceOf = (kind, record, parentAudience = []) => {
  const { visibility } = DECLARATIONS[kind];
  return visibility === AS_PARENT ? parentAudience : visibility.audienceOf(record, parentAudience);
};

const audienceAmong = (records, kind, record) => {
  const link = DECLARATIONS[kind].parentOf(record);
  const parent = link && records.get(link.kind, link.id);
  return audienceOf(kind, record, parent && audienceAmong(records, link.kind, parent));
};

/** Whether the member may see the record, whose ancestors are in `records`. */
export const maySee = (member, kind, record, records) =>
  seesAll(member, kind) || audienceAmong(records, kind, record).some((group) => groupsOf(member).includes(group));
