import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { surfaces } from '../../../theme';

/** A box to tick, with its children beside it. */
const TickRow = ({ isTicked, style, children, ...props }) => (
  <Touch role="checkbox" aria-checked={isTicked} style={[surfaces.row, style]} {...props}>
    <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={24} />
    <View style={styles.words}>{children}</View>
  </Touch>
);

const styles = StyleSheet.create({ words: { flex: 1 } });

export default TickRow;
