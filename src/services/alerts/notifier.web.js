import Toast from 'react-native-toast-message';
import { inBackground } from '../foreground';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const TOGETHER_MS = 200;
const timers = new Map();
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
      handlers.forEach((handler) => handler(first.data));
    },
  });
};

const cancel = (id) => {
  clearTimeout(timers.get(id));
  timers.delete(id);
};

const show = (notice) => {
  cancel(notice.id);
  if (unshown.push(notice) === 1) setTimeout(showToast, TOGETHER_MS);
};

/** Toasts, for as long as the page is open. */
export const notifier = {
  prepare: () => {},
  isAllowed: () => true,
  ask: () => {},
  mayBeLate: () => false,
  post: (notice, at) => {
    if (!at) show(notice);
    else if (at - Date.now() < LONGEST_TIMER_MS) timers.set(notice.id, setTimeout(show, at - Date.now(), notice));
  },
  pendingIds: () => [...timers.keys()],
  cancel,
  dismissAll: () => unshown.splice(0),
  onTap: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
