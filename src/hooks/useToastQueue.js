import { useMemo, useSyncExternalStore } from 'react';
import { inBackground, onAppStateChange } from '../services/platform/foreground';
import { dismissToast } from '../services/platform/toast';
import { useToasts } from '../stores/toasts.store';

/** The toasts to show. Their time stands still while the app is out of sight. */
export const useToastQueue = () => {
  const { toasts } = useToasts();
  const isPaused = useSyncExternalStore(onAppStateChange, inBackground);
  return useMemo(() => ({ toasts, isPaused, dismiss: dismissToast }), [toasts, isPaused]);
};
