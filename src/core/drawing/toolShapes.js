// What the tools draw on the canvas: rings, handles, the lit path, calibration marks and previews.
import { nodeById, segmentById, segmentsAbove } from '../circuit/tree.js';
import { boxAt, grown } from '../geometry/boxes.js';
import { stepInto, toScreen } from '../geometry/camera.js';
import { routeOf } from '../geometry/lengths.js';
import { acrossPath, boxPath, centredText, circlePath, downPath, linePath } from './paths.js';
import { PILL_HEIGHT, pillWidth, WIRE_TEXT } from './placeLabels.js';
import { SYMBOL_RADIUS, symbolShapes } from './symbols.js';

const screenPath = (camera, points) => linePath(points.map((point) => toScreen(camera, point)));

const cased = (key, d, style) => [
  { key: `${key}Casing`, d, stroke: 'white', width: style.width + 2.5 },
  { key, d, ...style },
];

/** Goes under the wires: a selected run, or a selected node's path from the source. */
export function glowShapes({ selection }, design, camera) {
  if (!selection) return [];
  const lit = selection.kind === 'node' ? segmentsAbove(design, selection.id) : [segmentById(design, selection.id)];
  const d = lit.map((segment) => screenPath(camera, routeOf(design, segment))).join('');
  return d ? [{ key: 'glow', d, stroke: 'action', width: 15, opacity: 0.3 }] : [];
}

/** The ring around the parent or the selected node, dashed when `carried`. Drawn below symbols and labels. */
export function createRingShapes({ selection, parentId, carried }, design, camera) {
  const nodeId = selection?.kind === 'node' ? selection.id : parentId;
  if (!nodeId) return [];
  const node = nodeById(design, nodeId);
  const d = circlePath(toScreen(camera, node), SYMBOL_RADIUS[node.type] + 9);
  return [
    { key: 'halo', d, fill: 'action', opacity: 0.14 },
    { key: 'haloRing', d, stroke: 'action', width: 2, dash: carried ? [4, 3] : undefined },
  ];
}

const bendShapes = ({ bends }, bendIndex, camera) =>
  bends.map((bend, index) => ({
    key: `bend${index}`,
    d: circlePath(toScreen(camera, bend), 6.5),
    fill: index === bendIndex ? 'action' : 'white',
    stroke: 'action',
    width: 2,
  }));

/** Open in the middle, so the exact spot stays in sight. */
export function crosshairShapes(key, { x, y }) {
  const arms = acrossPath(x - 18, y, 15) + acrossPath(x + 3, y, 15) + downPath(x, y - 18, 15) + downPath(x, y + 3, 15);
  return cased(key, circlePath({ x, y }, 11) + arms, { stroke: 'action', width: 1.5 });
}

const calibrationShapes = (points, camera) => [
  ...(points.length === 2
    ? [{ key: 'span', d: screenPath(camera, points), stroke: 'action', width: 2, dash: [6, 4] }]
    : []),
  ...points.flatMap((point, index) => crosshairShapes(`point${index}`, toScreen(camera, point))),
];

/** The selected segment's bends, or the calibration points. Drawn above symbols and labels. */
export function createHandleShapes({ selection, points }, design, camera) {
  if (selection?.kind !== 'segment') return calibrationShapes(points, camera);
  return bendShapes(segmentById(design, selection.id), selection.bendIndex, camera);
}

function captionShapes(text, near, viewport, fill) {
  const [width, height] = [pillWidth(text) + 6, PILL_HEIGHT + 4];
  const room = grown(viewport, -height);
  const wanted = { x: near.x, y: near.y - 40 };
  const { dx, dy } = stepInto({ ...room, x: width / 2 + 4, width: viewport.width - width - 8 }, wanted);
  const box = boxAt({ x: wanted.x + dx, y: wanted.y + dy }, width, height);
  return [
    { key: 'captionPill', d: boxPath(box, 6), fill },
    { key: 'caption', ...centredText(text, box, WIRE_TEXT, 'white') },
  ];
}

export function previewShapes({ from, to, nodeType, caption, refusal }, camera, viewport) {
  const point = toScreen(camera, to);
  const wire = { stroke: refusal ? 'fail' : 'action', width: 2, dash: [6, 4] };
  const ghost = nodeType ? symbolShapes([{ type: nodeType, point, radius: SYMBOL_RADIUS[nodeType] }]) : [];
  const text = refusal?.message ?? caption;
  return [
    ...(from ? cased('trail', screenPath(camera, [from, to]), wire) : []),
    ...ghost.map((shape) => ({ ...shape, opacity: 0.6 })),
    ...(text ? captionShapes(text, point, viewport, refusal ? 'fail' : 'ink') : []),
  ];
}
