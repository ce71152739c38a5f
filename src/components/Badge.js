import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tint } from '../theme';
import Text from './Text';

const Badge = ({ title, colour }) => (
  <Text kind="label" colour={colour} style={[styles.badge, { backgroundColor: tint(colour) }]}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  badge: { fontSize: 13, paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.badge, overflow: 'hidden' },
});

export default memo(Badge);
