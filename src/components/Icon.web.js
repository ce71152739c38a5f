import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colours } from '../theme';
import { inkOf } from './ink';

// The library's own component would fetch the whole font before it drew one icon.
const Icon = ({ name, size = 20, colour = colours.cream }) => (
  <Text aria-hidden style={[styles.glyph, usualSizes[size] ?? { fontSize: size }, inkOf(colour)]}>
    {name in Ionicons.glyphMap && String.fromCodePoint(Ionicons.glyphMap[name])}
  </Text>
);

const usualSizes = StyleSheet.create({ 12: { fontSize: 12 }, 18: { fontSize: 18 }, 20: { fontSize: 20 } });
const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });

export default memo(Icon);
