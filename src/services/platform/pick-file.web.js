import { getDocumentAsync } from 'expo-document-picker';

export const pickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
};
