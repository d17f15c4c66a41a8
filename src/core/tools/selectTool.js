function selectionAt(state, hit) {
  if (hit.meansHandle) return { ...state.selection, bendIndex: hit.handleIndex };
  if (hit.meansSegment) return { kind: 'segment', id: hit.segment.id };
  return hit.node && { kind: 'node', id: hit.node.id };
}

export const tapToSelect = (state, { hit }) => ({ state: { ...state, selection: selectionAt(state, hit) } });
