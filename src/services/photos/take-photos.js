import { counted } from '@field-service/rules';
import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { openPicture } from '../platform/picture';
import { warn } from '../platform/toast';
import { currentPhotos } from './photos';
import { shrink } from './shrink';

const NO_CAMERA = 'This app may not use the camera. Allow it in the phone’s settings, or choose a photo instead.';
const UNREADABLE = 'That file could not be read as a picture. Choose a JPEG, PNG or WebP file.';
const STORAGE_FULL = 'This device’s storage is full, so the photo was not saved. Free some space and try again.';

const failWith = (message) => () => {
  throw new Error(message);
};

const PICKERS = {
  camera: async () => {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new Error(NO_CAMERA);
    return ImagePicker.launchCameraAsync().catch(failWith('No picture came from the camera. Choose a photo instead.'));
  },
  library: (most) =>
    ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }).catch(
      failWith(UNREADABLE),
    ),
};

const filesOf = async (asset) => {
  const picture = await openPicture(asset);
  return shrink(picture).finally(picture.close);
};

/**
 * Lets the user take or choose at `most` so many photos, from the `camera` or the `library`. Awaits `onKept(id)` for
 * each once its files are on the device. One that fails is mentioned, and the others go on.
 */
export const takePhotos = async ({ source, most, onKept }) => {
  const { uploader } = currentPhotos();
  const mention = ({ message }) => warn(message);
  const assets = (await PICKERS[source](most).catch(mention))?.assets ?? [];
  if (assets.length > most) warn(`There was room for only ${counted(most, 'more photo')}.`);

  const keep = async (asset) => {
    const [id, files] = [randomUUID(), await filesOf(asset).catch(failWith(UNREADABLE))];
    await uploader.keep(id, files).catch(failWith(STORAGE_FULL));
    await onKept(id);
  };
  for (const asset of assets.slice(0, most)) await keep(asset).catch(mention);
};
