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

// Each assignee's id as one character, so that a site's assignees make a short text.
const letters = new Map();
const letterOf = (id) => letters.get(id) ?? letters.set(id, String.fromCharCode(letters.size)).get(id);

export const assigneesOf = (site) =>
  (site.assignees ??= site.tasks.map((task) => letterOf(task.assigneeId ?? NONE)).join(''));

/** A function that tells whether a site passes every filter and contains every word of the search, or null if all do. */
export const testOf = ({ search, regionId, type, status, assigneeId, overdue }) => {
  const assignee = assigneeId !== null && letterOf(assigneeId);
  const tests = [
    regionId !== null && ((site) => site.regionId === regionId),
    type !== null && ((site) => site.type === type),
    status !== null && ((site) => site.status === status),
    overdue && ((site) => site.overdue > 0),
    ...wordsOf(search).map((word) => (site) => (site.searchText ?? searchTextOf(site)).includes(word)),
    assignee && ((site) => (site.assignees ?? assigneesOf(site)).includes(assignee)),
  ].filter(Boolean);
  return tests.length ? tests.reduce((first, next) => (site) => first(site) && next(site)) : null;
};
