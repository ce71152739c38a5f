import { foldForSearch } from '@field-service/rules';
import { NONE, wordsOf } from '../filters';
import { fieldTextOf } from './field-values';
import { fieldTestOf } from './site-field-filter';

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
};

export const NO_REGION = { id: NONE, name: 'No region' };

export const isFiltering = (filters) => Object.keys(NO_FILTERS).some((name) => filters[name] !== NO_FILTERS[name]);

/** What tells a location from its namesakes, on one line. */
export const detailOf = ({ code, type, address }) => [code, type, address].filter(Boolean).join(' · ');

/** What a search looks through. It is folded once, however many keys are pressed. */
export const searchTextOf = (site) => {
  const { name, code, address, type } = site.location;
  return (site.searchText ??= foldForSearch(
    `${name} ${code ?? ''} ${address ?? ''} ${type ?? ''}${fieldTextOf(site.location, site.siteFields)}`,
  ));
};

/** A test for whether one open task of a site meets all these filters. A plain loop, since phones have no JIT. */
const hasTaskLike =
  ({ status, assigneeId, overdue, urgent }) =>
  ({ tasks, checkedAt }) => {
    for (let index = 0; index < tasks.length; index += 1) {
      const task = tasks[index];
      if (status !== null && task.status !== status) continue;
      if (assigneeId !== null && (task.assigneeId ?? NONE) !== assigneeId) continue;
      if (overdue && !(task.dueAt && task.dueAt < checkedAt)) continue;
      if (!urgent || task.urgent) return true;
    }
    return false;
  };

const both = (first, second) => (site) => first(site) && second(site);

/** A function that tells whether a site passes every filter and contains every word of the search, or null if all do. */
export const predicateOf = (filters) => {
  const { search, regionId, type, status, assigneeId, overdue, urgent, defective, fields } = filters;
  const checks = [];
  if (regionId !== null) checks.push((site) => site.regionId === regionId);
  if (type !== null) checks.push((site) => site.type === type);
  if (defective) checks.push((site) => site.defective > 0);
  // The remembered value is read here, to save a call for each site, which counts on a phone.
  for (const word of wordsOf(search)) checks.push((site) => (site.searchText ?? searchTextOf(site)).includes(word));
  if (fields) checks.push(...fields.map(fieldTestOf));
  const wantsTask = assigneeId !== null || overdue || urgent || (status !== null && status !== 'completed');
  if (wantsTask) checks.push(hasTaskLike(filters));
  else if (status !== null) checks.push((site) => site.status === status);
  return checks.length ? checks.reduce(both) : null;
};
