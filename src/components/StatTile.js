import { StyleSheet, View } from 'react-native';
import { colours, radii, space, surfaces } from '../theme';
import Text from './Text';
import Touch from './Touch';

/** A figure above its label. With `onPress` it is a compact button, and `of` says whose figure it is. */
const StatTile = ({ figure, label, colour, of, selected, onPress }) => {
  const spoken = `${of ? `${of}, ` : ''}${label}: ${figure}`;
  const ink = selected && colours.onCream;
  const face = (
    <>
      <Text kind={onPress ? 'section' : 'title'} colour={ink || (figure === '0' ? colours.meta : colour)} centred>
        {figure}
      </Text>
      <Text kind="caption" colour={ink} centred>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touch label={spoken} style={[styles.tile, styles.compact, selected && styles.selected]} onPress={onPress}>
      {face}
    </Touch>
  ) : (
    <View accessible role="summary" aria-label={spoken} style={styles.tile}>
      {face}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: space.gap,
    borderRadius: radii.tile,
    borderColor: colours.controlEdge,
  },
  compact: { paddingVertical: space.tight },
  selected: { backgroundColor: colours.cream },
});

export default StatTile;
