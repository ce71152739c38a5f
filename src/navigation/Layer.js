import { StyleSheet, View } from 'react-native';
import { ShownContext } from '../hooks/useIsShown';
import { colours } from '../theme';
import { COVERED } from './covered';

/** Holds a screen. While it is not shown it keeps its size, and so its lists and maps keep their places. */
const Layer = ({ isShown, style, children, ...props }) => (
  <View aria-hidden={!isShown} style={[styles.layer, style, !isShown && styles.covered]} {...props}>
    <ShownContext value={isShown}>{children}</ShownContext>
  </View>
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colours.page },
  covered: COVERED,
});

export default Layer;
