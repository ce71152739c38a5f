import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { mapColours } from '../../theme/map';
import { DRAWING_SURFACE } from './area-keys';

const STEP_PX = 6;

const outlineOf = (shape, trail) => {
  if (shape === 'lasso' || trail.length < 2) return trail;
  const [from, to] = [trail[0], trail.at(-1)];
  return [from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }];
};

/** Covers a map, and lets a finger or the mouse draw a `box` or a `lasso` on it. `onDrawn` gets the outline's points. */
const AreaPicker = ({ shape, onDrawn }) => {
  const drawing = useRef(null);
  const [outline, setOutline] = useState([]);

  const start = ({ nativeEvent: { pageX, pageY, locationX: x, locationY: y } }) => {
    drawing.current = { left: pageX - x, top: pageY - y, trail: [{ x, y }] };
  };
  const extend = ({ nativeEvent: { pageX, pageY } }) => {
    const { left, top, trail } = drawing.current;
    const [last, point] = [trail.at(-1), { x: pageX - left, y: pageY - top }];
    if (Math.hypot(point.x - last.x, point.y - last.y) < STEP_PX) return;
    drawing.current.trail = [...trail, point];
    setOutline(outlineOf(shape, drawing.current.trail));
  };
  const finish = () => {
    const drawn = outlineOf(shape, drawing.current.trail);
    setOutline([]);
    if (drawn.length > 2) onDrawn(drawn);
  };

  return (
    <View
      testID="area-picker"
      style={[StyleSheet.absoluteFill, DRAWING_SURFACE]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={() => setOutline([])}
    >
      {outline.length > 1 && (
        <Svg width="100%" height="100%" aria-hidden>
          <Polygon
            points={outline.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={mapColours.radiusFill}
            fillRule="evenodd"
            stroke={mapColours.radius}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      )}
    </View>
  );
};

export default AreaPicker;
