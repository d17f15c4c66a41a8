'use dom';

import { useEffect, useEffectEvent } from 'react';
import { serveJobs } from './serveJobs.js';

/** A hidden web page in which phones run pdf.js. Its props are the functions of a job channel. */
export default function PdfWebView({ takeJobs, readChunk, finishJob }) {
  const serve = useEffectEvent(() => void serveJobs({ takeJobs, readChunk, finishJob }));
  useEffect(() => serve(), []);
  return null;
}
