import { inApp } from './in-app';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const timers = new Map();

const cancel = (id) => {
  clearTimeout(timers.get(id));
  timers.delete(id);
};

const show = (notice) => {
  cancel(notice.id);
  inApp.post(notice);
};

/** Toasts, for as long as the page is open. */
export const notifier = {
  prepare: () => {},
  outlivesApp: false,
  isAllowed: () => true,
  ask: () => {},
  mayBeLate: () => false,
  post: (notice, at) => {
    if (!at) show(notice);
    else if (at - Date.now() < LONGEST_TIMER_MS) timers.set(notice.id, setTimeout(show, at - Date.now(), notice));
  },
  pendingIds: () => [...timers.keys()],
  cancel,
  dismissAll: () => {},
  onTap: () => () => {},
};
