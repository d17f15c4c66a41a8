// Files in and out of the app on a phone.
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { newId } from './newId.js';
import { pickFile } from './pickFile.js';

function cacheFile({ name, bytes }) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file;
}

export const files = {
  deliverLabel: 'Share',
  pick: (type) => pickFile(type, ({ uri }) => new File(uri).bytes()),
  readBundled: async (module) => new File((await Asset.fromModule(module).downloadAsync()).localUri).bytes(),
  deliver: async (file) => shareAsync(cacheFile(file).uri, { mimeType: file.type, dialogTitle: file.name }),

  async print(file) {
    try {
      await printAsync({ uri: cacheFile(file).uri });
    } catch (error) {
      // This is how iOS reports that the print sheet was closed.
      if (!/did not complete/.test(error.message)) throw error;
    }
  },

  /** An address that an Image can show, until it is released. */
  showJpeg(bytes) {
    const file = cacheFile({ name: `${newId()}.jpg`, bytes });
    return { uri: file.uri, release: () => file.exists && file.delete() };
  },
};
