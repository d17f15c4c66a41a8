// Labels move aside, or drop out, before they overlap.
import { boxAt, centreOf, clipLine, holds, overlap } from '../geometry/boxes.js';
import { between, distance } from '../geometry/routes.js';
import { createLabelSpace } from './labelSpace.js';
import { linePath } from './paths.js';
import { textWidth } from './textWidth.js';

export const NODE_TEXT = { size: 12, weight: 600 };
export const WIRE_TEXT = { size: 11, weight: 500 };
export const PILL_HEIGHT = 19;
const NODE_LABEL_HEIGHT = 14;
const FAN_SIZE = 5;
const BEND_CLEARANCE = 10;
// In a denser view, callouts would fit only along the circuit's outer edge.
const MAX_WIRES_FOR_CALLOUTS = 120;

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

const LABEL_FRACTIONS = [0.5, 0.62, 0.38, 0.74, 0.26, 0.85, 0.15];
// Wires that leave one node are furthest apart at their far ends.
const FAN_LABEL_FRACTIONS = [0.93, 0.87, 0.8, 0.72, 0.63, 0.54, 0.45, 0.36, 0.27];

/** The parts of a wire's polyline inside `viewport`, as [start, end] pairs, longest first. */
function getVisibleLines({ points }, viewport) {
  return points
    .slice(1)
    .map((point, index) => clipLine(points[index], point, viewport))
    .filter(Boolean)
    .sort((a, b) => distance(...b) - distance(...a));
}

function placeInlineLabel(wire, space, viewport) {
  const width = pillWidth(wire.text);
  const fractions = wire.siblingCount >= FAN_SIZE ? FAN_LABEL_FRACTIONS : LABEL_FRACTIONS;
  for (const [start, end] of getVisibleLines(wire, viewport)) {
    if (distance(start, end) <= PILL_HEIGHT) break;
    const box = space.takeFirst(fractions, (fraction) => boxAt(between(start, end, fraction), width, PILL_HEIGHT));
    if (box) return box;
  }
  return null;
}

const intersectsWire = (box, wire) => overlap(box, wire.bounds) && getVisibleLines(wire, box).length > 0;

/** For a wire too short for an inline label. Returns { labelBox, leaderPath } offset along its normal, or null. */
function placeCallout(wire, { space, viewport, wires, symbolRadius }) {
  const [line] = getVisibleLines(wire, viewport);
  if (!line) return null;
  const [start, end] = line;
  const midpoint = between(start, end, 0.5);
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const normal = { x: -Math.sin(angle), y: Math.cos(angle) };
  const width = pillWidth(wire.text);
  const minOffset = symbolRadius + 1 + (Math.abs(normal.x) * width + Math.abs(normal.y) * PILL_HEIGHT) / 2;
  const maxOffset = minOffset + NODE_LABEL_HEIGHT;

  const boxes = [minOffset, -minOffset, maxOffset, -maxOffset]
    .map((offset) =>
      boxAt({ x: midpoint.x + normal.x * offset, y: midpoint.y + normal.y * offset }, width, PILL_HEIGHT),
    )
    .filter((box) => !wires.some((other) => intersectsWire(box, other)));
  const labelBox = space.takeFirst(boxes, (box) => box);
  return labelBox && { labelBox, leaderPath: linePath([midpoint, centreOf(labelBox)]) };
}

/** Sets `labelBox` on each symbol and wire. It stays null when no candidate position is free. */
export function placeLabels({ symbols, wires }, viewport, symbolRadius) {
  const space = createLabelSpace(viewport);
  for (const { point, radius } of symbols) space.take(boxAt(point, 2 * radius, 2 * radius));
  // A label over a bend would hide the corner and its drag handle.
  for (const bend of wires.flatMap((wire) => wire.points.slice(1, -1))) {
    if (holds(viewport, bend)) space.take(boxAt(bend, BEND_CLEARANCE, BEND_CLEARANCE));
  }
  for (const symbol of symbols) symbol.labelBox = placeNodeLabel(symbol, space);
  for (const wire of wires) wire.labelBox = placeInlineLabel(wire, space, viewport);

  if (wires.length > MAX_WIRES_FOR_CALLOUTS) return;
  for (const wire of wires) {
    if (!wire.labelBox) Object.assign(wire, placeCallout(wire, { space, viewport, wires, symbolRadius }));
  }
}
