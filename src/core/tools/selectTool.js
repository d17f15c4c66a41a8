function findSelection(state, hit, tapPoint) {
  if (hit.meansHandle) return { ...state.selection, bendIndex: hit.handleIndex, tapPoint };
  if (hit.meansSegment) return { kind: 'segment', id: hit.segment.id, tapPoint };
  return hit.node && { kind: 'node', id: hit.node.id };
}

export const tapToSelect = (state, { hit, point }) => ({
  state: { ...state, selection: findSelection(state, hit, point) },
});
