import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../theme';

const ProgressBar = ({ label, percent, colour = colours.cream, style }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
    style={[styles.track, style]}
  >
    <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colour }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.badge, backgroundColor: colours.controlEdge, overflow: 'hidden' },
  bar: { height: '100%' },
});

export default ProgressBar;
