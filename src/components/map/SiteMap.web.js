import L from 'leaflet';
import { useEffect, useRef } from 'react';
import { positionIcon } from './leaflet/icons';
import { markerLayer } from './leaflet/marker-layer';
import { FILL, showBounds, useLeaflet } from './leaflet/useLeaflet';

const boundsOf = (map) => {
  const bounds = map.getBounds();
  return { west: bounds.getWest(), east: bounds.getEast(), south: bounds.getSouth(), north: bounds.getNorth() };
};

/** Pins and clusters. It opens on `view`, moves whenever `target` changes, and reports where it came to rest. */
const SiteMap = (props) => {
  const { markers, target, me } = props;
  const [element, map] = useLeaflet({ scrollWheelZoom: true });
  const latest = useRef(props);
  const showMarkers = useRef(null);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (!map) return;
    map.on('moveend', () => latest.current.onViewChange(boundsOf(map)));
    showMarkers.current = markerLayer(map, {
      onPress: (marker) => latest.current.onPress(marker),
      onLongPress: (marker) => latest.current.onLongPress(marker),
    });
  }, [map]);

  // Setting a target sets the view too, so the view is where a new map and a moved one should both go.
  useEffect(() => {
    if (map) showBounds(map, latest.current.view);
  }, [map, target]);

  useEffect(() => {
    if (map) showMarkers.current(markers);
  }, [map, markers]);

  useEffect(() => {
    if (!map || !me) return undefined;
    const dot = L.marker(me, { icon: positionIcon(), interactive: false, keyboard: false }).addTo(map);
    return () => void dot.remove();
  }, [map, me]);

  return <div ref={element} role="group" aria-label="Map of sites" style={FILL} />;
};

export default SiteMap;
