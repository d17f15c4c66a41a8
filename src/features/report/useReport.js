import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FONT_FILES } from '../../components/theme.js';
import { useLoaded } from '../../components/useLoaded.js';
import { planImageOf, selectAnalysis, selectDesign, useServices } from '../designs/index.js';
import { loadWriter } from './loadWriter';

const readFonts = async (files) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(FONT_FILES).map(async ([weight, file]) => [weight, await files.readBundled(file)]),
    ),
  );

/** Writes the open design's report, and again whenever the design changes. Returns { report, error, progress }. */
export function useReport() {
  const dispatch = useDispatch();
  const { files } = useServices();
  const design = useSelector(selectDesign);
  const analysis = useSelector(selectAnalysis);
  const [progress, setProgress] = useState('Preparing the report…');

  const write = useCallback(
    async (signal) => {
      const planJpeg = dispatch(planImageOf(design.plan));
      if (design.plan && !planJpeg) throw new Error('The plan’s image is missing. Import the plan again.');
      const [{ writeReport }, fontFiles] = await Promise.all([loadWriter(), readFonts(files)]);
      const onPage = (number, count) => {
        if (signal.aborted) throw new Error('The report is no longer wanted.');
        setProgress(`Writing page ${number} of ${count}…`);
        return new Promise((resolve) => setTimeout(resolve));
      };
      return writeReport({ design, analysis, fontFiles, planJpeg, onPage });
    },
    [dispatch, files, design, analysis],
  );
  const { value: report, error } = useLoaded(write);
  return { report, error, progress };
}
