import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { pinImageOf } from '../../theme/map';
import { boundsOfRegion, coordinateOf, pointOf, regionOf } from '../../utils/map-bounds';
import ClusterMarker from './ClusterMarker';
import TeammateMarker from './TeammateMarker';

const CENTRED = { x: 0.5, y: 0.5 };

/**
 * Pins and clusters. It opens on `view`, moves whenever `target` changes, and reports where it came to rest.
 * Markers have no long-press of their own, so `onLongPress` is given the point that was held.
 */
const SiteMap = ({ markers, view, target, me, teammates, onViewChange, onPress, onLongPress, onTeammatePress }) => {
  const map = useRef(null);
  const [first] = useState({ view, target });
  useEffect(() => {
    if (target !== first.target) map.current?.animateToRegion(regionOf(target), 300);
  }, [first, target]);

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
      {markers.map((marker) => {
        const props = {
          accessibilityLabel: marker.label,
          coordinate: coordinateOf(marker),
          anchor: CENTRED,
          onPress: () => onPress(marker),
        };
        return marker.site ? (
          <Marker key={marker.key} image={pinImageOf(marker.site)} tracksViewChanges={false} {...props} />
        ) : (
          <ClusterMarker key={marker.key} marker={marker} {...props} />
        );
      })}
      {teammates.map((teammate) => (
        <TeammateMarker key={teammate.id} teammate={teammate} onPress={onTeammatePress} />
      ))}
    </MapView>
  );
};

export default SiteMap;
