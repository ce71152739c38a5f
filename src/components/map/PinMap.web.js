import L from 'leaflet';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { mapColours } from '../../theme/map';
import { PIN_IMAGES } from '../../theme/pin-images';
import { boundsForPin, pointOf } from '../../utils/map-bounds';
import { imageIcon } from './leaflet/icons';
import { FILL, showBounds, useLeaflet } from './leaflet/useLeaflet';

/** One position with its radius. With `onChange`, a tap or a drag moves it. */
const PinMap = ({ point, radiusM = 0, onChange, fallbackCentre, style }) => {
  const editable = Boolean(onChange);
  const [element, map] = useLeaflet({ still: !editable });
  const placedHere = useRef(null);
  const place = useRef(null);
  useEffect(() => {
    place.current = ({ lat, lng }) => {
      placedHere.current = pointOf({ latitude: lat, longitude: lng });
      onChange?.(placedHere.current);
    };
  });

  const { lat, lng } = point ?? {};
  const { west, east, south, north } = boundsForPin(point, radiusM, fallbackCentre);
  const follows = !point || lat !== placedHere.current?.lat || lng !== placedHere.current?.lng;
  useEffect(() => {
    if (map && follows) showBounds(map, { west, east, south, north });
  }, [map, follows, west, east, south, north]);

  useEffect(() => {
    map?.on('click', ({ latlng }) => place.current(latlng));
  }, [map]);

  useEffect(() => {
    if (!map || !Number.isFinite(lat) || !Number.isFinite(lng)) return undefined;
    const circle = L.circle([lat, lng], { radius: radiusM, color: mapColours.radius, weight: 1, interactive: false });
    const pin = L.marker([lat, lng], { icon: imageIcon(PIN_IMAGES.chosen), draggable: editable, keyboard: false });
    pin.on('drag', ({ latlng }) => circle.setLatLng(latlng)).on('dragend', () => place.current(pin.getLatLng()));
    const layers = L.layerGroup([circle, pin]).addTo(map);
    return () => void layers.remove();
  }, [map, lat, lng, radiusM, editable]);

  return (
    <View style={[styles.frame, style]}>
      <div ref={element} role="group" aria-label="Site position" style={FILL} />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: radii.card, overflow: 'hidden' } });

export default PinMap;
