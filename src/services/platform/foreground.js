import { AppState } from 'react-native';

export const inBackground = () => AppState.currentState === 'background';

/** Calls the handler each time the user comes back to the app. Returns a function that stops that. */
export const onForeground = (handler) => {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && handler());
  return () => subscription.remove();
};
