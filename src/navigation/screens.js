import admin from '../screens/admin/screens';
import defects from '../screens/defects/screens';
import dispatch from '../screens/dispatch/screens';
import locations from '../screens/locations/screens';
import map from '../screens/map/screens';
import planning from '../screens/planning/screens';
import programmes from '../screens/programmes/screens';
import reports from '../screens/reports/screens';
import settings from '../screens/settings/screens';
import shared from '../screens/shared/screens';
import tasks from '../screens/tasks/screens';
import templates from '../screens/templates/screens';
import visits from '../screens/visits/screens';
import { TABS } from './tab-list';
import Tabs from './Tabs';

const TAB_PATHS = { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) };

/**
 * Every screen of a member's stack, the tabs first, as
 * `{component, path, needs?, tab?, under?, panel?, menu?, options?}`.
 *
 * - `needs` is the permission that it takes.
 * - Opened by its address, it goes back to the screen that it comes `under`, or else to its `tab`. That is the first
 *   by default, and Tasks for a screen with a `menu`.
 * - With `panel`, a desk opens it beside the page that is in view.
 * - With `menu`, which is `{title, icon, useCount?, order?}`, it stands in a desk's side navigation, and opens from
 *   Tasks on a phone.
 */
export const SCREENS = {
  Tabs: { component: Tabs, path: TAB_PATHS },
  ...admin,
  ...defects,
  ...dispatch,
  ...locations,
  ...map,
  ...planning,
  ...programmes,
  ...reports,
  ...settings,
  ...shared,
  ...tasks,
  ...templates,
  ...visits,
};
