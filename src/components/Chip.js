import { StyleSheet } from 'react-native';
import { colours, space, surfaces } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

/** `narrow` chips share their line, as the seven days of a week do. */
const Chip = ({ title, icon, selected = false, role = 'checkbox', narrow, ...props }) => {
  const ink = selected ? colours.onCream : colours.cream;
  return (
    <Touch
      label={title}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, narrow && styles.narrow, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text kind="label" colour={ink} numberOfLines={1}>
        {title}
      </Text>
    </Touch>
  );
};

const styles = StyleSheet.create({
  chip: {
    ...surfaces.card,
    ...surfaces.row,
    gap: space.tight,
    paddingHorizontal: 12,
    borderColor: colours.controlEdge,
    maxWidth: 260,
  },
  narrow: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.tight },
  selected: { backgroundColor: colours.cream },
});

export default Chip;
