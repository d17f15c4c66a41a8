// The behaviour required of every SyncStore. `run(store)` gets an empty store and returns JSON, so the same cases
// run under Jest and in a browser page.

const KEY = 'writer-1.json';
const ALL_BYTE_VALUES = Array.from({ length: 256 }, (_, value) => value);

export const STORE_CONTRACT = [
  {
    name: 'get returns the bytes that were put',
    expected: ALL_BYTE_VALUES,
    async run(store) {
      await store.put('writer-1.jpg', Uint8Array.from(ALL_BYTE_VALUES));
      return Array.from(await store.get('writer-1.jpg'));
    },
  },
  {
    name: 'get returns null for a missing key',
    expected: null,
    run: (store) => store.get(KEY),
  },
  {
    name: 'put replaces a longer value completely',
    expected: [9],
    async run(store) {
      await store.put(KEY, Uint8Array.of(1, 2, 3));
      await store.put(KEY, Uint8Array.of(9));
      return Array.from(await store.get(KEY));
    },
  },
  {
    name: 'list returns every key',
    expected: ['writer-1.jpg', KEY],
    async run(store) {
      await store.put(KEY, Uint8Array.of(1));
      await store.put('writer-1.jpg', Uint8Array.of(2));
      return (await store.list()).sort();
    },
  },
  {
    name: 'delete removes the key',
    expected: [],
    async run(store) {
      await store.put(KEY, Uint8Array.of(1));
      await store.delete(KEY);
      return store.list();
    },
  },
  {
    name: 'delete ignores a missing key',
    expected: [KEY],
    async run(store) {
      await store.put(KEY, Uint8Array.of(1));
      await store.delete('writer-2.json');
      return store.list();
    },
  },
];
