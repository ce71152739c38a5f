import { KINDS, nowInstant } from '@field-service/rules';
import { Workspace } from '../../models/accounts.model.js';
import { sharedLookup } from '../batching.service.js';
import { workspaceView } from '../views.service.js';
import { readChanges } from './changes.js';
import { countFirstSync, readFirstSync } from './first-sync.js';

const findWorkspace = sharedLookup(
  (ids) => Workspace.collection.find({ id: { $in: ids } }).toArray(),
  ({ id }) => id,
);

// After the reader's name, a cursor holds the number of the last change that the device has. During a first sync it
// holds the counter at its start, and then the place reached. Whatever changes meanwhile follows the first sync.
const placeOf = (cursor, reader, counter) => {
  const [, position, step, after] =
    (cursor?.startsWith(reader) && /^(\d+)(?:\.(\d)\.(\d+))?$/.exec(cursor.slice(reader.length))) || [];
  if (!(position <= counter) || step >= KINDS.length) return null;
  return { position: Number(position), first: step && { step: Number(step), after: Number(after) } };
};

/** One page of what changed after `cursor`, as far as the member may see it. `text()` gives the answer's body. */
export const readFeed = async (actor, cursor, wasHeld) => {
  const workspace = await findWorkspace(actor.workspaceId);
  const reader = `${workspace.epoch}.${actor.id}.${actor.role}.`;
  const known = placeOf(cursor, reader, workspace.counter);
  const place = known ?? { position: workspace.counter, first: { step: 0, after: 0 } };

  const reading = place.first
    ? readFirstSync(actor, reader, place.position, place.first)
    : readChanges(actor, workspace, place.position, wasHeld);
  const { page, next: first, position = place.position } = await reading;
  const fields = {
    cursor: reader + (first ? [position, first.step, first.after].join('.') : position),
    more: Boolean(first) || position < workspace.counter,
    reset: Boolean(cursor) && !known,
    total: first && !known ? await countFirstSync(actor) : undefined,
    notices: page.notices,
  };
  return {
    cursor: fields.cursor,
    hasNews: page.size > 0 || fields.more || Boolean(place.first) || workspace.seq > place.position,
    text: () => page.toText({ ...fields, workspace: workspaceView(workspace), now: nowInstant() }),
  };
};
