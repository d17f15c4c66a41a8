import { createDesign, createNode, createSegment } from './create.js';

// A 34 × 22 in sheet at 1" = 20'. Places below are in feet from its top left.
export const SAMPLE_SHEET = { widthUnits: 2448, heightUnits: 1584, unitsPerFoot: 3.6 };

const SOURCE_AT = [186, 98];

// prettier-ignore
export const SAMPLE_NODES = [
  // label, place, fed from, size, bends
  ['J1', [130, 156], 'Source', '8', [[130, 98]]],
  ['P1', [130, 204], 'J1', '10'],
  ['P2', [229, 204], 'P1', '12'],
  ['P3', [130, 266], 'P1', '10'],
  ['P4', [229, 266], 'P3', '12'],
  ['P5', [130, 328], 'P3', '12'],
  ['P6', [229, 328], 'P5', '12'],
  ['J2', [314, 156], 'J1', '10'],
  ['P7', [399, 204], 'J2', '10', [[314, 204]]],
  ['P8', [498, 204], 'P7', '12'],
  ['P9', [399, 266], 'P7', '12'],
  ['P10', [498, 266], 'P9', '12'],
  ['P11', [399, 328], 'P9', '12'],
  ['P12', [498, 328], 'P11', '12'],
];

const inUnits = ([x, y]) => ({ x: x * SAMPLE_SHEET.unitsPerFoot, y: y * SAMPLE_SHEET.unitsPerFoot });

/** The design behind "Try a sample lot". Its company is blank, so that none is copied into a user's own. */
export function sampleLot(date) {
  const { widthUnits, heightUnits, unitsPerFoot } = SAMPLE_SHEET;
  const header = { name: 'Cedar Ridge Market (sample)', circuitNumber: 'HP1-7', date };
  const { project, nodes } = createDesign(
    { ...header, defaultAllowanceFt: 10, feetPerUnit: 1 / unitsPerFoot },
    'Source',
  );
  return {
    project,
    plan: { fileName: 'Cedar Ridge site plan.pdf', pageIndex: 0, widthUnits, heightUnits },
    nodes: [
      { ...nodes[0], ...inUnits(SOURCE_AT) },
      ...SAMPLE_NODES.map(([label, place]) =>
        label.startsWith('J')
          ? createNode(label, 'jbox', label, inUnits(place))
          : { ...createNode(label, 'pole', label, inUnits(place)), fixtureCount: 2, loadVA: 220 },
      ),
    ],
    segments: SAMPLE_NODES.map(([label, , parent, awg, bends = []]) => ({
      ...createSegment(project, `to-${label}`, parent, label),
      awg,
      bends: bends.map(inUnits),
    })),
  };
}
