import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory by itself, and never the documents.
const rootOf = (isCache) => new Directory(isCache ? Paths.cache : Paths.document, 'photos');

/** Photos' bytes by name. The browser's twin keeps the same in IndexedDB. */
export const openPhotoFolder = (folderName, { isCache } = {}) => {
  const folder = () => new Directory(rootOf(isCache), folderName);
  const fileOf = (name) => new File(folder(), `${name}.jpg`);
  return {
    names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name.replace(/\.jpg$/, '')),
    write: async (name, bytes) => {
      const file = fileOf(name);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
    savedAt: async (name) => fileOf(name).lastModified,
    /** Resolves to a `uri` for an Image, to be `release`d after use, or to null without such a file. */
    lend: async (name) => (fileOf(name).exists ? { uri: fileOf(name).uri, release: () => {} } : null),
    remove: async (names) => names.map(fileOf).forEach((file) => file.exists && file.delete()),
  };
};

/** Erases every folder that `isCache`, but for the one to keep. */
export const eraseCachedPhotos = async (keptName) => {
  const root = rootOf(true);
  if (root.exists) root.list().forEach((folder) => folder.name === keptName || folder.delete());
};

/** Erases the unsent photos in every folder whose name passes the test. */
export const eraseUnsentPhotos = async (isErased) => {
  const root = rootOf(false);
  if (root.exists) root.list().forEach((folder) => isErased(folder.name) && folder.delete());
};
