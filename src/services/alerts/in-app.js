import Toast from 'react-native-toast-message';
import { inBackground } from '../platform/foreground';

const TOGETHER_MS = 200;
const handlers = new Set();
const unshown = [];

// There is room for one toast, so notices that come together share it.
const showToast = () => {
  const [first, ...others] = unshown.splice(0);
  if (!first) return;
  Toast.show({
    type: 'info',
    text1: [first.title, first.body, others.length && `${others.length} more`].filter(Boolean).join(' · '),
    visibilityTime: 10_000,
    autoHide: !inBackground(),
    onPress: () => {
      Toast.hide();
      handlers.forEach((handler) => handler(first.data ?? {}));
    },
  });
};

/** Notices as toasts, which need no permission. */
export const inApp = {
  post: (notice) => {
    if (unshown.push(notice) === 1) setTimeout(showToast, TOGETHER_MS);
  },
  dismissAll: () => unshown.splice(0),
  onTap: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
