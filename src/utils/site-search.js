import { fold } from '@field-service/rules';
import { NONE, wordsOf } from './filters';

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

const assigneeOf = (task) => task.assigneeId ?? NONE;

/** A function that tells whether a site passes every filter and contains every word of the search. */
export const testOf = ({ search, regionId, type, status, assigneeId, overdue }) => {
  const tests = [
    regionId !== null && ((site) => site.regionId === regionId),
    type !== null && ((site) => site.type === type),
    status !== null && ((site) => site.status === status),
    overdue && ((site) => site.overdue > 0),
    ...wordsOf(search).map((word) => (site) => (site.searchText ?? searchTextOf(site)).includes(word)),
    assigneeId !== null && ((site) => (site.assigneeIds ??= site.tasks.map(assigneeOf)).includes(assigneeId)),
  ].filter(Boolean);
  return tests.length ? tests.reduce((first, next) => (site) => first(site) && next(site)) : () => true;
};
