import { StyleSheet, View } from 'react-native';
import { isSecondTap } from './second-tap';

/** Keeps the second half of a double tap from controls that are not a Touch, such as the tab bar's. */
const TouchGuard = ({ children }) => (
  <View style={styles.fill} onStartShouldSetResponderCapture={(event) => isSecondTap(event.nativeEvent)}>
    {children}
  </View>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default TouchGuard;
