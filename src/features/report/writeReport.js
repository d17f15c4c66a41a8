import { PDFDocument } from '@cantoo/pdf-lib';
import { layoutReport, getReportFileName } from '../../core/report/layoutReport.js';
import { paintPage } from './paintPage.js';
import { embedTypefaces } from './typefaces.js';

/**
 * The report, the same on every platform: { file, pageSizes, missingCharacters }.
 * `onPage(number, count)` is awaited before each page, so it can show progress, or throw to stop.
 */
export async function writeReport({ design, analysis, fontFiles, planJpeg, onPage }) {
  const document = await PDFDocument.create();
  document.setTitle(`${design.project.name}: voltage drop calculation`);
  document.setAuthor(design.project.company);
  document.setCreator('Lotwire');
  document.setLanguage('en-US');

  const typefaces = await embedTypefaces(document, fontFiles);
  const planImage = planJpeg && (await document.embedJpg(planJpeg));
  const pages = layoutReport(design, analysis, typefaces.measure);
  for (const [index, page] of pages.entries()) {
    await onPage?.(index + 1, pages.length);
    paintPage(document, page, { typefaces, planImage });
  }

  return {
    file: { name: getReportFileName(design.project), type: 'application/pdf', bytes: await document.save() },
    pageSizes: pages.map(({ width, height }) => ({ width, height })),
    missingCharacters: [...typefaces.missing],
  };
}
