import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Polyline } from 'react-native-maps';
import { colours } from '../../theme';
import { boundsOfRegion, coordinateOf, pointOf, regionOf } from '../../utils/map/map-bounds';
import { useLatest } from '../useLatest';
import DrawnMarker from './DrawnMarker';
import { faceOf, lookOf } from './marker-faces';
import NativeMap from './NativeMap';

const looksTheSame = ({ marker: a }, { marker: b }) => lookOf(a) === lookOf(b) && a.lat === b.lat && a.lng === b.lng;

const MapMarker = memo(
  ({ marker, onPress }) => (
    <DrawnMarker
      face={faceOf(marker)}
      label={marker.label}
      caption={marker.region && marker.name}
      coordinate={coordinateOf(marker)}
      onPress={() => onPress(marker.key)}
    />
  ),
  looksTheSame,
);

/**
 * Markers and lines over a `layer`. It opens on `view`, moves whenever `target` changes, and reports where it came to
 * rest. Markers have no long-press of their own, so `onLongPress` is given the point that was held. A new `pin` is
 * brought to the middle, which stays in view when a panel takes part of the map's room.
 */
const SiteMap = ({ markers, lines, layer, isCovered, view, target, pin, me, onViewChange, onPress, onLongPress }) => {
  const map = useRef(null);
  const [firstTarget] = useState(target);
  useEffect(() => {
    if (target && target !== firstTarget) map.current?.animateToRegion(regionOf(target), 300);
  }, [firstTarget, target]);

  const latest = useLatest({ markers, onPress });
  useEffect(() => {
    if (pin) map.current?.animateCamera({ center: coordinateOf(pin) }, { duration: 300 });
  }, [pin]);

  const press = useCallback(
    (key) => {
      const marker = latest.current.markers.find((one) => one.key === key);
      if (marker) latest.current.onPress(marker);
    },
    [latest],
  );

  return (
    <NativeMap
      ref={map}
      testID="site-map"
      bounds={view}
      layer={layer}
      isCovered={isCovered}
      showsUserLocation={Boolean(me)}
      showsMyLocationButton={false}
      showsScale
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={(region) => onViewChange(boundsOfRegion(region))}
      onLongPress={({ nativeEvent }) => onLongPress(pointOf(nativeEvent.coordinate))}
    >
      {lines.map(({ key, colour = colours.cream, points }) => (
        <Polyline
          key={key}
          testID="route-line"
          coordinates={points.map(coordinateOf)}
          strokeColor={colour}
          strokeWidth={3}
        />
      ))}
      {markers.map((marker) => (
        <MapMarker key={marker.key} marker={marker} onPress={press} />
      ))}
    </NativeMap>
  );
};

export default SiteMap;
