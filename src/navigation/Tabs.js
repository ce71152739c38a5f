import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { TabActionContext } from '../components/pane-context';
import { ShownContext } from '../hooks/useIsShown';
import { useIsDesk } from '../hooks/useDesk';
import UrgentBanner from '../screens/dispatch/UrgentBanner';
import InboxBell from '../screens/inbox/InboxBell';
import FreshPerRole from '../screens/shared/FreshPerRole';
import LocationBanner from '../screens/shared/LocationBanner';
import SyncBar from '../screens/shared/SyncBar';
import { colours } from '../theme';
import Layer from './Layer';
import { TABS } from './tab-list';

const Tab = createBottomTabNavigator();

const BELL = <InboxBell />;

const TabBar = (props) => {
  const isDesk = useIsDesk();
  return (
    <>
      {props.state.routeNames[props.state.index] === 'Map' && (
        <LocationBanner onPress={() => props.navigation.navigate('Settings')} />
      )}
      {!isDesk && <UrgentBanner navigation={props.navigation} />}
      {!isDesk && <SyncBar onPress={() => props.navigation.navigate('NeedsAttention')} />}
      {!isDesk && <BottomTabBar {...props} />}
    </>
  );
};

/** Where the tabs lie in a layer, each is one too. A phone's own stack covers them itself. */
const TabLayer = ({ route, children }) => {
  const areTabsShown = useContext(ShownContext);
  const isCurrent = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  return areTabsShown === null ? children : <Layer isShown={areTabsShown && isCurrent}>{children}</Layer>;
};

const tabBar = (props) => <TabBar {...props} />;
const layered = (props) => (
  <FreshPerRole>
    <TabLayer {...props} />
  </FreshPerRole>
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
    <TabActionContext value={useIsDesk() ? null : BELL}>
      <Tab.Navigator
        tabBar={tabBar}
        screenLayout={layered}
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
    </TabActionContext>
  );
};

export default Tabs;
