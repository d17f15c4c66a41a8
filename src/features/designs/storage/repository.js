// The only writer of designs and plan images. Every save is a new file; docs/saving-and-sync.md says why.
import { withProject } from '../../../core/design/create.js';
import { leftoversAmong } from '../../../core/versions/heads.js';
import { firstEnvelope, parseKey, readVersion, writeVersion } from '../../../core/versions/storedVersion.js';
import { createCatalog, summarise } from './catalog.js';
import { createDesignWriter } from './designWriter.js';

export function createRepository({ storage, withLock, newId, now }) {
  const catalog = createCatalog(storage);
  const listeners = new Set();
  let contents = null;

  /** Another tab may have written since we last looked, so each turn starts by looking. */
  const inTurn = (work) =>
    withLock('designs', async () => {
      contents = await catalog.read();
      return work();
    });

  const tell = (change) => listeners.forEach((listener) => listener(change));

  // A file that won't go costs only space, and the next save tries again.
  const tidyAway = (keys) => Promise.allSettled(keys.map((key) => storage.delete(key)));

  async function put({ key, bytes, image }, change) {
    // Reading the version back first means that a good save is never replaced by one that wouldn't open.
    const summary = summarise(key, bytes);
    if (!contents.wants(key)) return;
    const imageKeys = image && !contents.holdsImage(summary.imageKey) ? [summary.imageKey] : [];
    try {
      for (const imageKey of imageKeys) await storage.put(imageKey, image);
      await storage.put(key, bytes);
    } catch (error) {
      await tidyAway([key, ...imageKeys].filter((each) => !contents.keys.includes(each)));
      throw error;
    }
    contents = await catalog.read(summary);
    await tidyAway(leftoversAmong(contents.keys, contents.heads, contents.unreadable.length > 0));
    tell(change);
  }

  const writerAfter = (parent, storedName) =>
    createDesignWriter({
      parent,
      storedName,
      isConflictCopy: (key) => contents?.designs.some((entry) => entry.key === key && entry.isConflictCopy),
      newId,
      now,
    });

  return {
    /** { designs, unreadable, heads, wants(key), holdsImage(key) }, as last seen. */
    contents: () => contents,

    /** The listener hears 'saved', 'arrived' or 'refreshed'. */
    subscribe: (listener) => listeners.add(listener),

    refresh: () => inTurn(() => tell('refreshed')),

    /** Lets the next start list the designs without reading them all. Failing to is harmless. */
    keepIndex: () => Promise.allSettled([inTurn(catalog.writeIndex)]),

    /** Waits its turn, so it never sees a file that is half written. */
    readFile: (key) => withLock('designs', () => storage.get(key)),

    /** Returns { design, writer }, or null if nothing has this address. */
    open: (address) =>
      inTurn(async () => {
        const entry = contents.designs.find((each) => each.address === address);
        if (!entry) return null;
        const { envelope, design } = readVersion(entry.key, await storage.get(entry.key));
        const writer = writerAfter(envelope, design.project.name);
        if (design.plan) {
          const image = await storage.get(entry.imageKey);
          writer.holdImage(image?.length === entry.imageLength ? image : null, entry.imageKey);
        }
        return { design: withProject(design, { name: entry.name }), writer };
      }),

    /** Starts a project with no history, as { design, writer }. A plan that is already stored shares its image. */
    begin(design, image) {
      const writer = writerAfter(firstEnvelope(newId(), now()), design.project.name);
      const { imageKey = '' } = design.plan ?? {};
      const held = design.plan && writer.holdImage(image, parseKey(imageKey) && imageKey);
      return { design: image ? { ...design, plan: { ...design.plan, ...held } } : design, writer };
    },

    /** Stores a version from a writer's nextVersion. */
    save: (version) => inTurn(() => put(version, 'saved')),

    /** Stores a version made elsewhere. Returns false, storing nothing, if its image isn't here and whole. */
    adopt: (version) =>
      inTurn(async () => {
        const { imageKey, imageLength } = summarise(version.key, version.bytes);
        if (imageKey && !contents.holdsImage(imageKey) && version.image?.length !== imageLength) return false;
        await put(version, 'arrived');
        return true;
      }),

    /** Stores a version that a closing page left behind. If its new plan never landed, the circuit is still kept. */
    recover: ({ key, bytes }) =>
      inTurn(async () => {
        const { envelope, design } = readVersion(key, bytes);
        const isWhole = !design.plan || (await storage.get(design.plan.imageKey))?.length === design.plan.imageLength;
        await put({ key, bytes: isWhole ? bytes : writeVersion(envelope, { ...design, plan: null }) }, 'saved');
      }),

    removeUnreadable: (key) =>
      inTurn(async () => {
        if (contents.unreadable.some((file) => file.key === key)) await storage.delete(key);
        contents = await catalog.read();
        tell('saved');
      }),
  };
}
