import { MAX_NODES } from '../design/limits.js';
import { feedOf, isAncestor, labelOf, nodeById } from './tree.js';

/** What an edit returns instead of a design. `remedy` is { label, edit }: the way out. */
export const refuse = (reason, message, remedy) => ({ refusal: { reason, message, remedy } });

export function refuseAnotherNode(design) {
  if (design.nodes.length < MAX_NODES) return null;
  return refuse('limit', `A design holds up to ${MAX_NODES} nodes. Start a new circuit on this plan for the rest.`);
}

/** Refuses a parent that could never feed this child, whatever feeds it now. */
export function refuseParent(design, parentId, childId) {
  const [parent, child] = [labelOf(design, parentId), labelOf(design, childId)];
  if (parentId === childId) return refuse('loop', `${parent} can’t feed itself: that would make a loop.`);
  const closesLoop = isAncestor(design, childId, parentId);
  if (nodeById(design, childId).type === 'source') {
    const why = closesLoop ? 'that would make a loop back to the source' : 'nothing feeds the source';
    return refuse('source', `${parent} can’t feed ${child}: ${why}. Start from ${child} instead.`);
  }
  if (!closesLoop) return null;
  return refuse('loop', `${parent} can’t feed ${child}: ${child} already feeds ${parent}, so that would make a loop.`);
}

export function refuseWire(design, parentId, childId) {
  const refused = refuseParent(design, parentId, childId);
  const feed = feedOf(design, childId);
  if (refused || !feed) return refused;
  const parent = labelOf(design, parentId);
  const fedFrom = `${labelOf(design, childId)} is already fed from ${labelOf(design, feed.fromNodeId)}`;
  if (feed.fromNodeId === parentId) return refuse('secondParent', `${fedFrom}.`);
  return refuse('secondParent', `${fedFrom}, so ${parent} would be a second parent.`, {
    label: `Feed from ${parent} instead`,
    edit: { type: 'feedFrom', parentId, childId },
  });
}
