import { useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useZone } from '../../hooks/useLocal';
import { usePhotoQueue } from '../../stores/photos.store';
import { colours } from '../../theme';
import { formatWhen } from '../../utils/format';
import Picture from './Picture';
import { usePhotoFile } from './usePhotoFile';

const QUIET = { iconOnly: true, look: 'secondary' };

/** One of the `photos` at a time on the whole screen, from the one at `start`. Those that it `mayDelete` get a button. */
const PhotoViewer = ({ photos, start, mayDelete, onDelete, onClose }) => {
  const [{ at, isZoomed, isDeleting }, setView] = useState({ at: start });
  const place = Math.min(at, photos.length - 1);
  const photo = photos[place];
  const full = usePhotoFile(photo, 'full');
  const thumb = usePhotoFile(photo, 'thumb');
  const uri = full.uri ?? thumb.uri;
  const unsent = usePhotoQueue((queue) => queue.unsent[photo.fileId]);
  const author = useAuthorName(photo.authorId);
  const zone = useZone();
  const { top, bottom } = useSafeAreaInsets();
  const title = `Photo ${place + 1} of ${photos.length}`;
  const step = (by) => ({
    ...QUIET,
    repeats: true,
    disabled: !photos[place + by],
    onPress: () => setView({ at: place + by }),
  });
  const remove = () => {
    onClose();
    onDelete(photo);
  };

  const actions = (
    <>
      {mayDelete(photo) && (
        <Button
          title="Delete photo"
          icon="trash-outline"
          {...QUIET}
          onPress={() => setView({ at, isDeleting: true })}
        />
      )}
      <Button
        title={isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        {...QUIET}
        disabled={!uri}
        onPress={() => setView({ at, isZoomed: !isZoomed })}
      />
    </>
  );

  return (
    <Modal aria-label={title} supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Header title={title} actions={actions} closeLabel="Close photo" onClose={onClose} />
        {uri ? (
          <Picture uri={uri} label={title} isZoomed={isZoomed} />
        ) : (
          <View style={styles.blank}>
            {full.isLoading ? (
              <ActivityIndicator aria-label="Loading" color={colours.cream} />
            ) : (
              <Text>{full.excuse}</Text>
            )}
          </View>
        )}
        <BottomBar>
          {unsent && (
            <Notice colour={colours.warning}>{unsent.problem ?? 'Waiting to upload from this device.'}</Notice>
          )}
          {uri && full.excuse && (
            <Notice colour={colours.warning}>{`Only a small copy is here. ${full.excuse}.`}</Notice>
          )}
          {isDeleting ? (
            <Row>
              <Button title="Keep it" look="secondary" style={styles.fill} onPress={() => setView({ at })} />
              <Button title="Delete for good" look="danger" style={styles.fill} onPress={remove} />
            </Row>
          ) : (
            <Row>
              <Button title="Previous photo" icon="chevron-back" {...step(-1)} />
              <Text kind="secondary" centred style={styles.fill}>
                {photo.createdAt ? `${author} · ${formatWhen(photo.createdAt, zone)}` : 'Not saved yet'}
              </Text>
              <Button title="Next photo" icon="chevron-forward" {...step(1)} />
            </Row>
          )}
        </BottomBar>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colours.card },
  fill: { flex: 1 },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default PhotoViewer;
