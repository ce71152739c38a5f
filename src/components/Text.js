import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { type } from '../theme';
import { inkOf } from './ink';

/** Text in one of the theme's types. */
const Text = ({ kind = 'body', colour, centred, style, ...props }) => (
  <NativeText
    style={[styles.text, kinds[kind], colour && inkOf(colour), centred && styles.centred, style]}
    {...props}
  />
);

// Registered, so that a browser shares one rule among all text of a kind.
const kinds = StyleSheet.create(type);

// A browser otherwise keeps text as wide as its longest word, and pushes its neighbours off the screen.
const styles = StyleSheet.create({
  text: Platform.select({ web: { minWidth: 0, maxWidth: '100%' }, default: {} }),
  centred: { textAlign: 'center' },
});

export default Text;
