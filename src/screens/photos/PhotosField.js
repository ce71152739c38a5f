import { useWatch } from 'react-hook-form';
import Labelled from '../../components/Labelled';
import { currentPhotos } from '../../services/photos/photos';
import PhotoStrip from './PhotoStrip';

/** Adds a saved form's photos to its new record. `target` names that, and `runMany` is from `useOperation`. */
export const attachPhotos = (runMany, photoIds, target) =>
  runMany(
    'photo.create',
    photoIds.map((id) => ({ payload: { id, ...target } })),
  );

export const discardPhotos = (photoIds) => currentPhotos().uploader.discard(photoIds);

/** Photos for a record that its `form` has yet to create. Their files wait on the device, and their ids in `photoIds`. */
const PhotosField = ({ form: { control, getValues, setValue }, draftKey, name }) => {
  const photoIds = useWatch({ control, name: 'photoIds' });
  const change = (ids) => setValue('photoIds', ids, { shouldDirty: true });
  const remove = ({ id }) => {
    change(photoIds.filter((other) => other !== id));
    discardPhotos([id]);
  };
  return (
    <Labelled label="Photos">
      <PhotoStrip
        photos={photoIds.map((id) => ({ id, fileId: id }))}
        name={name}
        destination={{ draftKey }}
        onAdd={(id) => change([...getValues('photoIds'), id])}
        mayDelete={() => true}
        onDelete={remove}
      />
    </Labelled>
  );
};

export default PhotosField;
