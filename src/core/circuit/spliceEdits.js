// Edits that cut a run in two or join two into one, without changing its route or total length.
import { clamp } from '../../utils/numbers.js';
import { ohmsPer1000Ft } from '../electrical/tables.js';
import { routeLengthFt, routeOf } from '../geometry/lengths.js';
import { alongRoute, nearestOnRoute } from '../geometry/routes.js';
import { addSegments, patchSegments } from './lists.js';
import { deleteNode, placeNode } from './nodeEdits.js';
import { branchesOf, feedOf, segmentById } from './tree.js';

// Both parts of a manual length must stay above zero.
const LEAST_SHARE = 0.001;

/** Splits a segment at the place nearest `point`, or halfway. The far part keeps the allowance. */
export function insertNode(design, { segmentId, id, nodeType, point, loadFrom }, newId) {
  const segment = segmentById(design, segmentId);
  const route = routeOf(design, segment);
  const cut = nearestOnRoute(route, point ?? alongRoute(route, 0.5));
  const placed = placeNode(design, { id, nodeType, point: cut.point, loadFrom });
  if (placed.refusal) return placed;

  const share = clamp(cut.fraction, LEAST_SHARE, 1 - LEAST_SHARE);
  const manualPart = (part) => (segment.overrideLengthFt === null ? null : segment.overrideLengthFt * part);
  const near = {
    toNodeId: id,
    bends: segment.bends.slice(0, cut.piece),
    overrideLengthFt: manualPart(share),
    allowanceFt: 0,
  };
  const far = {
    ...segment,
    id: newId(),
    fromNodeId: id,
    bends: segment.bends.slice(cut.piece),
    overrideLengthFt: manualPart(1 - share),
  };
  const shortened = patchSegments(placed.design, (other) => other === segment && near);
  return { design: addSegments(shortened, [far]) };
}

export const isMidRun = (design, nodeId) => Boolean(feedOf(design, nodeId)) && branchesOf(design, nodeId).length > 0;

function joined(design, near, far) {
  const { awg, material } = ohmsPer1000Ft(near) > ohmsPer1000Ft(far) ? near : far;
  const [nearFt, farFt] = [routeLengthFt(design, near), routeLengthFt(design, far)];
  const isManual = near.overrideLengthFt !== null || far.overrideLengthFt !== null;
  const { x, y } = routeOf(design, near).at(-1);
  return {
    fromNodeId: near.fromNodeId,
    awg,
    material,
    bends: [...near.bends, { x, y }, ...far.bends],
    overrideLengthFt: isManual && nearFt !== null && farFt !== null ? nearFt + farFt : null,
    allowanceFt: near.allowanceFt + far.allowanceFt,
  };
}

export function deleteNodeKeepingRun(design, { nodeId }) {
  const feed = feedOf(design, nodeId);
  const bypassed = patchSegments(design, (far) => feed && far.fromNodeId === nodeId && joined(design, feed, far));
  return deleteNode(bypassed, { nodeId });
}
