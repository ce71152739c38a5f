import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { positionIcon, teammateIcon } from './leaflet/icons';
import { markerLayer } from './leaflet/marker-layer';
import { FILL, inView, showBounds, useLeaflet } from './leaflet/useLeaflet';
import { useLatest } from './useLatest';

const boundsOf = (map) => {
  const bounds = map.getBounds();
  return { west: bounds.getWest(), east: bounds.getEast(), south: bounds.getSouth(), north: bounds.getNorth() };
};

/** Pins and clusters. It opens on `view`, moves whenever `target` changes, and reports where it came to rest. */
const SiteMap = (props) => {
  const { markers, view, target, me, teammates } = props;
  const { element, map, keepTownsClear } = useLeaflet({ scrollWheelZoom: true });
  const latest = useLatest(props);
  const layer = useRef(null);
  const [first] = useState({ view, target });

  useEffect(() => {
    if (!map) return;
    map.on('moveend', () => latest.current.onViewChange(boundsOf(map)));
    layer.current = markerLayer(map, {
      onPress: (marker) => latest.current.onPress(marker),
      onLongPress: (marker) => latest.current.onLongPress(marker),
    });
  }, [map, latest]);

  useEffect(() => {
    if (map) showBounds(map, target === first.target ? first.view : target);
  }, [map, first, target]);

  useEffect(() => {
    if (!map) return;
    layer.current.show(markers);
    keepTownsClear(layer.current.placeNames);
  }, [map, markers, keepTownsClear]);

  useEffect(() => {
    if (!map || !me) return undefined;
    const options = { icon: positionIcon(), interactive: false, keyboard: false, zIndexOffset: 1000 };
    const dot = L.marker(inView(map, me), options).addTo(map);
    return () => void dot.remove();
  }, [map, me, view]);

  useEffect(() => {
    if (!map) return undefined;
    const tags = teammates.map((teammate) => {
      const press = () => latest.current.onTeammatePress(teammate);
      const options = {
        icon: teammateIcon(teammate),
        title: teammate.label,
        zIndexOffset: 1000,
        autoPanOnFocus: false,
      };
      return L.marker(inView(map, teammate), options)
        .on('click', press)
        .on('keydown', ({ originalEvent }) => originalEvent.key === 'Enter' && press())
        .addTo(map);
    });
    return () => tags.forEach((tag) => tag.remove());
  }, [map, teammates, view, latest]);

  return <div ref={element} role="group" aria-label="Map of sites" style={FILL} />;
};

export default SiteMap;
