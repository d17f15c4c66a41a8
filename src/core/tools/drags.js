// A drag is described once, where it starts. Each later place gives the event that releasing there would send.
import { segmentById } from '../circuit/tree.js';
import { routeOf } from '../geometry/lengths.js';
import { nearestOnRoute, snapSquare } from '../geometry/routes.js';

const SNAP_PIXELS = 9;

const selectedSegment = ({ selection }, design) =>
  selection?.kind === 'segment' ? segmentById(design, selection.id) : undefined;

/** The points that can be dragged besides nodes. */
export const handlesOf = (state, design) =>
  state.tool === 'calibrate' ? state.points : (selectedSegment(state, design)?.bends ?? []);

/** What a drag from this place moves, or null if it pans. */
export function startDrag(state, { point, hit }, design) {
  const holding = (target) => ({ x: target.x - point.x, y: target.y - point.y });
  const { node, handleIndex: index } = hit;
  if (state.tool === 'wireRest') return null;
  if (state.tool === 'calibrate')
    return index === null ? null : { kind: 'point', index, grip: holding(state.points[index]) };
  if (state.tool === 'connect') return node && { kind: 'link', parentId: node.id, grip: holding(point) };

  const segment = selectedSegment(state, design);
  if (hit.meansHandle) return { kind: 'bend', segment, index, replaces: 1, grip: holding(segment.bends[index]) };
  if (hit.meansSegment && hit.segment === segment) {
    const { piece } = nearestOnRoute(routeOf(design, segment), point);
    return { kind: 'bend', segment, index: piece, replaces: 0, grip: holding(point) };
  }
  return node && { kind: 'node', nodeId: node.id, grip: holding(node) };
}

function bendEdit({ segment, index, replaces }, point, zoom, design) {
  const route = routeOf(design, segment);
  const bends = [...segment.bends];
  bends.splice(index, replaces, snapSquare(point, [route[index], route[index + replaces + 1]], SNAP_PIXELS / zoom));
  return { type: 'changeSegment', segmentId: segment.id, changes: { bends } };
}

/** The tool event for releasing a drag here, or null if that does nothing. */
export function dropEvent(drag, { point: pointer, hit, zoom }, design) {
  const point = { x: pointer.x + drag.grip.x, y: pointer.y + drag.grip.y };
  if (drag.kind === 'node') return { type: 'edit', edit: { type: 'moveNode', nodeId: drag.nodeId, point } };
  if (drag.kind === 'bend') return { type: 'edit', edit: bendEdit(drag, point, zoom, design) };
  if (drag.kind === 'point') return { type: 'movePoint', index: drag.index, point, zoom };
  const childId = hit.node?.id;
  return childId && childId !== drag.parentId ? { type: 'link', parentId: drag.parentId, childId } : null;
}

/** Whether a node or segment changes shape during a drag. */
export function isMovedBy({ kind, nodeId, segment }, subject) {
  if (kind === 'bend') return Boolean(subject.toNodeId) && subject.id === segment.id;
  return subject.toNodeId ? subject.fromNodeId === nodeId || subject.toNodeId === nodeId : subject.id === nodeId;
}
