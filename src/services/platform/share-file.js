import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a file in the share sheet. It stays in the cache, since the receiving app may read it later. */
export const shareFile = async ({ name, bytes, mimeType, uti }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
};
