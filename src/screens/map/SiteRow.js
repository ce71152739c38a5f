import { counted, distanceM } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useIsPending } from '../../hooks/useLocal';
import { navigateTo } from '../../services/directions';
import { colours, space, surfaces } from '../../theme';
import { pinImageOf } from '../../theme/map';
import { formatDistance } from '../../utils/format';
import { addToRoute } from './site-actions';

/** A site in a list. It opens the site, or with `onToggle` is a checkbox. */
const SiteRow = ({ site, me, selected, onToggle }) => {
  const navigation = useNavigation();
  const pending = useIsPending(site.id);
  const { code, type, address } = site.location;
  const details = [code, type, address].filter(Boolean).join(' · ');
  const work = [site.openTasks && counted(site.openTasks, 'open task'), site.overdue && 'overdue']
    .filter(Boolean)
    .join(', ');
  const behaviour = onToggle
    ? { role: 'checkbox', 'aria-checked': selected, onPress: () => onToggle(site.id) }
    : { onPress: () => navigation.navigate('LocationDetail', { id: site.id }), onLongPress: () => addToRoute(site) };
  return (
    <View style={styles.card}>
      <Touch
        label={site.name}
        accessibilityHint={[details, work].filter(Boolean).join('. ')}
        style={styles.main}
        {...behaviour}
      >
        <Image source={pinImageOf(site)} alt="" aria-hidden style={styles.pin} />
        <View style={styles.words}>
          <Text kind="strong" numberOfLines={2}>
            {site.name}
          </Text>
          {details ? (
            <Text kind="caption" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
          {work ? (
            <Text kind="secondary" colour={site.overdue ? colours.danger : colours[site.status]}>
              {work}
            </Text>
          ) : null}
          {pending && (
            <Text kind="caption" colour={colours.warning}>
              Pending sync
            </Text>
          )}
        </View>
        {onToggle && <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} />}
      </Touch>
      {!onToggle && (
        <Touch label={`Navigate to ${site.name}`} style={styles.distance} onPress={() => navigateTo(site.location)}>
          <Icon name="navigate-outline" />
          {me && <Text kind="caption">{formatDistance(distanceM(me, site))}</Text>}
        </Touch>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...surfaces.card, flexDirection: 'row', marginHorizontal: space.gutter, marginBottom: space.gap },
  main: { ...surfaces.row, flex: 1, padding: space.gap },
  pin: { width: 40, height: 40 },
  words: { flex: 1, gap: 2 },
  distance: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.gutter, gap: 2 },
});

export default SiteRow;
