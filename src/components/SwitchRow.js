import { StyleSheet, View } from 'react-native';
import { colours, radii, surfaces } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

/** A setting that is on while `selected`. The whole line is the switch, which makes it an easy target. */
const SwitchRow = ({ label, icon, selected, disabled, onPress }) => (
  <Touch label={label} role="switch" aria-checked={selected} disabled={disabled} style={surfaces.row} onPress={onPress}>
    <Icon name={icon} />
    <Text style={styles.label}>{label}</Text>
    <View style={[styles.track, selected && styles.trackOn]}>
      <View style={[styles.thumb, selected && styles.thumbOn]} />
    </View>
  </Touch>
);

const styles = StyleSheet.create({
  label: { flex: 1 },
  track: { ...surfaces.input, width: 50, padding: 3, borderRadius: radii.card },
  trackOn: { backgroundColor: colours.cream, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colours.meta },
  thumbOn: { backgroundColor: colours.onCream },
});

export default SwitchRow;
