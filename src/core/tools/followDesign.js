import { feedOf, nodeById, segmentById } from '../circuit/tree.js';
import { carrying, idle } from './toolState.js';

/** In a chain, undo steps back to the parent of the wire that it removed, and redo steps forward again. */
function followChain(state, before, after) {
  if (!state.carried || state.pattern !== 'chain') return state;
  const oldFeed = feedOf(before, state.parentId);
  if (oldFeed && !feedOf(after, state.parentId)) return carrying(state, oldFeed.fromNodeId);
  const redone = after.segments.length === before.segments.length + 1 && after.segments.at(-1);
  return redone && redone.fromNodeId === state.parentId ? carrying(state, redone.toNodeId) : state;
}

function survivingSelection(selection, before, after) {
  if (!selection) return null;
  const { kind, id } = selection;
  if (kind === 'node') return nodeById(after, id) ? selection : null;
  if (!segmentById(after, id)) return null;
  const hasSameBends = segmentById(after, id).bends.length === segmentById(before, id)?.bends.length;
  return hasSameBends ? selection : { kind, id };
}

/** Keeps the tool state true when the design changes under it. */
export function followDesign(state, before, after) {
  const chained = followChain(state, before, after);
  const held = !chained.parentId || nodeById(after, chained.parentId) ? chained : idle(chained);
  return {
    ...held,
    selection: survivingSelection(state.selection, before, after),
    points: before.plan === after.plan ? state.points : [],
  };
}
