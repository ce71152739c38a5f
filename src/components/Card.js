import { StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';
import Text from './Text';

/** A dark card, with a cream title band or a status stripe when given. */
const Card = ({ title, stripe, style, children }) => (
  <View style={[styles.card, style]}>
    {title ? (
      <Text kind="strong" role="heading" colour={colours.onCream} centred style={styles.band}>
        {title}
      </Text>
    ) : null}
    <View style={[styles.body, stripe && { borderLeftWidth: 4, borderLeftColor: stripe }]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  card: { ...surfaces.card, overflow: 'hidden' },
  band: { backgroundColor: colours.cream, paddingVertical: space.tight, paddingHorizontal: space.gutter },
  body: { padding: space.gutter, gap: space.gap },
});

export default Card;
