// Runs the real web sync adapter against the origin private file system (OPFS).

/** Makes the directory picker return an OPFS directory, since Playwright cannot operate the native dialog. */
export function stubDirectoryPicker(context) {
  return context.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Cloud Drive', { create: true });
  });
}

/** Starts on the Project List and ends on Sync Settings. */
export async function enableSync(app, pairingCode) {
  await app.pressButton('Sync Settings');
  await app.pressElement(app.getControl('switch', 'Keep a cloud copy'));
  await app.submitField('Pairing code', pairingCode);
  await app.pressButton('Choose folder');
  await app.getButton('Change folder').waitFor();
  await app.getText('Never').waitFor({ state: 'detached' });
}

function getSubdirectory(page, directoryName) {
  return page.evaluateHandle(
    async (name) => (await window.showDirectoryPicker()).getDirectoryHandle(name, { create: true }),
    directoryName,
  );
}

async function readFiles(directory) {
  const files = [];
  for await (const [name, handle] of directory.entries()) {
    files.push({ name, bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()) });
  }
  return files;
}

async function writeFiles(directory, files) {
  for (const { name, bytes } of files) {
    const writable = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await writable.write(bytes);
    await writable.close();
  }
}

/** Simulates the cloud drive: copies `directoryName` between two pages' OPFS. Returns the file names. */
export async function copySyncDirectory(fromPage, toPage, directoryName) {
  // The lock is granted only after the source page's queued sync passes have finished.
  await fromPage.evaluate(() => navigator.locks.request('lotwire.sync', () => {}));
  const files = await (await getSubdirectory(fromPage, directoryName)).evaluate(readFiles);
  await (await getSubdirectory(toPage, directoryName)).evaluate(writeFiles, files);
  return files.map((file) => file.name);
}
