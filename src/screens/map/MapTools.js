import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { sizes, space } from '../../theme';

/** A square button on the map, lit while `isOn`. */
export const MapTool = ({ isOn, ...props }) => (
  <Button iconOnly look={isOn ? 'main' : 'secondary'} aria-pressed={isOn} {...props} />
);

/** The top of a map, below `top`: `notes` at the left and tools at the right. On a low map the tools take more columns. */
const MapTools = ({ top = 0, notes, children }) => (
  <View style={[styles.frame, { top: top + space.gap }]}>
    <View style={styles.notes}>{notes}</View>
    <View style={styles.tools}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.gap,
    right: space.gap,
    bottom: sizes.target + space.dialog + space.tight,
    flexDirection: 'row',
    gap: space.gap,
    pointerEvents: 'box-none',
  },
  notes: { flex: 1, alignItems: 'flex-start', gap: space.tight, pointerEvents: 'box-none' },
  tools: { flexWrap: 'wrap-reverse', gap: space.tight, pointerEvents: 'box-none' },
});

export default MapTools;
