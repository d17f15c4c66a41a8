// Lengths are derived from positions. Null means not known.
import { nodeById } from '../circuit/tree.js';
import { routeLength } from './routes.js';

export const routeOf = (design, segment) => [
  nodeById(design, segment.fromNodeId),
  ...segment.bends,
  nodeById(design, segment.toNodeId),
];

export function drawnLengthFt(design, segment) {
  const { feetPerUnit } = design.project;
  return feetPerUnit === null ? null : routeLength(routeOf(design, segment)) * feetPerUnit;
}

/** The length along the ground. */
export const routeLengthFt = (design, segment) => segment.overrideLengthFt ?? drawnLengthFt(design, segment);

/** The one-way length of wire, with slack and risers. */
export function wireLengthFt(design, segment) {
  const routeFt = routeLengthFt(design, segment);
  return routeFt === null ? null : routeFt + segment.allowanceFt;
}
