import { counted } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useZone } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours, space, surfaces } from '../../theme';
import { formatWhen } from '../../utils/format';

const countOf = (entries) => entries.reduce((total, { parts, sent }) => total + (sent ? 0 : parts.length), 0);

/** One quiet line, shown only while offline or when something was refused. */
const SyncBar = ({ onPress }) => {
  const { reachable, waiting, parked, lastSyncAt } = useRecords();
  const zone = useZone();
  if (reachable && !parked.length) return null;
  const words = [
    !reachable && 'Offline',
    countOf(waiting) && `${counted(countOf(waiting), 'change')} waiting`,
    parked.length && `${counted(countOf(parked), 'change needs', 'changes need')} attention`,
    !reachable && lastSyncAt && `Last sync ${formatWhen(lastSyncAt, zone)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touch label={words} onPress={onPress} style={styles.bar}>
      <Icon name={reachable ? 'alert-circle-outline' : 'cloud-offline-outline'} size={16} colour={colours.warning} />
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
