// Joins the open design in the store to the repository: opens it, keeps it saved, and follows newer versions.
import { finishTyping } from '../../components/typing.js';
import { supersededBy } from '../../core/versions/heads.js';
import { versionKey } from '../../core/versions/storedVersion.js';
import { libraryChanged } from './librarySlice.js';
import {
  addressChanged,
  designClosed,
  designGone,
  designLoaded,
  designRenamed,
  designRequested,
  selectDesign,
} from './openDesignSlice.js';
import { createAutosave } from './storage/autosave.js';
import { causeOf } from './storage/storeErrors.js';

export function createWorkspace({ dispatch, getState, subscribe }, repository, { lifecycle }) {
  // A closed design stays here until it is saved, so a failed save is never forgotten.
  const autosaves = new Set();
  let open = null;

  const addresses = () => getState().openDesign.addresses;
  const failed = () => [...autosaves].filter((autosave) => autosave.failure());
  const entryOf = ({ writer }) =>
    repository.contents()?.designs.find(({ key }) => key === versionKey(writer.envelope()));

  function publishSaveState() {
    for (const autosave of autosaves) if (autosave !== open && autosave.isSaved()) autosaves.delete(autosave);
    const unsaved = failed().map(({ design, failure }) => ({ name: design().project.name, cause: causeOf(failure()) }));
    const progress = !open || open.isSaved() ? 'Saved' : 'Saving…';
    dispatch(libraryChanged({ unsaved, saveState: open?.failure() ? 'Not saved' : progress }));
  }

  function track(opened) {
    const autosave = createAutosave(opened, {
      repository,
      tabs: lifecycle.tabs,
      onChange: publishSaveState,
      onRenamed: (design) => autosave === open && dispatch(designRenamed(design)),
    });
    autosaves.add(autosave);
    return autosave;
  }

  function show(autosave) {
    open = autosave;
    dispatch(autosave ? designLoaded(autosave.design()) : designGone());
    publishSaveState();
  }

  function close() {
    finishTyping();
    const closing = open;
    open = null;
    closing?.flush();
    dispatch(designClosed());
  }

  /** A version from elsewhere replaces the open design only if that has no unsaved edits. */
  async function followRepository() {
    const followed = open;
    if (!followed) return;
    const own = entryOf(followed);
    if (own && own.address !== addresses().at(-1)) dispatch(addressChanged(own.address));
    if (own || !followed.isSaved()) return;

    const { heads, designs } = repository.contents();
    const isSuccessor = (head) => supersededBy([head])(followed.writer.envelope());
    if (!heads.some(isSuccessor)) return;
    const successor = designs.find(isSuccessor);
    const opened = successor && (await repository.open(successor.address));
    if (open !== followed || !followed.isSaved()) return;
    show(opened ? track(opened) : null);
    await followRepository();
  }

  subscribe(() => {
    const design = selectDesign(getState());
    if (!open || design === open.design()) return;
    open.change(design);
    publishSaveState();
  });
  repository.subscribe(followRepository);
  lifecycle.onLeave(() => {
    finishTyping();
    autosaves.forEach((autosave) => autosave.leave());
  });
  lifecycle.tabs?.askBeforeClosingIf(() => failed().length > 0);

  return {
    failed,
    current: () => open,

    async open(address) {
      if (addresses().includes(address)) return;
      close();
      dispatch(designRequested(address));
      const request = addresses();
      const unsaved = [...autosaves].find((each) => !each.isSaved() && each.writer.envelope().id === address);
      let opened = null;
      try {
        if (!unsaved) opened = await repository.open(address);
      } finally {
        if (addresses() === request) show(unsaved ?? (opened && track(opened)));
      }
    },

    close: (address) => addresses().includes(address) && close(),

    /** Stores a new design and returns its address. It can be opened even if storing it failed. */
    async add(design, image) {
      const { flush, writer } = track(repository.begin(design, image));
      await flush();
      return writer.envelope().id;
    },
  };
}
