import { DECLARATIONS, KINDS, LIMITS, nowInstant, perKind } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { noticesFor } from '../reads/visibility.js';
import { readerPrefixOf, writeCursor } from './cursor.js';
import { countHeld, findHeld, findOldLatest } from './held-records.js';
import { asLargeRead } from './large-reads.js';
import { Page } from './page.js';

const MOST_READ_AHEAD = 16;
const READ_AHEAD_MS = 5000;

/** For each kind, those of which a device holds the latest record for each of its own: for sites, visits. */
const LATEST_KEPT = perKind((owner) =>
  KINDS.filter((kind) => {
    const { fields, ageing } = DECLARATIONS[kind];
    return fields[ageing.keepLatestPer]?.refersTo === owner;
  }),
);

/** About how many records a first sync will bring. */
export const countFirstSync = (actor, { latest }) =>
  asLargeRead(actor, async () => {
    const counting = KINDS.filter((kind) => latest[kind]).map((kind) => countHeld(actor, kind, nowInstant()));
    return (await Promise.all(counting)).reduce((sum, found) => sum + found, 0);
  });

const readPage = async (actor, { latest }, { position, firstSync }) => {
  const page = new Page(actor);
  const now = nowInstant();
  const isInUse = (kind) => latest[kind];
  for (const kind of KINDS.slice(KINDS.indexOf(firstSync.kind)).filter(isInUse)) {
    const place = kind === firstSync.kind ? firstSync : { kind, after: 0 };
    const limit = LIMITS.pageSize - page.size;
    if (limit <= 0) return { page, firstSync: place };
    const keptKinds = LATEST_KEPT[kind].filter(isInUse);
    const rows = await findHeld(actor, kind, place, { now, limit, withId: keptKinds.length > 0 });
    rows.forEach(({ found }) => page.add(kind, found));
    for (const keptKind of keptKinds) {
      const ownerIds = rows.map(({ id }) => id);
      for (const record of await findOldLatest(actor, keptKind, ownerIds, now)) page.add(keptKind, record);
    }
    if (rows.length === limit) return { page, firstSync: { kind, after: rows.at(-1).seq, age: rows.at(-1).age } };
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
export const readFirstSync = async (actor, workspace, start) => {
  const prefix = readerPrefixOf(workspace, actor);
  const readFrom = (place) => asLargeRead(actor, () => readPage(actor, workspace, place));
  const cursor = writeCursor(prefix, start);
  const early = readAhead.get(cursor);
  readAhead.delete(cursor);
  const read = (await early) ?? (await readFrom(start));
  if (read.firstSync && readAhead.size < MOST_READ_AHEAD) {
    const next = { position: start.position, firstSync: read.firstSync };
    const nextCursor = writeCursor(prefix, next);
    const reading = readFrom(next).catch(() => {});
    readAhead.set(nextCursor, reading);
    setTimeout(() => readAhead.delete(nextCursor), READ_AHEAD_MS).unref();
  }
  return read;
};
