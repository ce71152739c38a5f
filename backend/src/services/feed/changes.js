import { KINDS, LIMITS, seesAll } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { Departure, RECORDS } from '../../models/records.model.js';
import { addressedTo, asPredicate, noticesFor, visibleTo } from '../reads/visibility.js';
import { AS_JSON, Page } from './page.js';

const batchSize = LIMITS.pageSize;
const sharedReads = new Map();

const readOwn = async (collection, query, seq) => {
  const rows = await collection.find({ ...query, seq }, { projection: AS_JSON, batchSize }).toArray();
  return rows.map(({ found }) => found);
};

// A change wakes every held request at the same place in the feed, so they share one read and each keeps its own part.
const readShared = async (collection, query, seq, { id: workspaceId, epoch }) => {
  const key = [workspaceId, epoch, collection.name, seq.$gt, seq.$lte].join();
  if (!sharedReads.has(key)) {
    const reading = collection.find({ workspaceId, seq }, { batchSize }).toArray();
    sharedReads.set(key, reading);
    const forget = () => sharedReads.delete(key);
    reading.then(forget, forget);
  }
  return (await sharedReads.get(key)).filter(asPredicate(query));
};

// A record that left one of the member's groups may be back by now, or be seen through another group.
const addDepartures = async (page, departures) => {
  for (const kind of KINDS.filter((one) => !seesAll(page.actor, one))) {
    const ids = new Set(departures.flatMap((departure) => departure.ids[kind] ?? []));
    if (!ids.size) continue;
    const stillVisible = { ...visibleTo(page.actor, kind), id: { $in: [...ids] } };
    (await RECORDS[kind].collection.distinct('id', stillVisible)).forEach((id) => ids.delete(id));
    ids.forEach((id) => page.addRemoval(kind, id));
  }
};

/** A `page` of the changes numbered after `from`, and the `position` that it reaches. */
export const readChanges = async (actor, workspace, from, wasHeld) => {
  const page = new Page(actor);
  const to = Math.min(workspace.counter, from + LIMITS.pageSize);
  const hasChanged = ({ collection }) => (workspace.latest?.[collection.name] ?? 0) > from;
  const read = ({ collection }, query) =>
    (wasHeld ? readShared : readOwn)(collection, query, { $gt: from, $lte: to }, workspace);

  const readings = KINDS.filter((kind) => hasChanged(RECORDS[kind])).map(async (kind) => {
    for (const record of await read(RECORDS[kind], visibleTo(actor, kind))) page.add(kind, record);
  });
  if (hasChanged(Notice)) readings.push(read(Notice, noticesFor(actor)).then((found) => page.addNotices(found)));
  if (hasChanged(Departure))
    readings.push(read(Departure, addressedTo(actor)).then((found) => addDepartures(page, found)));
  await Promise.all(readings);
  return { page, position: to };
};
