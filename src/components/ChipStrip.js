import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';

/** One line of chips that scrolls sideways. With `bleed` it runs through its page's gutters to the edges. */
const ChipStrip = ({ bleed, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.strip, bleed && styles.bleed]}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  bleed: { marginHorizontal: -space.gutter },
  chips: { gap: space.tight, paddingHorizontal: space.gutter },
});

export default ChipStrip;
