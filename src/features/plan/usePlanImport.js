import base64 from 'base64-js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { scaleToConfirm } from '../../core/circuit/sheetEdits.js';
import { MAX_PLAN_MEGABYTES, MEGABYTE } from '../../core/design/limits.js';
import { formatNumber } from '../../utils/numbers.js';
import { editDesign, holdPlanImage, selectDesign, useServices } from '../designs/index.js';

// Enough to read small text on a 24 × 36 in sheet, and within Safari's limit on a canvas.
const PLAN_PIXELS = 16_000_000;

function failureFrom({ name }) {
  const advice =
    name === 'PasswordException'
      ? 'It is protected by a password. Save a copy without one, and import that.'
      : 'It may be damaged, cut short or not a PDF. Export or download it again.';
  return { name: 'failed', title: 'Could not read this PDF.', advice };
}

const tooLarge = (size) => ({
  name: 'failed',
  title: `This PDF is over ${MAX_PLAN_MEGABYTES} MB.`,
  advice: `It is ${formatNumber(Math.ceil((10 * size) / MEGABYTE) / 10, 1)} MB. Save the site plan’s sheet as a PDF of its own, and import that.`,
});

/** Makes a rendered page the plan. Returns the old scale if the user may want to keep it. */
const adoptPage =
  (fileName, pageIndex, { jpegBase64, ...size }) =>
  (dispatch, getState) => {
    const plan = { fileName, pageIndex, ...size, ...dispatch(holdPlanImage(base64.toByteArray(jpegBase64))) };
    const oldScale = scaleToConfirm(selectDesign(getState()), plan);
    dispatch(editDesign({ type: 'setPlan', plan }));
    return oldScale;
  };

/** Importing a plan, as a `step` for PlanImportDialog: busy, choosing, confirmingScale or failed. */
export function usePlanImport() {
  const dispatch = useDispatch();
  const { files, pdfRenderer } = useServices();
  const [step, setStep] = useState(null);
  const attempt = useRef(null);

  const cancel = useCallback(() => {
    attempt.current?.abort();
    setStep(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  const importFile = useCallback(
    async (file) => {
      cancel();
      if (file.size > MAX_PLAN_MEGABYTES * MEGABYTE) return setStep(tooLarge(file.size));
      attempt.current = new AbortController();
      const { signal } = attempt.current;
      const show = (next) => !signal.aborted && setStep(next);
      const askForPage = (pdf) =>
        new Promise((choose, reject) => {
          signal.addEventListener('abort', reject);
          show({ name: 'choosing', fileName: file.name, pdf, choose });
        });

      let pdf = null;
      try {
        show({ name: 'busy', label: `Reading ${file.name}…` });
        pdf = await pdfRenderer.open(await file.read());
        if (signal.aborted) return;
        const pageIndex = pdf.pageCount > 1 ? await askForPage(pdf) : 0;
        show({ name: 'busy', label: `Drawing page ${pageIndex + 1} of ${file.name}…` });
        const page = await pdf.render({ pageIndex, pixels: PLAN_PIXELS }, signal);
        if (signal.aborted) return;
        const feetPerUnit = dispatch(adoptPage(file.name, pageIndex, page));
        show(feetPerUnit && { name: 'confirmingScale', feetPerUnit });
      } catch (error) {
        show(failureFrom(error));
      } finally {
        await pdf?.close();
      }
    },
    [cancel, dispatch, pdfRenderer],
  );

  const pickAndImport = useCallback(async () => {
    const file = await files.pick('application/pdf');
    if (file) await importFile(file);
  }, [files, importFile]);

  return { step, cancel, importFile, pickAndImport };
}
