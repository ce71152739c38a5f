import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { usePhotoQueue } from '../../stores/photos.store';
import { colours, radii, space } from '../../theme';
import { usePhotoFile } from './usePhotoFile';

export const tile = {
  width: 72,
  height: 72,
  borderRadius: radii.tile,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
};

const Thumbnail = ({ photo, label, onPress }) => {
  const { uri, isLoading, excuse } = usePhotoFile(photo, 'thumb');
  const unsent = usePhotoQueue((queue) => queue.unsent[photo.fileId]);
  const state = unsent ? 'waiting to upload' : excuse?.toLowerCase();
  return (
    <Touch label={state ? `${label}, ${state}` : label} style={styles.tile} onPress={onPress}>
      {isLoading && <ActivityIndicator aria-hidden color={colours.meta} style={styles.spinner} />}
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {excuse && (
        <Text kind="caption" colour={colours.secondary} centred>
          {excuse}
        </Text>
      )}
      {unsent && (
        <View style={styles.mark}>
          <Icon
            name={unsent.problem ? 'alert' : 'cloud-upload-outline'}
            size={14}
            colour={unsent.problem ? colours.danger : colours.warning}
          />
        </View>
      )}
    </Touch>
  );
};

const styles = StyleSheet.create({
  tile: { ...tile, backgroundColor: colours.edge, padding: space.tight },
  // A browser drops a click whose target goes between press and release.
  spinner: { pointerEvents: 'none' },
  mark: { position: 'absolute', right: 3, bottom: 3, padding: 3, borderRadius: 10, backgroundColor: colours.card },
});

export default Thumbnail;
