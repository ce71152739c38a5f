import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesk } from '../hooks/useDesk';
import { useMe } from '../hooks/useLocal';
import { MenuContext } from '../hooks/useMenu';
import UrgentBanner from '../screens/dispatch/UrgentBanner';
import SyncBar from '../screens/shared/SyncBar';
import { mayOpen } from './Guard';
import SideNavigation from './SideNavigation';

const MENU_DEFAULTS = { order: 50, useCount: () => 0 };

const menuOf = (screens, member) =>
  Object.entries(screens)
    .filter(([, screen]) => screen.menu && mayOpen(member, screen))
    .map(([name, { menu }]) => ({ name, ...MENU_DEFAULTS, ...menu }))
    .sort((a, b) => a.order - b.order);

/** What stands round a member's screens at a desk: the side navigation, and the sync bar below. */
const Frame = ({ screens, state, navigation, children }) => {
  const member = useMe();
  const isDesk = useIsDesk() && Boolean(member);
  const menu = useMemo(() => menuOf(screens, member), [screens, member]);
  return (
    <MenuContext value={menu}>
      <View style={styles.frame}>
        {isDesk && <SideNavigation state={state} navigation={navigation} />}
        <View style={styles.screens}>
          {children}
          {isDesk && <UrgentBanner navigation={navigation} />}
          {isDesk && <SyncBar onPress={() => navigation.navigate('NeedsAttention')} />}
        </View>
      </View>
    </MenuContext>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, screens: { flex: 1 } });

export default Frame;
