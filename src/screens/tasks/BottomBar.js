import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import { colours, space, surfaces } from '../../theme';

/** A screen's main actions, kept under the thumb while the rest scrolls. */
const BottomBar = ({ children }) => (
  <View style={styles.bar}>
    <Row style={styles.actions}>{children}</Row>
  </View>
);

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.edge },
  actions: { ...surfaces.column, paddingHorizontal: space.gutter, paddingVertical: space.gap },
});

export default BottomBar;
