// Leaves time for the write itself within the second that is promised.
const SAVE_DELAY_MS = 800;

/**
 * Keeps one design saved. `onChange()` is called when a save ends, and `onRenamed(design)` when saving a conflict
 * copy changes its name.
 */
export function createAutosave({ design, writer }, { repository, tabs, onChange, onRenamed }) {
  let latest = design;
  let versioned = writer.envelope().revision > 0 ? design : null;
  let unwritten = null;
  let failure = null;
  let timer = null;
  let writing = Promise.resolve();
  let rescuedKey = null;

  function dropRescueCopy() {
    if (rescuedKey) tabs.dropRescueCopy(rescuedKey);
    rescuedKey = null;
  }

  async function write(version) {
    try {
      await repository.save(version);
      if (unwritten === version) {
        unwritten = failure = null;
        dropRescueCopy();
      }
    } catch (error) {
      failure = error;
    }
    onChange();
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    const isEdited = latest !== versioned;
    if (isEdited) {
      const edited = latest;
      unwritten = writer.nextVersion(edited);
      latest = versioned = unwritten.design;
      if (latest !== edited) onRenamed(latest);
    }
    if (isEdited || failure) writing = write(unwritten);
    else onChange();
    return writing;
  }

  return {
    writer,
    flush,
    design: () => latest,
    failure: () => failure,
    isSaved: () => latest === versioned && unwritten === null,

    change(edited) {
      const hasNewPlan = edited.plan !== latest.plan;
      latest = edited;
      // An image is too large for a rescue copy, so it doesn't wait.
      if (hasNewPlan) flush();
      else timer ??= setTimeout(flush, SAVE_DELAY_MS);
    },

    /** A write begun as the page closes may not finish, so a copy is also left for the next start. */
    leave() {
      flush();
      if (!unwritten || unwritten.key === rescuedKey || !tabs?.keepRescueCopy(unwritten)) return;
      dropRescueCopy();
      rescuedKey = unwritten.key;
    },
  };
}
