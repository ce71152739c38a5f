import { isLimited } from '../../access/permissions.js';
import { isInRegionsOf } from '../../access/scope.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { isOpen } from '../tasks/status.js';

const throughRegion = (regionId) => `region ${regionId}`;
const throughTasks = (userId) => `tasks ${userId}`;

/** The ways by which a limited member comes to see sites. */
export const scopeGroupsOf = ({ userId, regionIds }) => [throughTasks(userId), ...regionIds.map(throughRegion)];

/** For each of the member's groups that has ever gained or lost the site, when it last did. */
export const scopeChangeTimesOf = (member, siteId, records) =>
  scopeGroupsOf(member).flatMap((group) => records.get('scopeChanges', `${group} ${siteId}`)?.at ?? []);

const noteChange = (group, siteId, decision) => {
  const { workspaceId } = decision.actor;
  decision.put('scopeChanges', { id: `${group} ${siteId}`, workspaceId, group, siteId, at: decision.now });
};

const followSite = (site, before, decision) => {
  if (decision.isPreview || !before || before.regionId === site.regionId) return;
  const limited = decision.records.all('members').filter(isLimited);
  for (const side of [before, site]) {
    const concernsAnyone = limited.some((member) => isInRegionsOf(member, side));
    if (concernsAnyone) noteChange(throughRegion(side.regionId), site.id, decision);
  }
};

const isHeld = (task) => Boolean(task?.assigneeId) && isOpen(task);

const followTask = (task, before, decision) => {
  const isAsBefore = task.assigneeId === before?.assigneeId && task.locationId === before?.locationId;
  if (decision.isPreview || (isAsBefore && isHeld(task) === isHeld(before))) return;
  for (const { assigneeId, locationId } of [before, task].filter(isHeld)) {
    const holder = decision.memberOf(assigneeId);
    if (isLimited(holder) && !isInRegionsOf(holder, decision.records.get('locations', locationId))) {
      noteChange(throughTasks(assigneeId), locationId, decision);
    }
  }
};

/**
 * Says when a site last entered or left the scope of a group of limited members. No device gets these records. By them
 * the feed knows which sites to look at again, and the rules know what someone could see when they went offline.
 */
export const scopeChanges = new Kind({
  name: 'scopeChanges',
  noun: 'change of scope',
  fields: { group: {}, siteId: {}, at: {} },
  visibility: { seesAll: () => false, audienceOf: ({ group }) => [group] },
  ageing: NEVER,
  indexes: [['siteId']],
  watches: { locations: followSite, tasks: followTask },
});
