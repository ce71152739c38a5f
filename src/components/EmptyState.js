import { StyleSheet, View } from 'react-native';
import { colours, space } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A cream medallion over a title and a hint, with any buttons as children. */
const EmptyState = ({ icon, title, titleKind = 'section', hint, children }) => (
  <View style={styles.state}>
    <View style={styles.medallion}>
      <Icon name={icon} size={48} colour={colours.onCream} />
    </View>
    <Text kind={titleKind} role="heading" centred>
      {title}
    </Text>
    {hint ? (
      <Text kind="secondary" centred>
        {hint}
      </Text>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    padding: space.gutter,
    paddingTop: 2 * space.gutter,
    gap: space.gap,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
  },
  medallion: {
    width: 96,
    height: 96,
    borderRadius: 48,
    backgroundColor: colours.cream,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default EmptyState;
