import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { surfaces } from '../../theme';

const MenuRow = ({ title, icon, onPress }) => (
  <Touch label={title} style={surfaces.row} onPress={onPress}>
    <Icon name={icon} />
    <Text style={styles.title}>{title}</Text>
    <Icon name="chevron-forward" />
  </Touch>
);

const styles = StyleSheet.create({ title: { flex: 1 } });

export default MenuRow;
