// The picker and the manipulator, which hand over files in the cache as they do on phones.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { pngOf } from '../../backend/test/fixtures/images';

/** `sizes` lists each picture that was encoded. With `outlivesApp`, the next one is left for the app's next start. */
const camera = { sizes: [], outlivesApp: false };
const pendingResults = [];

const newFile = () => {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(new Uint8Array(pngOf(file.name)));
  return { uri: file.uri };
};

const launch = async () => {
  const result = { canceled: false, assets: [newFile()] };
  if (!camera.outlivesApp) return result;
  camera.outlivesApp = false;
  pendingResults.push(result);
  return new Promise(() => {});
};

export const picker = {
  camera,
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  getPendingResultAsync: async () => pendingResults.pop() ?? null,
  launchCameraAsync: launch,
  launchImageLibraryAsync: launch,
};

const imageOf = ({ width, height }) => ({
  width,
  height,
  release: () => {},
  saveAsync: async () => {
    camera.sizes.push(`${width}x${height}`);
    return newFile();
  },
});

const contextOf = (size) => ({ resize: contextOf, renderAsync: async () => imageOf(size), release: () => {} });

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => contextOf({ width: 3000, height: 4000 }) },
};
