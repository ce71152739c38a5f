import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { CENTRED, pinImageOf } from '../../theme/map';
import { boundsOfRegion, coordinateOf, pointOf, regionOf } from '../../utils/map/map-bounds';
import { lookOf } from './cluster-look';
import ClusterMarker from './ClusterMarker';
import TeammateMarker from './TeammateMarker';
import { useLatest } from './useLatest';

const looksTheSame = ({ marker: a }, { marker: b }) => lookOf(a) === lookOf(b) && a.lat === b.lat && a.lng === b.lng;

const SiteMarker = memo(({ marker, onPress }) => {
  const props = {
    accessibilityLabel: marker.label,
    coordinate: coordinateOf(marker),
    onPress: () => onPress(marker.key),
  };
  return marker.site ? (
    <Marker image={pinImageOf(marker.site)} anchor={CENTRED} tracksViewChanges={false} {...props} />
  ) : (
    <ClusterMarker marker={marker} {...props} />
  );
}, looksTheSame);

/**
 * Pins and clusters. It opens on `view`, moves whenever `target` changes, and reports where it came to rest.
 * Markers have no long-press of their own, so `onLongPress` is given the point that was held.
 */
const SiteMap = ({ markers, view, target, me, teammates, onViewChange, onPress, onLongPress, onTeammatePress }) => {
  const map = useRef(null);
  const [first] = useState({ view, target });
  useEffect(() => {
    if (target && target !== first.target) map.current?.animateToRegion(regionOf(target), 300);
  }, [first, target]);

  const latest = useLatest({ markers, onPress });
  const press = useCallback(
    (key) => {
      const marker = latest.current.markers.find((one) => one.key === key);
      if (marker) latest.current.onPress(marker);
    },
    [latest],
  );

  return (
    <MapView
      ref={map}
      testID="site-map"
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(first.view)}
      userInterfaceStyle="dark"
      showsUserLocation={Boolean(me)}
      showsMyLocationButton={false}
      showsScale
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onViewChange(boundsOfRegion(region))}
      onLongPress={({ nativeEvent }) => onLongPress(pointOf(nativeEvent.coordinate))}
    >
      {markers.map((marker) => (
        <SiteMarker key={marker.key} marker={marker} onPress={press} />
      ))}
      {teammates.map((teammate) => (
        <TeammateMarker key={teammate.id} teammate={teammate} onPress={onTeammatePress} />
      ))}
    </MapView>
  );
};

export default SiteMap;
