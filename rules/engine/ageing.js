import { DAY_MS, toInstant } from '../time.js';
import { AS_PARENT, NEVER } from './kind.js';
import { DECLARATIONS, KINDS } from './kinds.js';

/** Devices drop a record of the kind that began to age before this instant. It stays on the server. */
export const horizonOf = (kind, now) => toInstant(Date.parse(now) - DECLARATIONS[kind].keptDays * DAY_MS);

/** The instant from which the record ages, or null while it does not. `records` holds its ancestors. */
const agesFrom = (records, kind, record) => {
  const declaration = DECLARATIONS[kind];
  if (declaration.ageing === NEVER) return null;
  if (declaration.ageing !== AS_PARENT) return record[declaration.ageing.from] ?? null;
  const link = declaration.parentOf(record);
  const parent = link && records.get(link.kind, link.id);
  return parent ? agesFrom(records, link.kind, parent) : null;
};

/** Returns a function that tells whether a record of the kind is too old for a device. */
export const ageCheckFor = (records, kind, now) => {
  const horizon = horizonOf(kind, now);
  return (record) => {
    const start = agesFrom(records, kind, record);
    return start !== null && start < horizon;
  };
};

const latestOfEach = (list, { from, keepLatestPer }) => {
  const latest = new Map();
  for (const record of keepLatestPer ? list : []) {
    const other = latest.get(record[keepLatestPer]);
    if (!other || other[from] <= record[from]) latest.set(record[keepLatestPer], record);
  }
  return latest.values();
};

/** Whether the record is one that does not stand for the latest of its kind alone. */
export const isLookedPast = (record, { lookPast }) =>
  Boolean(lookPast) && Object.keys(lookPast).every((field) => record[field] === lookPast[field]);

const keptOf = (list, ageing) => {
  const counting = ageing.lookPast ? list.filter((record) => !isLookedPast(record, ageing)) : [];
  return new Set([...latestOfEach(list, ageing), ...latestOfEach(counting, ageing)]);
};

/** What a device may drop, as `[kind, id]`. */
export const agedOut = (records, now) =>
  KINDS.filter((kind) => DECLARATIONS[kind].ageing !== NEVER).flatMap((kind) => {
    const all = records.all(kind);
    const kept = keptOf(all, DECLARATIONS[kind].ageing);
    const aged = all.filter(ageCheckFor(records, kind, now));
    return aged.filter((record) => !kept.has(record)).map(({ id }) => [kind, id]);
  });
