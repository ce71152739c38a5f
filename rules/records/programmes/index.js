import { thoseWho } from '../../access/audiences.js';
import { Kind, NEVER } from '../../engine/kind.js';
import { PROGRAMME_FIELDS } from './fields.js';
import { programmeOperations } from './operations.js';

export * from './coverage.js';
export * from './fields.js';
export * from './schedule.js';

/** Work that repeats at a set of sites. Where each site stands is in `programmeSites`. */
export const programmes = new Kind({
  name: 'programmes',
  noun: 'programme',
  fields: PROGRAMME_FIELDS,
  visibility: thoseWho('programme.see'),
  // One that lists its regions, or its sites as a repeating task does, is seen with any of them.
  underLimit: {
    siteIdFields: ['locationIds', 'excludedIds'],
    regionIdFields: ['regionIds'],
    isSeen: ({ locationIds, regionIds }, member, isInScope) =>
      locationIds.length
        ? locationIds.some(isInScope)
        : !regionIds.length || regionIds.some((id) => member.regionIds.includes(id)),
    view: ({ locationIds, excludedIds }, member, isInScope) => ({
      locationIds: locationIds.filter(isInScope),
      excludedIds: excludedIds.filter(isInScope),
    }),
  },
  ageing: NEVER,
  isFew: true,
  operations: programmeOperations,
  reads: { list: true, one: true },
});
