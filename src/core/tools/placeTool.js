import { afterTappingParent, afterWire, picked } from './toolState.js';

export function tapToPlace(state, { hit, point, id }) {
  const { parentId, tool: nodeType, loadFrom } = state;
  const node = { id, nodeType, point, loadFrom };
  if (!parentId && hit.isOnSegment && hit.meansSegment) {
    return { state, edit: { type: 'insertNode', segmentId: hit.segment.id, ...node } };
  }
  if (hit.node) return { state: hit.node.id === parentId ? afterTappingParent(state) : picked(state, hit.node.id) };
  return { state: parentId ? afterWire(state, parentId, id) : state, edit: { type: 'placeNode', parentId, ...node } };
}
