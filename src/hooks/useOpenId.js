import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** The `id` that the named screen is showing while it is the last one opened, so that a table can mark that row. */
export const useOpenId = (screen) => {
  const root = useContext(NavigationContainerRefContext);
  const follow = useCallback((onChange) => root.addListener('state', onChange), [root]);
  return useSyncExternalStore(follow, () => {
    const route = root.isReady() ? root.getCurrentRoute() : null;
    return route?.name === screen ? route.params?.id : undefined;
  });
};
