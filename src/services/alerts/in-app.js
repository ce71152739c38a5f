import { tell } from '../platform/toast';

const handlers = new Set();

const open = (data) => handlers.forEach((handler) => handler(data));

/** Notices as toasts, which need no permission. */
export const inApp = {
  post: ({ title, body, data = {} }) => tell([title, body].filter(Boolean).join(' · '), { onPress: () => open(data) }),
  /** Does what a tap on a notice with this `data` does. */
  open,
  onTap: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
