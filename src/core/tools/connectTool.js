import { refuseWire } from '../circuit/refusals.js';
import { afterTappingParent, afterWire, idle, picked } from './toolState.js';

export const link = (state, { parentId, childId }) => ({
  edit: { type: 'connect', parentId, childId },
  state: afterWire(state, parentId, childId),
  stateIfRefused: idle(state),
});

export function tapToConnect(state, { hit: { node } }, design) {
  if (!node) return { state };
  if (!state.parentId) return { state: picked(state, node.id) };
  if (node.id === state.parentId) return { state: afterTappingParent(state) };
  if (state.carried && refuseWire(design, state.parentId, node.id)) {
    return { state: picked(state, node.id), notice: `No wire added. Now feeding from ${node.label}` };
  }
  return link(state, { parentId: state.parentId, childId: node.id });
}
