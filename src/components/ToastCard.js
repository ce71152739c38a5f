import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, surfaces } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

const lifetimeMs = ({ isWarning, action, onPress }) => {
  if (action || onPress) return 10_000;
  return isWarning ? 7000 : 4000;
};

/** One toast. A tap puts it away. */
const ToastCard = ({ toast, isPaused, onDismiss }) => {
  const { id, text, isWarning, action, onPress } = toast;
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => onDismiss(toast.id), lifetimeMs(toast));
    return () => clearTimeout(timer);
  }, [toast, isPaused, onDismiss]);
  const dismissAnd = (act) => () => {
    onDismiss(id);
    act?.();
  };
  return (
    <View role="alert" style={[styles.card, isWarning && styles.warning]}>
      <Touch label={text} style={styles.message} onPress={dismissAnd(onPress)}>
        <Text style={styles.words}>{text}</Text>
        {onPress && !action && <Icon name="chevron-forward" size={16} colour={colours.meta} />}
      </Touch>
      {action && <Button title={action.label} style={styles.action} onPress={dismissAnd(action.onPress)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...surfaces.card, ...surfaces.row, gap: 0, borderColor: colours.cream, borderLeftWidth: 5 },
  warning: { borderColor: colours.danger },
  message: { ...surfaces.row, flex: 1, padding: space.gutter },
  words: { flex: 1 },
  action: { margin: space.tight },
});

export default ToastCard;
