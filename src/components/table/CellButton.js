import { StyleSheet } from 'react-native';
import { colours } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touch from '../Touch';
import { cellStyles } from './cell-styles';

/** A cell's value, pressed to change it or to see what lies behind it. */
const CellButton = ({ title, kind = 'cell', colour, icon, numeric, ...props }) => (
  <Touch style={[cellStyles.control, numeric && cellStyles.numeric]} {...props}>
    <Text kind={kind} colour={colour} numberOfLines={1} style={styles.title}>
      {title}
    </Text>
    {icon && <Icon name={icon} size={12} colour={colours.meta} />}
  </Touch>
);

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

export default CellButton;
