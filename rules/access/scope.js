import { declareRefusals } from '../errors.js';
import { isLimited } from './permissions.js';

// A limited member's scope is the sites of their regions, and any other site while they have an open task there. At
// such a site they are a guest, who works there but edits nothing.

declareRefusals({ outside_regions: [403, 'You can add and edit only within your own regions.'] });

/** Whether the member sees the site without having a task there. Anything with a `regionId` serves as the site. */
export const isInRegionsOf = (member, site) => !isLimited(member) || member.regionIds.includes(site?.regionId);

export const seesSite = (member, siteId, records) =>
  !isLimited(member) ||
  isInRegionsOf(member, records.get('locations', siteId)) ||
  records.where('tasks', 'openAtSite', siteId).some(({ assigneeId }) => assigneeId === member.userId);

/** The member as the permission table treats them at this site. */
export const actingAt = (member, site) => (isInRegionsOf(member, site) ? member : { ...member, isGuest: true });

export const hasAccessEnded = (member, now) => Boolean(member?.accessUntil) && member.accessUntil < now;
