// fast-check generates design-independent parameters. `createEdit` resolves them against the current design.
import fc from 'fast-check';
import { applyEdit } from '../../src/core/circuit/applyEdit.js';
import { seededLot } from './designs.js';
import { countingIds } from './random.js';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 200 };

const EDIT_TYPES = [
  ...Array(3).fill(['placeNode', 'connect', 'feedFrom']).flat(),
  ...['moveNode', 'setNodeType', 'setLoad', 'shareLoad', 'deleteNode', 'deleteNodeKeepingRun', 'wireRest'],
  ...['insertNode', 'changeSegment', 'deleteBend', 'deleteSegment', 'shareWire'],
];

const pointArbitrary = fc.record({ x: fc.nat(1200), y: fc.nat(800) }, { noNullPrototype: true });

const editParametersArbitrary = fc.record({
  type: fc.constantFrom(...EDIT_TYPES),
  parentIndex: fc.nat(),
  targetIndex: fc.nat(),
  nodeType: fc.constantFrom('pole', 'jbox'),
  layout: fc.constantFrom('radial', 'chain', 'mixed'),
  point: pointArbitrary,
  loadVA: fc.nat(2000),
  changes: fc.record({
    awg: fc.constantFrom('12', '8', '2'),
    material: fc.constantFrom('Cu', 'Al'),
    overrideLengthFt: fc.option(fc.integer({ min: 1, max: 500 }), { freq: 2 }),
    allowanceFt: fc.nat(20),
    bends: fc.array(pointArbitrary, { maxLength: 3 }),
  }),
});

/** Generates { initialDesign, editParameters }. */
export const editSequenceArbitrary = fc.record({
  initialDesign: fc
    .constantFrom('single', 'balanced', 'lineToLine', 'lineToNeutral')
    .map((wiring) => seededLot(1, 6, { systemVoltage: 480, wiring })),
  editParameters: fc.array(editParametersArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
});

export function createEdit(design, { parentIndex, targetIndex, ...parameters }, createId) {
  const getId = (items, index) => items[index % items.length]?.id;
  const targetNodeId = getId(design.nodes, targetIndex);
  const segmentId = getId(design.segments, targetIndex);
  return {
    ...parameters,
    // Segment edits need at least one segment.
    type: segmentId ? parameters.type : 'placeNode',
    id: createId(),
    parentId: getId(design.nodes, parentIndex),
    childId: targetNodeId,
    nodeId: targetNodeId,
    segmentId,
    bendIndex: 0,
  };
}

/** Returns the design after each edit. A rejected edit repeats the previous design. */
export function applyEditSequence({ initialDesign, editParameters }) {
  const createId = countingIds();
  let design = initialDesign;
  return editParameters.map((parameters) => {
    design = applyEdit(design, createEdit(design, parameters, createId), createId).design ?? design;
    return design;
  });
}
