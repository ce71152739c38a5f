import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { SCREENS } from './screens';

const PATHS = Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path]));

// Screens also pass each other filters, typed text and lists of ids, which neither go into an address nor come from one.
const withoutQuery = (path) => path.split('?')[0];

/**
 * Gives each screen an address: in a browser for Back, reloading and bookmarks, and on a phone for links into the app.
 * A screen opened by its address goes back to `home`.
 */
export const linksFrom = (home) => ({
  prefixes: ['fieldservice://'],
  config: { initialRouteName: home, screens: PATHS },
  getPathFromState: (state, config) => withoutQuery(getPathFromState(state, config)),
  getStateFromPath: (path, config) => getStateFromPath(withoutQuery(path), config),
});
