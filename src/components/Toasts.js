import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, space } from '../theme';
import ToastCard from './ToastCard';

const MOST_NEWS = 2;
const MOST_ANSWERS = 2;

const Queue = createContext(null);

// News has places of its own, so that the answer to a tap never waits behind it.
const Stack = ({ wanted, style }) => {
  const { toasts, isPaused, dismiss } = useContext(Queue);
  const mine = toasts.filter(wanted);
  const answers = mine.filter(({ onPress }) => !onPress).slice(0, MOST_ANSWERS);
  const news = mine.filter(({ onPress }) => onPress).slice(0, MOST_NEWS);
  const shown = mine.filter((toast) => answers.includes(toast) || news.includes(toast));
  return shown.length ? (
    <View style={[styles.stack, style]}>
      {shown.map((toast) => (
        <ToastCard key={toast.id} toast={toast} isPaused={isPaused} onDismiss={dismiss} />
      ))}
    </View>
  ) : null;
};

const OverScreen = () => {
  const { dialogs } = useContext(Queue);
  return <Stack wanted={({ isWarning }) => !(dialogs && isWarning)} style={styles.overScreen} />;
};

const LOOKS = { stack: () => <OverScreen /> };

/** Shows the `queue` of `useToastQueue` over its children, below the header so that it never covers its buttons. */
const Toasts = ({ queue, lowerBy = 0, children }) => {
  const [dialogs, setDialogs] = useState(0);
  const hasAny = queue.toasts.length > 0;
  useEffect(() => {
    if (hasAny) Toast.show({ type: 'stack', autoHide: false, swipeable: false });
    else Toast.hide();
  }, [hasAny]);
  return (
    <Queue value={useMemo(() => ({ ...queue, dialogs, setDialogs }), [queue, dialogs])}>
      {children}
      <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + lowerBy + sizes.header + space.gap} />
    </Queue>
  );
};

/** The warnings, inside a dialog that would otherwise cover them. */
export const DialogWarnings = () => {
  const { setDialogs } = useContext(Queue);
  useEffect(() => {
    setDialogs((count) => count + 1);
    return () => setDialogs((count) => count - 1);
  }, [setDialogs]);
  return <Stack wanted={({ isWarning }) => isWarning} style={styles.inDialog} />;
};

const styles = StyleSheet.create({
  stack: { gap: space.tight },
  overScreen: { width: '92%', maxWidth: 480 },
  inDialog: { padding: space.gutter, paddingBottom: 0 },
});

export default Toasts;
