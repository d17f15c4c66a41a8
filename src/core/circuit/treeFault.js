import { MAX_NODES } from '../design/limits.js';
import { feedOf, labelOf, nodeById, segmentsBelow } from './tree.js';

const sharesAnId = (items) => new Set(items.map((item) => item.id)).size < items.length;

/** Why nodes and segments from outside are not a set of trees with one source, or null if they are. */
export function treeFault(design) {
  const { nodes, segments } = design;
  if (nodes.length > MAX_NODES) return `it has ${nodes.length} nodes, and the limit is ${MAX_NODES}`;
  const sourceCount = nodes.filter((node) => node.type === 'source').length;
  if (sourceCount !== 1) return `it has ${sourceCount} sources instead of one`;
  if (sharesAnId(nodes)) return 'two nodes have the same id';
  if (sharesAnId(segments)) return 'two segments have the same id';

  for (const segment of segments) {
    const child = nodeById(design, segment.toNodeId);
    if (!child || !nodeById(design, segment.fromNodeId)) return 'a segment ends at a node that is missing';
    if (child.type === 'source') return 'a segment loops back to the source';
    if (feedOf(design, child.id) !== segment) return `${child.label} has two parents, which makes a loop`;
  }

  const roots = nodes.filter((node) => !feedOf(design, node.id));
  const reached = new Set(roots.flatMap((root) => segmentsBelow(design, root.id)));
  const looped = segments.find((segment) => !reached.has(segment));
  return looped ? `its wires make a loop at ${labelOf(design, looped.fromNodeId)}` : null;
}
