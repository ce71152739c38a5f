import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, space } from '../theme';
import ToastCard from './ToastCard';

const MOST_NEWS = 2;
const MOST_ANSWERS = 2;
// A desk has up to four bars at its foot: the selection's actions, two notices and the sync bar.
const ABOVE_DESK_BARS = 4 * sizes.control + space.dialog;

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
  const { width } = useWindowDimensions();
  const marginLeft = sizes.sideNavigation[width < sizes.wideDesk ? 'narrow' : 'wide'] + space.gap;
  const style = width < sizes.desk ? styles.overScreen : [styles.overDesk, { marginLeft }];
  return <Stack wanted={({ isWarning }) => !(dialogs && isWarning)} style={style} />;
};

const LOOKS = { stack: () => <OverScreen /> };

/**
 * Shows the `queue` of `useToastQueue` over its children, below the header so that it never covers its buttons. At a
 * desk the filters are there, so it stands low at the left.
 */
const Toasts = ({ queue, lowerBy = 0, children }) => {
  const [dialogs, setDialogs] = useState(0);
  const hasAny = queue.toasts.length > 0;
  const position = useWindowDimensions().width < sizes.desk ? 'top' : 'bottom';
  useEffect(() => {
    if (hasAny) Toast.show({ type: 'stack', position, autoHide: false, swipeable: false });
    else Toast.hide();
  }, [hasAny, position]);
  return (
    <Queue value={useMemo(() => ({ ...queue, dialogs, setDialogs }), [queue, dialogs])}>
      {children}
      <Toast
        config={LOOKS}
        bottomOffset={ABOVE_DESK_BARS}
        topOffset={useSafeAreaInsets().top + lowerBy + sizes.header + space.gap}
      />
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
  overDesk: { width: sizes.form, alignSelf: 'flex-start' },
  inDialog: { padding: space.gutter, paddingBottom: 0 },
});

export default Toasts;
