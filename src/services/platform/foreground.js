import { AppState } from 'react-native';

export const inBackground = () => AppState.currentState === 'background';

/** Calls the handler each time the user leaves the app or comes back. Returns a function that stops that. */
export const onAppStateChange = (handler) => {
  const subscription = AppState.addEventListener('change', handler);
  return () => subscription.remove();
};

/** The same, for coming back only. */
export const onForeground = (handler) => onAppStateChange((state) => state === 'active' && handler());
