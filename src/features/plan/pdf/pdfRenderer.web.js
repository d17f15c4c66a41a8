// Without the wasm decoders, a scanned plan renders blank and reports success.
const SOURCES = {
  workerSrc: '/pdfjs/pdf.worker.js',
  wasmUrl: '/pdfjs/wasm/',
  cMapUrl: '/pdfjs/cmaps/',
  iccUrl: '/pdfjs/iccs/',
  standardFontDataUrl: '/pdfjs/standard_fonts/',
};

export const pdfRenderer = {
  open: async (bytes) => (await import('./openPdf.js')).openPdf(bytes.slice(), SOURCES),
  Host: null,
};
