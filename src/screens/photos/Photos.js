import { DECLARATIONS, mayDeletePhoto } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { usePhotos } from '../../hooks/useEvidence';
import { useMe, useRecord } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { currentPhotos } from '../../services/photos/photos';
import { space } from '../../theme';
import PhotoStrip from './PhotoStrip';

/**
 * The photos of a `target`, which is the payload that adds one: `{visitId}`, `{taskId, checkId}` and so on. `name` says
 * whose they are to a screen reader. While `compact`, the ways to add one wait behind a small button.
 */
const Photos = ({ target, name, mayAdd, compact }) => {
  const { field } = DECLARATIONS.photos.parents.find((parent) => target[parent.field]);
  const { checkId = null, noteId = null } = target;
  const { photos: all, isHeld, isMissing } = usePhotos(field, target[field]);
  const photos = all.filter((photo) => photo.checkId === checkId && photo.noteId === noteId);
  const me = useMe();
  const completedAt = useRecord('tasks', target.taskId)?.completedAt;
  const { run } = useOperation();
  const [isAdding, setAdding] = useState(false);
  const offersSources = mayAdd && (isAdding || !compact);

  const add = async (id) => (await run('photo.create', { id, ...target })) ?? currentPhotos().uploader.discard([id]);
  return (
    <>
      <PhotoStrip
        photos={photos}
        name={name}
        destination={{ target }}
        onAdd={offersSources ? add : undefined}
        mayDelete={(photo) => isHeld(photo) && mayDeletePhoto(me, photo) && !(photo.createdAt <= completedAt)}
        onDelete={({ id }) => run('photo.delete', { id })}
      />
      {mayAdd && !offersSources && (
        <Chip
          role="button"
          title="Add photo"
          label={`Add photo: ${name}`}
          icon="camera-outline"
          style={styles.small}
          onPress={() => setAdding(true)}
        />
      )}
      {isMissing && !compact && <Text kind="caption">Older photos need a connection.</Text>}
    </>
  );
};

const styles = StyleSheet.create({
  small: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: space.tight },
});

export default Photos;
