// Labels move aside, or drop out, before they overlap.
import { boxAt, clipLine, holds } from '../geometry/boxes.js';
import { between, distance } from '../geometry/routes.js';
import { createLabelSpace } from './labelSpace.js';
import { textWidth } from './textWidth.js';

export const NODE_TEXT = { size: 12, weight: 600 };
export const WIRE_TEXT = { size: 11, weight: 500 };
export const PILL_HEIGHT = 19;
const NODE_LABEL_HEIGHT = 14;
const FAN_SIZE = 5;
const BEND_CLEARANCE = 10;

export const pillWidth = (text) => textWidth(text, WIRE_TEXT.size) + 12;

// Where a node's label may go, best first.
// prettier-ignore
const SIDES = [[1, -1], [1, 0], [-1, -1], [-1, 0], [1, 1], [-1, 1], [0, -1], [0, 1]];
const SOURCE_SIDES = [[1, 0], [-1, 0], ...SIDES];

function isCrossed({ point, neighbours }, [dx, dy]) {
  const cosineTo = (to) => ((to.x - point.x) * dx + (to.y - point.y) * dy) / (distance(point, to) * Math.hypot(dx, dy));
  return neighbours.some((neighbour) => cosineTo(neighbour) > 0.8);
}

function placeNodeLabel(symbol, space) {
  const { point, radius, text } = symbol;
  const width = textWidth(text, NODE_TEXT.size) + 6;
  const getLabelBox = ([dx, dy]) => {
    const inset = dy === 0 ? -2 : radius / 2;
    const x = point.x + dx * (radius - inset + width / 2);
    return boxAt({ x, y: point.y + dy * (radius + 0.5 + NODE_LABEL_HEIGHT / 2) }, width, NODE_LABEL_HEIGHT);
  };
  const preferredSides = symbol.type === 'source' ? SOURCE_SIDES : SIDES;
  const clearSides = preferredSides.filter((side) => !isCrossed(symbol, side));
  return space.takeFirst(clearSides, getLabelBox) ?? space.takeFirst(SIDES, getLabelBox);
}

const FROM_THE_MIDDLE = [0.5, 0.62, 0.38, 0.74, 0.26, 0.85, 0.15];
// Wires that leave one node are furthest apart at their far ends.
const FROM_THE_FAR_END = [0.72, 0.8, 0.63, 0.87, 0.54, 0.45, 0.36, 0.27];

function visiblePieces({ points }, viewport) {
  return points
    .slice(1)
    .map((point, index) => clipLine(points[index], point, viewport))
    .filter((piece) => piece && distance(...piece) > PILL_HEIGHT)
    .sort((a, b) => distance(...b) - distance(...a));
}

function placeOnWire(wire, space, viewport) {
  const width = pillWidth(wire.text);
  const fractions = wire.siblingCount >= FAN_SIZE ? FROM_THE_FAR_END : FROM_THE_MIDDLE;
  for (const [a, b] of visiblePieces(wire, viewport)) {
    const box = space.takeFirst(fractions, (fraction) => boxAt(between(a, b, fraction), width, PILL_HEIGHT));
    if (box) return box;
  }
  return null;
}

/** Under or over a level run that is a little too short to hold its label between its two symbols. */
function placeBesideWire(wire, space, viewport, clearance) {
  const width = pillWidth(wire.text);
  const [[a, b] = []] = visiblePieces(wire, viewport);
  if (!a || Math.abs(b.x - a.x) < width || Math.abs(b.y - a.y) > width / 3) return null;
  const { x, y } = between(a, b, 0.5);
  const offset = clearance + Math.abs(b.y - a.y) / 2 + PILL_HEIGHT / 2;
  return space.takeFirst([offset, -offset], (dy) => boxAt({ x, y: y + dy }, width, PILL_HEIGHT));
}

/** Sets `labelBox` on each symbol and wire, or leaves it null where there is no room. */
export function placeLabels({ symbols, wires }, viewport, symbolRadius) {
  const space = createLabelSpace(viewport);
  for (const { point, radius } of symbols) space.take(boxAt(point, 2 * radius, 2 * radius));
  // A label over a bend would hide the corner and its drag handle.
  for (const bend of wires.flatMap((wire) => wire.points.slice(1, -1))) {
    if (holds(viewport, bend)) space.take(boxAt(bend, BEND_CLEARANCE, BEND_CLEARANCE));
  }
  for (const symbol of symbols) symbol.labelBox = placeNodeLabel(symbol, space);
  for (const wire of wires) wire.labelBox = placeOnWire(wire, space, viewport);
  for (const wire of wires) wire.labelBox ??= placeBesideWire(wire, space, viewport, symbolRadius + 0.5);
}
