import { counted } from '@field-service/rules';
import { useToasts } from '../../stores/toasts.store';

let lastId = 0;

const isConfirmation = ({ isWarning, onPress }) => !isWarning && !onPress;

// News and warnings wait their turn. A confirmation gives way to the next one, and an Undo only to a later Undo.
const replaces = (toast, earlier) =>
  toast.text === earlier.text ||
  (isConfirmation(toast) && isConfirmation(earlier) && (toast.action || !earlier.action));

const enqueue = (toast) =>
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((earlier) => !replaces(toast, earlier)), { ...toast, id: (lastId += 1) }],
  }));

/** Confirms what the user did, perhaps with an `action` of `{label, onPress}`. With `onPress` it is news to open. */
export const tell = (text, { action, onPress } = {}) => void enqueue({ text, action, onPress });

/** Confirms an Undo, which left alone the `changed` records, each a `noun`, that someone has changed since. */
export const tellUndone = (changed, noun) =>
  tell(changed ? `Undone, except for ${counted(changed, noun)} changed since` : 'Undone');

export const warn = (text, { action, onPress, topic } = {}) =>
  void enqueue({ text, action, onPress, topic, isWarning: true });

const keepOnly = (stays) => useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(stays) }));

export const dismissToast = (id) => keepOnly((toast) => toast.id !== id);

/** For a screen that shows in full what the warnings of this `topic` say. */
export const dismissWarnings = (topic) => keepOnly((toast) => toast.topic !== topic);
