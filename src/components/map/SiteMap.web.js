import L from 'leaflet';
import { useEffect, useRef } from 'react';
import { positionIcon, teammateIcon } from './leaflet/icons';
import { markerLayer } from './leaflet/marker-layer';
import { FILL, showBounds, useLeaflet } from './leaflet/useLeaflet';

const boundsOf = (map) => {
  const bounds = map.getBounds();
  return { west: bounds.getWest(), east: bounds.getEast(), south: bounds.getSouth(), north: bounds.getNorth() };
};

/** Pins and clusters. It opens on `view`, moves whenever `target` changes, and reports where it came to rest. */
const SiteMap = (props) => {
  const { markers, target, me, teammates } = props;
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

  useEffect(() => {
    if (!map) return undefined;
    const tags = teammates.map((teammate) => {
      const press = () => latest.current.onTeammatePress(teammate);
      return L.marker([teammate.lat, teammate.lng], {
        icon: teammateIcon(teammate),
        title: teammate.label,
        zIndexOffset: 1000,
        autoPanOnFocus: false,
      })
        .on('click', press)
        .on('keydown', ({ originalEvent }) => originalEvent.key === 'Enter' && press())
        .addTo(map);
    });
    return () => tags.forEach((tag) => tag.remove());
  }, [map, teammates]);

  return <div ref={element} role="group" aria-label="Map of sites" style={FILL} />;
};

export default SiteMap;
