import { DECLARATIONS, isLimited, isWithinLimit, KINDS, LIMITS } from '@field-service/rules';
import { LRUCache } from 'lru-cache';
import { firstSyncIndexOf, RECORDS } from '../../models/records.model.js';
import { openTasksOf } from '../reads/visibility.js';
import { findWorkspace } from '../reads/workspaces.js';

const KINDS_WITH_OWN_RULE = KINDS.filter((kind) => DECLARATIONS[kind].underLimit.isSeen);

const cache = new LRUCache({
  maxSize: 5 * LIMITS.locations,
  sizeCalculation: (found) => found.size + 1,
  fetchMethod: (key, stale, { context: read }) => read(),
  ignoreFetchAbort: true,
});

// A key names the kind's last change, so it cannot go stale.
const readOnce = ({ id, epoch, latest }, kind, part, read) =>
  latest?.[kind] ? cache.fetch([id, epoch, kind, latest[kind], part].join(), { context: read }) : new Set();

const findRegionSiteIds = ({ workspaceId, regionIds }, workspace) =>
  readOnce(workspace, 'locations', regionIds, async () => {
    const ids = await RECORDS.locations.collection.distinct('id', { workspaceId, regionId: { $in: regionIds } });
    return new Set(ids.sort());
  });

const findTaskSiteIds = (member) => {
  const hint = firstSyncIndexOf('tasks', { byAudience: true });
  return RECORDS.tasks.collection.distinct('locationId', openTasksOf(member), { hint });
};

const findWhole = (kind, workspace) =>
  readOnce(workspace, kind, 'all', async () => {
    const options = { projection: { _id: 0, json: 0, fieldEdits: 0 }, batchSize: LIMITS.pageSize };
    return new Set(await RECORDS[kind].collection.find({ workspaceId: workspace.id }, options).toArray());
  });

/** What a limited member sees, at the workspace's `counter` or later. */
class Scope {
  constructor({ counter }, inRegions, taskSiteIds) {
    Object.assign(this, { counter, inRegions, asGuest: new Set(taskSiteIds.filter((id) => !inRegions.has(id))) });
    /** For each kind that has its own rule under a limit, the ids of the records that pass it. */
    this.seenIds = {};
  }

  has = (siteId) => this.inRegions.has(siteId) || this.asGuest.has(siteId);

  /** In order. */
  get siteIds() {
    return (this.sorted ??= [...this.inRegions, ...this.asGuest].sort());
  }
}

/** The member, with their `scope` if they are limited. Every read of records for such a member needs it. */
export const withScope = async (member, knownWorkspace) => {
  if (!isLimited(member)) return member;
  const workspace = knownWorkspace ?? (await findWorkspace(member.workspaceId));
  if (member.scope?.counter === workspace.counter) return member;
  const [inRegions, taskSiteIds, ...wholeKinds] = await Promise.all([
    findRegionSiteIds(member, workspace),
    findTaskSiteIds(member),
    ...KINDS_WITH_OWN_RULE.map((kind) => findWhole(kind, workspace)),
  ]);
  const scope = new Scope(workspace, inRegions, taskSiteIds);
  KINDS_WITH_OWN_RULE.forEach((kind, place) => {
    const seen = [...wholeKinds[place]].filter((record) => isWithinLimit(member, kind, record, scope.has));
    scope.seenIds[kind] = seen.map(({ id }) => id);
  });
  return { ...member, scope };
};
