import { FORMAT, isLimited, KINDS, nowInstant } from '@field-service/rules';
import { workspaceView } from '../reads/views.js';
import { findWorkspace } from '../reads/workspaces.js';
import { withScope } from '../scope/scope.js';
import { readChanges } from './changes.js';
import { readCursor, readerPrefixOf, writeCursor } from './cursor.js';
import { countFirstSync, readFirstSync } from './first-sync.js';
import { addScopeChanges, addSiteNames, findScopeChanges, MOST_SCOPE_CHANGES } from './sites-in-scope.js';

/** Where the device goes on from, with a limited member's `scopeChanges` since. Null if it must start afresh. */
const resume = async (actor, workspace, place) => {
  if (!place || place.firstSync || !isLimited(actor)) return place;
  const scopeChanges = await findScopeChanges(actor, workspace, place.position);
  return scopeChanges.length > MOST_SCOPE_CHANGES ? null : { ...place, scopeChanges };
};

/**
 * One page of what changed after `cursor`, as far as the member may see it. `text()` gives the answer's body. Once that
 * is sent, `prepareNext()` puts a first sync's next page into columns, while the device is busy with this one.
 */
export const readFeed = async (member, cursor, { wasHeld, inColumns }) => {
  const workspace = await findWorkspace(member.workspaceId);
  const actor = await withScope(member, workspace);
  const prefix = readerPrefixOf(workspace, actor);
  const known = await resume(actor, workspace, readCursor(prefix, cursor, workspace));
  // Whatever changes during a first sync follows it.
  const start = known ?? { position: workspace.counter, firstSync: { kind: KINDS[0], after: 0 } };

  const reading = start.firstSync
    ? readFirstSync(actor, workspace, start)
    : readChanges(actor, workspace, start.position, wasHeld);
  const counting = known ? undefined : countFirstSync(actor, workspace);
  const [{ page, firstSync, next, position = start.position }, total] = await Promise.all([reading, counting]);
  if (isLimited(actor)) {
    const reached = start.scopeChanges?.filter(({ seq }) => seq <= position) ?? [];
    await addScopeChanges(page, workspace, reached);
    await addSiteNames(page);
  }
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
    prepareNext: () => inColumns && next?.then((read) => read?.page.toColumns()).catch(() => {}),
    text: () => page.toText({ ...fields, workspace: workspaceView(workspace), now: nowInstant() }, inColumns),
  };
};
