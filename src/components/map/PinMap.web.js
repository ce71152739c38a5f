import L from 'leaflet';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { mapColours, pinFrame } from '../../theme/map';
import { pointOf } from '../../utils/map/map-bounds';
import { useLatest } from '../useLatest';
import { markerIcon } from './leaflet/icons';
import { boxAt } from './leaflet/labels';
import { FILL, inView, showBounds, useLeaflet } from './leaflet/useLeaflet';
import { CHOSEN_FACE } from './marker-faces';
import { usePinView } from './usePinView';

/** One position with its radius, or without a `point` the `emptyView`. With `onChange`, a tap or a drag moves it. */
const PinMap = (props) => {
  const { point, radiusM, layer, onChange, style, children } = props;
  const { lat, lng } = point ?? {};
  const editable = Boolean(onChange);
  const { element, map, keepTownsClear } = useLeaflet(layer, { still: !editable });
  const show = useMemo(() => map && ((bounds) => showBounds(map, bounds)), [map]);
  const { bounds, place } = usePinView(props, show);
  const latest = useLatest({ bounds, move: (to) => place(pointOf({ latitude: to.lat, longitude: to.lng })) });

  useEffect(() => {
    if (!map) return;
    showBounds(map, latest.current.bounds);
    if (editable) map.on('click', ({ latlng }) => latest.current.move(latlng));
  }, [map, editable, latest]);

  useEffect(() => {
    if (!map || lat === undefined) return undefined;
    const at = inView(map, { lat, lng });
    const circle = L.circle(at, { radius: radiusM, color: mapColours.radius, weight: 1, interactive: false });
    const pin = L.marker(at, { icon: markerIcon(CHOSEN_FACE).icon, draggable: editable, keyboard: false });
    pin.on('drag', ({ latlng }) => circle.setLatLng(latlng)).on('dragend', () => latest.current.move(pin.getLatLng()));
    const layers = L.layerGroup([circle, pin]).addTo(map);
    keepTownsClear(() => [boxAt(map, at)]);
    return () => void layers.remove();
  }, [map, lat, lng, radiusM, editable, latest, keepTownsClear]);

  return (
    <View style={[pinFrame, style]}>
      <div ref={element} role="group" aria-label="Site position" style={FILL} />
      {children}
    </View>
  );
};

export default PinMap;
