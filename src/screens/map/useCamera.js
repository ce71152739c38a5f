import { useEffect, useRef } from 'react';
import { useRecords } from '../../stores/records.store';
import { moveMap, useSiteFilters } from '../../stores/site-filters.store';
import { fitGroup } from '../../utils/map/map-markers';

const isBulk = (added, before) => added > Math.min(20, before / 10);

/**
 * Fits the map to the matches when the filters change and when sites arrive in bulk, unless the same action sent it
 * somewhere. A hidden map catches up when it is shown. One more site among many does not pull the map from under a finger.
 */
export const useCamera = (withMap, matches, filters) => {
  const total = useRecords(({ records }) => records.liveLocations);
  const seen = useRef({ filters, total });
  useEffect(() => {
    const before = seen.current;
    const { view, target, filters: latest } = useSiteFilters.getState();
    if (!withMap || filters !== latest) return;
    const grew = isBulk(total - before.total, before.total);
    const wasRefiltered = filters !== before.filters && filters !== target?.filters;
    seen.current = { filters, total };
    if (matches && (grew || wasRefiltered || !view)) moveMap(fitGroup(matches));
  }, [withMap, matches, filters, total]);
};
