import { useCallback, useEffect, useRef, useState } from 'react';
import { findMe, RECENT_FIX_MS } from '../../services/position/position';
import { usePosition } from '../../stores/position.store';
import { COARSE_M } from '../../utils/sites/proximity';

const usable = (point) => (point && point.accuracyM <= COARSE_M ? point : null);

/**
 * Looks for the position on opening, and takes any later fix. `fix` is undefined while looking, and null without a
 * usable one. `currentFix()` resolves to the one to save.
 */
export const useVisitFix = () => {
  const [fix, setFix] = useState();
  const latest = useRef(null);
  const adopt = useCallback((search) => {
    const result = search.then(usable);
    latest.current = { at: Date.now(), result };
    result.then((point) => latest.current.result === result && setFix(point));
    return result;
  }, []);
  useEffect(() => {
    adopt(findMe());
    return usePosition.subscribe(({ point }, before) => {
      if (point !== before.point && usable(point)) adopt(Promise.resolve(point));
    });
  }, [adopt]);
  const currentFix = () => (Date.now() - latest.current.at > RECENT_FIX_MS ? adopt(findMe()) : latest.current.result);
  return { fix, currentFix };
};
