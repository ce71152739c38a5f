import * as ImagePicker from 'expo-image-picker';
import { findDraft, keepDraft } from '../../stores/drafts.store';
import { useOpenPicker } from '../../stores/photos.store';
import { tell } from '../platform/toast';
import { currentReplica } from '../session/session';
import { currentPhotos } from './photos';
import { keepPictures } from './take-photos';

const addToRecord = async (id, target) => {
  await currentReplica().submit('photo.create', [{ payload: { id, ...target } }]);
  tell('The photo that you were adding is saved.');
};

const addToDraft = (id, key) => {
  const draft = findDraft(key);
  keepDraft(key, { ...draft, values: { ...draft?.values, photoIds: [...(draft?.values?.photoIds ?? []), id] } });
  tell('Your photo is in the form that you were filling in. Open that form again to save it.');
};

/** Android may end the app while the camera is open. This takes the picture to where it was meant to go. */
export const recoverInterruptedPhotos = async () => {
  const { destination } = useOpenPicker.getState();
  if (!destination) return;
  useOpenPicker.setState({ destination: null });
  const { target, draftKey } = destination;
  const { uploader } = currentPhotos();
  const assets = (await ImagePicker.getPendingResultAsync())?.assets ?? [];
  await keepPictures(assets, uploader, (id) => (target ? addToRecord(id, target) : addToDraft(id, draftKey)));
};
