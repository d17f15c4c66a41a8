// Designs in and out as .lotwire files.
import { readDesignFile, writeDesignFile } from '../../core/design/designFile.js';
import { UnreadableDesign } from '../../core/design/fileFormat.js';
import { MAX_DESIGN_FILE_MEGABYTES, MEGABYTE } from '../../core/design/limits.js';
import { stampOf } from '../../core/versions/storedVersion.js';
import { createFileName } from '../../utils/text.js';
import { reportingFailure } from './toastSlice.js';

/** `designsFrom(extra)` gives the designs to save, each as { design, writer }. */
const saveAsFiles = (designsFrom) =>
  reportingFailure('save the file', async (dispatch, getState, extra) => {
    for (const { design, writer } of await designsFrom(extra)) {
      const image = writer.imageOf(design);
      await extra.services.files.deliver({
        name: createFileName([design.project.name, design.project.circuitNumber], 'lotwire'),
        type: 'application/octet-stream',
        bytes: writeDesignFile({ ...design, plan: image && design.plan }, stampOf(writer.envelope()), image),
      });
    }
  });

const latestOf = ({ design, writer }) => ({ design: design(), writer });

export const saveStoredAsFile = (address) => saveAsFiles(async ({ repository }) => [await repository.open(address)]);
export const saveOpenAsFile = () => saveAsFiles(({ workspace }) => [latestOf(workspace.current())]);
export const saveUnsavedAsFiles = () => saveAsFiles(({ workspace }) => workspace.failed().map(latestOf));

/** Adds a picked file as a new design. Resolves to { address } or { error }. */
export const addDesignFile =
  (file) =>
  async (dispatch, getState, { workspace }) => {
    if (file.size > MAX_DESIGN_FILE_MEGABYTES * MEGABYTE) {
      return { error: `${file.name} is too large. A design file can be up to ${MAX_DESIGN_FILE_MEGABYTES} MB.` };
    }
    if (/\.pdf$/i.test(file.name)) {
      return { error: `${file.name} is a PDF, not a Lotwire design. To draw on it, choose New and then Import Plan.` };
    }
    try {
      const { design, image } = readDesignFile(await file.read());
      return { address: await workspace.add(design, image) };
    } catch (error) {
      return {
        error: `${file.name} ${error instanceof UnreadableDesign ? '' : 'could not be read: '}${error.message}`,
      };
    }
  };
