import { DECLARATIONS, horizonOf, KINDS, LIMITS, nowInstant, perKind } from '@field-service/rules';
import { ageFieldOf } from '../../database/stored-form.js';
import { Notice } from '../../models/notices.model.js';
import { RECORDS } from '../../models/records.model.js';
import { noticesFor, visibleTo } from '../reads/visibility.js';
import { writeCursor } from './cursor.js';
import { AS_JSON, Page } from './page.js';

const MOST_READ_AHEAD = 16;
const READ_AHEAD_MS = 5000;

/** For each kind, those of which a device holds the latest record for each of its own: for sites, visits. */
const LATEST_KEPT = perKind((owner) =>
  KINDS.filter((kind) => {
    const { fields, ageing } = DECLARATIONS[kind];
    return fields[ageing.keepLatestPer]?.refersTo === owner;
  }),
);

const heldBy = (actor, kind, now) => ({
  ...visibleTo(actor, kind),
  ...(ageFieldOf(kind) && { [ageFieldOf(kind)]: { $not: { $lt: horizonOf(kind, now) } } }),
});

/** Adds each owner's latest record of the kind, if that is old. Recent ones come with the rest of their kind. */
const addOldLatest = async (page, kind, owners, now) => {
  const { from, keepLatestPer } = DECLARATIONS[kind].ageing;
  const { collection } = RECORDS[kind];
  const isOld = { $lt: horizonOf(kind, now) };
  if (!owners.length || !(await collection.findOne({ workspaceId: page.actor.workspaceId, [from]: isOld }))) return;
  const stages = [
    { $match: { ...visibleTo(page.actor, kind), [keepLatestPer]: { $in: owners.map(({ id }) => id) } } },
    { $sort: { [keepLatestPer]: -1, [from]: -1 } },
    { $group: { _id: `$${keepLatestPer}`, latest: { $first: '$$ROOT' } } },
    { $match: { [`latest.${from}`]: isOld } },
  ];
  for (const { latest } of await collection.aggregate(stages, { allowDiskUse: false }).toArray())
    page.add(kind, latest);
};

/** About how many records a first sync will bring. */
export const countFirstSync = async (actor) => {
  const now = nowInstant();
  const count = (kind) => RECORDS[kind].collection.countDocuments(heldBy(actor, kind, now));
  return (await Promise.all(KINDS.map(count))).reduce((sum, found) => sum + found);
};

const readPage = async (actor, { position, firstSync }) => {
  const page = new Page(actor);
  const now = nowInstant();
  for (const kind of KINDS.slice(KINDS.indexOf(firstSync.kind))) {
    const after = kind === firstSync.kind ? firstSync.after : 0;
    const limit = LIMITS.pageSize - page.size;
    if (limit <= 0) return { page, firstSync: { kind, after } };
    const projection = { ...AS_JSON, seq: 1, ...(LATEST_KEPT[kind].length && { id: 1 }) };
    const query = { ...heldBy(actor, kind, now), seq: { $gt: after } };
    const rows = await RECORDS[kind].collection
      .find(query, { projection, sort: { seq: 1 }, limit, batchSize: limit + 1, enableUtf8Validation: false })
      .toArray();
    rows.forEach(({ found }) => page.add(kind, found));
    for (const keptKind of LATEST_KEPT[kind]) await addOldLatest(page, keptKind, rows, now);
    if (rows.length === limit) return { page, firstSync: { kind, after: rows.at(-1).seq } };
  }
  // Those numbered after `position` follow with the other changes.
  page.addNotices(await Notice.collection.find({ ...noticesFor(actor), seq: { $lte: position } }).toArray());
  return { page };
};

const readAhead = new Map();

/**
 * A `page` of what a device holds, one kind after another from the cursor's `start`, and where the `firstSync` goes on,
 * if it does. That next page is read while this one travels. The last page has the notices.
 */
export const readFirstSync = async (actor, prefix, start) => {
  const cursor = writeCursor(prefix, start);
  const early = readAhead.get(cursor);
  readAhead.delete(cursor);
  const read = (await early) ?? (await readPage(actor, start));
  if (read.firstSync && readAhead.size < MOST_READ_AHEAD) {
    const next = { position: start.position, firstSync: read.firstSync };
    const nextCursor = writeCursor(prefix, next);
    const reading = readPage(actor, next).catch(() => {});
    readAhead.set(nextCursor, reading);
    setTimeout(() => readAhead.delete(nextCursor), READ_AHEAD_MS).unref();
  }
  return read;
};
