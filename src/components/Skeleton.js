import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../theme';

const Skeleton = ({ rows = 4 }) => (
  <View role="progressbar" aria-label="Loading" accessible style={styles.rows}>
    {Array.from({ length: rows }, (_, index) => (
      <View key={index} style={[styles.row, { opacity: 1 - index / (rows + 1) }]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  rows: { gap: space.gap },
  row: { ...surfaces.card, height: 72 },
});

export default Skeleton;
