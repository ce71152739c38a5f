import { COMPLIANCE_LABELS, complianceOn } from '@field-service/rules';
import { NONE } from '../filters';

const LOOKS = {
  overdue: { colour: 'danger', glyph: 'cross' },
  never: { colour: 'cream', glyph: 'dot' },
  due_soon: { colour: 'warning', glyph: 'clock' },
  in_date: { colour: 'completed', glyph: 'tick' },
};

/** From the worst to the best, each with the name of its `colour` in the theme and its `glyph` on the map. */
export const COMPLIANCE_STATES = Object.entries(COMPLIANCE_LABELS).map(([id, title]) => ({
  id,
  title,
  word: title.toLowerCase(),
  ...LOOKS[id],
}));

const RANKS = Object.fromEntries(COMPLIANCE_STATES.map(({ id }, rank) => [id, rank]));

const isLive = ({ deleted }) => !deleted;

export const liveProgrammes = (records) => records.all('programmes').filter(isLive);

/** Where each site that the programme covers stands in it. */
export const standingsOf = (records, { id }) => records.where('programmeSites', 'programmeId', id).filter(isLive);

/** By site id, its state today in that programme, or with no `programmeId` its worst state in any. */
export const statesBySite = (records, today, programmeId) => {
  const states = new Map();
  for (const programme of liveProgrammes(records)) {
    if (programmeId && programme.id !== programmeId) continue;
    const stateOf = complianceOn(today, programme);
    standingsOf(records, programme).forEach((standing) => {
      const state = stateOf(standing);
      const other = states.get(standing.locationId);
      if (!other || RANKS[state] < RANKS[other]) states.set(standing.locationId, state);
    });
  }
  return states;
};

/** A programme's sites, each as `{site, standing, state, regionId}`. */
export const sitesOf = (records, programme, today) => {
  const stateOf = complianceOn(today, programme);
  return standingsOf(records, programme)
    .map((standing) => {
      const site = records.get('locations', standing.locationId);
      return { site, standing, state: stateOf(standing), regionId: site?.regionId ?? NONE };
    })
    .filter(({ site }) => site && !site.deleted);
};

const noCounts = () => ({ total: 0, overdue: 0, never: 0, due_soon: 0, in_date: 0 });

/** How many of those sites are in each state, and their `total`: in `all`, and in the map `byRegion`. */
export const countStates = (sites) => {
  const [all, byRegion] = [noCounts(), new Map()];
  for (const { state, regionId } of sites) {
    if (!byRegion.has(regionId)) byRegion.set(regionId, noCounts());
    for (const counts of [all, byRegion.get(regionId)]) {
      counts.total += 1;
      counts[state] += 1;
    }
  }
  return { all, byRegion };
};

/** A site that is due soon is still up to date. Rounded down, so that 100% means every site. */
export const percentUpToDate = (counts) => Math.floor((100 * (counts.in_date + counts.due_soon)) / counts.total);
