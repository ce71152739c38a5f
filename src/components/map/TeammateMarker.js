import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radii, space } from '../../theme';
import { coordinateOf } from '../../utils/map/map-bounds';
import Text from '../Text';
import DrawnMarker from './DrawnMarker';

/** A teammate's name and the age of their position, on a cream tag. */
const TeammateMarker = ({ teammate, onPress }) => (
  <DrawnMarker
    look={teammate.label}
    accessibilityLabel={teammate.label}
    coordinate={coordinateOf(teammate)}
    zIndex={1}
    style={styles.tag}
    onPress={() => onPress(teammate)}
  >
    <Text kind="label" colour={colours.onCream} allowFontScaling={false}>
      {teammate.label}
    </Text>
  </DrawnMarker>
);

const styles = StyleSheet.create({
  tag: { maxWidth: 180, padding: space.tight, borderRadius: radii.card, backgroundColor: colours.cream },
});

export default memo(TeammateMarker);
