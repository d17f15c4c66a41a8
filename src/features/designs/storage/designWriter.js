import { withProject } from '../../../core/design/create.js';
import { conflictName } from '../../../core/versions/heads.js';
import { imageKeyFor, nextEnvelope, versionKey, writeVersion } from '../../../core/versions/storedVersion.js';

/**
 * Makes the successive versions of one open design, under a writer id of its own.
 * It holds every plan image that the design has had, so undo can bring one back after its file has gone.
 */
export function createDesignWriter({ parent, storedName, isConflictCopy, newId, now }) {
  const writer = newId();
  const images = new Map();
  let envelope = parent;
  let lastName = storedName;
  let wasOpenedAsCopy = isConflictCopy(versionKey(parent));

  /** A conflict copy becomes a project of its own, and keeps its history. */
  function partFromOriginal(design) {
    envelope = { ...envelope, id: newId() };
    wasOpenedAsCopy = false;
    return design.project.name === lastName ? withProject(design, { name: conflictName(lastName) }) : design;
  }

  return {
    envelope: () => envelope,
    imageOf: (design) => images.get(design.plan?.imageKey)?.bytes ?? null,

    /** Returns the fields that tie a plan to this image. `storedKey` is its file, if it has one yet. */
    holdImage(bytes, storedKey = null) {
      const imageKey = storedKey ?? `unsaved-${writer}-${images.size}`;
      images.set(imageKey, { key: storedKey, bytes });
      return { imageKey, imageLength: bytes?.length };
    },

    /** The next version, ready to write. It is made at once, so that a closing page can still keep it. */
    nextVersion(edited) {
      const isCopy = wasOpenedAsCopy || isConflictCopy(versionKey(envelope));
      const design = edited && isCopy ? partFromOriginal(edited) : edited;
      envelope = nextEnvelope(envelope, writer, now());
      lastName = design?.project.name;

      const image = images.get(design?.plan?.imageKey);
      if (image) image.key ??= imageKeyFor(envelope);
      const stored = image ? { ...design, plan: { ...design.plan, imageKey: image.key } } : design;
      return { key: versionKey(envelope), bytes: writeVersion(envelope, stored), image: image?.bytes, design };
    },
  };
}
