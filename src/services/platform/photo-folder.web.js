import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('photos', 'files');

const keysUnder = async (prefix) => (await keys(store)).filter((key) => key.startsWith(prefix));

export const openPhotoFolder = (folderName, { isCache } = {}) => {
  const prefix = `${isCache ? 'cache' : 'kept'}/${folderName}/`;
  const read = async (name) => (await get(prefix + name, store))?.bytes ?? null;
  return {
    names: async () => (await keysUnder(prefix)).map((key) => key.slice(prefix.length)),
    write: (name, bytes) => set(prefix + name, { bytes, savedAt: Date.now() }, store),
    read,
    savedAt: async (name) => (await get(prefix + name, store))?.savedAt,
    lend: async (name) => {
      const bytes = await read(name);
      const uri = bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      return uri && { uri, release: () => URL.revokeObjectURL(uri) };
    },
    remove: (names) =>
      delMany(
        names.map((name) => prefix + name),
        store,
      ),
  };
};

export const eraseCachedPhotos = async (keptName) => {
  const others = (await keysUnder('cache/')).filter((key) => !key.startsWith(`cache/${keptName}/`));
  await delMany(others, store);
};

export const eraseUnsentPhotos = async (isErased) => {
  const erased = (await keysUnder('kept/')).filter((key) => isErased(key.split('/')[1]));
  await delMany(erased, store);
};
