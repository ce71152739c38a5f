import MapScreen from '../screens/map/MapScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import RouteScreen from '../screens/routes/RouteScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TasksTab from '../screens/tasks/TasksTab';
import { useOpenCount } from '../screens/tasks/useTasks';
import { useBasket } from '../stores/basket.store';
import { useRecords } from '../stores/records.store';

const useSiteCount = () => useRecords(({ records }) => records.liveLocations);
const useStopCount = () => useBasket(({ stopIds }) => stopIds.length);

/** The tabs. A desk has them in its side navigation, with their counts. */
export const TABS = [
  { name: 'Map', path: '', component: MapScreen, icon: 'map', useCount: useSiteCount },
  { name: 'Tasks', path: 'tasks', component: TasksTab, icon: 'checkbox', useCount: useOpenCount },
  { name: 'Route', path: 'route', component: RouteScreen, icon: 'navigate', useCount: useStopCount },
  { name: 'Reports', path: 'reports', component: ReportsScreen, icon: 'bar-chart' },
  { name: 'Settings', path: 'settings', component: SettingsScreen, icon: 'settings' },
];
