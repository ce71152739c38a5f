import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import MapScreen from '../screens/map/MapScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import RouteScreen from '../screens/routes/RouteScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import LocationBanner from '../screens/shared/LocationBanner';
import SyncBar from '../screens/shared/SyncBar';
import TasksTab from '../screens/tasks/TasksTab';
import { colours } from '../theme';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Map', component: MapScreen, icon: 'map' },
  { name: 'Tasks', component: TasksTab, icon: 'checkbox' },
  { name: 'Route', component: RouteScreen, icon: 'navigate' },
  { name: 'Reports', component: ReportsScreen, icon: 'bar-chart' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings' },
];

const tabBar = (props) => (
  <>
    {props.state.routeNames[props.state.index] === 'Map' && (
      <LocationBanner onPress={() => props.navigation.navigate('Settings')} />
    )}
    <SyncBar onPress={() => props.navigation.navigate('NeedsAttention')} />
    <BottomTabBar {...props} />
  </>
);

const optionsOf = (name, icon) => ({
  tabBarAccessibilityLabel: `${name} tab`,
  // The Tasks tab sets its own overdue badge, so it is mounted from the start.
  lazy: name !== 'Tasks',
  tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} size={22} colour={color} />,
});

const Tabs = () => {
  const tabBarStyle = { height: 58 + useSafeAreaInsets().bottom };
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colours.meta,
        // Beside its icon, as on a wide window, a label would lie under the badge.
        tabBarLabelPosition: 'below-icon',
        tabBarStyle,
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={optionsOf(name, icon)} />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
