import { byName } from '../utils/format';
import { countStates, liveProgrammes, sitesOf, statesBySite } from '../utils/programmes/compliance';
import { useLocal, useRecord } from './useLocal';
import { useToday } from './useMyDay';

const STANDINGS = ['programmes', 'programmeSites'];

/** The programmes that have not been deleted, by title. */
export const useProgrammes = () =>
  useLocal(['programmes'], ['programmes'], (records) =>
    liveProgrammes(records).sort((a, b) => byName({ name: a.title }, { name: b.title })),
  );

/** Undefined once it is deleted, and on a device that holds no programmes. */
export const useProgramme = (id) => {
  const programme = useRecord('programmes', id);
  return programme?.deleted ? undefined : programme;
};

/** A programme's `sites` with their states, counted in `all` and `byRegion`. */
export const useProgrammeSites = (programme) => {
  const today = useToday();
  return useLocal(['programmeSites', programme.id, today], [...STANDINGS, 'locations'], (records) => {
    const sites = sitesOf(records, programme, today);
    return { sites, ...countStates(sites) };
  });
};

/** Each site's state by its id. It is null, and costs nothing, unless it `isNeeded`. */
export const useSiteStates = (programmeId, isNeeded) => {
  const today = useToday();
  return useLocal(['siteStates', programmeId, today, isNeeded], isNeeded ? STANDINGS : [], (records) =>
    isNeeded ? statesBySite(records, today, programmeId) : null,
  );
};
