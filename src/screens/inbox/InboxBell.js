import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { colours } from '../../theme';
import { useUnreadCount } from './useInbox';

const MOST_COUNTED = 99;

/** Opens the Inbox, and counts what is unread there. */
const InboxBell = () => {
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <Button
        title={count ? `Inbox, ${count} unread` : 'Inbox'}
        icon="notifications-outline"
        iconOnly
        look="secondary"
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View style={styles.badge} aria-hidden>
          <Text kind="label" colour={colours.onCream} maxFontSizeMultiplier={1.3} style={styles.count}>
            {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.cream,
    pointerEvents: 'none',
  },
  count: { fontSize: 12 },
});

export default InboxBell;
