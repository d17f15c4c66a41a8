// Which part of a design to show.
import { grown } from './boxes.js';
import { framing } from './camera.js';
import { distance } from './routes.js';
import { circuitBounds, everythingIn } from './sheet.js';

const SAMPLED_NODES = 24;
const MIN_LABEL_SPACING_PX = 80;
const MOST_FRAMING_ZOOM = 2;

/** The usual distance from a node to its nearest neighbour. Infinite for a lone source. */
export function nodeSpacing({ nodes }) {
  const stride = Math.ceil(nodes.length / SAMPLED_NODES);
  const gaps = nodes
    .filter((_, index) => index % stride === 0)
    .map((node) =>
      nodes.reduce((gap, other) => (other === node ? gap : Math.min(gap, distance(node, other))), Infinity),
    )
    .sort((a, b) => a - b);
  return gaps[Math.floor(gaps.length / 2)];
}

export const sheetView = (design, frame) => framing(everythingIn(design), frame);

export const circuitView = (design, frame) =>
  design.nodes.length < 2
    ? sheetView(design, frame)
    : framing(circuitBounds(design), grown(frame, -24), MOST_FRAMING_ZOOM);

/** The whole sheet, unless that leaves the circuit too small to read. */
export function openingView(design, frame) {
  const whole = sheetView(design, frame);
  return nodeSpacing(design) * whole.zoom < MIN_LABEL_SPACING_PX ? circuitView(design, frame) : whole;
}
