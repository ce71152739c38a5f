import { holdsTaskAt } from '@field-service/rules';

/** Whether the task cannot be removed, because its running programme would make it again. */
export const isHeldByProgramme = (records, { programmeId, locationId }) => {
  const programme = programmeId && records.get('programmes', programmeId);
  const site = programme && records.get('locations', locationId);
  return Boolean(site) && holdsTaskAt(programme, site);
};
