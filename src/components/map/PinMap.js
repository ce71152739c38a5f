import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { CENTRED, mapColours, pinFrame } from '../../theme/map';
import { PIN_IMAGES } from '../../theme/pin-images';
import { coordinateOf, pointOf, regionOf } from '../../utils/map/map-bounds';
import { canShowMap } from './map-support';
import { usePinView } from './usePinView';

/** One position with its radius, or without a `point` the `emptyView`. With `onChange`, a tap or a drag moves it. */
const PinMap = (props) => {
  const { point, radiusM, onChange, style } = props;
  const map = useRef(null);
  const show = useCallback((bounds) => map.current?.animateToRegion(regionOf(bounds), 200), []);
  const { bounds, place } = usePinView(props, show);
  if (!canShowMap()) return null;
  const move = onChange && (({ nativeEvent }) => place(pointOf(nativeEvent.coordinate)));
  return (
    <View style={[pinFrame, style]} pointerEvents={onChange ? 'auto' : 'none'}>
      <MapView
        ref={map}
        accessibilityLabel="Site position"
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(bounds)}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        onPress={move}
      >
        {point && (
          <Circle
            testID="radius"
            center={coordinateOf(point)}
            radius={radiusM}
            strokeColor={mapColours.radius}
            fillColor={mapColours.radiusFill}
          />
        )}
        {point && (
          <Marker
            accessibilityLabel="Site pin"
            coordinate={coordinateOf(point)}
            image={PIN_IMAGES.chosen}
            anchor={CENTRED}
            draggable={Boolean(onChange)}
            onDragEnd={move}
          />
        )}
      </MapView>
    </View>
  );
};

export default PinMap;
