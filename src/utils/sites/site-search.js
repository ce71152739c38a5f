import { foldForSearch } from '@field-service/rules';
import { NONE, wordsOf } from '../filters';
import { fieldTextOf } from './field-values';
import { fieldFilterFor } from './site-field-filter';
import { taskFilterFor } from './site-task-filter';

export const NO_FILTERS = {
  search: '',
  regionId: null,
  type: null,
  status: null,
  assigneeId: null,
  overdue: false,
  urgent: false,
  defective: false,
  fields: null,
  programmeId: null,
  compliance: null,
};

export const NO_REGION = { id: NONE, name: 'No region' };

export const isFiltering = (filters) => Object.keys(NO_FILTERS).some((name) => filters[name] !== NO_FILTERS[name]);

const WORK_FILTERS = ['status', 'assigneeId', 'overdue', 'urgent', 'defective', 'programmeId', 'compliance'];

/** Whether any filter asks about tasks, defects or programmes, which a first sync brings after the sites. */
export const isFilteringByWork = (filters) => WORK_FILTERS.some((name) => filters[name] !== NO_FILTERS[name]);

/** What tells a location from its namesakes, on one line. */
export const detailOf = ({ code, type, address }) => [code, type, address].filter(Boolean).join(' · ');

/** What a search looks through. It is folded once, however many keys are pressed. */
export const searchTextOf = (site) => {
  const { name, code, address, type } = site.location;
  return (site.searchText ??= foldForSearch(
    `${name} ${code ?? ''} ${address ?? ''} ${type ?? ''}${fieldTextOf(site.location, site.siteFields)}`,
  ));
};

// A plain loop, and the remembered text is read here, because each call for each site counts on a phone.
const containsAll = (words) => (site) => {
  const text = site.searchText ?? searchTextOf(site);
  let index = 0;
  while (text.includes(words[index])) if ((index += 1) === words.length) return true;
  return false;
};

const bothOf = (first, second) => (site) => first(site) && second(site);

const allOf = (checks) => (checks.length ? checks.reduce(bothOf) : null);

/**
 * A function that tells whether a site passes every filter and contains every word of the search, or null if all do.
 * To filter by programme or compliance, it needs the sites' `states` in that programme.
 * With a search, it names one `word` and the test for the `rest`, so that a sweep can look for that word by itself.
 */
export const predicateOf = (filters, states) => {
  const { search, regionId, type, defective, fields, programmeId, compliance } = filters;
  const checks = [];
  if (regionId !== null) checks.push((site) => site.regionId === regionId);
  if (type !== null) checks.push((site) => site.type === type);
  if (defective) checks.push((site) => site.defective > 0);
  if (compliance) checks.push((site) => states.get(site.id) === compliance);
  else if (programmeId) checks.push((site) => states.has(site.id));
  const [word, ...otherWords] = wordsOf(search).sort((a, b) => b.length - a.length);
  if (otherWords.length) checks.push(containsAll(otherWords));
  if (fields) checks.push(...fields.map(fieldFilterFor));
  const passesTaskFilter = taskFilterFor(filters);
  if (passesTaskFilter) checks.push(passesTaskFilter);
  if (!word) return allOf(checks);
  return Object.assign(allOf([containsAll([word]), ...checks]), { word, rest: allOf(checks) });
};
