// Direct access to the app's IndexedDB store, independent of the repository code under test.

function openDatabase(page) {
  return page.evaluateHandle(
    () =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('lotwire');
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      }),
  );
}

/** Returns the parsed JSON of every `<writer>-<revision>.json` entry. */
export async function readStoredVersions(page) {
  const databaseHandle = await openDatabase(page);
  return databaseHandle.evaluate(async (database) => {
    const transaction = database.transaction('files');
    const keys = transaction.objectStore('files').getAllKeys();
    const values = transaction.objectStore('files').getAll();
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return values.result
      .filter((_, index) => /-\d+\.json$/.test(keys.result[index]))
      .map((bytes) => JSON.parse(new TextDecoder().decode(bytes)));
  });
}

/** `entries` is a list of [key, text]. */
export async function writeStoredFiles(page, entries) {
  const databaseHandle = await openDatabase(page);
  await databaseHandle.evaluate(async (database, files) => {
    const transaction = database.transaction('files', 'readwrite');
    for (const [key, text] of files) transaction.objectStore('files').put(new TextEncoder().encode(text), key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
}
