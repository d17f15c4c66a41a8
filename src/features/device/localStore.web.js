import { createStore, del, get, keys, set } from 'idb-keyval';

export function createLocalStore() {
  const files = createStore('lotwire', 'files');
  let persisting = null;
  return {
    async put(key, bytes) {
      await set(key, bytes, files);
      // Asks the browser not to clear the designs when it runs short of space.
      persisting ??= navigator.storage?.persist();
    },
    get: async (key) => (await get(key, files)) ?? null,
    list: () => keys(files),
    delete: (key) => del(key, files),
  };
}
