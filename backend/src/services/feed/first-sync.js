import { isLimited, KINDS, LIMITS, nowInstant, seesAll } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { noticesFor } from '../reads/visibility.js';
import { readerPrefixOf, writeCursor } from './cursor.js';
import { addOldLatest, countHeld, findHeld, LATEST_KEPT } from './held-records.js';
import { asLargeRead } from './large-reads.js';
import { Page } from './page.js';
import { addSites } from './sites-in-scope.js';

const MOST_READ_AHEAD = 16;
const READ_AHEAD_MS = 5000;
const SITES_WITH_ALL_WORK = 200;
const LARGE_FROM_SITES = 30_000;

/** Short pages suit a weak signal, but a large workspace would need hundreds of them. */
const pageSizeOf = ({ liveLocations }) => LIMITS.pageSize * (liveLocations >= LARGE_FROM_SITES ? 3 : 1);

/** About how many records a first sync will bring. */
export const countFirstSync = (actor, { latest }) =>
  asLargeRead(actor, async () => {
    const counting = KINDS.filter((kind) => latest[kind]).map((kind) => countHeld(actor, kind, nowInstant()));
    return (await Promise.all(counting)).reduce((sum, found) => sum + found, 0);
  });

/** Adds a limited member's next sites after `lastId`, each with what is there. Returns the last one's id, if more follow. */
const addNextSites = async (page, workspace, lastId = '') => {
  const left = page.actor.scope.siteIds.filter((id) => id > lastId);
  const siteIds = left.slice(0, seesAll(page.actor, 'tasks') ? SITES_WITH_ALL_WORK : LIMITS.pageSize);
  await addSites(page, workspace, siteIds);
  return left.length > siteIds.length ? siteIds.at(-1) : null;
};

const readPage = async (actor, workspace, { position, firstSync }) => {
  const page = new Page(actor);
  const now = nowInstant();
  const isInUse = (kind) => workspace.latest[kind];
  for (const kind of KINDS.slice(KINDS.indexOf(firstSync.kind)).filter(isInUse)) {
    const place = kind === firstSync.kind ? firstSync : { kind, after: 0 };
    const limit = pageSizeOf(workspace) - page.size;
    if (limit <= 0) return { page, firstSync: place };
    if (kind === 'locations' && isLimited(actor)) {
      const lastId = await addNextSites(page, workspace, place.age);
      if (lastId) return { page, firstSync: { kind, after: 0, age: lastId } };
      continue;
    }
    const withId = LATEST_KEPT[kind].some(isInUse);
    const { records, ids, next } = await findHeld(actor, kind, place, { now, limit, withId });
    records.forEach((record) => page.add(kind, record));
    await addOldLatest(page, workspace, kind, ids, now);
    if (next) return { page, firstSync: next };
  }
  // Those numbered after `position` follow with the other changes.
  page.addNotices(await Notice.collection.find({ ...noticesFor(actor), seq: { $lte: position } }).toArray());
  return { page };
};

const readAhead = new Map();

/**
 * A `page` of what a device holds, one kind after another from the cursor's `start`, and where the `firstSync` goes on,
 * if it does. The last page has the notices. The two pages that follow are read meanwhile, and `next` promises the first.
 */
export const readFirstSync = async (actor, workspace, start) => {
  const prefix = readerPrefixOf(workspace, actor);
  const readFrom = (place) => asLargeRead(actor, () => readPage(actor, workspace, place));

  const readAfter = async (read) => {
    if (!read?.firstSync) return undefined;
    const place = { position: start.position, firstSync: read.firstSync };
    const cursor = writeCursor(prefix, place);
    if (!readAhead.has(cursor) && readAhead.size < MOST_READ_AHEAD) {
      // The request for a page that failed reads it again, and reports the failure.
      const reading = readFrom(place).catch(() => {});
      readAhead.set(cursor, reading);
      setTimeout(() => readAhead.delete(cursor), READ_AHEAD_MS).unref();
    }
    return readAhead.get(cursor);
  };

  const cursor = writeCursor(prefix, start);
  const early = readAhead.get(cursor);
  readAhead.delete(cursor);
  const read = (await early) ?? (await readFrom(start));
  const next = readAfter(read);
  next.then(readAfter);
  return { ...read, next };
};
