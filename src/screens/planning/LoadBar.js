import { StyleSheet, View } from 'react-native';
import { colours } from '../../theme';

/** A day's `work` and then its fainter `travel`, each as a percentage of the bar. */
const LoadBar = ({ work, travel, colour }) => (
  <View style={styles.bar}>
    <View style={{ width: `${work}%`, backgroundColor: colour }} />
    <View style={[styles.travel, { width: `${travel}%`, backgroundColor: colour }]} />
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colours.edge },
  travel: { opacity: 0.45 },
});

export default LoadBar;
