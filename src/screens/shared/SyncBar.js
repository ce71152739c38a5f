import { counted } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useNow, useZone } from '../../hooks/useLocal';
import { countUnsentPhotos, usePhotoQueue } from '../../stores/photos.store';
import { useRecords } from '../../stores/records.store';
import { colours, space, surfaces } from '../../theme';
import { formatNear } from '../../utils/tasks/due';
import { countUnsent } from '../../utils/outbox-entries';
import { SYNC_PROBLEMS } from '../../utils/sync-problems';

const percentOf = ({ progress }) => progress && Math.floor(progress * 100);

const wordsOf = ({ problem, progress, waiting, parked, lastSyncAt }, photos, now, zone) => {
  const unsent = problem ? countUnsent(waiting) : 0;
  const words = [
    SYNC_PROBLEMS[problem]?.label,
    progress !== null &&
      `${!problem || problem === 'slow' ? 'Downloading your workspace' : 'Download paused'}: ${percentOf({ progress })}%`,
    unsent && `${counted(unsent, 'change')} waiting`,
    photos && `${counted(photos, 'photo')} waiting to upload`,
    parked.length && `${counted(countUnsent(parked), 'change needs', 'changes need')} attention`,
    problem && lastSyncAt && `Last sync ${formatNear(lastSyncAt, now, zone).replace('Today ', '')}`,
  ];
  return words.filter(Boolean).join(' · ');
};

const iconOf = ({ problem, parked }) => {
  if (problem) return SYNC_PROBLEMS[problem].icon;
  return parked.length ? 'alert-circle-outline' : 'sync-outline';
};

/** One quiet line, shown only while sync has a problem, during a first sync or an upload, or when work was refused. */
const SyncBar = ({ onPress }) => {
  const zone = useZone();
  const now = useNow();
  const photos = usePhotoQueue(countUnsentPhotos);
  const words = useRecords((state) => wordsOf(state, photos, now, zone));
  const percent = useRecords(percentOf);
  const icon = useRecords(iconOf);
  if (!words) return null;
  return (
    <View style={styles.frame}>
      {percent !== null && (
        <ProgressBar label="Download progress" percent={percent} colour={colours.warning} style={styles.progress} />
      )}
      <Touch label={words} onPress={onPress} style={styles.bar}>
        <Icon name={icon} size={16} colour={colours.warning} />
        <Text kind="caption" colour={colours.warning} style={styles.words}>
          {words}
        </Text>
        <Icon name="chevron-forward" size={16} colour={colours.warning} />
      </Touch>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.edge },
  progress: { height: 3, borderRadius: 0 },
  bar: { ...surfaces.row, paddingHorizontal: space.gutter },
  words: { flex: 1 },
});

export default SyncBar;
