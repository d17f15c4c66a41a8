// Made-up designs and a plan set for the gallery.
import { readFileSync } from 'node:fs';
import { withProject } from '../src/core/design/create.js';
import { SAMPLE_SHEET, sampleLot } from '../src/core/design/sampleLot.js';
import { connectAllNodes, seededLot } from '../test/support/designs.js';
import { createPdfFile } from '../test/support/planPdfs.js';

export const SAMPLE_PLAN_JPEG = new Uint8Array(readFileSync('assets/sample-plan.jpg'));

const COMPANY = 'Northfield Electric';

export const SAMPLE_DESIGN = withProject(sampleLot('2027-01-07'), { name: 'Cedar Ridge Market', company: COMPANY });

/** Converts feet from the sample sheet's top left corner to plan units. */
export const toSamplePoint = (xFt, yFt) => ({ x: xFt * SAMPLE_SHEET.unitsPerFoot, y: yFt * SAMPLE_SHEET.unitsPerFoot });

function createWiredLot(seed, poleCount, layout, project) {
  const lot = seededLot(seed, poleCount, { company: COMPANY, ...project });
  return connectAllNodes(lot, layout);
}

export const LISTED_DESIGNS = [
  seededLot(4, 6, { name: 'Mill Street park and ride', circuitNumber: 'L2-11' }),
  createWiredLot(8, 9, 'chain', { name: 'Riverside depot, east gate', circuitNumber: 'H1-5', loadVA: 310 }),
  createWiredLot(2, 8, 'radial', { name: 'Lakeview Middle School', circuitNumber: 'LP1-3', systemVoltage: 208 }),
  createWiredLot(5, 24, 'mixed', { name: 'County Medical Center, lot C', circuitNumber: 'HP2-1', systemVoltage: 480 }),
];

/** A six-page PDF: the sample sheet, then five enlarged areas of it. */
export function createSamplePlanSet() {
  const { widthUnits: width, heightUnits: height } = SAMPLE_SHEET;
  const placements = [
    { x: 0, y: 0, scale: 1 },
    { x: 0, y: -height, scale: 2 },
    { x: -width, y: -height, scale: 2 },
    { x: 0, y: 0, scale: 2 },
    { x: -width, y: 0, scale: 2 },
    { x: -0.44 * width, y: -0.9 * height, scale: 2 },
  ];
  return createPdfFile('Cedar Ridge civil set.pdf', async (document) => {
    const image = await document.embedJpg(SAMPLE_PLAN_JPEG);
    for (const { x, y, scale } of placements) {
      document.addPage([width, height]).drawImage(image, { x, y, width: width * scale, height: height * scale });
    }
  });
}
