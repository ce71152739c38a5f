import { StyleSheet } from 'react-native';
import { colours, sizes, surfaces } from '../../theme';
import Icon from '../Icon';
import Touch from '../Touch';

const TickBox = ({ isTicked, ...props }) => (
  <Touch role="checkbox" aria-checked={isTicked} style={styles.box} {...props}>
    <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={18} colour={isTicked ? colours.cream : colours.meta} />
  </Touch>
);

const styles = StyleSheet.create({
  box: { ...surfaces.ringedInside, minHeight: sizes.row, alignItems: 'center', justifyContent: 'center' },
});

export default TickBox;
