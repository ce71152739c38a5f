import { RecordSet } from '@field-service/rules';
import { createSiteIndex } from '../../src/utils/sites/site-index';
import { NO_FILTERS, predicateOf } from '../../src/utils/sites/site-search';
import { createMatcher } from '../../src/utils/sites/site-matcher';

export const NOW = '2027-01-06T09:00:00.000Z';

/** An index over these locations and tasks. Each has its place in the list as its id. */
export const indexOf = (locations, tasks = []) => {
  const records = new RecordSet();
  locations.forEach((one, id) => records.set('locations', id, { id, name: `Site ${id}`, lat: 0, lng: 0, ...one }));
  tasks.forEach((one, id) => records.set('tasks', id, { id, status: 'pending', dueAt: null, ...one }));
  return { records, ...createSiteIndex(records) };
};

export const matchesOf = (index, filters) => createMatcher(predicateOf({ ...NO_FILTERS, ...filters }))(index.read(NOW));

/** Sites in rows of `perRow`, `step` degrees apart. */
export const grid = (count, perRow, step) =>
  Array.from({ length: count }, (_, n) => ({
    name: `Site ${n}`,
    lat: 50 + Math.floor(n / perRow) * step,
    lng: (n % perRow) * step,
  }));
