import { StyleSheet, View } from 'react-native';
import { colours, radii, space, surfaces } from '../theme';
import Text from './Text';

const StatTile = ({ figure, label, colour }) => (
  <View accessible role="summary" aria-label={`${label}: ${figure}`} style={styles.tile}>
    <Text kind="title" colour={colour} centred>
      {figure}
    </Text>
    <Text kind="caption" centred>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    flex: 1,
    alignSelf: 'stretch',
    padding: space.gap,
    borderRadius: radii.tile,
    borderColor: colours.controlEdge,
  },
});

export default StatTile;
