import { boxAround, cornersOf } from './boxes.js';

export const GRID_SHEET = { x: 0, y: 0, width: 1200, height: 800 };

export const circuitBounds = (design) =>
  boxAround([...design.nodes, ...design.segments.flatMap((segment) => segment.bends)]);

const withCircuit = (box, design) => boxAround([...cornersOf(box), ...cornersOf(circuitBounds(design))]);

/** The plan's page, or the part of the endless grid that is in use. */
export const sheetOf = (design) =>
  design.plan
    ? { x: 0, y: 0, width: design.plan.widthUnits, height: design.plan.heightUnits }
    : withCircuit(GRID_SHEET, design);

export const everythingIn = (design) => withCircuit(sheetOf(design), design);
