import { horizonAt, KINDS, LIMITS, nowInstant } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { RECORDS } from '../../models/records.model.js';
import { sightOf } from '../sight.service.js';
import { AS_JSON, Page } from './page.js';

const MOST_READ_AHEAD = 16;
const READ_AHEAD_MS = 5000;
const AGES_BY = { tasks: 'completedAt', notes: 'closedAt', history: 'closedAt', visits: 'at' };

const queryOf = (actor, kind, horizon) => ({
  ...sightOf(actor, kind),
  ...(AGES_BY[kind] && { [AGES_BY[kind]]: { $not: { $lt: horizon } } }),
});

// A device holds each site's latest visit however old it is. Recent ones come with the other visits.
const addOldLatestVisits = async (page, locations, horizon) => {
  const locationIds = locations.map(({ id }) => id);
  const visits = RECORDS.visits.collection;
  const { workspaceId } = page.actor;
  if (!locationIds.length || !(await visits.findOne({ workspaceId, at: { $lt: horizon } }))) return;
  const latest = visits.aggregate(
    [
      { $match: { ...sightOf(page.actor, 'visits'), locationId: { $in: locationIds } } },
      { $sort: { locationId: -1, at: -1 } },
      { $group: { _id: '$locationId', visit: { $first: '$$ROOT' } } },
      { $match: { 'visit.at': { $lt: horizon } } },
    ],
    { allowDiskUse: false },
  );
  for (const { visit } of await latest.toArray()) page.add('visits', visit);
};

// Those numbered after `position` follow with the other changes.
const addNotices = async (page, position) => {
  const notices = Notice.collection.find({ ...sightOf(page.actor, 'notices'), seq: { $lte: position } });
  for (const notice of await notices.toArray()) page.add('notices', notice);
};

/** About how many records a first sync will bring. */
export const countFirstSync = async (actor) => {
  const horizon = horizonAt(nowInstant());
  const count = (kind) => RECORDS[kind].collection.countDocuments(queryOf(actor, kind, horizon));
  return (await Promise.all(KINDS.map(count))).reduce((sum, found) => sum + found);
};

const readPage = async (actor, position, { step, after }) => {
  const page = new Page(actor);
  const horizon = horizonAt(nowInstant());
  for (; step < KINDS.length; [step, after] = [step + 1, 0]) {
    const kind = KINDS[step];
    const limit = LIMITS.pageSize - page.size;
    if (limit <= 0) return { page, next: { step, after } };
    const projection = { ...AS_JSON, seq: 1, ...(kind === 'locations' && { id: 1 }) };
    const query = { ...queryOf(actor, kind, horizon), seq: { $gt: after } };
    const rows = await RECORDS[kind].collection
      .find(query, { projection, sort: { seq: 1 }, limit, batchSize: limit + 1, enableUtf8Validation: false })
      .toArray();
    rows.forEach(({ found }) => page.add(kind, found));
    if (kind === 'locations') await addOldLatestVisits(page, rows, horizon);
    if (rows.length === limit) return { page, next: { step, after: rows.at(-1).seq } };
  }
  await addNotices(page, position);
  return { page };
};

const readAhead = new Map();

/**
 * A `page` of what a device holds, one kind after another, from the record after number `after` of the kind at `step`,
 * and the place of the `next` page, if any. That page is read while this one travels. The last page has the notices.
 * `reader` names the member, and `position` is the workspace's counter when the sync began.
 */
export const readFirstSync = async (actor, reader, position, place) => {
  const keyOf = ({ step, after }) => `${reader} ${position} ${step} ${after}`;
  const early = readAhead.get(keyOf(place));
  readAhead.delete(keyOf(place));
  const read = (await early) ?? (await readPage(actor, position, place));
  if (read.next && readAhead.size < MOST_READ_AHEAD) {
    const key = keyOf(read.next);
    const reading = readPage(actor, position, read.next).catch(() => {});
    readAhead.set(key, reading);
    setTimeout(() => readAhead.delete(key), READ_AHEAD_MS).unref();
  }
  return read;
};
