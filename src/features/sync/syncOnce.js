// One pass of sync: pull, push, then tidy the folder. It copies versions and never makes one.
import { leftoversAmong } from '../../core/versions/heads.js';
import { isVersionKey, readVersion } from '../../core/versions/storedVersion.js';

/** A version and its image, or { problem } if the folder can't give them whole yet. */
async function fetchVersion(repository, folder, key) {
  try {
    const bytes = await folder.get(key);
    const imageKey = readVersion(key, bytes).design?.plan?.imageKey;
    const image = imageKey && !repository.contents().holdsImage(imageKey) ? await folder.get(imageKey) : null;
    return { key, bytes, image };
  } catch (problem) {
    return { problem };
  }
}

/** Returns the versions that are listed but could not be taken, and the error if this device couldn't store one. */
async function pull(repository, folder, listed) {
  const waiting = [];
  let storeError = null;
  for (const key of listed.filter(isVersionKey)) {
    if (!repository.contents().wants(key)) continue;
    const { problem, ...version } = await fetchVersion(repository, folder, key);
    try {
      if (!problem && (await repository.adopt(version))) continue;
    } catch (error) {
      storeError = error;
    }
    waiting.push({ key, name: problem?.designName ?? null, isNewer: problem?.kind === 'newer' });
  }
  return { waiting: waiting.filter(({ key }) => repository.contents().wants(key)), storeError };
}

/** A key stays marked while its file may be half written, so an interrupted upload is made again. */
async function createUploader(repository, folder, listed, marks) {
  const marked = new Set(await marks.read());
  const whole = new Set(listed.filter((key) => !marked.has(key)));
  const unmark = (key) => marked.delete(key) && marks.write([...marked]);
  return {
    /** False if the file has just been superseded on this device. */
    async upload(key) {
      if (whole.has(key)) return true;
      const bytes = await repository.readFile(key);
      if (!bytes) return false;
      await marks.write([...marked.add(key)]);
      await folder.put(key, bytes);
      whole.add(key);
      await unmark(key);
      return true;
    },

    /** What we began and no longer hold must go, so that a device that does hold it uploads it whole. */
    async removeAbandoned() {
      for (const key of marked) {
        await folder.delete(key);
        await unmark(key);
      }
    },
  };
}

/**
 * `marks` keeps a list of keys between passes, with read() and write(keys).
 * Returns { copiedKeys, waiting, storeError }, or rejects with the folder's error.
 */
export async function syncOnce({ repository, folder, marks }) {
  const listed = await folder.list();
  await repository.refresh();
  const { waiting, storeError } = await pull(repository, folder, listed);

  const { upload, removeAbandoned } = await createUploader(repository, folder, listed, marks);
  const { heads } = repository.contents();
  const copied = [];
  for (const head of heads) {
    if ((!head.imageKey || (await upload(head.imageKey))) && (await upload(head.key))) copied.push(head);
  }
  await removeAbandoned();

  const hasUnreadVersion = waiting.length > 0 || copied.length < heads.length;
  for (const key of leftoversAmong(listed, copied, hasUnreadVersion)) await folder.delete(key);
  return { copiedKeys: copied.map((head) => head.key), waiting, storeError };
}
