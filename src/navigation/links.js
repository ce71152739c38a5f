import { getPathFromState, getStateFromPath } from '@react-navigation/native';

const PATHS = {
  SignIn: 'sign-in',
  Register: 'register',
  ResetPassword: 'reset-password',
  WorkspaceSetup: 'set-up',
  Tabs: { screens: { Map: '', Tasks: 'tasks', Route: 'route', Reports: 'reports', Settings: 'settings' } },
  LocationDetail: 'sites/:id',
  VisitLog: 'sites/:locationId/visit',
  LocationForm: 'site-form/:id?',
  Import: 'import',
  Regions: 'regions',
  DeletedSites: 'deleted-sites',
  TaskDetail: 'tasks/:id',
  TaskForm: 'task-form/:id?',
  Workload: 'workload',
  NeedsAttention: 'needs-attention',
  Team: 'team',
  Member: 'team/:id',
  Audit: 'audit',
  Workspace: 'workspace',
  Profile: 'account',
  Password: 'account/password',
  DeleteAccount: 'account/delete',
};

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
