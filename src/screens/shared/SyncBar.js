import { counted } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useZone } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours, space, surfaces } from '../../theme';
import { formatWhen } from '../../utils/format';
import { countUnsent } from '../../utils/outbox-entries';

const wordsOf = ({ reachable, stalled, progress, waiting, parked, lastSyncAt }, zone) => {
  const unsent = reachable && !stalled ? 0 : countUnsent(waiting);
  const words = [
    !reachable && 'Offline',
    progress !== null &&
      `${reachable ? 'Downloading your workspace' : 'Download paused'}: ${Math.floor(progress * 100)}%`,
    unsent && `${counted(unsent, 'change')} waiting`,
    parked.length && `${counted(countUnsent(parked), 'change needs', 'changes need')} attention`,
    (!reachable || unsent) && lastSyncAt && `Last sync ${formatWhen(lastSyncAt, zone)}`,
  ];
  return words.filter(Boolean).join(' · ');
};

const iconOf = ({ reachable, parked }) => {
  if (!reachable) return 'cloud-offline-outline';
  return parked.length ? 'alert-circle-outline' : 'sync-outline';
};

/** One quiet line, shown only while offline, during a first sync, or when work is held up or was refused. */
const SyncBar = ({ onPress }) => {
  const zone = useZone();
  const words = useRecords((state) => wordsOf(state, zone));
  const icon = useRecords(iconOf);
  if (!words) return null;
  return (
    <Touch label={words} onPress={onPress} style={styles.bar}>
      <Icon name={icon} size={16} colour={colours.warning} />
      <Text kind="caption" colour={colours.warning} style={styles.words}>
        {words}
      </Text>
    </Touch>
  );
};

const styles = StyleSheet.create({
  bar: { ...surfaces.row, paddingHorizontal: space.gutter, backgroundColor: colours.card },
  words: { flex: 1 },
});

export default SyncBar;
