import { StyleSheet, View } from 'react-native';
import { colours, sizes, space, surfaces } from '../theme';
import Button from './Button';
import Text from './Text';

const LONG_TITLE = 22;

/**
 * The title of a page, sheet or dialog, with `onBack` before it and `actions` and `onClose` after it.
 * Its `width` lines it up with the body below.
 */
const Header = ({ title, onBack, actions, onClose, closeLabel = 'Close', width = sizes.column }) => (
  <View style={styles.rule}>
    <View style={[styles.header, { maxWidth: width }]}>
      {onBack && <Button title="Back" icon="chevron-back" iconOnly look="secondary" onPress={onBack} />}
      <Text
        kind={title.length > LONG_TITLE ? 'section' : 'title'}
        role="heading"
        numberOfLines={onClose ? 4 : 2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
      {onClose && <Button title={closeLabel} icon="close" iconOnly look="secondary" onPress={onClose} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1, borderBottomColor: colours.edge },
  header: {
    ...surfaces.row,
    ...surfaces.column,
    minHeight: sizes.header,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
  },
  title: { flex: 1 },
});

export default Header;
