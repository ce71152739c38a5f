import { getDocumentAsync } from 'expo-document-picker';

export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : { name: assets[0].name, bytes: await assets[0].file.arrayBuffer() };
};
