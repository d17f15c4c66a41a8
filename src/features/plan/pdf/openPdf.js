// The one use of pdf.js. It runs in the page on the web, and in a hidden web view on phones.
import base64 from 'base64-js';
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

const JPEG_QUALITY = 0.8;
const LONGEST_SIDE = 8192;

async function drawPage(pdf, { pageIndex, pixels }, signal) {
  const page = await pdf.getPage(pageIndex + 1);
  signal.throwIfAborted();
  // At scale 1 the size already allows for rotation, the crop box and the user unit. These are the plan units.
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(Math.sqrt(pixels / (width * height)), LONGEST_SIDE / Math.max(width, height));
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [width, height].map((side) => Math.max(1, Math.round(side * scale)));

  const task = page.render({ canvas, viewport: page.getViewport({ scale }) });
  const cancel = () => task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    await task.promise;
    const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
    return {
      jpegBase64: base64.fromByteArray(new Uint8Array(await jpeg.arrayBuffer())),
      widthUnits: width,
      heightUnits: height,
    };
  } finally {
    signal.removeEventListener('abort', cancel);
    // Safari frees a canvas's memory only when it is shrunk.
    canvas.width = canvas.height = 0;
    page.cleanup();
  }
}

/**
 * Returns { pageCount, render({ pageIndex, pixels }, signal), close() }. `sources` tells pdf.js where its worker,
 * decoders and fonts are. pdf.js takes the bytes over, leaving them empty.
 */
export async function openPdf(bytes, { workerSrc, ...sources }) {
  if (workerSrc) GlobalWorkerOptions.workerSrc = workerSrc;
  const loading = getDocument({ data: bytes, ...sources });
  const close = () => loading.destroy();
  const pdf = await loading.promise.catch(async (error) => {
    await close();
    throw error;
  });

  // Pages are drawn in the order asked for, so the first shows early and those scrolled past are skipped.
  let queue = null;
  const render = (request, signal) => (queue = Promise.allSettled([queue]).then(() => drawPage(pdf, request, signal)));
  return { pageCount: pdf.numPages, render, close };
}
