import { useDeferredValue, useEffect, useMemo } from 'react';
import { useReady, useSiteIndex } from '../../hooks/useLocal';
import { useSiteStates } from '../../hooks/useProgrammes';
import { useRecords } from '../../stores/records.store';
import { useSiteFilters } from '../../stores/site-filters.store';
import { changesAtOf, siteIndexOf } from '../../utils/sites/site-index';
import { columnsOf, createMatcher, plainGroupOf } from '../../utils/sites/site-matcher';
import { isFilteringByWork, predicateOf, searchTextOf } from '../../utils/sites/site-search';
import { assigneesOf } from '../../utils/sites/site-task-filter';
import { leavesOf } from '../../utils/sites/site-tree';
import { useCamera } from './useCamera';

const FIRST_PAUSE_MS = 500;
const SLICE_MS = 8;

function* choresOf({ byNumber, tree }) {
  for (const site of byNumber) yield site && [searchTextOf(site), assigneesOf(site), changesAtOf(site)];
  for (const leaf of leavesOf(tree)) yield columnsOf(leaf);
}

/** Works out what filters read, in short slices once the map is up, so that the first keystroke is as quick as the rest. */
const prepareFilters = (records) => {
  let timer;
  const work = (chores) => {
    for (const end = Date.now() + SLICE_MS; Date.now() < end;) if (chores.next().done) return;
    timer = setTimeout(work, 0, chores);
  };
  timer = setTimeout(() => work(choresOf(siteIndexOf(records).read(''))), FIRST_PAUSE_MS);
  return () => clearTimeout(timer);
};

const NONE_YET = () => false;

/** Whether the filters ask about work that a first sync has yet to bring. Until it has, no site passes them. */
export const useAwaitsWork = () => {
  const [ready, isByWork] = [useReady(), useSiteFilters(({ filters }) => isFilteringByWork(filters))];
  return !ready && isByWork;
};

/**
 * The site index as `sites`, the filters' `test`, and the group of sites that pass it as `matches` (null for none).
 * Only `withMap` does that group say where its sites are, and does the map follow it. These trail the filters in the
 * store, so a keystroke shows before its results do.
 */
export const useSites = (withMap) => {
  const sites = useSiteIndex();
  const filters = useDeferredValue(useSiteFilters((state) => state.filters));
  const states = useSiteStates(filters.programmeId, Boolean(filters.programmeId || filters.compliance));
  const ready = useReady();
  const awaitsWork = !ready && isFilteringByWork(filters);
  const test = useMemo(() => (awaitsWork ? NONE_YET : predicateOf(filters, states)), [awaitsWork, filters, states]);
  const match = useMemo(() => createMatcher(test), [test]);
  const records = useRecords((state) => state.records);
  useEffect(() => (ready ? prepareFilters(records) : undefined), [ready, records]);
  const matches = withMap ? match(sites) : plainGroupOf(sites, test);
  useCamera(withMap && !awaitsWork, matches, filters);
  return { sites, test, matches };
};
