import { MINUTE_MS } from '@field-service/rules';
import { useCallback, useEffect, useRef, useState } from 'react';
import { findMe } from '../../services/position';

// A vaguer fix, such as the phone's "approximate location", cannot show that someone was at a site.
const COARSE_M = 500;
const STALE_MS = 2 * MINUTE_MS;

/** Looks for the position on opening. `fix` is undefined while looking, and null without a usable one. */
export const useVisitFix = () => {
  const [fix, setFix] = useState();
  const search = useRef(null);
  const currentFix = useCallback(() => {
    if (!search.current || Date.now() - search.current.began > STALE_MS) {
      const result = findMe().then((found) => (found && found.accuracyM <= COARSE_M ? found : null));
      result.then(setFix);
      search.current = { began: Date.now(), result };
    }
    return search.current.result;
  }, []);
  useEffect(() => {
    currentFix();
  }, [currentFix]);
  return { fix, currentFix };
};
