import { coverageOf, memoised } from '@field-service/rules';

/** Returns a function that tells whether a task cannot be removed, because its running programme would make it again. */
export const heldByProgramme = (records) => {
  const coverageBy = memoised((id) => {
    const programme = records.get('programmes', id);
    return programme && !programme.paused ? coverageOf(programme) : () => false;
  });
  return ({ programmeId, locationId }) => {
    const site = programmeId && records.get('locations', locationId);
    return Boolean(site) && coverageBy(programmeId)(site);
  };
};
