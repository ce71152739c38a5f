import { canForAll, KINDS, LIMITS } from '@field-service/rules';
import { Notice } from '../../models/notices.model.js';
import { Departure, RECORDS } from '../../models/records.model.js';
import { sightOf, testOf } from '../sight.service.js';
import { AS_JSON, Page } from './page.js';

const reading = new Map();

const sourcesOf = (actor) => [
  ...KINDS.map((kind) => [RECORDS[kind].collection, sightOf(actor, kind)]),
  [Notice.collection, sightOf(actor, 'notices')],
  ...(canForAll(actor, 'task.see')
    ? []
    : [[Departure.collection, { workspaceId: actor.workspaceId, readerId: actor.userId }]]),
];

const readOwn = async (collection, sight, seq) => {
  const rows = await collection.find({ ...sight, seq }, { projection: AS_JSON, batchSize: LIMITS.pageSize }).toArray();
  return rows.map(({ found }) => found);
};

// A change wakes every held request at the same place in the feed, so they share one read and each keeps its own part.
const readShared = async (collection, sight, seq, { id: workspaceId, epoch }) => {
  const key = [workspaceId, epoch, collection.name, seq.$gt, seq.$lte].join();
  if (!reading.has(key)) {
    const rows = collection.find({ workspaceId, seq }, { batchSize: LIMITS.pageSize }).toArray();
    reading.set(
      key,
      rows.finally(() => reading.delete(key)),
    );
  }
  return (await reading.get(key)).filter(testOf(sight));
};

/** A `page` of the changes numbered after `from`, and the `position` that it reaches. */
export const readChanges = async (actor, workspace, from, wasHeld) => {
  const page = new Page(actor);
  const to = Math.min(workspace.counter, from + LIMITS.pageSize);
  const hasChanged = ([{ name }]) => to > from && !(workspace.latest?.[name] <= from);
  const collect = async ([collection, sight]) => {
    const records = await (wasHeld ? readShared : readOwn)(collection, sight, { $gt: from, $lte: to }, workspace);
    records.forEach((record) => page.add(collection.name, record));
  };
  await Promise.all(sourcesOf(actor).filter(hasChanged).map(collect));
  return { page, position: to };
};
