import { byUrgency, fold, isOpen, isOverdue } from '@field-service/rules';

export const NO_FILTERS = { search: '', regionId: null, type: null, status: null, assigneeId: null, overdue: false };

/** Stands for "no region" or "no assignee" in a filter, where null means "any". */
export const NONE = 'none';

export const isFiltering = (filters) => Object.keys(NO_FILTERS).some((name) => filters[name] !== NO_FILTERS[name]);

/** For each site with open tasks: the most urgent one, how many there are and who has them. */
export const openWorkBySite = (tasks) => {
  const work = new Map();
  for (const task of tasks) {
    if (!isOpen(task)) continue;
    if (!work.has(task.locationId)) work.set(task.locationId, { urgent: task, assigneeIds: [] });
    const entry = work.get(task.locationId);
    entry.assigneeIds.push(task.assigneeId ?? NONE);
    if (byUrgency(task, entry.urgent) < 0) entry.urgent = task;
  }
  return work;
};

/** A location as the map and the list show it. */
export const siteOf = (location, work, now) => ({
  id: location.id,
  name: location.name,
  lat: location.lat,
  lng: location.lng,
  regionId: location.regionId ?? NONE,
  location,
  status: work?.urgent.status ?? 'completed',
  overdue: Boolean(work) && isOverdue(work.urgent, now),
  openTasks: work?.assigneeIds.length ?? 0,
  assigneeIds: work?.assigneeIds ?? [],
});

// Records are never mutated, so each is folded once however many keys are pressed.
const searchTexts = new WeakMap();
const searchTextOf = (location) => {
  if (!searchTexts.has(location)) {
    const { name, code, address, type } = location;
    searchTexts.set(location, fold([name, code, address, type].filter(Boolean).join(' ')));
  }
  return searchTexts.get(location);
};

/** The sites that pass every filter and contain every word of the search. */
export const filterSites = (sites, { search, regionId, type, status, assigneeId, overdue }) => {
  const words = fold(search).split(/\s+/).filter(Boolean);
  return sites.filter(
    (site) =>
      (regionId === null || site.regionId === regionId) &&
      (type === null || site.location.type === type) &&
      (status === null || site.status === status) &&
      (assigneeId === null || site.assigneeIds.includes(assigneeId)) &&
      (!overdue || site.overdue) &&
      words.every((word) => searchTextOf(site.location).includes(word)),
  );
};

/** `{region, sites}` in the order of `regions`, then the sites with no region. Empty groups are left out. */
export const groupByRegion = (sites, regions) => {
  const groups = new Map(
    [...regions, { id: NONE, name: 'No region' }].map((region) => [region.id, { region, sites: [] }]),
  );
  sites.forEach((site) => (groups.get(site.regionId) ?? groups.get(NONE)).sites.push(site));
  return [...groups.values()].filter((group) => group.sites.length);
};
