import { useEffect, useRef } from 'react';
import { boundsAround } from '../../utils/map/map-bounds';

// The map zooms in steps, so that between them the circle is seen to grow.
const REACHES_M = [600, 1300, 2400];

const reachOf = (radiusM) => REACHES_M.find((reach) => radiusM < reach * 0.85) ?? REACHES_M.at(-1);

/**
 * What a pin's own map shows, as `bounds`. `show(bounds)` is called when the pin moves or its circle outgrows the
 * view. The map stays still for a move made on the map itself, which it reports through `place(point)`.
 */
export const usePinView = ({ point, radiusM, emptyView, onChange }, show) => {
  const { lat, lng } = point ?? {};
  const reach = reachOf(radiusM);
  const placed = useRef(null);
  useEffect(() => {
    const isOwnMove = placed.current?.lat === lat && placed.current?.lng === lng;
    placed.current = null;
    if (lat !== undefined && !isOwnMove) show?.(boundsAround({ lat, lng }, reach));
  }, [lat, lng, reach, show]);
  const place = (to) => onChange((placed.current = to));
  return { bounds: point ? boundsAround(point, reach) : emptyView, place };
};
