import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSiteFilters } from '../../stores/site-filters.store';
import { fitBounds } from '../../utils/map-bounds';

/**
 * Where the map is sent. It fits the matches when the filters change, and when sites were added while the user was
 * on another screen or arrive in bulk. A colleague's new site does not pull the map from under a finger.
 */
export const useCamera = (matches, filters, total) => {
  const focused = useIsFocused();
  const [target, setTarget] = useState(null);
  const moveTo = useCallback((bounds) => {
    useSiteFilters.setState({ view: bounds });
    setTarget({ ...bounds });
  }, []);

  const seen = useRef({ filters, total });
  useEffect(() => {
    // A map behind another screen has no size to fit to, so this waits for the user's return.
    if (!focused) {
      seen.current.away = true;
      return;
    }
    const before = seen.current;
    seen.current = { filters, total };
    const grew = total - before.total > (before.away ? 0 : before.total / 10);
    if (matches.length && (grew || filters !== before.filters || !useSiteFilters.getState().view)) {
      moveTo(fitBounds(matches));
    }
  }, [matches, filters, total, focused, moveTo]);

  return { target, moveTo };
};
