// pdf.js loads its worker, decoders and fonts at run time. The web app serves them; the phone renderer bundles them.
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const PDFJS = 'node_modules/pdfjs-dist';
const BUNDLED = { wasmUrl: 'wasm', cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts' };

// Lotwire runs no scripts in PDFs, and every platform that it supports has WebAssembly.
const isNeeded = (name) => !/quickjs|nowasm/i.test(name);

function base64Files(folder) {
  const names = readdirSync(`${PDFJS}/${folder}`).filter(isNeeded);
  return Object.fromEntries(names.map((name) => [name, readFileSync(`${PDFJS}/${folder}/${name}`, 'base64')]));
}

for (const folder of [...Object.values(BUNDLED), 'iccs']) {
  cpSync(`${PDFJS}/${folder}`, `public/pdfjs/${folder}`, { recursive: true, filter: isNeeded });
}
// Some hosts don't serve .mjs as JavaScript.
cpSync(`${PDFJS}/legacy/build/pdf.worker.min.mjs`, 'public/pdfjs/pdf.worker.js');

const data = Object.entries(BUNDLED).map(([kind, folder]) => [kind, base64Files(folder)]);
mkdirSync('generated', { recursive: true });
writeFileSync('generated/pdfjsData.json', JSON.stringify(Object.fromEntries(data)));
