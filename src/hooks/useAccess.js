import { actingAt, can, isLimited } from '@field-service/rules';
import { useRecords } from '../stores/records.store';
import { assignmentWarning, limitPhrasesOf } from '../utils/access';
import { useAll, useMe, useNow, useRecord, useZone } from './useLocal';

/** The signed-in member with the rights that they have at this site, which are fewer outside their regions. */
export const useMeAt = (siteId) => actingAt(useMe(), useRecord('locations', siteId));

export const useCanAt = (action, siteId) => can(useMeAt(siteId), action);

export const useIsLimited = () => isLimited(useMe());

/** As `useCan`, for adding something: a limited member needs a region to put it in. */
export const useCanAdd = (action) => {
  const me = useMe();
  const hasRegion = useAll('regions').length > 0;
  return can(me, action) && (hasRegion || !isLimited(me));
};

const useSetting = () => {
  useRecords(({ versions }) => `${versions.members} ${versions.regions}`);
  return { records: useRecords.getState().records, zone: useZone(), now: useNow() };
};

/** Returns a function that gives a member's or an invite's limits as short phrases. */
export const useLimitPhrases = () => {
  const setting = useSetting();
  return (person) => limitPhrasesOf(person, setting);
};

/** Returns `(userId, siteIds)`, which gives the sentence to show before that person gets work there, or null. */
export const useAssignmentWarning = () => {
  const setting = useSetting();
  return (userId, siteIds) => assignmentWarning(userId, siteIds, setting);
};
