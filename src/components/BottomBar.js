import { StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';

/** A screen's main actions, kept under the thumb while the rest scrolls. */
const BottomBar = ({ children }) => (
  <View style={styles.bar}>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.edge },
  actions: { ...surfaces.list, paddingVertical: space.gap },
});

export default BottomBar;
