import { FORMAT, KINDS, nowInstant } from '@field-service/rules';
import { Workspace } from '../../models/accounts.model.js';
import { sharedLookup } from '../reads/shared-lookup.js';
import { workspaceView } from '../reads/views.js';
import { workspaceMissing } from '../writes/commit.js';
import { readChanges } from './changes.js';
import { readCursor, readerPrefixOf, writeCursor } from './cursor.js';
import { countFirstSync, readFirstSync } from './first-sync.js';

const findWorkspace = sharedLookup(
  (ids) => Workspace.collection.find({ id: { $in: ids } }).toArray(),
  ({ id }) => id,
);

/** One page of what changed after `cursor`, as far as the member may see it. `text()` gives the answer's body. */
export const readFeed = async (actor, cursor, wasHeld) => {
  const workspace = await findWorkspace(actor.workspaceId);
  if (!workspace) throw workspaceMissing();
  const prefix = readerPrefixOf(workspace, actor);
  const known = readCursor(prefix, cursor, workspace);
  // Whatever changes during a first sync follows it.
  const start = known ?? { position: workspace.counter, firstSync: { kind: KINDS[0], after: 0 } };

  const reading = start.firstSync
    ? readFirstSync(actor, workspace, start)
    : readChanges(actor, workspace, start.position, wasHeld);
  const counting = known ? undefined : countFirstSync(actor, workspace);
  const [{ page, firstSync, position = start.position }, total] = await Promise.all([reading, counting]);
  const fields = {
    cursor: writeCursor(prefix, { position, firstSync }),
    more: Boolean(firstSync) || position < workspace.counter,
    reset: Boolean(cursor) && !known,
    total: firstSync && total,
    notices: page.notices,
    format: FORMAT,
  };
  return {
    cursor: fields.cursor,
    hasNews: page.size > 0 || fields.more || Boolean(start.firstSync) || workspace.seq > start.position,
    text: () => page.toText({ ...fields, workspace: workspaceView(workspace), now: nowInstant() }),
  };
};
