import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// iOS knows a file's type by these names.
const UTIS = {
  csv: 'public.comma-separated-values-text',
  geojson: 'public.json',
  pdf: 'com.adobe.pdf',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

/** Offers a file in the share sheet. It stays in the cache, since the receiving app may read it later. */
export const shareFile = async ({ name, bytes, mimeType }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: UTIS[name.split('.').at(-1)], dialogTitle: name });
};
