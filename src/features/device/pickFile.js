import { getDocumentAsync } from 'expo-document-picker';

/** Returns { name, size, read() }, or null if cancelled. Nothing is read until its size has been checked. */
export async function pickFile(type, readAsset) {
  const { canceled, assets } = await getDocumentAsync({ type, base64: false });
  return canceled ? null : { name: assets[0].name, size: assets[0].size, read: () => readAsset(assets[0]) };
}
