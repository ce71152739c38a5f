import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { type } from '../theme';

/** Text in one of the theme's types. */
const Text = ({ kind = 'body', colour, centred, style, ...props }) => (
  <NativeText
    style={[styles.text, type[kind], colour && { color: colour }, centred && { textAlign: 'center' }, style]}
    {...props}
  />
);

// A browser otherwise keeps text as wide as its longest word, and pushes its neighbours off the screen.
const styles = StyleSheet.create({ text: Platform.select({ web: { minWidth: 0, maxWidth: '100%' }, default: {} }) });

export default Text;
