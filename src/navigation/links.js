import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { takeKeptLink } from '../services/platform/links';
import { APP_SCHEME } from '../utils/invites';
import { SCREENS } from './screens';

const PATHS = Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path]));

const RECORD_ID = /^(locationId|taskId|defectId)=[0-9a-f-]{36}$/;

// A form's address says what it is about, so that a reload finds its draft. Screens also pass each other filters, typed
// text and lists of ids, which neither go into an address nor come from one.
const withIdsOnly = (address) => {
  const [path, query = ''] = address.split('?');
  const ids = query.split('&').filter((pair) => RECORD_ID.test(pair));
  return ids.length ? `${path}?${ids.join('&')}` : path;
};

/** Puts a screen that was opened by its address over the screen and the tab that lead to it. */
const withWayBack = (state) => {
  const [home, ...others] = state?.routes ?? [];
  const { under, menu, tab = menu && 'Tasks' } = SCREENS[others[0]?.name] ?? {};
  if (under) return withWayBack({ ...state, index: others.length + 1, routes: [home, { name: under }, ...others] });
  return tab ? { ...state, routes: [{ ...home, state: { routes: [{ name: tab }] } }, ...others] } : state;
};

/**
 * Gives each screen an address: in a browser for Back, reloading and bookmarks, and on a phone for links into the app.
 */
export const LINKS = {
  prefixes: [APP_SCHEME],
  getInitialURL: takeKeptLink,
  config: { initialRouteName: 'Tabs', screens: PATHS },
  getPathFromState: (state, config) => withIdsOnly(getPathFromState(state, config)),
  getStateFromPath: (path, config) => withWayBack(getStateFromPath(withIdsOnly(path), config)),
};
