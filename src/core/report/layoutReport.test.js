import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { connectAllNodes, seededLot } from '../../../test/support/designs.js';
import { embedTypefaces } from '../../features/report/typefaces.js';
import { analyse } from '../electrical/analyse.js';
import { encloses, overlap } from '../geometry/boxes.js';
import { layoutReport } from './layoutReport.js';

const PRINT_MARGIN = 18;
const ALIGNMENT_OFFSETS = { start: 0, middle: 0.5, end: 1 };

const readFont = (name) =>
  new Uint8Array(readFileSync(`node_modules/@expo-google-fonts/ibm-plex-sans/${name}/IBMPlexSans_${name}.ttf`));

const createWiredLot = (poleCount, project) => connectAllNodes(seededLot(3, poleCount, project));

function createLongTextDesign() {
  const design = createWiredLot(24, {
    name: 'Peña Blvd '.repeat(20),
    company: 'W'.repeat(200),
    circuitNumber: 'HP-2A '.repeat(10),
    systemVoltage: 480,
    wiring: 'lineToNeutral',
    loadVA: 100_000,
  });
  return { ...design, nodes: design.nodes.map((node) => ({ ...node, label: node.label.padEnd(40, ' East gate') })) };
}

/** Returns the page-space bounding box of every text shape, including those in scaled groups. */
function getTextBoxes(shapes, measure, { x: originX = 0, y: originY = 0, scale = 1 } = {}) {
  return shapes.flatMap((shape) => {
    if (shape.group) return getTextBoxes(shape.group, measure, { ...shape.box, scale: shape.scale });
    if (!shape.text) return [];
    const size = shape.size * scale;
    const width = measure(shape.text, { size, weight: shape.weight });
    const x = originX + shape.x * scale - ALIGNMENT_OFFSETS[shape.align ?? 'start'] * width;
    return [{ text: shape.text, size, x, y: originY + shape.y * scale - 0.8 * size, width, height: size }];
  });
}

describe.each([
  ['1 pole', createWiredLot(1)],
  ['24 poles', createWiredLot(24)],
  ['120 nodes, line to line', createWiredLot(119, { systemVoltage: 480, wiring: 'lineToLine' })],
  ['500 nodes', createWiredLot(499, { loadVA: 10 })],
  ['maximum-length text', createLongTextDesign()],
])('%s', (_, design) => {
  let pages;

  beforeAll(async () => {
    const fontFiles = { 400: readFont('400Regular'), 500: readFont('500Medium'), 600: readFont('600SemiBold') };
    const { measure } = await embedTypefaces(await PDFDocument.create(), fontFiles);
    pages = layoutReport(design, analyse(design), measure).map((page) => ({
      ...page,
      textBoxes: getTextBoxes(page.shapes, measure),
    }));
  });

  test('no text overlaps other text', () => {
    const overlappingBoxes = pages.flatMap(({ textBoxes }) =>
      textBoxes.filter((box) => textBoxes.some((other) => other !== box && overlap(box, other))),
    );
    expect(overlappingBoxes).toEqual([]);
  });

  test('all text is inside the printable area', () => {
    const clippedBoxes = pages.flatMap(({ width, height, textBoxes }) => {
      const area = {
        x: PRINT_MARGIN,
        y: PRINT_MARGIN,
        width: width - 2 * PRINT_MARGIN,
        height: height - 2 * PRINT_MARGIN,
      };
      return textBoxes.filter((box) => !encloses(area, box));
    });
    expect(clippedBoxes).toEqual([]);
  });

  test('no text is smaller than 7 pt', () => {
    expect(pages.flatMap((page) => page.textBoxes).filter((box) => box.size < 7)).toEqual([]);
  });

  test('every node is labelled in a diagram', () => {
    const diagramShapes = pages.flatMap((page) => page.shapes).flatMap((shape) => shape.group ?? []);
    const labels = new Set(diagramShapes.map((shape) => shape.text?.split(' · ')[0]));
    expect(design.nodes.filter((node) => !labels.has(node.label))).toEqual([]);
  });
});
