import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { colours } from '../../theme';
import { CLEARANCE } from '../../utils/map/map-bounds';
import { useLatest } from '../useLatest';
import { positionIcon } from './leaflet/icons';
import { markerLayer } from './leaflet/marker-layer';
import { FILL, inView, showBounds, useLeaflet } from './leaflet/useLeaflet';

const PAN_CLEAR = {
  paddingTopLeft: [CLEARANCE.sides, CLEARANCE.top],
  paddingBottomRight: [CLEARANCE.sides, CLEARANCE.bottom],
  animate: false,
};

const boundsOf = (map) => {
  const bounds = map.getBounds();
  return { west: bounds.getWest(), east: bounds.getEast(), south: bounds.getSouth(), north: bounds.getNorth() };
};

/**
 * Markers and lines. It opens on `view`, moves whenever `target` changes, and reports where it came to rest. It brings a
 * new `pin` into view, and keeps it there when a panel takes part of its room.
 */
const SiteMap = (props) => {
  const { markers, lines, view, target, pin, me } = props;
  const { element, map, keepTownsClear } = useLeaflet(props.layer, { scrollWheelZoom: true, freeCorner: 'bottomleft' });
  const latest = useLatest(props);
  const layer = useRef(null);
  const [firstTarget] = useState(target);

  useEffect(() => {
    if (!map) return;
    map.on('moveend', () => latest.current.onViewChange(boundsOf(map)));
    map.on('creditwrap', ({ height }) => latest.current.onCreditWrap?.(height));
    layer.current = markerLayer(map, {
      onPress: (marker) => latest.current.onPress(marker),
      onLongPress: (marker) => latest.current.onLongPress(marker),
    });
  }, [map, latest]);

  useEffect(() => {
    if (map) showBounds(map, target && target !== firstTarget ? target : latest.current.view);
  }, [map, firstTarget, target, latest]);

  useEffect(() => {
    if (!map || !pin) return undefined;
    const showPin = () => map.panInside(inView(map, pin), PAN_CLEAR);
    showPin();
    map.on('resize', showPin);
    return () => void map.off('resize', showPin);
  }, [map, pin]);

  useEffect(() => {
    if (!map) return;
    layer.current.show(markers);
    layer.current.placeNames();
  }, [map, markers]);

  // A selection or a change of status leaves the markers where they are, and so the towns' names too.
  const places = markers.map(({ key, name, lat, lng }) => [key, name, lat, lng]).join();
  useEffect(() => {
    if (map) keepTownsClear(layer.current.placeNames);
  }, [map, places, keepTownsClear]);

  useEffect(() => {
    if (!map || !me) return undefined;
    const options = { icon: positionIcon(), interactive: false, keyboard: false };
    const dot = L.marker(inView(map, me), options).addTo(map);
    return () => void dot.remove();
  }, [map, me, view]);

  useEffect(() => {
    if (!map) return undefined;
    const drawn = lines.map(({ points, colour = colours.cream }) =>
      L.polyline(points, { color: colour, weight: 3, opacity: 0.9, interactive: false }).addTo(map),
    );
    return () => drawn.forEach((line) => line.remove());
  }, [map, lines]);

  return <div ref={element} role="group" aria-label="Map of sites" style={FILL} />;
};

export default SiteMap;
