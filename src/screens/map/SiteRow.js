import { counted, distanceM } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { canShowMap } from '../../components/map/map-support';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useIsPending } from '../../hooks/useLocal';
import { navigateTo } from '../../services/platform/directions';
import { usePosition } from '../../stores/position.store';
import { colours, space, surfaces } from '../../theme';
import { formatDistance } from '../../utils/format';
import { detailOf } from '../../utils/sites/site-search';
import { addToRoute, showOnMap } from './site-actions';
import SitePin from './SitePin';

/** How far away the site is. It centres the map there, or where there is no map, starts directions. */
const DistanceButton = ({ site }) => {
  const navigation = useNavigation();
  const distance = usePosition(({ point }) => point && formatDistance(distanceM(point, site)));
  const [label, icon, onPress] = canShowMap()
    ? [`Show ${site.name} on the map`, 'location-outline', () => showOnMap(navigation, site.id)]
    : [`Navigate to ${site.name}`, 'navigate-outline', () => navigateTo(site.location)];
  return (
    <Touch label={label} accessibilityHint={distance ?? undefined} style={styles.distance} onPress={onPress}>
      <Icon name={icon} />
      {distance && <Text kind="caption">{distance}</Text>}
    </Touch>
  );
};

/** A site in a list. It opens the site, or with `onToggle` is a checkbox. */
const SiteRow = ({ site, selected, onToggle }) => {
  const navigation = useNavigation();
  const pending = useIsPending(site.id);
  const details = detailOf(site.location);
  const work = [
    site.tasks.length && counted(site.tasks.length, 'open task'),
    site.overdue && 'overdue',
    site.urgent && 'urgent',
  ]
    .filter(Boolean)
    .join(', ');
  const defects = site.openDefects ? counted(site.openDefects, 'open defect') : null;
  const behaviour = onToggle
    ? { role: 'checkbox', 'aria-checked': selected, onPress: () => onToggle(site.id) }
    : { onPress: () => navigation.navigate('LocationDetail', { id: site.id }), onLongPress: () => addToRoute(site) };
  return (
    <View style={styles.card}>
      <Touch
        label={site.name}
        accessibilityHint={[details, work, defects].filter(Boolean).join('. ')}
        style={styles.main}
        {...behaviour}
      >
        <SitePin site={site} size={42} />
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
            <Text kind="secondary" colour={site.overdue || site.urgent ? colours.danger : colours[site.status]}>
              {work}
            </Text>
          ) : null}
          {defects && (
            <Text kind="secondary" colour={colours.warning}>
              {defects}
            </Text>
          )}
          {pending && (
            <Text kind="caption" colour={colours.warning}>
              Pending sync
            </Text>
          )}
        </View>
        {onToggle && <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} />}
      </Touch>
      {!onToggle && <DistanceButton site={site} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...surfaces.card, flexDirection: 'row', marginHorizontal: space.gutter, marginBottom: space.gap },
  main: { ...surfaces.row, flex: 1, padding: space.gap },
  words: { flex: 1, gap: 2 },
  distance: { alignItems: 'center', justifyContent: 'center', minWidth: 60, paddingRight: space.tight, gap: 2 },
});

export default memo(SiteRow);
