import { useDeferredValue, useEffect, useMemo } from 'react';
import { useNow } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { useSiteFilters } from '../../stores/site-filters.store';
import { siteIndexOf } from '../../utils/site-index';
import { searchTextOf, testOf } from '../../utils/site-search';
import { createMatcher } from '../../utils/site-tree';

const FIRST_PAUSE_MS = 500;
const SITES_PER_SLICE = 1000;

/** Folds the sites' text in short slices once the map is up, so that the first keystroke is as quick as the rest. */
const prepareSearch = (allSites) => {
  let timer;
  const fold = (sites) => {
    sites.splice(-SITES_PER_SLICE).forEach(searchTextOf);
    if (sites.length) timer = setTimeout(fold, 0, sites);
  };
  timer = setTimeout(() => fold(allSites()), FIRST_PAUSE_MS);
  return () => clearTimeout(timer);
};

/**
 * The site index as `sites`, the filters' `test`, and the group of sites that pass it as `matches` (null for none).
 * These trail `filters` in the store, so a keystroke shows before its results do.
 */
export const useSites = () => {
  const now = useNow();
  const sites = useRecords(({ records }) => siteIndexOf(records).read(now));
  const filters = useDeferredValue(useSiteFilters((state) => state.filters));
  const test = useMemo(() => testOf(filters), [filters]);
  const match = useMemo(() => createMatcher(test), [test]);
  const { all } = sites;
  useEffect(() => prepareSearch(all), [all]);
  return { sites, filters, test, matches: match(sites.tree) };
};
