import Toast from 'react-native-toast-message';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const timers = new Map();
const handlers = new Set();

const show = async ({ title, body, data }) =>
  Toast.show({
    type: 'info',
    text1: body ? `${title}. ${body}` : title,
    visibilityTime: 10_000,
    onPress: () => {
      Toast.hide();
      handlers.forEach((handler) => handler(data));
    },
  });

const cancel = async (id) => {
  clearTimeout(timers.get(id));
  timers.delete(id);
};

/** Toasts, for as long as the page is open. */
export const PushService = {
  register: async () => {},
  onReceive: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  isAllowed: async () => true,
  ask: async () => {},
  show,
  scheduledIds: async () => [...timers.keys()],
  schedule: async (notice) => {
    const wait = notice.at - Date.now();
    if (wait < LONGEST_TIMER_MS) timers.set(notice.id, setTimeout(show, wait, notice));
  },
  cancel,
  dismissAll: async () => {},
};
