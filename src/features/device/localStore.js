import { Directory, Paths } from 'expo-file-system';
import { createDirectoryStore } from './directoryStore.js';

export function createLocalStore() {
  const directory = new Directory(Paths.document, 'designs');
  directory.create({ idempotent: true });
  return createDirectoryStore(directory);
}
