import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { isSecondTap, rememberTap } from './second-tap';

const TICK_ROLES = ['checkbox', 'radio', 'switch'];

/**
 * Anything that can be tapped: at least 44 points, labelled, and dimmed while pressed. A double tap counts once, unless
 * the control `repeats`, as a zoom button does.
 */
const Touch = ({ label, role = 'button', style, disabled, repeats, onPress, ...props }) => {
  const isTick = TICK_ROLES.includes(role);
  const press = (event) => {
    if (isSecondTap(event?.nativeEvent)) return;
    if (!repeats) rememberTap(event?.nativeEvent, { isTick });
    return onPress?.(event);
  };
  const tickOnSpace = (event) => {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !disabled) press(event);
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      onPress={press}
      onKeyDown={isTick ? tickOnSpace : undefined}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  dimmed: { opacity: 0.55 },
});

export default Touch;
