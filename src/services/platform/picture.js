import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const render = async (source, size) => {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
};

/** Opens the picker's copy of a picture, upright. `toJpeg` encodes its pixels anew, which leaves the EXIF behind. */
export const openPicture = async ({ uri }) => {
  const original = await render(uri);
  return {
    width: original.width,
    height: original.height,
    toJpeg: async (size, quality) => {
      const image = await render(original, size);
      const saved = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => image.release());
      const file = new File(saved.uri);
      return file.bytes().finally(() => file.delete());
    },
    close: () => {
      original.release();
      new File(uri).delete();
    },
  };
};
