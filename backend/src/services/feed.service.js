import { canForAll, KINDS, LIMITS, nowInstant } from '@field-service/rules';
import { Workspace } from '../models/accounts.model.js';
import { Departure, RECORDS } from '../models/records.model.js';
import { sightOf } from './sight.service.js';
import { recordView, WITHOUT_INTERNALS, workspaceView } from './views.service.js';

const perKind = () => Object.fromEntries(KINDS.map((kind) => [kind, []]));

// The end of a page: as far as the counter, unless some kind has more than a page's worth before that.
const pageEnd = async (sources, from, counter) => {
  if (counter - from <= LIMITS.pageSize) return counter;
  const options = { sort: { seq: 1 }, skip: LIMITS.pageSize - 1, projection: { _id: 0, seq: 1 } };
  const ends = await Promise.all(
    sources.map(({ model, sight }) => model.collection.findOne({ ...sight, seq: { $gt: from } }, options)),
  );
  return Math.min(counter, ...ends.filter(Boolean).map(({ seq }) => seq));
};

/** One page of what changed after `cursor`, as far as the member may see it. */
export const readFeed = async (actor, cursor) => {
  const workspace = await Workspace.collection.findOne({ id: actor.workspaceId });
  const { counter } = workspace;
  const reader = `${workspace.epoch}.${actor.id}.${actor.role}.`;
  const position = cursor?.startsWith(reader) ? Number(cursor.slice(reader.length)) : NaN;
  const continues = position >= 0 && position <= counter;
  const from = continues ? position : 0;

  const sources = KINDS.map((kind) => ({ kind, model: RECORDS[kind], sight: sightOf(actor, kind) }));
  if (from && !canForAll(actor, 'task.see')) {
    sources.push({ model: Departure, sight: { workspaceId: actor.workspaceId, readerId: actor.userId } });
  }
  const to = await pageEnd(sources, from, counter);
  const [changes, removed] = [perKind(), perKind()];
  const collect = async ({ kind, model, sight }) => {
    const query = { ...sight, seq: { $gt: from, $lte: to } };
    for (const record of await model.collection.find(query, { projection: WITHOUT_INTERNALS }).toArray()) {
      if (!kind) Object.entries(record.ids).forEach(([gone, ids]) => removed[gone].push(...ids));
      else if (record.deleted && kind !== 'locations') removed[kind].push(record.id);
      else changes[kind].push(kind === 'members' ? recordView(actor, kind, record) : record);
    }
  };
  if (to > from) await Promise.all(sources.map(collect));

  const page = {
    changes,
    removed,
    cursor: reader + to,
    more: to < counter,
    reset: Boolean(cursor) && !continues,
    workspace: workspaceView(workspace),
    notices: [],
    now: nowInstant(),
  };
  const hasRecords = KINDS.some((kind) => changes[kind].length || removed[kind].length);
  return { page, counter, hasNews: hasRecords || page.more || !continues || workspace.seq > from };
};
