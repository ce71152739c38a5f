import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** Whether a screen is in view, or null where that is the same as having the focus. */
export const ShownContext = createContext(null);

/** Whether this screen is in view. At a desk it stays so while a panel beside it has the focus. */
export const useIsShown = () => {
  const isFocused = useIsFocused();
  return useContext(ShownContext) ?? isFocused;
};
