import { canForAll, scopeOf } from '@field-service/rules';

/** The `readerId` of history that is about a site or region, which every member may read. */
export const EVERYONE = '*';

/** The query for the records of a kind that a member may see. Notes and history carry their task's assignee. */
export const sightOf = (actor, kind) => {
  const inWorkspace = { workspaceId: actor.workspaceId };
  if (kind === 'tasks') return { ...inWorkspace, ...scopeOf(actor, 'task.see') };
  if (kind === 'visits') return { ...inWorkspace, ...scopeOf(actor, 'visit.see') };
  if (kind === 'notices') return { ...inWorkspace, memberId: actor.id };
  const followsTask = kind === 'notes' || kind === 'history';
  if (followsTask && !canForAll(actor, 'task.see'))
    return { ...inWorkspace, readerId: { $in: [actor.userId, EVERYONE] } };
  return inWorkspace;
};

/** A query of `sightOf` as a test of one record. */
export const testOf = (sight) => {
  const allowed = Object.entries(sight).map(([field, value]) => [field, value.$in ?? [value]]);
  return (record) => allowed.every(([field, values]) => values.includes(record[field]));
};
