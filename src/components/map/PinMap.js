import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colours, radii } from '../../theme';
import { mapColours } from '../../theme/map';
import { PIN_IMAGES } from '../../theme/pin-images';
import { boundsForPin, coordinateOf, pointOf, regionOf } from '../../utils/map-bounds';
import Notice from '../Notice';
import { canShowMap, NO_MAP } from './map-support';

/** One position with its radius. With `onChange`, a tap or a drag moves it. */
const PinMap = ({ point, radiusM = 0, onChange, fallbackCentre, style }) => {
  const map = useRef(null);
  const placedHere = useRef(null);
  const region = regionOf(boundsForPin(point, radiusM, fallbackCentre));
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const follows = !point || point.lat !== placedHere.current?.lat || point.lng !== placedHere.current?.lng;
  useEffect(() => {
    if (follows) map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, 200);
  }, [follows, latitude, longitude, latitudeDelta, longitudeDelta]);

  if (!canShowMap()) return <Notice colour={colours.warning}>{NO_MAP}</Notice>;
  const place = ({ nativeEvent }) => {
    placedHere.current = pointOf(nativeEvent.coordinate);
    onChange(placedHere.current);
  };
  return (
    <View style={[styles.frame, style]} pointerEvents={onChange ? 'auto' : 'none'}>
      <MapView
        ref={map}
        accessibilityLabel="Site position"
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        onPress={onChange && place}
      >
        {point && (
          <Circle
            center={coordinateOf(point)}
            radius={radiusM}
            strokeColor={mapColours.radius}
            fillColor={mapColours.radiusFill}
          />
        )}
        {point && (
          <Marker
            coordinate={coordinateOf(point)}
            image={PIN_IMAGES.chosen}
            anchor={{ x: 0.5, y: 0.5 }}
            draggable={Boolean(onChange)}
            onDragEnd={place}
          />
        )}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: radii.card, overflow: 'hidden' } });

export default PinMap;
