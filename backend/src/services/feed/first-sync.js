import { horizonAt, KINDS, LIMITS, nowInstant } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { sightOf } from '../sight.service.js';
import { AS_JSON } from './page.js';

const AGES_BY = { tasks: 'completedAt', notes: 'closedAt', history: 'closedAt', visits: 'at' };

const queryOf = (actor, kind, horizon) => ({
  ...sightOf(actor, kind),
  ...(AGES_BY[kind] && { [AGES_BY[kind]]: { $not: { $lt: horizon } } }),
});

// A device holds each site's latest visit however old it is. Recent ones come with the other visits.
const addOldLatestVisits = async (page, locationIds, horizon) => {
  const visits = RECORDS.visits.collection;
  const { workspaceId } = page.actor;
  if (!locationIds.length || !(await visits.findOne({ workspaceId, at: { $lt: horizon } }))) return;
  const latest = visits.aggregate([
    { $match: { ...sightOf(page.actor, 'visits'), locationId: { $in: locationIds } } },
    { $sort: { locationId: -1, at: -1 } },
    { $group: { _id: '$locationId', visit: { $first: '$$ROOT' } } },
    { $match: { 'visit.at': { $lt: horizon } } },
  ]);
  for (const { visit } of await latest.toArray()) page.add('visits', visit);
};

/** About how many records a first sync will bring. */
export const countFirstSync = async (actor) => {
  const horizon = horizonAt(nowInstant());
  const count = (kind) => RECORDS[kind].collection.countDocuments(queryOf(actor, kind, horizon));
  return (await Promise.all(KINDS.map(count))).reduce((sum, found) => sum + found);
};

/**
 * Fills a page with what a device holds, one kind after another, from the record after number `after` of the kind at
 * `step`. Returns where the next page starts, or nothing at the end.
 */
export const readFirstSync = async (page, { step, after }) => {
  const horizon = horizonAt(nowInstant());
  for (; step < KINDS.length; [step, after] = [step + 1, 0]) {
    const kind = KINDS[step];
    const limit = LIMITS.pageSize - page.size;
    if (limit <= 0) return { step, after };
    const projection = { ...AS_JSON, seq: 1, ...(kind === 'locations' && { id: 1 }) };
    const query = { ...queryOf(page.actor, kind, horizon), seq: { $gt: after } };
    const rows = await RECORDS[kind].collection
      .find(query, { projection, sort: { seq: 1 }, limit, batchSize: limit + 1 })
      .toArray();
    rows.forEach(({ found }) => page.add(kind, found));
    if (kind === 'locations')
      await addOldLatestVisits(
        page,
        rows.map(({ id }) => id),
        horizon,
      );
    if (rows.length === limit) return { step, after: rows.at(-1).seq };
  }
};
