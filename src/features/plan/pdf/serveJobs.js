// The web view's end of the job channel.
import base64 from 'base64-js';
// A page loaded from a file can't start a worker, so the worker's code runs in the page.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import pdfjsData from '../../../../generated/pdfjsData.json';
import { openPdf } from './openPdf.js';

/** Nor can it fetch, so the decoders and fonts are in the bundle. */
class BundledData {
  async fetch({ kind, filename }) {
    return base64.toByteArray(pdfjsData[kind][filename]);
  }
}

export async function serveJobs({ takeJobs, readChunk, finishJob }) {
  // A hidden page gets no animation frames. Rendering for print needs none, but leaves out markups that don't print.
  window.requestAnimationFrame = (callback) => setTimeout(callback);
  window.cancelAnimationFrame = (timer) => clearTimeout(timer);

  const documents = new Map();
  const running = new Map();

  const work = {
    async open({ documentId, length }) {
      const bytes = new Uint8Array(length);
      for (let offset = 0; offset < length;) {
        const chunk = base64.toByteArray(await readChunk(documentId, offset));
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      documents.set(documentId, await openPdf(bytes, { BinaryDataFactory: BundledData }));
      return documents.get(documentId).pageCount;
    },
    render: ({ documentId, request }, signal) => documents.get(documentId).render(request, signal),
    cancel: ({ jobId }) => running.get(jobId)?.abort(),
    async close({ documentId }) {
      await documents.get(documentId)?.close();
      documents.delete(documentId);
    },
  };

  async function run(job) {
    running.set(job.id, new AbortController());
    try {
      finishJob(job.id, { value: await work[job.type](job, running.get(job.id).signal) });
    } catch ({ name, message }) {
      finishJob(job.id, { error: { name, message } });
    }
    running.delete(job.id);
  }

  for (let isFirstCall = true; ; isFirstCall = false) (await takeJobs(isFirstCall)).forEach(run);
}
