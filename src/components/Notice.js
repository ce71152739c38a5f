import { StyleSheet } from 'react-native';
import { colours, radii, space, tint } from '../theme';
import Text from './Text';

/** A sentence that needs noticing. Renders nothing without one. */
const Notice = ({ children, colour = colours.danger }) =>
  children ? (
    <Text kind="secondary" role="alert" colour={colour} style={[styles.notice, { backgroundColor: tint(colour) }]}>
      {children}
    </Text>
  ) : null;

const styles = StyleSheet.create({ notice: { padding: space.gap, borderRadius: radii.tile, overflow: 'hidden' } });

export default Notice;
