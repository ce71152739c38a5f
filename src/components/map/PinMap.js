import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-maps';
import { mapColours, pinFrame } from '../../theme/map';
import { coordinateOf, pointOf, regionOf } from '../../utils/map/map-bounds';
import DrawnMarker from './DrawnMarker';
import { canShowMap } from './map-support';
import { CHOSEN_FACE } from './marker-faces';
import NativeMap from './NativeMap';
import { usePinView } from './usePinView';

/** One position with its radius, or without a `point` the `emptyView`. With `onChange`, a tap or a drag moves it. */
const PinMap = (props) => {
  const { point, radiusM, layer, isCovered, onChange, style, children } = props;
  const map = useRef(null);
  const show = useCallback((bounds) => map.current?.animateToRegion(regionOf(bounds), 200), []);
  const { bounds, place } = usePinView(props, show);
  if (!canShowMap()) return null;
  const move = onChange && (({ nativeEvent }) => place(pointOf(nativeEvent.coordinate)));
  return (
    <View style={[pinFrame, style]} pointerEvents={onChange ? 'auto' : 'none'}>
      <NativeMap
        ref={map}
        accessibilityLabel="Site position"
        bounds={bounds}
        layer={layer}
        isCovered={isCovered}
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
          <DrawnMarker
            label="Site pin"
            coordinate={coordinateOf(point)}
            face={CHOSEN_FACE}
            draggable={Boolean(onChange)}
            onDragEnd={move}
          />
        )}
      </NativeMap>
      {children}
    </View>
  );
};

export default PinMap;
