// Designs for tests, the gallery and the benchmark. A node's id is its label, and a segment's is "to-" and that.
import { applyEdit } from '../../src/core/circuit/applyEdit.js';
import { createDesign, createNode, createSegment } from '../../src/core/design/create.js';
import { countingIds, createRandom } from './random.js';

/**
 * Each row is { label, parent?, x?, y?, loadVA?, fixtureCount?, leg?, lengthFt?, awg?, material?, bends?, allowanceFt? }.
 * Labels that start with J are junction boxes, and the source is S.
 */
export function designOf(project, rows, sourceAt = { x: 0, y: 0 }) {
  const empty = createDesign({ name: 'Test lot', date: '2027-01-07', systemVoltage: 120, ...project }, 'S');
  const given = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
  const nodes = rows.map(({ label, x, y, loadVA, fixtureCount, leg }, index) => ({
    ...createNode(label, label.startsWith('J') ? 'jbox' : 'pole', label, { x: x ?? 150 * (index + 1), y: y ?? 0 }),
    ...given({ loadVA, fixtureCount, leg }),
  }));
  const segments = rows
    .filter((row) => row.parent)
    .map(({ label, parent, lengthFt, awg, material, bends, allowanceFt }) => ({
      ...createSegment(empty.project, `to-${label}`, parent, label),
      ...given({ overrideLengthFt: lengthFt, awg, material, bends, allowanceFt }),
    }));
  return { ...empty, nodes: [{ ...empty.nodes[0], ...sourceAt }, ...nodes], segments };
}

/** P1 to Pn in a daisy chain, each with the fields of `row`. */
export const chainOf = (count, row) =>
  Array.from({ length: count }, (_, index) => ({ label: `P${index + 1}`, parent: index ? `P${index}` : 'S', ...row }));

/** Each wire as "parent>child", by label. */
export function wiresOf({ nodes, segments }) {
  const label = (id) => nodes.find((node) => node.id === id).label;
  return segments.map((segment) => `${label(segment.fromNodeId)}>${label(segment.toNodeId)}`).sort();
}

/** Unwired poles in rough rows, as on a parking lot, with the source on one side. One plan unit is one foot. */
export function seededLot(seed, poleCount, { loadVA, ...project } = {}) {
  const random = createRandom(seed);
  const columns = Math.max(1, Math.round(Math.sqrt(poleCount * (0.7 + 1.8 * random.next()))));
  const [across, down] = [random.int(80, 130), random.int(60, 125)];
  const rows = Array.from({ length: poleCount }, (_, index) => ({
    label: `P${index + 1}`,
    x: 150 + (index % columns) * across + random.int(-10, 10),
    y: 150 + Math.floor(index / columns) * down + random.int(-10, 10),
    loadVA: loadVA ?? random.pick([150, 220, 310, 440]),
  }));
  return designOf({ systemVoltage: 277, feetPerUnit: 1, ...project }, rows, {
    x: 100 + random.next() * columns * across,
    y: 50,
  });
}

/** Applies Wire the rest with `layout`, and returns the connected design. */
export function connectAllNodes(design, layout = 'mixed') {
  return applyEdit(design, { type: 'wireRest', layout }, countingIds('segment')).design;
}

/** A random tree with typed lengths and mixed materials, loaded so that sizing matters. */
export function seededTree(seed, nodeCount, project) {
  const random = createRandom(seed);
  const rows = [];
  for (let index = 1; index <= nodeCount; index++) {
    const isBox = index < nodeCount && random.chance(0.15);
    rows.push({
      label: `${isBox ? 'J' : 'P'}${index}`,
      parent: random.pick(['S', ...rows.map((row) => row.label)].slice(-2)),
      loadVA: isBox ? 0 : random.int(1, 6) * project.systemVoltage * 0.75,
      lengthFt: random.int(20, 110) * (project.systemVoltage / 100),
      material: random.chance(0.2) ? 'Al' : 'Cu',
    });
  }
  return designOf(project, rows);
}
