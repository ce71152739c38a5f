import { z } from 'zod';
import { mayBeLimited } from '../../access/permissions.js';
import { invalidField } from '../../errors.js';
import { bodyOf, idField, instantField } from '../../schemas/fields.js';
import { counted, formatCount } from '../../text.js';
import { DAY_MS } from '../../time.js';
import { declareTopics } from '../inbox/topics.js';

const MOST_REGIONS = 2000;

const FORMER_ACCESS_MS = 30 * DAY_MS;

/** Whether field work is still taken from someone who could do it until this instant. */
export const isRecentAccess = (until, now) => Date.parse(now) - Date.parse(until) <= FORMER_ACCESS_MS;

export const NO_LIMITS = { regionIds: null, accessUntil: null };

declareTopics({
  access_ended: {
    icon: 'hourglass',
    one: ({ name, openTasks }) => ({
      title: `Access ended: ${name}`,
      body: `They left ${counted(openTasks, 'open task')}. Hand that work on, or set a later last day.`,
    }),
    many: (count) => `Access ended for ${formatCount(count)} people with open tasks`,
    needs: 'team.manage',
  },
});

const regionIdsField = z
  .array(idField('Region'), { error: 'Regions must be a list, or null for all sites.' })
  .max(MOST_REGIONS, `Choose at most ${formatCount(MOST_REGIONS)} regions.`)
  .transform((ids) => [...new Set(ids)].sort());

/** What an admin may set on an invite or a member, beside the role. */
export const accessSchema = bodyOf({
  regionIds: regionIdsField.nullish(),
  accessUntil: instantField('The last day').nullish(),
});

/** Refuses limits that someone in this `role` cannot have. A region that has since been deleted shows nothing. */
export const requireSoundAccess = ({ role, regionIds, accessUntil }, records) => {
  if ((regionIds || accessUntil) && !mayBeLimited(role)) {
    throw invalidField(regionIds ? 'regionIds' : 'accessUntil', 'An admin sees every site, and has no last day.');
  }
  if (regionIds?.some((id) => !records.get('regions', id))) {
    throw invalidField('regionIds', 'One of those regions is not in this workspace.');
  }
};

/** The fields that give the member these regions from `now` on. */
export const withRegions = (member, regionIds, now) => {
  const isRecent = ({ until }) => isRecentAccess(until, now);
  const formerLimits = [...(member.formerLimits ?? []).filter(isRecent), { regionIds: member.regionIds, until: now }];
  return { regionIds, limitedAt: regionIds && now, formerLimits };
};
