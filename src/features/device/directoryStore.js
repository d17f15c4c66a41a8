// A store over a folder on a phone: the app's own documents, or one that the user chose.
import { File } from 'expo-file-system';

// iCloud stands ".name.icloud" in for a file that it hasn't downloaded.
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const isAndroidDocument = (directory) => directory.uri.startsWith('content://');

/** A folder's files and folders, by name. */
export function entriesOf(directory) {
  if (!isAndroidDocument(directory)) return new Map(directory.list().map((entry) => [entry.name, entry]));
  // A document's address may be an opaque id. Its name comes from a separate listing, in the same order.
  const { files: names } = directory.info();
  const entries = directory.list();
  if (entries.length !== names?.length || String(names) !== String(directory.info().files)) {
    throw new Error('The folder changed while it was being read.');
  }
  return new Map(entries.map((entry, index) => [names[index], entry]));
}

export function createDirectoryStore(directory) {
  let documents = null;

  function find(name) {
    const file = isAndroidDocument(directory)
      ? (documents ??= entriesOf(directory)).get(name)
      : new File(directory, name);
    return file?.exists ? file : null;
  }

  const placeholderFor = (key) => find(`.${key}.icloud`);
  const remove = (key) => (find(key) ?? placeholderFor(key))?.delete();

  return {
    async list() {
      documents = entriesOf(directory);
      const names = [...documents.keys()].filter((name) => documents.get(name) instanceof File);
      return names.map((name) => name.replace(PLACEHOLDER, '$1'));
    },
    async get(key) {
      const file = find(key);
      if (!file && placeholderFor(key)) throw new Error('iCloud has not downloaded it yet.');
      return file && file.bytes();
    },
    async put(key, bytes) {
      remove(key);
      const file = directory.createFile(key, key.endsWith('.jpg') ? 'image/jpeg' : 'application/json');
      documents?.set(key, file);
      file.write(bytes);
    },
    delete: async (key) => void remove(key),
  };
}
