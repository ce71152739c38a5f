import { CommonActions } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Text from '../components/Text';
import { useKey } from '../hooks/useKey';
import { useMenu } from '../hooks/useMenu';
import { useUnreadCount } from '../screens/inbox/useInbox';
import SearchEverything from '../screens/search/SearchEverything';
import { useSession } from '../stores/session.store';
import { colours, sizes, space } from '../theme';
import SideLink from './SideLink';
import { TABS } from './tab-list';

/** The menu's screens follow this many tabs: the map, and the tasks that they open from on a phone. */
const TABS_BEFORE_MENU = 2;

const Masthead = () => (
  <View style={styles.masthead}>
    <Text kind="strong" numberOfLines={1}>
      {useSession(({ workspace }) => workspace?.name)}
    </Text>
    <Text kind="caption" numberOfLines={1}>
      {useSession(({ user }) => user?.name)}
    </Text>
  </View>
);

const Search = memo(function Search({ navigation, isNarrow }) {
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  useKey('/', open);
  return (
    <>
      <SideLink title="Search" label="Search everything" icon="search" hint="/" isNarrow={isNarrow} onPress={open} />
      {isOpen && <SearchEverything navigation={navigation} onClose={() => setOpen(false)} />}
    </>
  );
});

const Inbox = memo(function Inbox({ navigation, isNarrow }) {
  const count = useUnreadCount();
  return (
    <SideLink
      title="Inbox"
      label={count ? `Inbox, ${count} unread` : 'Inbox'}
      icon={count ? 'notifications' : 'notifications-outline'}
      useCount={useUnreadCount}
      isNews
      isNarrow={isNarrow}
      onPress={() => navigation.navigate('Inbox', undefined, { pop: true })}
    />
  );
});

const tabOf = ({ state, params }) => state?.routes[state.index ?? 0].name ?? params?.screen ?? TABS[0].name;

const linksOf = (menu, navigation) => {
  const tabs = TABS.map(({ name, icon, useCount }) => ({
    name,
    title: name,
    label: `${name} tab`,
    icon: `${icon}-outline`,
    currentIcon: icon,
    useCount,
    onPress: () => navigation.navigate('Tabs', { screen: name }, { pop: true }),
  }));
  const openOverTabs = (name) =>
    navigation.dispatch((stack) => CommonActions.reset({ index: 1, routes: [stack.routes[0], { name }] }));
  const screens = menu.map((entry) => ({ ...entry, onPress: () => openOverTabs(entry.name) }));
  return [...tabs.slice(0, TABS_BEFORE_MENU), ...screens, ...tabs.slice(TABS_BEFORE_MENU)];
};

const Links = memo(function Links({ current, navigation }) {
  const isNarrow = useWindowDimensions().width < sizes.wideDesk;
  const menu = useMenu();
  const links = useMemo(() => linksOf(menu, navigation), [menu, navigation]);

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.side}>
      <View style={[styles.fill, { width: sizes.sideNavigation[isNarrow ? 'narrow' : 'wide'] }]}>
        {!isNarrow && <Masthead />}
        <ScrollView contentContainerStyle={[styles.links, isNarrow && styles.narrowLinks]}>
          <Search navigation={navigation} isNarrow={isNarrow} />
          <Inbox navigation={navigation} isNarrow={isNarrow} />
          <View style={styles.rule} />
          {links.map(({ name, ...link }) => (
            <SideLink key={name} isCurrent={name === current} isNarrow={isNarrow} {...link} />
          ))}
        </ScrollView>
      </View>
    </SafeAreaView>
  );
});

/** The tabs and the menu, down the side of a desk. `state` and `navigation` are the stack's. */
const SideNavigation = ({ state: { routes }, navigation }) => {
  const current = useMenu().find(({ name }) => name === routes[1]?.name)?.name ?? tabOf(routes[0]);
  return <Links current={current} navigation={navigation} />;
};

const styles = StyleSheet.create({
  side: { backgroundColor: colours.card, borderRightWidth: 1, borderRightColor: colours.edge },
  fill: { flex: 1 },
  masthead: {
    height: sizes.header + 1,
    justifyContent: 'center',
    paddingHorizontal: space.dialog,
    borderBottomWidth: 1,
    borderBottomColor: colours.edge,
  },
  rule: { height: 1, marginVertical: space.tight, backgroundColor: colours.edge },
  links: { padding: space.gap, gap: 2 },
  narrowLinks: { paddingHorizontal: space.tight },
});

export default SideNavigation;
