// The folder that the user chose for sync, through the File System Access API of Chrome and Edge.
import { createStore, get, set } from 'idb-keyval';

const ACCESS = { mode: 'readwrite' };
const handles = createStore('lotwire-folder', 'handles');
const chosenHandle = () => get('chosen', handles);

function nullIfAbsent(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

function createHandleStore(directory) {
  async function read(key) {
    const file = await (await directory.getFileHandle(key)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }
  return {
    async put(key, bytes) {
      const writable = await (await directory.getFileHandle(key, { create: true })).createWritable();
      await writable.write(bytes);
      await writable.close();
    },
    get: (key) => read(key).catch(nullIfAbsent),
    list: () => Array.fromAsync(directory.keys()),
    delete: (key) => directory.removeEntry(key).catch(nullIfAbsent),
  };
}

export const syncFolder = {
  isSupported: Boolean(window.showDirectoryPicker),

  async choose() {
    try {
      await set('chosen', await window.showDirectoryPicker({ id: 'lotwire', ...ACCESS }), handles);
    } catch (error) {
      if (error.name !== 'AbortError') throw error;
    }
  },

  reconnect: async () => (await chosenHandle()).requestPermission(ACCESS),

  async status() {
    const handle = await chosenHandle();
    return handle ? { name: handle.name, isConnected: (await handle.queryPermission(ACCESS)) === 'granted' } : null;
  },

  open: async (name) => createHandleStore(await (await chosenHandle()).getDirectoryHandle(name, { create: true })),
};
