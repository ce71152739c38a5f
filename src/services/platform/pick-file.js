import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Lets the user choose a file, and gives `{name, size, read}` or null. Any type is offered: providers mislabel CSV. */
export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, read: () => file.arrayBuffer() };
};
