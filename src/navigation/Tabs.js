import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import LocationBanner from '../screens/shared/LocationBanner';
import SyncBar from '../screens/shared/SyncBar';
import { colours } from '../theme';
import { TABS } from './features';

const Tab = createBottomTabNavigator();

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
      screenOptions={{ headerShown: false, tabBarInactiveTintColor: colours.meta, tabBarStyle }}
    >
      {TABS.map(([name, { component, icon }]) => (
        <Tab.Screen key={name} name={name} component={component} options={optionsOf(name, icon)} />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
