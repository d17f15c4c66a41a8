// Reads exported PDFs with pdf.js. Version 6 does not run on Node 20, so it runs in a separate browser page.
import { serve } from './serve.js';

async function loadPdf(page, bytes) {
  return page.evaluateHandle(async (base64) => {
    const pdfjs = await import('/legacy/build/pdf.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = '/legacy/build/pdf.worker.mjs';
    return pdfjs.getDocument({ data: atob(base64) }).promise;
  }, Buffer.from(bytes).toString('base64'));
}

async function extractPageTexts(pdf) {
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const strings = items.map((item) => item.str);
    pageTexts.push(strings.join(' ').replace(/\s+/g, ' '));
  }
  return pageTexts;
}

async function renderPageToDataUrl(pdf, { pageNumber, scale }) {
  const pdfPage = await pdf.getPage(pageNumber ?? pdf.numPages);
  const viewport = pdfPage.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await pdfPage.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas.toDataURL();
}

export async function createPdfReader(browser) {
  const server = await serve('node_modules/pdfjs-dist');
  const page = await browser.newPage();
  await page.goto(`${server.origin}/package.json`);
  return {
    /** Returns one string per page, in drawing order. */
    readPageTexts: async (bytes) => (await loadPdf(page, bytes)).evaluate(extractPageTexts),

    /** Returns a PNG data URL. `pageNumber` defaults to the last page. */
    renderPage: async (bytes, { pageNumber, scale = 2 } = {}) =>
      (await loadPdf(page, bytes)).evaluate(renderPageToDataUrl, { pageNumber, scale }),

    async close() {
      await page.close();
      server.close();
    },
  };
}
