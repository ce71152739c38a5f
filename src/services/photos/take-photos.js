import { counted } from '@field-service/rules';
import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import pLimit from 'p-limit';
import { useOpenPicker } from '../../stores/photos.store';
import { openPicture } from '../platform/picture';
import { warn } from '../platform/toast';
import { currentPhotos } from './photos';
import { shrink } from './shrink';

const NO_CAMERA =
  'This app is not allowed to use the camera. Allow it in the phone’s settings, or choose a photo instead.';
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

const mention = ({ message }) => warn(message);

const keeping = pLimit(1);

/** Resolves once every picture that has been taken or chosen so far is on its record. */
export const photosKept = () => keeping(() => {});

/** Awaits `onKept(id)` for each picture once its files are on the device. One that fails is mentioned, and the others go on. */
export const keepPictures = (assets, uploader, onKept) => {
  const keep = async (asset) => {
    const [id, files] = [randomUUID(), await filesOf(asset).catch(failWith(UNREADABLE))];
    await uploader.keep(id, files).catch(failWith(STORAGE_FULL));
    await onKept(id);
  };
  return keeping(async () => {
    for (const asset of assets) await keep(asset).catch(mention);
  });
};

/** Lets the user take or choose at `most` so many photos, from the `camera` or the `library`, and keeps them. */
export const takePhotos = async ({ source, most, destination, onKept }) => {
  const { uploader } = currentPhotos();
  useOpenPicker.setState({ destination });
  const assets = (await PICKERS[source](most).catch(mention))?.assets ?? [];
  useOpenPicker.setState({ destination: null });
  if (assets.length > most) warn(`There was room for only ${counted(most, 'more photo')}.`);
  await keepPictures(assets.slice(0, most), uploader, onKept);
};
