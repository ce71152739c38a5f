import { useEffect, useRef, useState } from 'react';
import { findMe, findMeQuietly } from '../../services/position/position';
import { usePosition } from '../../stores/position.store';
import { precise } from '../checklist/finishing';

// A search that has just failed would only keep the user waiting again.
const RETRY_AFTER_MS = 30_000;

/**
 * Looks for the position on opening, and follows it. `fix` is undefined while looking, and null without a precise one.
 * `currentFix()` resolves to where the device is now, which may be far from where the sheet was opened.
 */
export const useVisitFix = () => {
  const [fix, setFix] = useState();
  const firstSearch = useRef(null);
  const failedAt = useRef(0);
  useEffect(() => {
    const adopt = (point) => {
      firstSearch.current = null;
      failedAt.current = point ? 0 : Date.now();
      setFix(precise(point));
      return precise(point);
    };
    firstSearch.current = findMe().then(adopt);
    return usePosition.subscribe(({ point }, before) => point !== before.point && adopt(point));
  }, []);
  const currentFix = () =>
    firstSearch.current ?? (Date.now() - failedAt.current < RETRY_AFTER_MS ? null : findMeQuietly().then(precise));
  return { fix, currentFix };
};
