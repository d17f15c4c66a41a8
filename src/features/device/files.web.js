// Files in and out of the app in a browser.
import { Asset } from 'expo-asset';
import { pickFile } from './pickFile.js';

const TIME_TO_START_DOWNLOAD_MS = 60_000;

const bytesOf = async (body) => new Uint8Array(await body.arrayBuffer());

function addressOf({ bytes, type }) {
  const uri = URL.createObjectURL(new Blob([bytes], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

let removePrintFrame = null;

export const files = {
  deliverLabel: 'Save PDF',

  pick: (type) =>
    pickFile(type, ({ file, uri }) => {
      URL.revokeObjectURL(uri);
      return bytesOf(file);
    }),

  readBundled: async (module) => bytesOf(await fetch(Asset.fromModule(module).uri)),

  async deliver(file) {
    const { uri, release } = addressOf(file);
    Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
    setTimeout(release, TIME_TO_START_DOWNLOAD_MS);
  },

  async print(file) {
    removePrintFrame?.();
    const { uri, release } = addressOf(file);
    const frame = Object.assign(document.createElement('iframe'), { src: uri, hidden: true, title: file.name });
    frame.addEventListener('load', () => frame.contentWindow.print());
    document.body.append(frame);
    removePrintFrame = () => {
      frame.remove();
      release();
    };
  },

  showJpeg: (bytes) => addressOf({ bytes, type: 'image/jpeg' }),
};
