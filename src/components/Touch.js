import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme';

/** Anything that can be tapped: at least 44 points, labelled, and dimmed while pressed. */
const Touch = ({ label, style, disabled, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  dimmed: { opacity: 0.55 },
});

export default Touch;
