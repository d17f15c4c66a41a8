/**
 * `tool` is select, pole, jbox, connect, wireRest or calibrate.
 * `parentId` feeds the next wire: picked by the user, or `carried` by the app from the last wire.
 * `selection` is { kind: 'node' | 'segment', id, bendIndex?, tapPoint? }. `points` are calibration's.
 */
export const START = {
  tool: 'select',
  pattern: 'pairs',
  parentId: null,
  carried: false,
  selection: null,
  points: [],
  layout: 'mixed',
  loadFrom: null,
};

export const PATTERN_NAMES = { pairs: 'Pairs', chain: 'Daisy chain', radial: 'Radial' };

export const isAddTool = (tool) => tool === 'pole' || tool === 'jbox';
export const isWiringTool = (tool) => tool === 'connect' || isAddTool(tool);

export const idle = (state) => ({ ...state, parentId: null, carried: false });
export const picked = (state, parentId) => ({ ...state, parentId, carried: false });
export const carrying = (state, parentId) => ({ ...state, parentId, carried: true });

export function afterWire(state, parentId, childId) {
  if (state.pattern === 'pairs') return idle(state);
  return carrying(state, state.pattern === 'chain' ? childId : parentId);
}

/** Tapping a carried parent picks it, and tapping a picked one lets it go. */
export const afterTappingParent = (state) => (state.carried ? picked(state, state.parentId) : idle(state));
