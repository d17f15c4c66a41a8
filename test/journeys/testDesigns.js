// Small designs on the 1200 × 800 grid. Nodes are 300 units apart, so touch targets do not overlap on a phone.
import { designOf } from '../support/designs.js';

export const POINTS = {
  source: { x: 200, y: 250 },
  P1: { x: 500, y: 250 },
  P2: { x: 800, y: 250 },
  P3: { x: 200, y: 550 },
  P4: { x: 500, y: 550 },
  P5: { x: 800, y: 550 },
  firstSegment: { x: 350, y: 250 },
  secondSegment: { x: 650, y: 250 },
  empty: { x: 1100, y: 250 },
  otherEmpty: { x: 1100, y: 550 },
};

export const CHAIN_WIRES = ['Source>P1', 'P1>P2'];

/** 120 V single-phase, #12 Cu, 300 units = 100 ft. Each row takes its position from POINTS[row.label]. */
export function createGridDesign(rows, project) {
  const positionedRows = rows.map((row) => ({ ...POINTS[row.label], loadVA: 120, ...row }));
  return designOf({ feetPerUnit: 1 / 3, ...project }, positionedRows, POINTS.source);
}

export const createSinglePoleDesign = (row, project) =>
  createGridDesign([{ label: 'P1', parent: 'S', ...row }], project);

/** Source → P1 → P2. */
export const createChainDesign = (firstRow, secondRow) =>
  createGridDesign([
    { label: 'P1', parent: 'S', ...firstRow },
    { label: 'P2', parent: 'P1', ...secondRow },
  ]);

/** Source → P1 → P2, with P3, P4 and P5 unconnected. */
export const createPartlyWiredDesign = () =>
  createGridDesign([
    { label: 'P1', parent: 'S' },
    { label: 'P2', parent: 'P1' },
    { label: 'P3' },
    { label: 'P4' },
    { label: 'P5' },
  ]);
