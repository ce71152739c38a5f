import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radii, sizes, space, surfaces } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

const LOOKS = {
  main: { ink: colours.onCream, backgroundColor: colours.cream, borderColor: colours.cream },
  secondary: { ink: colours.cream, backgroundColor: colours.card, borderColor: colours.controlEdge },
  danger: { ink: colours.danger, backgroundColor: colours.clear, borderColor: colours.danger },
  link: { ink: colours.cream, backgroundColor: colours.clear, borderColor: colours.clear },
};

/** With `iconOnly` it is a 44-point square, and `title` is its accessibility label. */
const Button = ({ title, icon, iconOnly, look = 'main', busy, disabled, style, ...props }) => {
  const { ink, ...surface } = LOOKS[look];
  return (
    <Touch
      label={title}
      disabled={disabled || busy}
      style={[styles.button, !iconOnly && styles.wide, surface, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} /> : icon && <Icon name={icon} colour={ink} />}
      {!iconOnly && (
        <Text kind="strong" colour={ink} centred style={styles.title}>
          {title}
        </Text>
      )}
    </Touch>
  );
};

const styles = StyleSheet.create({
  button: { ...surfaces.row, justifyContent: 'center', borderRadius: radii.card, borderWidth: 1 },
  wide: { minHeight: sizes.control, paddingHorizontal: space.gutter, paddingVertical: space.tight },
  title: { flexShrink: 1 },
});

export default Button;
