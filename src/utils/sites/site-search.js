import { fold } from '@field-service/rules';
import { NONE, wordsOf } from '../filters';

export const NO_FILTERS = { search: '', regionId: null, type: null, status: null, assigneeId: null, overdue: false };

export const NO_REGION = { id: NONE, name: 'No region' };

export const isFiltering = (filters) => Object.keys(NO_FILTERS).some((name) => filters[name] !== NO_FILTERS[name]);

/** What tells a location from its namesakes, on one line. */
export const detailOf = ({ code, type, address }) => [code, type, address].filter(Boolean).join(' · ');

/** What a search looks through. It is folded once, however many keys are pressed. */
export const searchTextOf = (site) => {
  const { name, code, address, type } = site.location;
  return (site.searchText ??= fold(`${name} ${code ?? ''} ${address ?? ''} ${type ?? ''}`));
};

/** The ids of the people who have an open task at the site, with NONE for an unassigned one. */
export const assigneesOf = (site) => (site.assignees ??= site.tasks.map((task) => task.assigneeId ?? NONE));

const both = (first, second) => (site) => first(site) && second(site);

/** A function that tells whether a site passes every filter and contains every word of the search, or null if all do. */
export const predicateOf = ({ search, regionId, type, status, assigneeId, overdue }) => {
  const checks = [];
  if (regionId !== null) checks.push((site) => site.regionId === regionId);
  if (type !== null) checks.push((site) => site.type === type);
  if (status !== null) checks.push((site) => site.status === status);
  if (overdue) checks.push((site) => site.overdue > 0);
  // The remembered value is read here, to save a call for each site, which counts on a phone.
  for (const word of wordsOf(search)) checks.push((site) => (site.searchText ?? searchTextOf(site)).includes(word));
  if (assigneeId !== null) checks.push((site) => (site.assignees ?? assigneesOf(site)).includes(assigneeId));
  return checks.length ? checks.reduce(both) : null;
};
