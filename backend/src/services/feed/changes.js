import { isLimited, KINDS, LIMITS, seesAll } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { changesIndexOf, Departure, RECORDS } from '../../models/records.model.js';
import { addressedTo, asPredicate, noticesFor, visibilityCheckFor, visibleTo } from '../reads/visibility.js';
import { THE_LIMITED } from '../writes/departures.js';
import { asLargeRead } from './large-reads.js';
import { AS_JSON, Page } from './page.js';
import { departuresInScope } from './sites-in-scope.js';

const batchSize = LIMITS.pageSize;
const sharedReads = new Map();

const indexFor = (query) => changesIndexOf({ byAudience: 'audience' in query });

const readOwn = async ({ collection, query }, seq) => {
  const rows = await collection
    .find({ ...query, seq }, { projection: AS_JSON, batchSize, hint: indexFor(query) })
    .toArray();
  return rows.map(({ found }) => found);
};

// A change wakes every held request at the same place in the feed, so they share one read and each keeps its own part.
const readShared = async ({ collection, query, matches = asPredicate(query) }, seq, { id: workspaceId, epoch }) => {
  const key = [workspaceId, epoch, collection.name, seq.$gt, seq.$lte].join();
  if (!sharedReads.has(key)) {
    const reading = collection.find({ workspaceId, seq }, { batchSize, hint: changesIndexOf({}) }).toArray();
    sharedReads.set(key, reading);
    const forget = () => sharedReads.delete(key);
    reading.then(forget, forget);
  }
  return (await sharedReads.get(key)).filter(matches);
};

// A record that left one of the member's groups may be back by now, or be seen through another group.
const addDepartures = async (page, found) => {
  const { actor } = page;
  const departures = isLimited(actor) ? await departuresInScope(actor, found) : found;
  for (const kind of KINDS.filter((one) => isLimited(actor) || !seesAll(actor, one))) {
    const ids = new Set(departures.flatMap((departure) => departure.ids[kind] ?? []));
    if (!ids.size) continue;
    const stillVisible = { ...visibleTo(actor, kind), id: { $in: [...ids] } };
    (await RECORDS[kind].collection.distinct('id', stillVisible)).forEach((id) => ids.delete(id));
    ids.forEach((id) => page.addRemoval(kind, id));
  }
};

const departuresTo = (member) =>
  isLimited(member)
    ? { workspaceId: member.workspaceId, audience: { $in: [member.userId, THE_LIMITED] } }
    : addressedTo(member);

/** Each collection that has changed after `from`, with the `query` for the member's part, and how to `add` that. */
const sourcesOf = (page, { latest }, from) => {
  const { actor } = page;
  const recordsOf = (kind) => [
    RECORDS[kind],
    visibleTo(actor, kind),
    (found) => found.forEach((one) => page.add(kind, one)),
    visibilityCheckFor(actor, kind),
  ];
  return [
    ...KINDS.filter((kind) => latest[kind] > from).map(recordsOf),
    [Notice, noticesFor(actor), (found) => page.addNotices(found)],
    [Departure, departuresTo(actor), (found) => addDepartures(page, found)],
  ]
    .map(([{ collection }, query, add, matches]) => ({ collection, query, add, matches }))
    .filter(({ collection }) => latest[collection.name] > from);
};

/** The number of the change at which the member's page is full, if there are that many for them. */
const findPageEnd = async (sources, from) => {
  const readNumbers = ({ collection, query }) => {
    // A departure counts for all the records that it names. For the rest, the index alone answers.
    const projection = { _id: 0, seq: 1, ...(collection === Departure.collection && { size: 1 }) };
    const options = { projection, sort: { seq: 1 }, limit: LIMITS.pageSize, batchSize, hint: indexFor(query) };
    return collection.find({ ...query, seq: { $gt: from } }, options).toArray();
  };
  const changes = (await Promise.all(sources.map(readNumbers))).flat().sort((a, b) => a.seq - b.seq);
  let total = 0;
  for (const { seq, size = 1 } of changes) {
    total += size;
    if (total >= LIMITS.pageSize) return seq;
  }
  return Infinity;
};

/** A `page` of the changes numbered after `from`, and the `position` that it reaches. */
export const readChanges = (actor, workspace, from, wasHeld) => {
  const page = new Page(actor);
  const sources = sourcesOf(page, workspace, from);
  const readUpTo = async (position, read) => {
    const seq = { $gt: from, $lte: position };
    await Promise.all(sources.map((source) => read(source, seq, workspace).then(source.add)));
    return { page, position };
  };
  const { counter } = workspace;
  if (counter - from <= LIMITS.pageSize) return readUpTo(counter, wasHeld ? readShared : readOwn);
  return asLargeRead(actor, async () => readUpTo(Math.min(counter, await findPageEnd(sources, from)), readOwn));
};
