// Converts a scene to shapes. Colours come from the `analysis` argument, so a drag recolours without a new layout.
import { boxPath, centredText } from './paths.js';
import { NODE_TEXT, PILL_HEIGHT, WIRE_TEXT } from './placeLabels.js';
import { symbolShapes } from './symbols.js';

// One path holds this many wires or symbols: few enough to repaint cheaply when one of them changes.
const BATCH_SIZE = 32;

export const WIRE_STYLES = {
  pass: { stroke: 'pass' },
  fail: { stroke: 'fail', dash: [8, 5], thinDash: [5, 3] },
  incomplete: { stroke: 'muted' },
  unconnected: { stroke: 'unconnected', dash: [3, 3], thinDash: [3, 3] },
};

/** An item with `isHidden` keeps its index, so hiding it changes only its own batch. */
function createBatchedShapes(name, items, createShapes) {
  const shapes = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE).filter((item) => !item.isHidden);
    for (const shape of createShapes(batch)) {
      if (shape.d) shapes.push({ ...shape, key: `${name}:${start}:${shape.key}` });
    }
  }
  return shapes;
}

const joinPaths = (items, getPath) => items.map(getPath).join('');
const filterLabelled = (items) => items.filter((item) => item.labelBox && !item.isHidden);

/** Returns [verdict, joined path] pairs. */
function joinPathsByVerdict(wires, getVerdict, getPath) {
  const paths = {};
  for (const wire of wires) {
    const verdict = getVerdict(wire);
    paths[verdict] = (paths[verdict] ?? '') + getPath(wire);
  }
  return Object.entries(paths);
}

const getWirePath = (wire) => wire.d;
const getPillPath = (wire) => boxPath(wire.labelBox, PILL_HEIGHT / 2);
const getDropVerdict = (wire, analysis) => analysis.runTo.get(wire.subject.toNodeId).verdict;

export function createWireShapes({ wires, symbolScale }, analysis) {
  const strokeScale = Math.max(symbolScale, 0.5);
  const createCasing = (batch) => [{ d: joinPaths(batch, getWirePath), stroke: 'white', width: 8 * strokeScale }];
  const createLines = (batch) =>
    joinPathsByVerdict(batch, (wire) => getDropVerdict(wire, analysis), getWirePath).map(([verdict, d]) => {
      const { stroke, dash, thinDash } = WIRE_STYLES[verdict];
      return { key: verdict, d, stroke, width: 3.5 * strokeScale, dash: strokeScale < 1 ? thinDash : dash };
    });
  return [...createBatchedShapes('casing', wires, createCasing), ...createBatchedShapes('wire', wires, createLines)];
}

/** The outlines of wire labels, with the leader lines of callouts. */
export function createPillShapes({ wires }, analysis) {
  const getVerdict = (wire) => (analysis.wireOverloads.has(wire.subject.id) ? 'fail' : getDropVerdict(wire, analysis));
  return createBatchedShapes('pill', wires, (batch) => {
    const labelledWires = filterLabelled(batch);
    const leaders = {
      key: 'leader',
      d: joinPaths(labelledWires, (wire) => wire.leaderPath),
      stroke: 'muted',
      width: 1,
    };
    const pills = joinPathsByVerdict(labelledWires, getVerdict, getPillPath).map(([verdict, d]) => ({
      key: verdict,
      d,
      fill: 'white',
      stroke: WIRE_STYLES[verdict].stroke,
      width: 1,
    }));
    return [leaders, ...pills];
  });
}

export const createSymbolShapes = ({ symbols, symbolScale }) =>
  createBatchedShapes('symbol', symbols, (batch) => symbolShapes(batch, symbolScale));

/** The text of every label, with a white casing behind node labels. */
export function createTextShapes({ symbols, wires }) {
  const createCasing = (batch) => [
    { d: joinPaths(filterLabelled(batch), ({ labelBox }) => boxPath(labelBox, 4)), fill: 'white', opacity: 0.92 },
  ];
  const createTexts = (name, items, style) =>
    filterLabelled(items).map(({ subject, text, labelBox }) => ({
      key: `${name}:${subject.id}`,
      ...centredText(text, labelBox, style),
    }));
  return [
    ...createBatchedShapes('labelCasing', symbols, createCasing),
    ...createTexts('node', symbols, NODE_TEXT),
    ...createTexts('run', wires, WIRE_TEXT),
  ];
}

export const createSceneShapes = (scene, analysis) => [
  ...createWireShapes(scene, analysis),
  ...createPillShapes(scene, analysis),
  ...createSymbolShapes(scene),
  ...createTextShapes(scene),
];
