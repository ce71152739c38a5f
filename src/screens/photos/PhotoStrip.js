import { LIMITS } from '@field-service/rules';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { takePhotos } from '../../services/photos/take-photos';
import { colours, space } from '../../theme';
import PhotoViewer from './PhotoViewer';
import Thumbnail, { tile } from './Thumbnail';

const SOURCES = [
  { source: 'camera', title: 'Take photo', icon: 'camera-outline' },
  { source: 'library', title: 'Choose photo', icon: 'images-outline' },
];

/** Thumbnails that open the viewer. With `onAdd(id)`, tiles add more to the `destination`. `name` says whose they are. */
const PhotoStrip = ({ photos, name, destination, onAdd, mayDelete, onDelete }) => {
  const [opened, setOpened] = useState(null);
  const [busySource, setBusySource] = useState(null);
  const room = onAdd ? LIMITS.photosPerRecord - photos.length : 0;
  if (!photos.length && !room) return null;

  const add = (source) => {
    setBusySource(source);
    takePhotos({ source, most: room, destination, onKept: onAdd }).finally(() => setBusySource(null));
  };
  return (
    <Row wrap style={styles.strip}>
      {photos.map((photo, place) => (
        <Thumbnail
          key={photo.fileId}
          photo={photo}
          label={`Photo ${place + 1}: ${name}`}
          onPress={() => setOpened(place)}
        />
      ))}
      {room > 0 &&
        SOURCES.map(({ source, title, icon }) => (
          <Touch key={source} label={`${title}: ${name}`} style={styles.adder} onPress={() => add(source)}>
            {busySource === source ? <ActivityIndicator aria-hidden color={colours.cream} /> : <Icon name={icon} />}
            <Text kind="caption" colour={colours.cream} centred>
              {title}
            </Text>
          </Touch>
        ))}
      {opened !== null && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          start={opened}
          mayDelete={mayDelete}
          onDelete={onDelete}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { gap: space.tight },
  adder: {
    ...tile,
    paddingHorizontal: space.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.inputEdge,
  },
});

export default PhotoStrip;
