import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { colours, radii, space } from '../../theme';
import { coordinateOf } from '../../utils/map-bounds';
import Text from '../Text';

const DRAWING_MS = 400;
const CENTRED = { x: 0.5, y: 0.5 };

/** A teammate's name and the age of their position, on a cream tag. */
const TeammateMarker = ({ teammate, onPress }) => {
  const { label } = teammate;
  const [drawn, setDrawn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(label), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={coordinateOf(teammate)}
      anchor={CENTRED}
      zIndex={1}
      tracksViewChanges={drawn !== label}
      onPress={() => onPress(teammate)}
    >
      <View collapsable={false} style={styles.tag}>
        <Text kind="label" colour={colours.onCream} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  tag: { maxWidth: 180, padding: space.tight, borderRadius: radii.card, backgroundColor: colours.cream },
});

export default TeammateMarker;
