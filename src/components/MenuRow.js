import { StyleSheet, View } from 'react-native';
import { colours, surfaces } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

/** A line that leads somewhere. Children take the place of its `icon`, and `detail` goes under its title. */
const MenuRow = ({ title, detail, icon, children, ...props }) => (
  <Touch label={title} accessibilityHint={detail} style={surfaces.row} {...props}>
    {children ?? <Icon name={icon} />}
    <View style={styles.words}>
      <Text numberOfLines={2}>{title}</Text>
      {detail ? <Text kind="secondary">{detail}</Text> : null}
    </View>
    <Icon name="chevron-forward" size={16} colour={colours.meta} />
  </Touch>
);

const styles = StyleSheet.create({ words: { flex: 1 } });

export default MenuRow;
