// Generates one site plan in each PDF variant that CAD programs and scanners write.
// The sheet is 1200 × 800 pt, with one magenta marker centred at (300, 600) from its top left corner.
import { readFileSync } from 'node:fs';
import { degrees, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

export const MARKER_RGB = [255, 0, 255];

const SHEET_SIZE = [1200, 800];
const BORDER_CONTENT = '0 G 3 w 20 20 1160 760 re S 500 400 400 250 re S';
const MARKER_CONTENT = '1 0 1 rg 280 180 40 40 re f';
const PLAN_CONTENT = `${BORDER_CONTENT} ${MARKER_CONTENT}`;

/** Appends a page whose content stream is `content`. */
function addSheet(document, content, { size = SHEET_SIZE, resources = {} } = {}) {
  const page = document.addPage(size);
  page.node.set(PDFName.of('Contents'), document.context.register(document.context.flateStream(content)));
  page.node.set(PDFName.of('Resources'), document.context.obj(resources));
  return page;
}

function createImageResources({ context }, bytes, dictionary) {
  const image = context.register(context.stream(bytes, { Type: 'XObject', Subtype: 'Image', ...dictionary }));
  return { XObject: { Scan: image } };
}

function addCroppedRotatedSheet(document) {
  const page = addSheet(document, PLAN_CONTENT);
  page.setCropBox(100, 50, 900, 700);
  page.setRotation(degrees(90));
  page.node.set(PDFName.of('UserUnit'), document.context.obj(2));
}

function addSheetWithHiddenLayer(document) {
  const { context, catalog } = document;
  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Demolition') }));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
  const content = `${PLAN_CONTENT} /OC /Hidden BDC 800 500 200 200 re f EMC`;
  addSheet(document, content, { resources: { Properties: { Hidden: layer } } });
}

function addSheetWithMarkup(document) {
  const { context } = document;
  const bounds = [280, 180, 320, 220];
  const appearance = context.register(context.stream(MARKER_CONTENT, { Subtype: 'Form', BBox: bounds }));
  const annotation = context.obj({ Type: 'Annot', Subtype: 'Square', Rect: bounds, AP: { N: appearance } });
  addSheet(document, BORDER_CONTENT).node.addAnnot(context.register(annotation));
}

function addJpeg2000Scan(document) {
  const bytes = readFileSync('test/fixtures/magenta.jp2');
  const dictionary = { Width: 16, Height: 16, ColorSpace: 'DeviceRGB', BitsPerComponent: 8, Filter: 'JPXDecode' };
  const resources = createImageResources(document, bytes, dictionary);
  addSheet(document, `${BORDER_CONTENT} 40 0 0 40 280 180 cm /Scan Do`, { resources });
}

function addFaxScan(document) {
  // CCITT Group 4 for 8 × 8 black pixels: row 1 is horizontal mode (white 0, black 8), and rows 2 to 8 are V0, V0.
  const bits = `001 00110101 000101 ${'11'.repeat(7)} 0`.replaceAll(' ', '');
  const bytes = Uint8Array.from(bits.match(/.{8}/g), (byte) => parseInt(byte, 2));
  const parameters = { K: -1, Columns: 8, Rows: 8, EndOfBlock: false };
  const dictionary = { Width: 8, Height: 8, ImageMask: true, Filter: 'CCITTFaxDecode', DecodeParms: parameters };
  const resources = createImageResources(document, bytes, dictionary);
  addSheet(document, `${BORDER_CONTENT} 1 0 1 rg 40 0 0 40 280 180 cm /Scan Do`, { resources });
}

function addCoverAndPlan(document) {
  addSheet(document, '0 g 100 600 400 40 re f', { size: [612, 792] });
  addSheet(document, PLAN_CONTENT);
}

function addEncryptedSheet(document, securityOptions) {
  addSheet(document, PLAN_CONTENT);
  document.encrypt(securityOptions);
}

/** Returns { name, bytes }. `addPages(document)` fills an empty PDFDocument. */
export async function createPdfFile(name, addPages) {
  const document = await PDFDocument.create();
  await addPages(document);
  return { name, bytes: await document.save() };
}

export const createPlainPlan = () => createPdfFile('plan.pdf', (document) => addSheet(document, PLAN_CONTENT));

export const createTwoPagePlan = () => createPdfFile('set.pdf', addCoverAndPlan);

export const createHalfSizePlan = () =>
  createPdfFile('half.pdf', (document) => addSheet(document, `.5 0 0 .5 0 0 cm ${PLAN_CONTENT}`, { size: [600, 400] }));

export const createPasswordProtectedPlan = () =>
  createPdfFile('secret.pdf', (document) => addEncryptedSheet(document, { userPassword: 'secret' }));

function defineVariant(name, addPages, expected) {
  return {
    name,
    createFile: () => createPdfFile(name, addPages),
    expected: { pageNumber: 1, widthUnits: 1200, heightUnits: 800, marker: { x: 300, y: 600 }, ...expected },
  };
}

/** Each `expected` size and marker position is derived from the page boxes, not from a renderer's output. */
export const PLAN_VARIANTS = [
  defineVariant('UPPER-CASE.PDF', (document) => addSheet(document, PLAN_CONTENT)),
  defineVariant('second-page.pdf', addCoverAndPlan, { pageNumber: 2 }),
  defineVariant('rotated-90.pdf', (document) => addSheet(document, PLAN_CONTENT).setRotation(degrees(90)), {
    widthUnits: 800,
    heightUnits: 1200,
    marker: { x: 200, y: 300 },
  }),
  defineVariant('rotated-270.pdf', (document) => addSheet(document, PLAN_CONTENT).setRotation(degrees(270)), {
    widthUnits: 800,
    heightUnits: 1200,
    marker: { x: 600, y: 900 },
  }),
  defineVariant('cropped.pdf', (document) => addSheet(document, PLAN_CONTENT).setCropBox(100, 50, 900, 700), {
    widthUnits: 900,
    heightUnits: 700,
    marker: { x: 200, y: 550 },
  }),
  defineVariant('cropped-rotated-user-unit.pdf', addCroppedRotatedSheet, {
    widthUnits: 1400,
    heightUnits: 1800,
    marker: { x: 300, y: 400 },
  }),
  defineVariant('centered-origin.pdf', (document) =>
    addSheet(document, `1 0 0 1 -600 -400 cm ${PLAN_CONTENT}`).setMediaBox(-600, -400, ...SHEET_SIZE),
  ),
  defineVariant('hidden-layer.pdf', addSheetWithHiddenLayer),
  defineVariant('markup.pdf', addSheetWithMarkup),
  defineVariant('jpeg-2000-scan.pdf', addJpeg2000Scan),
  defineVariant('fax-scan.pdf', addFaxScan),
  defineVariant('owner-password.pdf', (document) => addEncryptedSheet(document, { ownerPassword: 'owner' })),
];
