import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { colours } from '../theme';

// The library's own component would fetch the whole font before it drew one icon.
const Icon = ({ name, size = 20, colour = colours.cream }) => (
  <Text aria-hidden style={[styles.glyph, { fontSize: size, color: colour }]}>
    {name in Ionicons.glyphMap && String.fromCodePoint(Ionicons.glyphMap[name])}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });

export default Icon;
