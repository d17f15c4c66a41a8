// A scene as shapes. Wires take their colour from the analysis given here, so a drag recolours without re-placing.
import { boxPath, centredText } from './paths.js';
import { NODE_TEXT, PILL_HEIGHT, WIRE_TEXT } from './placeLabels.js';
import { symbolShapes } from './symbols.js';

// One path serves this many wires or symbols: few enough to repaint cheaply when one of them changes.
const BATCH = 32;

export const WIRE_STYLES = {
  pass: { stroke: 'pass' },
  fail: { stroke: 'fail', dash: [8, 5], thinDash: [5, 3] },
  incomplete: { stroke: 'muted' },
  unconnected: { stroke: 'unconnected', dash: [3, 3] },
};

function inBatches(name, items, shapesOf) {
  const shapes = [];
  for (let start = 0; start < items.length; start += BATCH) {
    for (const shape of shapesOf(items.slice(start, start + BATCH))) {
      if (shape.d) shapes.push({ ...shape, key: `${name}:${start}:${shape.key}` });
    }
  }
  return shapes;
}

const joined = (items, pathOf) => items.map(pathOf).join('');
const routePath = (wire) => wire.d;
const labelled = (items) => items.filter((item) => item.labelBox);

const byVerdict = (verdictOf, shapeOf) => (wires) =>
  Object.entries(WIRE_STYLES).map(([verdict, style]) => ({
    key: verdict,
    ...shapeOf(
      wires.filter((wire) => verdictOf(wire) === verdict),
      style,
    ),
  }));

export function createWireShapes({ wires, symbolScale }, { runTo, wireOverloads }) {
  const strokeScale = Math.max(symbolScale, 0.5);
  const width = 3.5 * strokeScale;
  const getDropVerdict = ({ subject }) => runTo.get(subject.toNodeId).verdict;
  const getLabelVerdict = (wire) => (wireOverloads.has(wire.subject.id) ? 'fail' : getDropVerdict(wire));
  const createCasing = (batch) => [{ d: joined(batch, routePath), stroke: 'white', width: 8 * strokeScale }];
  const createLine = (batch, { stroke, dash, thinDash = dash }) => ({
    d: joined(batch, routePath),
    stroke,
    width,
    dash: strokeScale < 1 ? thinDash : dash,
  });
  const createLeader = (batch) => [{ d: joined(batch, (wire) => wire.leaderPath), stroke: 'muted', width: 1 }];
  const createPill = (batch, { stroke }) => ({
    d: joined(batch, (wire) => boxPath(wire.labelBox, PILL_HEIGHT / 2)),
    fill: 'white',
    stroke,
    width: 1,
  });
  return [
    ...inBatches('casing', wires, createCasing),
    ...inBatches('leader', labelled(wires), createLeader),
    ...inBatches('wire', wires, byVerdict(getDropVerdict, createLine)),
    ...inBatches('pill', labelled(wires), byVerdict(getLabelVerdict, createPill)),
  ];
}

/** Symbols, and the text of every label. These go over the wires. */
export function markShapes({ symbols, wires, symbolScale }) {
  const casing = (batch) => [
    { d: joined(batch, ({ labelBox }) => boxPath(labelBox, 4)), fill: 'white', opacity: 0.92 },
  ];
  const texts = (name, items, style) =>
    labelled(items).map(({ subject, text, labelBox }) => ({
      key: `${name}:${subject.id}`,
      ...centredText(text, labelBox, style),
    }));
  return [
    ...inBatches('labelCasing', labelled(symbols), casing),
    ...inBatches('symbol', symbols, (batch) => symbolShapes(batch, symbolScale)),
    ...texts('node', symbols, NODE_TEXT),
    ...texts('run', wires, WIRE_TEXT),
  ];
}

export const sceneShapes = (scene, analysis) => [...createWireShapes(scene, analysis), ...markShapes(scene)];
