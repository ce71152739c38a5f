import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Lets the user choose a file, and gives `{name, bytes}` or null. Any type is offered: providers mislabel CSV. */
export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return canceled ? null : { name: assets[0].name, bytes: await new File(assets[0].uri).arrayBuffer() };
};
