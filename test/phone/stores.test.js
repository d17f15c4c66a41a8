import { Directory, Paths } from 'expo-file-system';
import { createDirectoryStore } from '../../src/features/device/directoryStore.js';
import { createLocalStore } from '../../src/features/device/localStore.js';
import { syncFolder } from '../../src/features/device/syncFolder.js';
import { STORE_CONTRACT } from '../support/storeContract.js';

async function createSyncStore() {
  (await Directory.pickDirectoryAsync()).create({ intermediates: true, idempotent: true });
  await syncFolder.choose();
  return syncFolder.open('CONTRACT-Lotwire');
}

/** A content:// URI selects the code path for Android's Storage Access Framework. */
function createContentUriStore() {
  const directory = new Directory(Paths.cache, 'tree');
  directory.create({ idempotent: true });
  return createDirectoryStore({
    uri: 'content://provider/tree/1',
    info: () => directory.info(),
    list: () => directory.list(),
    createFile: (name, mimeType) => directory.createFile(name, mimeType),
  });
}

// All run on the in-memory native module mock that expo-file-system ships.
describe.each([
  ['document directory', createLocalStore],
  ['sync directory', createSyncStore],
  ['content URI directory', createContentUriStore],
])('%s', (_, createStore) => {
  test.each(STORE_CONTRACT)('$name', async ({ run, expected }) => {
    const store = await createStore();
    for (const key of await store.list()) await store.delete(key);
    expect(await run(store)).toEqual(expected);
  });
});

test('an iCloud placeholder is listed under its real name, but cannot be read', async () => {
  const store = createLocalStore();
  await store.put('.writer-3.json.icloud', Uint8Array.of(0));
  expect(await store.list()).toContain('writer-3.json');
  await expect(store.get('writer-3.json')).rejects.toThrow('iCloud');
});
